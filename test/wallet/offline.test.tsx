import AsyncStorage from '@react-native-async-storage/async-storage';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppProviders } from '../../src/context/AppProviders';
import { useWalletSync } from '../../src/hooks/useWalletSync';
import type { RootRoutes } from '../../src/navigation/types';
import { CouponScreen } from '../../src/screens/wallet/CouponScreen';
import { WalletScreen } from '../../src/screens/wallet/WalletScreen';
import { createQueryClient } from '../../src/services/queryClient';
import { waitForPersistedQueries } from '../../src/services/queryPersistence';
import { createSessionStore } from '../../src/services/sessionStore';
import { refreshWallet, saveCoupon } from '../../src/services/wallet';
import { createFakeDevice, createProblem, renderInProviders, setOnline } from '../support';
import { createCoupon, createWalletRoute, HOUR_MS } from './fixtures';
import storageV1 from './storage-v1.json';

const Stack = createNativeStackNavigator<RootRoutes>();

function WalletSync() {
  useWalletSync();
  return null;
}

/** Signs in and lets the background sync store `coupons`. No wallet screen is mounted. */
async function syncWallet(coupons) {
  const session = await renderInProviders(<WalletSync />, {
    routes: { 'GET /wallet': createWalletRoute(coupons) },
  });
  await waitFor(() => expect(session.queryClient.isFetching()).toBe(0));
  return session;
}

/** Drops everything in memory and starts again. */
async function restartOffline({ device }, couponId?: string) {
  screen.unmount();
  await waitForPersistedQueries();
  await startOffline(device, couponId);
}

/** Starts on the wallet or on one coupon with no network, 72 hours later. */
async function startOffline(device, couponId?: string) {
  onlineManager.setOnline(false);
  const getRealNow = Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => getRealNow() + 72 * HOUR_MS);
  const queryClient = createQueryClient();
  const sessionStore = createSessionStore(device.tokenStorage, queryClient);
  await sessionStore.restoreSession();
  render(
    <AppProviders device={device} queryClient={queryClient} sessionStore={sessionStore}>
      <NavigationContainer>
        <Stack.Navigator
          initialRouteName={couponId ? 'Coupon' : 'BuyerTabs'}
          screenOptions={{ headerShown: false }}
        >
          <Stack.Screen name="BuyerTabs" component={WalletScreen} />
          <Stack.Screen name="Coupon" component={CouponScreen} initialParams={{ couponId }} />
        </Stack.Navigator>
      </NavigationContainer>
    </AppProviders>,
  );
  await act(async () => {});
}

const realNow = Date.now;
afterEach(() => {
  Date.now = realNow;
});

test('codes display after a failed refetch and an offline restart 72 hours later', async () => {
  const session = await syncWallet([createCoupon()]);
  session.api.routes['GET /wallet'] = createProblem(500, 'internal_error');
  await act(() => refreshWallet(session.queryClient));

  await restartOffline(session);
  fireEvent.press(await screen.findByRole('button', { name: /Café Jasmin/ }));

  expect(await screen.findByText(/048 213/)).toBeOnTheScreen();
  expect(screen.getByLabelText('QR code of the coupon')).toBeOnTheScreen();
});

test('the last of 4,000 coupons opens offline although the wallet was never shown', async () => {
  const coupons = Array.from({ length: 4000 }, (_, index) =>
    createCoupon({ id: `coupon-${index}`, code6: String(100_000 + index) }),
  );

  await restartOffline(await syncWallet(coupons), 'coupon-3999');

  expect(screen.getByText(/103 999/)).toBeOnTheScreen();
});

test('a coupon that was won just before the connection dropped opens after a restart', async () => {
  const session = await syncWallet([]);
  await setOnline(false);
  await act(() => saveCoupon(session.queryClient, createCoupon()));

  await restartOffline(session, 'coupon-1');

  expect(screen.getByText(/048 213/)).toBeOnTheScreen();
});

test('a response that was requested before a win does not remove the won coupon', async () => {
  const session = await syncWallet([]);
  const pendingResponses: ((page: object) => void)[] = [];
  session.api.routes['GET /wallet'] = () => new Promise((resolve) => pendingResponses.push(resolve));
  await act(async () => void refreshWallet(session.queryClient));
  await act(() => saveCoupon(session.queryClient, createCoupon()));
  await act(async () => pendingResponses[0]({ items: [], nextCursor: null }));

  await restartOffline(session, 'coupon-1');

  expect(screen.getByText(/048 213/)).toBeOnTheScreen();
});

test('a coupon that expires while offline moves from Active to Expired', async () => {
  const expiresAt = new Date(Date.now() + HOUR_MS).toISOString();
  await restartOffline(await syncWallet([createCoupon({ expiresAt })]));
  expect(screen.queryByRole('button', { name: /Café Jasmin/ })).toBeNull();

  fireEvent.press(screen.getByRole('radio', { name: 'Expired' }));

  expect(await screen.findByRole('button', { name: /Café Jasmin.*Expired/ })).toBeOnTheScreen();
});

test.each([
  ['coupon-1', /048 213/, /25%/],
  ['coupon-2', /771 904/, /20(\.000)?\sDT/],
])('%s of a wallet stored in format version 1 opens offline', async (couponId, code, terms) => {
  const device = createFakeDevice();
  await device.tokenStorage.setToken('stored-token');
  await AsyncStorage.multiSet(Object.entries(storageV1).map(([key, value]) => [key, JSON.stringify(value)]));

  await startOffline(device, couponId);

  expect(screen.getByText(code)).toBeOnTheScreen();
  expect(screen.getByText(terms)).toBeOnTheScreen();
  expect(screen.getByLabelText('QR code of the coupon')).toBeOnTheScreen();
});
