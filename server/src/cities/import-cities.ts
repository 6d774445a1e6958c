import type pg from 'pg';
import { runWithConnection } from '../database/migrate.js';
import { readGeoNamesCities, type GeoNamesCity } from './geonames.js';
import { getNamesByLocale, listSearchKeys } from './names.js';

const MIN_POPULATION = 5000;
const BATCH_SIZE = 2000;

async function insertCities(client: pg.Client, cities: GeoNamesCity[]): Promise<void> {
  const cityRows = cities.map((city) => ({
    ...city,
    alternateNames: undefined,
    names: getNamesByLocale(city),
  }));
  const keyRows = cities.flatMap((city) =>
    listSearchKeys(city).map((key) => ({ ...key, id: city.id, population: city.population })),
  );
  await client.query(
    `WITH inserted_cities AS (
       INSERT INTO cities (id, name, names_by_locale, country, region, lat, lng)
       SELECT * FROM json_to_recordset($1)
         AS (id integer, name text, names jsonb, country text, region text, lat float8, lng float8)
     )
     INSERT INTO city_search_keys (search_key, city_id, population, min_query_length, alternate_name)
     SELECT * FROM json_to_recordset($2)
       AS ("searchKey" text, id integer, population integer, "minQueryLength" smallint, "alternateName" text)`,
    [JSON.stringify(cityRows), JSON.stringify(keyRows)],
  );
}

/** Fills the city tables of a migrated database, unless they are filled. A failed import leaves them empty. */
export function importCitiesOnce(databaseUrl: string, minPopulation = MIN_POPULATION): Promise<void> {
  return runWithConnection(databaseUrl, async (client) => {
    await client.query('BEGIN; LOCK TABLE cities IN EXCLUSIVE MODE');
    const { rowCount } = await client.query('SELECT FROM cities LIMIT 1');
    if (rowCount === 1) return;

    const batch: GeoNamesCity[] = [];
    for await (const city of readGeoNamesCities(minPopulation)) {
      if (batch.push(city) === BATCH_SIZE) await insertCities(client, batch.splice(0));
    }
    await insertCities(client, batch);
    await client.query('ANALYZE cities, city_search_keys; COMMIT');
  });
}
