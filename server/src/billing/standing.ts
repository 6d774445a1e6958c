import type { Database } from '../database/query.js';
import { ApiError } from '../http/api-error.js';
import { addMilliseconds, DAY_MS } from '../time.js';
import { findOverdueStart } from './queries.js';
import type { Billing } from './schemas.js';

const GRACE_PERIOD_MS = 30 * DAY_MS;
const WARNING_PERIOD_MS = 10 * DAY_MS;

export async function getStanding(
  database: Database,
  brandId: string,
  now: Date,
): Promise<Pick<Billing, 'standing' | 'blocksAt'>> {
  const overdueStart = await findOverdueStart(database, brandId);
  if (!overdueStart) return { standing: 'good', blocksAt: null };
  const blocksAt = addMilliseconds(overdueStart, GRACE_PERIOD_MS);
  if (blocksAt <= now) return { standing: 'blocked', blocksAt };
  return { standing: blocksAt <= addMilliseconds(now, WARNING_PERIOD_MS) ? 'warning' : 'good', blocksAt };
}

export async function assertPublishingAllowed(database: Database, brandId: string, now: Date): Promise<void> {
  const { standing, blocksAt } = await getStanding(database, brandId, now);
  if (standing === 'blocked') {
    throw new ApiError(
      'payment_overdue',
      `Brand ${brandId} has had overdue charges since ${blocksAt?.toISOString()}.`,
    );
  }
}
