import { randomBytes } from 'node:crypto';
import findTimeZone from '@photostructure/tz-lookup';
import type { Brand } from '../brands/schemas.js';
import { executeStatement, queryOptionalRow, queryRow, queryRows, type Database } from '../database/query.js';
import { CURRENCY_BY_COUNTRY } from '../regions/countries.js';
import { createSearchVector } from '../text/search.js';
import type { Store, StoreInput } from './schemas.js';

const STORE_COLUMNS =
  'id, brand_id, name, address, lat, lng, category, country, currency, time_zone, hours, qr_slug';

function createStoreSearchVector(brandName: string, storeName: string): string {
  return createSearchVector(`${brandName} ${storeName}`);
}

/** The parameters $2 to $11 of the insert and the update. */
function listStoreValues(brand: Brand, store: StoreInput): unknown[] {
  return [
    store.name,
    store.address,
    store.lat,
    store.lng,
    store.category ?? brand.category,
    store.country,
    CURRENCY_BY_COUNTRY[store.country],
    findTimeZone(store.lat, store.lng),
    JSON.stringify(store.hours),
    createStoreSearchVector(brand.name, store.name),
  ];
}

export function insertStore(
  database: Database,
  brand: Brand,
  store: StoreInput,
  now: Date,
  idempotencyKey: string | null = null,
) {
  return queryRow<Store>(
    database,
    `INSERT INTO stores (
       brand_id, name, address, lat, lng, category, country, currency, time_zone, hours, search_vector, qr_slug,
       created_at, idempotency_key
     ) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11::tsvector, $12, $13, $14) RETURNING ${STORE_COLUMNS}`,
    [brand.id, ...listStoreValues(brand, store), randomBytes(6).toString('hex'), now, idempotencyKey],
  );
}

export function findOpenStore(database: Database, storeId: string) {
  return queryOptionalRow<Store>(
    database,
    `SELECT ${STORE_COLUMNS} FROM stores WHERE id = $1 AND closed_at IS NULL`,
    [storeId],
  );
}

export function findStoreByKey(database: Database, brandId: string, idempotencyKey: string) {
  return queryOptionalRow<Store>(
    database,
    `SELECT ${STORE_COLUMNS} FROM stores WHERE brand_id = $1 AND idempotency_key = $2 AND closed_at IS NULL`,
    [brandId, idempotencyKey],
  );
}

function listStoreNames(database: Database, brandId: string) {
  return queryRows<{ id: string; name: string }>(
    database,
    'SELECT id, name FROM stores WHERE brand_id = $1 AND closed_at IS NULL',
    [brandId],
  );
}

export async function countOpenStores(database: Database, brandId: string): Promise<number> {
  const { storeCount } = await queryRow<{ storeCount: number }>(
    database,
    'SELECT count(*) AS store_count FROM stores WHERE brand_id = $1 AND closed_at IS NULL',
    [brandId],
  );
  return storeCount;
}

export async function hasPricesOrCampaigns(database: Database, storeId: string): Promise<boolean> {
  const row = await queryOptionalRow(
    database,
    `SELECT WHERE EXISTS (SELECT FROM catalogue_items WHERE store_id = $1)
       OR EXISTS (SELECT FROM campaign_stores WHERE store_id = $1)`,
    [storeId],
  );
  return row !== null;
}

export function updateStore(database: Database, brand: Brand, storeId: string, store: StoreInput) {
  return queryRow<Store>(
    database,
    `UPDATE stores SET name = $2, address = $3, lat = $4, lng = $5, category = $6, country = $7, currency = $8,
       time_zone = $9, hours = $10, search_vector = $11::tsvector
     WHERE id = $1 RETURNING ${STORE_COLUMNS}`,
    [storeId, ...listStoreValues(brand, store)],
  );
}

/** Indexes the stores under the new name of the brand. Those that had its previous category take the new one. */
export async function applyBrandToStores(
  database: Database,
  previousBrand: Brand,
  brand: Brand,
): Promise<void> {
  const stores = await listStoreNames(database, brand.id);
  await executeStatement(
    database,
    `UPDATE stores SET search_vector = vector::tsvector, category = CASE WHEN category = $3 THEN $4 ELSE category END
     FROM unnest($1::uuid[], $2::text[]) AS vectors (store_id, vector) WHERE id = store_id`,
    [
      stores.map(({ id }) => id),
      stores.map(({ name }) => createStoreSearchVector(brand.name, name)),
      previousBrand.category,
      brand.category,
    ],
  );
}
