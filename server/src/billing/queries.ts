import { executeStatement, queryOptionalRow, queryRow, queryRows, type Database } from '../database/query.js';
import type { Currency } from '../money/currencies.js';
import type { SavedCard } from './processor.js';

export function findCard(database: Database, brandId: string) {
  return queryOptionalRow<SavedCard>(
    database,
    'SELECT customer_id, network, last_digits, expiry_month, expiry_year FROM payment_cards WHERE brand_id = $1',
    [brandId],
  );
}

export async function upsertCard(database: Database, brandId: string, card: SavedCard) {
  await executeStatement(
    database,
    `INSERT INTO payment_cards (brand_id, customer_id, network, last_digits, expiry_month, expiry_year)
     VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (brand_id) DO UPDATE SET customer_id = $2, network = $3, last_digits = $4, expiry_month = $5, expiry_year = $6`,
    [brandId, card.customerId, card.network, card.lastDigits, card.expiryMonth, card.expiryYear],
  );
}

export function deleteCard(database: Database, brandId: string) {
  return queryOptionalRow<{ customerId: string }>(
    database,
    'DELETE FROM payment_cards WHERE brand_id = $1 RETURNING customer_id',
    [brandId],
  );
}

/** Unpaid charges by currency. The currencies of the open stores are present even without a charge. */
export function listBalances(database: Database, brandId: string, invoiceCutoff: Date) {
  return queryRows<{
    currency: Currency;
    chargeCount: number;
    unpaidMinor: number;
    invoicedMinor: number;
    hasInvoiceableCharge: boolean;
  }>(
    database,
    `SELECT currency, count(amount_minor) AS charge_count, coalesce(sum(amount_minor), 0) AS unpaid_minor,
       coalesce(sum(amount_minor) FILTER (WHERE invoice_id IS NOT NULL), 0) AS invoiced_minor,
       coalesce(bool_or(invoice_id IS NULL AND created_at < $2), false) AS has_invoiceable_charge
     FROM (
       SELECT currency, amount_minor, invoice_id, created_at FROM charges
       WHERE brand_id = $1 AND voided_at IS NULL AND paid_at IS NULL
       UNION ALL
       SELECT DISTINCT currency, NULL::integer, NULL::uuid, NULL::timestamptz FROM stores WHERE brand_id = $1 AND closed_at IS NULL
     ) AS unpaid
     GROUP BY currency ORDER BY currency`,
    [brandId, invoiceCutoff],
  );
}

/** Without a card: the oldest unpaid charge. With one: the oldest unpaid invoice that the card has declined. */
export async function findOverdueStart(database: Database, brandId: string): Promise<Date | null> {
  const { startedAt } = await queryRow<{ startedAt: Date | null }>(
    database,
    `SELECT CASE WHEN EXISTS (SELECT FROM payment_cards WHERE brand_id = $1)
       THEN (SELECT min(issued_at) FROM invoices WHERE brand_id = $1 AND paid_at IS NULL AND decline_count > 0)
       ELSE (
         SELECT min(created_at) FROM charges WHERE brand_id = $1 AND voided_at IS NULL AND paid_at IS NULL AND amount_minor > 0
       )
     END AS started_at`,
    [brandId],
  );
  return startedAt;
}
