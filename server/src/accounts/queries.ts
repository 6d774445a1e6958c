import { executeStatement, queryOptionalRow, queryRow, queryRows, type Database } from '../database/query.js';
import type { Currency } from '../money/currencies.js';

export function countAffectedCoupons(database: Database, userId: string, brandId: string | null, now: Date) {
  return queryRow<{ activeCouponCount: number; customerCouponCount: number }>(
    database,
    `SELECT
       (SELECT count(*) FROM coupons WHERE holder_id = $1 AND status = 'active' AND expires_at > $3)
         AS active_coupon_count,
       (SELECT count(*) FROM coupons
        WHERE brand_id = $2 AND is_code_reserved AND holder_id <> $1 AND status = 'active' AND expires_at > $3)
         AS customer_coupon_count`,
    [userId, brandId, now],
  );
}

export function sumUnpaidCharges(database: Database, brandId: string) {
  return queryRows<{ currency: Currency; amountMinor: number }>(
    database,
    `SELECT currency, sum(amount_minor) AS amount_minor FROM charges
     WHERE brand_id = $1 AND voided_at IS NULL AND paid_at IS NULL
     GROUP BY currency HAVING sum(amount_minor) > 0 ORDER BY currency`,
    [brandId],
  );
}

/**
 * Blocks every insert that references the user until the transaction ends. Null if the user is already gone.
 * A win, transfer or redemption locks its play or coupon and then the user; the same order here makes deadlocks rare.
 */
export async function lockUser(transaction: Database, userId: string) {
  await executeStatement(transaction, 'SELECT FROM plays WHERE user_id = $1 AND result IS NULL FOR UPDATE', [
    userId,
  ]);
  await executeStatement(transaction, 'SELECT FROM coupons WHERE holder_id = $1 FOR UPDATE', [userId]);
  return queryOptionalRow<{ email: string; emailHash: Buffer }>(
    transaction,
    'SELECT email, email_hash FROM users WHERE id = $1 FOR UPDATE',
    [userId],
  );
}

/**
 * Ends the campaigns and voids their coupons. Emptying the stock waits for wins in progress, and voiding waits
 * for redemptions in progress, so afterwards no coupon and no charge of the brand can appear.
 */
export async function stopBrandActivity(transaction: Database, brandId: string, now: Date) {
  await executeStatement(
    transaction,
    "UPDATE campaigns SET state = 'ended' WHERE brand_id = $1 AND state IN ('published', 'paused')",
    [brandId],
  );
  await executeStatement(
    transaction,
    `UPDATE campaign_stock SET remaining_count = 0
     WHERE remaining_count > 0 AND campaign_id IN (SELECT id FROM campaigns WHERE brand_id = $1)`,
    [brandId],
  );
  // Every active coupon has a reserved code; the condition selects the partial index on brand_id.
  await executeStatement(
    transaction,
    `UPDATE coupons SET status = 'expired', expires_at = least(expires_at, $2)
     WHERE brand_id = $1 AND is_code_reserved AND status = 'active'`,
    [brandId, now],
  );
}

/** The rows of the brand and its stores stay, because customers' coupons and invoices name them. */
const BRAND_REMOVAL_STATEMENTS = [
  // Deleting a draft would scan coupons, cooldowns and views for its foreign keys, once per draft.
  "UPDATE campaigns SET title = '', body = '', permit_number = NULL WHERE brand_id = $1 AND state = 'draft'",
  'DELETE FROM brand_insights WHERE brand_id = $1',
  'DELETE FROM staff_members WHERE store_id IN (SELECT id FROM stores WHERE brand_id = $1)',
  'DELETE FROM catalogue_items WHERE store_id IN (SELECT id FROM stores WHERE brand_id = $1)',
];

export async function closeBrand(transaction: Database, brandId: string, now: Date) {
  await executeStatement(
    transaction,
    'UPDATE stores SET closed_at = $2 WHERE brand_id = $1 AND closed_at IS NULL',
    [brandId, now],
  );
  for (const statement of BRAND_REMOVAL_STATEMENTS) await executeStatement(transaction, statement, [brandId]);
}

/** A coupon whose redemption was undone is in the store's log, so it is expired and anonymized instead. */
export async function deleteActiveCoupons(transaction: Database, userId: string) {
  await executeStatement(
    transaction,
    `UPDATE coupons SET status = 'expired'
     WHERE holder_id = $1 AND status = 'active' AND EXISTS (SELECT FROM redemptions WHERE coupon_id = coupons.id)`,
    [userId],
  );
  await executeStatement(transaction, "DELETE FROM coupons WHERE holder_id = $1 AND status = 'active'", [
    userId,
  ]);
}

/** Foreign keys delete or anonymize every row that holds the id. The other rows are keyed by email address. */
export async function deleteUser(transaction: Database, userId: string, email: string, emailHash: Buffer) {
  await executeStatement(
    transaction,
    `WITH staff_roles AS (DELETE FROM staff_members WHERE email = $2),
       codes AS (DELETE FROM email_codes WHERE email_hash = $3)
     DELETE FROM users WHERE id = $1`,
    [userId, email, emailHash],
  );
}
