import { createReward, type RewardInput } from '../campaigns/reward.js';
import { executeStatement, queryRow, queryRows, type Database } from '../database/query.js';
import type { Currency } from '../money/currencies.js';
import type { Notice } from './schemas.js';

type NoticeRow = Omit<Notice, 'reward'> & { reward: RewardInput; currency: Currency };

/** Newest first. The page is cut before the joins. */
export async function listNotices(
  database: Database,
  filter: { userId: string; beforeId: number | null; limit: number },
): Promise<Notice[]> {
  const rows = await queryRows<NoticeRow>(
    database,
    `SELECT notice.id, kind, coupon_id, notice.created_at, read_at IS NOT NULL AS is_read,
       brands.name AS brand_name, reward, currency,
       CASE WHEN kind = 'gift' THEN (
         SELECT handle FROM transfers JOIN users ON users.id = from_user_id WHERE to_coupon_id = coupon_id
       ) END AS sender_handle
     FROM (SELECT * FROM notices WHERE user_id = $1 AND id < $2 ORDER BY id DESC LIMIT $3) AS notice
     JOIN coupons ON coupons.id = coupon_id
     JOIN campaigns ON campaigns.id = campaign_id
     JOIN brands ON brands.id = coupons.brand_id
     ORDER BY notice.id DESC`,
    [filter.userId, filter.beforeId ?? Number.MAX_SAFE_INTEGER, filter.limit],
  );
  return rows.map((row) => ({ ...row, reward: createReward(row.reward, row.currency) }));
}

export async function countUnreadNotices(database: Database, userId: string): Promise<number> {
  const { unreadCount } = await queryRow<{ unreadCount: number }>(
    database,
    'SELECT count(*) AS unread_count FROM notices WHERE user_id = $1 AND read_at IS NULL',
    [userId],
  );
  return unreadCount;
}

export async function markNoticesRead(database: Database, userId: string, lastNoticeId: number, now: Date) {
  await executeStatement(
    database,
    'UPDATE notices SET read_at = $3 WHERE user_id = $1 AND id <= $2 AND read_at IS NULL',
    [userId, lastNoticeId, now],
  );
}
