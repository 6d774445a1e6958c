import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ListScreen } from '../../src/screens/list/ListScreen';
import { getListQueue, listKey, useListSync } from '../../src/services/listSync';
import { createProblem, renderScreen, setOnline } from '../support';
import type { FakeRoutes } from '../support/fakeApi';
import { createItem, createProduct } from './fixtures';

function SyncedListScreen() {
  useListSync();
  return <ListScreen />;
}

async function renderList(items: object[], routes: FakeRoutes = {}) {
  const rendered = await renderScreen(SyncedListScreen, { routes: { 'GET /list': { items }, ...routes } });
  await waitFor(() => expect(screen.queryByLabelText('Loading')).toBeNull());
  return rendered;
}

async function addFreeText(text: string) {
  fireEvent.changeText(screen.getByLabelText('Add anything'), text);
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Add to list' })));
}

const findCheckbox = (name: string) => screen.findByRole('checkbox', { name });

test('totals each currency apart', async () => {
  const price = { amountMinor: 1399, currency: 'USD', exponent: 2 };
  await renderList([
    createItem('Cola 12-pack', { quantity: 2, product: { ...createProduct('Mart', 0), price } }),
    createItem('Milk', { product: createProduct('Panier', 1450) }),
  ]);
  expect(screen.getAllByRole('img', { name: '$27.98' })).toHaveLength(2);
  expect(screen.getAllByRole('img', { name: /^1.450\sDT$/ })).toHaveLength(2);
});

test('an offline edit applies at once and shows as pending', async () => {
  await renderList([createItem('Milk')]);
  await setOnline(false);
  fireEvent.press(await findCheckbox('Milk'));
  expect(await screen.findByRole('button', { name: /waiting to sync/ })).toBeOnTheScreen();
  expect(await findCheckbox('Milk')).toBeChecked();
});

test('losing the connection keeps the rows mounted, and with them the scroll position', async () => {
  await renderList([createItem('Milk')]);
  const checkbox = await findCheckbox('Milk');
  await setOnline(false);
  expect(checkbox).toBeOnTheScreen();
});

test('a failed refresh shows a banner above the stored list', async () => {
  const { api, queryClient } = await renderList([createItem('Milk')]);
  api.routes['GET /list'] = createProblem(400, 'internal_error');
  await act(() => queryClient.refetchQueries({ queryKey: listKey }));
  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(await findCheckbox('Milk')).toBeOnTheScreen();
});

test('offline edits are sent in one request on reconnection', async () => {
  const { api } = await renderList([createItem('Milk')], { 'POST /list': { items: [], refusals: [] } });
  await setOnline(false);
  fireEvent.press(await findCheckbox('Milk'));
  await addFreeText(' Bread ');
  await setOnline(true);
  await screen.findByText('Your list is empty');
  expect(api.getRequests('POST /list')).toMatchObject([
    {
      body: {
        edits: [
          { type: 'update', isChecked: true },
          { type: 'add', name: 'Bread' },
        ],
      },
    },
  ]);
});

test('a failed request is repeated with the same edit ids', async () => {
  const { api } = await renderList([createItem('Milk')], { 'POST /list': createProblem(503, 'unavailable') });
  fireEvent.press(await findCheckbox('Milk'));
  await waitFor(() => expect(api.getRequests('POST /list')).toHaveLength(1));
  await setOnline(false);
  api.routes['POST /list'] = { items: [], refusals: [] };
  await setOnline(true);
  await screen.findByText('Your list is empty');
  const [firstRequest, secondRequest] = api.getRequests('POST /list');
  expect(secondRequest.body).toEqual(firstRequest.body);
});

test('a refused edit is explained', async () => {
  await renderList([], {
    'POST /list': ({ body }) => ({ items: [], refusals: [{ editId: body.edits[0].id, code: 'list_full' }] }),
  });
  await addFreeText('Bread');
  expect(await screen.findByText(/“Bread” wasn’t saved. Your list is full \(limit: 500\)/)).toBeOnTheScreen();
});

test('an invalid edit leaves the queue', async () => {
  const errors = [{ field: 'edits.0.name', code: 'invalid' }];
  const { queryClient } = await renderList([], {
    'POST /list': createProblem(400, 'validation_failed', { errors }),
  });
  await addFreeText('Bread');
  await screen.findByText(/“Bread” wasn’t saved/);
  expect(getListQueue(queryClient).edits).toEqual([]);
});

test('a full list keeps the typed text', async () => {
  await renderList(Array.from({ length: 500 }, (_, index) => createItem(`Item ${index}`)));
  await addFreeText('Bread');
  await screen.findByText(/Your list is full/);
  expect(screen.getByLabelText('Add anything')).toHaveDisplayValue('Bread');
});

test('undo restores the cleared entries', async () => {
  await renderList([createItem('Milk', { isChecked: true })]);
  await setOnline(false);
  fireEvent.press(screen.getByRole('button', { name: 'Clear checked items' }));
  await screen.findByText('Your list is empty');
  fireEvent.press(await screen.findByText('Undo'));
  expect(await findCheckbox('Milk')).toBeChecked();
});

test('closing the dialog saves the name and the quantity', async () => {
  await renderList([createItem('Mlk')]);
  await setOnline(false);
  fireEvent.press(screen.getByRole('button', { name: 'Edit Mlk, quantity 1' }));
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Milk');
  fireEvent.press(screen.getByRole('button', { name: 'Increase Quantity' }));
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  expect(await screen.findByRole('button', { name: /^Edit Milk, quantity 2/ })).toBeOnTheScreen();
});

test('signing out discards the pending edits', async () => {
  const { queryClient, sessionStore } = await renderList([createItem('Milk')]);
  await setOnline(false);
  fireEvent.press(await findCheckbox('Milk'));
  screen.unmount();
  await sessionStore.clearSession();
  expect(getListQueue(queryClient).edits).toEqual([]);
});
