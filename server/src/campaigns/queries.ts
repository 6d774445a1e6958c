import { executeStatement, queryOptionalRow, queryRow, queryRows, type Database } from '../database/query.js';
import { ApiError } from '../http/api-error.js';
import type { Currency } from '../money/currencies.js';
import type { Campaign, CampaignChanges, CampaignDraft, CampaignStatus } from './schemas.js';

export type CampaignState = 'draft' | 'published' | 'paused' | 'ended' | 'removed';

/** Adds the column `stock_left` to a query over `campaigns`. It is null for a draft. */
export const STOCK_LEFT_JOIN = `CROSS JOIN LATERAL (
  SELECT sum(remaining_count) AS stock_left FROM campaign_stock WHERE campaign_id = campaigns.id
) AS stock`;

const SELECT_CAMPAIGNS = `
  SELECT id, brand_id, format, config, title, body, media_url, permit_number, duration_sec, start_at, end_at, reward,
    currency, coupon_valid_days, stock_total, win_probability, created_at,
    coalesce(stock_left, stock_total) AS stock_left,
    get_campaign_status(state, start_at, end_at, stock_left, $1) AS status,
    state IN ('published', 'paused') AS is_reopenable,
    state = 'removed' AS is_removed,
    ARRAY(
      SELECT store_id::text FROM campaign_stores JOIN stores ON stores.id = store_id
      WHERE campaign_id = campaigns.id AND closed_at IS NULL ORDER BY stores.created_at, store_id
    ) AS store_ids
  FROM campaigns ${STOCK_LEFT_JOIN}`;

function createCampaignNotFoundError(campaignId: string): ApiError {
  return new ApiError('not_found', `Campaign ${campaignId} does not exist.`);
}

export async function getCampaign(database: Database, campaignId: string, now: Date): Promise<Campaign> {
  const campaign = await queryOptionalRow<Campaign>(database, `${SELECT_CAMPAIGNS} WHERE id = $2`, [
    now,
    campaignId,
  ]);
  if (!campaign) throw createCampaignNotFoundError(campaignId);
  return campaign;
}

export function listCampaigns(
  database: Database,
  filter: {
    brandId: string;
    status: CampaignStatus | null;
    afterKey: [string, string] | null;
    limit: number;
  },
  now: Date,
) {
  return queryRows<Campaign>(
    database,
    `${SELECT_CAMPAIGNS}
     WHERE brand_id = $2
       AND ($3::text IS NULL OR get_campaign_status(state, start_at, end_at, stock_left, $1) = $3)
       AND ($4::timestamptz IS NULL OR (created_at, id) < ($4, $5))
     ORDER BY created_at DESC, id DESC LIMIT $6`,
    [now, filter.brandId, filter.status, filter.afterKey?.[0], filter.afterKey?.[1], filter.limit],
  );
}

/** Serializes changes to one campaign. `NO KEY UPDATE` does not block the foreign key checks of plays. */
export async function lockCampaign(transaction: Database, campaignId: string) {
  const row = await queryOptionalRow<{ state: CampaignState; brandId: string }>(
    transaction,
    'SELECT state, brand_id FROM campaigns WHERE id = $1 FOR NO KEY UPDATE',
    [campaignId],
  );
  if (!row) throw createCampaignNotFoundError(campaignId);
  return row;
}

/** Returns the campaign that already has `idempotencyKey`, locked, instead of inserting a second one. */
export function upsertEmptyDraft(
  database: Database,
  brandId: string,
  idempotencyKey: string | null,
  now: Date,
) {
  return queryRow<{ id: string; state: CampaignState }>(
    database,
    `INSERT INTO campaigns (brand_id, idempotency_key, format, config, title, body, created_at)
     VALUES ($1, $2, 'fortune', '{}', '', '', $3)
     ON CONFLICT (brand_id, idempotency_key) WHERE idempotency_key IS NOT NULL DO UPDATE SET idempotency_key = $2
     RETURNING id, state`,
    [brandId, idempotencyKey, now],
  );
}

export async function updateDraft(
  database: Database,
  campaignId: string,
  draft: CampaignDraft,
  currency: Currency | null,
) {
  await executeStatement(
    database,
    `UPDATE campaigns SET format = $2, config = $3, title = $4, body = $5, media_url = $6, permit_number = nullif($7, ''),
       duration_sec = $8, start_at = $9, end_at = $10, reward = $11, currency = $12, coupon_valid_days = $13,
       stock_total = $14, win_probability = $15
     WHERE id = $1`,
    [
      campaignId,
      draft.format,
      draft.config,
      draft.title,
      draft.body,
      draft.mediaUrl,
      draft.permitNumber,
      draft.durationSec,
      draft.startAt,
      draft.endAt,
      draft.reward,
      currency,
      draft.couponValidDays,
      draft.stockTotal,
      draft.winProbability,
    ],
  );
}

export function listOpenStores(database: Database, brandId: string, storeIds: string[]) {
  return queryRows<{ id: string; currency: Currency }>(
    database,
    'SELECT id, currency FROM stores WHERE brand_id = $1 AND id = ANY($2) AND closed_at IS NULL ORDER BY created_at',
    [brandId, storeIds],
  );
}

export async function replaceCampaignStores(transaction: Database, campaignId: string, storeIds: string[]) {
  await executeStatement(transaction, 'DELETE FROM campaign_stores WHERE campaign_id = $1', [campaignId]);
  await executeStatement(
    transaction,
    'INSERT INTO campaign_stores (campaign_id, store_id) SELECT $1, unnest($2::uuid[])',
    [campaignId, storeIds],
  );
}

export async function markCampaignPublished(
  database: Database,
  campaignId: string,
  currency: Currency | null,
  now: Date,
) {
  await executeStatement(
    database,
    `UPDATE campaigns SET state = 'published', published_at = $3, start_at = coalesce(start_at, $3), currency = $2,
       win_probability = coalesce(win_probability, 1)
     WHERE id = $1`,
    [campaignId, currency, now],
  );
}

export async function updateCampaignState(database: Database, campaignId: string, state: CampaignState) {
  await executeStatement(database, 'UPDATE campaigns SET state = $2 WHERE id = $1', [campaignId, state]);
}

export async function updateCampaignCopy(
  database: Database,
  campaignId: string,
  copy: Pick<Campaign, keyof CampaignChanges>,
) {
  await executeStatement(
    database,
    `UPDATE campaigns SET title = $2, body = $3, media_url = $4, permit_number = nullif($5, ''), end_at = $6 WHERE id = $1`,
    [campaignId, copy.title, copy.body, copy.mediaUrl, copy.permitNumber, copy.endAt],
  );
}

const MAX_STOCK_SHARD_COUNT = 16;
const MIN_STOCK_PER_SHARD = 250;

/** Sets the total and spreads the `addedCount` new coupons evenly over the stock rows. */
export async function addStock(
  transaction: Database,
  campaignId: string,
  stockTotal: number,
  addedCount: number,
) {
  const shardCount = Math.min(MAX_STOCK_SHARD_COUNT, Math.ceil(stockTotal / MIN_STOCK_PER_SHARD));
  await executeStatement(
    transaction,
    `WITH total AS (UPDATE campaigns SET stock_total = $2 WHERE id = $1)
     INSERT INTO campaign_stock (campaign_id, shard_index, remaining_count)
     SELECT $1, shard_index, ($3::integer + shard_index) / $4 FROM generate_series(0, $4 - 1) AS shard_index
     ON CONFLICT (campaign_id, shard_index)
     DO UPDATE SET remaining_count = campaign_stock.remaining_count + excluded.remaining_count`,
    [campaignId, stockTotal, addedCount, shardCount],
  );
}

export async function deleteCampaign(database: Database, campaignId: string) {
  await executeStatement(database, 'DELETE FROM campaigns WHERE id = $1', [campaignId]);
}
