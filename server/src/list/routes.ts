import { defineRoute } from '../http/route.js';
import { applyListEdits } from './apply-edits.js';
import { selectListItems } from './queries.js';
import { ListEditBatchSchema, ListEditResultSchema, ListSchema } from './schemas.js';

export const listRoutes = [
  defineRoute({
    method: 'get',
    path: '/list',
    summary: 'Get the whole shopping list, newest first. It is one page, because the app keeps it offline',
    access: 'user',
    response: ListSchema,
    handle: async ({ context, user }) => ({
      items: await selectListItems(context.pool, user.id),
      nextCursor: null,
    }),
  }),
  defineRoute({
    method: 'post',
    path: '/list',
    summary: 'Apply up to 100 edits to the shopping list, each at most once',
    access: 'user',
    body: ListEditBatchSchema,
    response: ListEditResultSchema,
    handle: ({ context, user, body, now }) => applyListEdits(context.pool, user.id, body.edits, now),
  }),
];
