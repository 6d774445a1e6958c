import { queryOptionalRow, queryRow, type Database } from '../database/query.js';
import type { ProfileChanges, User } from './schemas.js';

const USER_COLUMNS =
  'id, email, display_name, handle, locale, country, home_area, age_band, partner_enabled, created_at';

export function getUser(database: Database, userId: string) {
  return queryRow<User>(database, `SELECT ${USER_COLUMNS} FROM users WHERE id = $1`, [userId]);
}

export function findUserByEmail(database: Database, email: string) {
  return queryOptionalRow<User>(database, `SELECT ${USER_COLUMNS} FROM users WHERE email = $1`, [email]);
}

export function findUserByHandle(database: Database, handle: string) {
  return queryOptionalRow<User>(database, `SELECT ${USER_COLUMNS} FROM users WHERE handle = $1`, [handle]);
}

/** Returns null when the email address or the handle is taken. */
export function insertUser(
  database: Database,
  user: Pick<User, 'email' | 'displayName' | 'handle' | 'locale' | 'country' | 'createdAt'> & {
    emailHash: Buffer;
  },
) {
  return queryOptionalRow<User>(
    database,
    `INSERT INTO users (email, email_hash, display_name, handle, locale, country, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7) ON CONFLICT DO NOTHING RETURNING ${USER_COLUMNS}`,
    [user.email, user.emailHash, user.displayName, user.handle, user.locale, user.country, user.createdAt],
  );
}

/** Changes only the keys that `changes` holds. The `?` operator tells a null value from an absent key. */
export function updateProfile(database: Database, userId: string, changes: ProfileChanges) {
  return queryRow<User>(
    database,
    `UPDATE users SET
       display_name = coalesce($2::jsonb ->> 'displayName', display_name),
       handle = coalesce($2 ->> 'handle', handle),
       locale = coalesce($2 ->> 'locale', locale),
       partner_enabled = coalesce(($2 -> 'partnerEnabled')::boolean, partner_enabled),
       country = CASE WHEN $2 ? 'country' THEN $2 ->> 'country' ELSE country END,
       home_area = CASE WHEN $2 ? 'homeArea' THEN nullif($2 ->> 'homeArea', '') ELSE home_area END,
       age_band = CASE WHEN $2 ? 'ageBand' THEN $2 ->> 'ageBand' ELSE age_band END
     WHERE id = $1 RETURNING ${USER_COLUMNS}`,
    [userId, changes],
  );
}
