import { expect, test } from 'vitest';
import { executeStatement, runInTransaction } from '../../src/database/query.js';
import { createPartner, createUser, publishCampaign, startPlay } from '../support/fixtures.js';
import { waitUntil } from '../support/processes.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();

function waitForBlockedStatements(expectedCount) {
  return waitUntil(async () => {
    const blockedStatements = await server.query(
      "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
    );
    return blockedStatements.length === expectedCount;
  });
}

test('a deletion that waits for a win in progress leaves the user row unlocked for it', async () => {
  const campaign = await publishCampaign(server, await createPartner(server));
  const buyer = await createUser(server);
  const play = await startPlay(buyer, campaign);
  const stockLock = await server.context.pool.connect();
  await stockLock.query('BEGIN; SELECT FROM campaign_stock FOR UPDATE');

  const finish = buyer.post(`/plays/${play.id}/finish`, {}).then(({ body }) => body.result);
  await waitForBlockedStatements(1);
  const deletion = buyer.delete('/me').then(({ status }) => status);
  await waitForBlockedStatements(2);
  const unlockedUsers = await server.query('SELECT id FROM users WHERE id = $1 FOR KEY SHARE SKIP LOCKED', [
    buyer.id,
  ]);
  await stockLock.query('ROLLBACK');
  stockLock.release();

  expect(unlockedUsers).toEqual([{ id: buyer.id }]);
  expect(await Promise.all([finish, deletion])).toEqual(['won', 204]);
});

test('two transactions that deadlock both commit', async () => {
  const users = [await createUser(server), await createUser(server)];
  let lockCount = 0;
  const appendToHomeAreas = (userIds) =>
    runInTransaction(server.context.pool, async (transaction) => {
      for (const userId of userIds) {
        await executeStatement(
          transaction,
          "UPDATE users SET home_area = concat(home_area, 'x') WHERE id = $1",
          [userId],
        );
        lockCount++;
        await waitUntil(() => lockCount >= 2);
      }
    });
  const userIds = users.map(({ id }) => id);

  await Promise.all([appendToHomeAreas(userIds), appendToHomeAreas(userIds.toReversed())]);

  expect(await server.query('SELECT home_area FROM users WHERE id = ANY ($1)', [userIds])).toEqual([
    { home_area: 'xx' },
    { home_area: 'xx' },
  ]);
});
