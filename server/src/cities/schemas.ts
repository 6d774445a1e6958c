import { z } from 'zod';
import { createTextSchema, LocaleSchema, PositionQuerySchema } from '../http/schemas.js';

export const CitySchema = z
  .object({
    id: z.int().describe('The GeoNames id'),
    name: z.string(),
    country: z.string(),
    countryName: z.string(),
    region: z.string().nullable().describe('The state code of a city in the United States'),
    lat: z.number(),
    lng: z.number(),
  })
  .meta({ id: 'City' });

export type CityRow = Omit<z.output<typeof CitySchema>, 'countryName'>;

export const LocaleQuerySchema = z.object({ locale: LocaleSchema.default('en') });

export const CitySearchQuerySchema = LocaleQuerySchema.extend({ query: createTextSchema(100) });

export const NearestCityQuerySchema = LocaleQuerySchema.extend(PositionQuerySchema.shape);
