import { createBrand, createUser, expect, findAccessibilityViolations, test } from './support';
import { addMenuPhoto, drawMenuPhoto, openMenuImport } from './support/menuImport';

const OCR_TIMEOUT = { timeout: 90_000 };

test('acceptance 10: a menu photo becomes a review table, and saving adds its items to the catalogue', async ({
  openApp,
}) => {
  test.slow();
  const owner = await createUser();
  const brand = await createBrand(owner);
  const app = await openApp({ user: owner, mode: 'partner' });
  await openMenuImport(app);
  await addMenuPhoto(app, await drawMenuPhoto(app));
  await app.pressButton('Read the menu');

  await expect(app.page.getByRole('checkbox', { name: /^Include / })).toHaveCount(4, OCR_TIMEOUT);
  expect(await findAccessibilityViolations(app.page)).toEqual([]);
  await app.pressButton('Save 4 items');

  await expect(app.page.getByText('Step 3 of 3')).toBeHidden();
  await expect(app.page.getByText('Pistachio Baklava')).toBeVisible();
  expect((await owner.get(`/stores/${brand.storeId}/items`)).items).toMatchObject([
    {
      name: 'Cappuccino',
      categoryName: 'Hot drinks',
      description: 'Double shot, steamed milk',
      price: { amountMinor: 5500 },
    },
    { name: 'Almond Tea', categoryName: 'Hot drinks', price: { amountMinor: 4200 } },
    { name: 'Lemon Tart', categoryName: 'Pastries', price: { amountMinor: 6800 } },
    { name: 'Pistachio Baklava', categoryName: 'Pastries', price: { amountMinor: 7900 } },
  ]);
});

test('a photo without prices shows the cause and stays selected', async ({ openApp }) => {
  test.slow();
  const owner = await createUser();
  await createBrand(owner);
  const app = await openApp({ user: owner, mode: 'partner' });
  await openMenuImport(app);
  await addMenuPhoto(app, await drawMenuPhoto(app, '<h1>Closed on Mondays</h1>'));
  await app.pressButton('Read the menu');

  await expect(app.page.getByRole('heading', { name: 'Could not read, add manually' })).toBeVisible(
    OCR_TIMEOUT,
  );
  await expect(app.page.getByText(/^We found no prices/)).toBeVisible();
  await expect(app.page.getByText('Photos: 1 of 10')).toBeVisible();
});
