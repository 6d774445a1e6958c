import { z } from 'zod';
import {
  findChoiceViolations,
  findQuestionViolations,
  isEveryQuestionAnswered,
  MAX_QUESTION_COUNT,
  QuestionSchema,
} from './questions.js';
import type { FormatRules } from './rules.js';

const RATING_STEP_COUNT = 5;

const SurveyQuestionSchema = QuestionSchema.extend({
  kind: z.enum(['choice', 'rating']).describe('A rating has five steps and ignores choices'),
}).meta({ id: 'SurveyQuestion' });

export const SurveyConfigSchema = z
  .object({ questions: z.array(SurveyQuestionSchema).max(MAX_QUESTION_COUNT).default([]) })
  .meta({ id: 'SurveyConfig' });

export const SurveyChallengeSchema = z
  .object({ format: z.literal('survey'), questions: z.array(SurveyQuestionSchema) })
  .meta({ id: 'SurveyChallenge' });

export function countSurveyChoices({ kind, choices }: z.output<typeof SurveyQuestionSchema>): number {
  return kind === 'rating' ? RATING_STEP_COUNT : choices.length;
}

export const surveyRules: FormatRules<
  z.output<typeof SurveyConfigSchema>,
  z.output<typeof SurveyChallengeSchema>
> = {
  odds: 'fixed',
  findViolations: ({ questions }) =>
    findQuestionViolations(questions, 'config.questions', ({ kind, choices }, path) =>
      kind === 'choice' ? findChoiceViolations(choices, path) : [],
    ),
  createChallenge: ({ questions }) => ({ format: 'survey', questions }),
  findLossReason: ({ config, answers }) =>
    isEveryQuestionAnswered(config.questions.map(countSurveyChoices), answers) ? null : 'incomplete',
};
