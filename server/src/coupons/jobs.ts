import type { Job } from '../jobs/job.js';
import { addMilliseconds, DAY_MS } from '../time.js';
import { markCouponsExpired, releaseCouponCodes } from './queries.js';

const CODE_RESERVATION_MS = 90 * DAY_MS;
/** Keeps each statement well under the statement timeout. */
const BATCH_SIZE = 5000;

async function runInBatches(updateBatch: () => Promise<number>): Promise<void> {
  let updatedCount;
  do updatedCount = await updateBatch();
  while (updatedCount === BATCH_SIZE);
}

/** Every read already checks the clock. The job updates the stored status, which frees the codes. */
export const expireCouponsJob: Job = {
  name: 'expire_coupons',
  schedule: '0 3 * * *',
  async run({ pool, clock }) {
    const now = clock.getNow();
    await runInBatches(() => markCouponsExpired(pool, now, BATCH_SIZE));
    await runInBatches(() =>
      releaseCouponCodes(pool, addMilliseconds(now, -CODE_RESERVATION_MS), BATCH_SIZE),
    );
  },
};
