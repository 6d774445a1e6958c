import { z } from 'zod';
import { createPageQuerySchema, createPageSchema } from '../http/pagination.js';
import {
  AmountMinorSchema,
  CategorySchema,
  createTextSchema,
  CurrencySchema,
  IdSchema,
  MoneySchema,
} from '../http/schemas.js';
import { ImageUrlSchema } from '../media/schemas.js';
import { isValidBarcode, normalizeBarcode } from './barcode.js';

export const MAX_ITEM_COUNT = 5000;

const ItemFieldsSchema = z.object({
  name: createTextSchema(120).min(1),
  description: createTextSchema(500),
  categoryName: createTextSchema(60).describe('Empty for an item without a category'),
  priceMinor: AmountMinorSchema,
  imageUrl: ImageUrlSchema.nullable(),
  barcode: createTextSchema(40).overwrite(normalizeBarcode).refine(isValidBarcode).nullable(),
  isSoldOut: z.boolean(),
});

const { shape } = ItemFieldsSchema;

export const NewItemSchema = ItemFieldsSchema.extend({
  description: shape.description.default(''),
  categoryName: shape.categoryName.default(''),
  imageUrl: shape.imageUrl.default(null),
  barcode: shape.barcode.default(null),
  isSoldOut: shape.isSoldOut.default(false),
}).meta({ id: 'NewCatalogueItem' });

export type ItemFields = z.output<typeof ItemFieldsSchema>;

export const ItemChangesSchema = ItemFieldsSchema.partial().meta({ id: 'CatalogueItemChanges' });

export const ItemSchema = z
  .object({
    id: z.string(),
    storeId: z.string(),
    name: z.string(),
    description: z.string(),
    categoryName: z.string(),
    price: MoneySchema,
    priceUpdatedAt: z.date(),
    imageUrl: z.string().nullable(),
    barcode: z.string().nullable(),
    isSoldOut: z.boolean(),
  })
  .meta({ id: 'CatalogueItem' });

export type Item = z.output<typeof ItemSchema>;

export const ItemPageSchema = createPageSchema(ItemSchema);

export const ItemQuerySchema = createPageQuerySchema().extend({
  query: createTextSchema(120).default(''),
  category: shape.categoryName.optional().describe('The empty string selects the items without a category'),
});

export type ItemQuery = z.output<typeof ItemQuerySchema>;

export const ItemCursorSchema = z.tuple([z.int32(), z.int32(), z.guid()]);

const CatalogueStoreSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    address: z.string(),
    category: CategorySchema,
    currency: CurrencySchema,
    qrSlug: z.string(),
    brandId: z.string(),
    brandName: z.string(),
    logoUrl: z.string().nullable(),
  })
  .meta({ id: 'CatalogueStore' });

export type CatalogueStore = z.output<typeof CatalogueStoreSchema>;

export const CatalogueSchema = z
  .object({
    store: CatalogueStoreSchema,
    exponent: z.int(),
    publicUrl: z.string().describe('The address in the QR code of the store'),
    itemCount: z.int(),
    categories: z.array(z.object({ name: z.string(), itemCount: z.int() })),
  })
  .meta({ id: 'Catalogue' });

const IndexSchema = z.int().min(0).max(MAX_ITEM_COUNT);

export const ItemPositionSchema = z.object({
  index: IndexSchema.describe('Within the category of the item'),
});

export const CategoryPositionSchema = z.object({ name: shape.categoryName.min(1), index: IndexSchema });

export const CategoryNameSchema = z.object({ name: shape.categoryName.min(1) });

export const CategoryRenameSchema = CategoryNameSchema.extend({ newName: CategoryNameSchema.shape.name });

export const CopyRequestSchema = z.object({
  sourceStoreId: IdSchema,
  updatesExistingItems: z.boolean().default(false),
});

export const SaveCountsSchema = z.object({ createdCount: z.int(), updatedCount: z.int() });

export const VisitRequestSchema = z.object({ qrSlug: createTextSchema(100).min(1) });
