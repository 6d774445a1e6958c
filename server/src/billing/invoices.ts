import type { Database } from '../database/query.js';
import { ApiError } from '../http/api-error.js';
import { createMoney } from '../money/currencies.js';
import { UNDO_WINDOW_MS } from '../redemptions/redeem.js';
import { addMilliseconds, MINUTE_MS } from '../time.js';
import {
  findInvoice,
  insertInvoices,
  listBrandsToInvoice,
  listInvoiceLines,
  type InvoiceRow,
} from './invoice-queries.js';
import type { Invoice } from './schemas.js';

/** A charge is invoiced only once it can no longer be undone, with a minute for clock differences between servers. */
export function getInvoiceCutoff(now: Date): Date {
  return addMilliseconds(now, -UNDO_WINDOW_MS - MINUTE_MS);
}

export function createInvoice(row: InvoiceRow): Invoice {
  return { ...row, total: createMoney(row.amountMinor, row.currency) };
}

export async function getInvoiceRow(
  database: Database,
  brandId: string,
  invoiceId: string,
): Promise<InvoiceRow> {
  const row = await findInvoice(database, brandId, invoiceId);
  if (!row) throw new ApiError('not_found', `Brand ${brandId} has no invoice ${invoiceId}.`);
  return row;
}

export async function getInvoiceDetail(database: Database, brandId: string, invoiceId: string) {
  const row = await getInvoiceRow(database, brandId, invoiceId);
  const lines = (await listInvoiceLines(database, invoiceId)).map(({ feeMinor, ...line }) => ({
    ...line,
    fee: createMoney(feeMinor, row.currency),
    amount: createMoney(feeMinor * line.redemptionCount, row.currency),
  }));
  return { ...createInvoice(row), lines };
}

export async function invoiceEndedMonths(database: Database, now: Date): Promise<void> {
  for (const brand of await listBrandsToInvoice(database, getInvoiceCutoff(now))) {
    await insertInvoices(database, brand.id, brand.monthStart, now);
  }
}
