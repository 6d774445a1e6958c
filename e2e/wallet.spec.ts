import { createUser, expect, findAccessibilityViolations, test, type App } from './support';
import { typeCouponCode } from './support/counter';
import {
  createWonCoupon,
  getCouponDigits,
  getCouponQrCode,
  pressCouponRow,
  waitUntilStored,
} from './support/coupons';

const HOUR_MS = 60 * 60 * 1000;

async function transferOpenCoupon({ page, pressButton }: App, recipient: string) {
  await pressButton('Transfer');
  await page.getByRole('textbox', { name: 'Friend’s email or handle' }).fill(recipient);
  await pressButton('Continue');
  await pressButton('Send coupon');
}

function readReminders({ page }: App) {
  return page.evaluate(() => JSON.parse(localStorage.getItem('dev:reminders') ?? 'null'));
}

test('acceptance 6: a transfer gives the recipient a new code, and the old code is refused', async ({
  openApp,
}) => {
  const { buyer, staff, coupon } = await createWonCoupon();
  const friend = await createUser();
  const friendApp = await openApp({ user: friend });
  await friendApp.openTab('Wallet');
  const senderApp = await openApp({ user: buyer });
  await senderApp.openTab('Wallet');
  await pressCouponRow(senderApp);

  await transferOpenCoupon(senderApp, ` ${friend.email.toUpperCase()} `);

  await expect(senderApp.page.getByRole('heading', { name: 'Transferred' })).toBeVisible();
  await senderApp.pressButton('Back');
  await senderApp.page.getByRole('radio', { name: 'Transferred' }).click();
  await expect(
    senderApp.page.getByRole('button', { name: new RegExp(`Sent to .@${friend.handle}`) }),
  ).toBeVisible();

  const [gift] = (await friend.get('/wallet?status=active')).items;
  expect(gift.code6).not.toBe(coupon.code6);
  await friendApp.pressButton(new RegExp(`Gift from .@${buyer.handle}`));
  await expect(getCouponDigits(friendApp, gift)).toBeVisible();

  const counter = await openApp({ user: staff, mode: 'partner' });
  await typeCouponCode(counter, coupon.code6);
  await expect(counter.page.getByRole('heading', { name: 'Transferred' })).toBeVisible();
});

test('acceptance 9: a coupon opens in airplane mode after a cold start 72 hours later', async ({
  openApp,
}) => {
  const { buyer, coupon } = await createWonCoupon();
  const app = await openApp({ user: buyer });
  await waitUntilStored(app, coupon);

  await app.goOffline();
  await app.page.clock.install({ time: Date.now() + 72 * HOUR_MS });
  await app.restart();
  await app.openTab('Wallet');
  await pressCouponRow(app);

  await expect(getCouponQrCode(app)).toBeVisible();
  await expect(getCouponDigits(app, coupon)).toBeVisible();
});

test('acceptance 11: the wallet is mirrored in Arabic', async ({ openApp }) => {
  const { buyer } = await createWonCoupon();
  const app = await openApp({ user: buyer, language: 'ar' });
  const { page, t } = app;
  const getLeftEdge = async (locator) => (await locator.boundingBox()).x;

  await app.openTab('Wallet');

  const row = page.getByRole('button', { name: /^Café Jasmin/ });
  const pairs = [
    [
      page.getByRole('heading', { name: t('tabs.Wallet') }),
      page.getByRole('button', { name: t('notices:title') }),
    ],
    [
      page.getByRole('radio', { name: t('wallet:groups.active') }),
      page.getByRole('radio', { name: t('wallet:groups.expired') }),
    ],
    [row.getByText('Café Jasmin'), row.getByText('25')],
    [page.getByRole('tab', { name: t('tabs.Feed') }), page.getByRole('tab', { name: t('tabs.Profile') })],
  ];
  for (const [first, last] of pairs)
    expect(await getLeftEdge(first)).toBeGreaterThan(await getLeftEdge(last));
});

test('a returning buyer reaches a code in two taps', async ({ openApp }) => {
  const { buyer, coupon } = await createWonCoupon();
  const app = await openApp({ user: buyer });
  await app.page.evaluate(() => {
    addEventListener(
      'pointerdown',
      () => (sessionStorage.tapCount = Number(sessionStorage.tapCount ?? 0) + 1),
      true,
    );
  });

  await app.openTab('Wallet');
  await pressCouponRow(app);

  await expect(getCouponDigits(app, coupon)).toBeInViewport();
  expect(await app.page.evaluate(() => sessionStorage.tapCount)).toBe('2');
});

test('an open coupon turns to Redeemed, and back after an undo', async ({ openApp }) => {
  const { buyer, staff, brand, coupon } = await createWonCoupon();
  const app = await openApp({ user: buyer, path: `/coupons/${coupon.id}` });
  await expect(getCouponQrCode(app)).toBeVisible();

  const redemption = await staff.post('/redemptions', { storeId: brand.storeId, code: coupon.code6 });
  await expect(app.page.getByRole('heading', { name: 'Redeemed' })).toBeVisible();
  await expect(getCouponQrCode(app)).toBeHidden();

  await staff.post(`/stores/${brand.storeId}/redemptions/${redemption.id}/undo`);
  await expect(getCouponDigits(app, coupon)).toBeVisible();
});

test('a gift is stored for offline use while its recipient is on another tab', async ({ openApp }) => {
  const { buyer, coupon } = await createWonCoupon();
  const friend = await createUser();
  const app = await openApp({ user: friend });

  await buyer.post(`/coupons/${coupon.id}/transfer`, { recipient: friend.handle });
  const [gift] = (await friend.get('/wallet')).items;
  await waitUntilStored(app, gift);
  await app.goOffline();
  await app.start(`/coupons/${gift.id}`);

  await expect(getCouponDigits(app, gift)).toBeVisible();
});

test('the bell counts a gift until its notice is read', async ({ openApp }) => {
  const { buyer, coupon } = await createWonCoupon();
  const friend = await createUser();
  await buyer.post(`/coupons/${coupon.id}/transfer`, { recipient: friend.handle });
  const app = await openApp({ user: friend });
  await app.openTab('Wallet');

  await app.pressButton('Notices, unread: 1');
  await expect(app.page.getByText(new RegExp(`@${buyer.handle}. sent you a coupon`))).toBeVisible();
  await app.pressButton('Back');

  await expect(app.page.getByRole('button', { name: 'Notices', exact: true })).toBeVisible();
});

test('a reminder is scheduled after the permission, and cancelled by a transfer', async ({ openApp }) => {
  const { buyer, coupon } = await createWonCoupon();
  const friend = await createUser();
  const app = await openApp({ user: buyer });
  await app.openTab('Wallet');

  await app.pressButton('Remind me before they expire');
  await expect.poll(() => readReminders(app)).toMatchObject([{ couponId: coupon.id }]);

  await pressCouponRow(app);
  await transferOpenCoupon(app, `@${friend.handle}`);
  await expect.poll(() => readReminders(app)).toEqual([]);
});

test('a press on a reminder opens its coupon from a cold start', async ({ openApp }) => {
  const { buyer, coupon } = await createWonCoupon();
  const app = await openApp({ user: buyer });

  await app.page.evaluate((couponId) => localStorage.setItem('dev:pressedReminder', couponId), coupon.id);
  await app.restart();

  await expect(getCouponDigits(app, coupon)).toBeVisible();
});

test('the wallet and a coupon have no serious accessibility finding', async ({ openApp }) => {
  const { buyer } = await createWonCoupon();
  const app = await openApp({ user: buyer, reducedMotion: 'reduce' });
  await app.openTab('Wallet');
  await expect.poll(() => findAccessibilityViolations(app.page)).toEqual([]);

  await pressCouponRow(app);
  await expect.poll(() => findAccessibilityViolations(app.page)).toEqual([]);
});
