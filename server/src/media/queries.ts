import { executeStatement, queryRows, type Database } from '../database/query.js';

export async function insertMedia(database: Database, url: string, ownerId: string, now: Date) {
  await executeStatement(database, 'INSERT INTO media (url, owner_id, created_at) VALUES ($1, $2, $3)', [
    url,
    ownerId,
    now,
  ]);
}

export async function listExistingMediaUrls(database: Database, urls: string[]): Promise<string[]> {
  const rows = await queryRows<{ url: string }>(database, 'SELECT url FROM media WHERE url = ANY($1)', [
    urls,
  ]);
  return rows.map(({ url }) => url);
}

/** Media whose owner deleted the account, and media created before `cutoff` that no record references. */
export async function listUnusedMediaUrls(database: Database, cutoff: Date): Promise<string[]> {
  const rows = await queryRows<{ url: string }>(
    database,
    `SELECT url FROM media
     WHERE owner_id IS NULL OR (
       created_at < $1
       AND NOT EXISTS (SELECT FROM brands WHERE logo_url = url)
       AND NOT EXISTS (SELECT FROM catalogue_items WHERE image_url = url)
       AND NOT EXISTS (SELECT FROM campaigns WHERE media_url = url)
       AND url NOT IN (SELECT config ->> 'videoUrl' FROM campaigns WHERE config ->> 'videoUrl' IS NOT NULL)
     )`,
    [cutoff],
  );
  return rows.map(({ url }) => url);
}

export async function deleteMediaRow(database: Database, url: string) {
  await executeStatement(database, 'DELETE FROM media WHERE url = $1', [url]);
}
