import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { CatalogueScannerScreen } from '../../src/screens/catalogue/CatalogueScannerScreen';
import { CatalogueScreen } from '../../src/screens/catalogue/CatalogueScreen';
import { StoreLinkScreen } from '../../src/screens/catalogue/StoreLinkScreen';
import { createFakeCamera, createProblem, renderScreen } from '../support';
import { CATALOGUE, ROUTES, STORE } from './fixtures';

const renderCatalogue = () =>
  renderScreen(CatalogueScreen, { params: { storeId: STORE.id }, routes: ROUTES });
const linkAction = { name: 'StoreLink', params: { qrSlug: STORE.qrSlug } };

test('shows the quantity of an item that was added to the List', async () => {
  await renderCatalogue();
  await userEvent.press(await screen.findByRole('button', { name: 'Add Latte to your List' }));
  expect(await screen.findByText('1 on List')).toBeOnTheScreen();
});

test('does not offer a sold-out item for the List', async () => {
  await renderCatalogue();
  await screen.findByText('Sold out');
  expect(screen.queryByRole('button', { name: 'Add Croissant to your List' })).toBeNull();
});

test('opens one store when the camera reports its code five times', async () => {
  const { navigationActions } = await renderScreen(CatalogueScannerScreen);
  const scanner = await screen.findByTestId('scanner-view');
  for (let index = 0; index < 5; index++) act(() => scanner.props.onScan(CATALOGUE.publicUrl));
  expect(navigationActions).toMatchObject([linkAction]);
});

test('says that a foreign QR code is not a store', async () => {
  await renderScreen(CatalogueScannerScreen);
  fireEvent(await screen.findByTestId('scanner-view'), 'scan', 'https://example.com/menu');
  expect(screen.getByText('That is not the code of a Perkade store.')).toBeOnTheScreen();
});

test('accepts the typed store code when the camera is blocked', async () => {
  const device = { camera: createFakeCamera('blocked') };
  const { navigationActions } = await renderScreen(CatalogueScannerScreen, { device });
  fireEvent.changeText(screen.getByLabelText('Store code'), ' ٣FA9 0C12-77B4');
  await userEvent.press(screen.getByRole('button', { name: 'Open catalogue' }));
  expect(navigationActions).toMatchObject([linkAction]);
});

test('explains the link of a removed store', async () => {
  const routes = { 'POST /visits': createProblem(410, 'store_closed') };
  await renderScreen(StoreLinkScreen, { params: linkAction.params, routes });
  expect(await screen.findByText('This store has left Perkade')).toBeOnTheScreen();
});

test('hands an unknown code back to the scanner', async () => {
  const routes = { 'POST /visits': createProblem(404, 'not_found') };
  const { navigationActions } = await renderScreen(StoreLinkScreen, {
    params: { qrSlug: '3fa90c1277b5' },
    routes,
  });
  await userEvent.press(await screen.findByRole('button', { name: 'Scan a code' }));
  expect(navigationActions).toMatchObject([{ name: 'CatalogueScanner', params: { code: '3FA9 0C12 77B5' } }]);
});

test('fills the form with the code to correct', async () => {
  await renderScreen(CatalogueScannerScreen, { params: { code: '3FA9 0C12 77B5' } });
  expect(screen.getByLabelText('Store code')).toHaveDisplayValue('3FA9 0C12 77B5');
});
