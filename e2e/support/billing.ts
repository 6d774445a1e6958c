import { createBrand, createLiveCampaign, createUser, winCoupon, type TestUser } from './api';
import type { App } from './app';

/** How the fake processor treats each number. */
export const CARD_NUMBERS = {
  accepted: '4242 4242 4242 4242',
  declined: '4000 0000 0000 0002',
  failsPayments: '4000 0000 0000 0341',
};

/** Creates a brand for `owner` with one unpaid redemption that is `dayCount` days old. */
export async function createChargedBrand(owner: TestUser, dayCount: number, campaignOverrides = {}) {
  const brand = await createBrand(owner);
  const campaign = await createLiveCampaign(owner, brand, campaignOverrides);
  const coupon = await winCoupon(await createUser(), campaign);
  await owner.post('/redemptions', { storeId: brand.storeId, code: coupon.code6 });
  await owner.post(`/dev/brands/${brand.id}/backdate-charges`, { dayCount });
  return brand;
}

/** Fills in and submits the open card form. */
export async function submitCard({ page, t, pressButton }: App, number: string, expiry = '12/45') {
  await page.getByLabel(t('billing:card.number'), { exact: true }).fill(number);
  await page.getByLabel(t('billing:card.expiry'), { exact: true }).fill(expiry);
  await page.getByLabel(t('billing:card.securityCode'), { exact: true }).fill('123');
  await pressButton(t('billing:card.save'));
}

/** From the Billing tab or an invoice, for a brand that has no card. */
export function openCardForm({ t, pressButton }: App) {
  return pressButton(new RegExp(t('billing:card.addHint')));
}
