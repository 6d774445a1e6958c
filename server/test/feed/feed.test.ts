import { beforeEach, expect, test } from 'vitest';
import { DAY_MS, SECOND_MS } from '../../src/time.js';
import { readBody } from '../support/client.js';
import {
  addStore,
  createDraft,
  createPartner,
  createUser,
  playCampaign,
  publishCampaign,
  redeemCoupon,
  startPlay,
} from '../support/fixtures.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();
const KILOMETER_DEGREES = 1 / 111.195;
let lng = -170;
let buyer;

// Each test has a meridian of its own, more than 50 km from the others.
beforeEach(async () => {
  lng += 5;
  buyer = await createUser(server);
});

const getPosition = (kilometers) => ({ lat: kilometers * KILOMETER_DEGREES, lng });

async function publishAt(kilometers, title, { store = {}, category = 'cafe', ...fields } = {}) {
  const partner = await createPartner(server, { category, store: { ...getPosition(kilometers), ...store } });
  return { ...partner, campaign: await publishCampaign(server, partner, { title, ...fields }) };
}

const getFeed = (query = '') => readBody(buyer.get(`/feed?lat=0&lng=${lng}${query}`));
const listTitles = async (query) => (await getFeed(query)).items.map(({ title }) => title);

async function visitBrand(partner) {
  await redeemCoupon(partner, (await playCampaign(buyer, partner.campaign)).coupon);
}

test('nearer campaigns come first', async () => {
  await publishAt(9, 'far');
  await publishAt(1, 'near');

  expect(await listTitles()).toEqual(['near', 'far']);
});

test('at equal distance the newer campaign comes first', async () => {
  const partner = await publishAt(1, 'older');
  server.clock.advanceBy(SECOND_MS);
  await publishCampaign(server, partner, { title: 'newer' });

  expect(await listTitles()).toEqual(['newer', 'older']);
});

test('a visited brand comes first from any distance', async () => {
  await publishAt(1, 'near');
  await visitBrand(await publishAt(400, 'visited'));

  expect(await listTitles()).toEqual(['visited', 'near']);
});

test('the feed reaches 50 km', async () => {
  await publishAt(49.9, 'inside');
  await publishAt(50.1, 'outside');

  expect(await listTitles()).toEqual(['inside']);
});

test('a chain is listed once, at its nearest store', async () => {
  const partner = await createPartner(server, { store: getPosition(5) });
  const nearStore = await addStore(server, partner, getPosition(2));
  await publishCampaign(server, partner, { storeIds: [partner.store.id, nearStore.id] });

  expect((await getFeed()).items).toMatchObject([{ storeId: nearStore.id, distanceMeters: 2000 }]);
});

test('only live campaigns are listed', async () => {
  const partner = await publishAt(1, 'live');
  await createDraft(server, partner);
  await publishCampaign(server, partner, { startAt: '2027-03-10T00:00:00Z' });
  await publishCampaign(server, partner, { endAt: '2027-03-01T12:00:00Z' });
  await playCampaign(await createUser(server), await publishCampaign(server, partner, { stockTotal: 1 }));
  await readBody(partner.owner.post(`/campaigns/${(await publishCampaign(server, partner)).id}/pause`));
  server.clock.advanceBy(DAY_MS);

  expect(await listTitles()).toEqual(['live']);
});

test('a category filters the feed', async () => {
  await publishAt(1, 'cafe');
  await publishAt(2, 'salon', { category: 'beauty' });

  expect(await listTitles('&category=beauty')).toEqual(['salon']);
});

test('pages cover the ranking without a gap or a repeat', async () => {
  const visited = await publishAt(30, 'visited');
  await visitBrand(visited);
  for (let index = 0; index < 3; index++) await publishCampaign(server, visited);
  for (const kilometers of [1, 1, 1, 1, 2, 3, 3]) await publishAt(kilometers, 'other');

  const pagedIds = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await getFeed(`&limit=3&cursor=${cursor}`);
    pagedIds.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor;
  }

  expect(pagedIds).toEqual((await getFeed('&limit=11')).items.map(({ id }) => id));
});

test("without a position the feed covers the user's country, newest first", async () => {
  await publishAt(1, 'older', { store: { country: 'MA' } });
  server.clock.advanceBy(SECOND_MS);
  await publishAt(900, 'newer', { store: { country: 'MA' } });
  await publishAt(1, 'abroad', { store: { country: 'DZ' } });

  const { items } = await readBody((await createUser(server, { country: 'MA' })).get('/feed'));

  expect(items).toMatchObject([{ title: 'newer', distanceMeters: null }, { title: 'older' }]);
});

test('a played card has the time of the next play', async () => {
  await playCampaign(buyer, (await publishAt(1, 'played')).campaign);

  expect((await getFeed()).items).toMatchObject([
    { nextPlayAt: '2027-03-02T10:00:00.000Z', resumableUntil: null },
  ]);
});

test('a card with an open play has its deadline', async () => {
  const { deadlineAt } = await startPlay(buyer, (await publishAt(1, 'open')).campaign);

  expect((await getFeed()).items[0].resumableUntil).toBe(deadlineAt);
});

test('an offer shows its odds, terms and stores', async () => {
  const { campaign } = await publishAt(1, 'offer', { winProbability: 0.2, permitNumber: 'P-17' });

  expect(await readBody(buyer.get(`/offers/${campaign.id}`))).toMatchObject({
    winProbability: 0.2,
    permitNumber: 'P-17',
    stockLeft: 100,
    couponValidDays: 7,
    stores: [{ name: 'La Marsa' }],
  });
});

test('a draft is not an offer', async () => {
  const draft = await createDraft(server, await createPartner(server));

  expect((await buyer.get(`/offers/${draft.id}`)).status).toBe(404);
});

test('a blank position is refused instead of being read as 0, 0', async () => {
  const buyer = await createUser(server);

  const { body } = await buyer.get('/feed?lat=&lng=');

  expect(body.errors.map(({ field }) => field)).toEqual(['lat', 'lng']);
});
