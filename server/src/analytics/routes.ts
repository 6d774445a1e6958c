import { defineRoute } from '../http/route.js';
import { getActivity } from './activity.js';
import { findSegments, findSurveyResults } from './insight-queries.js';
import { recordViews } from './queries.js';
import {
  AnalyticsQuerySchema,
  AnalyticsSchema,
  BrandInsightsSchema,
  SurveyInsightsSchema,
  ViewBatchSchema,
} from './schemas.js';
import { MIN_GROUP_SIZE } from './suppression.js';

export const analyticsRoutes = [
  defineRoute({
    method: 'post',
    path: '/campaign-views',
    summary: 'Report the campaigns that were on screen; a view counts once per buyer, campaign and day',
    access: 'user',
    body: ViewBatchSchema,
    handle: ({ context, user, body, now }) => recordViews(context.pool, user.id, body.campaignIds, now),
  }),
  defineRoute({
    method: 'get',
    path: '/brands/:brandId/analytics',
    summary: 'Get live counts by day and by store, for the brand or one of its campaigns',
    access: 'brandOwner',
    query: AnalyticsQuerySchema,
    response: AnalyticsSchema,
    handle: ({ context, params, query, now }) =>
      getActivity(
        context.pool,
        { brandId: params.brandId, campaignId: query.campaignId ?? null, dayCount: query.dayCount },
        now,
      ),
  }),
  defineRoute({
    method: 'get',
    path: '/brands/:brandId/insights',
    summary: "Get the nightly snapshot of the brand's players by age band and by area",
    access: 'brandOwner',
    response: BrandInsightsSchema,
    async handle({ context, params }) {
      const snapshot = await findSegments(context.pool, params.brandId);
      return { minGroupSize: MIN_GROUP_SIZE, ...(snapshot ?? { segments: null, computedAt: null }) };
    },
  }),
  defineRoute({
    method: 'get',
    path: '/campaigns/:campaignId/survey-results',
    summary: 'Get the nightly snapshot of the answers to a survey',
    access: 'campaignOwner',
    response: SurveyInsightsSchema,
    async handle({ context, params }) {
      const snapshot = await findSurveyResults(context.pool, params.campaignId);
      return { minGroupSize: MIN_GROUP_SIZE, ...(snapshot ?? { results: null, computedAt: null }) };
    },
  }),
];
