import { calculateDiscount, type DealCoupon } from './coupon-rules.js';
import { groupBy, sortByDistance } from './collections.js';
import type { Offer } from './offers.js';
import { groupOffersByStore, pricePurchase, type Purchase } from './purchase.js';

/** The offer with the lowest shelf price for each entry, the first one on a tie. */
function selectCheapestOffers(offers: Offer[]): Offer[] {
  return [...groupBy(offers, (offer) => offer.entryId).values()].map((entryOffers) =>
    entryOffers.reduce((cheapest, offer) =>
      offer.subtotalMinor < cheapest.subtotalMinor ? offer : cheapest,
    ),
  );
}

function replaceOffers({ offers }: Purchase, replacements: Offer[]): Purchase {
  return pricePurchase([
    ...new Map([...offers, ...replacements].map((offer) => [offer.entryId, offer])).values(),
  ]);
}

function selectCheaperPurchase(first: Purchase, second: Purchase): Purchase {
  return second.totalMinor < first.totalMinor ? second : first;
}

/**
 * Finds the entries that are worth moving to one store in order to use `coupon` there. Entries are added in order
 * of their relative surcharge, which also finds the cheapest way to reach a minimum spend.
 */
function findMoveForCoupon(coupon: DealCoupon, storeOffers: Offer[], currentPrices: Map<string, number>) {
  const getSurcharge = (offer: Offer) => offer.subtotalMinor - (currentPrices.get(offer.entryId) ?? 0);
  const getItemGain = (offer: Offer) =>
    calculateDiscount(coupon.reward, offer.item.priceMinor, Infinity) - getSurcharge(offer);
  const getRelativeSurcharge = (offer: Offer) => getSurcharge(offer) / Math.max(1, offer.subtotalMinor);

  const targets = coupon.target ? storeOffers.filter((offer) => offer.coupons.includes(coupon)) : [];
  const [target] = targets.sort((first, second) => getItemGain(second) - getItemGain(first));
  if (coupon.target && !target) return { offers: [], gainMinor: 0 };
  const otherOffers = selectCheapestOffers(
    storeOffers.filter((offer) => offer.entryId !== target?.entryId),
  ).sort((first, second) => getRelativeSurcharge(first) - getRelativeSurcharge(second));
  const offers = target ? [target, ...otherOffers] : otherOffers;

  let bestMove = { offerCount: 0, gainMinor: 0 };
  let spendMinor = 0;
  let surchargeMinor = 0;
  offers.forEach((offer, index) => {
    spendMinor += offer.subtotalMinor;
    surchargeMinor += getSurcharge(offer);
    const gainMinor =
      calculateDiscount(coupon.reward, target?.item.priceMinor ?? spendMinor, spendMinor) - surchargeMinor;
    if (gainMinor > bestMove.gainMinor) bestMove = { offerCount: index + 1, gainMinor };
  });
  return { offers: offers.slice(0, bestMove.offerCount), gainMinor: bestMove.gainMinor };
}

/** Starts from the lowest shelf prices, then tries each coupon in turn and keeps the moves that lower the total. */
function planPurchase(offers: Offer[]): Purchase {
  const offersByStore = groupOffersByStore(offers);
  let purchase = pricePurchase(selectCheapestOffers(offers));
  for (const coupon of new Set(offers.flatMap((offer) => offer.coupons))) {
    const currentPrices = new Map(purchase.offers.map((offer) => [offer.entryId, offer.subtotalMinor]));
    const [move] = offersByStore
      .filter(([offer]) => offer && coupon.storeIds.includes(offer.store.storeId))
      .map((storeOffers) => findMoveForCoupon(coupon, storeOffers, currentPrices))
      .sort((first, second) => second.gainMinor - first.gainMinor);
    if (move?.offers.length) purchase = selectCheaperPurchase(purchase, replaceOffers(purchase, move.offers));
  }
  return purchase;
}

/**
 * `singleStore` is the cheapest of the stores that sell the most entries. `perItem` buys each entry wherever it
 * costs least. Null if there are no offers.
 */
export function planListPurchases(offers: Offer[]): { singleStore: Purchase; perItem: Purchase } | null {
  // Every later step keeps the first of equal options, which this order makes the nearest.
  const nearestFirst = sortByDistance(offers);
  const stores = groupOffersByStore(nearestFirst).map((storeOffers) => ({
    storeOffers,
    entryCount: new Set(storeOffers.map((offer) => offer.entryId)).size,
  }));
  if (stores.length === 0) return null;
  const maxEntryCount = Math.max(...stores.map((store) => store.entryCount));
  const singleStore = stores
    .filter((store) => store.entryCount === maxEntryCount)
    .map((store) => planPurchase(store.storeOffers))
    .reduce(selectCheaperPurchase);

  // The search is greedy, so it is checked against the single store. A tie goes to the plan with fewer stores.
  const perItem = planPurchase(nearestFirst);
  return { singleStore, perItem: selectCheaperPurchase(replaceOffers(perItem, singleStore.offers), perItem) };
}
