import { randomUUID } from 'node:crypto';
import { describe, expect, test, vi } from 'vitest';
import { ApiError } from '../../src/http/api-error.js';
import { DAY_MS, MINUTE_MS } from '../../src/time.js';
import { createClient, readBody } from '../support/client.js';
import { createUser } from '../support/fixtures.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();

const createEmail = () => `${randomUUID()}@example.com`;
const createWrongCode = (code) => (code === '000000' ? '000001' : '000000');
const submitCode = (email, code) => server.anonymous.post('/auth/sessions', { email, code });

async function requestCode(email, locale = 'en') {
  await readBody(server.anonymous.post('/auth/email-codes', { email, locale }));
  return server.inbox.listMails(email)[0].subject.match(/\d{6}/)[0];
}

describe('email codes', () => {
  test('the mailed code creates an account in the requested language', async () => {
    const email = createEmail();

    const { body } = await submitCode(email, await requestCode(email, 'ar'));

    expect(body).toMatchObject({ isNewUser: true, user: { email, locale: 'ar' } });
  });

  test('a known address signs in to its existing account', async () => {
    const user = await createUser(server);

    const { body } = await submitCode(user.email, await requestCode(user.email));

    expect(body).toMatchObject({ isNewUser: false, user: { id: user.id } });
  });

  test('a code stays valid when the mail of a newer one fails', async () => {
    const email = createEmail();
    const code = await requestCode(email);
    vi.spyOn(server.context.mailer, 'sendMail').mockRejectedValueOnce(
      new ApiError('mail_unavailable', 'Outage.'),
    );

    await server.anonymous.post('/auth/email-codes', { email });

    expect((await submitCode(email, code)).body).toMatchObject({ user: { email } });
  });

  test('the mail uses the language of an existing account', async () => {
    const user = await createUser(server, { locale: 'de' });

    await requestCode(user.email, 'en');

    expect(server.inbox.listMails(user.email)[0].subject).toContain('ist dein Perkade-Code');
  });

  test('the response is the same for a known and an unknown address', async () => {
    const emails = [(await createUser(server)).email, createEmail()];

    const responses = await Promise.all(
      emails.map((email) => server.anonymous.post('/auth/email-codes', { email })),
    );

    expect(responses.map(({ status, text }) => [status, text])).toEqual([
      [204, ''],
      [204, ''],
    ]);
  });

  test('an address and a code are accepted as people paste them', async () => {
    const email = createEmail();
    const code = await requestCode(email);
    const arabicCode = code.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit]).replace(/^.../, '$& ');

    const { body } = await submitCode(` \u200f${email.toUpperCase()} `, arabicCode);

    expect(body.user.email).toBe(email);
  });

  test('a code works once', async () => {
    const email = createEmail();
    const code = await requestCode(email);

    const responses = await Promise.all([submitCode(email, code), submitCode(email, code)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 422]);
  });

  test('a code expires after 10 minutes', async () => {
    const email = createEmail();
    const code = await requestCode(email);
    server.clock.advanceBy(10 * MINUTE_MS);

    expect((await submitCode(email, code)).body.code).toBe('email_code_expired');
  });

  test('a wrong code reports the attempts that are left', async () => {
    const email = createEmail();

    const { body } = await submitCode(email, createWrongCode(await requestCode(email)));

    expect(body).toMatchObject({ code: 'email_code_wrong', remainingAttemptCount: 4 });
  });

  test('the right code fails after five wrong ones', async () => {
    const email = createEmail();
    const code = await requestCode(email);
    await Promise.all(Array.from({ length: 5 }, () => submitCode(email, createWrongCode(code))));

    expect((await submitCode(email, code)).body.code).toBe('email_code_expired');
  });

  test('an address gets five codes an hour', async () => {
    const email = createEmail();
    for (let index = 0; index < 5; index++) await requestCode(email);

    const { body } = await server.anonymous.post('/auth/email-codes', { email });

    expect(body).toMatchObject({ status: 429, code: 'rate_limited', limit: 5 });
  });

  test('120 people behind one IP address can sign in', async () => {
    const emails = Array.from({ length: 120 }, createEmail);

    const responses = await Promise.all(
      emails.map(async (email) => submitCode(email, await requestCode(email))),
    );

    expect(responses.filter(({ ok }) => ok)).toHaveLength(120);
  });
});

describe('sessions', () => {
  test('an unknown token is refused', async () => {
    expect((await createClient(server.baseUrl, 'unknown').get('/me')).status).toBe(401);
  });

  test('the token is not stored', async () => {
    const { id, token } = await createUser(server);

    const [{ token_hash: tokenHash }] = await server.query(
      'SELECT token_hash FROM sessions WHERE user_id = $1',
      [id],
    );

    expect([tokenHash.toString(), tokenHash.toString('base64url')]).not.toContain(token);
  });

  test('a session ends after 180 days without use', async () => {
    const user = await createUser(server);
    server.clock.advanceBy(181 * DAY_MS);

    expect((await user.get('/me')).status).toBe(401);
  });

  test('use extends a session', async () => {
    const user = await createUser(server);
    server.clock.advanceBy(170 * DAY_MS);
    await user.get('/me');
    server.clock.advanceBy(170 * DAY_MS);

    expect((await user.get('/me')).status).toBe(200);
  });

  test('signing out ends the session', async () => {
    const user = await createUser(server);
    await user.delete('/auth/sessions/current');

    expect((await user.get('/me')).status).toBe(401);
  });

  test('the hourly job deletes expired sessions', async () => {
    const { id } = await createUser(server);
    server.clock.advanceBy(181 * DAY_MS);

    await server.runJob('delete_expired_credentials');

    expect(await server.query('SELECT FROM sessions WHERE user_id = $1', [id])).toEqual([]);
  });
});
