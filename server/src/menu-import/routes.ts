import { randomUUID } from 'node:crypto';
import { SaveCountsSchema } from '../catalogue/schemas.js';
import type { AppContext } from '../context.js';
import { runInTransaction } from '../database/query.js';
import { assertRole } from '../http/access.js';
import { ApiError } from '../http/api-error.js';
import { consumeRateLimit, type RateLimit } from '../http/rate-limit.js';
import { defineRoute, type Route } from '../http/route.js';
import { parseInput } from '../http/validation.js';
import { enqueueJob } from '../jobs/job.js';
import { MEGABYTE_BYTES, receiveFiles } from '../media/receive-files.js';
import { describeImport } from './describe-import.js';
import { storeUploads, UPLOAD_LIMITS } from './files.js';
import { extractMenuJob } from './jobs.js';
import { deleteImport, findImport, type NewImport, replaceImport } from './queries.js';
import { saveImport } from './save-import.js';
import {
  ExtractionQuerySchema,
  ExtractionUploadSchema,
  MenuImportSchema,
  PageUrlSchema,
  ReviewedImportSchema,
} from './schemas.js';

const STARTED_IMPORTS: RateLimit = { name: 'menu_imports', maxCount: 30, windowSec: 3600 };

function queueImport(context: AppContext, newImport: NewImport): Promise<void> {
  return runInTransaction(context.pool, async (transaction) => {
    await replaceImport(transaction, newImport, context.clock.getNow());
    await enqueueJob(transaction, extractMenuJob.name, { importId: newImport.id }, 1);
  });
}

export const menuImportRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/ai/extract',
    summary: 'Start reading a menu from photos, a PDF or a web page, for a store that the caller owns',
    access: 'user',
    query: ExtractionQuerySchema,
    multipartBody: ExtractionUploadSchema,
    response: MenuImportSchema,
    status: 202,
    async handle(input) {
      const { context, user, query, request } = input;
      await assertRole(context.pool, 'storeOwner', query.storeId, user.id);
      await consumeRateLimit(context, STARTED_IMPORTS, user.id);
      const id = randomUUID();
      const source = await receiveFiles(input, UPLOAD_LIMITS, async (files) =>
        files.length > 0
          ? storeUploads(context, id, files)
          : { kind: 'url' as const, url: parseInput(PageUrlSchema, request.body?.url, 'url') },
      );
      await queueImport(context, { id, userId: user.id, ...query, source });
      return { id, status: 'queued' as const, progress: 0, failureCode: null, items: [] };
    },
  }),
  defineRoute({
    method: 'get',
    path: '/ai/extract/:importId',
    summary: 'Get the progress of an import, and then its items or the cause of its failure',
    access: 'user',
    response: MenuImportSchema,
    async handle({ context, user, params, now }) {
      const row = await findImport(context.pool, params.importId, user.id);
      if (!row) throw new ApiError('not_found', `The caller has no import ${params.importId}.`);
      return describeImport(context.pool, row, now);
    },
  }),
  defineRoute({
    method: 'delete',
    path: '/ai/extract/:importId',
    summary: 'Cancel an import',
    access: 'user',
    handle: ({ context, user, params }) => deleteImport(context.pool, params.importId, user.id),
  }),
  defineRoute({
    method: 'post',
    path: '/brands/:brandId/imported-items',
    summary: 'Save reviewed items to stores in one transaction; an item that exists gets the new price',
    access: 'brandOwner',
    body: ReviewedImportSchema,
    maxBodyBytes: 2 * MEGABYTE_BYTES,
    response: SaveCountsSchema,
    handle: ({ context, params, body, now }) => saveImport(context.pool, params.brandId, body, now),
  }),
];
