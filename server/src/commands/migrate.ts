import { loadEnvironment, parseDatabaseUrl } from '../config.js';
import { migrateDatabase } from '../database/migrate.js';
import { runEntryPoint } from './entry-point.js';

await runEntryPoint(async () => {
  const appliedNames = await migrateDatabase(parseDatabaseUrl(loadEnvironment()));
  console.log(appliedNames.length > 0 ? `Applied ${appliedNames.join(', ')}` : 'The database is up to date.');
});
