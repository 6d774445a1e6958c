import { z } from 'zod';
import { RewardSchema } from '../campaigns/reward.js';
import { IdSchema } from '../http/schemas.js';
import { normalizeCode } from '../text/normalize.js';

export const CounterRequestSchema = z.object({
  storeId: IdSchema,
  code: z.string().max(5000).overwrite(normalizeCode).min(1).describe('The 6 digits or the QR payload'),
});

/** What staff see of a coupon: the reward and its terms, never the holder. */
export const CounterCouponSchema = z
  .object({ code6: z.string(), reward: RewardSchema, expiresAt: z.date() })
  .meta({ id: 'CounterCoupon' });

export const RedemptionSchema = z
  .object({
    id: z.string(),
    storeId: z.string(),
    code6: z.string(),
    reward: RewardSchema,
    redeemedAt: z.date(),
    undoableUntil: z.date(),
    undoneAt: z.date().nullable(),
  })
  .meta({ id: 'Redemption' });

export type Redemption = z.output<typeof RedemptionSchema>;
