import { expect, test } from 'vitest';
import { DAY_MS } from '../../src/time.js';
import { readBody } from '../support/client.js';
import {
  addStore,
  createDraft,
  createPartner,
  createUser,
  createWonCoupon,
  playCampaign,
  publishCampaign,
  redeemCoupon,
  startPlay,
} from '../support/fixtures.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();

const getAnalytics = ({ owner, brand }, query = '') =>
  readBody(owner.get(`/brands/${brand.id}/analytics${query}`));
const reportViews = (buyer, ...campaigns) =>
  readBody(buyer.post('/campaign-views', { campaignIds: campaigns.map(({ id }) => id) }));

test('every event is counted at once', async () => {
  const won = await createWonCoupon(server);
  await reportViews(won.buyer, won.campaign);
  await playCampaign(await createUser(server), won.campaign);
  await startPlay(await createUser(server), won.campaign);
  await redeemCoupon(won, won.coupon);

  expect(await getAnalytics(won)).toMatchObject({
    totals: { viewCount: 1, playCount: 3, winCount: 2, redemptionCount: 1 },
    redemptionRate: 0.5,
  });
});

test('a view counts once per buyer, campaign and day', async () => {
  const won = await createWonCoupon(server);
  await Promise.all([
    reportViews(won.buyer, won.campaign, won.campaign),
    reportViews(won.buyer, won.campaign),
  ]);
  server.clock.advanceBy(DAY_MS);
  await reportViews(won.buyer, won.campaign);

  expect((await getAnalytics(won, '?dayCount=3')).days.map(({ viewCount }) => viewCount)).toEqual([0, 1, 1]);
});

test('a draft gets no views', async () => {
  const partner = await createPartner(server);
  await reportViews(await createUser(server), await createDraft(server, partner));

  expect((await getAnalytics(partner)).totals.viewCount).toBe(0);
});

test('days follow the time zone of the first store', async () => {
  server.clock.setNow('2027-03-01T23:30:00Z');
  const won = await createWonCoupon(server);
  await redeemCoupon(won, won.coupon);

  expect((await getAnalytics(won, '?dayCount=1')).days).toMatchObject([
    { day: '2027-03-02', winCount: 1, redemptionCount: 1 },
  ]);
});

test('an undone redemption is not counted', async () => {
  const won = await createWonCoupon(server);
  await readBody(
    won.owner.post(`/stores/${won.store.id}/redemptions/${(await redeemCoupon(won, won.coupon)).id}/undo`),
  );

  expect(await getAnalytics(won)).toMatchObject({ totals: { redemptionCount: 0 }, stores: [] });
});

test('a campaign filter leaves out the other campaigns', async () => {
  const won = await createWonCoupon(server);
  await playCampaign(won.buyer, await publishCampaign(server, won));

  expect((await getAnalytics(won, `?campaignId=${won.campaign.id}`)).totals.winCount).toBe(1);
});

test("another brand's campaign id reveals nothing", async () => {
  const { campaign } = await createWonCoupon(server);

  expect(
    (await getAnalytics(await createPartner(server), `?campaignId=${campaign.id}`)).totals.winCount,
  ).toBe(0);
});

test('redemptions are counted by store, busiest first', async () => {
  const partner = await createPartner(server);
  const otherStore = await addStore(server, partner);
  const campaign = await publishCampaign(server, partner, { storeIds: [partner.store.id, otherStore.id] });
  for (const store of [partner.store, otherStore, otherStore]) {
    await redeemCoupon(
      { ...partner, store },
      (await playCampaign(await createUser(server), campaign)).coupon,
    );
  }

  expect((await getAnalytics(partner)).stores).toMatchObject([
    { name: 'Lac 2', redemptionCount: 2 },
    { name: 'La Marsa', redemptionCount: 1 },
  ]);
});
