import type { App } from './app';

/** Completes Brand setup for a cafe at the phone's position, which must be near a city. Takes two taps. */
export async function setUpBrand({ page, t, pressButton }: App, name: string) {
  await page.getByRole('textbox', { name: t('stores:brand.name') }).fill(name);
  await page.getByRole('radio', { name: t('categories.cafe') }).click();
  await page.getByRole('textbox', { name: t('stores:address') }).fill('12 Avenue Habib Bourguiba');
  await page.getByText(new RegExp(t('stores:country.currency', { currency: '[A-Z]{3}' }))).waitFor();
  await pressButton(t('stores:setup.submit'));
  await page.getByRole('tab', { name: t('tabs.Campaigns') }).waitFor();
}
