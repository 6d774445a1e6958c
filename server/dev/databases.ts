import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { runWithConnection } from '../src/database/migrate.js';

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

/** Connects to the server's maintenance database, because the named one may not exist. */
function runOnServer(databaseUrl: string, text: string, values: string[] = []) {
  return runWithConnection(replaceDatabaseName(databaseUrl, 'postgres'), (client) =>
    client.query(text, values),
  );
}

async function createDatabase(databaseUrl: string, templateName = 'template0'): Promise<void> {
  const [name, template] = [getDatabaseName(databaseUrl), templateName].map(pg.escapeIdentifier);
  await runOnServer(databaseUrl, `CREATE DATABASE ${name} TEMPLATE ${template} ENCODING 'UTF8'`);
}

export async function hasDatabase(databaseUrl: string): Promise<boolean> {
  const { rowCount } = await runOnServer(databaseUrl, 'SELECT FROM pg_database WHERE datname = $1', [
    getDatabaseName(databaseUrl),
  ]);
  return rowCount === 1;
}

export async function createDatabaseIfAbsent(databaseUrl: string): Promise<void> {
  if (!(await hasDatabase(databaseUrl))) await createDatabase(databaseUrl);
}

export async function renameDatabase(databaseUrl: string, newUrl: string): Promise<void> {
  const [name, newName] = [databaseUrl, newUrl].map((url) => pg.escapeIdentifier(getDatabaseName(url)));
  await runOnServer(databaseUrl, `ALTER DATABASE ${name} RENAME TO ${newName}`);
}

/** Creates a database with a random name on the server of `databaseUrl`, and returns its URL. */
export async function createTemporaryDatabase(databaseUrl: string, templateUrl?: string): Promise<string> {
  const temporaryUrl = replaceDatabaseName(
    databaseUrl,
    `perkade_temporary_${randomBytes(6).toString('hex')}`,
  );
  await createDatabase(temporaryUrl, templateUrl && getDatabaseName(templateUrl));
  return temporaryUrl;
}

/** `WITH (FORCE)` would fail on an autovacuum worker unless the user is a superuser. A plain drop cancels one. */
export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  await runOnServer(
    databaseUrl,
    'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user',
    [name],
  );
  await runOnServer(databaseUrl, `DROP DATABASE ${pg.escapeIdentifier(name)}`);
}
