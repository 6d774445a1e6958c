import pg from 'pg';
import { isDeadlock, rethrowDatabaseError } from './errors.js';

/** The pool, or the client of a transaction. */
export type Database = pg.Pool | pg.PoolClient;

const MAX_DEADLOCK_ATTEMPT_COUNT = 5;

const statementNames = new Map<string, string>();
const propertyNames = new Map<string, string>();

/** A named statement is parsed and planned once per connection. `text` must therefore never embed values. */
function getStatementName(text: string): string {
  const name = statementNames.get(text) ?? `statement_${statementNames.size}`;
  statementNames.set(text, name);
  return name;
}

function getPropertyName({ name: columnName }: pg.FieldDef): string {
  let propertyName = propertyNames.get(columnName);
  if (propertyName === undefined) {
    propertyName = columnName.replace(/_(.)/g, (_match, letter: string) => letter.toUpperCase());
    propertyNames.set(columnName, propertyName);
  }
  return propertyName;
}

/**
 * PostgreSQL resolves a deadlock by rolling one side back, which can then simply run again. A retry can take the
 * contested row before the other side wakes and so deadlock once more.
 */
function retryAfterDeadlock<Result>(run: () => Promise<Result>, attemptCount = 1): Promise<Result> {
  return run().catch((error: unknown) => {
    if (!isDeadlock(error) || attemptCount === MAX_DEADLOCK_ATTEMPT_COUNT) throw error;
    return retryAfterDeadlock(run, attemptCount + 1);
  });
}

function runStatement(database: Database, text: string, values: unknown[]) {
  const run = () =>
    database
      .query({ name: getStatementName(text), text, values, rowMode: 'array' })
      .catch(rethrowDatabaseError);
  return database instanceof pg.Pool ? retryAfterDeadlock(run) : run();
}

/** Returns the rows, with snake_case column names converted to camelCase. */
export async function queryRows<Row>(
  database: Database,
  text: string,
  values: unknown[] = [],
): Promise<Row[]> {
  const { fields, rows } = await runStatement(database, text, values);
  const names = fields.map(getPropertyName);
  return rows.map((columnValues) => {
    const row: Record<string, unknown> = {};
    names.forEach((name, index) => (row[name] = columnValues[index]));
    return row as Row;
  });
}

export async function queryOptionalRow<Row>(
  database: Database,
  text: string,
  values: unknown[] = [],
): Promise<Row | null> {
  const [row] = await queryRows<Row>(database, text, values);
  return row ?? null;
}

/** For a statement that always returns a row, such as an aggregate or an unconditional insert. */
export async function queryRow<Row>(database: Database, text: string, values: unknown[] = []): Promise<Row> {
  const row = await queryOptionalRow<Row>(database, text, values);
  if (row === null) throw new Error(`Expected one row but received none from: ${text}`);
  return row;
}

/** Returns the number of affected rows. */
export async function executeStatement(
  database: Database,
  text: string,
  values: unknown[] = [],
): Promise<number> {
  const { rowCount } = await runStatement(database, text, values);
  return rowCount ?? 0;
}

async function attemptTransaction<Result>(
  pool: pg.Pool,
  run: (transaction: pg.PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect().catch(rethrowDatabaseError);
  try {
    await executeStatement(client, 'BEGIN');
    const result = await run(client);
    await executeStatement(client, 'COMMIT');
    client.release();
    return result;
  } catch (error) {
    // A client that cannot roll back is destroyed instead of being returned to the pool.
    await client.query('ROLLBACK').then(
      () => client.release(),
      (rollbackError: Error) => client.release(rollbackError),
    );
    throw error;
  }
}

/** `run` is repeated after a deadlock, so it must have no effect outside the transaction. */
export function runInTransaction<Result>(
  pool: pg.Pool,
  run: (transaction: pg.PoolClient) => Promise<Result>,
): Promise<Result> {
  return retryAfterDeadlock(() => attemptTransaction(pool, run));
}
