import { getRedemptionFee } from '../billing/fees.js';
import type { AppContext } from '../context.js';
import type { Database } from '../database/query.js';
import { queueImageWork } from '../media/images.js';
import { getMediaPath, storeImage } from '../media/storage.js';
import { createMoney } from '../money/currencies.js';
import { shuffleItems } from '../random.js';
import { addMilliseconds, DAY_MS } from '../time.js';
import { composeArtwork } from './artwork.js';
import { loadBrandFacts, type BrandFacts } from './brand-facts.js';
import { createDraftWriter } from './draft-writer.js';
import { planOdds } from './forecast.js';
import { writeFormatContent } from './format-content.js';
import { findLogoHue } from './logo-hue.js';
import { rewriteWithModel } from './model-copy.js';
import { getBrandHistory, getPeerHistory, type DraftItem } from './queries.js';
import { writeRewardCopy } from './reward-copy.js';
import type { DraftRequest, GeneratedDraft } from './schemas.js';

const DEFAULT_RUN_MS = 14 * DAY_MS;
const COUPON_VALID_DAYS = 7;

async function planSchedule(database: Database, request: DraftRequest, brand: BrandFacts, now: Date) {
  const startAt = request.startAt && request.startAt > now ? request.startAt : null;
  const firstInstant = startAt ?? now;
  const endAt =
    request.endAt && request.endAt > firstInstant
      ? request.endAt
      : addMilliseconds(firstInstant, DEFAULT_RUN_MS);
  const [brandHistory, peerHistory] = await Promise.all([
    getBrandHistory(database, request.brandId, now),
    getPeerHistory(database, request.brandId, brand.category, brand.firstStore.currency, now),
  ]);
  const dayCount = (endAt.getTime() - firstInstant.getTime()) / DAY_MS;
  const stockTotal = request.stockTotal ?? null;
  return {
    startAt,
    endAt,
    ...planOdds({ format: request.format, dayCount, stockTotal, brandHistory, peerHistory }),
  };
}

/** The subject is the photo of the reward's item. Without one it is an icon, so that no other item is implied. */
async function createArtwork(
  context: AppContext,
  ownerId: string,
  brand: BrandFacts,
  rewardItem: DraftItem | undefined,
) {
  const otherUrls = brand.items.flatMap((item) =>
    item.imageUrl && item !== rewardItem ? [item.imageUrl] : [],
  );
  const source = {
    category: brand.category,
    hue: brand.logoUrl ? await findLogoHue(getMediaPath(context, brand.logoUrl, 'thumbnail')) : null,
    subjectPhotoPath: rewardItem?.imageUrl ? getMediaPath(context, rewardItem.imageUrl, 'list') : null,
    otherPhotoPaths: shuffleItems(context.random, otherUrls).map((url) => getMediaPath(context, url, 'list')),
  };
  return storeImage(context, ownerId, await queueImageWork(() => composeArtwork(source, context.random)));
}

export async function generateDraft(
  context: AppContext,
  ownerId: string,
  request: DraftRequest,
  now: Date,
): Promise<GeneratedDraft> {
  const { config, pool, random } = context;
  const brand = await loadBrandFacts(pool, request.brandId, request.storeIds);
  const writer = createDraftWriter(brand, request.locale, random);
  const { item, ...copy } = writeRewardCopy(writer, request.format);
  const { settings, durationSec, missingInputs = [] } = writeFormatContent(writer, request.format, item);
  const [{ expectedPlayCount, expectedWinCount, expectedRedemptionCount, ...schedule }, artwork] =
    await Promise.all([
      planSchedule(pool, request, brand, now),
      createArtwork(context, ownerId, brand, item),
    ]);

  let draft: GeneratedDraft['draft'] = {
    ...settings,
    ...copy,
    ...schedule,
    durationSec,
    mediaUrl: artwork.url,
    permitNumber: null,
    storeIds: brand.storeIds,
    couponValidDays: COUPON_VALID_DAYS,
  };
  if (config.LANGUAGE_MODEL_URL) {
    const model = {
      url: config.LANGUAGE_MODEL_URL,
      name: config.LANGUAGE_MODEL_NAME,
      timeoutMs: config.LANGUAGE_MODEL_TIMEOUT_MS,
    };
    draft = await rewriteWithModel(model, writer, draft, request.locale);
  }

  const fee = getRedemptionFee(config.REDEMPTION_FEES, brand.firstStore.currency);
  const expectedCost = createMoney(fee.amountMinor * expectedRedemptionCount, fee.currency);
  const formatNumber = new Intl.NumberFormat(request.locale, {
    numberingSystem: 'latn',
    maximumFractionDigits: 1,
  }).format;
  const explanation = writer.phrases.explanation({
    plays: formatNumber(expectedPlayCount),
    percent: formatNumber(schedule.winProbability * 100),
    wins: formatNumber(expectedWinCount),
    redemptions: formatNumber(expectedRedemptionCount),
    cost: writer.formatPrice(expectedCost.amountMinor),
  });
  return {
    draft,
    forecast: { expectedPlayCount, expectedWinCount, expectedRedemptionCount, expectedCost },
    explanation,
    missingInputs,
  };
}
