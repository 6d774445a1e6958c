import { executeStatement, queryOptionalRow, type Database } from '../database/query.js';
import type { Locale } from '../text/locales.js';

export interface SessionRow {
  id: string;
  emailHash: Buffer;
  locale: Locale;
  country: string | null;
  lastUsedAt: Date;
}

export async function insertSession(database: Database, tokenHash: Buffer, userId: string, now: Date) {
  await executeStatement(
    database,
    'INSERT INTO sessions (token_hash, user_id, created_at, last_used_at) VALUES ($1, $2, $3, $3)',
    [tokenHash, userId, now],
  );
}

export function findSession(database: Database, tokenHash: Buffer) {
  return queryOptionalRow<SessionRow>(
    database,
    `SELECT users.id, email_hash, locale, country, last_used_at
     FROM sessions JOIN users ON users.id = user_id WHERE token_hash = $1`,
    [tokenHash],
  );
}

export async function updateSessionLastUse(database: Database, tokenHash: Buffer, now: Date) {
  await executeStatement(database, 'UPDATE sessions SET last_used_at = $2 WHERE token_hash = $1', [
    tokenHash,
    now,
  ]);
}

export async function deleteSession(database: Database, tokenHash: Buffer) {
  await executeStatement(database, 'DELETE FROM sessions WHERE token_hash = $1', [tokenHash]);
}

export async function replaceEmailCode(
  database: Database,
  code: { emailHash: Buffer; codeHash: Buffer; locale: Locale; expiresAt: Date },
) {
  await executeStatement(
    database,
    `INSERT INTO email_codes (email_hash, code_hash, locale, expires_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT (email_hash) DO UPDATE SET code_hash = $2, locale = $3, expires_at = $4, attempt_count = 0`,
    [code.emailHash, code.codeHash, code.locale, code.expiresAt],
  );
}

/** Counts the attempt before the code is compared, so that parallel guesses cannot exceed `maxAttemptCount`. */
export function countEmailCodeAttempt(
  database: Database,
  emailHash: Buffer,
  maxAttemptCount: number,
  now: Date,
) {
  return queryOptionalRow<{ attemptCount: number; codeHash: Buffer }>(
    database,
    `UPDATE email_codes SET attempt_count = attempt_count + 1
     WHERE email_hash = $1 AND attempt_count < $2 AND expires_at > $3
     RETURNING attempt_count, code_hash`,
    [emailHash, maxAttemptCount, now],
  );
}

export function deleteEmailCode(database: Database, emailHash: Buffer, codeHash: Buffer) {
  return queryOptionalRow<{ locale: Locale }>(
    database,
    'DELETE FROM email_codes WHERE email_hash = $1 AND code_hash = $2 RETURNING locale',
    [emailHash, codeHash],
  );
}

export async function deleteExpiredCredentials(database: Database, now: Date, sessionCutoff: Date) {
  await executeStatement(database, 'DELETE FROM sessions WHERE last_used_at < $1', [sessionCutoff]);
  await executeStatement(database, 'DELETE FROM email_codes WHERE expires_at < $1', [now]);
  await executeStatement(database, 'DELETE FROM rate_limits WHERE expire < $1', [now.getTime()]);
}
