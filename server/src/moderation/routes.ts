import { BrandSchema } from '../brands/schemas.js';
import { ApiError } from '../http/api-error.js';
import { createPage, createPageQuerySchema, createPageSchema, decodeCursor } from '../http/pagination.js';
import { consumeRateLimit, type RateLimit } from '../http/rate-limit.js';
import { defineRoute } from '../http/route.js';
import { IdSchema } from '../http/schemas.js';
import { deleteHiddenBrand, insertHiddenBrand, listHiddenBrands, upsertReport } from './queries.js';
import { ReportSchema } from './schemas.js';

const REPORTS_PER_USER: RateLimit = { name: 'reports_per_user', maxCount: 20, windowSec: 3600 };

export const moderationRoutes = [
  defineRoute({
    method: 'post',
    path: '/campaigns/:campaignId/reports',
    summary: 'Report a campaign to the operator',
    access: 'user',
    body: ReportSchema,
    async handle({ context, user, params: { campaignId }, body, now }) {
      await consumeRateLimit(context, REPORTS_PER_USER, user.id);
      if (!(await upsertReport(context.pool, user.id, campaignId, body, now))) {
        throw new ApiError('not_found', `No published campaign has the id ${campaignId}.`);
      }
    },
  }),
  defineRoute({
    method: 'get',
    path: '/me/hidden-brands',
    summary: 'List the brands that the caller has hidden',
    access: 'user',
    query: createPageQuerySchema(),
    response: createPageSchema(BrandSchema),
    async handle({ context, user, query: { cursor, limit } }) {
      const brands = await listHiddenBrands(context.pool, user.id, decodeCursor(IdSchema, cursor), limit + 1);
      return createPage(brands, limit, (brand) => brand.id);
    },
  }),
  defineRoute({
    method: 'put',
    path: '/me/hidden-brands/:brandId',
    summary: 'Hide the offers of a brand from the caller',
    access: 'user',
    async handle({ context, user, params: { brandId } }) {
      if (!(await insertHiddenBrand(context.pool, user.id, brandId))) {
        throw new ApiError('not_found', `No brand has the id ${brandId}.`);
      }
    },
  }),
  defineRoute({
    method: 'delete',
    path: '/me/hidden-brands/:brandId',
    summary: 'Show the offers of a hidden brand again',
    access: 'user',
    handle: ({ context, user, params }) => deleteHiddenBrand(context.pool, user.id, params.brandId),
  }),
];
