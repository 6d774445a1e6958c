import type { FieldError } from './problem-schema.js';

/** Checks that a number is present and within the inclusive range. */
export function findRangeViolations(
  field: string,
  value: number | null,
  minimum: number,
  maximum: number,
): FieldError[] {
  if (value === null) return [{ field, code: 'required' }];
  if (value < minimum) return [{ field, code: 'too_small', limit: minimum }];
  if (value > maximum) return [{ field, code: 'too_large', limit: maximum }];
  return [];
}

export function findRequiredViolations(field: string, value: unknown): FieldError[] {
  return value ? [] : [{ field, code: 'required' }];
}
