import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { MenuImportScreen } from '../../src/screens/menuImport/MenuImportScreen';
import { createProblem, renderScreen } from '../support';

const SAVE_ROUTE = 'POST /brands/{brandId}/imported-items';
const createPrice = (amountMinor) => ({ amountMinor, currency: 'TND', exponent: 3 });
const createStore = (id, name, currency = 'TND') => ({ id, name, brandId: 'b1', currency, exponent: 3 });
const createItem = (name, amountMinor, fields = {}) => ({
  name,
  description: '',
  categoryName: 'Drinks',
  price: createPrice(amountMinor),
  isDoubtful: false,
  existingPrice: null,
  ...fields,
});

const QUEUED = { id: 'i1', status: 'queued', progress: 0, failureCode: null, items: [] };
const SUCCEEDED = {
  ...QUEUED,
  status: 'succeeded',
  items: [
    createItem('Espresso', 2500, { existingPrice: createPrice(2200) }),
    createItem('Mint tee', 3000, { isDoubtful: true }),
  ],
};

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

function renderImport(routes = {}, options = {}) {
  return renderScreen(MenuImportScreen, {
    params: { storeId: 's1' },
    partner: {
      brand: { id: 'b1' },
      stores: [createStore('s1', 'La Marsa'), createStore('s2', 'Lac 2'), createStore('s3', 'Paris', 'EUR')],
    },
    routes: {
      'POST /ai/extract': QUEUED,
      'GET /ai/extract/{importId}': SUCCEEDED,
      'DELETE /ai/extract/{importId}': null,
      [SAVE_ROUTE]: { createdCount: 1, updatedCount: 1 },
      ...routes,
    },
    ...options,
  });
}

async function submitPhoto(routes = {}) {
  const rendered = await renderImport(routes);
  pressButton('Choose photos');
  await screen.findByText('Photos: 1 of 10');
  pressButton('Read the menu');
  return rendered;
}

async function openReview(routes = {}) {
  const rendered = await submitPhoto(routes);
  await screen.findByText('Espresso');
  return rendered;
}

async function saveRows(api) {
  pressButton(/^Save \d/);
  await waitFor(() => expect(api.getRequests(SAVE_ROUTE)).toHaveLength(1));
  return api.getRequests(SAVE_ROUTE)[0].body;
}

test('asks for a photo before reading', async () => {
  await renderImport();
  pressButton('Read the menu');
  expect(await screen.findByText('Add at least one photo')).toBeOnTheScreen();
});

test('cannot start offline', async () => {
  await renderImport({}, { isOnline: false });
  expect(screen.getByRole('button', { name: 'Read the menu' })).toBeDisabled();
});

test('shows the cause of a failure and keeps the address', async () => {
  await renderImport({
    'GET /ai/extract/{importId}': { ...QUEUED, status: 'failed', failureCode: 'page_unreachable' },
  });
  fireEvent.press(screen.getByRole('radio', { name: 'Link' }));
  fireEvent.changeText(screen.getByLabelText('Address of the menu page'), 'example.com/menu');
  pressButton('Read the menu');
  expect(await screen.findByText('Could not read, add manually')).toBeOnTheScreen();
  expect(screen.getByText(/did not open within 10 seconds/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('example.com/menu')).toBeOnTheScreen();
});

test('cancelling stops the import on the server and keeps the photo', async () => {
  const { api } = await submitPhoto({
    'GET /ai/extract/{importId}': { ...QUEUED, status: 'running', progress: 0.4 },
  });
  await screen.findByText('Reading items and prices');
  pressButton('Cancel');
  expect(await screen.findByText('Photos: 1 of 10')).toBeOnTheScreen();
  await waitFor(() => expect(api.getRequests('DELETE /ai/extract/{importId}')).toHaveLength(1));
});

test('marks doubtful rows and changed prices', async () => {
  await openReview();
  expect(screen.getByRole('button', { name: /Edit Mint tee.*Check this/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Edit Espresso.*Was 2\.200/ })).toBeOnTheScreen();
});

test('saves a corrected row and omits an unticked one', async () => {
  const { api } = await openReview();
  fireEvent.press(screen.getByRole('checkbox', { name: 'Include Espresso' }));
  pressButton(/Edit Mint tee/);
  fireEvent.changeText(screen.getByLabelText('Name'), 'Mint tea');
  fireEvent.changeText(screen.getByLabelText('Price'), '٣,٥');
  pressButton('Done');
  await screen.findByText('Mint tea');
  expect(await saveRows(api)).toMatchObject({ items: [{ name: 'Mint tea', priceMinor: 3500 }] });
});

test('saves to all the stores that share the currency', async () => {
  const { api } = await openReview();
  pressButton('Store: La Marsa');
  fireEvent.press(screen.getByRole('checkbox', { name: 'All stores' }));
  pressButton('Done');
  expect(await saveRows(api)).toMatchObject({ storeIds: ['s1', 's2'] });
});

test('keeps the rows when saving fails', async () => {
  const { api } = await openReview({
    [SAVE_ROUTE]: createProblem(422, 'import_too_many_rows', { limit: 100_000 }),
  });
  await saveRows(api);
  expect(await screen.findByText(/up to 100,000 items/)).toBeOnTheScreen();
  expect(screen.getByText('Espresso')).toBeOnTheScreen();
});
