import type { Database } from '../database/query.js';
import { FORMAT_RULES } from '../formats/formats.js';
import type { FieldError } from '../http/problem-schema.js';
import { findRangeViolations, findRequiredViolations } from '../http/violations.js';
import { listOpenStores } from './queries.js';
import { findRewardViolations } from './reward.js';
import { MAX_STOCK_COUNT, type Campaign } from './schemas.js';

const MIN_DURATION_SEC = 30;
const MAX_DURATION_SEC = 120;
const MAX_COUPON_VALID_DAYS = 365;
const MIN_WIN_PROBABILITY = 0.001;

export function findEndViolations(
  { startAt, endAt }: Pick<Campaign, 'startAt' | 'endAt'>,
  now: Date,
): FieldError[] {
  if (!endAt) return [{ field: 'endAt', code: 'required' }];
  if (endAt <= now) return [{ field: 'endAt', code: 'in_the_past' }];
  return startAt && endAt <= startAt ? [{ field: 'endAt', code: 'before_start' }] : [];
}

function findOddsViolations({ format, winProbability }: Campaign): FieldError[] {
  const { odds } = FORMAT_RULES[format];
  const effectiveProbability = odds === 'chosen' ? winProbability : (winProbability ?? 1);
  return findRangeViolations(
    'winProbability',
    effectiveProbability,
    odds === 'fixed' ? 1 : MIN_WIN_PROBABILITY,
    1,
  );
}

async function findStoreViolations(
  database: Database,
  { brandId, storeIds }: Campaign,
): Promise<FieldError[]> {
  const stores = await listOpenStores(database, brandId, storeIds);
  const currencyCount = new Set(stores.map(({ currency }) => currency)).size;
  return currencyCount > 1
    ? [{ field: 'storeIds', code: 'mixed_currencies' }]
    : findRequiredViolations('storeIds', currencyCount);
}

/** Returns every rule that prevents `campaign` from being published. */
export async function findPublishingViolations(
  database: Database,
  campaign: Campaign,
  now: Date,
): Promise<FieldError[]> {
  const { id: campaignId, mediaUrl, durationSec } = campaign;
  const facts = { database, campaignId, mediaUrl, durationSec: durationSec ?? MAX_DURATION_SEC };
  return [
    ...findRequiredViolations('title', campaign.title),
    ...findRangeViolations('durationSec', durationSec, MIN_DURATION_SEC, MAX_DURATION_SEC),
    ...findEndViolations(campaign, now),
    ...(await findStoreViolations(database, campaign)),
    ...findRewardViolations(campaign.reward),
    ...findRangeViolations('couponValidDays', campaign.couponValidDays, 1, MAX_COUPON_VALID_DAYS),
    ...findRangeViolations('stockTotal', campaign.stockTotal, 1, MAX_STOCK_COUNT),
    ...findOddsViolations(campaign),
    ...(await FORMAT_RULES[campaign.format].findViolations(campaign.config, facts)),
  ];
}
