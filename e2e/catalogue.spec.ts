import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';
import {
  createBrand,
  createEmail,
  createLiveCampaign,
  createUser,
  expect,
  findAccessibilityViolations,
  signUp,
  test,
} from './support';

async function createCafe(itemNames: string[] = [], brandFields = {}) {
  const owner = await createUser();
  const brand = await createBrand(owner, brandFields);
  const itemsPath = `/stores/${brand.storeId}/items`;
  for (const name of itemNames)
    await owner.post(itemsPath, { name, priceMinor: 4500, categoryName: 'Coffee' });
  const { store, publicUrl } = await owner.get(`/stores/${brand.storeId}/catalogue`);
  const listItems = async () => (await owner.get(itemsPath)).items;
  return { owner, brand, publicUrl, path: `/c/${store.qrSlug}`, listItems };
}

const getField = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

test('a buyer sees the item that a partner adds, and puts it on the List', async ({ openApp }) => {
  const { owner, path } = await createCafe();
  const partnerApp = await openApp({ user: owner, mode: 'partner' });
  await partnerApp.openTab('PartnerCatalogue');
  await partnerApp.pressButton('Add an item');
  await getField(partnerApp.page, 'Name').fill('Mint tea');
  await getField(partnerApp.page, 'Price').fill('3,2');
  await partnerApp.pressButton('Save');
  await expect(partnerApp.page.getByRole('switch', { name: 'Available: Mint tea' })).toBeChecked();

  const buyer = await createUser();
  const app = await openApp({ user: buyer, path });
  await expect(app.page.getByRole('button', { name: /Mint tea.*3\.200/ })).toBeVisible();
  await app.pressButton('Add Mint tea to your List');
  await expect
    .poll(async () => (await buyer.get('/list')).items)
    .toMatchObject([{ name: 'Mint tea', quantity: 1 }]);
  expect(await findAccessibilityViolations(app.page)).toEqual([]);
});

test('a partner renames a category', async ({ openApp }) => {
  const { owner, listItems } = await createCafe(['Espresso']);
  const app = await openApp({ user: owner, mode: 'partner' });
  await app.openTab('PartnerCatalogue');
  await app.pressButton(app.t('catalogue:tools.CatalogueOrder'));
  await app.pressButton(app.t('catalogue:order.rename'));
  await getField(app.page, 'Name').fill('Hot drinks');
  await app.pressButton('Save');

  await expect(app.page.getByRole('heading', { name: 'Hot drinks' })).toBeVisible();
  expect(await listItems()).toMatchObject([{ categoryName: 'Hot drinks' }]);
});

test('a partner reorders items and marks one sold out', async ({ openApp }) => {
  const { owner, listItems } = await createCafe(['Espresso', 'Latte', 'Mocha']);
  const app = await openApp({ user: owner, mode: 'partner' });
  await app.openTab('PartnerCatalogue');
  await app.page.getByRole('switch', { name: 'Available: Latte' }).click();
  await app.pressButton('Reorder');
  await app.pressButton('Move Mocha to the top');
  await app.pressButton('Move Espresso down');
  await expect
    .poll(listItems)
    .toMatchObject([{ name: 'Mocha' }, { name: 'Latte', isSoldOut: true }, { name: 'Espresso' }]);
});

test('a scan ranks the brand first in the feed', async ({ openApp }) => {
  const near = await createCafe([], { name: 'Near Cafe' });
  const { position } = near.brand;
  const far = await createCafe(['Latte'], {
    name: 'Far Cafe',
    position: { ...position, lat: position.lat + 0.1 },
  });
  for (const { owner, brand } of [near, far]) await createLiveCampaign(owner, brand);
  const app = await openApp({ user: await createUser(), position });
  const getCardTop = async (name: RegExp) =>
    (await app.page.getByRole('button', { name }).boundingBox())?.y ?? NaN;
  expect(await getCardTop(/Near Cafe/)).toBeLessThan(await getCardTop(/Far Cafe/));

  await app.openTab('Nearby');
  await app.pressButton(app.t('nearby:scan'));
  await app.scanQrCode(far.publicUrl);
  await expect(app.page.getByText('Latte', { exact: true })).toBeVisible();
  await app.pressButton('Back');
  await app.openTab('Feed');
  await expect.poll(async () => (await getCardTop(/Far Cafe/)) < (await getCardTop(/Near Cafe/))).toBe(true);
});

test('a link that is opened before sign-up leads to its catalogue afterwards', async ({ openApp }) => {
  const { path } = await createCafe(['Latte']);
  const app = await openApp({ path });
  await signUp(app, createEmail());
  await app.pressButton('Not now');
  await expect(app.page.getByText('Latte', { exact: true })).toBeVisible();
});

test('the printed QR code opens the public page', async ({ openApp, page }) => {
  const { owner } = await createCafe(['Espresso', 'Crème <b>brûlée</b>']);
  const app = await openApp({ user: owner, mode: 'partner' });
  await app.openTab('PartnerCatalogue');
  await app.pressButton('QR codes');
  const [download] = await Promise.all([app.page.waitForEvent('download'), app.pressButton('Print')]);

  await page.setContent(await readFile(await download.path(), 'utf8'));
  const { data, width, height } = PNG.sync.read(await page.locator('.card').first().screenshot());
  await page.goto(jsQR(new Uint8ClampedArray(data), width, height)?.data ?? 'about:blank');
  await page.getByRole('searchbox').fill('creme');
  await page.getByRole('button', { name: 'Search' }).click();
  await expect(page.getByRole('heading', { level: 3 })).toHaveText(['Crème <b>brûlée</b>']);
  expect(await findAccessibilityViolations(page)).toEqual([]);
});
