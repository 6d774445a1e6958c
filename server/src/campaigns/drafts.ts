import type pg from 'pg';
import { runInTransaction, type Database } from '../database/query.js';
import { ApiError } from '../http/api-error.js';
import { createValidationError } from '../http/validation.js';
import { assertMediaExists } from '../media/references.js';
import { addMilliseconds } from '../time.js';
import { changeCampaign, type CampaignRequest } from './lifecycle.js';
import {
  getCampaign,
  upsertEmptyDraft,
  listOpenStores,
  replaceCampaignStores,
  updateDraft,
} from './queries.js';
import type { Campaign, CampaignDraft } from './schemas.js';

async function writeDraft(transaction: Database, brandId: string, campaignId: string, draft: CampaignDraft) {
  const stores = await listOpenStores(transaction, brandId, draft.storeIds);
  if (stores.length !== new Set(draft.storeIds).size)
    throw createValidationError([{ field: 'storeIds', code: 'invalid' }]);
  await assertMediaExists(transaction, {
    mediaUrl: draft.mediaUrl,
    'config.videoUrl': draft.format === 'watch' ? draft.config.videoUrl : null,
  });
  await updateDraft(transaction, campaignId, draft, stores[0]?.currency ?? null);
  await replaceCampaignStores(
    transaction,
    campaignId,
    stores.map(({ id }) => id),
  );
}

/** A repeated `idempotencyKey` replaces the draft that the key created. */
export function createDraft(
  pool: pg.Pool,
  brandId: string,
  draft: CampaignDraft,
  now: Date,
  idempotencyKey: string | null = null,
): Promise<Campaign> {
  return runInTransaction(pool, async (transaction) => {
    const { id, state } = await upsertEmptyDraft(transaction, brandId, idempotencyKey, now);
    if (state === 'draft') await writeDraft(transaction, brandId, id, draft);
    return getCampaign(transaction, id, now);
  });
}

export function replaceDraft(request: CampaignRequest, draft: CampaignDraft): Promise<Campaign> {
  return changeCampaign(request, ['draft'], (transaction, { brandId, id }) =>
    writeDraft(transaction, brandId, id, draft),
  );
}

/** The copy is a draft that starts on publishing and runs for as long as the original. */
export async function duplicateCampaign({ pool, campaignId, now }: CampaignRequest): Promise<Campaign> {
  const original = await getCampaign(pool, campaignId, now);
  if (original.isRemoved)
    throw new ApiError('campaign_removed', `The operator removed campaign ${campaignId}.`);
  const { startAt, endAt } = original;
  const copyEndAt = startAt && endAt ? addMilliseconds(now, endAt.getTime() - startAt.getTime()) : endAt;
  return createDraft(pool, original.brandId, { ...original, startAt: null, endAt: copyEndAt }, now);
}
