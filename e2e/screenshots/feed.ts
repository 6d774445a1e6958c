import { createIsolatedPosition } from '../support/api';
import { openOffer } from '../support/moments';
import { failRequests, stallRequests, type Scene, type SceneContext } from '../support/scenes';

const openFirstOffer = (context: SceneContext) => openOffer(context, 'Café Jasmin');

export const scenes: Scene[] = [
  { name: 'cards' },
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
];
