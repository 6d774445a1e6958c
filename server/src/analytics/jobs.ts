import type { Job } from '../jobs/job.js';
import { addMilliseconds, DAY_MS } from '../time.js';
import { refreshInsights } from './insights.js';
import { deleteViewsBefore } from './queries.js';

export const analyticsJobs: Job[] = [
  {
    name: 'refresh_insights',
    schedule: '0 2 * * *',
    run: ({ pool, clock }) => refreshInsights(pool, clock.getNow()),
  },
  {
    name: 'delete_past_views',
    schedule: '45 2 * * *',
    // Yesterday in UTC is still today in the Americas.
    run: ({ pool, clock }) => deleteViewsBefore(pool, addMilliseconds(clock.getNow(), -DAY_MS)),
  },
];
