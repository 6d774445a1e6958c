import type { Job } from '../jobs/job.js';
import { addMilliseconds, DAY_MS } from '../time.js';
import { listUnusedMediaUrls } from './queries.js';
import { removeAbandonedUploads } from './receive-files.js';
import { deleteMedia } from './storage.js';

const UNUSED_MEDIA_RETENTION_MS = 7 * DAY_MS;

export const deleteUnusedMediaJob: Job = {
  name: 'delete_unused_media',
  schedule: '30 3 * * *',
  async run(context) {
    const now = context.clock.getNow();
    const urls = await listUnusedMediaUrls(context.pool, addMilliseconds(now, -UNUSED_MEDIA_RETENTION_MS));
    for (const url of urls) await deleteMedia(context, url);
    await removeAbandonedUploads(context, addMilliseconds(now, -DAY_MS));
  },
};
