import { z } from 'zod';
import { createPageQuerySchema } from '../http/pagination.js';
import {
  CategorySchema,
  createTextSchema,
  CurrencySchema,
  LatitudeSchema,
  LongitudeSchema,
  PositionQuerySchema,
} from '../http/schemas.js';
import { STORE_COUNTRIES } from '../regions/countries.js';

export const MAX_STORE_COUNT = 1000;

const MinuteOfDaySchema = z.int().min(0).max(1439);

const OpeningRangeSchema = z
  .object({
    weekday: z.int().min(1).max(7).describe('1 is Monday and 7 is Sunday'),
    opensAtMinute: MinuteOfDaySchema,
    closesAtMinute: MinuteOfDaySchema.describe('At or before opensAtMinute, the range ends on the next day'),
  })
  .meta({ id: 'OpeningRange' });

export const StoreCountrySchema = z.enum(STORE_COUNTRIES).meta({ id: 'StoreCountry' });

export const StoreInputSchema = z
  .object({
    name: createTextSchema(80).min(1),
    address: createTextSchema(200).min(1),
    lat: LatitudeSchema,
    lng: LongitudeSchema,
    country: StoreCountrySchema,
    category: CategorySchema.optional().describe('Defaults to the category of the brand'),
    hours: z.array(OpeningRangeSchema).max(28).default([]),
  })
  .meta({ id: 'StoreInput' });

export type StoreInput = z.output<typeof StoreInputSchema>;

export const StoreSchema = z
  .object({
    id: z.string(),
    brandId: z.string(),
    name: z.string(),
    address: z.string(),
    lat: z.number(),
    lng: z.number(),
    category: CategorySchema,
    country: StoreCountrySchema,
    currency: CurrencySchema,
    timeZone: z.string(),
    hours: z.array(OpeningRangeSchema),
    qrSlug: z.string(),
  })
  .meta({ id: 'Store' });

export type Store = z.output<typeof StoreSchema>;

const StoreSummarySchema = z
  .object({
    ...StoreSchema.pick({
      id: true,
      brandId: true,
      name: true,
      address: true,
      lat: true,
      lng: true,
      category: true,
    }).shape,
    brandName: z.string(),
    logoUrl: z.string().nullable(),
    isOpenNow: z.boolean().nullable().describe('Null when the store has published no hours'),
    localWeekday: OpeningRangeSchema.shape.weekday,
    nextChangeWeekMinute: z
      .int()
      .nullable()
      .describe(
        "When the store next opens or closes, in minutes since Monday 00:00 in the store's time zone",
      ),
    liveCampaignCount: z.int(),
  })
  .meta({ id: 'StoreSummary' });

export type StoreSummary = z.output<typeof StoreSummarySchema>;

export const NearbyStoreSchema = z
  .object({ ...StoreSummarySchema.shape, distanceMeters: z.int() })
  .meta({ id: 'NearbyStore' });

export const OwnedStoreSchema = z
  .object({ ...StoreSummarySchema.shape, staffCount: z.int() })
  .meta({ id: 'OwnedStore' });

export const StoreDetailSchema = z
  .object({
    ...StoreSummarySchema.shape,
    ...StoreSchema.pick({ country: true, timeZone: true, hours: true }).shape,
  })
  .meta({ id: 'StoreDetail' });

export type StoreDetail = z.output<typeof StoreDetailSchema>;

export const StoreListQuerySchema = createPageQuerySchema(30).extend({
  query: createTextSchema(100).optional().describe('Prefixes of words in the name of the brand or the store'),
});

export const NearbyQuerySchema = StoreListQuerySchema.extend({
  ...PositionQuerySchema.shape,
  category: CategorySchema.optional(),
  openNow: z.enum(['true', 'false']).optional(),
});

export const NearbyCursorSchema = z.tuple([z.number().min(0), z.guid()]);

export const StoreRemovalSchema = z
  .object({
    refusal: z
      .enum(['last_store', 'store_has_coupons'])
      .nullable()
      .describe('The error that a removal would get'),
    endingCampaignCount: z.int().describe('Unfinished campaigns that run only at this store'),
    continuingCampaignCount: z.int().describe('Unfinished campaigns that also run at another store'),
    movedCouponCount: z.int().describe('Active coupons that are valid only at this store'),
    keptCouponCount: z.int().describe('Active coupons that are also valid at another store'),
    lastCouponExpiresAt: z.date().nullable().describe('The latest expiry among the moved coupons'),
    successorName: z.string().nullable().describe('The store that will accept the moved coupons'),
    staffCount: z.int(),
  })
  .meta({ id: 'StoreRemoval' });

export type StoreRemoval = z.output<typeof StoreRemovalSchema>;
