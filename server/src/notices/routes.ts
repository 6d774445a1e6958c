import { createPage, createPageQuerySchema, decodeCursor } from '../http/pagination.js';
import { defineRoute } from '../http/route.js';
import { countUnreadNotices, listNotices, markNoticesRead } from './queries.js';
import { NoticeCursorSchema, NoticePageSchema, ReadNoticesRequestSchema } from './schemas.js';

export const noticeRoutes = [
  defineRoute({
    method: 'get',
    path: '/notices',
    summary: "List the caller's notices, newest first, with the unread count",
    access: 'user',
    query: createPageQuerySchema(),
    response: NoticePageSchema,
    async handle({ context, user, query }) {
      const beforeId = decodeCursor(NoticeCursorSchema, query.cursor);
      const [notices, unreadCount] = await Promise.all([
        listNotices(context.pool, { userId: user.id, beforeId, limit: query.limit + 1 }),
        countUnreadNotices(context.pool, user.id),
      ]);
      return { ...createPage(notices, query.limit, ({ id }) => id), unreadCount };
    },
  }),
  defineRoute({
    method: 'post',
    path: '/notices/read',
    summary: "Mark the caller's notices as read, up to and including one",
    access: 'user',
    body: ReadNoticesRequestSchema,
    handle: ({ context, user, body, now }) => markNoticesRead(context.pool, user.id, body.lastNoticeId, now),
  }),
];
