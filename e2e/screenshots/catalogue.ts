import { createBrand, getDemoUser } from '../support/api';
import {
  createRequestScenes,
  failRequests,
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

const openScanner = ({ t, pressButton }: SceneContext) => pressButton(t('catalogue:link.scanAgain'));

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

const itemEditorScene: Scene = { name: 'edit-item', account: 'owner', run: openItemEditor };

export const scenes: Scene[] = [
  {
    name: 'buyer',
    account: 'new',
    async run(context) {
      const [item] = await openCatalogue(context);
      await context.pressButton(context.t('catalogue:item.addNamed', { name: item.name }));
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
    name: 'no-matches',
    async run(context) {
      await openCatalogue(context);
      await context.page.getByRole('textbox', { name: context.t('catalogue:browser.search') }).fill('zzz');
      await context.page.getByText(context.t('catalogue:browser.noMatchesTitle')).waitFor();
    },
  },
  { name: 'loading', prepare: ({ page }) => stallRequests(page, /\/catalogue$/), run: openLink },
  { name: 'error', prepare: ({ page }) => failRequests(page, /\/catalogue$/), run: openLink },
  { name: 'offline', run: (context) => openCatalogue(context).then(context.goOffline) },
  { name: 'unknown-link', path: '/c/000000000000' },
  { name: 'scanner', path: '/c/000000000000', run: openScanner },
  { name: 'scanner-denied', path: '/c/000000000000', permissions: { camera: 'blocked' }, run: openScanner },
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
  itemEditorScene,
  ...createRequestScenes(itemEditorScene, /\/items\/[^/]+$/),
  createPartnerScene('new-item-barcode', 'catalogue:partner.addItem', 'catalogue:editor.scanBarcode'),
  { name: 'order-items', account: 'owner', run: openCategory },
  {
    name: 'order-rename',
    account: 'owner',
    run: (context) =>
      openCategory(context).then(() => context.pressButton(context.t('catalogue:order.rename'))),
  },
  createPartnerScene('order', 'catalogue:tools.CatalogueOrder'),
  createPartnerScene('copy', 'catalogue:tools.CatalogueCopy'),
  createPartnerScene('qr-sheet', 'catalogue:tools.QrSheet'),
];
