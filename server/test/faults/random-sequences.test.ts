import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY_MS } from '../../src/time.js';
import { createPartner, createUser, publishCampaign } from '../support/fixtures.js';
import { TEST_START_TIME, useTestServer } from '../support/server.js';

const server = useTestServer();

/** Each query takes the campaign id and returns the rows that break its invariant. */
const INVARIANT_QUERIES = {
  'stock left and wins add up to the total': `
    SELECT FROM campaigns WHERE id = $1 AND stock_total <>
      (SELECT sum(remaining_count) FROM campaign_stock WHERE campaign_id = $1) +
      (SELECT coalesce(sum(win_count), 0) FROM campaign_daily_stats WHERE campaign_id = $1)`,
  'no more coupons can be used than were won': `
    SELECT WHERE (SELECT count(*) FROM coupons WHERE campaign_id = $1 AND status <> 'transferred-out') >
      (SELECT coalesce(sum(win_count), 0) FROM campaign_daily_stats WHERE campaign_id = $1)`,
  'every won play has its coupon': `
    SELECT FROM plays WHERE campaign_id = $1 AND result = 'won' AND NOT EXISTS (SELECT FROM coupons WHERE play_id = plays.id)`,
  'a code belongs to one coupon of the brand':
    'SELECT FROM coupons WHERE campaign_id = $1 GROUP BY code6 HAVING count(*) > 1',
  'a coupon has one transfer exactly when it is transferred': `
    SELECT FROM coupons WHERE campaign_id = $1
      AND (status = 'transferred-out') <> EXISTS (SELECT FROM transfers WHERE from_coupon_id = coupons.id)`,
  'a coupon has one unvoided charge exactly when it is redeemed': `
    SELECT FROM coupons WHERE campaign_id = $1 AND (status = 'redeemed')::integer <> (
      SELECT count(*) FROM redemptions JOIN charges ON redemption_id = id WHERE coupon_id = coupons.id AND voided_at IS NULL
    )`,
  'nothing is redeemed after its expiry': `
    SELECT FROM redemptions JOIN coupons ON coupons.id = coupon_id WHERE coupons.campaign_id = $1 AND redeemed_at >= expires_at`,
};

const selectItem = (items, index) => items[index % items.length];

async function selectCoupon({ campaign }, index) {
  return selectItem(
    await server.query('SELECT * FROM coupons WHERE campaign_id = $1 ORDER BY issued_at, code6', [
      campaign.id,
    ]),
    index,
  );
}

/** Each action returns its last response, if it sent a request. Refusals are expected; server errors are not. */
const ACTIONS = {
  async play({ buyers, campaign }, index) {
    const buyer = selectItem(buyers, index);
    const response = await buyer.post(`/campaigns/${campaign.id}/plays`);
    return response.ok ? buyer.post(`/plays/${response.body.id}/finish`, {}) : response;
  },
  async transfer(world, index) {
    const coupon = await selectCoupon(world, index);
    const holder = world.buyers.find(({ id }) => id === coupon?.holder_id);
    return holder?.post(`/coupons/${coupon.id}/transfer`, {
      recipient: selectItem(world.buyers, index).email,
    });
  },
  async redeem(world, index) {
    const coupon = await selectCoupon(world, index);
    return coupon && world.owner.post('/redemptions', { storeId: world.store.id, code: coupon.qr_payload });
  },
  async undo({ owner, store }, index) {
    const redemption = selectItem(
      await server.query('SELECT id FROM redemptions WHERE store_id = $1', [store.id]),
      index,
    );
    return redemption && owner.post(`/stores/${store.id}/redemptions/${redemption.id}/undo`);
  },
  async expire() {
    server.clock.advanceBy(DAY_MS);
    await server.runJob('expire_coupons');
  },
  async delete({ buyers }, index) {
    const [buyer] = buyers.splice(index % buyers.length, 1, await createUser(server));
    return buyer.delete('/me');
  },
};

const actionArbitrary = fc.tuple(
  fc.constantFrom(
    'play',
    'play',
    'play',
    'transfer',
    'transfer',
    'redeem',
    'redeem',
    'undo',
    'expire',
    'delete',
  ),
  fc.nat(11),
);

async function createWorld() {
  server.clock.setNow(TEST_START_TIME);
  const partner = await createPartner(server);
  const campaign = await publishCampaign(server, partner, {
    stockTotal: 6,
    couponValidDays: 2,
    endAt: '2028-01-01T00:00:00Z',
  });
  return { ...partner, campaign, buyers: await Promise.all([1, 2, 3, 4].map(() => createUser(server))) };
}

async function listBrokenInvariants({ campaign }) {
  const results = await Promise.all(
    Object.values(INVARIANT_QUERIES).map((query) => server.query(query, [campaign.id])),
  );
  return Object.keys(INVARIANT_QUERIES).filter((_name, index) => results[index].length > 0);
}

test.each([
  ['one at a time', 1],
  ['four at a time', 4],
])('random actions, %s, keep the stock, code and charge invariants', async (_name, concurrency) => {
  const stepArbitrary = fc.array(actionArbitrary, { minLength: concurrency, maxLength: concurrency });
  const stepsArbitrary = fc.array(stepArbitrary, {
    minLength: 32 / concurrency,
    maxLength: 32 / concurrency,
  });

  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      const world = await createWorld();
      for (const step of steps) {
        const responses = await Promise.all(step.map(([name, index]) => ACTIONS[name](world, index)));

        expect(responses.filter((response) => response?.serverError).map(({ req }) => req.path)).toEqual([]);
        expect(await listBrokenInvariants(world)).toEqual([]);
      }
    }),
    { seed: 2027, numRuns: 15, endOnFailure: true },
  );
});
