import { beforeAll, describe, expect, test } from 'vitest';
import { createPartner, createUser } from '../support/fixtures.js';
import { useTestServer } from '../support/server.js';
import { createInput, createWorld, OPERATIONS, sendOperation } from './operations.js';

const server = useTestServer();

// These lists are the policy. They are written out, and not read from the document, so that a route with the wrong
// `access` fails. Every operation that no list names belongs to the brand's owner alone.
const PUBLIC_PATTERN =
  /^(GET \/(health|countries|cities|legal-documents|privacy|contest-rules|delete-account|fonts|\.well-known|c\/|media\/)|POST \/auth\/)/;
const ANY_USER_PATTERN = new RegExp(
  [
    '^\\w+ /(me|feed|offers|wallet|list|notices|visits|campaign-views|auth/sessions/current)\\b',
    '^POST /(brands|media|campaigns/{campaignId}/(plays|reports))$',
    '^GET /stores/(nearby|{storeId}(/offers|/catalogue|/items|/items/{itemId})?)$',
  ].join('|'),
);
/** Another user's resource does not exist for the caller. */
const OWN_RESOURCE_PATTERN = /\{(couponId|playId|importId)\}/;
const STAFF_PATTERN = /redemptions/;
/** Any owner may call these, and reaches only their own brand. */
const OWN_BRAND_PATTERN = /^\w+ \/billing/;

let world;
let callers;

beforeAll(async () => {
  world = await createWorld(server);
  callers = {
    buyer: await createUser(server),
    staff: world.staff,
    otherOwner: (await createPartner(server)).owner,
  };
});

const getStatus = async (client, operation) =>
  (await sendOperation(client, operation, createInput(operation, world.values))).status;
const selectOperations = (pattern) => OPERATIONS.filter(({ name }) => pattern.test(name));
const excludeOperations = (...patterns) =>
  OPERATIONS.filter(({ name }) => !patterns.some((pattern) => pattern.test(name)));
const OWNER_OPERATIONS = excludeOperations(
  PUBLIC_PATTERN,
  ANY_USER_PATTERN,
  OWN_RESOURCE_PATTERN,
  STAFF_PATTERN,
  OWN_BRAND_PATTERN,
);

test.each(selectOperations(PUBLIC_PATTERN))('$name needs no session', async (operation) => {
  expect(await getStatus(server.anonymous, operation)).not.toBeOneOf([401, 403]);
});

test.each(excludeOperations(PUBLIC_PATTERN))('$name refuses an anonymous caller', async (operation) => {
  expect(await getStatus(server.anonymous, operation)).toBe(401);
});

describe.each(['buyer', 'staff', 'otherOwner'])('as %s', (role) => {
  test.each(OWNER_OPERATIONS)('$name is forbidden', async (operation) => {
    expect(await getStatus(callers[role], operation)).toBe(403);
  });

  test.each(selectOperations(OWN_RESOURCE_PATTERN).filter(({ method }) => method !== 'delete'))(
    '$name is not found',
    async (operation) => {
      expect(await getStatus(callers[role], operation)).toBe(404);
    },
  );

  test.each(selectOperations(STAFF_PATTERN))(
    '$name is allowed only for the staff of the store',
    async (operation) => {
      expect((await getStatus(callers[role], operation)) === 403).toBe(role !== 'staff');
    },
  );

  test.each(selectOperations(OWN_BRAND_PATTERN))('$name is allowed only for an owner', async (operation) => {
    expect((await getStatus(callers[role], operation)) === 403).toBe(role !== 'otherOwner');
  });

  test("cancelling another user's import leaves it in place", async () => {
    await callers[role].delete(`/ai/extract/${world.values.importId}`);

    expect((await world.owner.get(`/ai/extract/${world.values.importId}`)).status).toBe(200);
  });
});

test.each(selectOperations(/\{invoiceId\}/))(
  "$name does not find another brand's invoice",
  async (operation) => {
    expect(await getStatus(callers.otherOwner, operation)).toBe(404);
  },
);

test.each([...OWNER_OPERATIONS, ...selectOperations(STAFF_PATTERN), ...selectOperations(OWN_BRAND_PATTERN)])(
  'the response to $name holds no user id',
  async (operation) => {
    const { owner, buyer, staff, values } = await createWorld(server);
    await server.runJob('refresh_insights');

    const { status, text } = await sendOperation(owner, operation, createInput(operation, values));

    expect(status).not.toBe(403);
    expect([owner.id, buyer.id, staff.id, buyer.email].filter((value) => text.includes(value))).toEqual([]);
  },
);
