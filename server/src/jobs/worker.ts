import { Logger as WorkerLogger, parseCronItems, run, type Runner } from 'graphile-worker';
import type { AppContext } from '../context.js';
import { DAY_MS } from '../time.js';
import type { Job } from './job.js';

const CONCURRENT_JOB_COUNT = 3;

/**
 * graphile-worker caches the lookup that precedes its first poll, also when it fails, and then never runs a job.
 * Waiting for that poll turns the case into a failed start. Later connection failures are retried.
 */
function waitForFirstPoll({ events }: Runner): Promise<unknown> {
  return new Promise((resolve, reject) => {
    events.once('worker:getJob:empty', resolve);
    events.once('job:start', resolve);
    events.once('worker:getJob:error', ({ error }) => reject(error));
  });
}

export async function startWorker(context: AppContext, jobs: readonly Job[]): Promise<Runner> {
  // The backfill period makes a worker catch up on an occurrence that passed while none was running.
  const cronItems = jobs.flatMap(({ name, schedule }) =>
    schedule ? [{ task: name, match: schedule, options: { backfillPeriod: DAY_MS, jobKey: name } }] : [],
  );
  const runner = await run({
    pgPool: context.pool,
    concurrency: CONCURRENT_JOB_COUNT,
    noHandleSignals: true,
    taskList: Object.fromEntries(jobs.map((job) => [job.name, (payload) => job.run(context, payload)])),
    parsedCronItems: parseCronItems(cronItems),
    logger: new WorkerLogger(() => (level, message) => {
      context.logger[level === 'error' ? 'error' : 'debug'](message);
    }),
  });
  await waitForFirstPoll(runner);
  return runner;
}
