import { createBrand, createLiveCampaign, createUser, winCoupon } from './api';
import type { App } from './app';

/** A new brand with one member of staff, and a new buyer who holds one of its coupons. */
export async function createWonCoupon(campaignOverrides = {}) {
  const [owner, staff, buyer] = await Promise.all([createUser(), createUser(), createUser()]);
  const brand = await createBrand(owner);
  await owner.post(`/stores/${brand.storeId}/staff`, { email: staff.email });
  const campaign = await createLiveCampaign(owner, brand, campaignOverrides);
  return { owner, staff, buyer, brand, campaign, coupon: await winCoupon(buyer, campaign) };
}

/** Presses the coupon's row in the open wallet. */
export function pressCouponRow({ page }: App) {
  return page
    .getByRole('button', { name: /^Café Jasmin/ })
    .first()
    .click();
}

export function getCouponDigits({ page }: App, { code6 }: { code6: string }) {
  return page.getByText(`${code6.slice(0, 3)} ${code6.slice(3)}`).filter({ visible: true });
}

export function getCouponQrCode({ page, t }: App) {
  return page.getByRole('img', { name: t('wallet:coupon.qrCode') });
}

/** Resolves when the phone's storage holds the coupon's codes. */
export function waitUntilStored({ page }: App, { qrPayload }: { qrPayload: string }) {
  // The timeout exceeds the 30 s between two polls for notices.
  return page.waitForFunction(
    (text) => Object.values(localStorage).some((row) => row.includes(text)),
    qrPayload,
    { timeout: 45_000 },
  );
}
