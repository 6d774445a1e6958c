import { createPage, createPageSchema, decodeCursor } from '../http/pagination.js';
import { defineRoute } from '../http/route.js';
import { createCoupon, listWalletRows } from './queries.js';
import { CouponSchema, TransferRequestSchema, WalletCursorSchema, WalletQuerySchema } from './schemas.js';
import { getHeldCoupon, transferCoupon } from './transfer.js';

export const couponRoutes = [
  defineRoute({
    method: 'get',
    path: '/wallet',
    summary:
      'List the coupons of the caller: active ones by soonest expiry, then the others by latest expiry',
    access: 'user',
    query: WalletQuerySchema,
    response: createPageSchema(CouponSchema),
    async handle({ context, user, query, now }) {
      const afterKey = decodeCursor(WalletCursorSchema, query.cursor);
      const filter = { holderId: user.id, status: query.status ?? null, afterKey, limit: query.limit + 1 };
      const rows = await listWalletRows(context.pool, filter, now);
      const page = createPage(rows, query.limit, ({ sortKey, id }) => [sortKey, id]);
      return { ...page, items: page.items.map(createCoupon) };
    },
  }),
  defineRoute({
    method: 'get',
    path: '/coupons/:couponId',
    summary: 'Get a coupon of the caller',
    access: 'user',
    response: CouponSchema,
    handle: ({ context, user, params, now }) => getHeldCoupon(context.pool, params.couponId, user.id, now),
  }),
  defineRoute({
    method: 'post',
    path: '/coupons/:couponId/transfer',
    summary: 'Give a coupon to another user',
    access: 'user',
    acceptsIdempotencyKey: true,
    body: TransferRequestSchema,
    response: CouponSchema,
    handle: ({ context, user, params, body, idempotencyKey, now }) =>
      transferCoupon(
        context,
        { couponId: params.couponId, senderId: user.id, recipient: body.recipient, idempotencyKey },
        now,
      ),
  }),
];
