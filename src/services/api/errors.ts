import { i18n } from '../../i18n';
import { NAMESPACES } from '../../i18n/resources';
import { formatNumber } from '../../utils/numbers';
import type { Schemas } from './types';

export type FieldProblem = Schemas['FieldError'];

/** An `application/problem+json` body. When no response arrived, `status` is 0 and `code` is the client's own. */
export type Problem = Omit<Schemas['Problem'], 'code'> & { code: string };

export class ApiError extends Error {
  readonly problem: Problem;
  readonly status: number;
  readonly code: string;

  constructor(problem: Problem) {
    super(`${problem.code}: ${problem.detail}`);
    this.name = 'ApiError';
    this.problem = problem;
    this.status = problem.status;
    this.code = problem.code;
  }
}

/** Narrows `error` to an ApiError, and to one of `codes` if any are given. */
export function isApiError(error: unknown, ...codes: string[]): error is ApiError {
  return error instanceof ApiError && (codes.length === 0 || codes.includes(error.code));
}

/** True when no response arrived (`offline`, `unreachable`, `timeout`), so the request may or may not have run. */
export function isConnectionError(error: unknown): boolean {
  return isApiError(error) && error.status === 0;
}

/** Each feature keeps the messages for its own codes, so `key` is looked up in every namespace. */
function findMessage(key: string, values: Record<string, unknown>): string | undefined {
  const { limit, retryAfterSec } = values;
  // The limit selects the plural form of a message that has one.
  const count = typeof limit === 'number' ? limit : undefined;
  const namespace = NAMESPACES.find((ns) => i18n.exists(key, { ns, count }));
  const replace = {
    ...values,
    count,
    limit: count === undefined ? undefined : formatNumber(count),
    retryAfterMin: typeof retryAfterSec === 'number' ? Math.ceil(retryAfterSec / 60) : undefined,
  };
  return namespace && i18n.t(`${namespace}:${key}`, { defaultValue: key, count, replace });
}

/** The translation of `errors.<code>` for any error that has a `code`. A problem's extras fill its placeholders. */
export function getErrorMessage(error: unknown): string {
  const code = error instanceof Error && 'code' in error ? String(error.code) : 'unknown';
  return findMessage(`errors.${code}`, isApiError(error) ? error.problem : {}) ?? i18n.t('errors.unknown');
}

/** The translation of `fieldErrors.<code>`, for server errors and for a form's own rules. */
export function getFieldErrorMessage(code: string, limit?: number): string {
  return findMessage(`fieldErrors.${code}`, { limit }) ?? i18n.t('fieldErrors.invalid');
}
