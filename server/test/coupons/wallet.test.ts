import { expect, test } from 'vitest';
import { DAY_MS } from '../../src/time.js';
import { readBody } from '../support/client.js';
import {
  createPartner,
  createUser,
  createWonCoupon,
  playCampaign,
  publishCampaign,
  redeemCoupon,
} from '../support/fixtures.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();

async function winCoupons(validDayCounts) {
  const [partner, buyer] = [await createPartner(server), await createUser(server)];
  const coupons = [];
  for (const couponValidDays of validDayCounts) {
    coupons.push(
      (await playCampaign(buyer, await publishCampaign(server, partner, { couponValidDays }))).coupon,
    );
  }
  return { ...partner, buyer, coupons };
}

const listIds = (coupons) => coupons.map(({ id }) => id);
const getStoredStatus = async ({ id }) =>
  (await server.query('SELECT status FROM coupons WHERE id = $1', [id]))[0].status;

test('active coupons are paged by soonest expiry', async () => {
  const { buyer, coupons } = await winCoupons([9, 2, 5]);

  const firstPage = await readBody(buyer.get('/wallet?status=active&limit=2'));
  const secondPage = await readBody(
    buyer.get(`/wallet?status=active&limit=2&cursor=${firstPage.nextCursor}`),
  );

  expect(listIds([...firstPage.items, ...secondPage.items])).toEqual(
    listIds([coupons[1], coupons[2], coupons[0]]),
  );
});

test('without a status, active coupons come before the others', async () => {
  const won = await winCoupons([2, 9]);
  await redeemCoupon(won, won.coupons[0]);

  expect((await won.buyer.get('/wallet')).body.items.map(({ status }) => status)).toEqual([
    'active',
    'redeemed',
  ]);
});

test('a coupon is expired by the clock before any job has run', async () => {
  const { buyer, coupon } = await createWonCoupon(server, { couponValidDays: 1 });
  server.clock.advanceBy(DAY_MS);

  expect((await buyer.get('/wallet?status=expired')).body.items).toMatchObject([
    { id: coupon.id, status: 'expired' },
  ]);
});

test('two concurrent runs of the nightly job mark only the expired coupons', async () => {
  const { coupons } = await winCoupons([1, 3]);
  server.clock.advanceBy(2 * DAY_MS);

  await Promise.all([server.runJob('expire_coupons'), server.runJob('expire_coupons')]);

  expect(await Promise.all(coupons.map(getStoredStatus))).toEqual(['expired', 'active']);
});

test("a buyer cannot read another buyer's coupon", async () => {
  const { coupon } = await createWonCoupon(server);

  expect((await (await createUser(server)).get(`/coupons/${coupon.id}`)).status).toBe(404);
});

test('an amount carries its currency and exponent', async () => {
  const { coupon } = await createWonCoupon(server, {
    reward: { type: 'amount', amountMinor: 4500, percent: 10 },
  });

  expect(coupon.reward).toMatchObject({
    amount: { amountMinor: 4500, currency: 'TND', exponent: 3 },
    percent: null,
  });
});
