-- Filled from the GeoNames list by importCitiesOnce, which `npm run migrate` calls.
CREATE TABLE cities (
  id integer PRIMARY KEY,
  name text NOT NULL,
  names_by_locale jsonb NOT NULL,
  country text NOT NULL,
  region text,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  earth_point cube GENERATED ALWAYS AS (to_earth_point(lat, lng)) STORED
);
CREATE INDEX cities_earth_point_index ON cities USING gist (earth_point);

CREATE TABLE city_search_keys (
  -- The C collation lets the index serve a prefix in any script.
  search_key text COLLATE "C" NOT NULL,
  city_id integer NOT NULL,
  population integer NOT NULL,
  min_query_length smallint NOT NULL,
  -- Shown when this key matches. Null shows the name of the city in the caller's language.
  alternate_name text
);
CREATE INDEX city_search_keys_index ON city_search_keys (search_key);

CREATE INDEX stores_search_index ON stores USING gin (search_vector) WHERE closed_at IS NULL;

-- The next minute since Monday 00:00 at which the store opens or closes; null when its state never changes.
CREATE FUNCTION find_next_hours_change(open_minutes int4multirange, local_time timestamp) RETURNS integer
LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE AS $$
DECLARE
  current_minute integer := floor(date_part('epoch', local_time - date_trunc('week', local_time)) / 60);
BEGIN
  RETURN (
    SELECT boundary % 10080
    FROM unnest(open_minutes) AS open_range, LATERAL (VALUES (lower(open_range)), (upper(open_range))) AS boundaries (boundary)
    WHERE boundary >= 0 AND (open_minutes @> boundary % 10080) <> (open_minutes @> current_minute)
    ORDER BY (boundary - current_minute + 10080) % 10080 LIMIT 1
  );
END $$;
