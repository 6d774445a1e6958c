import { randomUUID } from 'node:crypto';
import { createPositionAllocator } from '../src/catalogue/positions.js';
import { listCategories, writeItems } from '../src/catalogue/queries.js';
import type { ItemFields } from '../src/catalogue/schemas.js';
import type { Database } from '../src/database/query.js';

/** Appends `items`, in order, to the catalogue of each store, without checking for duplicates or the limit. */
export async function insertCatalogueItems(
  database: Database,
  storeIds: string[],
  items: Omit<ItemFields, 'isSoldOut'>[],
  now: Date,
) {
  for (const storeId of storeIds) {
    const allocatePosition = createPositionAllocator(await listCategories(database, storeId));
    const records = items.map((item) => ({
      isSoldOut: false,
      ...item,
      ...allocatePosition(item.categoryName),
      id: randomUUID(),
    }));
    await writeItems(database, storeId, records, now);
  }
}
