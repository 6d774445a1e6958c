import type { FormatName } from '../../src/themes/formats';
import { FORMATS } from '../../src/utils/campaigns/formats';
import type { SceneContext, Scene } from '../support/scenes';
import { createRequestScenes, failRequests, keepScrolledIntoView, stallRequests } from '../support/scenes';
import { createBrand } from '../support/api';
import {
  addCatalogueItems,
  getBuilderField,
  openBuilder,
  openBuilderStep,
  publishDraft,
  VIDEO_PATH,
} from '../support/builder';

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

const builderScenes: Scene[] = [
  { name: 'format', run: (app) => openBuilder(app) },
  {
    name: 'reward',
    run: async (app) => {
      await openBuilder(app);
      await openBuilderStep(app, 'reward');
    },
  },
  createRewardScene('reward-amount', 'amount'),
  createRewardScene('reward-free-item', 'freeItem'),
  createRewardScene('reward-perk', 'perk'),
  {
    name: 'stores',
    run: async (app) => {
      await openBuilder(app);
      await openBuilderStep(app, 'reward');
      await app.pressButton(new RegExp(`^${app.t('builder:stores.label')}:`));
    },
  },
  ...FORMATS.map((format) => ({
    name: `content-${format}`,
    run: async (app: SceneContext) => {
      await openBuilder(app, format);
      await openBuilderStep(app, 'content');
    },
  })),
  {
    name: 'schedule',
    run: async (app) => {
      await openBuilder(app);
      await openBuilderStep(app, 'reward');
      await keepScrolledIntoView(app.page.getByRole('heading', { name: app.t('builder:schedule.title') }));
    },
  },
  {
    name: 'video',
    run: async (app) => {
      await openVideoUpload(app);
      await keepScrolledIntoView(
        app.page.getByRole('button', { name: app.t('builder:media.replace') }),
        'end',
      );
    },
  },
  {
    name: 'late-checkpoint',
    run: async (app) => {
      await openVideoUpload(app);
      const pauseField = getBuilderField(app, 'watch.pauseAt');
      await pauseField.fill('50');
      await keepScrolledIntoView(app.page.getByRole('alert'), 'center');
    },
  },
  {
    name: 'offline',
    run: async (app) => {
      await openBuilder(app);
      await app.goOffline();
      await openBuilderStep(app, 'reward');
      await app.page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'review',
    run: async (app) => {
      await openBuilder(app);
      await openBuilderStep(app, 'review');
    },
  },
  {
    name: 'summary',
    run: async (app) => {
      await openBuilder(app);
      await openBuilderStep(app, 'review');
      await keepScrolledIntoView(app.page.getByRole('button', { name: app.t('campaigns:actions.preview') }));
    },
  },
  {
    name: 'discard',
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
    name: 'refused',
    run: async (app) => {
      await openBuilder(app, 'quiz');
      await openBuilderStep(app, 'review');
      await app.pressButton(app.t('builder:publish'));
      await app.page.getByText(app.t('builder:fixErrors')).waitFor();
    },
  },
  {
    name: 'payment-overdue',
    prepare: ({ page }) => failRequests(page, /\/publish$/, { status: 402, code: 'payment_overdue' }),
    run: async (app) => {
      await openBuilder(app);
      await openBuilderStep(app, 'review');
      await app.pressButton(app.t('builder:publish'));
      await app.page.getByText(app.t('builder:paymentOverdue')).waitFor();
    },
  },
  { name: 'generated', run: (app) => generateDraft(app, 'social') },
  {
    name: 'generated-quiz',
    run: (app) => generateDraft(app, 'quiz').then(() => openBuilderStep(app, 'content')),
  },
  {
    name: 'generated-puzzle',
    run: (app) => generateDraft(app, 'puzzle').then(() => openBuilderStep(app, 'content')),
  },
  {
    name: 'replace',
    run: async (app) => {
      await openBuilder(app);
      await openBuilderStep(app, 'reward');
      await getBuilderField(app, 'reward.discount').fill('35');
      await openBuilderStep(app, 'format');
      await app.pressButton(app.t('builder:generation.button'));
    },
  },
  ...createRequestScenes({ name: 'upload', run: openVideoUpload }, '/media'),
  {
    name: 'generation-loading',
    prepare: ({ page }) => stallRequests(page, '/ai/draft'),
    run: (app) => openBuilder(app).then(() => app.pressButton(app.t('builder:generation.button'))),
  },
  {
    name: 'generation-failed',
    prepare: ({ page }) => failRequests(page, '/ai/draft'),
    run: async (app) => {
      await openBuilder(app);
      await app.pressButton(app.t('builder:generation.button'));
      await app.page.getByText(app.t('builder:errors.draft_failed')).waitFor();
    },
  },
  {
    name: 'published',
    run: async (app) => {
      await openBuilder(app);
      await publishDraft(app);
    },
  },
  {
    name: 'scheduled',
    run: async (app) => {
      await openBuilder(app);
      await openBuilderStep(app, 'reward');
      await app.page.getByRole('radio', { name: app.t('builder:schedule.tomorrow') }).click();
      await publishDraft(app, 'scheduled');
    },
  },
];

export const scenes: Scene[] = builderScenes.map((scene) => ({
  ...scene,
  account: 'new',
  mode: 'partner',
  prepare: (context) => Promise.all([createSceneBrand(context), scene.prepare?.(context)]),
}));
