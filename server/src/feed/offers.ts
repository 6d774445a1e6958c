import type { SessionUser } from '../auth/sessions.js';
import { createReward } from '../campaigns/reward.js';
import type { Database } from '../database/query.js';
import { ApiError } from '../http/api-error.js';
import { toSurfaceDistance } from '../regions/distance.js';
import { findOfferRow, type CardRow, type SummaryRow } from './queries.js';
import type { Offer, OfferCard } from './schemas.js';

function createOfferSummary<Row extends SummaryRow>(row: Row) {
  return {
    ...row,
    reward: createReward(row.reward, row.currency),
    brand: { id: row.brandId, name: row.brandName, category: row.brandCategory, logoUrl: row.brandLogoUrl },
  };
}

export function createOfferCard(row: CardRow, hasPosition: boolean): OfferCard {
  return {
    ...createOfferSummary(row),
    distanceMeters: hasPosition ? toSurfaceDistance(row.chordMeters) : null,
    isVisited: row.rankGroup === 0,
  };
}

/** `allowsDraft` is for the owner's preview of a draft that has passed the publishing rules. */
export async function getOffer(
  database: Database,
  { campaignId, user, allowsDraft }: { campaignId: string; user: SessionUser; allowsDraft: boolean },
  now: Date,
): Promise<Offer> {
  const row = await findOfferRow(database, campaignId, user, now);
  if (!row || (row.status === 'draft' && !allowsDraft)) {
    throw new ApiError('not_found', `Campaign ${campaignId} is not published.`);
  }
  return createOfferSummary(row);
}
