import { createEmail, readInbox } from '../support/api';
import type { Scene, SceneContext } from '../support/scenes';

async function requestCode({ page, t, pressButton }: SceneContext) {
  const email = createEmail();
  await pressButton(t('continue'));
  await page.getByLabel(t('onboarding:signIn.email'), { exact: true }).fill(email);
  await pressButton(t('onboarding:signIn.sendCode'));
  const codeField = page.getByRole('textbox', { name: t('onboarding:code.label') });
  await codeField.waitFor();
  const [mail] = await readInbox(email);
  return { codeField, code: mail?.subject.match(/\d{6}/)?.[0] ?? '' };
}

export const scenes: Scene[] = [
  { name: 'language', account: 'signedOut' },
  { name: 'sign-in', account: 'signedOut', run: ({ t, pressButton }) => pressButton(t('continue')) },
  {
    name: 'sign-in-offline',
    account: 'signedOut',
    async run({ page, t, pressButton, goOffline }) {
      await pressButton(t('continue'));
      await page.getByLabel(t('onboarding:signIn.email'), { exact: true }).fill('amira@example.com');
      await goOffline();
      await pressButton(t('onboarding:signIn.sendCode'));
    },
  },
  {
    name: 'wrong-code',
    account: 'signedOut',
    async run(context) {
      const { codeField, code } = await requestCode(context);
      await codeField.fill(code === '048213' ? '048214' : '048213');
    },
  },
  {
    name: 'welcome',
    account: 'signedOut',
    async run(context) {
      const { codeField, code } = await requestCode(context);
      await codeField.fill(code);
      await context.page.getByText(context.t('onboarding:welcome.accountCreated')).waitFor();
    },
  },
];
