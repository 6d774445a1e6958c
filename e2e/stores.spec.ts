import {
  createBrand,
  createEmail,
  createLiveCampaign,
  createUser,
  expect,
  findAccessibilityViolations,
  readInbox,
  test,
  winCoupon,
} from './support';
import { setUpBrand } from './support/brandSetup';

test('a new owner sets up a brand at their position', async ({ openApp }) => {
  const owner = await createUser();
  const app = await openApp({ user: owner, mode: 'partner' });
  await setUpBrand(app, 'Café du Phare');
  expect(await owner.get('/me/partner')).toMatchObject({
    brand: { name: 'Café du Phare', category: 'cafe' },
    stores: [{ name: 'La Marsa', currency: 'TND', timeZone: 'Africa/Tunis' }],
  });
});

test('an owner adds a store in a searched city, open past midnight', async ({ openApp }) => {
  const owner = await createUser();
  const brand = await createBrand(owner);
  const { page, t, openTab, pressButton } = await openApp({ user: owner, mode: 'partner' });
  await openTab('Stores');
  await pressButton(t('stores:list.add'));
  await page.getByRole('textbox', { name: t('stores:editor.name') }).fill('Presqu’île');
  await page.getByRole('textbox', { name: t('stores:address') }).fill('5 Place Bellecour');
  await pressButton(t('stores:pin.chooseCity'));
  await page.getByRole('textbox', { name: t('nearby:city.search') }).fill('lyon');
  await page.getByRole('button', { name: /Lyon.*France/i }).click();
  await pressButton(t('stores:hours.add'));
  await page.getByRole('textbox', { name: t('stores:hours.closesAt') }).fill('2');
  await expect(page.getByText(t('stores:country.currency', { currency: 'EUR' }))).toBeVisible();
  expect(await findAccessibilityViolations(page)).toEqual([]);
  await pressButton(t('save'));

  await expect(page.getByRole('heading', { name: 'Presqu’île' })).toBeVisible();
  const { items } = await owner.get(`/brands/${brand.id}/stores`);
  const store = await owner.get(`/stores/${items[1].id}`);
  expect(store.timeZone).toBe('Europe/Paris');
  expect(store.hours).toContainEqual({ weekday: 7, opensAtMinute: 540, closesAtMinute: 120 });
});

test('removing a store explains where its coupons go', async ({ openApp }) => {
  const owner = await createUser();
  const brand = await createBrand(owner);
  await owner.post(`/brands/${brand.id}/stores`, {
    name: 'Lac 2',
    address: '1 Rue du Lac',
    country: 'TN',
    ...brand.position,
  });
  await winCoupon(await createUser(), await createLiveCampaign(owner, brand));
  const { page, t, openTab, pressButton } = await openApp({ user: owner, mode: 'partner' });
  const editLabel = t('stores:list.edit', { store: brand.stores[0].name });
  await openTab('Stores');
  await pressButton(editLabel);
  await pressButton(t('stores:removal.action'));
  await expect(
    page.getByText(t('stores:removal.movedCouponCount', { count: 1, store: 'Lac 2' })),
  ).toBeVisible();
  await pressButton(t('stores:removal.action'));
  await expect(page.getByRole('heading', { name: 'Lac 2' })).toBeVisible();
  await expect(page.getByRole('button', { name: editLabel })).toHaveCount(0);
});

test('invited staff land on the scanner until the owner removes them', async ({ openApp }) => {
  const [owner, email] = [await createUser(), createEmail()];
  await createBrand(owner);
  const { page, t, openTab, pressButton } = await openApp({ user: owner, mode: 'partner' });
  await openTab('Stores');
  await pressButton(t('stores:list.staff', { value: '0' }));
  await page.getByRole('textbox', { name: t('staff:email') }).fill(email);
  await pressButton(t('staff:invite'));
  await expect(page.getByRole('button', { name: t('staff:remove', { email }) })).toBeVisible();
  expect(await readInbox(email)).toMatchObject([{ subject: 'Join the Café Jasmin team on Perkade' }]);

  const staffApp = await openApp({ user: await createUser({ email }), mode: 'partner' });
  await expect(staffApp.page.getByTestId('scanner-view')).toBeAttached();
  await expect(staffApp.page.getByRole('tab')).toHaveCount(0);

  await pressButton(t('staff:remove', { email }));
  await pressButton(t('staff:removeConfirm'));
  await expect(page.getByText(t('staff:emptyTitle'))).toBeVisible();
  await staffApp.restart();
  await expect(staffApp.page.getByText(t('counter:removed.title'))).toBeVisible();
  await expect(staffApp.page.getByTestId('scanner-view')).toHaveCount(0);
});
