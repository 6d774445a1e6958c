import type { Database } from '../database/query.js';
import type { ListItemRow } from '../list/queries.js';
import { MAX_LIST_QUANTITY } from '../list/schemas.js';
import type { Currency } from '../money/currencies.js';
import { createDealCoupon, isTargetedProduct, type DealCoupon } from './coupon-rules.js';
import { groupBy, sortByDistance } from './collections.js';
import type { PackSize } from './pack-size.js';
import { isSameProduct, parseProductName, type ProductName } from './product-name.js';
import {
  selectCandidates,
  selectComparedStores,
  selectUsableCoupons,
  type CandidateRow,
  type StoreRow,
} from './queries.js';

/** The entries share this many candidates for each key, so that no list and no catalogue makes the work unbounded. */
const MAX_COMPARISON_COUNT = 250_000;

/** One way to buy one entry of the list. */
export interface Offer {
  entryId: string;
  item: CandidateRow;
  store: StoreRow;
  packSize: PackSize | null;
  /** The packs that cover the entry: two 500 ml packs for 1 l. */
  packCount: number;
  subtotalMinor: number;
  /** The amount that the entry asks for, divided by the amount in `packCount` packs. */
  amountRatio: number;
  /** The coupons that this store accepts for this item. */
  coupons: DealCoupon[];
}

interface OfferSearch {
  userId: string;
  entries: ListItemRow[];
  /** Without it, the search is centred on the store of the newest entry that has one. */
  position: { lat: number; lng: number } | null;
  now: Date;
}

interface Candidate {
  item: CandidateRow;
  store: StoreRow;
  name: ProductName;
  coupons: DealCoupon[];
}

function findMostFrequent<Value>(values: Value[]): Value | undefined {
  const groups = [...groupBy(values, (value) => JSON.stringify(value)).values()];
  return groups.sort((first, second) => second.length - first.length)[0]?.[0];
}

function stripBarcodePadding(barcode: string | null): string | null {
  return barcode?.replace(/^0+/, '') ?? null;
}

/** Sizes in different units, and a missing weight or volume, cannot be converted and count as equal. */
function getPacksPerReference(referenceSize: PackSize | null, packSize: PackSize | null): number {
  const { amount, unit } = referenceSize ?? { amount: 1, unit: 'piece' };
  return packSize?.unit === unit ? amount / packSize.amount : 1;
}

function createOffers(entry: ListItemRow, entryName: ProductName, matches: Candidate[]): Offer[] {
  const barcode = stripBarcodePadding(entry.barcode);
  // Free text without a size means the size that most stores sell.
  const referenceSize =
    entryName.packSize ??
    (entry.catalogueItemId ? null : findMostFrequent(matches.map(({ name }) => name.packSize))) ??
    null;

  return matches.map(({ item, store, name: { packSize }, coupons }) => {
    const isSameBarcode = barcode !== null && barcode === stripBarcodePadding(item.barcode);
    const exactPackCount =
      entry.quantity * (isSameBarcode ? 1 : getPacksPerReference(referenceSize, packSize));
    // toFixed removes the floating-point excess that would round 3.0000000000000004 packs up to 4.
    const packCount = Math.min(MAX_LIST_QUANTITY, Math.max(1, Math.ceil(Number(exactPackCount.toFixed(6)))));
    const subtotalMinor = packCount * item.priceMinor;
    return {
      entryId: entry.id,
      item,
      store,
      packSize,
      packCount,
      subtotalMinor,
      amountRatio: exactPackCount / packCount,
      coupons,
    };
  });
}

function createCandidates(items: CandidateRow[], stores: StoreRow[], coupons: DealCoupon[]): Candidate[] {
  const storesById = new Map(stores.map((store) => [store.storeId, store]));
  // Stores often name a product alike, so each distinct text is parsed once.
  const groups = groupBy(items, (item) => `${item.name}\n${item.categoryName}`);
  return [...groups.values()].flatMap((group) => {
    const name = parseProductName(group[0]?.name ?? '');
    const category = parseProductName(group[0]?.categoryName ?? '');
    const itemCoupons = coupons.filter(({ target }) => !target || isTargetedProduct(target, name, category));
    return group.flatMap((item) => {
      const store = storesById.get(item.storeId);
      const acceptedCoupons = itemCoupons.filter((coupon) => coupon.storeIds.includes(item.storeId));
      return store ? [{ item, store, name, coupons: acceptedCoupons }] : [];
    });
  });
}

function matchEntries(
  entries: { entry: ListItemRow; name: ProductName }[],
  candidates: Candidate[],
): Offer[] {
  const maxCandidateCount = Math.floor(MAX_COMPARISON_COUNT / entries.length);
  const nearestFirst = sortByDistance(candidates);
  function indexCandidates(getKey: (candidate: Candidate) => string | null) {
    const groups = groupBy(nearestFirst, getKey);
    return (key: string | null) => (key === null ? [] : (groups.get(key) ?? []).slice(0, maxCandidateCount));
  }
  const listByBarcode = indexCandidates(({ item }) => stripBarcodePadding(item.barcode));
  const listByPrefixKey = indexCandidates(({ name }) => name.blockingKeys[0]);
  const listByConsonantKey = indexCandidates(({ name }) => name.blockingKeys[1]);

  return entries.flatMap(({ entry, name }) => {
    const barcodeMatches = listByBarcode(stripBarcodePadding(entry.barcode));
    const [prefixKey, consonantKey] = name.blockingKeys;
    const similarCandidates = new Set([...listByPrefixKey(prefixKey), ...listByConsonantKey(consonantKey)]);
    const nameMatches = [...similarCandidates].filter((candidate) => isSameProduct(name, candidate.name));
    return createOffers(entry, name, [...new Set([...barcodeMatches, ...nameMatches])]);
  });
}

/** Finds the offers for `entries` in nearby stores, all in the currency that most of the entries have. */
export async function findOffers(database: Database, { userId, entries, position, now }: OfferSearch) {
  const products = entries.filter((entry) => entry.catalogueItemId !== null);
  const currency: Currency | null = findMostFrequent(products.map((product) => product.currency)) ?? null;
  const comparedProducts = products.filter((product) => product.currency === currency);
  const center = position ?? comparedProducts[0];
  if (!center || entries.length === 0) return [];

  const listedStoreIds = comparedProducts.map((product) => product.storeId);
  const stores = await selectComparedStores(database, { userId, position: center, currency, listedStoreIds });
  const storeIds = stores.map((store) => store.storeId);
  const namedEntries = entries.map((entry) => ({ entry, name: parseProductName(entry.name) }));
  const [items, couponRows] = await Promise.all([
    selectCandidates(database, storeIds, {
      prefixKeys: namedEntries.map(({ name }) => name.blockingKeys[0]),
      consonantKeys: namedEntries.map(({ name }) => name.blockingKeys[1]),
      barcodes: products.flatMap((product) => stripBarcodePadding(product.barcode) ?? []),
    }),
    selectUsableCoupons(database, userId, storeIds, now),
  ]);
  return matchEntries(namedEntries, createCandidates(items, stores, couponRows.map(createDealCoupon)));
}
