import { executeStatement, queryRows, type Database } from '../database/query.js';
import { MAX_PAGE_SIZE } from '../http/pagination.js';
import { buildCounterIncrement } from '../plays/counters.js';
import type { ActivityCounts } from './schemas.js';

const RECORD_VIEWS_STATEMENT = `
  WITH first_views AS (
    INSERT INTO campaign_views (user_id, campaign_id, day)
    SELECT $2, campaigns.id, ($1 AT TIME ZONE time_zone)::date
    FROM campaigns JOIN brands ON brands.id = brand_id
    WHERE campaigns.id = ANY($3) AND state = 'published' AND start_at <= $1 AND end_at > $1
    ORDER BY campaigns.id
    ON CONFLICT DO NOTHING RETURNING campaign_id
  )
  ${buildCounterIncrement('view_count', 'first_views')}`;

export async function recordViews(database: Database, userId: string, campaignIds: string[], now: Date) {
  await executeStatement(database, RECORD_VIEWS_STATEMENT, [now, userId, campaignIds]);
}

export async function deleteViewsBefore(database: Database, cutoff: Date) {
  await executeStatement(database, 'DELETE FROM campaign_views WHERE day < $1::timestamptz::date', [cutoff]);
}

export interface ActivityFilter {
  brandId: string;
  campaignId: string | null;
  dayCount: number;
}

const PERIOD_TABLES = `
  period AS (
    SELECT time_zone, ($1 AT TIME ZONE time_zone)::date - $4::integer + 1 AS first_day FROM brands WHERE id = $2
  ), selected AS (
    SELECT id FROM campaigns WHERE brand_id = $2 AND ($3::uuid IS NULL OR id = $3)
  ), period_redemptions AS (
    SELECT store_id, (redeemed_at AT TIME ZONE (SELECT time_zone FROM period))::date AS day FROM redemptions
    WHERE campaign_id = ANY (ARRAY(SELECT id FROM selected)) AND undone_at IS NULL
      AND redeemed_at >= (SELECT first_day::timestamp AT TIME ZONE time_zone FROM period)
  )`;

/** One row for each day of the period, days without activity included. */
export function listDailyCounts(
  database: Database,
  { brandId, campaignId, dayCount }: ActivityFilter,
  now: Date,
) {
  return queryRows<ActivityCounts & { day: string }>(
    database,
    `WITH ${PERIOD_TABLES}
     SELECT day, sum(view_count) AS view_count, sum(play_count) AS play_count, sum(win_count) AS win_count,
       sum(redemption_count) AS redemption_count
     FROM (
       SELECT first_day + day_index, 0, 0, 0, 0 FROM period, generate_series(0, $4 - 1) AS day_index
       UNION ALL
       SELECT day, view_count, play_count, win_count, 0 FROM campaign_daily_stats
       WHERE campaign_id = ANY (ARRAY(SELECT id FROM selected)) AND day >= (SELECT first_day FROM period)
       UNION ALL
       SELECT day, 0, 0, 0, 1 FROM period_redemptions
     ) AS events (day, view_count, play_count, win_count, redemption_count)
     GROUP BY day ORDER BY day LIMIT $4`,
    [now, brandId, campaignId, dayCount],
  );
}

export function listStoreCounts(
  database: Database,
  { brandId, campaignId, dayCount }: ActivityFilter,
  now: Date,
) {
  return queryRows<{ id: string; name: string; redemptionCount: number }>(
    database,
    `WITH ${PERIOD_TABLES}
     SELECT store_id AS id, (SELECT name FROM stores WHERE id = store_id) AS name, count(*) AS redemption_count
     FROM period_redemptions GROUP BY store_id ORDER BY redemption_count DESC, name LIMIT ${MAX_PAGE_SIZE}`,
    [now, brandId, campaignId, dayCount],
  );
}
