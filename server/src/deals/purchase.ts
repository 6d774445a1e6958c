import { calculateDiscount, type DealCoupon } from './coupon-rules.js';
import { groupBy } from './collections.js';
import type { Offer } from './offers.js';

interface Discount {
  coupon: DealCoupon;
  /** No other coupon applies to these. All are in one store. */
  offers: Offer[];
  amountMinor: number;
}

export interface Purchase {
  offers: Offer[];
  discounts: Discount[];
  totalMinor: number;
}

export function sumSubtotals(offers: Offer[]): number {
  return offers.reduce((sum, offer) => sum + offer.subtotalMinor, 0);
}

export function sumDiscounts(discounts: Discount[]): number {
  return discounts.reduce((sum, discount) => sum + discount.amountMinor, 0);
}

export function groupOffersByStore(offers: Offer[]): Offer[][] {
  return [...groupBy(offers, (offer) => offer.store.storeId).values()];
}

/** Lists the discounts that are possible on `offers`, a part of one store's purchase of `spendMinor`. */
type FindDiscounts = (offers: Offer[], spendMinor: number) => Discount[];

/** A coupon that names an item covers one pack of it. */
const findItemDiscounts: FindDiscounts = (offers, spendMinor) =>
  offers.flatMap((offer) =>
    offer.coupons
      .filter((coupon) => coupon.target)
      .map((coupon) => ({
        coupon,
        offers: [offer],
        amountMinor: calculateDiscount(coupon.reward, offer.item.priceMinor, spendMinor),
      })),
  );

const findOrderDiscounts: FindDiscounts = (offers, spendMinor) =>
  (offers[0]?.coupons ?? [])
    .filter((coupon) => !coupon.target)
    .map((coupon) => ({
      coupon,
      offers,
      amountMinor: calculateDiscount(coupon.reward, sumSubtotals(offers), spendMinor),
    }));

/** Takes the largest discounts first, one kind of coupon after the other. */
function selectDiscounts(baskets: Offer[][], passes: FindDiscounts[]): Discount[] {
  const selected: Discount[] = [];
  const discountedOffers = new Set<Offer>();
  const isUndiscounted = (offer: Offer) => !discountedOffers.has(offer);
  for (const findDiscounts of passes) {
    const options = baskets
      .flatMap((basket) => findDiscounts(basket.filter(isUndiscounted), sumSubtotals(basket)))
      .filter((option) => option.amountMinor > 0)
      .sort((first, second) => second.amountMinor - first.amountMinor);
    for (const option of options) {
      if (selected.some(({ coupon }) => coupon === option.coupon) || !option.offers.every(isUndiscounted))
        continue;
      selected.push(option);
      option.offers.forEach((offer) => discountedOffers.add(offer));
    }
  }
  return selected;
}

/** Prices `offers` bought together. Each coupon is used at most once, and each offer gets at most one coupon. */
export function pricePurchase(offers: Offer[]): Purchase {
  const baskets = groupOffersByStore(offers);
  const itemsFirst = selectDiscounts(baskets, [findItemDiscounts, findOrderDiscounts]);
  const ordersFirst = selectDiscounts(baskets, [findOrderDiscounts, findItemDiscounts]);
  const discounts = sumDiscounts(ordersFirst) > sumDiscounts(itemsFirst) ? ordersFirst : itemsFirst;
  return { offers, discounts, totalMinor: sumSubtotals(offers) - sumDiscounts(discounts) };
}
