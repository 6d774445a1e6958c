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
  {
    name: 'sign-in-invalid',
    account: 'signedOut',
    async run({ page, t, pressButton }) {
      await pressButton(t('continue'));
      await page.getByLabel(t('onboarding:signIn.email'), { exact: true }).fill('amira@example');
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
  {
    name: 'welcome-back',
    account: 'new',
    permissions: { location: 'undetermined' },
    async run(context) {
      const { page, t, user, openTab, pressButton } = context;
      if (!user) throw new Error('The scene has no user.');
      await openTab('Profile');
      await pressButton(t('profile:signOut.action'));
      await page
        .getByRole('dialog')
        .getByRole('button', { name: t('profile:signOut.action'), exact: true })
        .click();
      const { codeField, code } = await requestEmailCode(context, user.email);
      await codeField.fill(code);
      await page.getByText(t('onboarding:welcome.returningTitle')).waitFor();
    },
  },
];
