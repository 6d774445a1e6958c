import type { Database } from '../database/query.js';
import { createValidationError } from '../http/validation.js';
import { listExistingMediaUrls } from './queries.js';

/** Throws `validation_failed` for each field whose URL is not that of stored media. */
export async function assertMediaExists(
  database: Database,
  urlsByField: Record<string, string | null>,
): Promise<void> {
  const references = Object.entries(urlsByField).flatMap(([field, url]) => (url ? [{ field, url }] : []));
  if (references.length === 0) return;
  const existingUrls = await listExistingMediaUrls(
    database,
    references.map(({ url }) => url),
  );
  const missingReferences = references.filter(({ url }) => !existingUrls.includes(url));
  if (missingReferences.length > 0) {
    throw createValidationError(missingReferences.map(({ field }) => ({ field, code: 'invalid' })));
  }
}
