import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createBatchedLookup } from '../../src/database/batch.js';
import { createUser } from '../support/fixtures.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();

const lookUpUser = createBatchedLookup(
  'SELECT id, handle, cardinality($1::uuid[]) AS batch_size FROM users WHERE id = ANY ($1)',
);
const findUser = (id) => lookUpUser(server.context.pool, id);

test('parallel lookups share one statement, and each gets its own row or null', async () => {
  const [first, second] = [await createUser(server), await createUser(server)];

  const rows = await Promise.all([second.id, randomUUID(), first.id].map(findUser));

  expect(rows).toEqual([
    { id: second.id, handle: second.handle, batchSize: 3 },
    null,
    { id: first.id, handle: first.handle, batchSize: 3 },
  ]);
});

test('an id in capitals finds its row', async () => {
  const { id } = await createUser(server);

  expect(await findUser(id.toUpperCase())).toMatchObject({ id });
});

test('a repeated lookup sees a change', async () => {
  const user = await createUser(server);
  await findUser(user.id);

  await user.patch('/me', { handle: 'renamed' });

  expect(await findUser(user.id)).toMatchObject({ handle: 'renamed' });
});
