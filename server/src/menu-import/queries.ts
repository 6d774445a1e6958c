import { type Database, executeStatement, queryOptionalRow, queryRows } from '../database/query.js';
import type { ExtractedItem } from '../menu-extraction/types.js';
import type { Currency } from '../money/currencies.js';
import type { Locale } from '../text/locales.js';
import type { FailureCode } from './errors.js';
import type { MenuImport } from './schemas.js';

/** Uploaded files are in the import's directory, named by their index. */
export type ImportSource =
  { kind: 'photos'; fileCount: number } | { kind: 'pdf' } | { kind: 'url'; url: string };

export interface NewImport {
  id: string;
  userId: string;
  storeId: string;
  language: Locale;
  source: ImportSource;
}

export interface ImportRow extends Omit<MenuImport, 'items'> {
  storeId: string;
  currency: Currency;
  items: ExtractedItem[];
  updatedAt: Date;
}

export type ImportResult = { items: ExtractedItem[] } | { failureCode: FailureCode };

/** Replaces the user's previous import, which cancels it if it is still running. */
export async function replaceImport(
  database: Database,
  { id, userId, storeId, language, source }: NewImport,
  now: Date,
) {
  await executeStatement(
    database,
    `INSERT INTO menu_imports (id, user_id, store_id, language, source, updated_at) VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (user_id) DO UPDATE SET id = $1, store_id = $3, language = $4, source = $5, updated_at = $6,
       status = DEFAULT, progress = DEFAULT, items = DEFAULT, failure_code = NULL`,
    [id, userId, storeId, language, JSON.stringify(source), now],
  );
}

export function findImport(database: Database, importId: string, userId: string) {
  return queryOptionalRow<ImportRow>(
    database,
    `SELECT menu_imports.id, status, progress, failure_code, items, updated_at, store_id, currency
     FROM menu_imports JOIN stores ON stores.id = store_id WHERE menu_imports.id = $1 AND user_id = $2`,
    [importId, userId],
  );
}

/** Marks a queued import as running. Returns null when it was cancelled or another worker has it. */
export function claimImport(database: Database, importId: string, now: Date) {
  return queryOptionalRow<{ language: Locale; source: ImportSource; currency: Currency }>(
    database,
    `UPDATE menu_imports SET status = 'running', updated_at = $2 FROM stores
     WHERE menu_imports.id = $1 AND status = 'queued' AND stores.id = store_id RETURNING language, source, currency`,
    [importId, now],
  );
}

/** Returns false when the import no longer exists. */
export async function updateProgress(database: Database, importId: string, progress: number, now: Date) {
  const rowCount = await executeStatement(
    database,
    `UPDATE menu_imports SET progress = $2, updated_at = $3 WHERE id = $1 AND status = 'running'`,
    [importId, progress, now],
  );
  return rowCount > 0;
}

export async function finishImport(database: Database, importId: string, result: ImportResult, now: Date) {
  const values =
    'items' in result
      ? ['succeeded', JSON.stringify(result.items), null]
      : ['failed', '[]', result.failureCode];
  await executeStatement(
    database,
    'UPDATE menu_imports SET progress = 1, updated_at = $2, status = $3, items = $4, failure_code = $5 WHERE id = $1',
    [importId, now, ...values],
  );
}

export async function deleteImport(database: Database, importId: string, userId: string) {
  await executeStatement(database, 'DELETE FROM menu_imports WHERE id = $1 AND user_id = $2', [
    importId,
    userId,
  ]);
}

export async function deleteImportsBefore(database: Database, cutoff: Date) {
  await executeStatement(database, 'DELETE FROM menu_imports WHERE updated_at < $1', [cutoff]);
}

/** Locks the stores in a fixed order, so that two saves neither deadlock nor add the same item twice. */
export function lockStores(database: Database, brandId: string, storeIds: string[]) {
  return queryRows<{ id: string; currency: Currency }>(
    database,
    `SELECT id, currency FROM stores WHERE brand_id = $1 AND id = ANY ($2) AND closed_at IS NULL
     ORDER BY id FOR NO KEY UPDATE`,
    [brandId, storeIds],
  );
}
