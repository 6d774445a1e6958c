import { createBrand, createUser } from '../support/api';
import {
  failRequests,
  keepScrolledIntoView,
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

/** A lunch break, a night that ends after midnight, a whole day and two closed days. */
const VARIED_HOURS = [
  ...[2, 3, 4].flatMap((weekday) => [
    { weekday, opensAtMinute: 480, closesAtMinute: 720 },
    { weekday, opensAtMinute: 840, closesAtMinute: 1140 },
  ]),
  { weekday: 5, opensAtMinute: 1080, closesAtMinute: 120 },
  { weekday: 6, opensAtMinute: 0, closesAtMinute: 0 },
];

/** Opens the page of a new store that has `hours` and no offers. */
async function openNewStore({ start, page, t }: SceneContext, hours: object[]) {
  const owner = await createUser();
  const { storeId } = await createBrand(owner);
  const { name, category, address, lat, lng, country } = await owner.get(`/stores/${storeId}`);
  await owner.put(`/stores/${storeId}`, { name, category, address, lat, lng, country, hours });
  await start(`/stores/${storeId}`);
  await keepScrolledIntoView(page.getByText(t('nearby:store.noOffers')), 'center');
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
  { name: 'location-blocked', permissions: { location: 'blocked' }, run: openNearby },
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
  { name: 'store-empty', run: (context) => openNewStore(context, []) },
  { name: 'store-hours', run: (context) => openNewStore(context, VARIED_HOURS) },
  { name: 'store-loading', prepare: ({ page }) => stallRequests(page, STORE_PATH), run: openStore },
  { name: 'store-error', prepare: ({ page }) => failRequests(page, STORE_PATH), run: openStore },
  {
    name: 'store-missing',
    path: `/stores/${UNKNOWN_ID}`,
    run: ({ page, t }) => page.getByText(t('nearby:store.removed')).waitFor(),
  },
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
  {
    name: 'area-offline',
    async run(context) {
      await searchCity(context, '');
      await context.goOffline();
      await context.page.getByRole('textbox', { name: context.t('nearby:city.search') }).fill('Sfax');
      await context.page
        .getByRole('button', { name: context.t('retry') })
        .last()
        .waitFor();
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
