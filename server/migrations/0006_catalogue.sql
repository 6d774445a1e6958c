-- A catalogue is ordered by category_index, which all items of a category share, and then by sort_index.
ALTER TABLE catalogue_items
  ADD COLUMN category_index integer NOT NULL DEFAULT 0,
  -- The name without differences of case, accents and spacing. Imports and copies match items by it.
  ADD COLUMN name_key text NOT NULL DEFAULT '';

CREATE INDEX catalogue_items_order_index ON catalogue_items (store_id, category_index, sort_index, id)
  INCLUDE (category_name);
CREATE INDEX catalogue_items_name_index ON catalogue_items (store_id, name_key);
