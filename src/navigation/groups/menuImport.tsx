import { MenuImportScreen } from '../../screens/menuImport/MenuImportScreen';
import { Stack } from '../stack';

export type MenuImportRoutes = {
  MenuImport: { storeId: string };
};

export const menuImportScreens = (
  <Stack.Group>
    <Stack.Screen name="MenuImport" component={MenuImportScreen} />
  </Stack.Group>
);
