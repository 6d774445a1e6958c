import { z } from 'zod';
import { BrandSchema } from '../brands/schemas.js';
import { RewardSchema } from '../campaigns/reward.js';
import { FormatSchema } from '../formats/formats.js';
import { createPageQuerySchema } from '../http/pagination.js';
import { createTextSchema } from '../http/schemas.js';

const CouponStatusSchema = z
  .enum(['active', 'redeemed', 'expired', 'transferred-out'])
  .meta({ id: 'CouponStatus' });

export type CouponStatus = z.output<typeof CouponStatusSchema>;

export const CouponSchema = z
  .object({
    id: z.string(),
    campaignId: z.string(),
    format: FormatSchema,
    status: CouponStatusSchema,
    code6: z.string(),
    qrPayload: z.string(),
    issuedAt: z.date(),
    expiresAt: z.date(),
    reward: RewardSchema,
    brand: BrandSchema,
    storeNames: z.array(z.string()).describe('Up to ten of the open stores that accept the coupon'),
    storeCount: z.int(),
    isGift: z.boolean().describe('A gift cannot be transferred again'),
    senderHandle: z.string().nullable(),
    recipientHandle: z.string().nullable(),
    redeemedAt: z.date().nullable(),
    redeemedStoreName: z.string().nullable(),
  })
  .meta({ id: 'Coupon' });

export type Coupon = z.output<typeof CouponSchema>;

export const WalletQuerySchema = createPageQuerySchema().extend({ status: CouponStatusSchema.optional() });

export const WalletCursorSchema = z.tuple([z.int(), z.guid()]);

export const TransferRequestSchema = z.object({
  recipient: createTextSchema(254).min(1).describe('An email address or a handle'),
});
