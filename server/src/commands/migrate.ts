import { importCitiesOnce } from '../cities/import-cities.js';
import { loadEnvironment, parseDatabaseUrl } from '../config.js';
import { migrateDatabase } from '../database/migrate.js';
import { runEntryPoint } from './entry-point.js';

await runEntryPoint(async () => {
  const databaseUrl = parseDatabaseUrl(loadEnvironment());
  const appliedNames = await migrateDatabase(databaseUrl);
  await importCitiesOnce(databaseUrl);
  console.log(appliedNames.length > 0 ? `Applied ${appliedNames.join(', ')}` : 'The database is up to date.');
});
