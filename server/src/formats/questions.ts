import { z } from 'zod';
import type { FieldError } from '../http/problem-schema.js';
import { createTextSchema } from '../http/schemas.js';
import { findRequiredViolations } from '../http/violations.js';
import { normalizeIdentifier } from '../text/normalize.js';
import type { Answers } from './rules.js';

export const MAX_QUESTION_COUNT = 10;
const MIN_CHOICE_COUNT = 2;

export const QuestionSchema = z.object({
  text: createTextSchema(160),
  choices: z.array(createTextSchema(80)).max(5),
});

export function findChoiceViolations(choices: string[], path: string): FieldError[] {
  if (choices.length < MIN_CHOICE_COUNT)
    return [{ field: `${path}.choices`, code: 'too_small', limit: MIN_CHOICE_COUNT }];
  const normalizedChoices = choices.map(normalizeIdentifier);
  return normalizedChoices.flatMap((choice, index): FieldError[] => {
    const field = `${path}.choices.${index}`;
    if (choice === '') return [{ field, code: 'required' }];
    return normalizedChoices.indexOf(choice) < index ? [{ field, code: 'duplicate' }] : [];
  });
}

/** Requires at least one question and a text for each, then applies the format's own check to each. */
export function findQuestionViolations<Question extends { text: string }>(
  questions: Question[],
  listPath: string,
  findOwnViolations: (question: Question, path: string, index: number) => FieldError[],
): FieldError[] {
  if (questions.length === 0) return [{ field: listPath, code: 'required' }];
  return questions.flatMap((question, index) => {
    const path = `${listPath}.${index}`;
    return [
      ...findRequiredViolations(`${path}.text`, question.text),
      ...findOwnViolations(question, path, index),
    ];
  });
}

export function isEveryQuestionAnswered(choiceCounts: number[], { choiceIndexes = [] }: Answers): boolean {
  return choiceCounts.every((choiceCount, index) => (choiceIndexes[index] ?? Infinity) < choiceCount);
}
