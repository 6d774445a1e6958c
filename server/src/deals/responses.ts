import { MAX_PAGE_SIZE } from '../http/pagination.js';
import { createListProduct, type ListItemRow } from '../list/queries.js';
import { createMoney, type Currency } from '../money/currencies.js';
import { toSurfaceDistance } from '../regions/distance.js';
import { sortByDistance } from './collections.js';
import type { Offer } from './offers.js';
import { planListPurchases } from './plans.js';
import { groupOffersByStore, pricePurchase, sumDiscounts, sumSubtotals, type Purchase } from './purchase.js';

const BASE_AMOUNTS = { gram: 1000, millilitre: 1000, piece: 1 };

function createOfferLine({ item, store, packCount, subtotalMinor }: Offer) {
  return {
    name: item.name,
    product: createListProduct({ ...item, ...store }),
    packCount,
    subtotal: createMoney(subtotalMinor, store.currency),
  };
}

function getUnitPrice({ packSize, packCount, store }: Offer, totalMinor: number) {
  if (!packSize) return null;
  const priceMinor = Math.round((totalMinor * BASE_AMOUNTS[packSize.unit]) / (packSize.amount * packCount));
  return { price: createMoney(priceMinor, store.currency), unit: packSize.unit };
}

/** Ranks the offers for one entry by their price, after the best coupon, for the amount on the list. */
export function createItemDeals(offers: Offer[], hasPosition: boolean) {
  const rankedOffers = offers
    .map((offer) => {
      const { totalMinor, discounts } = pricePurchase([offer]);
      return { offer, totalMinor, discounts, comparableMinor: Math.round(totalMinor * offer.amountRatio) };
    })
    .sort(
      (first, second) =>
        first.comparableMinor - second.comparableMinor ||
        first.offer.store.chordMeters - second.offer.store.chordMeters ||
        first.totalMinor - second.totalMinor,
    );
  const highestMinor = rankedOffers.at(-1)?.comparableMinor ?? 0;
  const maxChordMeters = offers.reduce((maximum, { store }) => Math.max(maximum, store.chordMeters), 0);
  return {
    storeCount: groupOffersByStore(offers).length,
    maxDistanceMeters: hasPosition ? toSurfaceDistance(maxChordMeters) : null,
    deals: rankedOffers.slice(0, MAX_PAGE_SIZE).map(({ offer, totalMinor, discounts, comparableMinor }) => ({
      ...createOfferLine(offer),
      distanceMeters: hasPosition ? toSurfaceDistance(offer.store.chordMeters) : null,
      priceUpdatedAt: offer.item.priceUpdatedAt,
      reward: discounts[0]?.coupon.reward ?? null,
      total: createMoney(totalMinor, offer.store.currency),
      unitPrice: getUnitPrice(offer, totalMinor),
      comparableTotal: createMoney(comparableMinor, offer.store.currency),
      savings: createMoney(highestMinor - comparableMinor, offer.store.currency),
    })),
  };
}

interface PlanContext {
  entries: ListItemRow[];
  currency: Currency;
  hasPosition: boolean;
}

function createPlan(purchase: Purchase, { entries, currency, hasPosition }: PlanContext) {
  const baskets = groupOffersByStore(sortByDistance(purchase.offers)).map((offers) => {
    const store = offers[0]?.store;
    const discounts = purchase.discounts.filter((discount) => discount.offers[0]?.store === store);
    return {
      distanceMeters: hasPosition && store ? toSurfaceDistance(store.chordMeters) : null,
      lines: offers.map((offer) => ({ ...createOfferLine(offer), itemId: offer.entryId })),
      discounts: discounts.map(({ coupon, amountMinor }) => ({
        couponId: coupon.id,
        reward: coupon.reward,
        amount: createMoney(amountMinor, currency),
      })),
      total: createMoney(sumSubtotals(offers) - sumDiscounts(discounts), currency),
    };
  });
  const coveredIds = new Set(purchase.offers.map((offer) => offer.entryId));
  const missingItems = entries.filter((entry) => !coveredIds.has(entry.id));
  return { total: createMoney(purchase.totalMinor, currency), baskets, missingItems };
}

export function createListComparison(entries: ListItemRow[], offers: Offer[], hasPosition: boolean) {
  const purchases = planListPurchases(offers);
  const currency = offers[0]?.store.currency;
  if (!purchases || !currency) return { plans: null };
  const context = { entries, currency, hasPosition };
  return {
    plans: {
      singleStore: createPlan(purchases.singleStore, context),
      perItem: createPlan(purchases.perItem, context),
    },
  };
}
