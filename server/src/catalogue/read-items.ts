import type { Database } from '../database/query.js';
import { ApiError } from '../http/api-error.js';
import { createPage, decodeCursor } from '../http/pagination.js';
import { createMoney, type Currency } from '../money/currencies.js';
import { createSearchQuery } from '../text/search.js';
import { findCatalogueStore, findItem, listItems, type ItemRow, type StoreRow } from './queries.js';
import { ItemCursorSchema, type Item, type ItemQuery } from './schemas.js';

export function assertStoreOpen(store: StoreRow | null): asserts store is StoreRow {
  if (!store) throw new ApiError('not_found', 'No store has this id or qrSlug.');
  if (store.isClosed) throw new ApiError('store_closed', `Store ${store.id} was removed.`);
}

export async function getOpenCatalogueStore(database: Database, storeId: string): Promise<StoreRow> {
  const store = await findCatalogueStore(database, storeId);
  assertStoreOpen(store);
  return store;
}

function createItemView(row: ItemRow, currency: Currency): Item {
  return { ...row, price: createMoney(row.priceMinor, currency) };
}

export async function getItemRow(database: Database, storeId: string, itemId: string): Promise<ItemRow> {
  const row = await findItem(database, storeId, itemId);
  if (!row) throw new ApiError('not_found', `Store ${storeId} has no item ${itemId}.`);
  return row;
}

export async function getItem(database: Database, storeId: string, itemId: string): Promise<Item> {
  const [store, row] = await Promise.all([
    getOpenCatalogueStore(database, storeId),
    getItemRow(database, storeId, itemId),
  ]);
  return createItemView(row, store.currency);
}

export async function getItemPage(database: Database, store: StoreRow, query: ItemQuery) {
  const rows = await listItems(database, store.id, {
    searchQuery: createSearchQuery(query.query),
    categoryName: query.category,
    cursor: decodeCursor(ItemCursorSchema, query.cursor),
    limit: query.limit + 1,
  });
  const { items, nextCursor } = createPage(rows, query.limit, (row) => [
    row.categoryIndex,
    row.sortIndex,
    row.id,
  ]);
  return { items: items.map((row) => createItemView(row, store.currency)), nextCursor };
}
