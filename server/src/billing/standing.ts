import { queryOptionalRow, type Database } from '../database/query.js';
import { ApiError } from '../http/api-error.js';
import { addMilliseconds, DAY_MS } from '../time.js';

const GRACE_PERIOD_DAYS = 30;

export async function assertPublishingAllowed(database: Database, brandId: string, now: Date): Promise<void> {
  const overdueCharge = await queryOptionalRow(
    database,
    'SELECT FROM charges WHERE brand_id = $1 AND voided_at IS NULL AND paid_at IS NULL AND created_at <= $2 LIMIT 1',
    [brandId, addMilliseconds(now, -GRACE_PERIOD_DAYS * DAY_MS)],
  );
  if (overdueCharge) {
    throw new ApiError(
      'payment_overdue',
      `Brand ${brandId} has a charge that is unpaid after ${GRACE_PERIOD_DAYS} days.`,
    );
  }
}
