import type pg from 'pg';
import { runWithConnection } from '../database/migrate.js';
import { readGeoNamesCities, type GeoNamesCity } from './geonames.js';
import { beginCityImport, commitCityImport, hasCities, insertCityRows } from './import-queries.js';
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
