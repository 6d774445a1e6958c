import { readInbox } from './api';
import type { App } from './app';

/** From the language screen to the code screen. Returns the code field and the code that was mailed. */
export async function requestEmailCode({ page, t, pressButton }: App, email: string) {
  await pressButton(t('continue'));
  await page.getByRole('textbox', { name: t('onboarding:signIn.email'), exact: true }).fill(email);
  await pressButton(t('onboarding:signIn.sendCode'));
  const codeField = page.getByRole('textbox', { name: t('onboarding:code.label') });
  await codeField.waitFor();
  const [mail] = await readInbox(email);
  return { codeField, code: mail?.subject.match(/\d{6}/)?.[0] ?? '' };
}

/** From the language screen to the welcome step of a new account, through the real inbox. */
export async function signUp(app: App, email: string): Promise<void> {
  const { codeField, code } = await requestEmailCode(app, email);
  await codeField.fill(code);
  await app.page.getByText(app.t('onboarding:welcome.accountCreated')).waitFor();
}
