import pg from 'pg';
import type { Logger } from '../logger.js';
import { SECOND_MS } from '../time.js';

const CONNECTION_TIMEOUT_MS = 5 * SECOND_MS;
const STATEMENT_TIMEOUT_MS = 10 * SECOND_MS;

function createTypeParsers() {
  const types = new pg.TypeOverrides();
  // Counts and sums of minor units stay far below 2^53.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  // A calendar day has no time zone, so it stays a YYYY-MM-DD string.
  types.setTypeParser(pg.types.builtins.DATE, String);
  return types;
}

export function createPool(connectionString: string, maxSize: number, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString,
    max: maxSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    // The client-side timeout covers a server that stops answering without closing the connection.
    query_timeout: STATEMENT_TIMEOUT_MS + SECOND_MS,
    // JIT compilation takes longer than any of these queries.
    options: '-c jit=off -c timezone=UTC',
    types: createTypeParsers(),
  });
  // Without these listeners a dropped connection is an uncaught exception. The pool replaces the client.
  pool.on('error', (error) => logger.warn({ err: error }, 'Idle database connection failed'));
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.debug({ err: error }, 'Database connection failed'));
  });
  return pool;
}
