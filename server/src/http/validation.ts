import type { z } from 'zod';
import { ApiError } from './api-error.js';
import type { FieldError } from './problem-schema.js';

function createFieldError(issue: z.core.$ZodIssue, rootFieldName: string): FieldError {
  const field = issue.path.join('.') || rootFieldName;
  const hasLength = 'origin' in issue && issue.origin === 'string';
  switch (issue.code) {
    case 'too_small':
      if (hasLength && issue.minimum === 1) return { field, code: 'required' };
      return { field, code: hasLength ? 'too_short' : 'too_small', limit: Number(issue.minimum) };
    case 'too_big':
      return { field, code: hasLength ? 'too_long' : 'too_large', limit: Number(issue.maximum) };
    case 'invalid_type':
      return { field, code: issue.input === undefined || issue.input === null ? 'required' : 'invalid' };
    default:
      return { field, code: 'invalid' };
  }
}

const MAX_REPORTED_ERROR_COUNT = 100;

export function createValidationError(errors: FieldError[]): ApiError {
  const reportedErrors = errors.slice(0, MAX_REPORTED_ERROR_COUNT);
  const summary = reportedErrors.map(({ field, code }) => `${field} (${code})`).join(', ');
  return new ApiError('validation_failed', `Invalid fields: ${summary}.`, { errors: reportedErrors });
}

/** Parses request input, or throws `validation_failed`. `rootFieldName` names an error in `input` as a whole. */
export function parseInput<Output>(
  schema: z.ZodType<Output>,
  input: unknown,
  rootFieldName = 'body',
): Output {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return result.data;
  throw createValidationError(result.error.issues.map((issue) => createFieldError(issue, rootFieldName)));
}

export function assertNoViolations(violations: FieldError[]): void {
  if (violations.length > 0) throw createValidationError(violations);
}
