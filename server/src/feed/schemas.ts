import { z } from 'zod';
import { BrandSchema } from '../brands/schemas.js';
import { RewardSchema } from '../campaigns/reward.js';
import { CampaignStatusSchema } from '../campaigns/schemas.js';
import { FormatSchema } from '../formats/formats.js';
import { createPageQuerySchema } from '../http/pagination.js';
import { CategorySchema, PositionQuerySchema } from '../http/schemas.js';

/** A card is about a third of a screen high, so ten cards are more than three screens. */
const DEFAULT_PAGE_SIZE = 10;

export const FeedQuerySchema = createPageQuerySchema(DEFAULT_PAGE_SIZE).extend({
  ...PositionQuerySchema.partial().shape,
  category: CategorySchema.optional(),
});

/** Rank group (0 for a visited brand), chord in metres, negated publication time in milliseconds, campaign id. */
export const FeedCursorSchema = z.tuple([z.int().min(0).max(1), z.number(), z.int(), z.guid()]);

export type FeedCursor = z.output<typeof FeedCursorSchema>;

const OfferSummarySchema = z.object({
  id: z.string().describe('The id of the campaign'),
  format: FormatSchema,
  title: z.string(),
  mediaUrl: z.string().nullable(),
  durationSec: z.int(),
  reward: RewardSchema,
  stockLeft: z.int(),
  stockTotal: z.int(),
  brand: BrandSchema,
  nextPlayAt: z.date().nullable().describe('Null when the caller can play now'),
  resumableUntil: z
    .date()
    .nullable()
    .describe('The deadline of a play that the caller started and has not finished'),
});

export const OfferCardSchema = OfferSummarySchema.extend({
  storeId: z.string().describe('The nearest store of the campaign'),
  distanceMeters: z.int().nullable(),
  isOpenNow: z.boolean().nullable().describe('Null when that store has published no hours'),
  isVisited: z.boolean(),
}).meta({ id: 'OfferCard' });

export type OfferCard = z.output<typeof OfferCardSchema>;

export const OfferSchema = OfferSummarySchema.extend({
  status: CampaignStatusSchema,
  body: z.string(),
  startAt: z.date(),
  endAt: z.date(),
  couponValidDays: z.int(),
  winProbability: z.number(),
  permitNumber: z.string().nullable(),
  videoUrl: z.string().nullable().describe('For Watch, so that the app can buffer it before the play starts'),
  stores: z.array(z.object({ id: z.string(), name: z.string(), address: z.string() })),
}).meta({ id: 'Offer' });

export type Offer = z.output<typeof OfferSchema>;
