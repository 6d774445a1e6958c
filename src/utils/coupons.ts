import type { Schemas } from '../services/api';
import { isolateLeftToRight } from './text';

type Coupon = Schemas['Coupon'];

/** The stored status can be days old, so expiry is judged against `now`. */
export function getCouponStatus({ status, expiresAt }: Coupon, now: number): Coupon['status'] {
  return status === 'active' && Date.parse(expiresAt) <= now ? 'expired' : status;
}

/** "048 213", never split across lines. Without isolation, a right-to-left line would show the two groups swapped. */
export function formatCouponCode(code6: string): string {
  return isolateLeftToRight(`${code6.slice(0, 3)}\u00a0${code6.slice(3)}`);
}

export function formatHandle(handle: string): string {
  return isolateLeftToRight(`@${handle}`);
}
