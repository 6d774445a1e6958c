import { expect, test } from 'vitest';
import { createUser } from '../support/fixtures.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();

test('a handle is normalized', async () => {
  const user = await createUser(server);

  expect((await user.patch('/me', { handle: ' @Lina_٧ ' })).body.handle).toBe('lina_7');
});

test('a handle that another user has is refused at its field', async () => {
  const [user, otherUser] = [await createUser(server), await createUser(server)];

  expect((await user.patch('/me', { handle: otherUser.handle })).body.errors).toEqual([
    { field: 'handle', code: 'taken' },
  ]);
});

test('a change leaves the other fields as they are', async () => {
  const user = await createUser(server, { country: 'TN' });

  expect((await user.patch('/me', { ageBand: '25-34' })).body).toMatchObject({
    ageBand: '25-34',
    country: 'TN',
  });
});

test('null clears an optional field', async () => {
  const user = await createUser(server, { country: 'TN' });

  expect((await user.patch('/me', { country: null })).body.country).toBeNull();
});
