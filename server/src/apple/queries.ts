import { executeStatement, queryOptionalRow, queryRows, type Database } from '../database/query.js';

export async function findLinkedEmail(database: Database, subject: string): Promise<string | undefined> {
  const row = await queryOptionalRow<{ email: string }>(
    database,
    'SELECT email FROM apple_identities JOIN users ON users.id = user_id WHERE subject = $1',
    [subject],
  );
  return row?.email;
}

/** A null `encryptedRefreshToken` keeps the stored one. */
export async function upsertIdentity(
  database: Database,
  subject: string,
  userId: string,
  encryptedRefreshToken: string | null,
) {
  await executeStatement(
    database,
    `INSERT INTO apple_identities (subject, user_id, encrypted_refresh_token) VALUES ($1, $2, $3)
     ON CONFLICT (subject) DO UPDATE
     SET encrypted_refresh_token = coalesce($3, apple_identities.encrypted_refresh_token)`,
    [subject, userId, encryptedRefreshToken],
  );
}

export function listGrants(database: Database, userId: string) {
  return queryRows<{ encryptedRefreshToken: string }>(
    database,
    'SELECT encrypted_refresh_token FROM apple_identities WHERE user_id = $1 AND encrypted_refresh_token IS NOT NULL',
    [userId],
  );
}
