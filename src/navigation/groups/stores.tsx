import { CitySearchScreen } from '../../screens/nearby/CitySearchScreen';
import { StoreScreen } from '../../screens/nearby/StoreScreen';
import { BrandEditorScreen } from '../../screens/stores/BrandEditorScreen';
import { BrandSetupScreen } from '../../screens/stores/BrandSetupScreen';
import { StaffScreen } from '../../screens/stores/StaffScreen';
import { StoreEditorScreen } from '../../screens/stores/StoreEditorScreen';
import { Stack } from '../stack';

export type StoresRoutes = {
  Store: { storeId: string };
  CitySearch: undefined;
  BrandSetup: undefined;
  BrandEditor: undefined;
  StoreEditor: { storeId?: string } | undefined;
  Staff: { storeId: string; storeName: string };
};

export const storesScreens = (
  <Stack.Group>
    <Stack.Screen name="Store" component={StoreScreen} />
    <Stack.Screen name="CitySearch" component={CitySearchScreen} />
    <Stack.Screen name="BrandSetup" component={BrandSetupScreen} />
    <Stack.Screen name="BrandEditor" component={BrandEditorScreen} />
    <Stack.Screen name="StoreEditor" component={StoreEditorScreen} />
    <Stack.Screen name="Staff" component={StaffScreen} />
  </Stack.Group>
);
