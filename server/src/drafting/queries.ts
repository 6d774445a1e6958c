import { queryRow, queryRows, type Database } from '../database/query.js';
import type { Category } from '../http/schemas.js';
import type { Currency } from '../money/currencies.js';
import type { Store } from '../stores/schemas.js';
import type { TrafficHistory } from './forecast.js';

/** Longer names do not fit in a title or a quiz choice. */
const MAX_ITEM_NAME_LENGTH = 32;
const MAX_ITEM_COUNT = 100;
const HISTORY_DAY_COUNT = 60;
const MAX_HISTORY_CAMPAIGN_COUNT = 100;

export interface DraftItem {
  name: string;
  categoryName: string;
  priceMinor: number;
  imageUrl: string | null;
}

export type DraftStore = Pick<Store, 'id' | 'name' | 'currency' | 'hours'>;

/** Counts one more generated draft and returns the brand. */
export function countGeneratedDraft(database: Database, brandId: string) {
  return queryRow<{ name: string; category: Category; logoUrl: string | null; generatedDraftCount: number }>(
    database,
    `UPDATE brands SET generated_draft_count = generated_draft_count + 1 WHERE id = $1
     RETURNING name, category, logo_url, generated_draft_count`,
    [brandId],
  );
}

export function listDraftStores(database: Database, brandId: string) {
  return queryRows<DraftStore>(
    database,
    'SELECT id, name, currency, hours FROM stores WHERE brand_id = $1 AND closed_at IS NULL ORDER BY created_at, id',
    [brandId],
  );
}

/** Items on sale whose name occurs once in the store, so that a question about one has a single answer. */
export function listDraftItems(database: Database, storeId: string) {
  return queryRows<DraftItem>(
    database,
    `SELECT min(name) AS name, min(category_name) AS category_name, min(price_minor) AS price_minor, min(image_url) AS image_url
     FROM catalogue_items WHERE store_id = $1 AND length(name) <= $2
     GROUP BY lower(name) HAVING count(*) = 1 AND bool_and(price_minor > 0 AND NOT is_sold_out)
     ORDER BY min(sort_index) LIMIT $3`,
    [storeId, MAX_ITEM_NAME_LENGTH, MAX_ITEM_COUNT],
  );
}

/** A campaign that can no longer be played is observed only up to its last day with a play. */
function buildHistoryQuery(campaignCondition: string): string {
  return `
    SELECT coalesce(sum(play_count), 0) AS play_count, coalesce(sum(win_count), 0) AS win_count,
      coalesce(sum(greatest(0, date_part('epoch', observed_until - observed_from) / 86400)), 0) AS campaign_day_count,
      coalesce(sum((
        SELECT count(*) FROM redemptions
        WHERE campaign_id = recent.id AND redeemed_at >= observed_from AND undone_at IS NULL
      )), 0) AS redemption_count
    FROM (
      SELECT campaigns.id, state, end_at,
        greatest(start_at, published_at, date_trunc('day', $1::timestamptz) - interval '${HISTORY_DAY_COUNT} days') AS observed_from
      FROM campaigns JOIN brands ON brands.id = brand_id
      WHERE ${campaignCondition} ORDER BY published_at DESC LIMIT ${MAX_HISTORY_CAMPAIGN_COUNT}
    ) AS recent
    CROSS JOIN LATERAL (
      SELECT sum(play_count) AS play_count, sum(win_count) AS win_count, max(day) FILTER (WHERE play_count > 0) AS last_day
      FROM campaign_daily_stats WHERE campaign_id = recent.id AND day >= observed_from::date - 1
    ) AS stats
    CROSS JOIN LATERAL (
      SELECT CASE
        WHEN state = 'published' AND EXISTS (SELECT FROM campaign_stock WHERE campaign_id = recent.id AND remaining_count > 0)
        THEN least(end_at, $1)
        ELSE least(end_at, $1, coalesce((last_day + 1)::timestamptz, observed_from))
      END AS observed_until
    ) AS observation`;
}

const BRAND_HISTORY_QUERY = buildHistoryQuery("brand_id = $2 AND state <> 'draft'");
const PEER_HISTORY_QUERY = buildHistoryQuery(
  "brand_id <> $2 AND state = 'published' AND category = $3 AND currency = $4",
);

export function getBrandHistory(database: Database, brandId: string, now: Date) {
  return queryRow<TrafficHistory>(database, BRAND_HISTORY_QUERY, [now, brandId]);
}

/** The recent campaigns of other brands with the same category and currency. */
export function getPeerHistory(
  database: Database,
  brandId: string,
  category: Category,
  currency: Currency,
  now: Date,
) {
  return queryRow<TrafficHistory>(database, PEER_HISTORY_QUERY, [now, brandId, category, currency]);
}
