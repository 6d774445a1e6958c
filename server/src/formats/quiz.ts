import { z } from 'zod';
import { findRequiredViolations } from '../http/violations.js';
import {
  findChoiceViolations,
  findQuestionViolations,
  MAX_QUESTION_COUNT,
  QuestionSchema,
} from './questions.js';
import type { FormatRules } from './rules.js';

const MIN_CORRECT_PERCENT = 80;

const QuizQuestionSchema = QuestionSchema.extend({ correctIndex: z.int32().nullable() }).meta({
  id: 'QuizQuestion',
});

export const QuizConfigSchema = z
  .object({ questions: z.array(QuizQuestionSchema).max(MAX_QUESTION_COUNT).default([]) })
  .meta({ id: 'QuizConfig' });

export const QuizChallengeSchema = z
  .object({ format: z.literal('quiz'), questions: z.array(QuestionSchema), requiredCorrectCount: z.int() })
  .meta({ id: 'QuizChallenge' });

export const quizRules: FormatRules<
  z.output<typeof QuizConfigSchema>,
  z.output<typeof QuizChallengeSchema>
> = {
  odds: 'optional',
  findViolations: ({ questions }) =>
    findQuestionViolations(questions, 'config.questions', ({ choices, correctIndex }, path) => [
      ...findChoiceViolations(choices, path),
      ...findRequiredViolations(`${path}.correctIndex`, correctIndex !== null && correctIndex in choices),
    ]),
  createChallenge: ({ questions }) => ({
    format: 'quiz',
    questions: questions.map(({ text, choices }) => ({ text, choices })),
    requiredCorrectCount: Math.ceil((questions.length * MIN_CORRECT_PERCENT) / 100),
  }),
  findLossReason({ config, challenge, answers: { choiceIndexes = [] } }) {
    const correctQuestions = config.questions.filter(
      ({ correctIndex }, index) => choiceIndexes[index] === correctIndex,
    );
    return correctQuestions.length >= challenge.requiredCorrectCount ? null : 'too_few_correct';
  },
};
