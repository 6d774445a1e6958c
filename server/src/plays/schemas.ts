import { z } from 'zod';
import { CouponSchema } from '../coupons/schemas.js';
import { OfferSchema } from '../feed/schemas.js';
import { ChallengeSchema } from '../formats/formats.js';
import { AnswersSchema, LossReasonSchema } from '../formats/rules.js';
import { allowNull } from '../http/schemas.js';

const PlayResultSchema = z.enum(['won', 'lost', 'abandoned']).meta({ id: 'PlayResult' });

export type PlayResult = z.output<typeof PlayResultSchema>;

export const PlayOutcomeSchema = z
  .object({
    id: z.string(),
    result: PlayResultSchema,
    lossReason: allowNull(LossReasonSchema),
    coupon: allowNull(CouponSchema),
    nextPlayAt: z.date().nullable().describe('Null when the play cost no cooldown'),
  })
  .meta({ id: 'PlayOutcome' });

export type PlayOutcome = z.output<typeof PlayOutcomeSchema>;

export const PlaySchema = z
  .object({
    ...PlayOutcomeSchema.shape,
    result: allowNull(PlayResultSchema).describe('Null while the play is open'),
    campaignId: z.string(),
    challenge: allowNull(ChallengeSchema).describe('Null once the play has a result'),
    remainingAttemptCount: z.int().describe('Tries left at a secret code'),
    startedAt: z.date(),
    deadlineAt: z.date().describe('The end of the countdown plus 20 s for the network'),
    remainingMs: z.int().describe("What is left of the countdown, so that the phone's clock does not matter"),
  })
  .meta({ id: 'Play' });

export type Play = z.output<typeof PlaySchema>;

export const FinishRequestSchema = z.object({ answers: AnswersSchema.default({}) });

export const PreviewSchema = z
  .object({ offer: OfferSchema, challenge: ChallengeSchema })
  .meta({ id: 'Preview' });

export const PreviewFinishRequestSchema = z.object({
  challenge: ChallengeSchema,
  answers: AnswersSchema,
  elapsedSec: z.number().min(0),
});

export const PreviewOutcomeSchema = PlayOutcomeSchema.pick({ result: true, lossReason: true }).meta({
  id: 'PreviewOutcome',
});
