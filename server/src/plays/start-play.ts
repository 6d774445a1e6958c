import { randomUUID } from 'node:crypto';
import type { SessionUser } from '../auth/sessions.js';
import type { AppContext } from '../context.js';
import type { Database } from '../database/query.js';
import { FORMAT_RULES } from '../formats/formats.js';
import { ApiError } from '../http/api-error.js';
import { drawFraction } from '../random.js';
import { addMilliseconds, SECOND_MS } from '../time.js';
import { COOLDOWN_MS, describePlay, hasCampaignEnded, NETWORK_ALLOWANCE_MS } from './play-state.js';
import { findPlay, findPlayableCampaign, insertLostPlay, insertOpenPlay, type PlayRow } from './queries.js';
import type { Play } from './schemas.js';

async function resumePlay(
  database: Database,
  playId: string,
  userId: string,
  nextPlayAt: Date,
  now: Date,
): Promise<Play> {
  // The play is absent when the cooldown outlived a deleted account with the same email address.
  const play = await findPlay(database, playId, userId);
  if (play && play.result === null && now <= play.deadlineAt) return describePlay(database, play, now);
  throw new ApiError('cooldown_active', `The next play is allowed at ${nextPlayAt.toISOString()}.`, {
    nextPlayAt,
    playId: play?.id,
  });
}

export async function startPlay(
  context: AppContext,
  campaignId: string,
  user: SessionUser,
  now: Date,
): Promise<Play> {
  const { pool, random } = context;
  const campaign = await findPlayableCampaign(pool, campaignId, user, now);
  if (!campaign) throw new ApiError('not_found', `Campaign ${campaignId} is not published.`);
  if (campaign.cooldownPlayId && campaign.nextPlayAt) {
    return resumePlay(pool, campaign.cooldownPlayId, user.id, campaign.nextPlayAt, now);
  }
  if (hasCampaignEnded(campaign, now) || campaign.state === 'paused' || campaign.startAt > now) {
    throw new ApiError('campaign_not_live', `Campaign ${campaignId} is scheduled, paused or ended.`);
  }

  const play: PlayRow = {
    id: randomUUID(),
    campaignId,
    startedAt: now,
    deadlineAt: addMilliseconds(now, campaign.durationSec * SECOND_MS + NETWORK_ALLOWANCE_MS),
    hasWinningDraw: drawFraction(random) < campaign.winProbability,
    challenge: null,
    attemptedCodes: [],
    result: null,
    lossReason: null,
  };
  if (!campaign.hasStock) {
    const lostPlay: PlayRow = { ...play, result: 'lost', lossReason: 'sold_out' };
    await insertLostPlay(pool, lostPlay, user.id);
    return describePlay(pool, lostPlay, now);
  }

  const facts = {
    database: pool,
    campaignId,
    durationSec: campaign.durationSec,
    mediaUrl: campaign.mediaUrl,
  };
  const openPlay = {
    ...play,
    challenge: await FORMAT_RULES[campaign.format].createChallenge(campaign.config, facts, random),
  };
  const isInserted = await insertOpenPlay(pool, openPlay, user, addMilliseconds(now, COOLDOWN_MS));
  // When a parallel request started the play first, the repeated call resumes that play.
  return isInserted ? describePlay(pool, openPlay, now) : startPlay(context, campaignId, user, now);
}
