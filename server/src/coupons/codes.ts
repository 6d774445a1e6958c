import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { isConstraintViolation } from '../database/errors.js';
import { ApiError } from '../http/api-error.js';
import { drawSixDigitCode, type RandomSource } from '../random.js';

export const QR_PAYLOAD_PREFIX = 'perkade:';

const CANDIDATE_COUNT = 16;
/** 128 candidates in all: with 90% of the million codes in use, about one issue in a million fails. */
const MAX_ATTEMPT_COUNT = 8;

export interface CouponCodes {
  /** For `pick_unused_code`. */
  candidates: string[];
  qrPayload: string;
}

/** Every candidate was in use, or a concurrent statement took the one that was picked. */
function isCodeCollision(error: unknown): boolean {
  const isCodeMissing = error instanceof pg.DatabaseError && error.column === 'code6';
  return (
    isCodeMissing || isConstraintViolation(error, 'coupons_active_code_index', 'coupons_brand_code_index')
  );
}

/** Runs a single statement that issues a coupon, and repeats it with new codes after a collision. */
export async function runWithNewCodes<Result>(
  random: RandomSource,
  runStatement: (codes: CouponCodes) => Promise<Result>,
): Promise<Result> {
  for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex++) {
    try {
      return await runStatement({
        candidates: Array.from({ length: CANDIDATE_COUNT }, () => drawSixDigitCode(random)),
        qrPayload: QR_PAYLOAD_PREFIX + randomBytes(16).toString('hex'),
      });
    } catch (error) {
      if (!isCodeCollision(error)) throw error;
    }
  }
  throw new ApiError(
    'coupon_codes_exhausted',
    `None of ${MAX_ATTEMPT_COUNT * CANDIDATE_COUNT} random codes was unused.`,
  );
}
