import type { AppContext } from '../context.js';
import { executeStatement, type Database } from '../database/query.js';

/** Background work. A job can run more than once after a crash, so `run` must be idempotent. */
export interface Job {
  name: string;
  /** Crontab expression in UTC. Each occurrence is queued once, however many workers are running. */
  schedule?: string;
  run(context: AppContext, payload: unknown): Promise<void>;
}

/** Queues a job. Inside a transaction, the job exists only if the transaction commits. */
export async function enqueueJob(
  database: Database,
  jobName: string,
  payload: object,
  maxAttemptCount: number,
): Promise<void> {
  await executeStatement(database, 'SELECT FROM graphile_worker.add_job($1, $2::json, max_attempts := $3)', [
    jobName,
    JSON.stringify(payload),
    maxAttemptCount,
  ]);
}
