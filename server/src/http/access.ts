import type { Request } from 'express';
import type { SessionUser } from '../auth/sessions.js';
import { getOwnedBrandId } from '../brands/queries.js';
import { queryOptionalRow, type Database } from '../database/query.js';
import { ApiError } from './api-error.js';
import { IdSchema } from './schemas.js';
import { parseInput } from './validation.js';

/** Each query takes the resource id and the user id, and returns a row when the user has the role. */
const ROLE_CHECKS = {
  brandOwner: {
    idName: 'brandId',
    query: 'SELECT FROM brands WHERE id = $1 AND owner_id = $2',
  },
  campaignOwner: {
    idName: 'campaignId',
    query:
      'SELECT FROM campaigns JOIN brands ON brands.id = brand_id WHERE campaigns.id = $1 AND owner_id = $2',
  },
  storeOwner: {
    idName: 'storeId',
    query: `SELECT FROM stores JOIN brands ON brands.id = brand_id
      WHERE stores.id = $1 AND closed_at IS NULL AND owner_id = $2`,
  },
  storeStaff: {
    idName: 'storeId',
    query: `SELECT FROM stores JOIN brands ON brands.id = brand_id
      WHERE stores.id = $1 AND closed_at IS NULL AND (
        owner_id = $2
        OR EXISTS (SELECT FROM staff_members JOIN users USING (email) WHERE store_id = $1 AND users.id = $2)
      )`,
  },
} as const;

/**
 * Who may call a route. `owner` is the owner of any brand. The other roles apply to the resource whose id is in the
 * path, or else in the JSON body.
 */
export type Access = 'public' | 'user' | 'owner' | keyof typeof ROLE_CHECKS;

export async function assertAccess(
  database: Database,
  access: Exclude<Access, 'public'>,
  user: SessionUser,
  request: Request,
): Promise<void> {
  if (access === 'user') return;
  if (access === 'owner') {
    await getOwnedBrandId(database, user.id);
    return;
  }
  const { idName, query } = ROLE_CHECKS[access];
  const resourceId = parseInput(IdSchema, request.params[idName] ?? request.body?.[idName], idName);
  if (!(await queryOptionalRow(database, query, [resourceId, user.id]))) {
    throw new ApiError(
      'forbidden',
      `The caller does not have the role ${access} for ${idName} ${resourceId}.`,
    );
  }
}
