import { z } from 'zod';
import type { Database } from '../database/query.js';
import type { FieldError } from '../http/problem-schema.js';
import type { RandomSource } from '../random.js';

export const LossReasonSchema = z
  .enum([
    'draw_lost',
    'sold_out',
    'campaign_ended',
    'deadline_passed',
    'incomplete',
    'too_few_correct',
    'target_missed',
    'too_fast',
    'wrong_code',
    'unsolved',
  ])
  .meta({ id: 'LossReason' });

export type LossReason = z.output<typeof LossReasonSchema>;

export const AnswersSchema = z
  .object({
    choiceIndexes: z
      .array(z.int().min(0).max(9).nullable())
      .max(20)
      .describe('Quiz, Survey and Watch; a rating of 1 to 5 is the index 0 to 4'),
    tapCount: z.int().min(0).max(100_000).describe('Tap'),
    code: z
      .string()
      .max(200)
      .regex(/^[^\0]*$/)
      .describe('Social'),
    itemIds: z.array(z.guid()).max(100).describe('Market'),
    swaps: z
      .array(z.array(z.int().min(0).max(8)).min(2).max(2))
      .max(1000)
      .describe('Puzzle: pairs of board indexes, in order'),
  })
  .partial()
  .meta({ id: 'Answers' });

export type Answers = z.output<typeof AnswersSchema>;

/** The parts of a campaign, other than its format's `config`, that a format can depend on. */
interface CampaignFacts {
  database: Database;
  campaignId: string;
  durationSec: number;
  mediaUrl: string | null;
}

/** The server side of one moment format. */
export interface FormatRules<Config, Challenge> {
  /** `chosen`: the partner must set the odds. `optional`: they default to 1. `fixed`: they are always 1. */
  odds: 'chosen' | 'optional' | 'fixed';
  /** Returns every reason why `config` cannot be published. */
  findViolations(config: Config, campaign: CampaignFacts): FieldError[] | Promise<FieldError[]>;
  /** Returns what the buyer's phone receives. It must hold no answer. */
  createChallenge(
    config: Config,
    campaign: CampaignFacts,
    random: RandomSource,
  ): Challenge | Promise<Challenge>;
  /** Returns null when `answers` meet the format's condition. */
  findLossReason(play: {
    config: Config;
    challenge: Challenge;
    answers: Answers;
    elapsedSec: number;
  }): LossReason | null;
}
