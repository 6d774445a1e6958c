import type { Page } from '@playwright/test';
import { createEmail, createUser, expect, test } from './support';
import { setUpBrand } from './support/brandSetup';
import { typeCouponCode } from './support/counter';
import { winMoment } from './support/moments';
import { signUp } from './support/signUp';

const BRAND_NAME = 'Café Lumière';
/** Gabès: Brand setup takes the country from the nearest city, and no other test has a store there. */
const STORE_POSITION = { lat: 33.881, lng: 10.098 };
const MAX_TAP_COUNT = 20;

/** Counts every pointer press on the page from now on, including those that helpers make. Typing makes none. */
async function createTapCounter(page: Page) {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    addEventListener('pointerdown', () => state.tapCount++, { capture: true });
    return state;
  });
  return () => counter.evaluate(({ tapCount }) => tapCount);
}

test('a new owner launches a campaign, a buyer wins it, and the coupon is redeemed once', async ({
  openApp,
}) => {
  const ownerApp = await openApp({ position: STORE_POSITION });
  const { page, t, pressButton } = ownerApp;

  await test.step(`from a fresh install to a live campaign in at most ${MAX_TAP_COUNT} taps`, async () => {
    const getTapCount = await createTapCounter(page);
    await signUp(ownerApp, createEmail());
    await pressButton(t('onboarding:location.allow'));
    await ownerApp.openTab('Profile');
    await page.getByRole('button', { name: t('profile:partner.switch') }).click();
    await setUpBrand(ownerApp, BRAND_NAME);
    await pressButton(t('campaigns:create'));
    await pressButton(t('builder:next'));
    await page.getByRole('radio', { name: '100%' }).click();
    await pressButton(t('builder:next'));
    await pressButton(t('builder:next'));
    await pressButton(t('builder:publish'));
    await expect(page.getByRole('heading', { name: t('builder:published.live') })).toBeVisible();
    const tapCount = await getTapCount();
    test.info().annotations.push({ type: 'tapCount', description: String(tapCount) });
    expect(tapCount).toBeLessThanOrEqual(MAX_TAP_COUNT);
  });

  const code = await test.step('a buyer wins it and reads the code', async () => {
    const buyerApp = await openApp({ user: await createUser(), position: STORE_POSITION });
    await winMoment(buyerApp, BRAND_NAME, 'fortune');
    await buyerApp.pressButton(t('moments:result.showCoupon'));
    const codeText = await buyerApp.page.getByText(/^\W?\d{3}\s\d{3}\W?$/).innerText();
    return codeText.replace(/\D/g, '');
  });

  await test.step('the owner redeems the code', async () => {
    await pressButton(t('done'));
    await pressButton(t('campaigns:scan'));
    await typeCouponCode(ownerApp, code);
    await pressButton(t('counter:confirm'));
    await expect(page.getByRole('heading', { name: t('counter:redeemed'), exact: true })).toBeVisible();
  });

  await test.step('the same code is refused the second time', async () => {
    await pressButton(t('counter:next'));
    await typeCouponCode(ownerApp, code);
    await expect(page.getByText(t('counter:refusals.alreadyRedeemed'), { exact: true })).toBeVisible();
  });
});
