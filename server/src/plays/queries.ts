import type { SessionUser } from '../auth/sessions.js';
import type { CampaignState } from '../campaigns/queries.js';
import type { CouponCodes } from '../coupons/codes.js';
import { buildCouponSelect, createCoupon, type CouponRow } from '../coupons/queries.js';
import { createBatchedLookup } from '../database/batch.js';
import { executeStatement, queryOptionalRow, type Database } from '../database/query.js';
import type { Challenge, FormatSettings } from '../formats/formats.js';
import type { Answers, LossReason } from '../formats/rules.js';
import { buildCounterIncrement } from './counters.js';
import type { PlayResult } from './schemas.js';

export type CampaignAvailability = FormatSettings & {
  state: CampaignState;
  startAt: Date;
  endAt: Date;
  hasStock: boolean;
};

export type PlayableCampaign = CampaignAvailability & {
  durationSec: number;
  mediaUrl: string | null;
  winProbability: number;
  /** The play that started the caller's current cooldown. */
  cooldownPlayId: string | null;
};

export interface PlayRow {
  id: string;
  campaignId: string;
  startedAt: Date;
  deadlineAt: Date;
  hasWinningDraw: boolean;
  challenge: Challenge | null;
  attemptedCodes: string[];
  result: PlayResult | null;
  lossReason: LossReason | null;
}

const AVAILABILITY_COLUMNS = `format, config, state, start_at, end_at,
  EXISTS (SELECT FROM campaign_stock WHERE campaign_id = campaigns.id AND remaining_count > 0) AS has_stock`;

export function findPlayableCampaign(database: Database, campaignId: string, user: SessionUser, now: Date) {
  return queryOptionalRow<PlayableCampaign & { nextPlayAt: Date | null }>(
    database,
    `SELECT ${AVAILABILITY_COLUMNS}, duration_sec, media_url, win_probability,
       play_id AS cooldown_play_id, next_play_at
     FROM campaigns
     LEFT JOIN play_cooldowns ON email_hash = $3 AND campaign_id = id AND next_play_at > $1
     WHERE id = $2 AND state <> 'draft'`,
    [now, campaignId, user.emailHash],
  );
}

// A crowd finishes its plays together, and reading them in batches saves the API a round trip for most of them.
const findPlayById = createBatchedLookup<PlayRow & CampaignAvailability & { userId: string }>(
  `SELECT plays.id, user_id, campaign_id, started_at, deadline_at, has_winning_draw, challenge, attempted_codes,
     result, loss_reason, ${AVAILABILITY_COLUMNS}
   FROM plays JOIN campaigns ON campaigns.id = campaign_id
   WHERE plays.id = ANY ($1)`,
);

export async function findPlay(database: Database, playId: string, userId: string) {
  const play = await findPlayById(database, playId);
  return play?.userId === userId ? play : null;
}

const OPEN_PLAY_STATEMENT = `
  WITH cooldown AS (
    INSERT INTO play_cooldowns (email_hash, campaign_id, play_id, next_play_at) VALUES ($2, $3, $4, $5)
    ON CONFLICT (email_hash, campaign_id) DO UPDATE SET play_id = $4, next_play_at = $5
    WHERE play_cooldowns.next_play_at <= $1
    RETURNING campaign_id
  ), counter AS (${buildCounterIncrement('play_count', 'cooldown')})
  INSERT INTO plays (id, campaign_id, user_id, started_at, deadline_at, has_winning_draw, challenge)
  SELECT $4, campaign_id, $6, $1, $7, $8, $9 FROM cooldown`;

/** Returns false when a cooldown is running. The conditional upsert admits one of any parallel requests. */
export async function insertOpenPlay(database: Database, play: PlayRow, user: SessionUser, nextPlayAt: Date) {
  const rowCount = await executeStatement(database, OPEN_PLAY_STATEMENT, [
    play.startedAt,
    user.emailHash,
    play.campaignId,
    play.id,
    nextPlayAt,
    user.id,
    play.deadlineAt,
    play.hasWinningDraw,
    play.challenge,
  ]);
  return rowCount === 1;
}

export async function insertLostPlay(database: Database, play: PlayRow, userId: string) {
  await executeStatement(
    database,
    `INSERT INTO plays (id, campaign_id, user_id, started_at, deadline_at, has_winning_draw, finished_at, result, loss_reason)
     VALUES ($1, $2, $3, $4, $5, false, $4, 'lost', $6)`,
    [play.id, play.campaignId, userId, play.startedAt, play.deadlineAt, play.lossReason],
  );
}

/** Returns the distinct codes tried so far, or null when `code` is new and no attempt is left. */
export async function recordCodeAttempt(
  database: Database,
  playId: string,
  code: string,
  maxAttemptCount: number,
) {
  const row = await queryOptionalRow<{ attemptedCodes: string[] }>(
    database,
    `UPDATE plays SET attempted_codes = array_append(array_remove(attempted_codes, $2), $2)
     WHERE id = $1 AND result IS NULL AND cardinality(array_remove(attempted_codes, $2)) < $3
     RETURNING attempted_codes`,
    [playId, code, maxAttemptCount],
  );
  return row?.attemptedCodes ?? null;
}

/** Returns false when the play already has a result. `releasedEmailHash` cancels the play's cooldown. */
export async function recordLoss(
  database: Database,
  loss: { playId: string; result: PlayResult; lossReason: LossReason; releasedEmailHash: Buffer | null },
  now: Date,
) {
  const rowCount = await executeStatement(
    database,
    `WITH finished AS (
       UPDATE plays SET result = $3, loss_reason = $4, finished_at = $1, challenge = NULL
       WHERE id = $2 AND result IS NULL RETURNING campaign_id
     ), released AS (
       DELETE FROM play_cooldowns
       WHERE email_hash = $5 AND campaign_id = (SELECT campaign_id FROM finished) AND play_id = $2
     )
     SELECT FROM finished`,
    [now, loss.playId, loss.result, loss.lossReason, loss.releasedEmailHash],
  );
  return rowCount === 1;
}

/**
 * Takes one unit of stock, finishes the play, issues the coupon and counts the win in one statement, so no lock
 * is held across a round trip. The play is locked first: a repeated request finds it finished and takes no stock.
 */
function buildWinStatement(stockLockOption: string): string {
  return `
    WITH open_play AS (
      SELECT campaign_id, user_id FROM plays WHERE id = $2 AND result IS NULL FOR NO KEY UPDATE
    ), claimed AS (
      UPDATE campaign_stock SET remaining_count = remaining_count - 1
      WHERE (campaign_id, shard_index) = (
        SELECT campaign_id, shard_index FROM campaign_stock
        WHERE campaign_id = (SELECT campaign_id FROM open_play) AND remaining_count > 0
        ORDER BY shard_index LIMIT 1 FOR NO KEY UPDATE ${stockLockOption}
      )
      RETURNING campaign_id
    ), finished AS (
      UPDATE plays SET result = 'won', finished_at = $1, challenge = NULL, answers = $3
      WHERE id = $2 AND EXISTS (SELECT FROM claimed)
    ), counter AS (${buildCounterIncrement('win_count', 'claimed')}
    ), issued AS (
      INSERT INTO coupons (campaign_id, brand_id, play_id, holder_id, code6, qr_payload, issued_at, expires_at)
      SELECT id, brand_id, $2, (SELECT user_id FROM open_play), pick_unused_code(brand_id, $4), $5, $1,
        $1 + coupon_valid_days * interval '24 hours'
      FROM campaigns WHERE id = (SELECT campaign_id FROM claimed)
      RETURNING *
    )
    ${buildCouponSelect('issued')}`;
}

const WIN_WITHOUT_WAITING_STATEMENT = buildWinStatement('SKIP LOCKED');
const WIN_AFTER_WAITING_STATEMENT = buildWinStatement('');

/** Returns null when no stock is left or the play already has a result. */
export async function recordWin(
  database: Database,
  win: { playId: string; answers: Answers | null },
  codes: CouponCodes,
  now: Date,
) {
  const values = [now, win.playId, win.answers, codes.candidates, codes.qrPayload];
  // Skipping locked rows cannot tell "all busy" from "sold out", so the second statement waits for them.
  const row =
    (await queryOptionalRow<CouponRow>(database, WIN_WITHOUT_WAITING_STATEMENT, values)) ??
    (await queryOptionalRow<CouponRow>(database, WIN_AFTER_WAITING_STATEMENT, values));
  return row && createCoupon(row);
}

export async function deleteElapsedCooldowns(database: Database, now: Date) {
  await executeStatement(database, 'DELETE FROM play_cooldowns WHERE next_play_at <= $1', [now]);
}
