import { z } from 'zod';
import { FortuneChallengeSchema, FortuneConfigSchema, fortuneRules } from './fortune.js';
import { MarketChallengeSchema, MarketConfigSchema, marketRules } from './market.js';
import { PuzzleChallengeSchema, PuzzleConfigSchema, puzzleRules } from './puzzle.js';
import { QuizChallengeSchema, QuizConfigSchema, quizRules } from './quiz.js';
import { RevealChallengeSchema, RevealConfigSchema, revealRules } from './reveal.js';
import type { FormatRules } from './rules.js';
import { SocialChallengeSchema, SocialConfigSchema, socialRules } from './social.js';
import { SurveyChallengeSchema, SurveyConfigSchema, surveyRules } from './survey.js';
import { TapChallengeSchema, TapConfigSchema, tapRules } from './tap.js';
import { WatchChallengeSchema, WatchConfigSchema, watchRules } from './watch.js';

export const FormatSchema = z
  .enum(['fortune', 'reveal', 'tap', 'watch', 'quiz', 'survey', 'social', 'market', 'puzzle'])
  .meta({ id: 'Format' });

export type Format = z.output<typeof FormatSchema>;

/** What the partner sets up. It holds answers and secret codes, so no buyer response may include it. */
export const FormatSettingsSchema = z
  .discriminatedUnion('format', [
    z.object({ format: z.literal('fortune'), config: FortuneConfigSchema }),
    z.object({ format: z.literal('reveal'), config: RevealConfigSchema }),
    z.object({ format: z.literal('tap'), config: TapConfigSchema }),
    z.object({ format: z.literal('watch'), config: WatchConfigSchema }),
    z.object({ format: z.literal('quiz'), config: QuizConfigSchema }),
    z.object({ format: z.literal('survey'), config: SurveyConfigSchema }),
    z.object({ format: z.literal('social'), config: SocialConfigSchema }),
    z.object({ format: z.literal('market'), config: MarketConfigSchema }),
    z.object({ format: z.literal('puzzle'), config: PuzzleConfigSchema }),
  ])
  .meta({ id: 'FormatSettings' });

export type FormatSettings = z.output<typeof FormatSettingsSchema>;

/** What the player of a format needs. */
export const ChallengeSchema = z
  .discriminatedUnion('format', [
    FortuneChallengeSchema,
    RevealChallengeSchema,
    TapChallengeSchema,
    WatchChallengeSchema,
    QuizChallengeSchema,
    SurveyChallengeSchema,
    SocialChallengeSchema,
    MarketChallengeSchema,
    PuzzleChallengeSchema,
  ])
  .meta({ id: 'Challenge' });

export type Challenge = z.output<typeof ChallengeSchema>;

export const FORMAT_RULES: Record<Format, FormatRules<FormatSettings['config'], Challenge>> = {
  fortune: fortuneRules,
  reveal: revealRules,
  tap: tapRules,
  watch: watchRules,
  quiz: quizRules,
  survey: surveyRules,
  social: socialRules,
  market: marketRules,
  puzzle: puzzleRules,
};
