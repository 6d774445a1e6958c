import { createBrand, createLiveCampaign } from '../support/api';
import { createChargedBrand } from '../support/billing';
import {
  failRequests,
  keepScrolledIntoView,
  stallRequests,
  type Scene,
  type SceneContext,
} from '../support/scenes';

const ANALYTICS_PATH = /\/analytics$/;

function getChart({ page }: SceneContext) {
  return page.getByRole('img', { name: /\d/ }).last();
}

async function openAnalytics(app: SceneContext) {
  await app.openTab('Analytics');
  await getChart(app).waitFor();
}

function getHeading({ page, t }: SceneContext, key: string) {
  return page.getByRole('heading', { name: t(`analytics:${key}`), exact: true }).last();
}

function scrollToHeading(app: SceneContext, key: string) {
  return keepScrolledIntoView(getHeading(app, key));
}

/** `prepare` runs after the brand's analytics have loaded, which use the same path as a campaign's. */
async function pressSurveyRow(app: SceneContext, prepare?: () => Promise<unknown>) {
  const { brand } = await app.user?.get('/me/partner');
  const { items } = await app.user?.get(`/brands/${brand.id}/campaigns`);
  const survey = items.find(({ format }: { format: string }) => format === 'survey');
  await openAnalytics(app);
  await getHeading(app, 'byCampaign').evaluate((heading) => heading.scrollIntoView());
  await prepare?.();
  await app.page.getByRole('button', { name: survey.title }).last().click();
}

async function openSurvey(app: SceneContext) {
  await pressSurveyRow(app);
  await app.page.getByText(app.t('analytics:survey.title')).waitFor();
}

const ownerScenes: Scene[] = [
  { name: 'overview', run: openAnalytics },
  {
    name: 'day',
    run: async (app) => {
      await openAnalytics(app);
      await app.page.getByRole('radio', { name: app.t('analytics:periods.30') }).click();
      await app.page.getByRole('radio', { name: app.t('analytics:series.viewCount') }).click();
      await getChart(app).click();
    },
  },
  {
    name: 'table',
    run: async (app) => {
      await openAnalytics(app);
      await app.pressButton(app.t('analytics:chart.showTable'));
      await app.page
        .getByRole('button', { name: app.t('analytics:chart.hideTable') })
        .evaluate((button) => button.scrollIntoView());
    },
  },
  { name: 'insights', run: (app) => openAnalytics(app).then(() => scrollToHeading(app, 'stores.title')) },
  { name: 'campaigns', run: (app) => openAnalytics(app).then(() => scrollToHeading(app, 'byCampaign')) },
  { name: 'campaign', run: openSurvey },
  {
    name: 'campaign-loading',
    run: (app) => pressSurveyRow(app, () => stallRequests(app.page, ANALYTICS_PATH)),
  },
  { name: 'campaign-error', run: (app) => pressSurveyRow(app, () => failRequests(app.page, ANALYTICS_PATH)) },
  { name: 'campaign-offline', run: (app) => openSurvey(app).then(app.goOffline) },
  {
    name: 'insights-error',
    prepare: ({ page }) => failRequests(page, /\/insights$/),
    run: (app) => openAnalytics(app).then(() => scrollToHeading(app, 'stores.title')),
  },
  { name: 'survey', run: (app) => openSurvey(app).then(() => scrollToHeading(app, 'survey.title')) },
  {
    name: 'loading',
    prepare: ({ page }) => stallRequests(page, ANALYTICS_PATH),
    run: (app) => app.openTab('Analytics'),
  },
  {
    name: 'error',
    prepare: ({ page }) => failRequests(page, ANALYTICS_PATH),
    run: (app) => app.openTab('Analytics'),
  },
  { name: 'offline', run: (app) => openAnalytics(app).then(app.goOffline) },
];

export const scenes: Scene[] = [
  ...ownerScenes.map((scene): Scene => ({ ...scene, account: 'owner' })),
  {
    name: 'first-day',
    account: 'new',
    mode: 'partner',
    prepare: async ({ user }) => user && createChargedBrand(user, 0),
    run: openAnalytics,
  },
  {
    name: 'no-activity',
    account: 'new',
    mode: 'partner',
    prepare: async ({ user }) => user && createLiveCampaign(user, await createBrand(user)),
    run: openAnalytics,
  },
  {
    name: 'insights-pending',
    account: 'new',
    mode: 'partner',
    prepare: async ({ user }) => user && createLiveCampaign(user, await createBrand(user)),
    run: (app) => openAnalytics(app).then(() => scrollToHeading(app, 'stores.title')),
  },
  {
    name: 'empty',
    account: 'new',
    mode: 'partner',
    prepare: async ({ user }) => user && createBrand(user),
    run: (app) =>
      app.openTab('Analytics').then(() => app.page.getByText(app.t('analytics:empty.title')).waitFor()),
  },
];
