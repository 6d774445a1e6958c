import { createReward, type Reward } from '../campaigns/reward.js';
import { splitFoldedWords } from '../text/search.js';
import { isSameProduct, parseProductName, type ProductName } from './product-name.js';
import type { CouponRow } from './queries.js';

export interface DealCoupon {
  id: string;
  reward: Reward;
  storeIds: string[];
  /** Null when the coupon applies to the whole order. */
  target: ProductName | null;
}

/** Folded words that precede an item in a reward, as in "Any coffee" and "Un café". */
const QUANTIFIERS = new Set(
  `any all one an tout toute tous toutes un une cualquier todos todas una ein eine einen jeder jede jedes alle
   любои любая любое все один одна اي كل جميع`.split(/\s+/),
);
const CHINESE_QUANTIFIER_PATTERN = /^(任意|任一|所有|全部)/u;

function parseCouponTarget(itemName: string): ProductName {
  const words = itemName.replace(CHINESE_QUANTIFIER_PATTERN, '').split(/\s+/);
  const hasQuantifier = words.length > 1 && QUANTIFIERS.has(splitFoldedWords(words[0] ?? '').join(''));
  return parseProductName(words.slice(hasQuantifier ? 1 : 0).join(' '));
}

export function createDealCoupon({ id, storeIds, ...row }: CouponRow): DealCoupon {
  const reward = createReward(row.reward, row.currency);
  return { id, storeIds, reward, target: reward.itemName ? parseCouponTarget(reward.itemName) : null };
}

/** A reward names an item, or a catalogue category. If it names a pack size, only that size qualifies. */
export function isTargetedProduct(target: ProductName, name: ProductName, category: ProductName): boolean {
  const { packSize } = target;
  if (packSize && (packSize.amount !== name.packSize?.amount || packSize.unit !== name.packSize.unit))
    return false;
  return isSameProduct(target, name) || isSameProduct(target, category);
}

/** The price is rounded half up, not the discount. BigInt keeps the product exact for any amount. */
function getDiscountedPrice(amountMinor: number, percent: number): number {
  const remainingPermille = BigInt(1000 - Math.round(percent * 10));
  return Number((BigInt(amountMinor) * remainingPermille + 500n) / 1000n);
}

/**
 * What `reward` takes off `eligibleMinor`, from 0 to all of it. `spendMinor` is the whole purchase in the store
 * before coupons, which the minimum spend refers to.
 */
export function calculateDiscount(reward: Reward, eligibleMinor: number, spendMinor: number): number {
  if (spendMinor < (reward.minimumSpend?.amountMinor ?? 0)) return 0;
  switch (reward.type) {
    case 'percent':
      return eligibleMinor - getDiscountedPrice(eligibleMinor, reward.percent ?? 0);
    case 'amount':
      return Math.min(eligibleMinor, reward.amount?.amountMinor ?? 0);
    case 'freeItem':
      return eligibleMinor;
    case 'perk':
      return 0;
  }
}
