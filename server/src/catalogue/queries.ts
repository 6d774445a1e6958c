import { executeStatement, type Database } from '../database/query.js';
import { createSearchVector } from '../text/search.js';

export interface NewCatalogueItem {
  name: string;
  description: string;
  categoryName: string;
  priceMinor: number;
  imageUrl: string | null;
  barcode: string | null;
}

/** Appends `items`, in order, to the catalogue of each store. */
export async function insertCatalogueItems(
  database: Database,
  storeIds: string[],
  items: NewCatalogueItem[],
  now: Date,
) {
  const records = items.map((item, index) => ({
    ...item,
    index,
    searchVector: createSearchVector(`${item.name} ${item.categoryName}`),
  }));
  await executeStatement(
    database,
    `INSERT INTO catalogue_items (
       store_id, name, description, category_name, price_minor, image_url, barcode, search_vector, sort_index, price_updated_at
     )
     SELECT target_id, name, description, "categoryName", "priceMinor", "imageUrl", barcode, "searchVector", next_index + index, $3
     FROM unnest($1::uuid[]) AS target_id,
       LATERAL (SELECT coalesce(max(sort_index) + 1, 0) AS next_index FROM catalogue_items WHERE store_id = target_id) AS tail,
       jsonb_to_recordset($2) AS item (
         name text, description text, "categoryName" text, "priceMinor" integer, "imageUrl" text, barcode text,
         "searchVector" tsvector, index integer
       )`,
    [storeIds, JSON.stringify(records), now],
  );
}
