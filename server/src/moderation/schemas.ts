import { z } from 'zod';
import { CategorySchema, createTextSchema } from '../http/schemas.js';

export const ReportSchema = z.object({
  reason: z
    .enum(['misleading', 'not_honoured', 'offensive', 'illegal', 'other'])
    .meta({ id: 'ReportReason' }),
  comment: createTextSchema(1000).default(''),
});

export const HiddenBrandSchema = z
  .object({ id: z.string(), name: z.string(), category: CategorySchema, logoUrl: z.string().nullable() })
  .meta({ id: 'HiddenBrand' });

export type Report = z.output<typeof ReportSchema>;
export type HiddenBrand = z.output<typeof HiddenBrandSchema>;
