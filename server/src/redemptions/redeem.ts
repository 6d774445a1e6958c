import { getRedemptionFee } from '../billing/fees.js';
import { createReward } from '../campaigns/reward.js';
import type { AppContext } from '../context.js';
import { runWithNewCodes } from '../coupons/codes.js';
import { createKeyReuseError } from '../coupons/refusals.js';
import { isConstraintViolation } from '../database/errors.js';
import type { Database } from '../database/query.js';
import { ApiError } from '../http/api-error.js';
import { addMilliseconds, MINUTE_MS } from '../time.js';
import { assertRedeemable, getCounterCoupon, type CounterRequest } from './lookup.js';
import {
  findRedemptionByKey,
  findStoreRedemption,
  insertRedemption,
  markRedemptionUndone,
  type RedemptionRow,
} from './queries.js';
import type { Redemption } from './schemas.js';

export const UNDO_WINDOW_MS = 5 * MINUTE_MS;

type RedemptionRequest = CounterRequest & { idempotencyKey: string | null };

export function createRedemption(row: RedemptionRow): Redemption {
  return {
    ...row,
    reward: createReward(row.reward, row.currency),
    undoableUntil: addMilliseconds(row.redeemedAt, UNDO_WINDOW_MS),
  };
}

/** The key is stored on the redemption itself, so the two cannot disagree after a crash. */
async function findReplay(
  database: Database,
  request: RedemptionRequest,
  couponId: string,
): Promise<Redemption | null> {
  if (request.idempotencyKey === null) return null;
  const row = await findRedemptionByKey(database, request.staffId, request.idempotencyKey);
  if (row && (row.couponId !== couponId || row.storeId !== request.storeId)) throw createKeyReuseError();
  return row && createRedemption(row);
}

export async function redeemCoupon(
  context: AppContext,
  request: RedemptionRequest,
  now: Date,
): Promise<Redemption> {
  const { pool, config } = context;
  const coupon = await getCounterCoupon(context, request, now);

  if (coupon.status === 'active' && coupon.isValidAtStore) {
    const fee = getRedemptionFee(config.REDEMPTION_FEES, coupon.currency);
    const inserted = await insertRedemption(pool, { ...request, couponId: coupon.id, fee }, now).catch(
      (error: unknown) => {
        if (isConstraintViolation(error, 'redemptions_idempotency_key')) return null;
        throw error;
      },
    );
    if (inserted) {
      const { storeId } = request;
      return createRedemption({
        ...coupon,
        id: inserted.id,
        couponId: coupon.id,
        storeId,
        redeemedAt: now,
        undoneAt: null,
      });
    }
  }

  const replay = await findReplay(pool, request, coupon.id);
  if (replay) return replay;
  await assertRedeemable(pool, coupon);
  // A concurrent request changed the coupon after it was read; the repeated call reports its new status.
  return redeemCoupon(context, request, now);
}

async function getStoreRedemption(
  database: Database,
  storeId: string,
  redemptionId: string,
): Promise<Redemption> {
  const row = await findStoreRedemption(database, storeId, redemptionId);
  if (!row) throw new ApiError('not_found', `Store ${storeId} has no redemption ${redemptionId}.`);
  return createRedemption(row);
}

/** Undoing twice changes nothing and returns the same result. */
export async function undoRedemption(
  { pool, random }: AppContext,
  storeId: string,
  redemptionId: string,
  now: Date,
) {
  const redemption = await getStoreRedemption(pool, storeId, redemptionId);
  if (redemption.undoneAt) return redemption;
  if (now > redemption.undoableUntil) {
    throw new ApiError(
      'undo_window_closed',
      `Redemption ${redemptionId} could be undone until ${redemption.undoableUntil.toISOString()}.`,
    );
  }
  await runWithNewCodes(random, ({ candidates }) =>
    markRedemptionUndone(pool, redemptionId, candidates, now),
  );
  return getStoreRedemption(pool, storeId, redemptionId);
}
