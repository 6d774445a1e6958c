import type { FormatName } from '../../src/themes/formats';
import { FORMATS } from '../../src/utils/campaigns/formats';
import type { SceneContext, Scene } from '../support/scenes';
import {
  createRequestScenes,
  failRequests,
  keepScrolledIntoView,
  stallRequests,
  stubResponse,
} from '../support/scenes';
import { createBrand, createLiveCampaign, createUser, winCoupon } from '../support/api';
import {
  addCatalogueItems,
  getBuilderField,
  openBuilder,
  openBuilderStep,
  publishDraft,
  VIDEO_PATH,
} from '../support/builder';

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

/** The builder saves drafts, so its scenes use a new brand and leave the demo owner's list unchanged. */
async function createSceneBrand({ user }: SceneContext) {
  if (!user) return;
  const brand = await createBrand(user);
  await addCatalogueItems(user, brand.storeId);
  await user.post(`/brands/${brand.id}/stores`, {
    name: 'Lac 2',
    address: '1 Rue du Lac',
    country: 'TN',
    ...brand.position,
  });
}

async function generateDraft(app: SceneContext, format: FormatName) {
  await openBuilder(app, format);
  await app.pressButton(app.t('builder:generation.button'));
  await app.page.getByRole('button', { name: app.t('builder:generation.again') }).waitFor();
}

async function openVideoUpload(app: SceneContext) {
  await openBuilder(app, 'watch');
  await openBuilderStep(app, 'content');
  await app.pickFiles(() => app.pressButton(app.t('builder:media.add.video')), [VIDEO_PATH]);
}

function createRewardScene(name: string, rewardType: string): Scene {
  return {
    name,
    run: async (app) => {
      await openBuilder(app);
      await openBuilderStep(app, 'reward');
      await app.page.getByRole('radio', { name: app.t(`builder:reward.types.${rewardType}`) }).click();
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

const newBrandScenes: Scene[] = [
  { name: 'list-empty', run: ({ page, t }) => page.getByText(t('campaigns:empty.title')).waitFor() },
  { name: 'builder-format', run: (app) => openBuilder(app) },
  {
    name: 'builder-reward',
    run: async (app) => {
      await openBuilder(app);
      await openBuilderStep(app, 'reward');
    },
  },
  createRewardScene('builder-reward-amount', 'amount'),
  createRewardScene('builder-reward-free-item', 'freeItem'),
  createRewardScene('builder-reward-perk', 'perk'),
  {
    name: 'builder-stores',
    run: async (app) => {
      await openBuilder(app);
      await openBuilderStep(app, 'reward');
      await app.pressButton(new RegExp(`^${app.t('builder:stores.label')}:`));
    },
  },
  ...FORMATS.map((format) => ({
    name: `builder-content-${format}`,
    run: async (app: SceneContext) => {
      await openBuilder(app, format);
      await openBuilderStep(app, 'content');
    },
  })),
  {
    name: 'builder-schedule',
    run: async (app) => {
      await openBuilder(app);
      await openBuilderStep(app, 'reward');
      await keepScrolledIntoView(app.page.getByRole('heading', { name: app.t('builder:schedule.title') }));
    },
  },
  {
    name: 'builder-video',
    run: async (app) => {
      await openVideoUpload(app);
      await keepScrolledIntoView(
        app.page.getByRole('button', { name: app.t('builder:media.replace') }),
        'end',
      );
    },
  },
  {
    name: 'builder-late-checkpoint',
    run: async (app) => {
      await openVideoUpload(app);
      const pauseField = getBuilderField(app, 'watch.pauseAt');
      await pauseField.fill('50');
      await keepScrolledIntoView(app.page.getByRole('alert'), 'center');
    },
  },
  {
    name: 'builder-offline',
    run: async (app) => {
      await openBuilder(app);
      await app.goOffline();
      await openBuilderStep(app, 'reward');
      await app.page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'builder-review',
    run: async (app) => {
      await openBuilder(app);
      await openBuilderStep(app, 'review');
    },
  },
  {
    name: 'builder-summary',
    run: async (app) => {
      await openBuilder(app);
      await openBuilderStep(app, 'review');
      await keepScrolledIntoView(app.page.getByRole('button', { name: app.t('campaigns:actions.preview') }));
    },
  },
  {
    name: 'builder-discard',
    run: async (app) => {
      await openBuilder(app);
      await app.goOffline();
      await openBuilderStep(app, 'reward');
      await getBuilderField(app, 'reward.discount').fill('35');
      await app.pressButton(app.t('common:close'));
      await app.page.getByText(app.t('common:discard.title')).waitFor();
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
  { name: 'builder-generated', run: (app) => generateDraft(app, 'social') },
  {
    name: 'builder-generated-quiz',
    run: (app) => generateDraft(app, 'quiz').then(() => openBuilderStep(app, 'content')),
  },
  {
    name: 'builder-generated-puzzle',
    run: (app) => generateDraft(app, 'puzzle').then(() => openBuilderStep(app, 'content')),
  },
  {
    name: 'builder-replace',
    run: async (app) => {
      await openBuilder(app);
      await openBuilderStep(app, 'reward');
      await getBuilderField(app, 'reward.discount').fill('35');
      await openBuilderStep(app, 'format');
      await app.pressButton(app.t('builder:generation.button'));
    },
  },
  ...createRequestScenes({ name: 'builder-upload', run: openVideoUpload }, '/media'),
  {
    name: 'builder-generation-loading',
    prepare: ({ page }) => stallRequests(page, '/ai/draft'),
    run: (app) => openBuilder(app).then(() => app.pressButton(app.t('builder:generation.button'))),
  },
  {
    name: 'builder-generation-failed',
    prepare: ({ page }) => failRequests(page, '/ai/draft'),
    run: async (app) => {
      await openBuilder(app);
      await app.pressButton(app.t('builder:generation.button'));
      await app.page.getByText(app.t('builder:errors.draft_failed')).waitFor();
    },
  },
  {
    name: 'builder-published',
    run: async (app) => {
      await openBuilder(app);
      await publishDraft(app);
    },
  },
  {
    name: 'builder-scheduled',
    run: async (app) => {
      await openBuilder(app);
      await openBuilderStep(app, 'reward');
      await app.page.getByRole('radio', { name: app.t('builder:schedule.tomorrow') }).click();
      await publishDraft(app, 'scheduled');
    },
  },
];

export const scenes: Scene[] = [
  ...ownerScenes.map((scene): Scene => ({ ...scene, account: 'owner' })),
  ...newBrandScenes.map((scene): Scene => ({
    ...scene,
    account: 'new',
    mode: 'partner',
    prepare: (context) => Promise.all([createSceneBrand(context), scene.prepare?.(context)]),
  })),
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
