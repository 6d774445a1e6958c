import { createUser, expect, findAccessibilityViolations, test } from './support';
import { createOffer, openOffer } from './support/moments';

test('shows the odds, stores, permit and rules before the play', async ({ openApp }) => {
  const { position } = await createOffer({ winProbability: 0.125, permitNumber: 'TN-2027-14' });
  const app = await openApp({ user: await createUser(), position });
  await openOffer(app, 'Café Jasmin');

  for (const text of ['12.5%', 'Café Jasmin Centre', 'Permit no. TN-2027-14', 'No purchase is needed']) {
    await expect(app.page.getByText(text)).toBeVisible();
  }
  await expect.poll(() => findAccessibilityViolations(app.page)).toEqual([]);
});

test('restarted offline, the feed is marked stale and play is disabled', async ({ openApp }) => {
  const { position } = await createOffer();
  const app = await openApp({ user: await createUser(), position });
  await openOffer(app, 'Café Jasmin');
  await expect(app.page.getByRole('button', { name: 'Play', exact: true })).toBeEnabled();

  await app.goOffline();
  await app.restart();
  await expect(app.page.getByText('Offline. Last updated')).toBeVisible();
  await openOffer(app, 'Café Jasmin');

  await expect(app.page.getByRole('button', { name: 'Needs a connection' })).toBeDisabled();
});

test('reports a card that was on screen as a view', async ({ openApp }) => {
  const { position, campaign } = await createOffer();
  const { page } = await openApp({ user: await createUser(), position });

  const response = await page.waitForResponse(
    (candidate) => candidate.url().endsWith('/campaign-views') && candidate.request().method() === 'POST',
  );

  expect(response.ok()).toBe(true);
  expect(response.request().postDataJSON()).toEqual({ campaignIds: [campaign.id] });
});

test("ends the reward's subject before the card's diagonal at a width of 320 px", async ({ openApp }) => {
  const { position } = await createOffer();
  const viewport = { width: 320, height: 568 };
  const { page, t } = await openApp({ user: await createUser(), position, viewport });
  const card = page.getByRole('button', { name: /^Café Jasmin, / });

  const subjectEnd = await card
    .getByText(t('rewards:wholeOrder'))
    .evaluate((subject) => subject.getBoundingClientRect().right);
  // The banner's three wedges are the first SVG elements of the card, and the third is on top.
  const diagonalStart = await card
    .locator('svg')
    .nth(2)
    .evaluate((edge) => edge.getBoundingClientRect().left);

  expect(Math.round(subjectEnd)).toBeLessThanOrEqual(Math.round(diagonalStart));
});
