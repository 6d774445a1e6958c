import type { AppContext } from '../context.js';
import {
  createPage,
  createPageQuerySchema,
  createPageSchema,
  decodeCursor,
  InstantCursorSchema,
} from '../http/pagination.js';
import { defineRoute } from '../http/route.js';
import { createDraft, duplicateCampaign, replaceDraft } from './drafts.js';
import {
  deleteDraft,
  editPublishedCampaign,
  publishCampaign,
  raiseStockTotal,
  setCampaignState,
  type CampaignRequest,
} from './lifecycle.js';
import { getCampaign, listCampaigns } from './queries.js';
import {
  CampaignChangesSchema,
  CampaignDraftSchema,
  CampaignSchema,
  CampaignStatusSchema,
  StockChangeSchema,
  type Campaign,
} from './schemas.js';

function toCampaignRequest(input: {
  context: AppContext;
  params: { campaignId: string };
  now: Date;
}): CampaignRequest {
  return { pool: input.context.pool, campaignId: input.params.campaignId, now: input.now };
}

function defineActionRoute(
  action: string,
  summary: string,
  runAction: (request: CampaignRequest) => Promise<Campaign>,
) {
  const path: `/campaigns/:campaignId/${string}` = `/campaigns/:campaignId/${action}`;
  return defineRoute({
    method: 'post',
    path,
    summary,
    access: 'campaignOwner',
    response: CampaignSchema,
    handle: (input) => runAction(toCampaignRequest(input)),
  });
}

export const campaignRoutes = [
  defineRoute({
    method: 'post',
    path: '/brands/:brandId/campaigns',
    summary: 'Create a draft',
    acceptsIdempotencyKey: true,
    access: 'brandOwner',
    body: CampaignDraftSchema,
    response: CampaignSchema,
    status: 201,
    handle: ({ context, params, body, now, idempotencyKey }) =>
      createDraft(context.pool, params.brandId, body, now, idempotencyKey),
  }),
  defineRoute({
    method: 'get',
    path: '/brands/:brandId/campaigns',
    summary: 'List the campaigns of a brand, newest first',
    access: 'brandOwner',
    query: createPageQuerySchema(20).extend({ status: CampaignStatusSchema.optional() }),
    response: createPageSchema(CampaignSchema),
    async handle({ context, params, query, now }) {
      const afterKey = decodeCursor(InstantCursorSchema, query.cursor);
      const filter = {
        brandId: params.brandId,
        status: query.status ?? null,
        afterKey,
        limit: query.limit + 1,
      };
      const campaigns = await listCampaigns(context.pool, filter, now);
      return createPage(campaigns, query.limit, ({ createdAt, id }) => [createdAt, id]);
    },
  }),
  defineRoute({
    method: 'get',
    path: '/campaigns/:campaignId',
    summary: 'Get a campaign with its settings',
    access: 'campaignOwner',
    response: CampaignSchema,
    handle: ({ context, params, now }) => getCampaign(context.pool, params.campaignId, now),
  }),
  defineRoute({
    method: 'put',
    path: '/campaigns/:campaignId',
    summary: 'Replace a draft',
    access: 'campaignOwner',
    body: CampaignDraftSchema,
    response: CampaignSchema,
    handle: (input) => replaceDraft(toCampaignRequest(input), input.body),
  }),
  defineRoute({
    method: 'patch',
    path: '/campaigns/:campaignId',
    summary: 'Change the copy or the end date of a published campaign',
    access: 'campaignOwner',
    body: CampaignChangesSchema,
    response: CampaignSchema,
    handle: (input) => editPublishedCampaign(toCampaignRequest(input), input.body),
  }),
  defineRoute({
    method: 'delete',
    path: '/campaigns/:campaignId',
    summary: 'Delete a draft',
    access: 'campaignOwner',
    handle: (input) => deleteDraft(toCampaignRequest(input)),
  }),
  defineRoute({
    method: 'put',
    path: '/campaigns/:campaignId/stock',
    summary: 'Add stock to a published campaign',
    access: 'campaignOwner',
    body: StockChangeSchema,
    response: CampaignSchema,
    handle: (input) => raiseStockTotal(toCampaignRequest(input), input.body.stockTotal),
  }),
  defineActionRoute('publish', 'Publish a draft, or report every broken rule', publishCampaign),
  defineActionRoute('pause', 'Stop new plays until the campaign is resumed', (request) =>
    setCampaignState(request, 'paused'),
  ),
  defineActionRoute('resume', 'Resume a paused campaign', (request) =>
    setCampaignState(request, 'published'),
  ),
  defineActionRoute('end', 'End a campaign permanently; its coupons stay valid', (request) =>
    setCampaignState(request, 'ended'),
  ),
  defineActionRoute('duplicate', 'Copy a campaign into a new draft', duplicateCampaign),
];
