import { z } from 'zod';
import { FormatSettingsSchema } from '../formats/formats.js';
import {
  allowNull,
  createTextSchema,
  CurrencySchema,
  IdSchema,
  InstantInputSchema,
} from '../http/schemas.js';
import { ImageUrlSchema } from '../media/schemas.js';
import { MAX_STORE_COUNT } from '../stores/schemas.js';
import { RewardInputSchema } from './reward.js';

export const MAX_STOCK_COUNT = 100_000;

export const CampaignStatusSchema = z
  .enum(['draft', 'scheduled', 'live', 'paused', 'ended'])
  .meta({ id: 'CampaignStatus' });

export type CampaignStatus = z.output<typeof CampaignStatusSchema>;

export const TitleSchema = createTextSchema(80);
export const BodySchema = createTextSchema(500);
const PermitNumberSchema = createTextSchema(60).nullable();

/** Only types and sizes are checked here, because a draft may be incomplete or invalid. */
const DraftFieldsSchema = z
  .object({
    title: TitleSchema.default(''),
    body: BodySchema.default(''),
    mediaUrl: ImageUrlSchema.nullable().default(null),
    permitNumber: PermitNumberSchema.default(null),
    durationSec: z.int32().nullable().default(null),
    startAt: InstantInputSchema.nullable()
      .default(null)
      .describe('Null starts the campaign when it is published'),
    endAt: InstantInputSchema.nullable().default(null),
    storeIds: z.array(IdSchema).max(MAX_STORE_COUNT).default([]),
    reward: allowNull(RewardInputSchema).default(null),
    couponValidDays: z.int32().nullable().default(null),
    stockTotal: z.int32().nullable().default(null),
    winProbability: z
      .number()
      .nullable()
      .default(null)
      .describe('Null means 1, except for Fortune and Reveal'),
  })
  .meta({ id: 'DraftFields' });

export const CampaignDraftSchema = z
  .intersection(DraftFieldsSchema, FormatSettingsSchema)
  .meta({ id: 'CampaignDraft' });

export type CampaignDraft = z.output<typeof CampaignDraftSchema>;

/** Strict, so that an attempt to change the reward, odds or answers is refused instead of ignored. */
export const CampaignChangesSchema = z
  .strictObject({
    title: TitleSchema.min(1),
    body: BodySchema,
    mediaUrl: ImageUrlSchema.nullable(),
    permitNumber: PermitNumberSchema,
    endAt: InstantInputSchema,
  })
  .partial()
  .meta({ id: 'CampaignChanges' });

export type CampaignChanges = z.output<typeof CampaignChangesSchema>;

export const StockChangeSchema = z.object({
  stockTotal: z
    .int()
    .min(1)
    .max(MAX_STOCK_COUNT)
    .describe('The new total, so that a repeated request adds nothing'),
});

const CampaignFieldsSchema = z
  .object({
    id: z.string(),
    brandId: z.string(),
    status: CampaignStatusSchema,
    isReopenable: z
      .boolean()
      .describe('False once the partner has ended the campaign or the operator has removed it'),
    isRemoved: z.boolean().describe('True when the operator took the campaign down'),
    title: z.string(),
    body: z.string(),
    mediaUrl: z.string().nullable(),
    permitNumber: z.string().nullable(),
    durationSec: z.int().nullable(),
    startAt: z.date().nullable(),
    endAt: z.date().nullable(),
    storeIds: z.array(z.string()),
    reward: allowNull(RewardInputSchema),
    currency: allowNull(CurrencySchema),
    couponValidDays: z.int().nullable(),
    stockTotal: z.int().nullable(),
    stockLeft: z.int().nullable(),
    winProbability: z.number().nullable(),
    createdAt: z.date(),
  })
  .meta({ id: 'CampaignFields' });

/** The partner's view. Buyers receive an `Offer`. */
export const CampaignSchema = z
  .intersection(CampaignFieldsSchema, FormatSettingsSchema)
  .meta({ id: 'Campaign' });

export type Campaign = z.output<typeof CampaignSchema>;

/** A draft in a response, which a client can send back as a `CampaignDraft`. */
export const UnsavedCampaignSchema = z
  .intersection(
    CampaignFieldsSchema.omit({
      id: true,
      brandId: true,
      status: true,
      isReopenable: true,
      isRemoved: true,
      currency: true,
      stockLeft: true,
      createdAt: true,
    }),
    FormatSettingsSchema,
  )
  .meta({ id: 'UnsavedCampaign' });
