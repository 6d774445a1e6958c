import { z } from 'zod';
import { MAX_STOCK_COUNT, UnsavedCampaignSchema } from '../campaigns/schemas.js';
import { FormatSchema } from '../formats/formats.js';
import { IdSchema, InstantInputSchema, LocaleSchema, MoneySchema } from '../http/schemas.js';
import { MAX_STORE_COUNT } from '../stores/schemas.js';

export const DraftRequestSchema = z.object({
  brandId: IdSchema,
  format: FormatSchema,
  locale: LocaleSchema,
  storeIds: z
    .array(IdSchema)
    .max(MAX_STORE_COUNT)
    .default([])
    .describe('Empty selects every store in the currency of the first'),
  stockTotal: z.int().min(1).max(MAX_STOCK_COUNT).nullish(),
  startAt: InstantInputSchema.nullish(),
  endAt: InstantInputSchema.nullish(),
});

export type DraftRequest = z.output<typeof DraftRequestSchema>;

export const GeneratedDraftSchema = z
  .object({
    draft: UnsavedCampaignSchema,
    forecast: z.object({
      expectedPlayCount: z.int(),
      expectedWinCount: z.int(),
      expectedRedemptionCount: z.int(),
      expectedCost: MoneySchema.describe('The redemption fees; the rewards themselves are not included'),
    }),
    explanation: z.string(),
    missingInputs: z
      .array(z.enum(['video', 'catalogue', 'secretCodePost']))
      .describe('What the partner must supply'),
  })
  .meta({ id: 'GeneratedDraft' });

export type GeneratedDraft = z.output<typeof GeneratedDraftSchema>;
