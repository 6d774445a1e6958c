import { z } from 'zod';
import { findRangeViolations, findRequiredViolations } from '../http/violations.js';
import { VideoUrlSchema } from '../media/schemas.js';
import {
  findChoiceViolations,
  findQuestionViolations,
  isEveryQuestionAnswered,
  QuestionSchema,
} from './questions.js';
import type { FormatRules } from './rules.js';

/** The video pauses at a checkpoint while the countdown runs, so each one needs time to be answered. */
const ANSWER_TIME_SEC = 5;

const CheckpointSchema = QuestionSchema.extend({ atSec: z.int32() }).meta({ id: 'WatchCheckpoint' });

export const WatchConfigSchema = z
  .object({
    videoUrl: VideoUrlSchema.nullable().default(null),
    checkpoints: z.array(CheckpointSchema).max(5).default([]),
  })
  .meta({ id: 'WatchConfig' });

export const WatchChallengeSchema = z
  .object({ format: z.literal('watch'), videoUrl: z.string(), checkpoints: z.array(CheckpointSchema) })
  .meta({ id: 'WatchChallenge' });

export const watchRules: FormatRules<
  z.output<typeof WatchConfigSchema>,
  z.output<typeof WatchChallengeSchema>
> = {
  odds: 'fixed',
  findViolations({ videoUrl, checkpoints }, { durationSec }) {
    const latestSec = durationSec - ANSWER_TIME_SEC * checkpoints.length;
    return [
      ...findRequiredViolations('config.videoUrl', videoUrl),
      ...findQuestionViolations(checkpoints, 'config.checkpoints', ({ atSec, choices }, path, index) => [
        ...findRangeViolations(`${path}.atSec`, atSec, (checkpoints[index - 1]?.atSec ?? 0) + 1, latestSec),
        ...findChoiceViolations(choices, path),
      ]),
    ];
  },
  createChallenge: ({ videoUrl, checkpoints }) => ({
    format: 'watch',
    videoUrl: videoUrl ?? '',
    checkpoints,
  }),
  findLossReason({ config: { checkpoints }, answers, elapsedSec }) {
    if (
      !isEveryQuestionAnswered(
        checkpoints.map(({ choices }) => choices.length),
        answers,
      )
    )
      return 'incomplete';
    return checkpoints.some(({ atSec }) => elapsedSec < atSec) ? 'too_fast' : null;
  },
};
