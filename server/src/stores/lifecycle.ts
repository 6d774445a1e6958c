import type pg from 'pg';
import { lockBrand, refreshBrandTimeZone } from '../brands/queries.js';
import type { Brand } from '../brands/schemas.js';
import { runInTransaction, type Database } from '../database/query.js';
import { ApiError } from '../http/api-error.js';
import { CURRENCY_BY_COUNTRY } from '../regions/countries.js';
import {
  countOpenStores,
  findOpenStore,
  findStoreByKey,
  hasPricesOrCampaigns,
  insertStore,
  updateStore,
} from './queries.js';
import {
  closeStore,
  clearStoreStock,
  findSuccessorStore,
  getRemovalCounts,
  lockStoreCampaigns,
} from './removal-queries.js';
import { MAX_STORE_COUNT, type Store, type StoreInput, type StoreRemoval } from './schemas.js';

export function createStoreNotFoundError(storeId: string): ApiError {
  return new ApiError('not_found', `Store ${storeId} does not exist or was removed.`);
}

async function getOpenStore(database: Database, storeId: string): Promise<Store> {
  const store = await findOpenStore(database, storeId);
  if (!store) throw createStoreNotFoundError(storeId);
  return store;
}

/** The store is read again under the lock, because a concurrent request may have changed or removed it. */
async function lockStore(transaction: Database, storeId: string) {
  const { brandId } = await getOpenStore(transaction, storeId);
  const brand = await lockBrand(transaction, brandId);
  return { brand, store: await getOpenStore(transaction, storeId) };
}

/** The caller holds the brand's lock. */
async function replaceStore(transaction: Database, brand: Brand, store: Store, input: StoreInput) {
  const hasNewCurrency = CURRENCY_BY_COUNTRY[input.country] !== store.currency;
  if (hasNewCurrency && (await hasPricesOrCampaigns(transaction, store.id))) {
    throw new ApiError(
      'store_currency_locked',
      `Store ${store.id} has prices or campaigns in ${store.currency}; country ${input.country} has another currency.`,
    );
  }
  const updatedStore = await updateStore(transaction, brand, store.id, input);
  await refreshBrandTimeZone(transaction, brand.id);
  return updatedStore;
}

/** A repeated `idempotencyKey` replaces the store that the key created. */
export function addStore(
  pool: pg.Pool,
  brandId: string,
  input: StoreInput,
  now: Date,
  idempotencyKey: string | null,
): Promise<Store> {
  return runInTransaction(pool, async (transaction) => {
    const brand = await lockBrand(transaction, brandId);
    const addedStore = idempotencyKey && (await findStoreByKey(transaction, brandId, idempotencyKey));
    if (addedStore) return replaceStore(transaction, brand, addedStore, input);

    if ((await countOpenStores(transaction, brandId)) >= MAX_STORE_COUNT) {
      throw new ApiError('store_limit_reached', `A brand has at most ${MAX_STORE_COUNT} stores.`, {
        limit: MAX_STORE_COUNT,
      });
    }
    return insertStore(transaction, brand, input, now, idempotencyKey);
  });
}

export function editStore(pool: pg.Pool, storeId: string, input: StoreInput): Promise<Store> {
  return runInTransaction(pool, async (transaction) => {
    const { brand, store } = await lockStore(transaction, storeId);
    return replaceStore(transaction, brand, store, input);
  });
}

async function planRemoval(database: Database, store: Store, now: Date) {
  const counts = await getRemovalCounts(database, store, now);
  const successor = await findSuccessorStore(database, store);
  let refusal: StoreRemoval['refusal'] = null;
  if ((await countOpenStores(database, store.brandId)) === 1) refusal = 'last_store';
  else if (!successor && counts.movedCouponCount > 0) refusal = 'store_has_coupons';
  return { ...counts, refusal, successorId: successor?.id ?? null, successorName: successor?.name ?? null };
}

export async function previewStoreRemoval(pool: pg.Pool, storeId: string, now: Date): Promise<StoreRemoval> {
  return planRemoval(pool, await getOpenStore(pool, storeId), now);
}

/** No active coupon is left without a store: it moves to the successor, or else the removal is refused. */
export function removeStore(pool: pg.Pool, storeId: string, now: Date): Promise<void> {
  return runInTransaction(pool, async (transaction) => {
    const { store } = await lockStore(transaction, storeId);
    await lockStoreCampaigns(transaction, storeId);
    if (!(await findSuccessorStore(transaction, store))) await clearStoreStock(transaction, storeId);
    const { refusal, successorId, movedCouponCount } = await planRemoval(transaction, store, now);
    if (refusal === 'last_store')
      throw new ApiError(refusal, `Store ${storeId} is the only store of its brand.`);
    if (refusal === 'store_has_coupons') {
      throw new ApiError(
        refusal,
        `Store ${storeId} has ${movedCouponCount} active coupons and the brand has no other store in ${store.currency}.`,
      );
    }
    await closeStore(transaction, store, successorId, now);
    await refreshBrandTimeZone(transaction, store.brandId);
  });
}
