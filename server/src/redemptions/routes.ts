import { createReward } from '../campaigns/reward.js';
import {
  createPage,
  createPageQuerySchema,
  createPageSchema,
  decodeCursor,
  InstantCursorSchema,
} from '../http/pagination.js';
import { defineRoute } from '../http/route.js';
import { assertRedeemable, getCounterCoupon } from './lookup.js';
import { listTodayRedemptions } from './queries.js';
import { createRedemption, redeemCoupon, undoRedemption } from './redeem.js';
import { CounterCouponSchema, CounterRequestSchema, RedemptionSchema } from './schemas.js';

export const redemptionRoutes = [
  defineRoute({
    method: 'post',
    path: '/redemptions/lookup',
    summary: 'Show what a coupon gives, or the reason why this store cannot accept it',
    access: 'storeStaff',
    body: CounterRequestSchema,
    response: CounterCouponSchema,
    async handle({ context, user, body, now }) {
      const coupon = await getCounterCoupon(context, { ...body, staffId: user.id }, now);
      await assertRedeemable(context.pool, coupon);
      return { ...coupon, reward: createReward(coupon.reward, coupon.currency) };
    },
  }),
  defineRoute({
    method: 'post',
    path: '/redemptions',
    summary: 'Redeem a coupon and charge the brand',
    access: 'storeStaff',
    acceptsIdempotencyKey: true,
    body: CounterRequestSchema,
    response: RedemptionSchema,
    status: 201,
    handle: ({ context, user, body, idempotencyKey, now }) =>
      redeemCoupon(context, { ...body, staffId: user.id, idempotencyKey }, now),
  }),
  defineRoute({
    method: 'get',
    path: '/stores/:storeId/redemptions',
    summary: "List today's redemptions at a store, newest first, undone ones included",
    access: 'storeStaff',
    query: createPageQuerySchema(),
    response: createPageSchema(RedemptionSchema),
    async handle({ context, params, query, now }) {
      const afterKey = decodeCursor(InstantCursorSchema, query.cursor);
      const rows = await listTodayRedemptions(
        context.pool,
        { storeId: params.storeId, afterKey, limit: query.limit + 1 },
        now,
      );
      return createPage(rows.map(createRedemption), query.limit, ({ redeemedAt, id }) => [redeemedAt, id]);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/stores/:storeId/redemptions/:redemptionId/undo',
    summary: 'Undo a redemption within 5 minutes: void the charge and reactivate the coupon',
    access: 'storeStaff',
    response: RedemptionSchema,
    handle: ({ context, params, now }) => undoRedemption(context, params.storeId, params.redemptionId, now),
  }),
];
