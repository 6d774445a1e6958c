import { generateKeyPair } from 'jose';
import { afterAll, describe, expect, test } from 'vitest';
import { startAppleServer } from '../../dev/apple-server.js';
import { findTablesContaining } from '../accounts/history.js';
import { createClient, readBody } from '../support/client.js';
import { createUser } from '../support/fixtures.js';
import { TEST_START_TIME, useTestServer } from '../support/server.js';

const apple = await startAppleServer({ getNow: () => TEST_START_TIME });
afterAll(apple.stop);

describe('with Apple configured', () => {
  const server = useTestServer({ settings: apple.settings });
  const signIn = (credential) => server.anonymous.post('/auth/apple-sessions', credential);

  test('creates an account with the name and language from the phone', async () => {
    const { body } = await signIn({
      ...(await apple.createCredential()),
      displayName: 'Amira',
      locale: 'fr',
    });
    expect(body).toMatchObject({ isNewUser: true, user: { displayName: 'Amira', locale: 'fr' } });
  });

  test('finds the account by subject after the email address changes', async () => {
    const first = await readBody(signIn(await apple.createCredential({ sub: 'stable' })));
    const second = await readBody(signIn(await apple.createCredential({ sub: 'stable' })));
    expect(second.user.id).toBe(first.user.id);
  });

  test('links to the account that has the verified address', async () => {
    const user = await createUser(server);
    const { body } = await signIn(await apple.createCredential({ email: user.email, email_verified: true }));
    expect(body.user.id).toBe(user.id);
  });

  test.each([
    ['another issuer', { iss: 'https://example.com' }],
    ['another audience', { aud: 'com.example.other' }],
    ['a past expiry', { exp: TEST_START_TIME.getTime() / 1000 - 60 }],
    ['no expiry', { exp: undefined }],
    ['another nonce', { nonce: 'other' }],
    ['no nonce', { nonce: undefined }],
    ['an unverified address', { email_verified: 'false' }],
  ])('refuses a token with %s', async (_description, claims) => {
    expect((await signIn(await apple.createCredential(claims))).body.code).toBe('apple_token_invalid');
  });

  test('refuses a token that another key signed', async () => {
    const { privateKey } = await generateKeyPair('RS256');
    expect((await signIn(await apple.createCredential({}, privateKey))).body.code).toBe(
      'apple_token_invalid',
    );
  });

  test('refuses text that is not a token', async () => {
    const credential = { ...(await apple.createCredential()), identityToken: 'a.b.c' };
    expect((await signIn(credential)).body.code).toBe('apple_token_invalid');
  });

  test('accepts a token once', async () => {
    const credential = await apple.createCredential();
    await readBody(signIn(credential));
    expect((await signIn(credential)).body.code).toBe('apple_token_invalid');
  });

  test('signs in although the code exchange fails', async () => {
    expect((await signIn({ ...(await apple.createCredential()), authorizationCode: 'expired' })).status).toBe(
      200,
    );
  });

  test('stores the refresh token encrypted', async () => {
    const credential = await apple.createCredential();
    await readBody(signIn(credential));
    expect(await findTablesContaining(server, credential.authorizationCode)).toEqual([]);
  });

  test('revokes the grant after the account is deleted', async () => {
    const credential = await apple.createCredential();
    const { token } = await readBody(signIn(credential));
    await readBody(createClient(server.baseUrl, token).delete('/me'));
    const [job] = await server.query(
      "SELECT payload FROM graphile_worker._private_jobs WHERE payload::jsonb ? 'encryptedRefreshToken'",
    );
    await server.runJob('revoke_apple_grant', job.payload);
    expect(apple.revokedTokens).toEqual([`refresh-${credential.authorizationCode}`]);
  });
});

describe.each([
  ['without IOS_BUNDLE_ID', { IOS_BUNDLE_ID: '' }],
  ['when the key endpoint fails', { APPLE_AUTH_URL: `${apple.settings.APPLE_AUTH_URL}/missing` }],
])('%s', (_description, settings) => {
  const server = useTestServer({ settings: { ...apple.settings, ...settings, LOG_LEVEL: 'silent' } });

  test('reports that Apple sign-in is unavailable', async () => {
    const response = await server.anonymous.post('/auth/apple-sessions', await apple.createCredential());
    expect(response.body.code).toBe('apple_unavailable');
  });
});
