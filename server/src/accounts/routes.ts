import { consumeRateLimit, type RateLimit } from '../http/rate-limit.js';
import { defineRoute } from '../http/route.js';
import { getUser } from '../users/queries.js';
import { deleteAccount, previewDeletion } from './deletion.js';
import { listUserRecords } from './export-queries.js';
import { AccountExportSchema, DeletionPreviewSchema } from './schemas.js';

const EXPORTS_PER_USER: RateLimit = { name: 'exports_per_user', maxCount: 10, windowSec: 3600 };

export const accountRoutes = [
  defineRoute({
    method: 'get',
    path: '/me/export',
    summary: 'Export everything held about the caller',
    access: 'user',
    response: AccountExportSchema,
    async handle({ context, user, now }) {
      await consumeRateLimit(context, EXPORTS_PER_USER, user.id);
      const profile = await getUser(context.pool, user.id);
      return { exportedAt: now, profile, records: await listUserRecords(context.pool, user.id) };
    },
  }),
  defineRoute({
    method: 'get',
    path: '/me/deletion-preview',
    summary: 'Get what deleting the account would remove, and what blocks it',
    access: 'user',
    response: DeletionPreviewSchema,
    handle: ({ context, user, now }) => previewDeletion(context.pool, user.id, now),
  }),
  defineRoute({
    method: 'delete',
    path: '/me',
    summary: 'Delete the account',
    access: 'user',
    handle: ({ context, user, now }) => deleteAccount(context.pool, user.id, now),
  }),
];
