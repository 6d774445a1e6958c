import type { Database } from '../database/query.js';
import { listDailyCounts, listStoreCounts, type ActivityFilter } from './queries.js';
import type { ActivityCounts } from './schemas.js';

export async function getActivity(database: Database, filter: ActivityFilter, now: Date) {
  const [days, stores] = await Promise.all([
    listDailyCounts(database, filter, now),
    listStoreCounts(database, filter, now),
  ]);
  const sumCounts = (name: keyof ActivityCounts) => days.reduce((total, day) => total + day[name], 0);
  const totals = {
    viewCount: sumCounts('viewCount'),
    playCount: sumCounts('playCount'),
    winCount: sumCounts('winCount'),
    redemptionCount: sumCounts('redemptionCount'),
  };
  // Coupons won before the period can be redeemed within it, so the quotient can exceed 1.
  const redemptionRate = totals.winCount > 0 ? Math.min(1, totals.redemptionCount / totals.winCount) : null;
  return { days, totals, redemptionRate, stores };
}
