import { ApiError } from '../http/api-error.js';
import { defineRoute } from '../http/route.js';
import { readOptionalPosition } from '../http/schemas.js';
import { selectListItemRows } from '../list/queries.js';
import { findOffers } from './offers.js';
import { createItemDeals, createListComparison } from './responses.js';
import { DealQuerySchema, ItemDealsSchema, ListComparisonSchema } from './schemas.js';

export const dealRoutes = [
  defineRoute({
    method: 'get',
    path: '/list/:itemId/deals',
    summary: "Rank the nearby offers for one list entry by their price after the caller's coupons",
    access: 'user',
    query: DealQuerySchema,
    response: ItemDealsSchema,
    async handle({ context, user, params, query, now }) {
      const entries = await selectListItemRows(context.pool, user.id, params.itemId);
      if (entries.length === 0) {
        throw new ApiError('list_item_not_found', `The caller's list has no entry with id ${params.itemId}.`);
      }
      const position = readOptionalPosition(query);
      const offers = await findOffers(context.pool, { userId: user.id, entries, position, now });
      return createItemDeals(offers, position !== null);
    },
  }),
  defineRoute({
    method: 'get',
    path: '/list/comparison',
    summary: 'Price the unchecked entries at the cheapest single store, and at the cheapest store for each',
    access: 'user',
    query: DealQuerySchema,
    response: ListComparisonSchema,
    async handle({ context, user, query, now }) {
      const entries = (await selectListItemRows(context.pool, user.id)).filter((entry) => !entry.isChecked);
      const position = readOptionalPosition(query);
      const offers = await findOffers(context.pool, { userId: user.id, entries, position, now });
      return createListComparison(entries, offers, position !== null);
    },
  }),
];
