import { STOCK_LEFT_JOIN } from '../campaigns/queries.js';
import { queryOptionalRow, queryRows, type Database } from '../database/query.js';
import type { Category } from '../http/schemas.js';
import { SEARCH_RADIUS_METERS } from '../regions/distance.js';
import { buildNearestStoresScan } from '../regions/queries.js';
import type { StoreDetail, StoreSummary } from './schemas.js';

// In every query of this file $1 is the current time.

const LOCAL_TIME = '($1::timestamptz AT TIME ZONE stores.time_zone)';

const SUMMARY_COLUMNS = `stores.id, brand_id, stores.name, address, lat, lng, stores.category,
  brands.name AS brand_name, logo_url,
  is_open_at(open_minutes, ${LOCAL_TIME}) AS is_open_now,
  date_part('isodow', ${LOCAL_TIME}) AS local_weekday,
  find_next_hours_change(open_minutes, ${LOCAL_TIME}) AS next_change_week_minute,
  (
    SELECT count(*) FROM campaign_stores JOIN campaigns ON campaigns.id = campaign_id ${STOCK_LEFT_JOIN}
    WHERE store_id = stores.id AND state = 'published' AND end_at > $1
      AND get_campaign_status(state, start_at, end_at, stock_left, $1) = 'live'
  ) AS live_campaign_count`;

const NIL_UUID = '00000000-0000-0000-0000-000000000000';

/** The index cannot order by id, so the scan keeps the ties at its last distance and the outer sort cuts them. */
function buildNearbyQuery(candidates: string): string {
  return `
    SELECT ${SUMMARY_COLUMNS}, chord_meters
    FROM (
      SELECT * FROM (
        SELECT id, chord_meters FROM (${candidates}) AS stores
        WHERE chord_meters <= ${SEARCH_RADIUS_METERS}
          AND ($4::text IS NULL OR category = $4)
          AND (NOT $5 OR is_open_at(open_minutes, ${LOCAL_TIME}))
          AND brand_id <> ALL (ARRAY(SELECT brand_id FROM hidden_brands WHERE user_id = $6))
          AND (chord_meters, id) > ($7::float8, $8::uuid)
        ORDER BY chord_meters FETCH FIRST ($9) ROWS WITH TIES
      ) AS nearest
      ORDER BY chord_meters, id LIMIT $9
    ) AS page
    JOIN stores USING (id)
    JOIN brands ON brands.id = brand_id
    ORDER BY chord_meters, stores.id`;
}

const NEAREST_STORES = buildNearestStoresScan('$2', '$3');
const MAX_PROBED_STORE_COUNT = 100;

const NEARBY_QUERY = buildNearbyQuery(NEAREST_STORES);

const PROBING_SEARCH_QUERY = buildNearbyQuery(`
  SELECT * FROM (
    SELECT * FROM (${NEAREST_STORES}) AS nearest ORDER BY chord_meters FETCH FIRST ${MAX_PROBED_STORE_COUNT} ROWS WITH TIES
  ) AS probed
  WHERE search_vector @@ $10::tsquery`);

const INDEXED_SEARCH_QUERY = buildNearbyQuery(`
  SELECT *, earth_point <-> (SELECT to_earth_point($2, $3)) AS chord_meters FROM stores
  WHERE closed_at IS NULL AND search_vector @@ $10::tsquery OFFSET 0`);

interface NearbyFilter {
  userId: string;
  lat: number;
  lng: number;
  category: Category | null;
  isOpenOnly: boolean;
  searchQuery: string | null;
  cursor: [chordMeters: number, id: string] | null;
  limit: number;
}

type NearbyRow = StoreSummary & { chordMeters: number };

export async function listNearbyStores(database: Database, filter: NearbyFilter, now: Date) {
  const { lat, lng, category, isOpenOnly, userId, cursor, limit, searchQuery } = filter;
  const values = [now, lat, lng, category, isOpenOnly, userId, ...(cursor ?? [-1, NIL_UUID]), limit];
  if (!searchQuery) return queryRows<NearbyRow>(database, NEARBY_QUERY, values);

  // A common word fills the page from the nearest stores. A rare one has few matches to sort.
  const probedRows = await queryRows<NearbyRow>(database, PROBING_SEARCH_QUERY, [...values, searchQuery]);
  return probedRows.length === limit
    ? probedRows
    : queryRows<NearbyRow>(database, INDEXED_SEARCH_QUERY, [...values, searchQuery]);
}

interface OwnedStoreFilter {
  brandId: string;
  searchQuery: string | null;
  cursor: [createdAt: string, id: string] | null;
  limit: number;
}

export function listOwnedStores(
  database: Database,
  { brandId, searchQuery, cursor, limit }: OwnedStoreFilter,
  now: Date,
) {
  return queryRows<StoreSummary & { staffCount: number; createdAt: Date }>(
    database,
    `SELECT ${SUMMARY_COLUMNS}, stores.created_at,
       (SELECT count(*) FROM staff_members WHERE store_id = stores.id) AS staff_count
     FROM (
       SELECT * FROM stores
       WHERE brand_id = $2 AND closed_at IS NULL AND ($3::tsquery IS NULL OR search_vector @@ $3)
         AND (created_at, id) > ($4::timestamptz, $5::uuid)
       ORDER BY created_at, id LIMIT $6
     ) AS stores
     JOIN brands ON brands.id = brand_id
     ORDER BY stores.created_at, stores.id`,
    [now, brandId, searchQuery, ...(cursor ?? ['-infinity', NIL_UUID]), limit],
  );
}

export function findStoreDetail(database: Database, storeId: string, now: Date) {
  return queryOptionalRow<StoreDetail>(
    database,
    `SELECT ${SUMMARY_COLUMNS}, country, stores.time_zone, hours
     FROM stores JOIN brands ON brands.id = brand_id WHERE stores.id = $2 AND closed_at IS NULL`,
    [now, storeId],
  );
}
