import type { Page } from '@playwright/test';
import { addMenuPhoto, drawMenuPhoto, openMenuImport } from '../support/menuImport';
import { stubResponse, type Scene, type SceneContext } from '../support/scenes';

const createPrice = (amountMinor: number) => ({ amountMinor, currency: 'TND', exponent: 3 });

function createItem(categoryName: string, name: string, amountMinor: number, fields = {}) {
  return {
    categoryName,
    name,
    description: '',
    price: createPrice(amountMinor),
    isDoubtful: false,
    existingPrice: null,
    ...fields,
  };
}

const ITEMS = [
  createItem('Hot drinks', 'Cappuccino', 5500, {
    description: 'Double shot, steamed milk',
    existingPrice: createPrice(5000),
  }),
  createItem('Hot drinks', 'Almond Tee', 4200, { isDoubtful: true }),
  createItem('Hot drinks', 'قهوة عربية', 3500),
  createItem('Pastries', 'Pistachio baklava with orange blossom honey', 17_900),
  createItem('Pastries', 'Lemon Tart', 6800, { existingPrice: createPrice(6800) }),
];

// Concurrent scenes share one file, and Chromium cannot read a picked file that was rewritten.
let photoPathPromise: Promise<string> | undefined;

async function choosePhoto(context: SceneContext) {
  await openMenuImport(context);
  photoPathPromise ??= drawMenuPhoto(context);
  await addMenuPhoto(context, await photoPathPromise);
}

function stubImport(page: Page, fields: object) {
  return stubResponse(page, '/ai/extract', {
    id: 'import',
    progress: 0.55,
    failureCode: null,
    items: [],
    ...fields,
  });
}

/** A scene after "Read the menu", with `fields` as the state of the import. */
function createImportScene(
  name: string,
  fields: object,
  finish: (context: SceneContext) => Promise<unknown>,
): Scene {
  return {
    name,
    account: 'owner',
    prepare: ({ page }) => stubImport(page, fields),
    async run(context) {
      await choosePhoto(context);
      await context.pressButton(context.t('menuImport:source.submit'));
      await finish(context);
    },
  };
}

async function selectSource(context: SceneContext, kind: string) {
  await openMenuImport(context);
  await context.page.getByRole('radio', { name: context.t(`menuImport:source.${kind}`) }).click();
}

function createSourceScene(kind: string): Scene {
  return { name: kind, account: 'owner', run: (context) => selectSource(context, kind) };
}

const waitForText =
  (key: string) =>
  ({ page, t }: SceneContext) =>
    page
      .getByText(t(`menuImport:${key}`))
      .first()
      .waitFor();
const REVIEW = { status: 'succeeded', items: ITEMS };

export const scenes: Scene[] = [
  ...['photos', 'pdf', 'url'].map(createSourceScene),
  {
    name: 'offline',
    account: 'owner',
    async run(context) {
      await choosePhoto(context);
      // The browser's offline mode also blocks a blob URL that is still loading.
      await context.page
        .getByAltText(context.t('menuImport:photos.name', { number: 1 }))
        .evaluate((image: HTMLImageElement) => image.decode());
      await context.goOffline();
    },
  },
  createImportScene('progress', { status: 'running' }, waitForText('progress.running')),
  {
    name: 'progress-url',
    account: 'owner',
    prepare: ({ page }) => stubImport(page, { status: 'queued', progress: 0 }),
    async run(context) {
      await selectSource(context, 'url');
      await context.page
        .getByRole('textbox', { name: context.t('menuImport:url.label') })
        .fill('example.com/menu');
      await context.pressButton(context.t('menuImport:source.submit'));
      await waitForText('progress.queued')(context);
    },
  },
  createImportScene(
    'failed',
    { status: 'failed', failureCode: 'no_prices_found' },
    waitForText('failure.title'),
  ),
  createImportScene('review', REVIEW, waitForText('review.hint')),
  createImportScene('editor', REVIEW, ({ page }) => page.getByText('Almond Tee').click()),
  createImportScene('review-photos', REVIEW, ({ pressButton, t }) =>
    pressButton(t('menuImport:review.showPhotos')),
  ),
  createImportScene('stores', REVIEW, async ({ user, pressButton, t }) => {
    const { stores } = await user?.get('/me/partner');
    await pressButton(t('menuImport:stores.single', { name: stores[0].name }));
  }),
];
