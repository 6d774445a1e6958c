import { CitySearchScreen } from '../../screens/nearby/CitySearchScreen';
import { StoreScreen } from '../../screens/nearby/StoreScreen';
import { StoreEditorScreen } from '../../screens/stores/StoreEditorScreen';
import { Stack } from '../stack';

export type StoresRoutes = {
  Store: { storeId: string };
  CitySearch: undefined;
  StoreEditor: { storeId?: string } | undefined;
};

export const storesScreens = (
  <Stack.Group>
    <Stack.Screen name="Store" component={StoreScreen} />
    <Stack.Screen name="CitySearch" component={CitySearchScreen} />
    <Stack.Screen name="StoreEditor" component={StoreEditorScreen} />
  </Stack.Group>
);
