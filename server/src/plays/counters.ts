/** Concurrent writers of one campaign spread over this many rows a day. */
const COUNTER_SHARD_COUNT = 16;

/**
 * Builds an upsert that adds one to a daily counter for each row of `source`, which must have a `campaign_id`
 * column without duplicates. $1 is the current time.
 */
export function buildCounterIncrement(
  counter: 'view_count' | 'play_count' | 'win_count',
  source: string,
): string {
  // A connection runs one statement at a time, so its process id picks a row that others rarely hold.
  return `
    INSERT INTO campaign_daily_stats (campaign_id, day, shard_index, ${counter})
    SELECT counted.campaign_id, ($1 AT TIME ZONE time_zone)::date, pg_backend_pid() % ${COUNTER_SHARD_COUNT}, 1
    FROM ${source} AS counted
    JOIN campaigns ON campaigns.id = counted.campaign_id
    JOIN brands ON brands.id = campaigns.brand_id
    ORDER BY counted.campaign_id
    ON CONFLICT (campaign_id, day, shard_index) DO UPDATE SET ${counter} = campaign_daily_stats.${counter} + 1`;
}
