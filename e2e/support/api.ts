import { randomInt, randomUUID } from 'node:crypto';
import { getServerUrls } from './servers';

export interface Position {
  lat: number;
  lng: number;
}

export type TestUser = Awaited<ReturnType<typeof createUser>>;

export const DEMO_POSITION = { lat: 36.878, lng: 10.325 };
const DAY_MS = 24 * 60 * 60 * 1000;

/** Resolves to `{ status, body }` for any status. */
export async function sendRequest(
  method: string,
  path: string,
  options: { token?: string; body?: unknown } = {},
) {
  const response = await fetch(getServerUrls().apiUrl + path, {
    method,
    headers: {
      ...(options.body !== undefined && { 'Content-Type': 'application/json' }),
      ...(options.token && { Authorization: `Bearer ${options.token}` }),
    },
    body: JSON.stringify(options.body),
  });
  const text = await response.text();
  return { status: response.status, body: text ? JSON.parse(text) : undefined };
}

/** Each method resolves to the response body, and throws on a status of 400 or more. */
function createClient(token?: string) {
  const createMethod = (method: string) => async (path: string, body?: unknown) => {
    const response = await sendRequest(method, path, { token, body });
    if (response.status >= 400)
      throw new Error(`${method} ${path} answered ${response.status}: ${JSON.stringify(response.body)}`);
    return response.body;
  };
  return {
    get: createMethod('GET'),
    post: createMethod('POST'),
    put: createMethod('PUT'),
    patch: createMethod('PATCH'),
    delete: createMethod('DELETE'),
  };
}

export function createEmail(): string {
  return `user-${randomUUID().slice(0, 8)}@example.com`;
}

/** Signs in `email`, by default a new account. The result has the user's fields and an API client. */
export async function createUser({ email = createEmail(), locale = 'en', country = 'TN' } = {}) {
  const { token, user } = await createClient().post('/dev/sessions', { email, locale, country });
  return {
    id: String(user.id),
    email,
    handle: String(user.handle),
    token: String(token),
    ...createClient(token),
  };
}

export async function getDemoUser(role: 'buyer' | 'owner' | 'staff') {
  const accounts: { role: string; email: string }[] = await createClient().get('/dev/demo-accounts');
  const account = accounts.find((candidate) => candidate.role === role);
  if (!account) throw new Error(`The server has no demo account with role "${role}".`);
  return createUser({ email: account.email });
}

/** Mail to `email`, newest first. */
export function readInbox(email: string): Promise<{ subject: string; text: string }[]> {
  return createClient().get(`/dev/inbox?email=${encodeURIComponent(email)}`);
}

/** A random point of a grid whose points are over 50 km apart, so that a test's feed holds only its own stores. */
export function createIsolatedPosition(): Position {
  return { lat: randomInt(-100, 60) / 2, lng: (randomInt(-220, 220) * 4) / 5 };
}

/** Creates a brand with one store in Tunisia (TND) for `owner`. */
export async function createBrand(
  owner: TestUser,
  { name = 'Café Jasmin', category = 'cafe', position = createIsolatedPosition(), country = 'TN' } = {},
) {
  const store = { name: `${name} Centre`, address: '12 Avenue Habib Bourguiba', ...position, country };
  const brand = await owner.post('/brands', { name, category, store });
  return { ...brand, storeId: brand.stores[0].id, position };
}

/** Creates a Fortune draft that always wins. `overrides` replace fields of the request body. */
export function createDraftCampaign(owner: TestUser, brand: { id: string; storeId: string }, overrides = {}) {
  return owner.post(`/brands/${brand.id}/campaigns`, {
    format: 'fortune',
    title: 'Spin for a coffee',
    body: 'One spin a day.',
    durationSec: 60,
    startAt: new Date(Date.now() - 60_000).toISOString(),
    endAt: new Date(Date.now() + 7 * DAY_MS).toISOString(),
    storeIds: [brand.storeId],
    reward: { type: 'percent', percent: 25 },
    couponValidDays: 7,
    stockTotal: 10,
    winProbability: 1,
    config: {},
    ...overrides,
  });
}

export async function createLiveCampaign(
  owner: TestUser,
  brand: { id: string; storeId: string },
  overrides = {},
) {
  const draft = await createDraftCampaign(owner, brand, overrides);
  return owner.post(`/campaigns/${draft.id}/publish`);
}

/** Plays a campaign that needs no answers and returns the coupon. */
export async function winCoupon(buyer: TestUser, campaign: { id: string }) {
  const play = await buyer.post(`/campaigns/${campaign.id}/plays`);
  const { coupon } = await buyer.post(`/plays/${play.id}/finish`, { answers: {} });
  return coupon;
}
