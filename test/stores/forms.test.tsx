import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BrandSetupScreen } from '../../src/screens/stores/BrandSetupScreen';
import { StaffScreen } from '../../src/screens/stores/StaffScreen';
import { StoreEditorScreen } from '../../src/screens/stores/StoreEditorScreen';
import { StoresScreen } from '../../src/screens/stores/StoresScreen';
import { CITY, createPage, STORE } from '../nearby/fixtures';
import { createFakeLocation, createProblem, renderScreen } from '../support';

const LOCATION_ROUTES = {
  'GET /cities/nearest': { city: CITY },
  'GET /countries': createPage([{ code: 'TN', name: 'Tunisia', currency: 'TND', exponent: 3 }]),
};
const pressButton = async (name: string) => fireEvent.press(await screen.findByRole('button', { name }));

describe('Brand setup', () => {
  async function submitBrand(response: object) {
    const result = await renderScreen(BrandSetupScreen, {
      routes: { ...LOCATION_ROUTES, 'POST /brands': response },
    });
    await screen.findByText('Prices and rewards are in TND.');
    fireEvent.changeText(screen.getByLabelText('Brand name'), 'Dar Zitoun');
    fireEvent.press(screen.getByRole('radio', { name: 'Restaurant' }));
    fireEvent.changeText(screen.getByLabelText('Address'), '3 Rue du Port');
    fireEvent(screen.getByTestId('map-view'), 'press', { lat: 34.7, lng: 10.7 });
    await pressButton('Create my brand');
    return result;
  }

  it('sends the moved pin with the country at that position', async () => {
    const { api } = await submitBrand({});
    const store = { address: '3 Rue du Port', lat: 34.7, lng: 10.7, country: 'TN' };
    await waitFor(() =>
      expect(api.getRequests('POST /brands')).toMatchObject([
        { body: { name: 'Dar Zitoun', category: 'restaurant', store } },
      ]),
    );
  });

  it('keeps the input when the request fails', async () => {
    await submitBrand(createProblem(500, 'internal_error'));
    await screen.findByText(/went wrong/i);
    expect(screen.getByLabelText('Brand name')).toHaveDisplayValue('Dar Zitoun');
  });

  it('offers the city search when location is denied', async () => {
    await renderScreen(BrandSetupScreen, {
      routes: LOCATION_ROUTES,
      device: { location: createFakeLocation('denied') },
    });
    await pressButton('I’m here now');
    expect(
      await screen.findByText('Your location isn’t available. Choose a city instead.'),
    ).toBeOnTheScreen();
  });

  it('asks before it discards typed text', async () => {
    await renderScreen(BrandSetupScreen, { routes: LOCATION_ROUTES });
    fireEvent.changeText(await screen.findByLabelText('Brand name'), 'Dar');
    await pressButton('Close');
    expect(await screen.findByText(/Discard your changes/i)).toBeOnTheScreen();
  });
});

describe('Store editor', () => {
  const renderEditor = (routes: object = {}, params: object = { storeId: 's1' }) =>
    renderScreen(StoreEditorScreen, {
      params,
      partner: { brand: { id: 'b1', name: 'Café Jasmin', category: 'cafe', logoUrl: null }, stores: [] },
      routes: { ...LOCATION_ROUTES, 'GET /stores/{id}': STORE, 'PUT /stores/{id}': STORE, ...routes },
    });

  it('saves one range for each chosen day', async () => {
    const { api } = await renderEditor();
    fireEvent.press(await screen.findByRole('checkbox', { name: 'Saturday' }));
    fireEvent.changeText(screen.getByLabelText('Closes'), '130');
    await pressButton('Save');
    const hours = [5, 6].map((weekday) => ({ weekday, opensAtMinute: 1080, closesAtMinute: 90 }));
    await waitFor(() => expect(api.getRequests('PUT /stores/{id}')).toMatchObject([{ body: { hours } }]));
  });

  it('repeats a failed addition with the same Idempotency-Key', async () => {
    const route = 'POST /brands/{id}/stores';
    const { api } = await renderEditor({ [route]: createProblem(500, 'internal_error') }, {});
    await pressButton('I’m here now');
    await screen.findByText('Prices and rewards are in TND.');
    fireEvent.changeText(screen.getByLabelText('Store name'), 'Lac 2');
    fireEvent.changeText(screen.getByLabelText('Address'), '3 Rue du Port');
    await pressButton('Save');
    await screen.findByText(/went wrong/i);
    await pressButton('Save');
    await waitFor(() => expect(api.getRequests(route)).toHaveLength(2));
    const keys = api.getRequests(route).map(({ headers }) => headers['Idempotency-Key']);
    expect(keys).toEqual([expect.any(String), keys[0]]);
  });

  it('reports an unreadable time beside its field', async () => {
    await renderEditor();
    fireEvent.changeText(await screen.findByLabelText('Opens'), '2770');
    await pressButton('Save');
    expect(await screen.findByText('Enter a time like 9:30')).toBeOnTheScreen();
  });

  it('explains why the only store cannot be removed', async () => {
    await renderEditor({ 'GET /stores/{id}/removal': { refusal: 'last_store' } });
    await pressButton('Remove store');
    expect(await screen.findByText(/This is your only store/)).toBeOnTheScreen();
  });

  it.each([
    [1, 'Staff member who loses access to this store'],
    [2, 'Staff who lose access to this store'],
  ])('uses the plural form for a removal with staffCount %i', async (staffCount, expectedText) => {
    await renderEditor({ 'GET /stores/{id}/removal': { refusal: null, staffCount } });
    await pressButton('Remove store');
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

it('tells the owner when an invitation mail was not sent', async () => {
  await renderScreen(StaffScreen, {
    params: { storeId: 's1', storeName: 'La Marsa' },
    routes: {
      'GET /stores/{id}/staff': createPage([]),
      'POST /stores/{id}/staff': { id: 'm1', email: 'sami@example.com', isMailSent: false },
    },
  });
  fireEvent.changeText(screen.getByLabelText('Email address'), 'sami@example.com');
  await pressButton('Send invitation');
  expect(await screen.findByText(/Access is granted, but the email was not sent/)).toBeOnTheScreen();
});

describe('Store list', () => {
  it('offers Buyer mode when the stores fail to load', async () => {
    await renderScreen(StoresScreen, {
      partner: { brand: { id: 'b1', name: 'Café Jasmin', category: 'cafe', logoUrl: null }, stores: [] },
      routes: { 'GET /brands/{id}/stores': createProblem(400, 'internal_error') },
    });
    await screen.findByText(/went wrong/i);
    expect(screen.getByRole('button', { name: /Switch to Buyer mode/i })).toBeOnTheScreen();
  });
});
