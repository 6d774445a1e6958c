import type { z } from 'zod';
import type { SessionUser } from '../auth/sessions.js';
import { getCampaign } from '../campaigns/queries.js';
import { findPublishingViolations } from '../campaigns/violations.js';
import type { AppContext } from '../context.js';
import { getOffer } from '../feed/offers.js';
import { FORMAT_RULES } from '../formats/formats.js';
import { assertNoViolations, createValidationError } from '../http/validation.js';
import { drawFraction } from '../random.js';
import type { PreviewFinishRequestSchema, PreviewOutcomeSchema } from './schemas.js';

export async function startPreview(
  { pool, random }: AppContext,
  campaignId: string,
  user: SessionUser,
  now: Date,
) {
  const campaign = await getCampaign(pool, campaignId, now);
  if (campaign.status === 'draft') assertNoViolations(await findPublishingViolations(pool, campaign, now));
  const offer = await getOffer(pool, { campaignId, user, allowsDraft: true }, now);
  const facts = { database: pool, campaignId, durationSec: offer.durationSec, mediaUrl: offer.mediaUrl };
  return {
    offer,
    challenge: await FORMAT_RULES[campaign.format].createChallenge(campaign.config, facts, random),
  };
}

export async function finishPreview(
  { pool, random }: AppContext,
  campaignId: string,
  play: z.output<typeof PreviewFinishRequestSchema>,
  now: Date,
): Promise<z.output<typeof PreviewOutcomeSchema>> {
  const { format, config, winProbability } = await getCampaign(pool, campaignId, now);
  if (play.challenge.format !== format)
    throw createValidationError([{ field: 'challenge.format', code: 'invalid' }]);
  const hasWinningDraw = drawFraction(random) < (winProbability ?? 1);
  const lossReason =
    FORMAT_RULES[format].findLossReason({ ...play, config }) ?? (hasWinningDraw ? null : 'draw_lost');
  return { result: lossReason ? 'lost' : 'won', lossReason };
}
