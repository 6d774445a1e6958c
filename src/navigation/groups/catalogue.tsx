import { CatalogueCopyScreen } from '../../screens/catalogue/CatalogueCopyScreen';
import { CatalogueOrderScreen } from '../../screens/catalogue/CatalogueOrderScreen';
import { CatalogueScreen } from '../../screens/catalogue/CatalogueScreen';
import { CatalogueScannerScreen } from '../../screens/catalogue/CatalogueScannerScreen';
import { ItemEditorScreen } from '../../screens/catalogue/ItemEditorScreen';
import { QrSheetScreen } from '../../screens/catalogue/QrSheetScreen';
import { StoreLinkScreen } from '../../screens/catalogue/StoreLinkScreen';
import { Stack } from '../stack';

export type CatalogueRoutes = {
  Catalogue: { storeId: string };
  StoreLink: { qrSlug: string };
  CatalogueScanner: { code?: string } | undefined;
  CatalogueOrder: { storeId: string; category?: string };
  CatalogueCopy: { storeId: string };
  QrSheet: { storeId: string };
  ItemEditor: { storeId: string; itemId?: string };
};

export const catalogueScreens = (
  <Stack.Group>
    <Stack.Screen name="Catalogue" component={CatalogueScreen} />
    <Stack.Screen name="StoreLink" component={StoreLinkScreen} />
    <Stack.Screen name="CatalogueScanner" component={CatalogueScannerScreen} />
    <Stack.Screen name="CatalogueOrder" component={CatalogueOrderScreen} />
    <Stack.Screen name="CatalogueCopy" component={CatalogueCopyScreen} />
    <Stack.Screen name="QrSheet" component={QrSheetScreen} />
    <Stack.Screen name="ItemEditor" component={ItemEditorScreen} />
  </Stack.Group>
);
