import {
  createBrand,
  createLiveCampaign,
  createUser,
  expect,
  findAccessibilityViolations,
  test,
} from './support';

const SFAX = { lat: 34.741, lng: 10.761 };

test('acceptance 8: with location denied, Nearby shows the city search and no map', async ({ openApp }) => {
  const { page, t, openTab, pageErrors } = await openApp({
    user: await createUser(),
    permissions: { location: 'denied' },
  });
  await openTab('Nearby');
  await expect(page.getByRole('textbox', { name: t('nearby:city.search') })).toBeVisible();
  await expect(page.getByTestId('map-view')).toHaveCount(0);
  expect(pageErrors).toEqual([]);
});

test('a searched city drives Nearby and the feed', async ({ openApp }) => {
  const owner = await createUser();
  await createLiveCampaign(owner, await createBrand(owner, { name: 'Café des Remparts', position: SFAX }));
  const { page, t, openTab, pressButton } = await openApp({
    user: await createUser({ country: 'FR' }),
    permissions: { location: 'denied' },
  });
  await openTab('Nearby');
  await page.getByRole('textbox', { name: t('nearby:city.search') }).fill('صفاقس');
  await pressButton(/Tunisia/);
  await expect(page.getByRole('button', { name: /Café des Remparts.*1 offer/i })).toBeVisible();
  await openTab('Feed');
  await expect(
    page.getByRole('button', { name: /25%.*Café des Remparts|Café des Remparts.*25%/i }),
  ).toBeVisible();
});

test('a pin leads through its preview to the store page and its offer', async ({ openApp }) => {
  const owner = await createUser();
  const brand = await createBrand(owner);
  await createLiveCampaign(owner, brand);
  const { page, t, openTab, pressButton } = await openApp({
    user: await createUser(),
    position: brand.position,
  });
  await openTab('Nearby');
  await pressButton(t('nearby:map.pin', { name: brand.name }));
  await expect(page.getByTestId('store-preview')).toBeInViewport({ ratio: 1 });
  expect(await findAccessibilityViolations(page)).toEqual([]);
  await pressButton(t('nearby:store.open'));
  await expect(page.getByRole('button', { name: t('nearby:store.catalogue') })).toBeVisible();
  await expect(page.getByRole('button', { name: /25%/ })).toBeVisible();
});

test('dragging the enlarged map loads the stores at its new centre', async ({ openApp }) => {
  // North of every isolated position. Le Phare is outside the 50 km of the buyer's list.
  const position = { lat: 60, lng: 10 };
  await createBrand(await createUser(), { position: { ...position, lat: 60.3 } });
  await createBrand(await createUser(), { name: 'Le Phare', position: { ...position, lat: 60.5 } });
  const { page, t, openTab, pressButton } = await openApp({ user: await createUser(), position });
  await openTab('Nearby');
  await pressButton(t('nearby:map.expand'));
  const farPin = page.getByRole('button', { name: t('nearby:map.pin', { name: 'Le Phare' }) });

  await page.mouse.move(60, 350);
  await page.mouse.down();
  await page.mouse.move(60, 600, { steps: 5 });
  await page.mouse.up();
  await farPin.click();

  await expect(page.getByTestId('store-preview')).toContainText(/56\skm/);
});
