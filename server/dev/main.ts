import { resolve } from 'node:path';
import { runEntryPoint, stopOnSignal } from '../src/commands/entry-point.js';
import { loadEnvironment, parseDatabaseUrl } from '../src/config.js';
import { createDatabaseIfAbsent } from './databases.js';
import { startDevelopmentServer } from './start-server.js';

await runEntryPoint(async () => {
  const environment = {
    MEDIA_DIRECTORY: resolve(import.meta.dirname, '../.dev-media'),
    ...loadEnvironment(),
  };
  await createDatabaseIfAbsent(parseDatabaseUrl(environment));
  const server = await startDevelopmentServer(environment, { hasDemoData: true });
  stopOnSignal(server.stop);
});
