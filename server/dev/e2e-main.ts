import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runEntryPoint, stopOnSignal } from '../src/commands/entry-point.js';
import { loadEnvironment, parseDatabaseUrl } from '../src/config.js';
import { createTemporaryDatabase, dropDatabase } from './databases.js';
import { startDevelopmentServer } from './start-server.js';

// The development server on a database and a media directory that are removed when it stops.
await runEntryPoint(async () => {
  const environment = loadEnvironment();
  const databaseUrl = await createTemporaryDatabase(parseDatabaseUrl(environment));
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'perkade-media-'));
  const server = await startDevelopmentServer(
    { ...environment, DATABASE_URL: databaseUrl, MEDIA_DIRECTORY: mediaDirectory },
    // Importing only the larger cities saves several seconds on every run.
    { hasDemoData: process.argv.includes('--seed'), minCityPopulation: 60_000 },
  );
  stopOnSignal(async () => {
    await server.stop();
    await dropDatabase(databaseUrl);
    await rm(mediaDirectory, { recursive: true });
  });
});
