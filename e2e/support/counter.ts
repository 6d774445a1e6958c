import type { App } from './app';

/** Types `code` on the open scanner. The sixth digit starts the lookup. */
export async function typeCouponCode({ page, t, pressButton }: App, code: string) {
  await pressButton(t('counter:typeInstead'));
  await page.getByRole('textbox', { name: t('counter:codeLabel') }).fill(code);
}
