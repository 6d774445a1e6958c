import jsQR from 'jsqr';
import { PNG } from 'pngjs';
import { expect, findAccessibilityViolations, sendRequest, test, type App } from './support';
import { typeCouponCode } from './support/counter';
import { createWonCoupon, getCouponQrCode } from './support/coupons';

function getHeading({ page }: App, name: string) {
  return page.getByRole('heading', { name, exact: true });
}

test('acceptance 5: typed digits are redeemed once, then refused as already redeemed', async ({
  openApp,
}) => {
  const { staff, coupon } = await createWonCoupon();
  const app = await openApp({ user: staff, mode: 'partner' });

  await typeCouponCode(app, coupon.code6);
  await app.pressButton('Confirm');
  await expect(getHeading(app, 'Redeemed')).toBeVisible();

  await expect(getHeading(app, 'Ready for a coupon')).toBeVisible();
  await typeCouponCode(app, coupon.code6);
  await expect(getHeading(app, 'Already redeemed')).toBeVisible();
  await expect(app.page.getByText(/Used at Café Jasmin Centre\s\d\d:\d\d/)).toBeVisible();
});

test('acceptance 7: a scanned coupon that is past its expiry is refused as expired', async ({ openApp }) => {
  const { staff, coupon } = await createWonCoupon();
  await sendRequest('POST', `/dev/coupons/${coupon.id}/expire`);
  const app = await openApp({ user: staff, mode: 'partner' });

  await app.scanQrCode(coupon.qrPayload);

  await expect(getHeading(app, 'Expired')).toBeVisible();
});

test("the text decoded from the buyer's rendered QR code redeems the coupon in one tap", async ({
  openApp,
}) => {
  const { buyer, staff, coupon } = await createWonCoupon();
  const buyerApp = await openApp({ user: buyer, path: `/coupons/${coupon.id}`, language: 'ar' });
  const { data, width, height } = PNG.sync.read(await getCouponQrCode(buyerApp).screenshot());
  const decoded = jsQR(new Uint8ClampedArray(data), width, height, { inversionAttempts: 'dontInvert' });
  const counter = await openApp({ user: staff, mode: 'partner' });

  await counter.scanQrCode(decoded?.data ?? '');
  await counter.pressButton('Confirm');

  await expect(getHeading(counter, 'Redeemed')).toBeVisible();
  expect(await buyer.get(`/coupons/${coupon.id}`)).toMatchObject({ status: 'redeemed' });
});

test('an undo reactivates the coupon and stays in the log', async ({ openApp }) => {
  const { buyer, staff, coupon } = await createWonCoupon();
  const app = await openApp({ user: staff, mode: 'partner' });
  await app.scanQrCode(coupon.qrPayload);
  await app.pressButton('Confirm');

  await app.pressButton('Undo');
  await app.pressButton('Give the coupon back');
  await app.pressButton('Today’s redemptions');

  await expect(app.page.getByText(/Undone at/).last()).toBeVisible();
  expect(await buyer.get(`/coupons/${coupon.id}`)).toMatchObject({ status: 'active' });
});

test('a Confirm whose response is lost reports Redeemed and redeems once', async ({ openApp }) => {
  const { staff, brand, coupon } = await createWonCoupon();
  const app = await openApp({ user: staff, mode: 'partner' });
  await app.page.route(
    (url) => url.pathname === '/redemptions',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );

  await app.scanQrCode(coupon.qrPayload);
  await app.pressButton('Confirm');

  await expect(getHeading(app, 'Redeemed')).toBeVisible();
  expect((await staff.get(`/stores/${brand.storeId}/redemptions`)).items).toHaveLength(1);
});

test('a removed member of staff is told so and returns to buyer mode', async ({ openApp }) => {
  const { owner, staff, brand, coupon } = await createWonCoupon();
  const app = await openApp({ user: staff, mode: 'partner' });
  await expect(getHeading(app, 'Ready for a coupon')).toBeVisible();
  const [member] = (await owner.get(`/stores/${brand.storeId}/staff`)).items;
  await owner.delete(`/stores/${brand.storeId}/staff/${member.id}`);

  await app.scanQrCode(coupon.qrPayload);

  await expect(app.page.getByText('You are no longer on the staff of:')).toBeVisible();
  await expect(app.page.getByText('Café Jasmin Centre')).toBeVisible();
  await app.pressButton('Switch to buyer mode');
  await expect(app.page.getByRole('tab', { name: 'Wallet' })).toBeVisible();
});

test('staff see the scanner without tabs, and can return to buyer mode', async ({ openApp }) => {
  const { staff } = await createWonCoupon();
  const app = await openApp({ user: staff, mode: 'partner' });
  await expect(getHeading(app, 'Ready for a coupon')).toBeVisible();
  await expect(app.page.getByRole('tab')).toHaveCount(0);

  await app.pressButton('Switch to buyer mode');

  await expect(app.page.getByRole('tab', { name: 'Wallet' })).toBeVisible();
});

test('a valid coupon at the counter has no serious accessibility finding', async ({ openApp }) => {
  const { staff, coupon } = await createWonCoupon();
  const app = await openApp({ user: staff, mode: 'partner' });

  await app.scanQrCode(coupon.qrPayload);
  await app.page.getByText('Valid here').waitFor();

  expect(await findAccessibilityViolations(app.page)).toEqual([]);
});
