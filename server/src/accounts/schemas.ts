import { z } from 'zod';
import { MoneySchema } from '../http/schemas.js';
import { UserSchema } from '../users/schemas.js';

export const DeletionPreviewSchema = z
  .object({
    activeCouponCount: z.int(),
    brand: z
      .object({
        name: z.string(),
        customerCouponCount: z.int().describe('Active coupons of other members that deletion voids'),
        unpaidTotals: z.array(MoneySchema).describe('One total per currency. Any entry blocks deletion'),
      })
      .nullable(),
  })
  .meta({ id: 'DeletionPreview' });

export const AccountExportSchema = z
  .object({
    exportedAt: z.date(),
    profile: UserSchema,
    records: z.record(z.string(), z.array(z.unknown())).describe('The rows of each kind of record'),
  })
  .meta({ id: 'AccountExport' });

export type DeletionPreview = z.output<typeof DeletionPreviewSchema>;
