import { executeStatement, queryOptionalRow, queryRow, queryRows, type Database } from '../database/query.js';
import type { StaffMember } from './schemas.js';

export function listStaffMembers(database: Database, storeId: string) {
  return queryRows<StaffMember>(
    database,
    'SELECT id, email, invited_at FROM staff_members WHERE store_id = $1 ORDER BY invited_at DESC, email',
    [storeId],
  );
}

/** Serializes the invitations to one store, so that concurrent ones cannot exceed the limit. */
export function lockStoreNames(transaction: Database, storeId: string) {
  return queryRow<{ storeName: string; brandName: string }>(
    transaction,
    `SELECT stores.name AS store_name, brands.name AS brand_name FROM stores JOIN brands ON brands.id = brand_id
     WHERE stores.id = $1 FOR NO KEY UPDATE OF stores`,
    [storeId],
  );
}

/** Returns null when the store has `maxCount` other staff members. */
export function upsertStaffMember(
  database: Database,
  { storeId, email, maxCount }: { storeId: string; email: string; maxCount: number },
  now: Date,
) {
  return queryOptionalRow<StaffMember>(
    database,
    `INSERT INTO staff_members (store_id, email, invited_at)
     SELECT $1, $2, $3 WHERE (SELECT count(*) FROM staff_members WHERE store_id = $1 AND email <> $2) < $4
     ON CONFLICT (store_id, email) DO UPDATE SET invited_at = $3
     RETURNING id, email, invited_at`,
    [storeId, email, now, maxCount],
  );
}

export async function deleteStaffMember(database: Database, storeId: string, staffId: string): Promise<void> {
  await executeStatement(database, 'DELETE FROM staff_members WHERE store_id = $1 AND id = $2', [
    storeId,
    staffId,
  ]);
}
