import { beforeEach, expect, test } from 'vitest';
import { cryptographicRandomSource } from '../../src/random.js';
import { DAY_MS } from '../../src/time.js';
import { readBody } from '../support/client.js';
import {
  createPartner,
  createUser,
  createWonCoupon,
  playCampaign,
  publishCampaign,
  redeemCoupon,
  startPlay,
} from '../support/fixtures.js';
import { useTestServer } from '../support/server.js';

/** The six-digit codes that the random source yields, in a cycle. */
let codeCycle = [];
let drawCount = 0;

const server = useTestServer({
  settings: { LOG_LEVEL: 'silent' },
  overrides: {
    random: {
      nextInteger: (maximum) =>
        maximum === 1e6
          ? codeCycle[drawCount++ % codeCycle.length]
          : cryptographicRandomSource.nextInteger(maximum),
    },
  },
});

beforeEach(() => {
  drawCount = 0;
});

async function winAgain(partner) {
  return (await playCampaign(await createUser(server), await publishCampaign(server, partner))).coupon;
}

test('a code that an active coupon of any brand has is skipped', async () => {
  codeCycle = [48_213, 100_001];
  const coupons = [(await createWonCoupon(server)).coupon, (await createWonCoupon(server)).coupon];

  expect(coupons.map(({ code6 }) => code6)).toEqual(['048213', '100001']);
});

test.each([
  [89, [200_000, 200_001], '200001'],
  [90, [300_000, 300_001], '300000'],
])('%i days after expiry, the brand with the codes %j issues %s', async (dayCount, codes, expectedCode) => {
  codeCycle = codes;
  const partner = await createWonCoupon(server, { couponValidDays: 1 });
  server.clock.advanceBy((1 + dayCount) * DAY_MS);
  await server.runJob('expire_coupons');

  expect((await winAgain(partner)).code6).toBe(expectedCode);
});

test('an undone coupon gets a new code when another brand took its own', async () => {
  codeCycle = [400_000, 400_001];
  const won = await createWonCoupon(server);
  const redemption = await redeemCoupon(won, won.coupon);
  await createWonCoupon(server);

  await readBody(won.owner.post(`/stores/${won.store.id}/redemptions/${redemption.id}/undo`));

  expect((await won.buyer.get(`/coupons/${won.coupon.id}`)).body).toMatchObject({
    status: 'active',
    code6: '400001',
  });
});

test('without a free code the finish fails cleanly and takes no stock', async () => {
  codeCycle = [500_000];
  await createWonCoupon(server);
  const partner = await createPartner(server);
  const [campaign, buyer] = [await publishCampaign(server, partner), await createUser(server)];

  const { body } = await buyer.post(`/plays/${(await startPlay(buyer, campaign)).id}/finish`, {});

  const { stockLeft } = await readBody(partner.owner.get(`/campaigns/${campaign.id}`));
  expect([body.code, stockLeft]).toEqual(['coupon_codes_exhausted', 100]);
});
