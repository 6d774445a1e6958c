import { join } from 'node:path';
import { createBrand } from '../../src/brands/create-brand.js';
import { createDraft } from '../../src/campaigns/drafts.js';
import { publishCampaign } from '../../src/campaigns/lifecycle.js';
import { CampaignDraftSchema, type Campaign } from '../../src/campaigns/schemas.js';
import type { AppContext } from '../../src/context.js';
import { composeArtwork } from '../../src/drafting/artwork.js';
import { getMediaPath, storeImage, storeVideo } from '../../src/media/storage.js';
import { insertStore } from '../../src/stores/queries.js';
import { addMilliseconds, DAY_MS } from '../../src/time.js';
import { findOrCreateUser } from '../../src/users/registration.js';
import { insertCatalogueItems } from '../insert-catalogue-items.js';
import type { DemoBrand } from './brands.js';
import type { DemoCampaign } from './campaigns.js';
import { drawIllustration } from './illustrations.js';

export type SeededBrand = Awaited<ReturnType<typeof seedBrand>>;

export async function seedBrand(
  context: AppContext,
  demoBrand: DemoBrand,
  ownerEmail: string,
  createdAt: Date,
) {
  const { user: owner } = await findOrCreateUser(
    context,
    { email: ownerEmail, locale: 'en', country: 'TN' },
    createdAt,
  );
  const storeIllustration = async (iconPath: string, hue: number) =>
    (await storeImage(context, owner.id, await drawIllustration(iconPath, hue))).url;

  const [opensAtHour, closesAtHour] = demoBrand.openingHours;
  const hours = [1, 2, 3, 4, 5, 6, 7].map((weekday) => ({
    weekday,
    opensAtMinute: opensAtHour * 60,
    closesAtMinute: closesAtHour * 60,
  }));
  const [firstStore, ...otherStores] = demoBrand.stores.map((store) => ({
    ...store,
    country: 'TN' as const,
    hours,
  }));
  if (!firstStore) throw new Error(`Demo brand ${demoBrand.name} has no store.`);

  const logoUrl = demoBrand.logoIconPath && (await storeIllustration(demoBrand.logoIconPath, demoBrand.hue));
  const brand = await createBrand(
    context.pool,
    owner.id,
    { ...demoBrand, logoUrl, store: firstStore },
    createdAt,
  );
  for (const store of otherStores)
    brand.stores.push(await insertStore(context.pool, brand, store, addMilliseconds(createdAt, 1)));
  const storeIds = brand.stores.map(({ id }) => id);

  const items = await Promise.all(
    Object.entries(demoBrand.itemsByCategory)
      .flatMap(([categoryName, categoryItems]) => categoryItems.map((item) => ({ categoryName, item })))
      .map(async ({ categoryName, item: [name, priceMinor, iconPath, description = ''] }, index) => ({
        name,
        description,
        categoryName,
        priceMinor,
        barcode: null,
        imageUrl: await storeIllustration(iconPath, (demoBrand.hue + 47 * index) % 360),
      })),
  );
  await insertCatalogueItems(
    context.pool,
    storeIds,
    items,
    addMilliseconds(context.clock.getNow(), -2 * DAY_MS),
  );

  const [subjectPhotoPath = null, ...otherPhotoPaths] = items.map(({ imageUrl }) =>
    getMediaPath(context, imageUrl),
  );
  return {
    id: brand.id,
    ownerId: owner.id,
    category: brand.category,
    hue: demoBrand.hue,
    storeIds,
    subjectPhotoPath,
    otherPhotoPaths,
  };
}

export async function seedCampaign(
  context: AppContext,
  demoCampaign: DemoCampaign,
  brand: SeededBrand,
  createdAt: Date,
): Promise<Campaign> {
  const { pool, random, clock } = context;
  const { draft, status, hasArtwork, storeIndex } = demoCampaign;
  const artwork = hasArtwork
    ? await storeImage(context, brand.ownerId, await composeArtwork(brand, random))
    : null;
  const video =
    draft.format === 'watch'
      ? await storeVideo(context, brand.ownerId, join(import.meta.dirname, 'demo-video.mp4'))
      : null;

  const completeDraft = CampaignDraftSchema.parse({
    durationSec: 45,
    couponValidDays: 14,
    ...draft,
    config: { ...draft.config, ...(video && { videoUrl: video.url }) },
    mediaUrl: artwork?.url,
    storeIds: storeIndex === undefined ? brand.storeIds : [brand.storeIds[storeIndex]],
    startAt: status === 'scheduled' ? addMilliseconds(clock.getNow(), 8 * DAY_MS).toISOString() : null,
    endAt: addMilliseconds(clock.getNow(), 90 * DAY_MS).toISOString(),
  });
  const campaign = await createDraft(pool, brand.id, completeDraft, createdAt);
  return status === 'draft' ? campaign : publishCampaign({ pool, campaignId: campaign.id, now: createdAt });
}
