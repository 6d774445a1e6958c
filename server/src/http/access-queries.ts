import { queryOptionalRow, type Database } from '../database/query.js';

/** Each query takes the resource id and the user id, and returns a row when the user has the role. */
const ROLE_QUERIES = {
  brandOwner: 'SELECT FROM brands WHERE id = $1 AND owner_id = $2',
  campaignOwner:
    'SELECT FROM campaigns JOIN brands ON brands.id = brand_id WHERE campaigns.id = $1 AND owner_id = $2',
  storeOwner: `SELECT FROM stores JOIN brands ON brands.id = brand_id
      WHERE stores.id = $1 AND closed_at IS NULL AND owner_id = $2`,
  storeStaff: `SELECT FROM stores JOIN brands ON brands.id = brand_id
      WHERE stores.id = $1 AND closed_at IS NULL AND (
        owner_id = $2
        OR EXISTS (SELECT FROM staff_members JOIN users USING (email) WHERE store_id = $1 AND users.id = $2)
      )`,
};

export type Role = keyof typeof ROLE_QUERIES;

export async function hasRole(
  database: Database,
  role: Role,
  resourceId: string,
  userId: string,
): Promise<boolean> {
  return (await queryOptionalRow(database, ROLE_QUERIES[role], [resourceId, userId])) !== null;
}
