import { queryRows, type Database } from '../database/query.js';
import type { Currency } from '../money/currencies.js';

interface MarketItemRow {
  id: string;
  name: string;
  description: string;
  categoryName: string;
  imageUrl: string | null;
  priceMinor: number;
  currency: Currency;
}

/** Up to `limit` items of the campaign's stores. Stores of a chain share items, so each name appears once. */
export function listMarketItems(database: Database, campaignId: string, limit: number) {
  return queryRows<MarketItemRow>(
    database,
    `SELECT * FROM (
       SELECT DISTINCT ON (items.name) items.*, stores.currency
       FROM campaign_stores
       JOIN stores ON stores.id = store_id AND closed_at IS NULL
       CROSS JOIN LATERAL (
         SELECT id, name, description, category_name, image_url, price_minor, category_index, sort_index
         FROM catalogue_items
         WHERE store_id = stores.id AND NOT is_sold_out ORDER BY category_index, sort_index LIMIT $2
       ) AS items
       WHERE campaign_id = $1
       ORDER BY items.name, items.id
     ) AS distinct_items
     ORDER BY category_index, sort_index, id LIMIT $2`,
    [campaignId, limit],
  );
}
