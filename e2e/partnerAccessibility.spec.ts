import {
  createBrand,
  createLiveCampaign,
  createUser,
  expect,
  findAccessibilityViolations,
  test,
  type App,
} from './support';
import { addCatalogueItems } from './support/builder';

async function createOwner() {
  const owner = await createUser();
  const brand = await createBrand(owner);
  await addCatalogueItems(owner, brand.storeId);
  await createLiveCampaign(owner, brand, { title: 'Morning spin' });
  return owner;
}

/** Waits for `text`, which shows that the screen has loaded. Polls, because contrast is low during a fade. */
async function expectAccessibleScreen({ page }: App, text: string) {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
  await expect.poll(() => findAccessibilityViolations(page), { timeout: 30_000 }).toEqual([]);
}

test('brand setup has no serious accessibility violation', async ({ openApp }) => {
  const app = await openApp({ user: await createUser(), mode: 'partner' });
  await expectAccessibleScreen(app, app.t('stores:setup.submit'));
});

test('the campaign list, detail and editor have no serious accessibility violation', async ({ openApp }) => {
  const app = await openApp({ user: await createOwner(), mode: 'partner' });
  await expectAccessibleScreen(app, 'Morning spin');
  await app.pressButton(/^Morning spin/);
  await expectAccessibleScreen(app, app.t('campaigns:actions.duplicate'));
  await app.pressButton(app.t('edit'));
  await expectAccessibleScreen(app, app.t('builder:copy.title'));
});

test('the catalogue and its tools have no serious accessibility violation', async ({ openApp }) => {
  const app = await openApp({ user: await createOwner(), mode: 'partner' });
  await app.openTab('PartnerCatalogue');
  await expectAccessibleScreen(app, 'Espresso');
  await app.pressButton(app.t('catalogue:tools.CatalogueOrder'));
  await expectAccessibleScreen(app, 'Espresso');
  await app.pressButton(app.t('back'));
  await app.pressButton(app.t('catalogue:tools.QrSheet'));
  await expectAccessibleScreen(app, app.t('catalogue:sheet.staysValid'));
  await app.pressButton(app.t('back'));
  await app.pressButton(app.t('catalogue:partner.addItem'));
  await expectAccessibleScreen(app, app.t('catalogue:editor.barcodeHint'));
});

test('the store list and staff have no serious accessibility violation', async ({ openApp }) => {
  const app = await openApp({ user: await createOwner(), mode: 'partner' });
  await app.openTab('Stores');
  await expectAccessibleScreen(app, app.t('stores:brand.edit'));
  await app.pressButton(app.t('stores:list.staff', { value: 0 }));
  await expectAccessibleScreen(app, app.t('staff:emptyTitle'));
});

test('the idle counter and its log have no serious accessibility violation', async ({ openApp }) => {
  const app = await openApp({ user: await createOwner(), mode: 'partner' });
  await app.pressButton(app.t('campaigns:scan'));
  await expectAccessibleScreen(app, app.t('counter:typeInstead'));
  await app.pressButton(app.t('counter:log.open'));
  await expectAccessibleScreen(app, app.t('counter:log.emptyTitle'));
});
