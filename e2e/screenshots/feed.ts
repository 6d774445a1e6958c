import { createIsolatedPosition, winCoupon } from '../support/api';
import { createOffer, openOffer } from '../support/moments';
import { failRequests, stallRequests, UNKNOWN_ID, type Scene, type SceneContext } from '../support/scenes';

const openFirstOffer = (context: SceneContext) => openOffer(context, 'Café Jasmin');

export const scenes: Scene[] = [
  { name: 'cards', run: ({ page }) => page.getByText('Café Jasmin').first().waitFor() },
  { name: 'loading', prepare: ({ page }) => stallRequests(page, '/feed') },
  { name: 'error', prepare: ({ page }) => failRequests(page, '/feed') },
  { name: 'empty', account: 'new', position: createIsolatedPosition() },
  {
    name: 'offline',
    async run({ page, goOffline }) {
      await page.getByText('Café Jasmin').first().waitFor();
      await goOffline();
    },
  },
  { name: 'offer', run: openFirstOffer },
  {
    name: 'offer-rules',
    async run(context) {
      await openFirstOffer(context);
      await context.page.getByText(context.t('feed:offer.report')).scrollIntoViewIfNeeded();
    },
  },
  { name: 'offer-loading', prepare: ({ page }) => stallRequests(page, '/offers'), run: openFirstOffer },
  { name: 'offer-error', prepare: ({ page }) => failRequests(page, '/offers'), run: openFirstOffer },
  { name: 'offer-missing', path: `/offers/${UNKNOWN_ID}` },
  {
    name: 'offer-offline',
    async run(context) {
      await openFirstOffer(context);
      await context.page.getByText(context.t('feed:offer.terms'), { exact: true }).waitFor();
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
    name: 'empty-category',
    account: 'new',
    position: createIsolatedPosition(),
    run: ({ page, t }) => page.getByRole('radio', { name: t('categories.cafe') }).click(),
  },
];
