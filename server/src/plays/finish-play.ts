import type { SessionUser } from '../auth/sessions.js';
import type { AppContext } from '../context.js';
import { runWithNewCodes } from '../coupons/codes.js';
import { findPlayCoupon } from '../coupons/queries.js';
import type { Database } from '../database/query.js';
import { FORMAT_RULES } from '../formats/formats.js';
import type { Answers, LossReason } from '../formats/rules.js';
import { MAX_CODE_ATTEMPT_COUNT } from '../formats/social.js';
import { ApiError } from '../http/api-error.js';
import { normalizeIdentifier } from '../text/normalize.js';
import { SECOND_MS } from '../time.js';
import { getNextPlayAt, getPlayRow, hasCampaignEnded } from './play-state.js';
import {
  recordCodeAttempt,
  recordLoss,
  recordWin,
  type CampaignAvailability,
  type PlayRow,
} from './queries.js';
import type { PlayOutcome } from './schemas.js';

type PlayWithCampaign = PlayRow & CampaignAvailability;

/**
 * Counts a try at the secret code before its verdict is used, so that parallel guesses cannot exceed the limit.
 * Repeating a code costs no try. Throws `wrong_code`, leaving the play open, while tries are left.
 */
async function applyAttemptLimit(
  database: Database,
  playId: string,
  code: string,
  lossReason: LossReason | null,
) {
  const attemptedCodes = await recordCodeAttempt(
    database,
    playId,
    normalizeIdentifier(code),
    MAX_CODE_ATTEMPT_COUNT,
  );
  if (!attemptedCodes) return 'wrong_code';
  const remainingAttemptCount = MAX_CODE_ATTEMPT_COUNT - attemptedCodes.length;
  if (lossReason && remainingAttemptCount > 0) {
    throw new ApiError('wrong_code', 'answers.code does not match the secret code.', {
      remainingAttemptCount,
    });
  }
  return lossReason;
}

/** Returns null when the play wins, provided that a unit of stock can still be claimed. */
async function findLossReason(
  database: Database,
  play: PlayWithCampaign,
  answers: Answers,
  now: Date,
): Promise<LossReason | null> {
  if (now > play.deadlineAt || !play.challenge) return 'deadline_passed';
  if (!play.hasStock) return 'sold_out';
  if (hasCampaignEnded(play, now)) return 'campaign_ended';

  const elapsedSec = (now.getTime() - play.startedAt.getTime()) / SECOND_MS;
  const { format, config, challenge } = play;
  let lossReason = FORMAT_RULES[format].findLossReason({ config, challenge, answers, elapsedSec });
  if (format === 'social' && answers.code && lossReason !== 'incomplete') {
    lossReason = await applyAttemptLimit(database, play.id, answers.code, lossReason);
  }
  return lossReason ?? (play.hasWinningDraw ? null : 'draw_lost');
}

export async function finishPlay(
  context: AppContext,
  request: { playId: string; user: SessionUser; answers: Answers },
  now: Date,
): Promise<PlayOutcome> {
  const { pool, random } = context;
  const { playId: id, user, answers } = request;
  const play = await getPlayRow(pool, id, user.id);
  if (play.result !== null) {
    const coupon = play.result === 'won' ? await findPlayCoupon(pool, id, now) : null;
    return { id, result: play.result, lossReason: play.lossReason, coupon, nextPlayAt: getNextPlayAt(play) };
  }

  const conditionLossReason = await findLossReason(pool, play, answers, now);
  if (conditionLossReason === null) {
    const win = {
      playId: id,
      answers: play.format === 'survey' ? { choiceIndexes: answers.choiceIndexes } : null,
    };
    const coupon = await runWithNewCodes(random, (codes) => recordWin(pool, win, codes, now));
    if (coupon) return { id, result: 'won', lossReason: null, coupon, nextPlayAt: getNextPlayAt(play) };
  }

  const lossReason = conditionLossReason ?? 'sold_out';
  const result = lossReason === 'deadline_passed' ? 'abandoned' : 'lost';
  const nextPlayAt = getNextPlayAt({ startedAt: play.startedAt, lossReason });
  const releasedEmailHash = nextPlayAt ? null : user.emailHash;
  const isRecorded = await recordLoss(pool, { playId: id, result, lossReason, releasedEmailHash }, now);
  // When a parallel request finished the play first, the repeated call returns its stored result.
  return isRecorded
    ? { id, result, lossReason, coupon: null, nextPlayAt }
    : finishPlay(context, request, now);
}
