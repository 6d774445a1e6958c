import type { RewardInput } from '../campaigns/reward.js';
import type { CouponStatus } from '../coupons/schemas.js';
import { executeStatement, queryOptionalRow, queryRows, type Database } from '../database/query.js';
import type { Currency, Money } from '../money/currencies.js';

export interface CounterCouponRow {
  id: string;
  code6: string;
  status: CouponStatus;
  expiresAt: Date;
  reward: RewardInput;
  currency: Currency;
  campaignId: string;
  isValidAtStore: boolean;
  redeemedAt: Date | null;
  redeemedStoreName: string | null;
}

export interface RedemptionRow {
  id: string;
  couponId: string;
  storeId: string;
  code6: string;
  reward: RewardInput;
  currency: Currency;
  redeemedAt: Date;
  undoneAt: Date | null;
}

/** The lookup is scoped to the brand of the store $2, so another brand's coupon is simply not found. */
function buildCouponLookup(codeCondition: string): string {
  return `
    SELECT coupons.id, code6, expires_at, reward, currency, coupons.campaign_id, redeemed_at,
      get_coupon_status(status, expires_at, $1) AS status,
      EXISTS (SELECT FROM campaign_stores WHERE campaign_id = coupons.campaign_id AND store_id = $2) AS is_valid_at_store,
      (SELECT name FROM stores WHERE id = redemptions.store_id) AS redeemed_store_name
    FROM coupons
    JOIN campaigns ON campaigns.id = campaign_id
    LEFT JOIN redemptions ON coupon_id = coupons.id AND undone_at IS NULL
    WHERE coupons.brand_id = (SELECT brand_id FROM stores WHERE id = $2) AND ${codeCondition}`;
}

const LOOKUP_BY_DIGITS_QUERY = buildCouponLookup('code6 = $3 AND is_code_reserved');
const LOOKUP_BY_PAYLOAD_QUERY = buildCouponLookup('qr_payload = $3');

export function findCouponByDigits(database: Database, storeId: string, code6: string, now: Date) {
  return queryOptionalRow<CounterCouponRow>(database, LOOKUP_BY_DIGITS_QUERY, [now, storeId, code6]);
}

export function findCouponByPayload(database: Database, storeId: string, qrPayload: string, now: Date) {
  return queryOptionalRow<CounterCouponRow>(database, LOOKUP_BY_PAYLOAD_QUERY, [now, storeId, qrPayload]);
}

export async function listValidStoreNames(database: Database, campaignId: string): Promise<string[]> {
  const stores = await queryRows<{ name: string }>(
    database,
    `SELECT name FROM campaign_stores JOIN stores ON stores.id = store_id
     WHERE campaign_id = $1 AND closed_at IS NULL ORDER BY created_at`,
    [campaignId],
  );
  return stores.map(({ name }) => name);
}

/**
 * Redeems the coupon and records the charge, the visit and the holder's notice in one statement. The conditional
 * update lets exactly one of any concurrent redemptions and transfers succeed; the others get null.
 */
export function insertRedemption(
  database: Database,
  redemption: {
    couponId: string;
    storeId: string;
    staffId: string;
    idempotencyKey: string | null;
    fee: Money;
  },
  now: Date,
) {
  const { couponId, storeId, staffId, idempotencyKey, fee } = redemption;
  return queryOptionalRow<{ id: string }>(
    database,
    `WITH coupon AS (
       UPDATE coupons SET status = 'redeemed' WHERE id = $2 AND status = 'active' AND expires_at > $1
       RETURNING campaign_id, brand_id, holder_id
     ), redemption AS (
       INSERT INTO redemptions (coupon_id, campaign_id, store_id, staff_id, idempotency_key, redeemed_at)
       SELECT $2, campaign_id, $3, $4, $5, $1 FROM coupon RETURNING id
     ), charge AS (
       INSERT INTO charges (redemption_id, brand_id, amount_minor, currency, created_at)
       SELECT id, brand_id, $6, $7, $1 FROM redemption, coupon
     ), visit AS (
       INSERT INTO visits (user_id, store_id, brand_id, visited_at) SELECT holder_id, $3, brand_id, $1 FROM coupon
       ON CONFLICT (user_id, store_id) DO UPDATE SET visited_at = $1
     ), notice AS (
       INSERT INTO notices (user_id, kind, coupon_id, created_at) SELECT holder_id, 'redemption', $2, $1 FROM coupon
     )
     SELECT id FROM redemption`,
    [now, couponId, storeId, staffId, idempotencyKey, fee.amountMinor, fee.currency],
  );
}

const SELECT_REDEMPTIONS = `
  SELECT redemptions.id, coupon_id, store_id, code6, reward, currency, redeemed_at, undone_at
  FROM redemptions
  JOIN coupons ON coupons.id = coupon_id
  JOIN campaigns ON campaigns.id = redemptions.campaign_id`;

export function findRedemptionByKey(database: Database, staffId: string, idempotencyKey: string) {
  return queryOptionalRow<RedemptionRow>(
    database,
    `${SELECT_REDEMPTIONS} WHERE staff_id = $1 AND redemptions.idempotency_key = $2`,
    [staffId, idempotencyKey],
  );
}

export function findStoreRedemption(database: Database, storeId: string, redemptionId: string) {
  return queryOptionalRow<RedemptionRow>(
    database,
    `${SELECT_REDEMPTIONS} WHERE store_id = $1 AND redemptions.id = $2`,
    [storeId, redemptionId],
  );
}

/** Redemptions since the last midnight in the store's time zone, newest first. */
export function listTodayRedemptions(
  database: Database,
  filter: { storeId: string; afterKey: [string, string] | null; limit: number },
  now: Date,
) {
  return queryRows<RedemptionRow>(
    database,
    `${SELECT_REDEMPTIONS}
     WHERE store_id = $2
       AND redeemed_at >= (SELECT date_trunc('day', $1::timestamptz, time_zone) FROM stores WHERE id = $2)
       AND ($3::timestamptz IS NULL OR (redeemed_at, redemptions.id) < ($3, $4))
     ORDER BY redeemed_at DESC, redemptions.id DESC LIMIT $5`,
    [now, filter.storeId, filter.afterKey?.[0], filter.afterKey?.[1], filter.limit],
  );
}

/**
 * Voids the charge and reactivates the coupon, with one of `codeCandidates` if another active coupon took its
 * code meanwhile. A coupon whose holder has deleted the account expires instead.
 */
export async function markRedemptionUndone(
  database: Database,
  redemptionId: string,
  codeCandidates: string[],
  now: Date,
) {
  await executeStatement(
    database,
    `WITH undone AS (
       UPDATE redemptions SET undone_at = $1 WHERE id = $2 AND undone_at IS NULL RETURNING coupon_id
     ), charge AS (
       UPDATE charges SET voided_at = $1 WHERE redemption_id = $2 AND EXISTS (SELECT FROM undone)
     ), coupon AS (
       UPDATE coupons SET
         status = CASE WHEN holder_id IS NULL THEN 'expired' ELSE 'active' END,
         code6 = CASE
           WHEN EXISTS (SELECT FROM coupons AS other WHERE other.status = 'active' AND other.code6 = coupons.code6)
           THEN pick_unused_code(brand_id, $3) ELSE code6
         END
       WHERE id = (SELECT coupon_id FROM undone) RETURNING id, holder_id
     )
     INSERT INTO notices (user_id, kind, coupon_id, created_at)
     SELECT holder_id, 'redemption_undone', id, $1 FROM coupon WHERE holder_id IS NOT NULL`,
    [now, redemptionId, codeCandidates],
  );
}
