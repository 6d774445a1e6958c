import type pg from 'pg';
import { upsertCatalogueItems } from '../catalogue/save-items.js';
import { runInTransaction } from '../database/query.js';
import { ApiError } from '../http/api-error.js';
import { createValidationError } from '../http/validation.js';
import { lockStores } from './queries.js';
import type { ReviewedImport } from './schemas.js';

/** Items times stores. It bounds how long the transaction holds the stores' locks. */
const MAX_ROW_COUNT = 100_000;

/** Saves to all the stores or to none. The counts are totals over the stores. */
export async function saveImport(
  pool: pg.Pool,
  brandId: string,
  { storeIds, currency, items }: ReviewedImport,
  now: Date,
) {
  const storeCount = new Set(storeIds).size;
  if (storeCount * items.length > MAX_ROW_COUNT) {
    throw new ApiError('import_too_many_rows', `items times storeIds exceeds ${MAX_ROW_COUNT}.`, {
      limit: MAX_ROW_COUNT,
    });
  }
  return runInTransaction(pool, async (transaction) => {
    const stores = await lockStores(transaction, brandId, storeIds);
    if (stores.length < storeCount || stores.some((store) => store.currency !== currency)) {
      throw createValidationError([{ field: 'storeIds', code: 'invalid' }]);
    }
    const summary = { createdCount: 0, updatedCount: 0 };
    for (const store of stores) {
      const { createdCount, updatedCount } = await upsertCatalogueItems(transaction, store.id, items, now);
      summary.createdCount += createdCount;
      summary.updatedCount += updatedCount;
    }
    return summary;
  });
}
