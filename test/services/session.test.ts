import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { i18n } from '../../src/i18n';
import { api } from '../../src/services/api';
import { createQueryClient } from '../../src/services/queryClient';
import { setPersistedQueryData, waitForPersistedQueries } from '../../src/services/queryPersistence';
import { createSessionStore } from '../../src/services/sessionStore';
import { createFakeDevice, createProblem, installFakeApi, TEST_USER } from '../support';

const WALLET = { items: [{ code6: '048213' }], nextCursor: null };
const walletQuery = {
  queryKey: ['wallet'],
  queryFn: () => api.get('/wallet'),
  meta: { persist: true },
  staleTime: 0,
  retry: false,
};

async function startApp(tokenStorage) {
  await waitForPersistedQueries();
  const queryClient = createQueryClient();
  const store = createSessionStore(tokenStorage, queryClient);
  await store.restoreSession();
  return { queryClient, store, tokenStorage, restart: () => startApp(tokenStorage) };
}

async function startSignedInApp(user = TEST_USER) {
  const fakeApi = installFakeApi({ 'GET /wallet': WALLET, 'DELETE /auth/sessions/current': null });
  const app = await startApp(createFakeDevice().tokenStorage);
  await app.store.signIn({ token: 'first-token', user });
  await app.queryClient.fetchQuery(walletQuery);
  return { ...app, fakeApi };
}

afterEach(() => jest.restoreAllMocks());

test('shows the wallet after a failed refetch and an offline restart 72 hours later', async () => {
  const app = await startSignedInApp();
  onlineManager.setOnline(false);
  await expect(app.queryClient.fetchQuery(walletQuery)).rejects.toMatchObject({ code: 'offline' });
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 72 * 3600 * 1000);

  const { store, queryClient } = await app.restart();
  expect(store.getUser()).toEqual(TEST_USER);
  expect(queryClient.getQueryData(['wallet'])).toEqual(WALLET);
});

test('keeps data that was written to a query that never ran', async () => {
  const app = await startSignedInApp();
  await setPersistedQueryData(app.queryClient, ['coupon', 'c1'], () => WALLET.items[0]);
  expect((await app.restart()).queryClient.getQueryData(['coupon', 'c1'])).toEqual(WALLET.items[0]);
});

test('does not store a query without meta.persist', async () => {
  const app = await startSignedInApp();
  app.queryClient.setQueryData(['search'], []);
  expect((await app.restart()).queryClient.getQueryData(['search'])).toBeUndefined();
});

test('bounds the rows of one resource without evicting another', async () => {
  const app = await startSignedInApp();
  for (let index = 0; index < 30; index++)
    await setPersistedQueryData(app.queryClient, ['feed', index], () => []);
  const { queryClient } = await app.restart();
  expect(queryClient.getQueriesData({ queryKey: ['feed'] })).toHaveLength(20);
  expect(queryClient.getQueryData(['wallet'])).toEqual(WALLET);
});

test('leaves only the language on the device after sign-out', async () => {
  const { store, tokenStorage } = await startSignedInApp();
  await store.signOut();
  expect(await AsyncStorage.getAllKeys()).toEqual(['device:language']);
  expect(await tokenStorage.getToken()).toBeNull();
});

test('revokes the session with its token on sign-out', async () => {
  const { store, fakeApi } = await startSignedInApp();
  await store.signOut();
  expect(fakeApi.getRequests('DELETE /auth/sessions/current')).toMatchObject([
    { headers: { Authorization: 'Bearer first-token' } },
  ]);
});

test('clears the session and the cache on a 401', async () => {
  const { store, queryClient, fakeApi } = await startSignedInApp();
  fakeApi.routes['GET /me'] = createProblem(401, 'unauthenticated');
  await expect(api.get('/me')).rejects.toMatchObject({ status: 401 });
  expect([store.getUser(), queryClient.getQueryData(['wallet'])]).toEqual([null, undefined]);
});

test('ignores a late 401 for an earlier session', async () => {
  const { store, fakeApi } = await startSignedInApp();
  fakeApi.routes['GET /me'] = async () => {
    await store.signIn({ token: 'second-token', user: TEST_USER });
    return createProblem(401, 'unauthenticated');
  };
  await expect(api.get('/me')).rejects.toMatchObject({ status: 401 });
  expect(store.getUser()).toEqual(TEST_USER);
});

test('starts signed out when only the keychain survived an uninstall', async () => {
  const app = await startSignedInApp();
  await waitForPersistedQueries();
  await AsyncStorage.clear();
  expect((await app.restart()).store.getUser()).toBeNull();
});

test("takes the account's language on sign-in", async () => {
  await startSignedInApp({ ...TEST_USER, locale: 'ar' });
  expect(i18n.language).toBe('ar');
});
