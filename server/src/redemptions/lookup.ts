import type { AppContext } from '../context.js';
import { QR_PAYLOAD_PREFIX } from '../coupons/codes.js';
import { assertCouponActive } from '../coupons/refusals.js';
import type { Database } from '../database/query.js';
import { ApiError } from '../http/api-error.js';
import { assertRateLimitAvailable, consumeRateLimit, type RateLimit } from '../http/rate-limit.js';
import {
  findCouponByDigits,
  findCouponByPayload,
  listValidStoreNames,
  type CounterCouponRow,
} from './queries.js';

const UNKNOWN_TYPED_CODES: RateLimit = {
  name: 'unknown_typed_codes',
  maxCount: 10,
  windowSec: 600,
  errorCode: 'typed_entry_paused',
};

const QR_PAYLOAD_PATTERN = new RegExp(`^${QR_PAYLOAD_PREFIX}[0-9a-f]{32}$`);

export interface CounterRequest {
  storeId: string;
  staffId: string;
  code: string;
}

/** Six digits can be guessed, so unknown ones are rate-limited. A 128-bit QR payload cannot. */
async function findCounterCoupon(context: AppContext, { storeId, staffId, code }: CounterRequest, now: Date) {
  if (QR_PAYLOAD_PATTERN.test(code)) return findCouponByPayload(context.pool, storeId, code, now);
  if (!/^\d{6}$/.test(code)) return null;

  const coupon = await findCouponByDigits(context.pool, storeId, code, now);
  // The limit is read after the lookup. Before it, every guess of a parallel burst would pass while none is counted.
  if (coupon) await assertRateLimitAvailable(context, UNKNOWN_TYPED_CODES, staffId);
  else await consumeRateLimit(context, UNKNOWN_TYPED_CODES, staffId);
  return coupon;
}

export async function getCounterCoupon(
  context: AppContext,
  request: CounterRequest,
  now: Date,
): Promise<CounterCouponRow> {
  const coupon = await findCounterCoupon(context, request, now);
  if (!coupon)
    throw new ApiError(
      'coupon_not_found',
      `The brand of store ${request.storeId} has no coupon with this code.`,
    );
  return coupon;
}

export async function assertRedeemable(database: Database, coupon: CounterCouponRow): Promise<void> {
  assertCouponActive(coupon);
  if (!coupon.isValidAtStore) {
    throw new ApiError('wrong_store', `The campaign of coupon ${coupon.id} does not include this store.`, {
      validStoreNames: await listValidStoreNames(database, coupon.campaignId),
    });
  }
}
