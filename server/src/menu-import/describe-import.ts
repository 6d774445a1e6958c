import { findExistingItems } from '../catalogue/save-items.js';
import type { Database } from '../database/query.js';
import { createMoney } from '../money/currencies.js';
import { MINUTE_MS } from '../time.js';
import type { ImportRow } from './queries.js';
import type { MenuImport } from './schemas.js';

/** After this long without an update, the worker has crashed or none is running. */
const MAX_IDLE_MS = { queued: 10 * MINUTE_MS, running: MINUTE_MS };

/** Builds the response for an import, comparing its items with the store's current catalogue. */
export async function describeImport(database: Database, row: ImportRow, now: Date): Promise<MenuImport> {
  if (row.status === 'failed') return { ...row, items: [] };
  if (row.status !== 'succeeded') {
    const isAbandoned = now.getTime() - row.updatedAt.getTime() > MAX_IDLE_MS[row.status];
    return isAbandoned
      ? { ...row, status: 'failed', failureCode: 'interrupted', items: [] }
      : { ...row, items: [] };
  }
  const items = row.items.map((item) => ({
    ...item,
    description: item.description ?? '',
    categoryName: item.categoryName ?? '',
  }));
  const existingItems = await findExistingItems(database, row.storeId, items);
  return {
    ...row,
    items: items.map((item, index) => {
      const existingItem = existingItems[index];
      return {
        ...item,
        price: createMoney(item.priceMinor, row.currency),
        existingPrice: existingItem ? createMoney(existingItem.priceMinor, row.currency) : null,
      };
    }),
  };
}
