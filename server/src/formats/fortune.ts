import { z } from 'zod';
import type { FormatRules } from './rules.js';

export const FortuneConfigSchema = z.object({});

export const FortuneChallengeSchema = z
  .object({ format: z.literal('fortune') })
  .meta({ id: 'FortuneChallenge' });

/** The draw alone decides. The app requests the outcome before the wheel stops. */
export const fortuneRules: FormatRules<
  z.output<typeof FortuneConfigSchema>,
  z.output<typeof FortuneChallengeSchema>
> = {
  odds: 'chosen',
  findViolations: () => [],
  createChallenge: () => ({ format: 'fortune' }),
  findLossReason: () => null,
};
