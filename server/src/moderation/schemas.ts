import { z } from 'zod';
import { createTextSchema } from '../http/schemas.js';

export const ReportSchema = z.object({
  reason: z
    .enum(['misleading', 'not_honoured', 'offensive', 'illegal', 'other'])
    .meta({ id: 'ReportReason' }),
  comment: createTextSchema(1000).default(''),
});

export type Report = z.output<typeof ReportSchema>;
