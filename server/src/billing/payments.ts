import type { AppContext } from '../context.js';
import { ApiError } from '../http/api-error.js';
import { createMoney } from '../money/currencies.js';
import { countDecline, listUnpaidInvoices, markInvoicePaid, type InvoiceRow } from './invoice-queries.js';
import { getInvoiceRow } from './invoices.js';
import { requireProcessor, throwProcessorUnavailable } from './processor.js';
import { findCard, upsertCard } from './queries.js';

/** The key changes only after a definite decline, so repeated, concurrent and interrupted attempts charge once. */
async function chargeInvoice(
  { pool, clock, paymentProcessor }: AppContext,
  invoice: InvoiceRow,
  customerId: string,
) {
  const outcome = await requireProcessor(paymentProcessor)
    .chargeCard({
      customerId,
      amount: createMoney(invoice.amountMinor, invoice.currency),
      idempotencyKey: `${invoice.id}:${invoice.declineCount}`,
    })
    .catch(throwProcessorUnavailable);
  if (outcome === 'paid') await markInvoicePaid(pool, invoice.number, clock.getNow());
  else await countDecline(pool, invoice);
  return outcome;
}

export async function payInvoice(context: AppContext, brandId: string, invoiceId: string): Promise<void> {
  const invoice = await getInvoiceRow(context.pool, brandId, invoiceId);
  if (invoice.status === 'paid') return;
  const card = await findCard(context.pool, brandId);
  if (!card) throw new ApiError('card_required', `Brand ${brandId} has no card.`);
  if ((await chargeInvoice(context, invoice, card.customerId)) === 'declined') {
    throw new ApiError('payment_declined', `The card was declined for invoice ${invoice.number}.`);
  }
}

/** An invoice whose outcome is unknown stays unpaid, and the next daily run repeats the attempt with the same key. */
async function chargeInvoices(context: AppContext, invoices: (InvoiceRow & { customerId: string | null })[]) {
  for (const invoice of invoices) {
    if (invoice.customerId === null) continue;
    await chargeInvoice(context, invoice, invoice.customerId).catch((error: unknown) => {
      context.logger.error({ err: error, invoiceNumber: invoice.number }, 'Invoice payment failed');
    });
  }
}

/** A declined invoice is left to its owner, who can retry it or replace the card. */
export async function chargeOpenInvoices(context: AppContext): Promise<void> {
  if (!context.paymentProcessor) return;
  const invoices = await listUnpaidInvoices(context.pool, null);
  await chargeInvoices(
    context,
    invoices.filter(({ status }) => status === 'open'),
  );
}

/** Saves the card, then pays the brand's unpaid invoices with it. */
export async function saveCard(context: AppContext, brandId: string, cardToken: string): Promise<void> {
  const { pool, paymentProcessor } = context;
  const customerId = (await findCard(pool, brandId))?.customerId ?? null;
  const card = await requireProcessor(paymentProcessor)
    .saveCard({ customerId, cardToken })
    .catch(throwProcessorUnavailable);
  if (!card) throw new ApiError('card_declined', 'The payment processor declined the card.');
  await upsertCard(pool, brandId, card);
  await chargeInvoices(context, await listUnpaidInvoices(pool, brandId));
}
