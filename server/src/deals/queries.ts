import type { RewardInput } from '../campaigns/reward.js';
import { queryRows, type Database } from '../database/query.js';
import type { ProductRow } from '../list/queries.js';
import type { Currency } from '../money/currencies.js';
import { SEARCH_RADIUS_METERS } from '../regions/distance.js';

/** Bounds the work of a comparison, however many stores lie within the radius. */
const MAX_COMPARED_STORE_COUNT = 100;
/** The nearest stores that are examined to find those: some have no catalogue or another currency. */
const MAX_SCANNED_STORE_COUNT = 1000;
const MAX_COMPARED_COUPON_COUNT = 50;
const MAX_CANDIDATE_COUNT = 50_000;

export interface StoreRow extends Pick<
  ProductRow,
  'storeId' | 'storeName' | 'brandName' | 'currency' | 'lat' | 'lng'
> {
  chordMeters: number;
}

interface StoreSearch {
  userId: string;
  position: { lat: number; lng: number };
  /** Null selects the currency of the nearest store. */
  currency: Currency | null;
  /** Compared even when they are not among the nearest. */
  listedStoreIds: string[];
}

const DISTANCE = 'earth_point <-> (SELECT to_earth_point($2, $3))';
const NEAREST_STORES = `SELECT id, brand_id, currency, ${DISTANCE} AS chord_meters
  FROM stores WHERE closed_at IS NULL ORDER BY chord_meters`;

// The filters stay outside the nearest-neighbour scan. With them inside, the planner expects a few rows and sorts
// every store in the radius instead, which is ten times slower in a city of 20,000 stores.
const STORE_QUERY = `
  WITH store_ids AS (
    (
      SELECT id FROM (${NEAREST_STORES} LIMIT ${MAX_SCANNED_STORE_COUNT}) AS nearest
      WHERE chord_meters <= ${SEARCH_RADIUS_METERS}
        AND currency = coalesce($4, (SELECT currency FROM (${NEAREST_STORES} LIMIT 1) AS first_store))
        AND brand_id <> ALL (ARRAY(SELECT brand_id FROM hidden_brands WHERE user_id = $1))
        AND EXISTS (SELECT FROM catalogue_items WHERE store_id = nearest.id OFFSET 0)
      ORDER BY chord_meters LIMIT ${MAX_COMPARED_STORE_COUNT}
    )
    UNION SELECT unnest($5::uuid[])
  )
  SELECT id AS store_id, name AS store_name, currency, lat, lng, ${DISTANCE} AS chord_meters,
    (SELECT name FROM brands WHERE id = brand_id) AS brand_name
  FROM stores WHERE id = ANY (ARRAY(SELECT id FROM store_ids)) AND ${DISTANCE} <= ${SEARCH_RADIUS_METERS}
  ORDER BY chord_meters`;

/** Nearest first. */
export function selectComparedStores(database: Database, search: StoreSearch) {
  const { userId, position, currency, listedStoreIds } = search;
  return queryRows<StoreRow>(database, STORE_QUERY, [
    userId,
    position.lat,
    position.lng,
    currency,
    listedStoreIds,
  ]);
}

export interface CandidateRow extends Pick<
  ProductRow,
  'catalogueItemId' | 'storeId' | 'priceMinor' | 'imageUrl' | 'isSoldOut' | 'barcode'
> {
  name: string;
  categoryName: string;
  priceUpdatedAt: Date;
}

interface CandidateKeys {
  prefixKeys: string[];
  consonantKeys: string[];
  /** Without leading zeros. */
  barcodes: string[];
}

/**
 * The items in stock that share a blocking key or a barcode with an entry, in the order of `storeIds`. Each branch has
 * its own index.
 */
export function selectCandidates(database: Database, storeIds: string[], keys: CandidateKeys) {
  const selectItems = `SELECT id AS catalogue_item_id, store_id, name, category_name, price_minor, price_updated_at,
      image_url, is_sold_out, barcode
    FROM catalogue_items WHERE store_id = ANY ($1) AND NOT is_sold_out`;
  return queryRows<CandidateRow>(
    database,
    `SELECT * FROM (
       ${selectItems} AND split_part(match_key, ' ', 1) = ANY ($2)
       UNION ${selectItems} AND split_part(match_key, ' ', 2) = ANY ($3)
       UNION ${selectItems} AND barcode IS NOT NULL AND ltrim(barcode, '0') = ANY ($4)
     ) AS candidates
     ORDER BY array_position($1, store_id) LIMIT ${MAX_CANDIDATE_COUNT}`,
    [storeIds, keys.prefixKeys, keys.consonantKeys, keys.barcodes],
  );
}

export interface CouponRow {
  id: string;
  reward: RewardInput;
  currency: Currency;
  storeIds: string[];
}

/** The user's active coupons that lower a price in one of `storeIds`, soonest expiry first. */
export function selectUsableCoupons(database: Database, userId: string, storeIds: string[], now: Date) {
  return queryRows<CouponRow>(
    database,
    `SELECT coupons.id, reward, currency, store_ids
     FROM coupons
     JOIN campaigns ON campaigns.id = campaign_id
     CROSS JOIN LATERAL (
       SELECT json_agg(store_id) AS store_ids FROM campaign_stores
       WHERE campaign_id = campaigns.id AND store_id = ANY ($2)
     ) AS accepting
     WHERE holder_id = $1 AND status = 'active' AND expires_at > $3
       AND reward ->> 'type' <> 'perk' AND store_ids IS NOT NULL
     ORDER BY expires_at, coupons.id LIMIT ${MAX_COMPARED_COUPON_COUNT}`,
    [userId, storeIds, now],
  );
}
