import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createReward, RewardInputSchema } from '../../src/campaigns/reward.js';
import { calculateDiscount } from '../../src/deals/coupon-rules.js';
import { planListPurchases } from '../../src/deals/plans.js';

fc.configureGlobal({ seed: 5, numRuns: 500 });

const buildReward = (fields) => createReward(RewardInputSchema.parse(fields), 'TND');

const amountArbitrary = fc.integer({ min: 0, max: 99_000_000_000 });
const permilleArbitrary = fc.integer({ min: 1, max: 1000 });
const rewardArbitrary = fc
  .record({
    type: fc.constantFrom('percent', 'amount', 'freeItem', 'perk'),
    percent: permilleArbitrary.map((permille) => permille / 10),
    amountMinor: fc.integer({ min: 1, max: 5000 }),
    minimumSpendMinor: fc.option(fc.integer({ min: 1, max: 10_000 })),
  })
  .map(buildReward);

describe('a discount', () => {
  test('of 12.5% on 3.300 TND leaves 2.888 TND', () => {
    expect(3300 - calculateDiscount(buildReward({ type: 'percent', percent: 12.5 }), 3300, 3300)).toBe(2888);
  });

  test('of 20 SAR on 12 SAR saves 12 SAR', () => {
    const reward = createReward(RewardInputSchema.parse({ type: 'amount', amountMinor: 2000 }), 'SAR');
    expect(calculateDiscount(reward, 1200, 1200)).toBe(1200);
  });

  test('is a whole amount between zero and the price', () => {
    fc.assert(
      fc.property(rewardArbitrary, amountArbitrary, (reward, price) => {
        const discount = calculateDiscount(reward, price, price);
        expect(Number.isInteger(discount) && discount >= 0 && discount <= price).toBe(true);
      }),
    );
  });

  test('leaves the exact price rounded half up', () => {
    fc.assert(
      fc.property(permilleArbitrary, amountArbitrary, (permille, price) => {
        const discount = calculateDiscount(
          buildReward({ type: 'percent', percent: permille / 10 }),
          price,
          price,
        );
        const roundingError = (price - discount) * 1000 - price * (1000 - permille);
        expect(roundingError).toBeGreaterThan(-500);
        expect(roundingError).toBeLessThanOrEqual(500);
      }),
    );
  });
});

describe('the plans for a list', () => {
  const storeIds = ['a', 'b', 'c'];
  const entryIds = ['1', '2', '3', '4'];
  const couponArbitrary = fc.record({
    reward: rewardArbitrary,
    storeIds: fc.subarray(storeIds, { minLength: 1 }),
    target: fc.option(fc.constantFrom(...entryIds)),
  });
  const priceArbitrary = fc.record({
    storeId: fc.constantFrom(...storeIds),
    entryId: fc.constantFrom(...entryIds),
    priceMinor: fc.integer({ min: 0, max: 6000 }),
    packCount: fc.integer({ min: 1, max: 3 }),
  });
  const offersArbitrary = fc
    .tuple(
      fc.array(priceArbitrary, { minLength: 1, maxLength: 12 }),
      fc.array(couponArbitrary, { maxLength: 4 }),
    )
    .map(([prices, coupons]) =>
      prices.map(({ storeId, entryId, priceMinor, packCount }) => ({
        entryId,
        item: { priceMinor },
        store: { storeId, chordMeters: 0 },
        subtotalMinor: priceMinor * packCount,
        coupons: coupons.filter(
          (coupon) => coupon.storeIds.includes(storeId) && (coupon.target ?? entryId) === entryId,
        ),
      })),
    );

  const assertForPlans = (assertPlans) =>
    fc.assert(
      fc.property(offersArbitrary, (offers) => void assertPlans(planListPurchases(offers as never), offers)),
    );

  test('use each coupon at most once', () => {
    assertForPlans(({ perItem: { discounts } }) =>
      expect(new Set(discounts.map((discount) => discount.coupon)).size).toBe(discounts.length),
    );
  });

  test('never go below zero', () => {
    assertForPlans(({ perItem, singleStore }) =>
      expect(Math.min(perItem.totalMinor, singleStore.totalMinor)).toBeGreaterThanOrEqual(0),
    );
  });

  test('buy each available entry once', () => {
    assertForPlans(({ perItem }, offers) =>
      expect(perItem.offers.map((offer) => offer.entryId).sort()).toEqual(
        [...new Set(offers.map((offer) => offer.entryId))].sort(),
      ),
    );
  });

  test('cost no more per item than in a single store that sells everything', () => {
    assertForPlans(({ perItem, singleStore }) => {
      fc.pre(perItem.offers.length === singleStore.offers.length);
      expect(perItem.totalMinor).toBeLessThanOrEqual(singleStore.totalMinor);
    });
  });
});
