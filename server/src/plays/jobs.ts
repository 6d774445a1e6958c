import type { Job } from '../jobs/job.js';
import { deleteElapsedCooldowns } from './queries.js';

/** Also removes the email hash that a deleted account leaves behind for the rest of its cooldown. */
export const deleteElapsedCooldownsJob: Job = {
  name: 'delete_elapsed_cooldowns',
  schedule: '*/10 * * * *',
  run: ({ pool, clock }) => deleteElapsedCooldowns(pool, clock.getNow()),
};
