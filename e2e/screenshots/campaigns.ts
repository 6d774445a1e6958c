import type { SceneContext, Scene } from '../support/scenes';
import { failRequests, stallRequests, stubResponse } from '../support/scenes';
import { openBuilder, openBuilderStep, publishDraft } from '../support/builder';

const CAMPAIGN_LIST_PATH = /^\/brands\/[^/]+\/campaigns$/;
const EDITED_FORMATS = ['fortune', 'tap', 'watch', 'quiz', 'survey', 'social', 'market', 'puzzle'] as const;

async function openCampaign({ page, t }: SceneContext, status: string) {
  const statusText = t(`campaigns:statuses.${status}`);
  await page.getByRole('radio', { name: statusText, exact: true }).click();
  await page
    .getByRole('button', { name: `, ${statusText},` })
    .first()
    .click();
  await page.getByRole('button', { name: t('campaigns:actions.duplicate') }).waitFor();
}

function createActionScene(name: string, labelKey: string): Scene {
  return {
    name,
    run: async (app) => {
      await openCampaign(app, 'live');
      await app.pressButton(app.t(labelKey));
    },
  };
}

/** The demo owner's list stays the same from one scene to the next, because each draft is deleted. */
async function deleteDefaultDrafts({ user }: SceneContext) {
  const { brand } = await user?.get('/me/partner');
  const { items } = await user?.get(`/brands/${brand.id}/campaigns?status=draft&limit=50`);
  for (const draft of items.slice(0, -1)) await user?.delete(`/campaigns/${draft.id}`);
}

const ownerScenes: Scene[] = [
  { name: 'list', prepare: deleteDefaultDrafts },
  { name: 'list-loading', prepare: ({ page }) => stallRequests(page, CAMPAIGN_LIST_PATH) },
  { name: 'list-empty', prepare: ({ page }) => stubResponse(page, CAMPAIGN_LIST_PATH) },
  { name: 'list-error', prepare: ({ page }) => failRequests(page, CAMPAIGN_LIST_PATH) },
  { name: 'list-offline', run: (app) => app.goOffline() },
  { name: 'detail-live', run: (app) => openCampaign(app, 'live') },
  { name: 'detail-draft', run: (app) => openCampaign(app, 'draft') },
  { name: 'detail-ended', run: (app) => openCampaign(app, 'ended') },
  createActionScene('add-stock', 'campaigns:actions.addStock'),
  createActionScene('end', 'campaigns:actions.end'),
  createActionScene('edit', 'common:edit'),
  { name: 'builder-format', run: (app) => openBuilder(app) },
  {
    name: 'builder-reward',
    run: async (app) => {
      await openBuilder(app);
      await openBuilderStep(app, 'reward');
    },
  },
  {
    name: 'builder-stores',
    run: async (app) => {
      await openBuilder(app);
      await openBuilderStep(app, 'reward');
      await app.pressButton(new RegExp(`^${app.t('builder:stores.label')}:`));
    },
  },
  ...EDITED_FORMATS.map((format) => ({
    name: `builder-content-${format}`,
    run: async (app: SceneContext) => {
      await openBuilder(app, format);
      await openBuilderStep(app, 'content');
    },
  })),
  {
    name: 'builder-review',
    run: async (app) => {
      await openBuilder(app);
      await openBuilderStep(app, 'review');
    },
  },
  {
    name: 'builder-refused',
    run: async (app) => {
      await openBuilder(app, 'quiz');
      await openBuilderStep(app, 'review');
      await app.pressButton(app.t('builder:publish'));
      await app.page.getByText(app.t('builder:fixErrors')).waitFor();
    },
  },
  {
    name: 'builder-payment-overdue',
    prepare: ({ page }) => failRequests(page, /\/publish$/, { status: 402, code: 'payment_overdue' }),
    run: async (app) => {
      await openBuilder(app);
      await openBuilderStep(app, 'review');
      await app.pressButton(app.t('builder:publish'));
      await app.page.getByText(app.t('builder:paymentOverdue')).waitFor();
    },
  },
  {
    name: 'builder-generated',
    run: async (app) => {
      await openBuilder(app, 'social');
      await app.pressButton(app.t('builder:generation.button'));
      await app.page.getByRole('button', { name: app.t('builder:generation.again') }).waitFor();
    },
  },
  {
    name: 'builder-generation-failed',
    prepare: ({ page }) => failRequests(page, '/ai/draft'),
    run: async (app) => {
      await openBuilder(app);
      await app.pressButton(app.t('builder:generation.button'));
      await app.page.getByText(app.t('builder:generation.failed')).waitFor();
    },
  },
  {
    name: 'builder-published',
    prepare: async ({ page, user }) => {
      // Publishing for real would add a campaign to the demo feed.
      const { brand } = await user?.get('/me/partner');
      const { items } = await user?.get(`/brands/${brand.id}/campaigns?status=live`);
      await stubResponse(page, /\/publish$/, items[0]);
    },
    run: async (app) => {
      await openBuilder(app);
      await publishDraft(app);
    },
  },
];

export const scenes: Scene[] = ownerScenes.map((scene) => ({ ...scene, account: 'owner' }));
