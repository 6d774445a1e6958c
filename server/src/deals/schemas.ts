import { z } from 'zod';
import { RewardSchema } from '../campaigns/reward.js';
import { allowNull, MoneySchema, PositionQuerySchema } from '../http/schemas.js';
import { ListProductSchema } from '../list/schemas.js';
import { PACK_UNITS } from './pack-size.js';

export const DealQuerySchema = PositionQuerySchema.partial();

const DistanceSchema = z.int().nullable().describe('Null when the request has no position');

const OfferLineSchema = z.object({
  name: z.string(),
  product: ListProductSchema,
  packCount: z.int().describe('The packs that cover the quantity on the list'),
  subtotal: MoneySchema,
});

const DealSchema = OfferLineSchema.extend({
  distanceMeters: DistanceSchema,
  priceUpdatedAt: z.date(),
  reward: allowNull(RewardSchema).describe('The coupon that was applied'),
  total: MoneySchema,
  unitPrice: z
    .object({ price: MoneySchema, unit: z.enum(PACK_UNITS) })
    .nullable()
    .describe('After the coupon, for 1,000 grams, 1,000 millilitres or one piece'),
  comparableTotal: MoneySchema.describe('`total` scaled to the amount on the list; the sort key'),
  savings: MoneySchema.describe('Against the highest `comparableTotal`'),
}).meta({ id: 'Deal' });

export const ItemDealsSchema = z
  .object({
    deals: z.array(DealSchema).describe('The 50 cheapest'),
    storeCount: z.int(),
    maxDistanceMeters: DistanceSchema,
  })
  .meta({ id: 'ItemDeals' });

const PurchasePlanSchema = z
  .object({
    total: MoneySchema,
    baskets: z.array(
      z.object({
        distanceMeters: DistanceSchema,
        lines: z.array(OfferLineSchema.extend({ itemId: z.string() })),
        discounts: z.array(z.object({ couponId: z.string(), reward: RewardSchema, amount: MoneySchema })),
        total: MoneySchema,
      }),
    ),
    missingItems: z.array(z.object({ id: z.string(), name: z.string() })),
  })
  .meta({ id: 'PurchasePlan' });

export const ListComparisonSchema = z.object({
  plans: z
    .object({ singleStore: PurchasePlanSchema, perItem: PurchasePlanSchema })
    .nullable()
    .describe('Null when no compared store sells any unchecked entry'),
});
