import type { Job } from '../jobs/job.js';
import { addMilliseconds } from '../time.js';
import { deleteExpiredCredentials } from './queries.js';
import { SESSION_LIFETIME_MS } from './sessions.js';

export const authJobs: Job[] = [
  {
    name: 'delete_expired_credentials',
    schedule: '7 * * * *',
    run({ pool, clock }) {
      const now = clock.getNow();
      return deleteExpiredCredentials(pool, now, addMilliseconds(now, -SESSION_LIFETIME_MS));
    },
  },
];
