import { z } from 'zod';
import { getOwnedBrandId } from '../brands/queries.js';
import { createPage, createPageQuerySchema, createPageSchema, decodeCursor } from '../http/pagination.js';
import { consumeRateLimit, type RateLimit } from '../http/rate-limit.js';
import { defineRoute } from '../http/route.js';
import { insertInvoices, listInvoices } from './invoice-queries.js';
import { createInvoice, getInvoiceCutoff, getInvoiceDetail } from './invoices.js';
import { payInvoice, saveCard } from './payments.js';
import { BillingSchema, CardRequestSchema, InvoiceDetailSchema, InvoiceSchema } from './schemas.js';
import { getBillingSummary } from './summary.js';

/** Keeps the form from being used to test stolen cards. */
const CARD_ATTEMPTS: RateLimit = { name: 'card_attempts', maxCount: 10, windowSec: 3600 };

export const billingRoutes = [
  defineRoute({
    method: 'get',
    path: '/billing',
    summary: 'Get the plan, fees, unpaid totals and standing of the brand of the caller',
    access: 'owner',
    response: BillingSchema,
    handle: async ({ context, user, now }) =>
      getBillingSummary(context, await getOwnedBrandId(context.pool, user.id), now),
  }),
  defineRoute({
    method: 'post',
    path: '/billing/card',
    summary: "Save a card from the processor's token and pay the unpaid invoices with it",
    access: 'owner',
    body: CardRequestSchema,
    response: BillingSchema,
    async handle({ context, user, body, now }) {
      await consumeRateLimit(context, CARD_ATTEMPTS, user.id);
      const brandId = await getOwnedBrandId(context.pool, user.id);
      await saveCard(context, brandId, body.token);
      return getBillingSummary(context, brandId, now);
    },
  }),
  defineRoute({
    method: 'get',
    path: '/billing/invoices',
    summary: 'List the invoices, newest first',
    access: 'owner',
    query: createPageQuerySchema(24),
    response: createPageSchema(InvoiceSchema),
    async handle({ context: { pool }, user, query }) {
      const brandId = await getOwnedBrandId(pool, user.id);
      const rows = await listInvoices(pool, brandId, decodeCursor(z.int(), query.cursor), query.limit + 1);
      return createPage(rows.map(createInvoice), query.limit, ({ number }) => number);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/billing/invoices',
    summary: 'Invoice the accrued charges now instead of at the end of the month, and list the new invoices',
    access: 'owner',
    response: createPageSchema(InvoiceSchema),
    async handle({ context: { pool }, user, now }) {
      const rows = await insertInvoices(
        pool,
        await getOwnedBrandId(pool, user.id),
        getInvoiceCutoff(now),
        now,
      );
      return { items: rows.map(createInvoice), nextCursor: null };
    },
  }),
  defineRoute({
    method: 'get',
    path: '/billing/invoices/:invoiceId',
    summary: 'Get an invoice, itemised by campaign and store',
    access: 'owner',
    response: InvoiceDetailSchema,
    handle: async ({ context: { pool }, user, params }) =>
      getInvoiceDetail(pool, await getOwnedBrandId(pool, user.id), params.invoiceId),
  }),
  defineRoute({
    method: 'post',
    path: '/billing/invoices/:invoiceId/pay',
    summary: 'Pay an invoice with the saved card',
    access: 'owner',
    response: InvoiceDetailSchema,
    async handle({ context, user, params }) {
      await consumeRateLimit(context, CARD_ATTEMPTS, user.id);
      const brandId = await getOwnedBrandId(context.pool, user.id);
      await payInvoice(context, brandId, params.invoiceId);
      return getInvoiceDetail(context.pool, brandId, params.invoiceId);
    },
  }),
];
