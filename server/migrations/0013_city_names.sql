-- importCitiesOnce fills empty tables only, so this makes `npm run migrate` import the corrected names.
TRUNCATE cities, city_search_keys;

ALTER TABLE city_search_keys
  DROP COLUMN min_query_length,
  DROP COLUMN alternate_name,
  -- True for a variant or former name, which matches only as a whole and not by prefix.
  ADD COLUMN is_alternate boolean NOT NULL;
