import { executeStatement, queryOptionalRow, queryRows, type Database } from '../database/query.js';
import { createMatchKey } from '../deals/product-name.js';
import { createSearchVector } from '../text/search.js';
import { createNameKey } from './names.js';
import type { CategoryRow, ItemPosition } from './positions.js';
import type { CatalogueStore, ItemFields } from './schemas.js';

export interface ItemRecord extends ItemFields, ItemPosition {
  id: string;
}

export interface ItemRow extends ItemRecord {
  storeId: string;
  priceUpdatedAt: Date;
}

export interface StoreRow extends CatalogueStore {
  isClosed: boolean;
}

const STORE_SELECTION = `
  SELECT stores.id, stores.name, address, stores.category, currency, qr_slug, brand_id, brands.name AS brand_name,
    logo_url, closed_at IS NOT NULL AS is_closed
  FROM stores JOIN brands ON brands.id = brand_id`;

const ITEM_SELECTION = `
  SELECT id, store_id, name, description, category_name, price_minor, price_updated_at, image_url, barcode,
    is_sold_out, category_index, sort_index
  FROM catalogue_items`;

const ITEM_ORDER = 'category_index, sort_index, id';

export function findCatalogueStore(database: Database, storeId: string) {
  return queryOptionalRow<StoreRow>(database, `${STORE_SELECTION} WHERE stores.id = $1`, [storeId]);
}

export function findStoreBySlug(database: Database, qrSlug: string) {
  return queryOptionalRow<StoreRow>(database, `${STORE_SELECTION} WHERE qr_slug = $1`, [qrSlug]);
}

/** Serializes the writers of one catalogue. NO KEY UPDATE does not block foreign key checks on the store. */
export function lockCatalogue(transaction: Database, storeId: string) {
  return executeStatement(transaction, 'SELECT FROM stores WHERE id = $1 FOR NO KEY UPDATE', [storeId]);
}

export function listCategories(database: Database, storeId: string) {
  return queryRows<CategoryRow>(
    database,
    `SELECT category_name AS name, category_index, count(*) AS item_count, max(sort_index) + 1 AS next_sort_index
     FROM catalogue_items WHERE store_id = $1 GROUP BY category_index, category_name ORDER BY category_index`,
    [storeId],
  );
}

interface ItemFilter {
  searchQuery?: string | null;
  categoryName?: string;
  cursor?: [categoryIndex: number, sortIndex: number, id: string] | null;
  limit: number;
}

const FIRST_CURSOR = [-1, -1, '00000000-0000-0000-0000-000000000000'];

/** A store has at most 5,000 items, so a search filters the ordered scan and needs no text index. */
export function listItems(database: Database, storeId: string, filter: ItemFilter) {
  return queryRows<ItemRow>(
    database,
    `${ITEM_SELECTION}
     WHERE store_id = $1 AND (${ITEM_ORDER}) > ($5::integer, $6::integer, $7::uuid)
       AND ($2::tsquery IS NULL OR search_vector @@ $2) AND ($3::text IS NULL OR category_name = $3)
     ORDER BY ${ITEM_ORDER} LIMIT $4`,
    [storeId, filter.searchQuery, filter.categoryName, filter.limit, ...(filter.cursor ?? FIRST_CURSOR)],
  );
}

export function listItemsByName(database: Database, storeId: string, names: string[]) {
  return queryRows<ItemRow>(
    database,
    `${ITEM_SELECTION} WHERE store_id = $1 AND name_key = ANY ($2) ORDER BY ${ITEM_ORDER}`,
    [storeId, names.map(createNameKey)],
  );
}

export function findItem(database: Database, storeId: string, itemId: string) {
  return queryOptionalRow<ItemRow>(database, `${ITEM_SELECTION} WHERE store_id = $1 AND id = $2`, [
    storeId,
    itemId,
  ]);
}

/** Inserts or replaces items by id. It is the only writer of the columns that derive from an item's text. */
export function writeItems(database: Database, storeId: string, items: ItemRecord[], now: Date) {
  const records = items.map((item) => ({
    ...item,
    nameKey: createNameKey(item.name),
    matchKey: createMatchKey(item.name),
    searchVector: createSearchVector(
      [item.name, item.categoryName, item.description, item.barcode].join(' '),
    ),
  }));
  return executeStatement(
    database,
    `INSERT INTO catalogue_items AS stored (
       id, name, description, category_name, price_minor, image_url, barcode, is_sold_out, category_index,
       sort_index, name_key, match_key, search_vector, store_id, price_updated_at
     )
     SELECT item.*, $1::uuid, $3::timestamptz FROM jsonb_to_recordset($2) AS item (
       id uuid, name text, description text, "categoryName" text, "priceMinor" integer, "imageUrl" text,
       barcode text, "isSoldOut" boolean, "categoryIndex" integer, "sortIndex" integer, "nameKey" text,
       "matchKey" text, "searchVector" tsvector
     )
     ON CONFLICT (id) DO UPDATE SET
       name = excluded.name, description = excluded.description, category_name = excluded.category_name,
       price_minor = excluded.price_minor, image_url = excluded.image_url, barcode = excluded.barcode,
       is_sold_out = excluded.is_sold_out, category_index = excluded.category_index,
       sort_index = excluded.sort_index, name_key = excluded.name_key, match_key = excluded.match_key,
       search_vector = excluded.search_vector,
       price_updated_at = CASE WHEN stored.price_minor = excluded.price_minor THEN stored.price_updated_at ELSE $3 END`,
    [storeId, JSON.stringify(records), now],
  );
}

export function deleteItem(database: Database, storeId: string, itemId: string) {
  return executeStatement(database, 'DELETE FROM catalogue_items WHERE store_id = $1 AND id = $2', [
    storeId,
    itemId,
  ]);
}

/** Renumbers the category of `item` so that `item` is at `index`. Only rows that move are written. */
export function updateItemIndex(database: Database, item: ItemRow, index: number) {
  return executeStatement(
    database,
    `WITH siblings AS (
       SELECT id, row_number() OVER (ORDER BY sort_index, id) - 1 AS index FROM catalogue_items
       WHERE store_id = $1 AND category_index = $2 AND id <> $3
     ), ordered AS (
       SELECT id, index + (index >= $4::integer)::integer AS index FROM siblings UNION ALL SELECT $3, $4
     )
     UPDATE catalogue_items SET sort_index = index FROM ordered
     WHERE catalogue_items.id = ordered.id AND store_id = $1 AND sort_index <> index`,
    [item.storeId, item.categoryIndex, item.id, index],
  );
}

export function updateCategoryOrder(database: Database, storeId: string, categoryNames: string[]) {
  return executeStatement(
    database,
    `UPDATE catalogue_items SET category_index = ordinal - 1
     FROM unnest($2::text[]) WITH ORDINALITY AS categories (name, ordinal)
     WHERE store_id = $1 AND category_name = categories.name AND category_index <> ordinal - 1`,
    [storeId, categoryNames],
  );
}

export function upsertVisit(database: Database, userId: string, store: StoreRow, now: Date) {
  return executeStatement(
    database,
    `INSERT INTO visits (user_id, store_id, brand_id, visited_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT (user_id, store_id) DO UPDATE SET visited_at = $4`,
    [userId, store.id, store.brandId, now],
  );
}
