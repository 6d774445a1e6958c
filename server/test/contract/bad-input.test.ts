import { afterAll, expect, test } from 'vitest';
import { startAppleServer } from '../../dev/apple-server.js';
import { TEST_START_TIME, useTestServer } from '../support/server.js';
import { createInput, createWorld, OPERATIONS, sendOperation } from './operations.js';

const apple = await startAppleServer({ getNow: () => TEST_START_TIME });
afterAll(apple.stop);
const server = useTestServer({ settings: apple.settings });

const encodeCursor = (key) => Buffer.from(JSON.stringify(key)).toString('base64url');
const NIL_ID = '00000000-0000-0000-0000-000000000000';

/** Some field accepts each of these, so the only requirement is that none causes a server error. */
const AWKWARD_VALUES = [
  'a\0b',
  '\0',
  '\ud800',
  '',
  ' ',
  "'; --",
  '%_\\',
  '&|!:*(',
  '💥'.repeat(30),
  'x'.repeat(3000),
  '0000-00-00T00:00:00Z',
  '0001-01-01T00:00:00Z',
  -1,
  0,
  1.5,
  2 ** 31 - 1,
  2 ** 31,
  2 ** 53 - 1,
  1e308,
  -1e308,
  5e-324,
  null,
  true,
  ['a', 'b'],
];
const AWKWARD_CURSORS = [
  2 ** 53 - 1,
  [2 ** 53 - 1, NIL_ID],
  [2 ** 40, 2 ** 40, NIL_ID],
  [1, 1e308, 2 ** 53 - 1, NIL_ID],
  [1, 5e-324, 0, NIL_ID],
  [1e308, NIL_ID],
  ['0000-01-01T00:00:00Z', NIL_ID],
  [`2027-03-01T00:00:00.${'1'.repeat(250)}Z`, NIL_ID],
  ['a\0', NIL_ID],
  'a\0',
].map(encodeCursor);

function listLeafPaths(value, path = []) {
  if (typeof value !== 'object') return value === undefined ? [] : [path];
  return Object.entries(value).flatMap(([key, child]) => listLeafPaths(child, [...path, key]));
}

function replaceValue(input, path, value) {
  const copy = structuredClone(input);
  path.slice(0, -1).reduce((parent, key) => parent[key], copy)[path.at(-1)] = value;
  return copy;
}

/** Replaces one field at a time, and returns the cases whose status fails `isExpectedStatus`. */
async function findUnexpectedStatuses(operation, listValues, isExpectedStatus) {
  const { owner, buyer, values } = await createWorld(server);
  const client = /\{(couponId|playId)\}/.test(operation.path) ? buyer : owner;
  const input = createInput(operation, values);
  const failures = [];
  for (const path of listLeafPaths(input)) {
    await server.query('DELETE FROM rate_limits');
    for (const value of listValues(path)) {
      const { status } = await sendOperation(client, operation, replaceValue(input, path, value));
      if (!isExpectedStatus(status))
        failures.push(`${path.join('.')} = ${JSON.stringify(value).slice(0, 60)}: ${status}`);
    }
  }
  return failures;
}

const isClientError = (status) => status >= 400 && status < 500;
const BODY_OPERATIONS = OPERATIONS.filter(({ bodySchema }) => bodySchema);

test.each(OPERATIONS.filter(({ parameters, bodySchema }) => bodySchema || parameters.length > 0))(
  '$name survives awkward values in every field',
  async (operation) => {
    const listValues = (path) =>
      path.at(-1) === 'cursor' ? [...AWKWARD_VALUES, ...AWKWARD_CURSORS] : AWKWARD_VALUES;

    expect(await findUnexpectedStatuses(operation, listValues, (status) => status < 500)).toEqual([]);
  },
);

test.each(BODY_OPERATIONS)('$name refuses a wrongly typed field and a NUL character', async (operation) => {
  const listValues = ([location]) => (location === 'body' ? [{ nested: true }, 'a\0b'] : []);

  expect(await findUnexpectedStatuses(operation, listValues, isClientError)).toEqual([]);
});

test.each(BODY_OPERATIONS)(
  '$name refuses a body that is malformed, oversized or not an object',
  async (operation) => {
    const { owner, values } = await createWorld(server);
    const input = { ...createInput(operation, values), body: undefined };

    const statuses = [];
    for (const text of ['{"a":', '[]', 'null', JSON.stringify({ text: 'x'.repeat(2_200_000) })]) {
      statuses.push((await sendOperation(owner, operation, input).type('json').send(text)).status);
    }

    expect(statuses.filter((status) => !isClientError(status))).toEqual([]);
  },
);

test.each(['/media', '/ai/extract'])('POST %s refuses a malformed multipart body', async (path) => {
  const { owner, values } = await createWorld(server);

  const { status } = await owner
    .post(`${path}?storeId=${values.storeId}&language=en`)
    .set('Content-Type', 'multipart/form-data; boundary=x')
    .send('--x\r\nbroken');

  expect(status).toBe(400);
});
