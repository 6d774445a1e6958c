import { randomUUID } from 'node:crypto';
import { substituteArabicNames } from '../support/arabicNames';
import { failRequests, stallRequests, stubResponse, type Scene, type SceneContext } from '../support/scenes';

const DEALS_PATH = /\/deals$/;
const COMPARISON_PATH = '/list/comparison';

async function openBestDeal({ openTab, pressButton, t }: SceneContext, name = 'Cappuccino') {
  await openTab('List');
  await pressButton(t('list:bestDealFor', { name }));
}

async function openComparison({ openTab, pressButton, t }: SceneContext) {
  await openTab('List');
  await pressButton(t('list:compare'));
}

async function openEntry({ openTab, page, t }: SceneContext, name: string) {
  await openTab('List');
  await page.getByRole('button', { name: t('list:edit', { name, quantity: 1 }) }).click();
}

async function loadListAndGoOffline({ openTab, page, goOffline }: SceneContext) {
  await openTab('List');
  await page.getByRole('checkbox', { name: 'Cappuccino' }).waitFor();
  await goOffline();
}

function addFreeText({ user }: SceneContext, name: string) {
  const ids = { id: randomUUID(), itemId: randomUUID() };
  const edit = { ...ids, type: 'add', name, quantity: 1, isChecked: false, addedAt: new Date() };
  return Promise.resolve(user?.post('/list', { edits: [edit] }));
}

export const scenes: Scene[] = [
  { name: 'entries', run: (app) => app.openTab('List') },
  { name: 'empty', account: 'new', run: (app) => app.openTab('List') },
  { name: 'loading', prepare: ({ page }) => stallRequests(page, '/list'), run: (app) => app.openTab('List') },
  { name: 'error', prepare: ({ page }) => failRequests(page, '/list'), run: (app) => app.openTab('List') },
  {
    name: 'offline',
    async run(app) {
      await loadListAndGoOffline(app);
      await app.page.getByRole('checkbox', { name: 'Cappuccino' }).dispatchEvent('click');
    },
  },
  { name: 'arabic-names', prepare: substituteArabicNames, run: (app) => app.openTab('List') },
  {
    name: 'refused',
    async run({ openTab, page, t, pressButton }) {
      await openTab('List');
      await page.getByRole('checkbox', { name: 'Cappuccino' }).waitFor();
      await failRequests(page, /^\/list$/, {
        code: 'validation_failed',
        errors: [{ field: 'edits.0.name', code: 'invalid' }],
      });
      await page.getByRole('textbox', { name: t('list:add.label') }).fill('Birthday candles');
      await pressButton(t('list:add.submit'));
    },
  },
  {
    name: 'empty-name',
    async run({ openTab, pressButton, t }) {
      await openTab('List');
      await pressButton(t('list:add.submit'));
    },
  },
  {
    name: 'entry-free-text',
    account: 'new',
    prepare: (app) => addFreeText(app, 'Birthday candles'),
    run: (app) => openEntry(app, 'Birthday candles'),
  },
  { name: 'entry', run: (app) => openEntry(app, 'Cappuccino') },
  {
    name: 'undo',
    account: 'new',
    prepare: (app) => addFreeText(app, 'Birthday candles'),
    async run(app) {
      await openEntry(app, 'Birthday candles');
      await app.pressButton(app.t('remove'));
    },
  },
  { name: 'best-deal', run: (app) => openBestDeal(app) },
  { name: 'best-deal-arabic-names', prepare: substituteArabicNames, run: (app) => openBestDeal(app) },
  {
    name: 'best-deal-no-area',
    account: 'new',
    permissions: { location: 'blocked' },
    prepare: (app) => addFreeText(app, 'Cappuccino'),
    run: (app) => openBestDeal(app),
  },
  {
    name: 'best-deal-pack-size',
    account: 'new',
    prepare: (app) => addFreeText(app, 'Olive oil 750 ml'),
    run: (app) => openBestDeal(app, 'Olive oil 750 ml'),
  },
  {
    name: 'best-deal-empty',
    account: 'new',
    prepare: (app) => addFreeText(app, 'Birthday candles'),
    run: (app) => openBestDeal(app, 'Birthday candles'),
  },
  {
    name: 'best-deal-loading',
    prepare: ({ page }) => stallRequests(page, DEALS_PATH),
    run: (app) => openBestDeal(app),
  },
  {
    name: 'best-deal-error',
    prepare: ({ page }) => failRequests(page, DEALS_PATH),
    run: (app) => openBestDeal(app),
  },
  { name: 'comparison', run: openComparison },
  { name: 'comparison-arabic-names', prepare: substituteArabicNames, run: openComparison },
  {
    name: 'comparison-complete',
    account: 'new',
    prepare: (app) => Promise.all(['Cappuccino', 'Sourdough baguette'].map((name) => addFreeText(app, name))),
    run: openComparison,
  },
  {
    name: 'comparison-empty',
    prepare: ({ page }) => stubResponse(page, COMPARISON_PATH, { plans: null }),
    run: openComparison,
  },
  {
    name: 'comparison-per-item',
    async run(app) {
      await openComparison(app);
      await app.page.getByRole('radio', { name: app.t('deals:comparison.perItem') }).click();
    },
  },
  { name: 'best-deal-offline', run: (app) => loadListAndGoOffline(app).then(() => openBestDeal(app)) },
  { name: 'comparison-offline', run: (app) => loadListAndGoOffline(app).then(() => openComparison(app)) },
  {
    name: 'comparison-loading',
    prepare: ({ page }) => stallRequests(page, COMPARISON_PATH),
    run: openComparison,
  },
  {
    name: 'comparison-error',
    prepare: ({ page }) => failRequests(page, COMPARISON_PATH),
    run: openComparison,
  },
];
