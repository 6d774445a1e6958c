import { z } from 'zod';
import { ERROR_CODES } from './error-codes.js';

const FieldErrorSchema = z
  .object({
    field: z.string().describe('Dotted path, such as config.questions.0.text'),
    code: z
      .enum([
        'required',
        'invalid',
        'too_small',
        'too_large',
        'too_short',
        'too_long',
        'taken',
        'duplicate',
        'in_the_past',
        'before_start',
        'mixed_currencies',
        'too_many_decimals',
      ])
      .meta({ id: 'FieldErrorCode' }),
    limit: z.number().optional(),
  })
  .meta({ id: 'FieldError' });

export type FieldError = z.output<typeof FieldErrorSchema>;

export const ProblemSchema = z
  .object({
    status: z.int(),
    code: z.enum(ERROR_CODES).meta({ id: 'ErrorCode' }),
    detail: z.string(),
    errors: z.array(FieldErrorSchema).optional(),
    limit: z
      .number()
      .optional()
      .describe('The limit that the request exceeded, in the unit that the code implies'),
    retryAfterSec: z.int().optional(),
    remainingAttemptCount: z.int().optional(),
    nextPlayAt: z.date().optional(),
    playId: z.uuid().optional(),
    redeemedAt: z.date().optional(),
    expiresAt: z.date().optional(),
    storeName: z.string().optional(),
    validStoreNames: z.array(z.string()).optional(),
  })
  .meta({ id: 'Problem' });

export type Problem = z.output<typeof ProblemSchema>;
