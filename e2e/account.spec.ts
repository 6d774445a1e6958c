import { readFile } from 'node:fs/promises';
import {
  createBrand,
  createEmail,
  createIsolatedPosition,
  createLiveCampaign,
  createUser,
  expect,
  findAccessibilityViolations,
  readInbox,
  requestEmailCode,
  sendRequest,
  signUp,
  test,
  winCoupon,
  type App,
} from './support';

async function openProfileRow({ page, openTab }: App, name: string) {
  await openTab('Profile');
  await page.getByRole('button', { name }).click();
}

async function deleteAccount(app: App) {
  await openProfileRow(app, 'Delete account');
  await app.pressButton('Delete my account');
  await app.pressButton('Delete forever');
  await expect(app.page.getByText('Your account has been deleted')).toBeVisible();
}

test('acceptance 1: a new member sees an empty feed and an empty wallet', async ({ openApp }) => {
  const app = await openApp({ position: createIsolatedPosition() });
  await signUp(app, createEmail());
  await app.pressButton('Use my location');
  await expect(app.page.getByText('No offers near you yet')).toBeVisible();
  await app.openTab('Wallet');
  await expect(app.page.getByText('No coupons yet')).toBeVisible();
});

test('acceptance 12: deletion ends the old credentials and keeps the partner’s counts', async ({
  openApp,
}) => {
  const [owner, buyer] = [await createUser(), await createUser()];
  const brand = await createBrand(owner);
  const coupon = await winCoupon(buyer, await createLiveCampaign(owner, brand));
  await owner.post('/redemptions', { storeId: brand.storeId, code: coupon.code6 });
  await buyer.post('/auth/email-codes', { email: buyer.email });
  const code = (await readInbox(buyer.email))[0]?.subject.match(/\d{6}/)?.[0];

  await deleteAccount(await openApp({ user: buyer }));

  expect((await sendRequest('GET', '/me', { token: buyer.token })).status).toBe(401);
  const oldCodeResponse = await sendRequest('POST', '/auth/sessions', { body: { email: buyer.email, code } });
  expect(oldCodeResponse.body.code).toBe('email_code_expired');
  const { totals } = await owner.get(`/brands/${brand.id}/analytics`);
  expect(totals).toMatchObject({ playCount: 1, winCount: 1, redemptionCount: 1 });
});

test('presents a sign-in after deletion as a sign-up', async ({ openApp }) => {
  const user = await createUser();
  const app = await openApp({ user });
  await deleteAccount(app);
  await signUp(app, user.email);
  await expect(app.page.getByText('Your new account is ready')).toBeVisible();
});

test('leads an owner with unpaid charges from deletion to Billing', async ({ openApp }) => {
  const owner = await createUser();
  const brand = await createBrand(owner);
  const coupon = await winCoupon(await createUser(), await createLiveCampaign(owner, brand));
  await owner.post('/redemptions', { storeId: brand.storeId, code: coupon.code6 });
  const app = await openApp({ user: owner });
  await openProfileRow(app, 'Delete account');
  await app.pressButton('Open Billing');
  await expect(app.page.getByRole('tab', { name: 'Billing', selected: true })).toBeVisible();
});

test('mirrors the layout as soon as Arabic is picked', async ({ openApp }) => {
  const { page } = await openApp();
  const getOptionX = async (name: string) =>
    (await page.getByRole('radio', { name }).boundingBox())?.x ?? NaN;
  await page.getByRole('radio', { name: 'العربية' }).click();
  await expect
    .poll(async () => (await getOptionX('English')) - (await getOptionX('Français')))
    .toBeGreaterThan(0);
});

test('takes the language of the account to a second phone', async ({ openApp }) => {
  const user = await createUser();
  const firstPhone = await openApp({ user });
  await openProfileRow(firstPhone, 'Language');
  await firstPhone.page.getByRole('radio', { name: 'Deutsch' }).click();
  await expect(firstPhone.page.getByText('Deine Daten')).toBeVisible();

  const secondPhone = await openApp({ permissions: { location: 'granted' } });
  const { codeField, code } = await requestEmailCode(secondPhone, user.email);
  await codeField.fill(code);
  await expect(secondPhone.page.getByRole('tab', { name: 'Umgebung' })).toBeVisible();
});

test('shows an edited profile after an offline restart', async ({ openApp }) => {
  const app = await openApp({ user: await createUser() });
  await openProfileRow(app, 'Edit profile');
  await app.page.getByRole('textbox', { name: 'Name', exact: true }).fill('Amira Ben Salah');
  await app.pressButton('Save');
  await expect(app.page.getByText('Saved')).toBeVisible();
  await app.goOffline();
  await app.restart();
  await app.openTab('Profile');
  await expect(app.page.getByText('Amira Ben Salah')).toBeVisible();
});

test('names the country when the profile editor first opens offline', async ({ openApp }) => {
  const user = await createUser();
  await user.patch('/me', { country: 'TN' });
  const app = await openApp({ user });
  await app.page.waitForFunction(() => Object.keys(localStorage).some((key) => key.includes('countries')));
  await app.goOffline();
  await openProfileRow(app, 'Edit profile');
  await expect(app.page.getByRole('button', { name: 'Country: Tunisia' })).toBeVisible();
});

test('returns to sign-in when the session was ended elsewhere', async ({ openApp }) => {
  const user = await createUser();
  const app = await openApp({ user });
  await user.delete('/auth/sessions/current');
  await app.restart();
  await expect(app.page.getByRole('radio', { name: 'English' })).toBeVisible();
});

test('exports the account as a JSON file', async ({ openApp }) => {
  const user = await createUser();
  const app = await openApp({ user });
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    openProfileRow(app, 'Export my data'),
  ]);
  expect(JSON.parse(await readFile(await download.path(), 'utf8')).profile.email).toBe(user.email);
});

test('hides a brand from its offer and shows it again from Profile', async ({ openApp }) => {
  const owner = await createUser();
  const brand = await createBrand(owner);
  const campaign = await createLiveCampaign(owner, brand);
  const app = await openApp({
    user: await createUser(),
    position: brand.position,
    path: `/offers/${campaign.id}`,
  });
  await app.pressButton(/Report or hide/);
  await app.pressButton('Hide this brand');
  await expect(app.page.getByText('No offers near you yet')).toBeVisible();

  await openProfileRow(app, 'Hidden brands');
  await app.pressButton('Show: Café Jasmin');
  await app.pressButton('Back to offers');
  await expect(app.page.getByRole('button', { name: /Café Jasmin/ })).toBeVisible();
});

for (const row of ['Edit profile', 'Privacy notice', 'Delete account', 'Sign out']) {
  test(`has no serious accessibility finding in ${row}`, async ({ openApp }) => {
    const app = await openApp({ user: await createUser(), reducedMotion: 'reduce' });
    await openProfileRow(app, row);
    await expect.poll(() => findAccessibilityViolations(app.page)).toEqual([]);
  });
}

test('has no serious accessibility finding in onboarding', async ({ openApp }) => {
  const app = await openApp({ reducedMotion: 'reduce' });
  await expect.poll(() => findAccessibilityViolations(app.page)).toEqual([]);
  await requestEmailCode(app, createEmail());
  await expect.poll(() => findAccessibilityViolations(app.page)).toEqual([]);
});
