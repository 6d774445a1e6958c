import { createPage, createPageSchema, decodeCursor, MAX_PAGE_SIZE } from '../http/pagination.js';
import { defineRoute } from '../http/route.js';
import { readOptionalPosition } from '../http/schemas.js';
import { createOfferCard, getOffer } from './offers.js';
import { listFeedRows, listStoreCardRows } from './queries.js';
import { FeedCursorSchema, FeedQuerySchema, OfferCardSchema, OfferSchema } from './schemas.js';

export const feedRoutes = [
  defineRoute({
    method: 'get',
    path: '/feed',
    summary: 'List live campaigns: visited brands first, then by distance, then newest',
    access: 'user',
    query: FeedQuerySchema,
    response: createPageSchema(OfferCardSchema),
    async handle({ context, user, query, now }) {
      const { limit, category = null } = query;
      const position = readOptionalPosition(query);
      const cursor = decodeCursor(FeedCursorSchema, query.cursor);
      const rows = await listFeedRows(
        context.pool,
        { user, position, category, cursor, limit: limit + 1 },
        now,
      );
      const page = createPage(rows, limit, (row) => [row.rankGroup, row.chordMeters, row.ageRank, row.id]);
      return { ...page, items: page.items.map((row) => createOfferCard(row, position !== null)) };
    },
  }),
  defineRoute({
    method: 'get',
    path: '/stores/:storeId/offers',
    summary: 'List the 50 newest live campaigns of a store',
    access: 'user',
    response: createPageSchema(OfferCardSchema),
    async handle({ context, user, params, now }) {
      const rows = await listStoreCardRows(context.pool, params.storeId, user, MAX_PAGE_SIZE, now);
      return { items: rows.map((row) => createOfferCard(row, false)), nextCursor: null };
    },
  }),
  defineRoute({
    method: 'get',
    path: '/offers/:campaignId',
    summary: 'Get a campaign as buyers see it, with its odds, dates and stores',
    access: 'user',
    response: OfferSchema,
    handle: ({ context, user, params, now }) =>
      getOffer(context.pool, { campaignId: params.campaignId, user, allowsDraft: false }, now),
  }),
];
