import { STOCK_LEFT_JOIN } from '../campaigns/queries.js';
import { executeStatement, queryOptionalRow, queryRow, type Database } from '../database/query.js';
import type { Store, StoreRemoval } from './schemas.js';

/** The published campaigns of the store $1. An exclusive one has no other open store. */
const STORE_CAMPAIGNS = `store_campaigns AS (
  SELECT campaigns.id, state, start_at, end_at, NOT EXISTS (
    SELECT FROM campaign_stores JOIN stores ON stores.id = store_id
    WHERE campaign_id = campaigns.id AND store_id <> $1 AND closed_at IS NULL
  ) AS is_exclusive
  FROM campaign_stores JOIN campaigns ON campaigns.id = campaign_id
  WHERE store_id = $1 AND state <> 'draft'
)`;

/** Keeps a draft of the store from being published during the removal. */
export async function lockStoreCampaigns(transaction: Database, storeId: string): Promise<void> {
  await executeStatement(
    transaction,
    `SELECT FROM campaigns WHERE id IN (SELECT campaign_id FROM campaign_stores WHERE store_id = $1)
     ORDER BY id FOR NO KEY UPDATE`,
    [storeId],
  );
}

/** Waits for the wins in progress and makes later ones lose, so that the store's campaigns issue no further coupon. */
export async function clearStoreStock(transaction: Database, storeId: string): Promise<void> {
  await executeStatement(
    transaction,
    `UPDATE campaign_stock SET remaining_count = 0
     WHERE remaining_count > 0 AND campaign_id IN (SELECT campaign_id FROM campaign_stores WHERE store_id = $1)`,
    [storeId],
  );
}

export function getRemovalCounts(database: Database, store: Store, now: Date) {
  return queryRow<Omit<StoreRemoval, 'refusal' | 'successorName'>>(
    database,
    `WITH ${STORE_CAMPAIGNS}
     SELECT *, (SELECT count(*) FROM staff_members WHERE store_id = $1) AS staff_count
     FROM (
       SELECT count(*) FILTER (WHERE is_exclusive) AS ending_campaign_count,
         count(*) FILTER (WHERE NOT is_exclusive) AS continuing_campaign_count
       FROM store_campaigns AS campaigns ${STOCK_LEFT_JOIN}
       WHERE get_campaign_status(state, start_at, end_at, stock_left, $2) <> 'ended'
     ) AS campaign_counts, (
       SELECT count(*) FILTER (WHERE is_exclusive) AS moved_coupon_count,
         count(*) FILTER (WHERE NOT is_exclusive) AS kept_coupon_count,
         max(expires_at) FILTER (WHERE is_exclusive) AS last_coupon_expires_at
       FROM coupons JOIN store_campaigns ON store_campaigns.id = campaign_id
       WHERE brand_id = $3 AND is_code_reserved AND status = 'active' AND expires_at > $2
     ) AS coupon_counts`,
    [store.id, now, store.brandId],
  );
}

/** The brand's nearest other store in the same currency. */
export function findSuccessorStore(database: Database, store: Store) {
  return queryOptionalRow<{ id: string; name: string }>(
    database,
    `SELECT id, name FROM stores WHERE brand_id = $1 AND id <> $2 AND currency = $3 AND closed_at IS NULL
     ORDER BY cube_distance(earth_point, to_earth_point($4, $5)), id LIMIT 1`,
    [store.brandId, store.id, store.currency, store.lat, store.lng],
  );
}

/**
 * Closes the store, removes its staff, ends its exclusive campaigns, makes them valid at the successor and notifies
 * the holders of their active coupons.
 */
export async function closeStore(
  transaction: Database,
  store: Store,
  successorId: string | null,
  now: Date,
): Promise<void> {
  await executeStatement(
    transaction,
    `WITH ${STORE_CAMPAIGNS},
     ended_campaigns AS (
       UPDATE campaigns SET state = 'ended'
       WHERE id IN (SELECT id FROM store_campaigns WHERE is_exclusive) AND state IN ('published', 'paused')
     ),
     moved_campaigns AS (
       INSERT INTO campaign_stores (campaign_id, store_id)
       SELECT id, $2 FROM store_campaigns WHERE is_exclusive AND $2::uuid IS NOT NULL
     ),
     holder_notices AS (
       INSERT INTO notices (user_id, kind, coupon_id, created_at)
       SELECT holder_id, 'coupon_moved', coupons.id, $3 FROM coupons JOIN store_campaigns ON store_campaigns.id = campaign_id
       WHERE is_exclusive AND brand_id = $4 AND is_code_reserved AND status = 'active' AND expires_at > $3
     ),
     removed_staff AS (DELETE FROM staff_members WHERE store_id = $1)
     UPDATE stores SET closed_at = $3 WHERE id = $1`,
    [store.id, successorId, now, store.brandId],
  );
}
