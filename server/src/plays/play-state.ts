import { findPlayCoupon } from '../coupons/queries.js';
import type { Database } from '../database/query.js';
import type { LossReason } from '../formats/rules.js';
import { MAX_CODE_ATTEMPT_COUNT } from '../formats/social.js';
import { ApiError } from '../http/api-error.js';
import { addMilliseconds, DAY_MS, SECOND_MS } from '../time.js';
import { findPlay, type CampaignAvailability, type PlayRow } from './queries.js';
import type { Play } from './schemas.js';

export const NETWORK_ALLOWANCE_MS = 20 * SECOND_MS;
export const COOLDOWN_MS = DAY_MS;

/** Losses that are not the buyer's doing. */
const LOSSES_WITHOUT_COOLDOWN: (LossReason | null)[] = ['sold_out', 'campaign_ended'];

export function getNextPlayAt({
  startedAt,
  lossReason,
}: Pick<PlayRow, 'startedAt' | 'lossReason'>): Date | null {
  return LOSSES_WITHOUT_COOLDOWN.includes(lossReason) ? null : addMilliseconds(startedAt, COOLDOWN_MS);
}

export function hasCampaignEnded({ state, endAt }: CampaignAvailability, now: Date): boolean {
  return state === 'ended' || state === 'removed' || endAt <= now;
}

export async function getPlayRow(database: Database, playId: string, userId: string) {
  const play = await findPlay(database, playId, userId);
  if (!play) throw new ApiError('not_found', `The caller has no play ${playId}.`);
  return play;
}

/** An open play is abandoned once its deadline has passed, whether or not that is stored yet. */
export async function describePlay(database: Database, row: PlayRow, now: Date): Promise<Play> {
  const isAbandoned = row.result === null && now > row.deadlineAt;
  return {
    ...row,
    ...(isAbandoned && { result: 'abandoned', lossReason: 'deadline_passed', challenge: null }),
    coupon: row.result === 'won' ? await findPlayCoupon(database, row.id, now) : null,
    nextPlayAt: getNextPlayAt(row),
    remainingAttemptCount: MAX_CODE_ATTEMPT_COUNT - row.attemptedCodes.length,
    remainingMs: Math.max(0, row.deadlineAt.getTime() - NETWORK_ALLOWANCE_MS - now.getTime()),
  };
}
