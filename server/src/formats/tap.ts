import { z } from 'zod';
import { findRangeViolations } from '../http/violations.js';
import type { FormatRules } from './rules.js';

const MAX_TARGET_PER_SECOND = 6;
const MAX_PLAUSIBLE_TAPS_PER_SECOND = 20;

export const TapConfigSchema = z
  .object({ tapTarget: z.int32().nullable().default(null) })
  .meta({ id: 'TapConfig' });

export const TapChallengeSchema = z
  .object({ format: z.literal('tap'), tapTarget: z.int() })
  .meta({ id: 'TapChallenge' });

export const tapRules: FormatRules<z.output<typeof TapConfigSchema>, z.output<typeof TapChallengeSchema>> = {
  odds: 'optional',
  findViolations: ({ tapTarget }, { durationSec }) =>
    findRangeViolations('config.tapTarget', tapTarget, 1, MAX_TARGET_PER_SECOND * durationSec),
  createChallenge: ({ tapTarget }) => ({ format: 'tap', tapTarget: tapTarget ?? 0 }),
  findLossReason({ challenge, answers: { tapCount = 0 }, elapsedSec }) {
    if (tapCount < challenge.tapTarget) return 'target_missed';
    return tapCount > MAX_PLAUSIBLE_TAPS_PER_SECOND * elapsedSec ? 'too_fast' : null;
  },
};
