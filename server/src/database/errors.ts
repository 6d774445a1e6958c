import pg from 'pg';

/** SQLSTATE classes: connection exception, insufficient resources, operator intervention. */
const UNAVAILABLE_STATE_PATTERN = /^(08|53|57)/;

export class DatabaseUnavailableError extends Error {
  override name = 'DatabaseUnavailableError';
}

/** Rethrows a pg failure. pg reports network failures and timeouts as plain errors without a SQLSTATE. */
export function rethrowDatabaseError(error: unknown): never {
  const isStatementError =
    error instanceof pg.DatabaseError && !UNAVAILABLE_STATE_PATTERN.test(error.code ?? '');
  if (isStatementError || error instanceof TypeError) throw error;
  throw new DatabaseUnavailableError(String(error), { cause: error });
}

export function isConstraintViolation(error: unknown, ...constraintNames: string[]): boolean {
  return error instanceof pg.DatabaseError && constraintNames.includes(error.constraint ?? '');
}

export function isDeadlock(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === '40P01';
}

export function isForeignKeyViolation(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === '23503';
}
