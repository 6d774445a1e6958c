import { beforeEach, expect, it } from 'vitest';
import { readBody } from '../support/client.js';
import {
  addStore,
  createDraft,
  createPartner,
  createUser,
  playCampaign,
  publishCampaign,
} from '../support/fixtures.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();
let position = { lat: 30, lng: 0 };
let buyer;

// Each test has its own area, because the tests of a file share a database.
beforeEach(async () => {
  position = { lat: 30, lng: position.lng + 2 };
  buyer = await createUser(server);
});

const moveNorth = (degrees) => ({ ...position, lat: position.lat + degrees });
const createLocalPartner = (fields = {}, store = {}) =>
  createPartner(server, { ...fields, store: { ...position, ...store } });
const getNearbyPage = (query = {}) => readBody(buyer.get('/stores/nearby').query({ ...position, ...query }));
const listNames = async (query = {}) => (await getNearbyPage(query)).items.map((store) => store.name);

it('lists the stores within 50 km, nearest first', async () => {
  const partner = await createLocalPartner({}, { name: 'Middle', ...moveNorth(0.1) });
  await addStore(server, partner, { name: 'Near', ...moveNorth(0.01) });
  await addStore(server, partner, { name: 'Too far', ...moveNorth(0.46) });
  const { items } = await getNearbyPage();
  expect(items).toMatchObject([{ name: 'Near', distanceMeters: 1112 }, { name: 'Middle' }]);
});

it('pages through stores at the same position without a gap or a repeat', async () => {
  const partner = await createLocalPartner({}, moveNorth(0.01));
  for (let index = 0; index < 6; index++) await addStore(server, partner, moveNorth(0.01));
  const ids = [];
  let cursor;
  do {
    const page = await getNearbyPage({ limit: 2, cursor });
    ids.push(...page.items.map((store) => store.id));
    cursor = page.nextCursor;
  } while (cursor);
  expect([ids.length, new Set(ids).size]).toEqual([7, 7]);
});

it('filters by category', async () => {
  await addStore(server, await createLocalPartner(), { name: 'Salon', category: 'beauty', ...position });
  expect(await listNames({ category: 'beauty' })).toEqual(['Salon']);
});

it('filters by open now', async () => {
  const partner = await createLocalPartner();
  await addStore(server, partner, {
    name: 'Monday',
    ...position,
    hours: [{ weekday: 1, opensAtMinute: 0, closesAtMinute: 0 }],
  });
  await addStore(server, partner, {
    name: 'Tuesday',
    ...position,
    hours: [{ weekday: 2, opensAtMinute: 0, closesAtMinute: 0 }],
  });
  expect(await listNames({ openNow: true })).toEqual(['Monday']);
});

it.each([
  ['Maison Blé', 'BLE'],
  ['مقهى الأندلس', 'اندلس'],
  ['茉莉咖啡馆', '咖啡'],
])('finds %s by the query %s', async (name, query) => {
  await createLocalPartner({ name }, { name: 'Match' });
  await createLocalPartner();
  expect(await listNames({ query })).toEqual(['Match']);
});

it('finds a store by the new name of its brand', async () => {
  const { owner, brand } = await createLocalPartner();
  await readBody(owner.put(`/brands/${brand.id}`, { name: 'Dar Zitoun', category: 'restaurant' }));
  expect(await listNames({ query: 'zitoun', category: 'restaurant' })).toEqual(['La Marsa']);
  expect(await listNames({ query: 'jasmin' })).toEqual([]);
});

it('counts neither drafts nor sold-out campaigns as live', async () => {
  const partner = await createLocalPartner();
  await publishCampaign(server, partner);
  await createDraft(server, partner);
  await playCampaign(buyer, await publishCampaign(server, partner, { stockTotal: 1 }));
  expect((await getNearbyPage()).items).toMatchObject([{ liveCampaignCount: 1 }]);
});

it('leaves out a brand that the buyer has hidden', async () => {
  const { brand } = await createLocalPartner();
  await server.query('INSERT INTO hidden_brands (user_id, brand_id) VALUES ($1, $2)', [buyer.id, brand.id]);
  expect(await listNames()).toEqual([]);
});
