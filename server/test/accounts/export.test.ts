import { expect, test } from 'vitest';
import { EXPORT_QUERIES } from '../../src/accounts/export-queries.js';
import { readBody } from '../support/client.js';
import { useTestServer } from '../support/server.js';
import { createMemberWithHistory } from './history.js';

const server = useTestServer();

test('exports the profile and the history', async () => {
  const { member } = await createMemberWithHistory(server);
  const { profile, records } = await readBody(member.get('/me/export'));
  expect(profile).toMatchObject({ email: member.email, homeArea: 'Sidi Bou Said' });
  expect(records.coupons.map(({ status }) => status).sort()).toEqual([
    'active',
    'active',
    'redeemed',
    'transferred-out',
  ]);
  expect(records.listItems).toMatchObject([{ name: 'Milk' }]);
  expect(records.brands).toMatchObject([{ name: 'Atelier Nour' }]);
});

test('exports nothing that identifies another member or redeems a coupon', async () => {
  const { member, friend, partner, activeCoupon } = await createMemberWithHistory(server);
  const text = JSON.stringify(await readBody(member.get('/me/export')));
  for (const secret of [friend.id, friend.email, partner.owner.id, activeCoupon.qrPayload, member.token]) {
    expect(text).not.toContain(secret);
  }
});

test('reads every table that references users', async () => {
  const tables = await server.query(
    "SELECT DISTINCT conrelid::regclass::text AS name FROM pg_constraint WHERE confrelid = 'users'::regclass",
  );
  const exportSql = Object.values(EXPORT_QUERIES).join(' ');
  expect(tables.filter(({ name }) => !new RegExp(`FROM ${name}\\b`).test(exportSql))).toEqual([]);
});
