import { act, waitFor } from '@testing-library/react-native';
import { useSearchArea } from '../../src/context/SearchAreaContext';
import { createFakeLocation, renderInProviders } from '../support';

const TUNIS = { name: 'Tunis', country: 'TN', lat: 36.8, lng: 10.18 };

async function renderSearchArea(location) {
  const reportValue = jest.fn();
  function Probe() {
    reportValue(useSearchArea());
    return null;
  }
  const { device } = await renderInProviders(<Probe />, { device: { location } });
  const getSearchArea = () => reportValue.mock.lastCall[0];
  await waitFor(() => expect(getSearchArea().isLocating).toBe(false));
  return { device, getSearchArea };
}

test('rounds the device position to about 100 m', async () => {
  const { getSearchArea } = await renderSearchArea({
    ...createFakeLocation(),
    getPosition: async () => ({ lat: 36.87812, lng: 10.32549 }),
  });
  expect(getSearchArea().position).toEqual({ lat: 36.878, lng: 10.325 });
});

test('has no area when location services fail', async () => {
  const { getSearchArea } = await renderSearchArea({
    ...createFakeLocation(),
    getPosition: () => Promise.reject(new Error('No fix.')),
  });
  expect(getSearchArea().area).toBeNull();
});

test('prefers a chosen city to the device position', async () => {
  const { getSearchArea } = await renderSearchArea(createFakeLocation());
  await act(async () => getSearchArea().selectCity(TUNIS));
  expect(getSearchArea().area).toEqual({ source: 'city', ...TUNIS });
});

test('uses the device position once the permission is granted', async () => {
  const { getSearchArea } = await renderSearchArea(createFakeLocation('undetermined', 'granted'));
  await act(() => getSearchArea().selectDevicePosition());
  await waitFor(() => expect(getSearchArea().area?.source).toBe('device'));
});

test('opens Settings when the permission is blocked', async () => {
  const { device, getSearchArea } = await renderSearchArea(createFakeLocation('blocked'));
  await act(() => getSearchArea().selectDevicePosition());
  expect(device.openSettings).toHaveBeenCalled();
});
