import { readFile } from 'node:fs/promises';
import { createBrand, createUser, getDemoUser, type TestUser } from '../support/api';
import {
  createRequestScenes,
  failRequests,
  keepScrolledIntoView,
  stallRequests,
  type Scene,
  type SceneContext,
} from '../support/scenes';

async function getDemoCatalogue() {
  const owner = await getDemoUser('owner');
  const { stores } = await owner.get('/me/partner');
  const { store } = await owner.get(`/stores/${stores[0].id}/catalogue`);
  const { items } = await owner.get(`/stores/${store.id}/items`);
  return { store, items };
}

async function openCatalogue({ start, page }: SceneContext) {
  const { store, items } = await getDemoCatalogue();
  await start(`/c/${store.qrSlug}`);
  await page.getByText(items[0].name, { exact: true }).last().waitFor();
  return items;
}

const openLink = async ({ start }: SceneContext) => start(`/c/${(await getDemoCatalogue()).store.qrSlug}`);

async function openScanner({ t, openTab, pressButton }: SceneContext) {
  await openTab('Nearby');
  await pressButton(t('nearby:scan'));
}

async function pressPartnerButtons({ t, openTab, pressButton }: SceneContext, ...keys: string[]) {
  await openTab('PartnerCatalogue');
  for (const key of keys) await pressButton(t(key));
}

function createPartnerScene(name: string, ...buttonKeys: string[]): Scene {
  return { name, account: 'owner', run: (context) => pressPartnerButtons(context, ...buttonKeys) };
}

async function openItemEditor({ openTab, page }: SceneContext) {
  await openTab('PartnerCatalogue');
  const { items } = await getDemoCatalogue();
  await page.getByText(items[0].name, { exact: true }).last().click();
}

async function openCategory(context: SceneContext) {
  await pressPartnerButtons(context, 'catalogue:tools.CatalogueOrder');
  const { items } = await getDemoCatalogue();
  await context.page.getByText(items[0].categoryName, { exact: true }).last().click();
}

/** Names in both directions that end in a digit or a bracket, which an unisolated name would misplace. */
const MIXED_ITEMS = [
  { name: 'Coca-Cola (33 cl)', categoryName: 'مشروبات باردة', priceMinor: 3500 },
  {
    name: 'عصير برتقال (كبير)',
    description: 'Pressé minute, 100%',
    categoryName: 'مشروبات باردة',
    priceMinor: 6000,
    isSoldOut: true,
  },
  { name: '7 Up', categoryName: 'Erfrischungsgetränke', priceMinor: 125_000 },
];

async function createCatalogue(owner: TestUser, items: object[]) {
  const { storeId } = await createBrand(owner, { name: '21 Café & Co.' });
  for (const item of items) await owner.post(`/stores/${storeId}/items`, item);
  return owner.get(`/stores/${storeId}/catalogue`);
}

/** Opens the catalogue of a new brand that has `items`, as a buyer. */
async function openNewCatalogue({ start }: SceneContext, items: object[]) {
  const { store } = await createCatalogue(await createUser(), items);
  await start(`/c/${store.qrSlug}`);
}

function createMixedOwnerScene(name: string, run: (context: SceneContext) => Promise<unknown>): Scene {
  return {
    name,
    account: 'new',
    mode: 'partner',
    prepare: async ({ user }) => user && createCatalogue(user, MIXED_ITEMS),
    run,
  };
}

const itemEditorScene: Scene = { name: 'edit-item', account: 'owner', run: openItemEditor };
const itemOrderScene: Scene = { name: 'order-items', account: 'owner', run: openCategory };
const barcodeScene = createPartnerScene(
  'new-item-barcode',
  'catalogue:partner.addItem',
  'catalogue:editor.scanBarcode',
);

export const scenes: Scene[] = [
  {
    name: 'buyer',
    account: 'new',
    async run(context) {
      const [item] = await openCatalogue(context);
      await context.pressButton(context.t('catalogue:item.addNamed', { name: item.name }));
      const toast = context.page.getByText(context.t('catalogue:item.added', { name: item.name }));
      await context.page.getByText(context.t('catalogue:item.onList', { quantity: 1 })).waitFor();
      await toast.first().waitFor({ state: 'hidden' });
    },
  },
  {
    name: 'item',
    async run(context) {
      const [item] = await openCatalogue(context);
      await context.page.getByText(item.name, { exact: true }).last().click();
    },
  },
  {
    name: 'item-on-list',
    account: 'new',
    async run(context) {
      const [item] = await openCatalogue(context);
      await context.page.getByText(item.name, { exact: true }).last().click();
      await context.pressButton(context.t('catalogue:item.add'));
      await context.page.getByText(context.t('catalogue:item.onYourList'), { exact: true }).waitFor();
    },
  },
  {
    name: 'no-matches',
    async run(context) {
      await openCatalogue(context);
      await context.page.getByRole('textbox', { name: context.t('catalogue:browser.search') }).fill('zzz');
      await context.page.getByText(context.t('catalogue:browser.noMatchesTitle')).waitFor();
    },
  },
  {
    name: 'mixed-names',
    account: 'new',
    async run(context) {
      await openNewCatalogue(context, MIXED_ITEMS);
      await context.page.getByText('Coca-Cola').waitFor();
    },
  },
  {
    name: 'empty',
    account: 'new',
    async run(context) {
      await openNewCatalogue(context, []);
      await context.page.getByText(context.t('catalogue:buyer.emptyTitle')).waitFor();
    },
  },
  {
    name: 'closed-link',
    path: '/c/000000000000',
    prepare: ({ page }) => failRequests(page, '/visits', { status: 410, code: 'store_closed' }),
    run: ({ page, t }) => page.getByText(t('catalogue:link.closedMessage')).waitFor(),
  },
  { name: 'loading', prepare: ({ page }) => stallRequests(page, /\/catalogue$/), run: openLink },
  {
    name: 'error',
    prepare: ({ page }) => failRequests(page, /\/catalogue$/),
    async run(context) {
      await openLink(context);
      await context.page.getByRole('button', { name: context.t('retry') }).waitFor();
    },
  },
  { name: 'offline', run: (context) => openCatalogue(context).then(context.goOffline) },
  {
    name: 'unknown-link',
    path: '/c/000000000000',
    run: ({ page, t }) => page.getByText(t('catalogue:link.unknownTitle')).waitFor(),
  },
  { name: 'scanner', run: openScanner },
  {
    name: 'scanner-invalid',
    async run(context) {
      await openScanner(context);
      await context.pressButton(context.t('catalogue:scanner.open'));
      await context.scanQrCode('https://example.com');
      await keepScrolledIntoView(context.page.getByText(context.t('catalogue:scanner.invalidCode')), 'end');
    },
  },
  { name: 'scanner-denied', permissions: { camera: 'blocked' }, run: openScanner },
  createPartnerScene('partner'),
  ...createRequestScenes(createPartnerScene('partner'), /\/catalogue$/),
  {
    name: 'partner-offline',
    account: 'owner',
    async run({ page, openTab, goOffline }) {
      await openTab('PartnerCatalogue');
      await page.getByRole('switch').first().waitFor();
      await goOffline();
    },
  },
  {
    ...createPartnerScene('partner-empty'),
    account: 'new',
    mode: 'partner',
    prepare: async ({ user }) => user && createBrand(user),
  },
  createPartnerScene('new-item', 'catalogue:partner.addItem', 'save'),
  {
    name: 'new-item-end',
    account: 'owner',
    async run(context) {
      await pressPartnerButtons(context, 'catalogue:partner.addItem');
      await keepScrolledIntoView(context.page.getByText(context.t('catalogue:editor.saveAndAdd')));
    },
  },
  itemEditorScene,
  createMixedOwnerScene('remove-item', async (context) => {
    await context.openTab('PartnerCatalogue');
    await context.page.getByText('Coca-Cola').click();
    await context.pressButton(context.t('catalogue:editor.remove'));
  }),
  createMixedOwnerScene('order-mixed-names', (context) =>
    pressPartnerButtons(context, 'catalogue:tools.CatalogueOrder'),
  ),
  ...createRequestScenes(itemEditorScene, /\/items\/[^/]+$/),
  barcodeScene,
  { ...barcodeScene, name: 'new-item-barcode-denied', permissions: { camera: 'blocked' } },
  itemOrderScene,
  ...Object.entries({ loading: stallRequests, error: failRequests }).map(([state, interceptRequests]) => ({
    ...itemOrderScene,
    name: `order-items-${state}`,
    async run(context: SceneContext) {
      // The Catalogue tab loads from the same path, so it must finish first.
      await context.openTab('PartnerCatalogue');
      await context.page.getByRole('switch').first().waitFor();
      await interceptRequests(context.page, /\/items$/);
      await openCategory(context);
    },
  })),
  {
    name: 'order-rename',
    account: 'owner',
    run: (context) =>
      openCategory(context).then(() => context.pressButton(context.t('catalogue:order.rename'))),
  },
  createPartnerScene('order', 'catalogue:tools.CatalogueOrder'),
  createPartnerScene('copy', 'catalogue:tools.CatalogueCopy'),
  createPartnerScene('qr-sheet', 'catalogue:tools.QrSheet'),
  {
    name: 'qr-printed',
    account: 'owner',
    async run(context) {
      const { page, pressButton, t } = context;
      await pressPartnerButtons(context, 'catalogue:tools.QrSheet');
      await page.getByRole('radio', { name: t('catalogue:sheet.poster') }).click();
      await page.getByRole('img', { name: t('catalogue:sheet.preview') }).waitFor();
      const [download] = await Promise.all([
        page.waitForEvent('download'),
        pressButton(t('catalogue:sheet.print')),
      ]);
      await page.setContent(await readFile(await download.path(), 'utf8'));
    },
  },
  createMixedOwnerScene('qr-poster', async (context) => {
    await pressPartnerButtons(context, 'catalogue:tools.QrSheet');
    await context.page.getByRole('radio', { name: context.t('catalogue:sheet.poster') }).click();
  }),
];
