import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { hashWithSecret } from '../auth/hashing.js';
import type { AppContext } from '../context.js';
import { rethrowDatabaseError } from '../database/errors.js';
import { SECOND_MS } from '../time.js';
import { ApiError } from './api-error.js';
import type { ErrorCode } from './error-codes.js';

/** Allows `maxCount` points per subject in each window. Counts are in PostgreSQL, so all processes share them. */
export interface RateLimit {
  name: string;
  maxCount: number;
  windowSec: number;
  /** Defaults to `rate_limited`. */
  errorCode?: ErrorCode;
}

function createLimiter({ pool }: AppContext, limit: RateLimit): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxCount,
    duration: limit.windowSec,
  });
}

/** The subject is a user id, an email address or an IP address, so it is stored only as a keyed hash. */
function createKey({ config }: AppContext, subject: string): string {
  return hashWithSecret(config.APP_SECRET, 'rate-limit', subject).toString('base64url');
}

function createLimitError(limit: RateLimit, state: RateLimiterRes): ApiError {
  return new ApiError(
    limit.errorCode ?? 'rate_limited',
    `The rate limit ${limit.name} allows ${limit.maxCount} in ${limit.windowSec} seconds.`,
    { limit: limit.maxCount, retryAfterSec: Math.ceil(state.msBeforeNext / SECOND_MS) },
  );
}

/** Counts `pointCount` against the limit, and throws when that exceeds it. */
export async function consumeRateLimit(
  context: AppContext,
  limit: RateLimit,
  subject: string,
  pointCount = 1,
): Promise<void> {
  await createLimiter(context, limit)
    .consume(createKey(context, subject), pointCount)
    .catch((rejection: unknown) => {
      if (rejection instanceof RateLimiterRes) throw createLimitError(limit, rejection);
      rethrowDatabaseError(rejection);
    });
}

/** Returns one point, for an attempt that failed through no fault of the caller. */
export async function refundRateLimit(context: AppContext, limit: RateLimit, subject: string): Promise<void> {
  await createLimiter(context, limit).reward(createKey(context, subject)).catch(rethrowDatabaseError);
}

/** Throws when the limit is used up, without counting. For limits that count only failed attempts. */
export async function assertRateLimitAvailable(
  context: AppContext,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const state = await createLimiter(context, limit)
    .get(createKey(context, subject))
    .catch(rethrowDatabaseError);
  if (state && state.remainingPoints === 0) throw createLimitError(limit, state);
}
