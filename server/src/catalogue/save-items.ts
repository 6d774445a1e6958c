import { randomUUID } from 'node:crypto';
import type pg from 'pg';
import { runInTransaction, type Database } from '../database/query.js';
import { ApiError } from '../http/api-error.js';
import { createValidationError } from '../http/validation.js';
import { assertMediaExists } from '../media/references.js';
import { createItemKey, createNameKey, matchItems, type NamedItem } from './names.js';
import { createPositionAllocator, moveElement, type CategoryRow } from './positions.js';
import {
  listCategories,
  listItems,
  listItemsByName,
  lockCatalogue,
  updateCategoryOrder,
  writeItems,
  type ItemRecord,
  type ItemRow,
} from './queries.js';
import { getItemRow, getOpenCatalogueStore } from './read-items.js';
import { MAX_ITEM_COUNT, type ItemFields } from './schemas.js';

type UpsertedItem = Pick<ItemFields, 'name' | 'description' | 'categoryName' | 'priceMinor'> &
  Partial<Pick<ItemFields, 'imageUrl' | 'barcode'>>;

export function editCatalogue<Result>(
  pool: pg.Pool,
  storeId: string,
  edit: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return runInTransaction(pool, async (transaction) => {
    await lockCatalogue(transaction, storeId);
    return edit(transaction);
  });
}

export function countItems(categories: CategoryRow[]): number {
  return categories.reduce((sum, { itemCount }) => sum + itemCount, 0);
}

function assertCapacity(categories: CategoryRow[], addedCount: number): void {
  const itemCount = countItems(categories) + addedCount;
  if (itemCount <= MAX_ITEM_COUNT) return;
  throw new ApiError(
    'catalogue_full',
    `The store would have ${itemCount} items; the limit is ${MAX_ITEM_COUNT}.`,
    {
      limit: MAX_ITEM_COUNT,
    },
  );
}

async function assertUniqueName(transaction: Database, storeId: string, item: NamedItem): Promise<void> {
  const sameNameItems = await listItemsByName(transaction, storeId, [item.name]);
  if (sameNameItems.some((other) => createItemKey(other) === createItemKey(item))) {
    throw createValidationError([{ field: 'name', code: 'duplicate' }]);
  }
}

/** Returns the id of the new item. The caller holds the catalogue's lock. */
export async function addItem(transaction: Database, storeId: string, fields: ItemFields, now: Date) {
  const categories = await listCategories(transaction, storeId);
  assertCapacity(categories, 1);
  await assertUniqueName(transaction, storeId, fields);
  await assertMediaExists(transaction, { imageUrl: fields.imageUrl });
  const item = { ...fields, ...createPositionAllocator(categories)(fields.categoryName), id: randomUUID() };
  await writeItems(transaction, storeId, [item], now);
  return item.id;
}

/** An item that changes category goes to the end of the new one. The caller holds the catalogue's lock. */
export async function changeItem(
  transaction: Database,
  { storeId, itemId }: { storeId: string; itemId: string },
  changes: Partial<ItemFields>,
  now: Date,
): Promise<void> {
  const storedItem = await getItemRow(transaction, storeId, itemId);
  const item = { ...storedItem, ...changes };
  if (createItemKey(item) !== createItemKey(storedItem)) await assertUniqueName(transaction, storeId, item);
  await assertMediaExists(transaction, { imageUrl: changes.imageUrl ?? null });

  const position =
    createNameKey(item.categoryName) === createNameKey(storedItem.categoryName)
      ? { categoryName: storedItem.categoryName }
      : createPositionAllocator(await listCategories(transaction, storeId))(item.categoryName);
  await writeItems(transaction, storeId, [{ ...item, ...position }], now);
}

/** Returns the names of the store's categories in order. Throws not_found unless `name` is one of them. */
async function getCategoryNames(transaction: Database, storeId: string, name: string): Promise<string[]> {
  const categories = await listCategories(transaction, storeId);
  const names = categories.map((category) => category.name).filter(Boolean);
  if (!names.includes(name))
    throw new ApiError('not_found', `Store ${storeId} has no category of this name.`);
  return names;
}

export async function moveCategory(transaction: Database, storeId: string, name: string, index: number) {
  const names = await getCategoryNames(transaction, storeId, name);
  await updateCategoryOrder(transaction, storeId, moveElement(names, name, index));
}

/** Rewrites the items, because their search vectors hold the category name. The caller holds the catalogue's lock. */
export async function renameCategory(
  transaction: Database,
  storeId: string,
  { name, newName }: { name: string; newName: string },
  now: Date,
) {
  const names = await getCategoryNames(transaction, storeId, name);
  if (names.some((other) => other !== name && createNameKey(other) === createNameKey(newName))) {
    throw createValidationError([{ field: 'newName', code: 'duplicate' }]);
  }
  const items = await listItems(transaction, storeId, { categoryName: name, limit: MAX_ITEM_COUNT });
  const renamedItems = items.map((item) => ({ ...item, categoryName: newName }));
  await writeItems(transaction, storeId, renamedItems, now);
}

/** Returns, in the order of `items`, the stored item that `upsertCatalogueItems` would update, or null. */
export async function findExistingItems(database: Database, storeId: string, items: NamedItem[]) {
  const names = items.map(({ name }) => name);
  return matchItems(items, await listItemsByName(database, storeId, names));
}

function mergeItem(storedItem: ItemRow, item: UpsertedItem): ItemRecord {
  return {
    ...storedItem,
    priceMinor: item.priceMinor,
    description: item.description || storedItem.description,
    imageUrl: item.imageUrl ?? storedItem.imageUrl,
    barcode: item.barcode ?? storedItem.barcode,
  };
}

/**
 * Appends the items whose names are new. A known item takes the new price and any non-empty description, photo
 * and barcode, and keeps its name, category, position and sold-out state. Of repeated items the last one is used.
 */
export async function upsertCatalogueItems(
  transaction: Database,
  storeId: string,
  items: UpsertedItem[],
  now: Date,
  { updatesExistingItems = true } = {},
) {
  await lockCatalogue(transaction, storeId);
  const distinctItems = [...new Map(items.map((item) => [createItemKey(item), item])).values()];
  const storedItems = await findExistingItems(transaction, storeId, distinctItems);
  const categories = await listCategories(transaction, storeId);
  const allocatePosition = createPositionAllocator(categories);

  const createdItems: ItemRecord[] = [];
  const updatedItems: ItemRecord[] = [];
  for (const [index, item] of distinctItems.entries()) {
    const storedItem = storedItems[index];
    if (!storedItem) {
      const position = allocatePosition(item.categoryName);
      createdItems.push({
        imageUrl: null,
        barcode: null,
        ...item,
        ...position,
        isSoldOut: false,
        id: randomUUID(),
      });
    } else if (updatesExistingItems) {
      updatedItems.push(mergeItem(storedItem, item));
    }
  }
  assertCapacity(categories, createdItems.length);
  await writeItems(transaction, storeId, [...createdItems, ...updatedItems], now);
  return { createdCount: createdItems.length, updatedCount: updatedItems.length };
}

export async function copyCatalogue(
  transaction: Database,
  storeId: string,
  { sourceStoreId, updatesExistingItems }: { sourceStoreId: string; updatesExistingItems: boolean },
  now: Date,
) {
  const target = await getOpenCatalogueStore(transaction, storeId);
  const source = await getOpenCatalogueStore(transaction, sourceStoreId);
  if (source.brandId !== target.brandId) {
    throw new ApiError('forbidden', `sourceStoreId ${sourceStoreId} belongs to another brand.`);
  }
  if (source.currency !== target.currency) {
    throw new ApiError(
      'catalogue_currency_mismatch',
      `The source uses ${source.currency} and the target uses ${target.currency}.`,
    );
  }
  const items = await listItems(transaction, sourceStoreId, { limit: MAX_ITEM_COUNT });
  return upsertCatalogueItems(transaction, storeId, items, now, { updatesExistingItems });
}
