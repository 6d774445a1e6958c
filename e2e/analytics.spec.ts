import {
  createBrand,
  createLiveCampaign,
  createUser,
  expect,
  findAccessibilityViolations,
  test,
  winCoupon,
} from './support';
import { createChargedBrand } from './support/billing';

test('a new play shows in Analytics within 5 s', async ({ openApp }) => {
  const [owner, buyer] = [await createUser(), await createUser()];
  const campaign = await createLiveCampaign(owner, await createBrand(owner));
  const { page, openTab } = await openApp({ user: owner, mode: 'partner' });
  await openTab('Analytics');
  await expect(page.getByTestId('funnel-playCount')).toHaveAccessibleName('Plays: 0');

  await winCoupon(buyer, campaign);

  await expect(page.getByTestId('funnel-playCount')).toHaveAccessibleName('Plays: 1', { timeout: 5000 });
});

test("a campaign's analytics leave out the other campaigns", async ({ openApp }) => {
  const owner = await createUser();
  await createLiveCampaign(owner, await createChargedBrand(owner, 0), { title: 'Unplayed wheel' });
  const { page, openTab, pressButton } = await openApp({ user: owner, mode: 'partner' });
  await openTab('Analytics');
  await expect(page.getByLabel('Café Jasmin Centre: 1')).toBeVisible();

  await page.getByRole('heading', { name: 'By campaign' }).evaluate((heading) => heading.scrollIntoView());
  await pressButton(/Unplayed wheel/);

  await expect(page.getByText('No coupons were redeemed in this period.')).toBeVisible();
});

test('dragging across the chart selects the day under the finger', async ({ openApp }) => {
  const owner = await createUser();
  await createChargedBrand(owner, 0);
  const { page, openTab } = await openApp({ user: owner, mode: 'partner' });
  await openTab('Analytics');
  const chart = page.getByRole('img', { name: /^Daily chart/ });
  await chart.hover();
  const { x = 0, y = 0, width = 0 } = (await chart.boundingBox()) ?? {};

  await page.mouse.down();
  await page.mouse.move(x + width - 4, y + 60, { steps: 8 });
  await page.mouse.up();

  await expect(page.getByTestId('day-values')).toContainText('0Views1Plays1Won1Redeemed');
});

test('Analytics has no serious accessibility violation', async ({ openApp }) => {
  const owner = await createUser();
  await createChargedBrand(owner, 0);
  const { page, openTab, pressButton } = await openApp({ user: owner, mode: 'partner' });
  await openTab('Analytics');
  await pressButton('Show each day as a table');
  expect(await findAccessibilityViolations(page)).toEqual([]);
});
