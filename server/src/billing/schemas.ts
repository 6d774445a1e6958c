import { z } from 'zod';
import { allowNull, MoneySchema } from '../http/schemas.js';

export const CardRequestSchema = z.strictObject({
  token: z
    .string()
    .regex(/^(?![\d.-]+$)[\w.:-]{1,255}$/)
    .describe("The processor's token; never a card number"),
});

const CardSchema = z
  .object({ network: z.string(), lastDigits: z.string(), expiryMonth: z.int(), expiryYear: z.int() })
  .meta({ id: 'PaymentCard' });

export const BillingSchema = z
  .object({
    plan: z.enum(['free', 'paid']).describe('Paid once a card is on file'),
    acceptsCards: z.boolean(),
    card: allowNull(CardSchema),
    paymentInstructions: z.string().nullable().describe("The operator's text on how to pay without a card"),
    operatorName: z.string().nullable(),
    operatorContact: z.string().nullable(),
    balances: z
      .array(
        z.object({
          fee: MoneySchema,
          billableRedemptionCount: z.int().describe('Redemptions whose fee is unpaid'),
          accrued: MoneySchema.describe('Unpaid fees that are on no invoice while there is no card'),
          billable: MoneySchema.describe('Unpaid fees that are on an invoice, or that the card will pay'),
        }),
      )
      .describe('One per currency of the stores and charges'),
    canInvoiceNow: z.boolean().describe('True when POST /billing/invoices would issue an invoice'),
    standing: z.enum(['good', 'warning', 'blocked']),
    blocksAt: z.date().nullable().describe('When publishing is, or will be, blocked unless the brand pays'),
  })
  .meta({ id: 'Billing' });

export type Billing = z.output<typeof BillingSchema>;

export const InvoiceSchema = z
  .object({
    id: z.string(),
    number: z.int(),
    month: z.iso.date().describe('The first day of the month of the redemptions'),
    status: z.enum(['open', 'declined', 'paid']),
    total: MoneySchema,
    redemptionCount: z.int(),
    issuedAt: z.date(),
    paidAt: z.date().nullable(),
  })
  .meta({ id: 'Invoice' });

export type Invoice = z.output<typeof InvoiceSchema>;

export const InvoiceDetailSchema = z
  .object({
    ...InvoiceSchema.shape,
    lines: z.array(
      z.object({
        campaignTitle: z.string(),
        storeName: z.string(),
        redemptionCount: z.int(),
        fee: MoneySchema,
        amount: MoneySchema,
      }),
    ),
  })
  .meta({ id: 'InvoiceDetail' });
