import {
  failRequests,
  stallRequests,
  stubResponse,
  UNKNOWN_ID,
  type Scene,
  type SceneContext,
} from '../support/scenes';

const STORE_PATH = /^\/stores\/[\da-f-]{36}$/;
const openNearby = ({ openTab }: SceneContext) => openTab('Nearby');

async function openPreview({ page, t, openTab }: SceneContext) {
  await openTab('Nearby');
  await page.getByRole('button', { name: t('nearby:map.expand') }).click();
  await page.getByTestId('map-view').getByRole('button').last().click();
  await page.getByTestId('store-preview').waitFor();
}

async function openStore(context: SceneContext) {
  await openPreview(context);
  await context.pressButton(context.t('nearby:store.open'));
}

async function searchCity({ page, t }: SceneContext, query = 'Sfax') {
  await page.getByRole('button', { name: new RegExp(t('feed:area.change', { area: '.+' })) }).click();
  await page.getByRole('textbox', { name: t('nearby:city.search') }).fill(query);
}

export const scenes: Scene[] = [
  { name: 'list', run: openNearby },
  { name: 'preview', run: openPreview },
  { name: 'loading', prepare: ({ page }) => stallRequests(page, '/stores/nearby'), run: openNearby },
  { name: 'empty', prepare: ({ page }) => stubResponse(page, '/stores/nearby'), run: openNearby },
  { name: 'error', prepare: ({ page }) => failRequests(page, '/stores/nearby'), run: openNearby },
  {
    name: 'offline',
    async run({ page, openTab, goOffline }) {
      await openTab('Nearby');
      await page.getByTestId('map-view').waitFor();
      await goOffline();
    },
  },
  { name: 'location-denied', permissions: { location: 'denied' }, run: openNearby },
  {
    name: 'city-search',
    permissions: { location: 'denied' },
    async run({ page, t, openTab }) {
      await openTab('Nearby');
      await page.getByRole('textbox', { name: t('nearby:city.search') }).fill('Mar');
      await page.getByText(t('nearby:city.prompt')).waitFor({ state: 'detached' });
    },
  },
  { name: 'store', run: openStore },
  { name: 'store-loading', prepare: ({ page }) => stallRequests(page, STORE_PATH), run: openStore },
  { name: 'store-error', prepare: ({ page }) => failRequests(page, STORE_PATH), run: openStore },
  { name: 'store-missing', path: `/stores/${UNKNOWN_ID}` },
  {
    name: 'store-offline',
    async run(context) {
      await openStore(context);
      await context.page.getByText(context.t('nearby:store.offers')).waitFor();
      await context.goOffline();
    },
  },
  {
    name: 'no-matches',
    async run({ page, t, openTab }) {
      await openTab('Nearby');
      await page.getByRole('textbox', { name: t('nearby:search') }).fill('zzz');
      await page.getByText(t('nearby:noMatches.title')).waitFor();
    },
  },
  { name: 'area', run: (context) => searchCity(context, '') },
  {
    name: 'area-no-matches',
    async run(context) {
      await searchCity(context, 'Qqqq');
      await context.page.getByText(context.t('nearby:city.noMatchesTitle')).waitFor();
    },
  },
  { name: 'area-loading', prepare: ({ page }) => stallRequests(page, /^\/cities$/), run: searchCity },
  {
    name: 'area-error',
    prepare: ({ page }) => failRequests(page, /^\/cities$/),
    async run(context) {
      await searchCity(context);
      await context.page.getByRole('button', { name: context.t('retry') }).waitFor();
    },
  },
];
