import { z } from 'zod';
import { RewardSchema } from '../campaigns/reward.js';
import { createPageSchema } from '../http/pagination.js';

const NoticeIdSchema = z.int().positive();

const NoticeSchema = z
  .object({
    id: NoticeIdSchema.describe('A later notice has a larger id'),
    kind: z.enum(['gift', 'redemption', 'redemption_undone', 'coupon_moved']),
    couponId: z.string(),
    brandName: z.string(),
    reward: RewardSchema,
    senderHandle: z
      .string()
      .nullable()
      .describe('Null unless the notice is of a gift whose sender still exists'),
    createdAt: z.date(),
    isRead: z.boolean(),
  })
  .meta({ id: 'Notice' });

export type Notice = z.output<typeof NoticeSchema>;

export const NoticePageSchema = createPageSchema(NoticeSchema).extend({ unreadCount: z.int() });

export const NoticeCursorSchema = NoticeIdSchema;

export const ReadNoticesRequestSchema = z.object({
  lastNoticeId: NoticeIdSchema.describe('The newest notice that was shown; later ones stay unread'),
});
