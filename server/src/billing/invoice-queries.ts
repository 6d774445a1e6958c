import { executeStatement, queryOptionalRow, queryRows, type Database } from '../database/query.js';
import type { Currency } from '../money/currencies.js';
import type { Invoice } from './schemas.js';

export interface InvoiceRow extends Omit<Invoice, 'total'> {
  amountMinor: number;
  currency: Currency;
  declineCount: number;
}

const INVOICE_COLUMNS = `invoices.id, number, month, amount_minor, currency, redemption_count, issued_at, paid_at, decline_count,
  CASE WHEN paid_at IS NOT NULL THEN 'paid' WHEN decline_count > 0 THEN 'declined' ELSE 'open' END AS status`;

const IS_UNINVOICED = 'voided_at IS NULL AND paid_at IS NULL AND invoice_id IS NULL';

/** Brands with uninvoiced charges from a month that had ended at `instant`, with the start of their current month. */
export function listBrandsToInvoice(database: Database, instant: Date) {
  return queryRows<{ id: string; monthStart: Date }>(
    database,
    `SELECT id, month_start FROM brands, date_trunc('month', $1::timestamptz, time_zone) AS month_start
     WHERE EXISTS (SELECT FROM charges WHERE brand_id = brands.id AND ${IS_UNINVOICED} AND created_at < month_start)`,
    [instant],
  );
}

/**
 * Issues one invoice per month and currency for the charges before `cutoff`. The charges are locked first, so a
 * concurrent run waits, finds them invoiced and issues nothing. An invoice for nothing is paid from the start.
 */
export function insertInvoices(database: Database, brandId: string, cutoff: Date, now: Date) {
  return queryRows<InvoiceRow>(
    database,
    `WITH pending AS (
       SELECT redemption_id, amount_minor, currency,
         date_trunc('month', created_at AT TIME ZONE (SELECT time_zone FROM brands WHERE id = $1))::date AS month
       FROM charges WHERE brand_id = $1 AND ${IS_UNINVOICED} AND created_at < $2
       ORDER BY redemption_id FOR NO KEY UPDATE
     ), issued AS (
       INSERT INTO invoices (brand_id, month, currency, amount_minor, redemption_count, issued_at, paid_at)
       SELECT $1, month, currency, sum(amount_minor), count(*), $3, CASE WHEN sum(amount_minor) = 0 THEN $3::timestamptz END
       FROM pending GROUP BY month, currency ORDER BY month, currency
       RETURNING *
     ), linked AS (
       UPDATE charges SET invoice_id = issued.id, paid_at = issued.paid_at
       FROM pending JOIN issued USING (month, currency) WHERE charges.redemption_id = pending.redemption_id
     )
     SELECT ${INVOICE_COLUMNS} FROM issued AS invoices`,
    [brandId, cutoff, now],
  );
}

export function listInvoices(
  database: Database,
  brandId: string,
  beforeNumber: number | null,
  limit: number,
) {
  return queryRows<InvoiceRow>(
    database,
    `SELECT ${INVOICE_COLUMNS} FROM invoices WHERE brand_id = $1 AND ($2::bigint IS NULL OR number < $2)
     ORDER BY number DESC LIMIT $3`,
    [brandId, beforeNumber, limit],
  );
}

/** The unpaid invoices of one brand, or of all brands when `brandId` is null. */
export function listUnpaidInvoices(database: Database, brandId: string | null) {
  return queryRows<InvoiceRow & { brandName: string; customerId: string | null }>(
    database,
    `SELECT ${INVOICE_COLUMNS}, name AS brand_name, customer_id
     FROM invoices JOIN brands ON brands.id = brand_id LEFT JOIN payment_cards USING (brand_id)
     WHERE paid_at IS NULL AND ($1::uuid IS NULL OR brand_id = $1) ORDER BY number`,
    [brandId],
  );
}

export function findInvoice(database: Database, brandId: string, invoiceId: string) {
  return queryOptionalRow<InvoiceRow>(
    database,
    `SELECT ${INVOICE_COLUMNS} FROM invoices WHERE brand_id = $1 AND id = $2`,
    [brandId, invoiceId],
  );
}

export function listInvoiceLines(database: Database, invoiceId: string) {
  return queryRows<{ campaignTitle: string; storeName: string; feeMinor: number; redemptionCount: number }>(
    database,
    `SELECT title AS campaign_title, name AS store_name, amount_minor AS fee_minor, count(*) AS redemption_count
     FROM charges
     JOIN redemptions ON redemptions.id = redemption_id
     JOIN campaigns ON campaigns.id = campaign_id
     JOIN stores ON stores.id = store_id
     WHERE invoice_id = $1 GROUP BY campaigns.id, stores.id, amount_minor ORDER BY title, name, amount_minor`,
    [invoiceId],
  );
}

/** Returns false when no unpaid invoice has that number. */
export async function markInvoicePaid(
  database: Database,
  invoiceNumber: number,
  now: Date,
): Promise<boolean> {
  const rowCount = await executeStatement(
    database,
    `WITH paid AS (UPDATE invoices SET paid_at = $2 WHERE number = $1 AND paid_at IS NULL RETURNING id),
       settled AS (UPDATE charges SET paid_at = $2 WHERE invoice_id = (SELECT id FROM paid))
     SELECT FROM paid`,
    [invoiceNumber, now],
  );
  return rowCount === 1;
}

/** Concurrent attempts with the same key share one decline, so the count rises only from the value they read. */
export async function countDecline(database: Database, { id, declineCount }: InvoiceRow) {
  await executeStatement(
    database,
    'UPDATE invoices SET decline_count = $2 + 1 WHERE id = $1 AND decline_count = $2',
    [id, declineCount],
  );
}
