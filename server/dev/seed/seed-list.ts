import type pg from 'pg';
import { executeStatement } from '../../src/database/query.js';
import { DEMO_ACCOUNTS } from './accounts.js';

/** Newest first. An entry without a brand is free text. */
const DEMO_ENTRIES = [
  { name: 'Cappuccino', brand: 'Maison Blé', quantity: 1, checked: false },
  { name: 'Almond croissant', brand: 'Maison Blé', quantity: 2, checked: false },
  { name: 'Sourdough baguette', brand: 'Le Panier Bleu', quantity: 2, checked: false },
  { name: 'Milk 1 L', brand: 'Le Panier Bleu', quantity: 3, checked: true },
  { name: 'Lemon sorbet', brand: null, quantity: 1, checked: false },
];

export async function seedList(pool: pg.Pool, now: Date): Promise<void> {
  await executeStatement(
    pool,
    `INSERT INTO list_items (user_id, id, catalogue_item_id, name, quantity, is_checked, added_at)
     SELECT (SELECT id FROM users WHERE email = $1), gen_random_uuid(),
       (
         SELECT item.id FROM catalogue_items AS item
         JOIN stores ON stores.id = store_id JOIN brands ON brands.id = brand_id
         WHERE item.name = entry.name AND brands.name = entry.brand LIMIT 1
       ),
       name, quantity, checked, $3::timestamptz - row_number() OVER () * interval '1 minute'
     FROM jsonb_to_recordset($2) AS entry (name text, brand text, quantity integer, checked boolean)`,
    [DEMO_ACCOUNTS.buyer, JSON.stringify(DEMO_ENTRIES), now],
  );
}
