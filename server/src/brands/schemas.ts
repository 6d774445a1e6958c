import { z } from 'zod';
import { allowNull, CategorySchema, createTextSchema, CurrencySchema, MoneySchema } from '../http/schemas.js';
import { ImageUrlSchema } from '../media/schemas.js';
import { StoreCountrySchema, StoreInputSchema, StoreSchema } from '../stores/schemas.js';

export const BrandSchema = z
  .object({ id: z.string(), name: z.string(), category: CategorySchema, logoUrl: z.string().nullable() })
  .meta({ id: 'Brand' });

export type Brand = z.output<typeof BrandSchema>;

export const BrandInputSchema = z.object({
  name: createTextSchema(60).min(1),
  category: CategorySchema,
  logoUrl: ImageUrlSchema.nullable().default(null),
});

export type BrandInput = z.output<typeof BrandInputSchema>;

export const NewBrandSchema = BrandInputSchema.extend({ store: StoreInputSchema });

export const CreatedBrandSchema = z.object({ ...BrandSchema.shape, stores: z.array(StoreSchema) });

const PartnerStoreSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    brandId: z.string(),
    brandName: z.string(),
    role: z.enum(['owner', 'staff']),
    country: StoreCountrySchema,
    currency: CurrencySchema,
    exponent: z.int(),
    timeZone: z.string(),
    redemptionFee: allowNull(MoneySchema).describe('Null for staff'),
  })
  .meta({ id: 'PartnerStore' });

export type PartnerStore = z.output<typeof PartnerStoreSchema>;

export const PartnerSchema = z
  .object({ brand: allowNull(BrandSchema), stores: z.array(PartnerStoreSchema) })
  .meta({ id: 'Partner' });
