import { z } from 'zod';
import { MAX_ITEM_COUNT, NewItemSchema } from '../catalogue/schemas.js';
import {
  allowNull,
  createTextSchema,
  CurrencySchema,
  IdSchema,
  LocaleSchema,
  MoneySchema,
} from '../http/schemas.js';
import { MAX_STORE_COUNT } from '../stores/schemas.js';
import { FAILURE_CODES } from './errors.js';

/** People paste addresses without a scheme, as in "example.com/menu". */
export const PageUrlSchema = createTextSchema(2000)
  .min(1)
  .overwrite((text) => (/^[a-z][a-z\d+.-]*:(?!\d)/i.test(text) ? text : `https://${text}`))
  .check(z.url({ protocol: /^https?$/ }));

export const ExtractionQuerySchema = z.object({ storeId: IdSchema, language: LocaleSchema });

export const ExtractionUploadSchema = z.object({
  file: z
    .array(z.string().meta({ format: 'binary' }))
    .optional()
    .meta({ description: 'Up to 10 photos, or one PDF' }),
  url: z.string().optional().meta({ description: 'A web page, when no file is sent' }),
});

const ImportedItemSchema = z
  .object({
    name: z.string(),
    description: z.string(),
    categoryName: z.string(),
    price: MoneySchema,
    isDoubtful: z.boolean(),
    existingPrice: allowNull(MoneySchema).meta({
      description: 'The current price, if the store has this item',
    }),
  })
  .meta({ id: 'ImportedItem' });

export const MenuImportSchema = z
  .object({
    id: IdSchema,
    status: z.enum(['queued', 'running', 'succeeded', 'failed']),
    progress: z.number(),
    failureCode: z.enum(FAILURE_CODES).nullable(),
    items: z.array(ImportedItemSchema),
  })
  .meta({ id: 'MenuImport' });

export type MenuImport = z.output<typeof MenuImportSchema>;

const ReviewedItemSchema = NewItemSchema.pick({
  name: true,
  description: true,
  categoryName: true,
  priceMinor: true,
});

export const ReviewedImportSchema = z.object({
  storeIds: z.array(IdSchema).min(1).max(MAX_STORE_COUNT),
  currency: CurrencySchema,
  items: z.array(ReviewedItemSchema).min(1).max(MAX_ITEM_COUNT),
});

export type ReviewedImport = z.output<typeof ReviewedImportSchema>;
