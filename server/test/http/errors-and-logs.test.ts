import { expect, test } from 'vitest';
import { createLogger } from '../../src/logger.js';
import { createUser, createWonCoupon, redeemCoupon } from '../support/fixtures.js';
import { useTestServer } from '../support/server.js';

const logLines = [];
const server = useTestServer({
  overrides: { logger: createLogger('debug', { write: (line) => logLines.push(line) }) },
});

test('an unknown route is a problem document', async () => {
  const { type, body } = await server.anonymous.get('/unknown');

  expect([type, body.code]).toEqual(['application/problem+json', 'not_found']);
});

test('malformed JSON is refused as such', async () => {
  const { body } = await server.anonymous.post('/auth/sessions').type('json').send('{"email":');

  expect(body.code).toBe('malformed_request');
});

test('a body over 256 KB is refused with the limit', async () => {
  const { body } = await server.anonymous.post('/auth/sessions', { email: 'x'.repeat(256 * 1024) });

  expect(body).toMatchObject({ status: 413, code: 'body_too_large', limit: 256 * 1024 });
});

test('a page holds at most 50 rows', async () => {
  const { body } = await (await createUser(server)).get('/wallet?limit=51');

  expect(body.errors).toEqual([{ field: 'limit', code: 'too_large', limit: 50 }]);
});

test('logs name the route but hold no token, code, email address or position', async () => {
  const won = await createWonCoupon(server);
  await redeemCoupon(won, won.coupon);
  await won.buyer.get('/feed?lat=36.87654&lng=10.32123');
  await server.anonymous.post('/auth/email-codes', { email: won.buyer.email });

  const log = logLines.join('');

  expect(log).toContain('"route":"/feed"');
  const secrets = [won.buyer.token, won.buyer.email, won.coupon.qrPayload, '36.87654'];
  expect(secrets.filter((secret) => log.includes(secret))).toEqual([]);
});
