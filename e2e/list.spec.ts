import {
  createBrand,
  createIsolatedPosition,
  createLiveCampaign,
  createUser,
  expect,
  findAccessibilityViolations,
  test,
  winCoupon,
  type App,
} from './support';

async function createCafe(name: string, position, prices: Record<string, number>) {
  const owner = await createUser();
  const brand = await createBrand(owner, { name, position });
  for (const [itemName, priceMinor] of Object.entries(prices)) {
    await owner.post(`/stores/${brand.storeId}/items`, { name: itemName, priceMinor });
  }
  const { store } = await owner.get(`/stores/${brand.storeId}/catalogue`);
  return { owner, brand, cataloguePath: `/c/${store.qrSlug}` };
}

async function addFreeText({ page }: App, text: string) {
  const field = page.getByRole('textbox', { name: 'Add anything' });
  await field.fill(text);
  await field.press('Enter');
  await expect(field).toHaveValue('');
}

const getItems = async (buyer) => (await buyer.get('/list')).items;

test('a won coupon changes the order of Best deal for a catalogue item', async ({ openApp }) => {
  const position = createIsolatedPosition();
  const jasmin = await createCafe('Jasmin', position, { Cappuccino: 6000 });
  const phare = await createCafe('Phare', position, { cappucino: 5200 });
  const buyer = await createUser();
  const app = await openApp({ user: buyer, position, path: phare.cataloguePath });
  const deals = app.page.getByRole('radio', { name: /Price updated/ });

  await app.pressButton('Add cappucino to your List');
  await app.pressButton('Back');
  await app.openTab('List');
  await app.pressButton('Best deal for cappucino');
  await expect(deals.filter({ hasText: 'Best price' })).toHaveText(/Phare.*5\.200.*Save 0\.800/);

  await app.pressButton('Back');
  await winCoupon(buyer, await createLiveCampaign(jasmin.owner, jasmin.brand));
  await app.pressButton('Best deal for cappucino');
  await expect(deals.filter({ hasText: 'Best price' })).toHaveText(/Jasmin.*4\.500.*Save 0\.700.*25% off/);
  expect(await findAccessibilityViolations(app.page)).toEqual([]);

  await app.pressButton('Buy at Jasmin');
  await expect
    .poll(() => getItems(buyer))
    .toMatchObject([{ name: 'Cappuccino', product: { brandName: 'Jasmin' } }]);
});

test('an item checked offline is still checked after a restart, and then on the server', async ({
  openApp,
}) => {
  const buyer = await createUser();
  const app = await openApp({ user: buyer });
  const checkbox = app.page.getByRole('checkbox', { name: 'Milk' });
  const pendingRows = app.page.getByRole('button', { name: /waiting to sync/ });
  await app.openTab('List');
  await addFreeText(app, 'Milk');
  await expect.poll(() => getItems(buyer)).toHaveLength(1);
  await expect(pendingRows).toHaveCount(0);

  await app.goOffline();
  await checkbox.click();
  await addFreeText(app, 'Bread');
  await app.restart();
  await app.openTab('List');
  await expect(checkbox).toBeChecked();
  await expect(pendingRows).toHaveCount(2);

  await app.goOnline();
  await expect(pendingRows).toHaveCount(0);
  await expect(checkbox).toBeChecked();
  expect(await getItems(buyer)).toMatchObject([{ name: 'Bread' }, { name: 'Milk', isChecked: true }]);
  expect(await findAccessibilityViolations(app.page)).toEqual([]);
});

test('the per-item plan moves each entry to its cheapest store', async ({ openApp }) => {
  const position = createIsolatedPosition();
  await createCafe('Jasmin', position, { Milk: 1000, Bread: 900 });
  await createCafe('Phare', position, { Milk: 1400, Bread: 600 });
  const buyer = await createUser();
  const app = await openApp({ user: buyer, position });
  await app.openTab('List');
  await addFreeText(app, 'milk');
  await addFreeText(app, 'bread');

  await app.pressButton('Compare stores');
  await expect(app.page.getByText(/Splitting your shopping saves 0\.300/)).toBeVisible();
  expect(await findAccessibilityViolations(app.page)).toEqual([]);
  await app.page.getByRole('radio', { name: /Cheapest per item/ }).click();
  await app.pressButton('Shop this way');
  await expect
    .poll(() => getItems(buyer))
    .toMatchObject([{ product: { brandName: 'Phare' } }, { product: { brandName: 'Jasmin' } }]);
});
