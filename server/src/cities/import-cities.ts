import type pg from 'pg';
import { runWithConnection } from '../database/migrate.js';
import { readGeoNamesCities, type GeoNamesCity } from './geonames.js';
import { beginCityImport, commitCityImport, hasCities, insertCityRows } from './import-queries.js';
import { getNamesByLocale, listSearchKeys } from './names.js';

const MIN_POPULATION = 5000;
const BATCH_SIZE = 2000;

async function insertCities(client: pg.Client, cities: GeoNamesCity[]): Promise<void> {
  const cityRows: object[] = [];
  const keyRows: object[] = [];
  for (const city of cities) {
    const { id, population } = city;
    const names = getNamesByLocale(city);
    cityRows.push({ ...city, alternateNames: undefined, names });
    keyRows.push(...listSearchKeys(city, names).map((key) => ({ ...key, id, population })));
  }
  await insertCityRows(client, cityRows, keyRows);
}

/** Fills the city tables of a migrated database, unless they are filled. A failed import leaves them empty. */
export function importCitiesOnce(databaseUrl: string, minPopulation = MIN_POPULATION): Promise<void> {
  return runWithConnection(databaseUrl, async (client) => {
    await beginCityImport(client);
    if (await hasCities(client)) return;

    const batch: GeoNamesCity[] = [];
    for await (const city of readGeoNamesCities(minPopulation)) {
      if (batch.push(city) === BATCH_SIZE) await insertCities(client, batch.splice(0));
    }
    await insertCities(client, batch);
    await commitCityImport(client);
  });
}
