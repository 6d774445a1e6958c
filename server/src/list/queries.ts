import { executeStatement, queryRow, queryRows, type Database } from '../database/query.js';
import { createMoney, type Currency } from '../money/currencies.js';
import { MAX_LIST_ITEM_COUNT, type ListEdit, type ListItem, type RefusalCode } from './schemas.js';

export interface ProductRow {
  catalogueItemId: string;
  priceMinor: number;
  currency: Currency;
  imageUrl: string | null;
  isSoldOut: boolean;
  barcode: string | null;
  storeId: string;
  storeName: string;
  brandName: string;
  lat: number;
  lng: number;
}

export type ListItemRow = Omit<ListItem, 'product'> & (ProductRow | Record<keyof ProductRow, null>);

/** Newest first. `itemId` restricts the result to that entry. */
export function selectListItemRows(database: Database, userId: string, itemId: string | null = null) {
  return queryRows<ListItemRow>(
    database,
    `SELECT list_items.id, coalesce(item_name, name) AS name, quantity, is_checked, added_at, product.*
     FROM list_items
     LEFT JOIN LATERAL (
       SELECT item.id AS catalogue_item_id, item.name AS item_name, price_minor, currency, image_url, is_sold_out,
         barcode, store_id, lat, lng, stores.name AS store_name, brands.name AS brand_name
       FROM catalogue_items AS item
       JOIN stores ON stores.id = store_id AND closed_at IS NULL
       JOIN brands ON brands.id = brand_id
       WHERE item.id = list_items.catalogue_item_id LIMIT 1
     ) AS product ON true
     WHERE user_id = $1 AND ($2::uuid IS NULL OR list_items.id = $2)
     ORDER BY added_at DESC, list_items.id`,
    [userId, itemId],
  );
}

export function createListProduct(row: ProductRow) {
  return { ...row, price: createMoney(row.priceMinor, row.currency) };
}

export async function selectListItems(database: Database, userId: string): Promise<ListItem[]> {
  const rows = await selectListItemRows(database, userId);
  return rows.map((row) => ({
    ...row,
    product: row.catalogueItemId === null ? null : createListProduct(row),
  }));
}

/** Serializes the edits of one user until the transaction ends, which makes the limit and the edit log exact. */
export async function lockList(transaction: Database, userId: string): Promise<void> {
  await executeStatement(transaction, 'SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE', [userId]);
}

export async function selectEditOutcomes(database: Database, userId: string, editIds: string[]) {
  const rows = await queryRows<{ id: string; refusalCode: RefusalCode | null }>(
    database,
    'SELECT id, refusal_code FROM list_edits WHERE user_id = $1 AND id = ANY ($2)',
    [userId, editIds],
  );
  return new Map(rows.map((row) => [row.id, row.refusalCode]));
}

/** Records `outcomes`, and removes the user's other outcomes from before `retentionCutoff`. */
export async function saveEditOutcomes(
  database: Database,
  userId: string,
  outcomes: Map<string, RefusalCode | null>,
  { now, retentionCutoff }: { now: Date; retentionCutoff: Date },
): Promise<void> {
  await executeStatement(
    database,
    `WITH removed AS (DELETE FROM list_edits WHERE user_id = $1 AND received_at < $5 AND id <> ALL ($2))
     INSERT INTO list_edits (user_id, id, refusal_code, received_at)
     SELECT $1, id, refusal_code, $4 FROM unnest($2::uuid[], $3::text[]) AS outcome (id, refusal_code)
     ON CONFLICT DO NOTHING`,
    [userId, [...outcomes.keys()], [...outcomes.values()], now, retentionCutoff],
  );
}

// The lock keeps a concurrent deletion of the catalogue item from violating the foreign key.
const PRODUCT_CTE = `product AS (
  SELECT item.id, item.name FROM catalogue_items AS item JOIN stores ON stores.id = store_id
  WHERE item.id = $3 AND closed_at IS NULL FOR KEY SHARE OF item
)`;

/** Returns false if the list is full. An entry whose catalogue item no longer exists is added as free text. */
export async function insertListItem(database: Database, userId: string, edit: ListEdit & { type: 'add' }) {
  const { hasCapacity } = await queryRow<{ hasCapacity: boolean }>(
    database,
    `WITH ${PRODUCT_CTE}, capacity AS (
       SELECT count(*) < ${MAX_LIST_ITEM_COUNT} AS has_capacity FROM list_items WHERE user_id = $1 AND id <> $2
     ), inserted AS (
       INSERT INTO list_items (user_id, id, catalogue_item_id, name, quantity, is_checked, added_at)
       SELECT $1, $2, product.id, coalesce(product.name, $4), $5, $6, $7
       FROM capacity LEFT JOIN product ON true WHERE has_capacity
       ON CONFLICT DO NOTHING
     )
     SELECT has_capacity FROM capacity`,
    [userId, edit.itemId, edit.catalogueItemId, edit.name, edit.quantity, edit.isChecked, edit.addedAt],
  );
  return hasCapacity;
}

/** Returns false, and changes nothing, if the edit names a catalogue item that no longer exists. */
export async function updateListItem(
  database: Database,
  userId: string,
  edit: ListEdit & { type: 'update' },
) {
  const { isAvailable } = await queryRow<{ isAvailable: boolean }>(
    database,
    `WITH ${PRODUCT_CTE}, availability AS (
       SELECT $3::uuid IS NULL OR EXISTS (SELECT FROM product) AS is_available
     ), updated AS (
       UPDATE list_items SET catalogue_item_id = coalesce($3, catalogue_item_id),
         name = coalesce((SELECT name FROM product), $4, name),
         quantity = coalesce($5, quantity), is_checked = coalesce($6, is_checked)
       FROM availability WHERE user_id = $1 AND id = $2 AND is_available
     )
     SELECT is_available FROM availability`,
    [userId, edit.itemId, edit.catalogueItemId, edit.name, edit.quantity, edit.isChecked],
  );
  return isAvailable;
}

export async function deleteListItem(database: Database, userId: string, itemId: string): Promise<void> {
  await executeStatement(database, 'DELETE FROM list_items WHERE user_id = $1 AND id = $2', [userId, itemId]);
}
