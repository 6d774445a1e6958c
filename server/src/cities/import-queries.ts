import type pg from 'pg';

/** A concurrent import waits for the lock. Closing the connection without a commit rolls the import back. */
export async function beginCityImport(client: pg.Client): Promise<void> {
  await client.query('BEGIN; LOCK TABLE cities IN EXCLUSIVE MODE');
}

export async function hasCities(client: pg.Client): Promise<boolean> {
  return (await client.query('SELECT FROM cities LIMIT 1')).rowCount === 1;
}

export async function insertCityRows(
  client: pg.Client,
  cityRows: object[],
  keyRows: object[],
): Promise<void> {
  await client.query(
    `WITH inserted_cities AS (
       INSERT INTO cities (id, name, names_by_locale, country, region, lat, lng)
       SELECT * FROM json_to_recordset($1)
         AS (id integer, name text, names jsonb, country text, region text, lat float8, lng float8)
     )
     INSERT INTO city_search_keys (search_key, city_id, population, is_alternate)
     SELECT * FROM json_to_recordset($2)
       AS ("searchKey" text, id integer, population integer, "isAlternate" boolean)`,
    [JSON.stringify(cityRows), JSON.stringify(keyRows)],
  );
}

export async function commitCityImport(client: pg.Client): Promise<void> {
  await client.query('ANALYZE cities, city_search_keys; COMMIT');
}
