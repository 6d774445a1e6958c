import type { SceneContext, Scene } from '../support/scenes';
import { createRequestScenes, failRequests, stallRequests, stubResponse } from '../support/scenes';
import { createBrand, createLiveCampaign, createUser, winCoupon } from '../support/api';

const CAMPAIGN_LIST_PATH = /^\/brands\/[^/]+\/campaigns$/;
const CAMPAIGN_PATH = /^\/campaigns\/[^/]+$/;

function waitForRows({ page, t }: SceneContext) {
  return page
    .getByRole('button', { name: `, ${t('campaigns:statuses.live')},` })
    .first()
    .waitFor();
}

async function pressCampaignRow({ page, t }: SceneContext, status: string) {
  const statusText = t(`campaigns:statuses.${status}`);
  await page.getByRole('radio', { name: statusText, exact: true }).click();
  await page
    .getByRole('button', { name: `, ${statusText},` })
    .first()
    .click();
}

async function openCampaign(context: SceneContext, status: string) {
  await pressCampaignRow(context, status);
  await context.page.getByRole('button', { name: context.t('campaigns:actions.duplicate') }).waitFor();
}

function createActionScene(name: string, labelKey: string, status = 'live'): Scene {
  return {
    name,
    run: async (app) => {
      await openCampaign(app, status);
      await app.pressButton(app.t(labelKey));
    },
  };
}

const ownerScenes: Scene[] = [
  { name: 'list', run: waitForRows },
  { name: 'list-loading', prepare: ({ page }) => stallRequests(page, CAMPAIGN_LIST_PATH) },
  {
    name: 'list-error',
    prepare: ({ page }) => failRequests(page, CAMPAIGN_LIST_PATH),
    run: ({ page, t }) => page.getByRole('button', { name: t('common:retry') }).waitFor(),
  },
  {
    name: 'list-no-matches',
    run: async (app) => {
      await waitForRows(app);
      await stubResponse(app.page, CAMPAIGN_LIST_PATH);
      await app.page.getByRole('radio', { name: app.t('campaigns:statuses.scheduled') }).click();
      await app.page.getByText(app.t('campaigns:empty.scheduled')).waitFor();
    },
  },
  { name: 'list-offline', run: (app) => waitForRows(app).then(app.goOffline) },
  { name: 'detail-live', run: (app) => openCampaign(app, 'live') },
  ...createRequestScenes({ name: 'detail', run: (app) => pressCampaignRow(app, 'live') }, CAMPAIGN_PATH),
  { name: 'detail-offline', run: (app) => openCampaign(app, 'live').then(app.goOffline) },
  { name: 'detail-draft', run: (app) => openCampaign(app, 'draft') },
  { name: 'detail-scheduled', run: (app) => openCampaign(app, 'scheduled') },
  { name: 'detail-paused', run: (app) => openCampaign(app, 'paused') },
  { name: 'detail-ended', run: (app) => openCampaign(app, 'ended') },
  {
    name: 'detail-removed',
    prepare: async ({ page, user }) => {
      const { brand } = await user?.get('/me/partner');
      const { items } = await user?.get(`/brands/${brand.id}/campaigns?status=ended`);
      await stubResponse(page, CAMPAIGN_PATH, { ...items[0], isRemoved: true });
    },
    run: (app) => pressCampaignRow(app, 'ended').then(() => app.page.getByRole('alert').waitFor()),
  },
  createActionScene('add-stock', 'campaigns:actions.addStock'),
  createActionScene('end', 'campaigns:actions.end'),
  createActionScene('delete', 'campaigns:actions.delete', 'draft'),
  createActionScene('edit', 'common:edit'),
  {
    name: 'edit-error',
    run: async (app) => {
      await openCampaign(app, 'live');
      await app.pressButton(app.t('common:edit'));
      await app.goOffline();
      await app.pressButton(app.t('common:save'));
      await app.page.getByRole('alert').last().waitFor();
    },
  },
];

export const scenes: Scene[] = [
  ...ownerScenes.map((scene): Scene => ({ ...scene, account: 'owner' })),
  {
    name: 'list-empty',
    account: 'new',
    mode: 'partner',
    prepare: async ({ user }) => user && createBrand(user),
    run: ({ page, t }) => page.getByText(t('campaigns:empty.title')).waitFor(),
  },
  {
    name: 'detail-sold-out',
    account: 'new',
    mode: 'partner',
    prepare: async ({ user }) => {
      if (!user) return;
      const campaign = await createLiveCampaign(user, await createBrand(user), { stockTotal: 1 });
      await winCoupon(await createUser(), campaign);
    },
    run: (app) => openCampaign(app, 'ended'),
  },
];
