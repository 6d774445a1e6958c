import { createReward, type RewardInput } from '../campaigns/reward.js';
import { executeStatement, queryOptionalRow, queryRows, type Database } from '../database/query.js';
import type { Category } from '../http/schemas.js';
import type { Currency } from '../money/currencies.js';
import type { CouponCodes } from './codes.js';
import type { Coupon, CouponStatus } from './schemas.js';

const MAX_LISTED_STORE_COUNT = 10;

export interface CouponRow extends Omit<Coupon, 'reward' | 'brand' | 'storeCount'> {
  reward: RewardInput;
  currency: Currency;
  brandId: string;
  brandName: string;
  brandCategory: Category;
  brandLogoUrl: string | null;
}

/** Selects `CouponRow`s from `source`, a table or subquery with the columns of `coupons`. $1 is the current time. */
export function buildCouponSelect(source: string, extraColumns = ''): string {
  return `
    SELECT coupon.id, campaign_id, code6, qr_payload, issued_at, expires_at, is_gift, format, reward, currency,
      get_coupon_status(status, expires_at, $1) AS status,
      brands.id AS brand_id, brands.name AS brand_name, category AS brand_category, logo_url AS brand_logo_url,
      to_json(ARRAY(
        SELECT name FROM campaign_stores JOIN stores ON stores.id = store_id
        WHERE campaign_id = coupon.campaign_id AND closed_at IS NULL ORDER BY stores.created_at
      )) AS store_names,
      CASE WHEN is_gift THEN (
        SELECT handle FROM transfers JOIN users ON users.id = from_user_id WHERE to_coupon_id = coupon.id
      ) END AS sender_handle,
      CASE WHEN status = 'transferred-out' THEN (
        SELECT handle FROM transfers JOIN users ON users.id = to_user_id WHERE from_coupon_id = coupon.id
      ) END AS recipient_handle,
      redeemed_at, redeemed_store_name ${extraColumns}
    FROM ${source} AS coupon
    JOIN campaigns ON campaigns.id = campaign_id
    JOIN brands ON brands.id = coupon.brand_id
    LEFT JOIN LATERAL (
      SELECT redeemed_at, name AS redeemed_store_name FROM redemptions JOIN stores ON stores.id = store_id
      WHERE status = 'redeemed' AND coupon_id = coupon.id AND undone_at IS NULL LIMIT 1
    ) AS redemption ON true`;
}

export function createCoupon(row: CouponRow): Coupon {
  return {
    ...row,
    reward: createReward(row.reward, row.currency),
    brand: { id: row.brandId, name: row.brandName, category: row.brandCategory, logoUrl: row.brandLogoUrl },
    storeNames: row.storeNames.slice(0, MAX_LISTED_STORE_COUNT),
    storeCount: row.storeNames.length,
  };
}

const HELD_COUPON_QUERY = `${buildCouponSelect('coupons')} WHERE coupon.id = $2 AND holder_id = $3`;

export async function findHeldCoupon(database: Database, couponId: string, holderId: string, now: Date) {
  const row = await queryOptionalRow<CouponRow>(database, HELD_COUPON_QUERY, [now, couponId, holderId]);
  return row && createCoupon(row);
}

const PLAY_COUPON_QUERY = `${buildCouponSelect('coupons')} WHERE play_id = $2`;

export async function findPlayCoupon(database: Database, playId: string, now: Date) {
  const row = await queryOptionalRow<CouponRow>(database, PLAY_COUPON_QUERY, [now, playId]);
  return row && createCoupon(row);
}

// Active coupons sort by soonest expiry. The others follow, latest expiry first, by subtracting from a constant
// that exceeds twice any expiry in milliseconds. The page is cut before the joins.
const WALLET_QUERY = `${buildCouponSelect(
  `(
    SELECT * FROM (
      SELECT *, CASE WHEN status = 'active' AND expires_at > $1 THEN expiry_ms ELSE 100000000000000 - expiry_ms END AS sort_key
      FROM coupons CROSS JOIN LATERAL (SELECT (1000 * date_part('epoch', expires_at))::bigint AS expiry_ms) AS expiry
      WHERE holder_id = $2 AND ($3::text IS NULL OR get_coupon_status(status, expires_at, $1) = $3)
    ) AS held
    WHERE $4::bigint IS NULL OR (sort_key, id) > ($4, $5)
    ORDER BY sort_key, id LIMIT $6
  )`,
  ', sort_key',
)} ORDER BY sort_key, coupon.id`;

export function listWalletRows(
  database: Database,
  filter: { holderId: string; status: CouponStatus | null; afterKey: [number, string] | null; limit: number },
  now: Date,
) {
  const { holderId, status, afterKey, limit } = filter;
  return queryRows<CouponRow & { sortKey: number }>(database, WALLET_QUERY, [
    now,
    holderId,
    status,
    afterKey?.[0],
    afterKey?.[1],
    limit,
  ]);
}

export function findTransferByKey(database: Database, senderId: string, idempotencyKey: string) {
  return queryOptionalRow<{ fromCouponId: string }>(
    database,
    'SELECT from_coupon_id FROM transfers WHERE from_user_id = $1 AND idempotency_key = $2',
    [senderId, idempotencyKey],
  );
}

/** One statement: the conditional update of the old coupon lets exactly one transfer or redemption succeed. */
export async function transferCouponRow(
  database: Database,
  transfer: { couponId: string; senderId: string; recipientId: string; idempotencyKey: string | null },
  codes: CouponCodes,
  now: Date,
): Promise<boolean> {
  const rowCount = await executeStatement(
    database,
    `WITH sent AS (
       UPDATE coupons SET status = 'transferred-out'
       WHERE id = $2 AND holder_id = $3 AND status = 'active' AND expires_at > $1 AND NOT is_gift
       RETURNING campaign_id, brand_id, expires_at
     ), received AS (
       INSERT INTO coupons (campaign_id, brand_id, holder_id, is_gift, code6, qr_payload, issued_at, expires_at)
       SELECT campaign_id, brand_id, $4, true, pick_unused_code(brand_id, $6), $7, $1, expires_at FROM sent
       RETURNING id
     ), notice AS (
       INSERT INTO notices (user_id, kind, coupon_id, created_at) SELECT $4, 'gift', id, $1 FROM received
     )
     INSERT INTO transfers (from_coupon_id, to_coupon_id, from_user_id, to_user_id, idempotency_key, transferred_at)
     SELECT $2, id, $3, $4, $5, $1 FROM received`,
    [
      now,
      transfer.couponId,
      transfer.senderId,
      transfer.recipientId,
      transfer.idempotencyKey,
      codes.candidates,
      codes.qrPayload,
    ],
  );
  return rowCount === 1;
}

/** Returns the number of coupons that were marked. Locked rows are left for the next call. */
export function markCouponsExpired(database: Database, now: Date, limit: number): Promise<number> {
  return executeStatement(
    database,
    `UPDATE coupons SET status = 'expired' WHERE id IN (
       SELECT id FROM coupons WHERE status = 'active' AND expires_at <= $1 LIMIT $2 FOR NO KEY UPDATE SKIP LOCKED
     )`,
    [now, limit],
  );
}

export function releaseCouponCodes(database: Database, expiryCutoff: Date, limit: number): Promise<number> {
  return executeStatement(
    database,
    `UPDATE coupons SET is_code_reserved = false WHERE id IN (
       SELECT id FROM coupons WHERE is_code_reserved AND expires_at <= $1 LIMIT $2 FOR NO KEY UPDATE SKIP LOCKED
     )`,
    [expiryCutoff, limit],
  );
}
