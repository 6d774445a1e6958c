import { ApiError } from '../http/api-error.js';
import type { Coupon } from './schemas.js';

type CouponState = Pick<Coupon, 'id' | 'status' | 'expiresAt' | 'redeemedAt' | 'redeemedStoreName'>;

/** Throws the precise refusal for a coupon that can be neither redeemed nor transferred. */
export function assertCouponActive({
  id,
  status,
  expiresAt,
  redeemedAt,
  redeemedStoreName,
}: CouponState): void {
  switch (status) {
    case 'active':
      return;
    case 'redeemed':
      throw new ApiError('already_redeemed', `Coupon ${id} is already redeemed.`, {
        redeemedAt: redeemedAt ?? undefined,
        storeName: redeemedStoreName ?? undefined,
      });
    case 'expired':
      throw new ApiError('expired', `Coupon ${id} expired at ${expiresAt.toISOString()}.`, { expiresAt });
    case 'transferred-out':
      throw new ApiError('transferred', `Coupon ${id} was transferred and its codes were replaced.`);
  }
}

export function createKeyReuseError(): ApiError {
  return new ApiError(
    'idempotency_key_reused',
    'The Idempotency-Key was already used for a different request.',
  );
}
