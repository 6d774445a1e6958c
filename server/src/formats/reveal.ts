import { z } from 'zod';
import type { FormatRules } from './rules.js';

export const RevealConfigSchema = z.object({});

export const RevealChallengeSchema = z
  .object({ format: z.literal('reveal') })
  .meta({ id: 'RevealChallenge' });

/** The draw alone decides. The app requests the outcome before the foil uncovers it. */
export const revealRules: FormatRules<
  z.output<typeof RevealConfigSchema>,
  z.output<typeof RevealChallengeSchema>
> = {
  odds: 'chosen',
  findViolations: () => [],
  createChallenge: () => ({ format: 'reveal' }),
  findLossReason: () => null,
};
