import path from 'node:path';
import type { FormatName } from '../src/themes/formats';
import {
  createBrand,
  createUser,
  expect,
  findAccessibilityViolations,
  test as baseTest,
  type App,
} from './support';
import {
  addCatalogueItems,
  getBuilderField,
  getStepTab,
  openBuilder,
  openBuilderStep,
  publishDraft,
  VIDEO_PATH,
} from './support/builder';
import { MOMENT_SOLVERS, winMoment } from './support/moments';

const IMAGE_PATH = path.resolve(__dirname, '../assets/icon.png');

async function createPartner() {
  const owner = await createUser();
  const brand = await createBrand(owner);
  await addCatalogueItems(owner, brand.storeId);
  return {
    owner,
    brand,
    listCampaigns: async () => (await owner.get(`/brands/${brand.id}/campaigns`)).items,
  };
}

/** An owner on the Campaigns tab of a new brand with a small catalogue. */
const test = baseTest.extend<{ partner: Awaited<ReturnType<typeof createPartner>> & { app: App } }>({
  partner: async ({ openApp }, use) => {
    const partner = await createPartner();
    await use({ ...partner, app: await openApp({ user: partner.owner, mode: 'partner' }) });
  },
});

async function fillQuestion(app: App) {
  await getBuilderField(app, 'questions.label', { number: 1 }).fill('Which tea do we pour most?');
  await getBuilderField(app, 'choices.choice', { number: 1 }).fill('Earl Grey');
  await getBuilderField(app, 'choices.choice', { number: 2 }).fill('Mint');
}

async function fillQuiz(app: App) {
  await fillQuestion(app);
  await app.page.getByRole('radio', { name: app.t('builder:choices.markCorrect', { number: 2 }) }).click();
}

async function uploadMedia(app: App, kind: 'image' | 'video', filePath: string) {
  await app.pickFiles(() => app.pressButton(app.t(`builder:media.add.${kind}`)), [filePath]);
  await app.page.getByRole('button', { name: app.t('builder:media.replace') }).waitFor();
}

async function setCertainOdds(app: App) {
  await openBuilderStep(app, 'reward');
  await getBuilderField(app, 'odds.label').fill('100');
}

/** Each function starts on the content step, and enters what its format needs to be published and won. */
const CONTENT_FILLERS: Record<FormatName, (app: App) => Promise<void>> = {
  fortune: setCertainOdds,
  reveal: setCertainOdds,
  tap: (app) => getBuilderField(app, 'tap.target').fill('5'),
  async watch(app) {
    await uploadMedia(app, 'video', VIDEO_PATH);
    await fillQuestion(app);
    await getBuilderField(app, 'watch.pauseAt').fill('2');
  },
  quiz: fillQuiz,
  async survey(app) {
    await app.page.getByRole('radio', { name: app.t('builder:survey.choice') }).click();
    await fillQuestion(app);
  },
  social: (app) => getBuilderField(app, 'social.secretCode').fill('Jasmine'),
  market: (app) => getBuilderField(app, 'market.itemCount').fill('2'),
  puzzle: (app) => uploadMedia(app, 'image', IMAGE_PATH),
};

for (const format of Object.keys(CONTENT_FILLERS) as FormatName[]) {
  test(`builds, publishes and wins a ${format} campaign`, async ({ partner, openApp }) => {
    const { app, brand, listCampaigns } = partner;
    await openBuilder(app, format);
    await openBuilderStep(app, 'content');
    await CONTENT_FILLERS[format](app);
    await publishDraft(app);
    const [campaign] = await listCampaigns();

    const buyer = await createUser();
    await winMoment(
      await openApp({ user: buyer, position: brand.position }),
      brand.name,
      format,
      campaign.config,
    );

    expect((await buyer.get('/wallet')).items).toMatchObject([{ status: 'active', format }]);
  });
}

test('acceptance 2: a Quiz of 20 seconds is refused with a duration error', async ({ partner }) => {
  const { app, listCampaigns } = partner;
  await openBuilder(app, 'quiz');
  await openBuilderStep(app, 'content');
  await fillQuiz(app);
  await getBuilderField(app, 'duration.label').fill('20');
  await openBuilderStep(app, 'review');

  await app.pressButton(app.t('builder:publish'));

  await expect(app.page.getByText(app.t('builder:fieldErrors.duration_out_of_range'))).toBeInViewport();
  await expect(getBuilderField(app, 'duration.label')).toHaveValue('20');
  expect(await listCampaigns()).toMatchObject([{ status: 'draft' }]);
});

test('publishes the default Fortune campaign in five taps', async ({ partner: { app } }) => {
  for (const labelKey of [
    'campaigns:create',
    'builder:next',
    'builder:next',
    'builder:next',
    'builder:publish',
  ]) {
    await app.pressButton(app.t(labelKey));
  }
  await app.pressButton(app.t('done'));

  await expect(app.page.getByRole('button', { name: 'Spin to win: 10% off, Live' })).toBeVisible();
});

test('schedules a campaign with the date picker', async ({ partner: { app, listCampaigns } }) => {
  await openBuilder(app);
  await openBuilderStep(app, 'reward');
  await app.pressButton(/^Starts:/);
  await app.page.getByRole('dialog').locator('input').fill('2099-03-01T09:30');
  await app.pressButton(app.t('done'));
  await app.page.getByRole('radio', { name: app.t('builder:schedule.oneWeek') }).click();

  await publishDraft(app, 'scheduled');

  expect(await listCampaigns()).toMatchObject([
    { status: 'scheduled', startAt: '2099-03-01T08:30:00.000Z', endAt: '2099-03-08T22:59:59.999Z' },
  ]);
});

test('keeps one draft with the last change across leaving and reopening', async ({ partner }) => {
  const { app, listCampaigns } = partner;
  await openBuilder(app, 'social');
  await openBuilderStep(app, 'content');
  await getBuilderField(app, 'copy.title').fill('Find the word');
  await app.pressButton(app.t('close'));

  await app.page.getByRole('button', { name: 'Find the word, Draft' }).click();
  await app.pressButton(app.t('campaigns:actions.continueDraft'));
  await openBuilderStep(app, 'content');
  await getBuilderField(app, 'social.secretCode').fill('OLIVE');

  await expect
    .poll(listCampaigns)
    .toMatchObject([{ title: 'Find the word', config: { secretCode: 'OLIVE' } }]);
});

test('a preview issues no coupon', async ({ partner: { app, owner, listCampaigns } }) => {
  await openBuilder(app);
  await setCertainOdds(app);
  await openBuilderStep(app, 'review');

  await app.pressButton(app.t('campaigns:actions.preview'));
  await app.pressButton(app.t('moments:start'));
  await MOMENT_SOLVERS.fortune(app, {});
  await app.pressButton(app.t('moments:result.closePreview'));

  await expect(app.page.getByRole('button', { name: app.t('builder:publish') })).toBeVisible();
  expect((await owner.get('/wallet')).items).toEqual([]);
  expect(await listCampaigns()).toMatchObject([{ status: 'draft', stockLeft: 50 }]);
});

test('publishes an AI draft after an edit', async ({ partner: { app, listCampaigns } }) => {
  await openBuilder(app, 'quiz');
  await app.pressButton(app.t('builder:generation.button'));
  await app.page.getByRole('button', { name: app.t('builder:generation.again') }).waitFor();
  await openBuilderStep(app, 'content');
  await expect(getBuilderField(app, 'questions.label', { number: 2 })).not.toBeEmpty();
  await getBuilderField(app, 'copy.title').fill('Know your tea');

  await publishDraft(app);

  expect(await listCampaigns()).toMatchObject([
    { status: 'live', format: 'quiz', title: 'Know your tea', mediaUrl: expect.stringMatching(/\.webp$/) },
  ]);
});

test('no step has a serious accessibility violation', async ({ partner: { app } }) => {
  await openBuilder(app, 'quiz');
  for (const step of ['format', 'reward', 'content', 'review'] as const) {
    await openBuilderStep(app, step);
    await expect(getStepTab(app, step)).toHaveAttribute('aria-selected', 'true');
    expect(await findAccessibilityViolations(app.page)).toEqual([]);
  }
});
