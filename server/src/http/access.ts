import type { Request } from 'express';
import type { SessionUser } from '../auth/sessions.js';
import { getOwnedBrandId } from '../brands/queries.js';
import type { Database } from '../database/query.js';
import { hasRole, type Role } from './access-queries.js';
import { ApiError } from './api-error.js';
import { IdSchema } from './schemas.js';
import { parseInput } from './validation.js';

const RESOURCE_ID_NAMES: Record<Role, string> = {
  brandOwner: 'brandId',
  campaignOwner: 'campaignId',
  storeOwner: 'storeId',
  storeStaff: 'storeId',
};

/**
 * Who may call a route. `owner` is the owner of any brand. The other roles apply to the resource whose id is in the
 * path, or else in the JSON body.
 */
export type Access = 'public' | 'user' | 'owner' | Role;

export async function assertRole(
  database: Database,
  role: Role,
  resourceId: string,
  userId: string,
): Promise<void> {
  if (await hasRole(database, role, resourceId, userId)) return;
  throw new ApiError(
    'forbidden',
    `The caller does not have the role ${role} for ${RESOURCE_ID_NAMES[role]} ${resourceId}.`,
  );
}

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
  const idName = RESOURCE_ID_NAMES[access];
  const resourceId = parseInput(IdSchema, request.params[idName] ?? request.body?.[idName], idName);
  await assertRole(database, access, resourceId, user.id);
}
