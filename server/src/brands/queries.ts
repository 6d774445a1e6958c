import { executeStatement, queryOptionalRow, queryRow, queryRows, type Database } from '../database/query.js';
import { ApiError } from '../http/api-error.js';
import type { Brand, BrandInput, PartnerStore } from './schemas.js';

const BRAND_COLUMNS = 'id, name, category, logo_url';

/** Returns null when the user already owns a brand. */
export function insertBrand(
  database: Database,
  ownerId: string,
  brand: BrandInput,
  timeZone: string,
  now: Date,
) {
  return queryOptionalRow<Brand>(
    database,
    `INSERT INTO brands (owner_id, name, category, logo_url, time_zone, created_at) VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (owner_id) DO NOTHING RETURNING ${BRAND_COLUMNS}`,
    [ownerId, brand.name, brand.category, brand.logoUrl, timeZone, now],
  );
}

export function findOwnedBrand(database: Database, userId: string) {
  return queryOptionalRow<Brand>(database, `SELECT ${BRAND_COLUMNS} FROM brands WHERE owner_id = $1`, [
    userId,
  ]);
}

export async function getOwnedBrandId(database: Database, userId: string): Promise<string> {
  const brand = await findOwnedBrand(database, userId);
  if (!brand) throw new ApiError('forbidden', 'The caller owns no brand.');
  return brand.id;
}

/** The open stores that the user owns or works at, oldest first. */
export function listPartnerStores(database: Database, userId: string) {
  return queryRows<Omit<PartnerStore, 'exponent' | 'redemptionFee'>>(
    database,
    `SELECT stores.id, stores.name, brand_id, brands.name AS brand_name, country, currency, stores.time_zone,
       CASE WHEN owner_id = $1 THEN 'owner' ELSE 'staff' END AS role
     FROM (
       SELECT stores.id FROM stores JOIN brands ON brands.id = brand_id WHERE owner_id = $1
       UNION
       SELECT store_id FROM staff_members JOIN users USING (email) WHERE users.id = $1
     ) AS accessible
     JOIN stores USING (id)
     JOIN brands ON brands.id = brand_id
     WHERE closed_at IS NULL
     ORDER BY role, stores.created_at, stores.name`,
    [userId],
  );
}

/** Serializes changes to a brand and its stores. This lock mode does not block the foreign keys of new coupons. */
export function lockBrand(transaction: Database, brandId: string) {
  return queryRow<Brand>(transaction, `SELECT ${BRAND_COLUMNS} FROM brands WHERE id = $1 FOR NO KEY UPDATE`, [
    brandId,
  ]);
}

export function updateBrand(database: Database, brandId: string, brand: BrandInput) {
  return queryRow<Brand>(
    database,
    `UPDATE brands SET name = $2, category = $3, logo_url = $4 WHERE id = $1 RETURNING ${BRAND_COLUMNS}`,
    [brandId, brand.name, brand.category, brand.logoUrl],
  );
}

/** Copies the time zone of the oldest open store to the brand. */
export async function refreshBrandTimeZone(database: Database, brandId: string): Promise<void> {
  await executeStatement(
    database,
    `UPDATE brands SET time_zone = (
       SELECT time_zone FROM stores WHERE brand_id = $1 AND closed_at IS NULL ORDER BY created_at, id LIMIT 1
     ) WHERE id = $1`,
    [brandId],
  );
}
