import { readdir } from 'node:fs/promises';
import { parse, resolve } from 'node:path';
import { Logger, runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import pg from 'pg';
import { SetupError } from '../config.js';

export const MIGRATIONS_DIRECTORY = resolve(import.meta.dirname, '../../migrations');
const CONNECTION_TIMEOUT_MS = 5000;

/** Runs `run` on one connection, for work outside the pool. An unreachable server is a `SetupError`. */
export async function runWithConnection<Result>(
  databaseUrl: string,
  run: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new SetupError(
      `Cannot connect to PostgreSQL at ${new URL(databaseUrl).host} (${error.message || error.code}). Start the server or correct DATABASE_URL.`,
      { cause: error },
    );
  });
  try {
    return await run(client);
  } finally {
    await client.end();
  }
}

/** Applies the pending migrations of the application and of the job queue. Returns the names of the former. */
export async function migrateDatabase(databaseUrl: string): Promise<string[]> {
  const appliedMigrations = await runWithConnection(databaseUrl, (dbClient) =>
    runner({
      dbClient,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: () => undefined,
    }),
  );
  await runMigrations({ connectionString: databaseUrl, logger: new Logger(() => () => undefined) });
  return appliedMigrations.map(({ name }) => name);
}

async function listAppliedMigrationNames(client: pg.Client): Promise<string[]> {
  const tableResult = await client.query("SELECT FROM pg_class WHERE oid = to_regclass('migrations')");
  if (tableResult.rowCount === 0) return [];
  const { rows } = await client.query<{ name: string }>('SELECT name FROM migrations');
  return rows.map(({ name }) => name);
}

export async function assertDatabaseMigrated(databaseUrl: string): Promise<void> {
  const appliedNames = await runWithConnection(databaseUrl, listAppliedMigrationNames);
  const fileNames = await readdir(MIGRATIONS_DIRECTORY);
  const pendingNames = fileNames.filter((fileName) => !appliedNames.includes(parse(fileName).name));
  if (pendingNames.length > 0) {
    throw new SetupError(`Pending migrations: ${pendingNames.join(', ')}. Run "npm run migrate" first.`);
  }
}
