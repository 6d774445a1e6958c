import { createUser, expect, findAccessibilityViolations, test, winCoupon, type App } from './support';
import { createOffer, openOffer, winMoment } from './support/moments';

const BRAND = 'Café Jasmin';
const waitForText = ({ page }: App, text: string) => page.getByText(text).last().waitFor();

async function openProfileRow(app: App, name: string) {
  await app.openTab('Profile');
  await app.page.getByRole('button', { name }).click();
}

// Offer, Wallet, Coupon, List, Best deal and Catalogue are checked in their features' flows.
const SCREENS: Record<string, (app: App) => Promise<unknown>> = {
  Feed: (app) => waitForText(app, BRAND),
  'the introduction of a moment': async (app) => {
    await openOffer(app, BRAND);
    await app.pressButton(app.t('feed:offer.play'));
    await waitForText(app, app.t('moments:howToPlay'));
  },
  'the result of a moment': (app) => winMoment(app, BRAND, 'fortune'),
  'the store page': async (app) => {
    await app.openTab('Nearby');
    await app.pressButton(/1 offer/);
    await waitForText(app, app.t('nearby:store.offers'));
  },
  'the city search': async (app) => {
    await app.pressButton(new RegExp(app.t('feed:area.change', { area: '' })));
    await waitForText(app, app.t('nearby:city.prompt'));
  },
  Notices: async (app) => {
    await app.openTab('Wallet');
    await app.pressButton(app.t('notices:title'));
    await waitForText(app, app.t('notices:empty.title'));
  },
  Profile: async (app) => {
    await app.openTab('Profile');
    await waitForText(app, app.t('profile:partner.switch'));
  },
  'the notification settings': async (app) => {
    await openProfileRow(app, app.t('profile:notifications'));
    await waitForText(app, app.t('notices:settings.onPhone'));
  },
};

for (const [name, openScreen] of Object.entries(SCREENS)) {
  test(`has no serious accessibility finding in ${name}`, async ({ openApp }) => {
    const { position } = await createOffer();
    const app = await openApp({ user: await createUser(), position, reducedMotion: 'reduce' });
    await openScreen(app);
    await expect.poll(() => findAccessibilityViolations(app.page)).toEqual([]);
  });
}

test('has no serious accessibility finding in Transfer', async ({ openApp }) => {
  const [user, { campaign }] = [await createUser(), await createOffer()];
  const coupon = await winCoupon(user, campaign);
  const app = await openApp({ user, path: `/coupons/${coupon.id}`, reducedMotion: 'reduce' });
  await app.pressButton(app.t('wallet:transfer.title'));
  await waitForText(app, app.t('wallet:transfer.onlyOnce'));
  await expect.poll(() => findAccessibilityViolations(app.page)).toEqual([]);
});
