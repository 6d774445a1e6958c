import { createEmail } from '../support/api';
import type { Scene } from '../support/scenes';
import { requestEmailCode, signUp } from '../support/signUp';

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
  { name: 'code', account: 'signedOut', run: (app) => requestEmailCode(app, createEmail()) },
  {
    name: 'wrong-code',
    account: 'signedOut',
    async run(context) {
      const { codeField, code } = await requestEmailCode(context, createEmail());
      await codeField.fill(code === '048213' ? '048214' : '048213');
    },
  },
  { name: 'welcome', account: 'signedOut', run: (app) => signUp(app, createEmail()) },
];
