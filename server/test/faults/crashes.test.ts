import { beforeEach, expect, test } from 'vitest';
import { readBody } from '../support/client.js';
import { createPartner, createUser, playCampaign, publishCampaign, startPlay } from '../support/fixtures.js';
import { startProcess, waitUntil } from '../support/processes.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();
const REQUEST_COUNT = 60;

// The processes use the system clock.
beforeEach(() => server.clock.setNow(new Date()));

async function createCampaignWithBuyers() {
  const partner = await createPartner(server);
  const campaign = await publishCampaign(server, partner, { stockTotal: 1000, durationSec: 120 });
  const buyers = await Promise.all(Array.from({ length: REQUEST_COUNT }, () => createUser(server)));
  return { ...partner, campaign, buyers };
}

/** Sends all requests, kills the process at the tenth response, and sends them all again to a new process. */
async function sendThroughCrash(sendRequest) {
  const [firstProcess, secondProcess] = await Promise.all([startProcess(server), startProcess(server)]);
  const indexes = [...Array(REQUEST_COUNT).keys()];
  const acknowledgedBodies = [];
  await Promise.allSettled(
    indexes.map(async (index) => {
      if (acknowledgedBodies.push(await readBody(sendRequest(firstProcess, index))) === 10)
        await firstProcess.stop();
    }),
  );
  const retriedBodies = await Promise.all(
    indexes.map((index) => readBody(sendRequest(secondProcess, index))),
  );
  return { acknowledgedBodies, retriedBodies };
}

async function countRows(source, id) {
  return (await server.query(`SELECT count(*) FROM ${source} = $1`, [id]))[0].count;
}

test('a crash during wins loses and duplicates no coupon', async () => {
  const { owner, campaign, buyers } = await createCampaignWithBuyers();
  const plays = await Promise.all(buyers.map((buyer) => startPlay(buyer, campaign)));

  const { acknowledgedBodies, retriedBodies } = await sendThroughCrash((api, index) =>
    api.createClient(buyers[index]).post(`/plays/${plays[index].id}/finish`, {}),
  );

  expect(retriedBodies).toEqual(expect.arrayContaining(acknowledgedBodies));
  expect(await countRows('coupons WHERE campaign_id', campaign.id)).toBe(REQUEST_COUNT);
  expect((await owner.get(`/campaigns/${campaign.id}`)).body.stockLeft).toBe(1000 - REQUEST_COUNT);
});

test('a crash during transfers loses and duplicates no gift', async () => {
  const { owner, campaign, buyers } = await createCampaignWithBuyers();
  const outcomes = await Promise.all(buyers.map((buyer) => playCampaign(buyer, campaign)));

  const { acknowledgedBodies, retriedBodies } = await sendThroughCrash((api, index) =>
    api
      .createClient(buyers[index])
      .post(`/coupons/${outcomes[index].coupon.id}/transfer`, { recipient: owner.handle })
      .set('Idempotency-Key', 'key'),
  );

  expect(retriedBodies).toEqual(expect.arrayContaining(acknowledgedBodies));
  expect(await countRows('coupons WHERE holder_id', owner.id)).toBe(REQUEST_COUNT);
});

test('a crash during redemptions loses and duplicates no charge', async () => {
  const { owner, brand, store, campaign, buyers } = await createCampaignWithBuyers();
  const outcomes = await Promise.all(buyers.map((buyer) => playCampaign(buyer, campaign)));

  const { acknowledgedBodies, retriedBodies } = await sendThroughCrash((api, index) =>
    api
      .createClient(owner)
      .post('/redemptions', { storeId: store.id, code: outcomes[index].coupon.qrPayload })
      .set('Idempotency-Key', `key-${index}`),
  );

  expect(retriedBodies).toEqual(expect.arrayContaining(acknowledgedBodies));
  expect(await countRows('charges WHERE brand_id', brand.id)).toBe(REQUEST_COUNT);
});

test('SIGTERM lets a request in progress finish', async () => {
  const [api, user, blocker] = await Promise.all([
    startProcess(server, { PROCESS_ROLE: 'all' }),
    createUser(server),
    server.context.pool.connect(),
  ]);
  await blocker.query('BEGIN');
  await blocker.query('SELECT FROM users WHERE id = $1 FOR UPDATE', [user.id]);
  const responsePromise = api
    .createClient(user)
    .patch('/me', { displayName: 'Finished' })
    .then(({ status }) => status);
  await waitUntil(
    async () =>
      (
        await server.query(
          "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
        )
      ).length,
  );

  const exitPromise = api.stop('SIGTERM');
  await waitUntil(() => api.logs.some(({ msg }) => msg === 'Service is stopping'));
  await blocker.query('COMMIT');
  blocker.release();

  expect([await responsePromise, await exitPromise]).toEqual([200, 0]);
});
