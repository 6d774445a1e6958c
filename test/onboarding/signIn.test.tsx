import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Button } from '../../src/components/ui';
import { EmailCodeScreen } from '../../src/screens/onboarding/EmailCodeScreen';
import { SignInScreen } from '../../src/screens/onboarding/SignInScreen';
import { createProblem, renderScreen, TEST_USER } from '../support';

function submitEmail(email) {
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
}

function renderCodeScreen(sessionResponse) {
  return renderScreen(EmailCodeScreen, {
    user: null,
    params: { email: TEST_USER.email },
    routes: { 'POST /auth/sessions': sessionResponse },
  });
}

test('normalizes a pasted address before the code step', async () => {
  const { navigationActions } = await renderScreen(SignInScreen, {
    user: null,
    routes: { 'POST /auth/email-codes': null },
  });
  submitEmail(' \u200fAmira@Example.com ');
  await waitFor(() =>
    expect(navigationActions).toMatchObject([{ name: 'EmailCode', params: { email: 'amira@example.com' } }]),
  );
});

test('refuses a malformed address without a request', async () => {
  const { api } = await renderScreen(SignInScreen, { user: null });
  submitEmail('amira@example');
  expect(await screen.findByText('Enter an address like name@example.com')).toBeOnTheScreen();
  expect(api.requests).toEqual([]);
});

test('keeps the address when offline', async () => {
  await renderScreen(SignInScreen, { user: null, isOnline: false });
  submitEmail('amira@example.com');
  expect(await screen.findByText('Needs a connection')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('amira@example.com')).toBeOnTheScreen();
});

test('submits six Arabic-Indic digits as ASCII without a tap', async () => {
  const { api, sessionStore } = await renderCodeScreen({ token: 'new-token', user: TEST_USER });
  fireEvent.changeText(screen.getByLabelText('6-digit code'), '٠٤٨٢١٣');
  await waitFor(() => expect(sessionStore.getUser()).toEqual(TEST_USER));
  expect(api.requests[0].body).toMatchObject({ code: '048213' });
});

test('shows the remaining attempts after a wrong code', async () => {
  await renderCodeScreen(createProblem(422, 'email_code_wrong', { remainingAttemptCount: 4 }));
  fireEvent.changeText(screen.getByLabelText('6-digit code'), '111111');
  expect(await screen.findByText('That code is not right. Tries left: 4.')).toBeOnTheScreen();
});

test("signs in with Apple's credential where the device offers it", async () => {
  const credential = {
    identityToken: 'token',
    authorizationCode: 'code',
    nonce: 'nonce',
    displayName: 'Amira',
  };
  const appleSignIn = {
    Button: ({ onPress }) => <Button label="Continue with Apple" onPress={onPress} />,
    requestCredential: async () => credential,
  };
  const routes = { 'POST /auth/apple-sessions': { token: 'new-token', user: TEST_USER } };
  const { api, sessionStore } = await renderScreen(SignInScreen, {
    user: null,
    device: { appleSignIn },
    routes,
  });
  fireEvent.press(screen.getByRole('button', { name: 'Continue with Apple' }));
  await waitFor(() => expect(sessionStore.getUser()).toEqual(TEST_USER));
  expect(api.requests[0].body).toMatchObject(credential);
});
