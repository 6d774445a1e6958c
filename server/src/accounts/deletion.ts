import type pg from 'pg';
import { enqueueGrantRevocations } from '../apple/jobs.js';
import { removeCard } from '../billing/jobs.js';
import { findOwnedBrand } from '../brands/queries.js';
import { runInTransaction, type Database } from '../database/query.js';
import { ApiError } from '../http/api-error.js';
import { enqueueJob } from '../jobs/job.js';
import { deleteUnusedMediaJob } from '../media/jobs.js';
import { createMoney } from '../money/currencies.js';
import {
  closeBrand,
  countAffectedCoupons,
  deleteActiveCoupons,
  deleteUser,
  lockUser,
  stopBrandActivity,
  sumUnpaidCharges,
} from './queries.js';
import type { DeletionPreview } from './schemas.js';

const MEDIA_JOB_MAX_ATTEMPT_COUNT = 3;

export async function previewDeletion(
  database: Database,
  userId: string,
  now: Date,
): Promise<DeletionPreview> {
  const brand = await findOwnedBrand(database, userId);
  const { activeCouponCount, customerCouponCount } = await countAffectedCoupons(
    database,
    userId,
    brand?.id ?? null,
    now,
  );
  if (!brand) return { activeCouponCount, brand: null };

  const totals = await sumUnpaidCharges(database, brand.id);
  const unpaidTotals = totals.map(({ amountMinor, currency }) => createMoney(amountMinor, currency));
  return { activeCouponCount, brand: { name: brand.name, customerCouponCount, unpaidTotals } };
}

async function assertChargesPaid(database: Database, brandId: string): Promise<void> {
  if ((await sumUnpaidCharges(database, brandId)).length > 0) {
    throw new ApiError('unpaid_charges', `Brand ${brandId} has unpaid charges.`);
  }
}

/** Deletes everything or nothing. Files and Apple's grant follow through jobs that commit with the deletion. */
export function deleteAccount(pool: pg.Pool, userId: string, now: Date): Promise<void> {
  return runInTransaction(pool, async (transaction) => {
    const user = await lockUser(transaction, userId);
    if (!user) return;

    const brand = await findOwnedBrand(transaction, userId);
    if (brand) {
      // The first check refuses without locking any coupon. The second sees a redemption that committed meanwhile.
      await assertChargesPaid(transaction, brand.id);
      await stopBrandActivity(transaction, brand.id, now);
      await assertChargesPaid(transaction, brand.id);
      await closeBrand(transaction, brand.id, now);
      await removeCard(transaction, brand.id);
    }
    await deleteActiveCoupons(transaction, userId);
    await enqueueGrantRevocations(transaction, userId);
    await enqueueJob(transaction, deleteUnusedMediaJob.name, {}, MEDIA_JOB_MAX_ATTEMPT_COUNT);
    await deleteUser(transaction, userId, user.email, user.emailHash);
  });
}
