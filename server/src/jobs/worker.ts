import { Logger as WorkerLogger, parseCronItems, run, type Runner } from 'graphile-worker';
import type { AppContext } from '../context.js';
import { DAY_MS } from '../time.js';
import type { Job } from './job.js';

const CONCURRENT_JOB_COUNT = 3;

export function startWorker(context: AppContext, jobs: readonly Job[]): Promise<Runner> {
  // The backfill period makes a worker catch up on an occurrence that passed while none was running.
  const cronItems = jobs.flatMap(({ name, schedule }) =>
    schedule ? [{ task: name, match: schedule, options: { backfillPeriod: DAY_MS, jobKey: name } }] : [],
  );
  return run({
    pgPool: context.pool,
    concurrency: CONCURRENT_JOB_COUNT,
    noHandleSignals: true,
    taskList: Object.fromEntries(jobs.map((job) => [job.name, (payload) => job.run(context, payload)])),
    parsedCronItems: parseCronItems(cronItems),
    logger: new WorkerLogger(() => (level, message) => {
      context.logger[level === 'error' ? 'error' : 'debug'](message);
    }),
  });
}
