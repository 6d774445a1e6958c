import { beforeEach, expect, test } from 'vitest';
import { enqueueJob } from '../../src/jobs/job.js';
import {
  createPartner,
  createUser,
  createWonCoupon,
  playCampaign,
  publishCampaign,
} from '../support/fixtures.js';
import { startProcess, waitUntil } from '../support/processes.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();

// The processes use the system clock.
beforeEach(() => server.clock.setNow(new Date()));

const startPair = (settings = {}) =>
  Promise.all([startProcess(server, settings), startProcess(server, settings)]);

test('two API processes do not oversell the stock', async () => {
  const processes = await startPair();
  const campaign = await publishCampaign(server, await createPartner(server), { stockTotal: 7 });
  const buyers = await Promise.all(Array.from({ length: 40 }, () => createUser(server)));

  const outcomes = await Promise.all(
    buyers.map((buyer, index) => playCampaign(processes[index % 2].createClient(buyer), campaign)),
  );

  expect(outcomes.filter(({ coupon }) => coupon)).toHaveLength(7);
});

test('two API processes redeem each coupon once', async () => {
  const processes = await startPair();
  const wins = await Promise.all(Array.from({ length: 10 }, () => createWonCoupon(server)));

  const statusPairs = await Promise.all(
    wins.map(async ({ owner, store, coupon }) => {
      const body = { storeId: store.id, code: coupon.code6 };
      const responses = await Promise.all(
        processes.map((api) => api.createClient(owner).post('/redemptions', body)),
      );
      return responses.map(({ status }) => status).sort();
    }),
  );

  expect(statusPairs).toEqual(Array(10).fill([201, 409]));
});

test('two API processes share one rate limit', async () => {
  const processes = await startPair();

  const responses = await Promise.all(
    Array.from({ length: 8 }, (_, index) =>
      processes[index % 2].anonymous.post('/auth/email-codes', { email: 'shared@example.com' }),
    ),
  );

  expect(responses.filter(({ ok }) => ok)).toHaveLength(5);
});

test('two workers run each job once', async () => {
  const workers = await startPair({ PROCESS_ROLE: 'worker' });
  const listCompletedIds = () =>
    workers.flatMap(({ logs }) =>
      logs.flatMap(({ msg }) => msg?.match(/^Completed task (\d+) \(run_invoices/)?.[1] ?? []),
    );

  for (let index = 0; index < 30; index++) await enqueueJob(server.context.pool, 'run_invoices', {}, 1);
  await waitUntil(() => new Set(listCompletedIds()).size >= 30);
  await Promise.all(workers.map((worker) => worker.stop('SIGTERM')));

  expect(listCompletedIds()).toEqual([...new Set(listCompletedIds())]);
});
