import { z } from 'zod';
import {
  CategorySchema,
  createTextSchema,
  CurrencySchema,
  LatitudeSchema,
  LongitudeSchema,
} from '../http/schemas.js';
import { STORE_COUNTRIES } from '../regions/countries.js';

const MinuteOfDaySchema = z.int().min(0).max(1439);

export const OpeningRangeSchema = z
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
