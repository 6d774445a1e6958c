import { ERROR_STATUSES, type ErrorCode } from './error-codes.js';
import type { Problem } from './problem-schema.js';

type ProblemExtras = Omit<Problem, 'status' | 'code' | 'detail'>;

/** An expected refusal. The app translates `code`; `detail` is technical and is never shown to users. */
export class ApiError extends Error {
  override name = 'ApiError';
  readonly problem: Problem;

  constructor(code: ErrorCode, detail: string, extras: ProblemExtras = {}) {
    super(detail);
    this.problem = { status: ERROR_STATUSES[code], code, detail, ...extras };
  }
}
