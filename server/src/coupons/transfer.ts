import type { AppContext } from '../context.js';
import { isConstraintViolation } from '../database/errors.js';
import type { Database } from '../database/query.js';
import { ApiError } from '../http/api-error.js';
import { consumeRateLimit, refundRateLimit, type RateLimit } from '../http/rate-limit.js';
import { findUserByEmail, findUserByHandle } from '../users/queries.js';
import { normalizeHandle } from '../users/schemas.js';
import { runWithNewCodes } from './codes.js';
import { findHeldCoupon, findTransferByKey, transferCouponRow } from './queries.js';
import { assertCouponActive, createKeyReuseError } from './refusals.js';
import type { Coupon } from './schemas.js';

const FAILED_RECIPIENT_LOOKUPS: RateLimit = {
  name: 'failed_recipient_lookups',
  maxCount: 10,
  windowSec: 3600,
};

interface TransferRequest {
  couponId: string;
  senderId: string;
  recipient: string;
  idempotencyKey: string | null;
}

export async function getHeldCoupon(
  database: Database,
  couponId: string,
  holderId: string,
  now: Date,
): Promise<Coupon> {
  const coupon = await findHeldCoupon(database, couponId, holderId, now);
  if (!coupon) throw new ApiError('coupon_not_found', `The caller holds no coupon ${couponId}.`);
  return coupon;
}

/** Each lookup is counted first and refunded on success, so that parallel guesses cannot exceed the limit. */
async function getRecipientId(
  context: AppContext,
  { senderId, recipient }: TransferRequest,
): Promise<string> {
  await consumeRateLimit(context, FAILED_RECIPIENT_LOOKUPS, senderId);
  const identifier = normalizeHandle(recipient);
  const findUser = identifier.includes('@') ? findUserByEmail : findUserByHandle;
  const user = await findUser(context.pool, identifier);
  if (!user)
    throw new ApiError('recipient_not_found', 'No account has the email address or handle in recipient.');
  await refundRateLimit(context, FAILED_RECIPIENT_LOOKUPS, senderId);
  if (user.id === senderId)
    throw new ApiError('recipient_is_holder', 'The recipient already holds the coupon.');
  return user.id;
}

async function isReplay(
  database: Database,
  { couponId, senderId, idempotencyKey }: TransferRequest,
): Promise<boolean> {
  const transfer = idempotencyKey && (await findTransferByKey(database, senderId, idempotencyKey));
  if (transfer && transfer.fromCouponId !== couponId) throw createKeyReuseError();
  return Boolean(transfer);
}

/** Returns the sender's coupon, now transferred. The recipient's new codes never reach the sender. */
export async function transferCoupon(
  context: AppContext,
  request: TransferRequest,
  now: Date,
): Promise<Coupon> {
  const { pool, random } = context;
  const coupon = await getHeldCoupon(pool, request.couponId, request.senderId, now);

  if (coupon.status === 'active') {
    if (coupon.isGift)
      throw new ApiError('gift_not_transferable', `Coupon ${coupon.id} was already transferred once.`);
    const transfer = { ...request, recipientId: await getRecipientId(context, request) };
    const isTransferred = await runWithNewCodes(random, (codes) =>
      transferCouponRow(pool, transfer, codes, now),
    ).catch((error: unknown) => {
      throw isConstraintViolation(error, 'transfers_idempotency_key') ? createKeyReuseError() : error;
    });
    // Without a transfer, a concurrent request changed the coupon; the repeated call reports its new status.
    return isTransferred
      ? getHeldCoupon(pool, coupon.id, request.senderId, now)
      : transferCoupon(context, request, now);
  }

  if (!(await isReplay(pool, request))) assertCouponActive(coupon);
  return coupon;
}
