import { z } from 'zod';
import { IdSchema } from '../http/schemas.js';
import type { Job } from '../jobs/job.js';
import { addMilliseconds, DAY_MS } from '../time.js';
import { deleteImportsBefore } from './queries.js';
import { runImport } from './run-import.js';

export const extractMenuJob: Job = {
  name: 'extract_menu',
  run: (context, payload) => runImport(context, z.object({ importId: IdSchema }).parse(payload).importId),
};

const deleteOldImportsJob: Job = {
  name: 'delete_old_menu_imports',
  schedule: '45 3 * * *',
  run: ({ pool, clock }) => deleteImportsBefore(pool, addMilliseconds(clock.getNow(), -DAY_MS)),
};

export const menuImportJobs: Job[] = [extractMenuJob, deleteOldImportsJob];
