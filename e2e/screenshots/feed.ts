import { createIsolatedPosition, createUser, DEMO_POSITION, winCoupon } from '../support/api';
import { createOffer, openOffer } from '../support/moments';
import {
  createOfflineRun,
  failRequests,
  keepScrolledIntoView,
  stallRequests,
  stubResponse,
  UNKNOWN_ID,
  type Scene,
  type SceneContext,
} from '../support/scenes';

const openFirstOffer = (context: SceneContext) => openOffer(context, 'Café Jasmin');

async function openLoadedOffer(context: SceneContext) {
  await openFirstOffer(context);
  await context.page.getByText(context.t('feed:offer.terms'), { exact: true }).waitFor();
}

async function waitForCards({ page }: SceneContext) {
  await page
    .getByRole('button', { name: /^Café Jasmin, .* · /u })
    .first()
    .waitFor();
}

/** Reduces the demo feed to one card for each key of `overridesByFormat`. */
async function stubFeedCards({ page, user }: SceneContext, overridesByFormat: Record<string, object>) {
  const feed = await user?.get(`/feed?lat=${DEMO_POSITION.lat}&lng=${DEMO_POSITION.lng}&limit=50`);
  const items = Object.entries(overridesByFormat).map(([format, overrides]) => ({
    ...feed.items.find((item: { format: string }) => item.format === format),
    ...overrides,
  }));
  await stubResponse(page, '/feed', { items, nextCursor: null });
}

const getTimeFromNow = (minutes: number) => new Date(Date.now() + minutes * 60_000).toISOString();

export const scenes: Scene[] = [
  { name: 'cards', run: waitForCards },
  {
    name: 'cards-rewards',
    prepare: (context) => stubFeedCards(context, { social: {}, reveal: {}, quiz: {} }),
    run: ({ page, t }) => page.getByText(t('rewards:headline.perk'), { exact: true }).waitFor(),
  },
  {
    name: 'cards-played',
    prepare: (context) =>
      stubFeedCards(context, {
        tap: { nextPlayAt: getTimeFromNow(300) },
        puzzle: { resumableUntil: getTimeFromNow(1) },
        market: {},
      }),
    run: ({ page, t }) => page.getByText(t('feed:inProgress')).waitFor(),
  },
  {
    name: 'cards-long-names',
    prepare: (context) => stubFeedCards(context, { watch: {}, social: { durationSec: 120 }, market: {} }),
    run: ({ page }) => page.getByText('Le Panier Bleu').waitFor(),
  },
  { name: 'loading', prepare: ({ page }) => stallRequests(page, '/feed') },
  {
    name: 'error',
    prepare: ({ page }) => failRequests(page, '/feed'),
    run: ({ page, t }) => page.getByRole('button', { name: t('retry') }).waitFor(),
  },
  {
    name: 'empty',
    account: 'new',
    position: createIsolatedPosition(),
    run: ({ page, t }) => page.getByText(t('feed:empty.title')).waitFor(),
  },
  {
    name: 'offline',
    async run(context) {
      await waitForCards(context);
      await context.goOffline();
    },
  },
  {
    name: 'offline-uncached',
    run: createOfflineRun(({ page, t }) => page.getByRole('radio', { name: t('categories.cafe') }).click()),
  },
  {
    name: 'crash',
    // A card with no reward throws during render.
    prepare: (context) => stubFeedCards(context, { fortune: { reward: null } }),
    run: ({ page, t }) => page.getByText(t('crash.title')).waitFor(),
  },
  { name: 'offer', run: openLoadedOffer },
  {
    name: 'offer-task',
    prepare: (context) => stubFeedCards(context, { market: {} }),
    async run(context) {
      await openOffer(context, 'Le Panier Bleu');
      await keepScrolledIntoView(context.page.getByText(context.t('feed:offer.oddsAfterTask')), 'center');
    },
  },
  {
    name: 'offer-rules',
    async run(context) {
      await openFirstOffer(context);
      await keepScrolledIntoView(context.page.getByText(context.t('feed:offer.report')));
    },
  },
  { name: 'offer-loading', prepare: ({ page }) => stallRequests(page, '/offers'), run: openFirstOffer },
  { name: 'offer-error', prepare: ({ page }) => failRequests(page, '/offers'), run: openFirstOffer },
  { name: 'offer-missing', path: `/offers/${UNKNOWN_ID}` },
  {
    name: 'offer-offline',
    async run(context) {
      await openLoadedOffer(context);
      await context.goOffline();
    },
  },
  {
    name: 'offer-cooldown',
    account: 'new',
    async run({ user, start }) {
      const { campaign } = await createOffer();
      if (user) await winCoupon(user, campaign);
      await start(`/offers/${campaign.id}`);
    },
  },
  {
    name: 'offer-sold-out',
    account: 'new',
    async run({ page, t, start }) {
      const { campaign } = await createOffer({ stockTotal: 1 });
      await winCoupon(await createUser(), campaign);
      await start(`/offers/${campaign.id}`);
      await page.getByRole('button', { name: t('feed:offer.soldOut') }).waitFor();
    },
  },
  {
    name: 'empty-category',
    account: 'new',
    position: createIsolatedPosition(),
    run: ({ page, t }) => page.getByRole('radio', { name: t('categories.cafe') }).click(),
  },
];
