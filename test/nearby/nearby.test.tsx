import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AreaSearch } from '../../src/components/nearby/AreaSearch';
import { NearbyScreen } from '../../src/screens/nearby/NearbyScreen';
import { StoreScreen } from '../../src/screens/nearby/StoreScreen';
import { createFakeLocation, createProblem, renderScreen } from '../support';
import { CITY, createPage, STORE } from './fixtures';

const NEARBY_ROUTE = 'GET /stores/nearby';

describe('Nearby', () => {
  const routes = { [NEARBY_ROUTE]: createPage([STORE]), 'GET /cities': createPage([CITY]) };

  it('shows the distance, the closing time and the offers of a store', async () => {
    await renderScreen(NearbyScreen, { routes });
    expect(await screen.findByRole('button', { name: /350 m/ })).toHaveTextContent(
      /2 offers.*Open until 02:00/i,
    );
  });

  it('sends the chosen filters', async () => {
    const { api } = await renderScreen(NearbyScreen, { routes });
    fireEvent.press(await screen.findByRole('radio', { name: 'Beauty' }));
    fireEvent.press(screen.getByRole('checkbox', { name: 'Open now' }));
    await waitFor(() =>
      expect(api.getRequests(NEARBY_ROUTE).at(-1)?.query).toMatchObject({
        category: 'beauty',
        openNow: 'true',
      }),
    );
  });

  it('opens the directions from the preview of a pin', async () => {
    const { device } = await renderScreen(NearbyScreen, { routes });
    fireEvent.press(await screen.findByRole('button', { name: 'Café Jasmin on the map' }));
    fireEvent.press(await screen.findByRole('button', { name: 'Directions' }));
    expect(device.maps.openDirections).toHaveBeenCalledWith({ lat: STORE.lat, lng: STORE.lng });
  });

  it('loads the stores at the centre of a moved map, with their distance from the buyer', async () => {
    const farStore = {
      ...STORE,
      id: 's2',
      brandName: 'Le Phare',
      lat: 37.878,
      lng: 10.325,
      distanceMeters: 0,
    };
    const getStores = ({ query }) => createPage([query.lat === farStore.lat ? farStore : STORE]);
    await renderScreen(NearbyScreen, { routes: { [NEARBY_ROUTE]: getStores } });
    fireEvent.press(await screen.findByRole('button', { name: 'Enlarge the map' }));

    fireEvent(screen.getByTestId('map-view'), 'moveEnd', { lat: farStore.lat, lng: farStore.lng });
    fireEvent.press(await screen.findByRole('button', { name: 'Le Phare on the map' }));

    expect(await screen.findByText(/111\skm/i)).toBeOnTheScreen();
  });

  it('moves the enlarged map from a pressed pin to a chosen city', async () => {
    await renderScreen(
      () => (
        <>
          <NearbyScreen />
          <AreaSearch />
        </>
      ),
      { routes },
    );
    fireEvent.press(await screen.findByRole('button', { name: 'Enlarge the map' }));
    fireEvent.press(screen.getByRole('button', { name: 'Café Jasmin on the map' }));

    fireEvent.changeText(screen.getByLabelText('Search for a city'), 'sfa');
    fireEvent.press(await screen.findByRole('button', { name: /Sfax/i }));

    await waitFor(() => expect(screen.getByTestId('map-view').props.center.lng).toBe(CITY.lng));
  });

  it('lists the stores in a build without a map', async () => {
    await renderScreen(NearbyScreen, {
      routes,
      device: { maps: { MapView: null, openDirections: jest.fn() } },
    });
    expect(await screen.findByRole('button', { name: /Café Jasmin/i })).toBeOnTheScreen();
  });

  it('loads the stores of a searched city when location is denied', async () => {
    const { api } = await renderScreen(NearbyScreen, {
      routes,
      device: { location: createFakeLocation('denied') },
    });
    fireEvent.changeText(await screen.findByLabelText('Search for a city'), 'sfa');
    fireEvent.press(await screen.findByRole('button', { name: /Sfax/i }));
    await screen.findByText(/Café Jasmin/i);
    expect(api.getRequests(NEARBY_ROUTE)).toMatchObject([{ query: { lat: CITY.lat, lng: CITY.lng } }]);
  });
});

describe('Store page', () => {
  const renderStore = (store: object, options = {}) =>
    renderScreen(StoreScreen, {
      ...options,
      params: { storeId: 's1' },
      routes: { 'GET /stores/{id}': store, 'GET /stores/{id}/offers': createPage([]) },
    });

  it('shows a range past midnight', async () => {
    await renderStore(STORE);
    expect(await screen.findByText(/18:00 – 02:00/)).toBeOnTheScreen();
  });

  it('names the day on which a closed store opens', async () => {
    await renderStore({ ...STORE, isOpenNow: false, localWeekday: 1, nextChangeWeekMinute: 4 * 1440 + 1080 });
    expect(await screen.findByText(/Closed · opens Fri 18:00/i)).toBeOnTheScreen();
  });

  it('names that day with its article in Arabic', async () => {
    const store = { ...STORE, isOpenNow: false, localWeekday: 1, nextChangeWeekMinute: 4 * 1440 + 1080 };
    await renderStore(store, { language: 'ar' });
    expect(await screen.findByText(/يفتح الجمعة 18:00/)).toBeOnTheScreen();
  });

  it('says that a removed store has left', async () => {
    await renderStore(createProblem(404, 'not_found'));
    expect(await screen.findByText(/This store has left Perkade/i)).toBeOnTheScreen();
  });
});
