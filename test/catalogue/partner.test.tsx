import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { CatalogueCopyScreen } from '../../src/screens/catalogue/CatalogueCopyScreen';
import { CatalogueOrderScreen } from '../../src/screens/catalogue/CatalogueOrderScreen';
import { ItemEditorScreen } from '../../src/screens/catalogue/ItemEditorScreen';
import { PartnerCatalogueScreen } from '../../src/screens/catalogue/PartnerCatalogueScreen';
import { QrSheetScreen } from '../../src/screens/catalogue/QrSheetScreen';
import { createProblem, renderScreen, setOnline } from '../support';
import { CATALOGUE, LATTE, PARTNER, ROUTES, STORE } from './fixtures';

const ADD_ITEM = 'POST /stores/{storeId}/items';

function renderPartnerScreen(Screen, routes = {}, params = {}) {
  return renderScreen(Screen, {
    partner: PARTNER,
    params: { storeId: STORE.id, ...params },
    routes: { ...ROUTES, ...routes },
  });
}

const pressButton = async (name) => userEvent.press(await screen.findByRole('button', { name }));

async function fillItem(price) {
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Mocha');
  fireEvent.changeText(screen.getByLabelText('Price'), price);
}

test.each([
  ['4,500', 4500],
  ['٢٫٠١', 2010],
])('saves the price %s as %i millimes', async (price, priceMinor) => {
  const { api } = await renderPartnerScreen(ItemEditorScreen, { [ADD_ITEM]: LATTE });
  await fillItem(price);
  await pressButton('Save');
  await waitFor(() => expect(api.getRequests(ADD_ITEM)).toMatchObject([{ body: { priceMinor } }]));
});

test('keeps the input and explains a duplicate name', async () => {
  const problem = createProblem(422, 'validation_failed', { errors: [{ field: 'name', code: 'duplicate' }] });
  await renderPartnerScreen(ItemEditorScreen, { [ADD_ITEM]: problem });
  await fillItem('4');
  await pressButton('Save');
  await screen.findByText('This category already has an item with this name');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mocha');
});

test('keeps the suggested category for the next item', async () => {
  await renderPartnerScreen(ItemEditorScreen, { [ADD_ITEM]: LATTE });
  await fillItem('4');
  await userEvent.press(screen.getByRole('radio', { name: 'Pastries' }));
  await pressButton('Save and add another');
  await waitFor(() => expect(screen.getByLabelText('Name')).toHaveDisplayValue(''));
  expect(screen.getByLabelText('Category')).toHaveDisplayValue('Pastries');
});

test('fills the barcode from the camera', async () => {
  await renderPartnerScreen(ItemEditorScreen);
  await pressButton('Scan the barcode');
  fireEvent(await screen.findByTestId('scanner-view'), 'scan', '4006381333931');
  expect(await screen.findByLabelText('Barcode')).toHaveDisplayValue('4006381333931');
});

test('keeps the typed category name when another category has it', async () => {
  const problem = createProblem(422, 'validation_failed', {
    errors: [{ field: 'newName', code: 'duplicate' }],
  });
  const routes = { 'PUT /stores/{storeId}/catalogue/category-name': problem };
  await renderPartnerScreen(CatalogueOrderScreen, routes, { category: 'Coffee' });
  await pressButton('Rename the category');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Pastries');
  await pressButton('Save');
  await screen.findByText('This one is already in the list');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Pastries');
});

test('removes an item after confirmation', async () => {
  const route = 'DELETE /stores/{storeId}/items/{itemId}';
  const { api } = await renderPartnerScreen(ItemEditorScreen, { [route]: {} }, { itemId: LATTE.id });
  await pressButton('Remove item');
  await pressButton('Remove');
  await waitFor(() => expect(api.getRequests(route)).toHaveLength(1));
});

test('restores the availability switch when the change cannot be sent', async () => {
  await renderPartnerScreen(PartnerCatalogueScreen);
  const availability = await screen.findByRole('switch', { name: 'Available: Latte' });
  await setOnline(false);
  await userEvent.press(availability);
  await screen.findByText('Needs a connection');
  expect(screen.getByRole('switch', { name: 'Available: Latte' })).toBeChecked();
});

test('leads an empty catalogue to the import', async () => {
  const routes = { 'GET /stores/{storeId}/catalogue': { ...CATALOGUE, itemCount: 0, categories: [] } };
  const { navigationActions } = await renderPartnerScreen(PartnerCatalogueScreen, routes);
  await pressButton('Import a menu');
  expect(navigationActions).toMatchObject([{ name: 'MenuImport', params: { storeId: STORE.id } }]);
});

test('does not copy to a store with another currency', async () => {
  await renderPartnerScreen(CatalogueCopyScreen);
  expect(await screen.findByRole('checkbox', { name: 'Marseille' })).toBeDisabled();
});

test('selects the only store that can take a copy', async () => {
  const [source] = PARTNER.stores;
  const partner = { ...PARTNER, stores: [source, { ...source, id: 'other', name: 'Lac 2' }] };
  await renderScreen(CatalogueCopyScreen, { partner, params: { storeId: source.id } });
  expect(await screen.findByRole('checkbox', { name: 'Lac 2' })).toBeChecked();
});

test('prints the sheet in the chosen language, with the brand name escaped', async () => {
  const routes = {
    'GET /stores/{storeId}/catalogue': { ...CATALOGUE, store: { ...STORE, brandName: '<i>A&B' } },
  };
  const { device } = await renderPartnerScreen(QrSheetScreen, routes);
  await pressButton(/Language of the sheet/);
  await userEvent.press(screen.getByRole('radio', { name: 'العربية' }));
  await pressButton('Print');
  expect(device.documents.printHtml).toHaveBeenCalledWith(
    expect.stringMatching(/dir="rtl".*<h1[^>]*>&lt;i&gt;A&amp;B<.*امسح الرمز/s),
  );
});

test.each(['anton', 'oswald', 'cairo'])('loads the title font %s in the printed sheet', async (family) => {
  const routes = { 'GET /stores/{storeId}/catalogue': CATALOGUE };
  const { device } = await renderPartnerScreen(QrSheetScreen, routes);
  await screen.findByRole('img', { name: 'Preview of the printed page' });
  await pressButton('Print');
  expect(device.documents.printHtml).toHaveBeenCalledWith(expect.stringContaining(`/fonts/${family}.woff2`));
});
