import type pg from 'pg';
import { assertPublishingAllowed } from '../billing/standing.js';
import { runInTransaction, type Database } from '../database/query.js';
import { FORMAT_RULES } from '../formats/formats.js';
import { ApiError } from '../http/api-error.js';
import { assertNoViolations } from '../http/validation.js';
import { findRangeViolations } from '../http/violations.js';
import { assertMediaExists } from '../media/references.js';
import {
  addStock,
  deleteCampaign,
  getCampaign,
  listOpenStores,
  lockCampaign,
  markCampaignPublished,
  updateCampaignCopy,
  updateCampaignState,
  type CampaignState,
} from './queries.js';
import { MAX_STOCK_COUNT, type Campaign, type CampaignChanges } from './schemas.js';
import { findEndViolations, findPublishingViolations } from './violations.js';

export interface CampaignRequest {
  pool: pg.Pool;
  campaignId: string;
  now: Date;
}

async function lockCampaignInState(
  transaction: Database,
  campaignId: string,
  allowedStates: CampaignState[],
) {
  const { state } = await lockCampaign(transaction, campaignId);
  if (state === 'removed')
    throw new ApiError('campaign_removed', `The operator removed campaign ${campaignId}.`);
  if (!allowedStates.includes(state)) {
    throw new ApiError(
      'campaign_state_conflict',
      `Campaign ${campaignId} is ${state}; expected ${allowedStates.join(' or ')}.`,
    );
  }
}

/** Applies `applyChange` to the locked campaign and returns the campaign as it is afterwards. */
export function changeCampaign(
  { pool, campaignId, now }: CampaignRequest,
  allowedStates: CampaignState[],
  applyChange: (transaction: Database, campaign: Campaign) => Promise<void>,
): Promise<Campaign> {
  return runInTransaction(pool, async (transaction) => {
    await lockCampaignInState(transaction, campaignId, allowedStates);
    await applyChange(transaction, await getCampaign(transaction, campaignId, now));
    return getCampaign(transaction, campaignId, now);
  });
}

/** Publishing a published campaign changes nothing, so a request whose response was lost can be repeated. */
export function publishCampaign(request: CampaignRequest): Promise<Campaign> {
  return changeCampaign(request, ['draft', 'published'], async (transaction, campaign) => {
    if (campaign.status !== 'draft') return;
    assertNoViolations(await findPublishingViolations(transaction, campaign, request.now));
    await assertPublishingAllowed(transaction, campaign.brandId, request.now);
    const [firstStore] = await listOpenStores(transaction, campaign.brandId, campaign.storeIds);
    await markCampaignPublished(transaction, campaign.id, firstStore?.currency ?? null, request.now);
    const stockTotal = campaign.stockTotal ?? 0;
    await addStock(transaction, campaign.id, stockTotal, stockTotal);
  });
}

export function setCampaignState(
  request: CampaignRequest,
  state: 'published' | 'paused' | 'ended',
): Promise<Campaign> {
  return changeCampaign(request, ['published', 'paused', state], (transaction, { id }) =>
    updateCampaignState(transaction, id, state),
  );
}

export function editPublishedCampaign(request: CampaignRequest, changes: CampaignChanges): Promise<Campaign> {
  return changeCampaign(request, ['published', 'paused'], async (transaction, campaign) => {
    const copy = { ...campaign, ...changes };
    if (changes.endAt) assertNoViolations(findEndViolations(copy, request.now));
    if (changes.mediaUrl === null) {
      const facts = {
        database: transaction,
        campaignId: copy.id,
        durationSec: copy.durationSec ?? 0,
        mediaUrl: null,
      };
      const violations = await FORMAT_RULES[copy.format].findViolations(copy.config, facts);
      assertNoViolations(violations.filter(({ field }) => field === 'mediaUrl'));
    }
    await assertMediaExists(transaction, { mediaUrl: copy.mediaUrl });
    await updateCampaignCopy(transaction, copy.id, copy);
  });
}

export function raiseStockTotal(request: CampaignRequest, stockTotal: number): Promise<Campaign> {
  return changeCampaign(request, ['published', 'paused'], async (transaction, campaign) => {
    const previousTotal = campaign.stockTotal ?? 0;
    assertNoViolations(findRangeViolations('stockTotal', stockTotal, previousTotal, MAX_STOCK_COUNT));
    await addStock(transaction, campaign.id, stockTotal, stockTotal - previousTotal);
  });
}

export function deleteDraft({ pool, campaignId }: CampaignRequest): Promise<void> {
  return runInTransaction(pool, async (transaction) => {
    await lockCampaignInState(transaction, campaignId, ['draft']);
    await deleteCampaign(transaction, campaignId);
  });
}
