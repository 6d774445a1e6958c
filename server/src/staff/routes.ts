import { z } from 'zod';
import { createPageSchema } from '../http/pagination.js';
import { defineRoute } from '../http/route.js';
import { EmailSchema } from '../http/schemas.js';
import { inviteStaff } from './invite-staff.js';
import { deleteStaffMember, listStaffMembers } from './queries.js';
import { StaffInvitationSchema, StaffMemberSchema } from './schemas.js';

export const staffRoutes = [
  defineRoute({
    method: 'get',
    path: '/stores/:storeId/staff',
    summary: 'List the staff of a store, newest first',
    access: 'storeOwner',
    response: createPageSchema(StaffMemberSchema),
    handle: async ({ context, params }) => ({
      items: await listStaffMembers(context.pool, params.storeId),
      nextCursor: null,
    }),
  }),
  defineRoute({
    method: 'post',
    path: '/stores/:storeId/staff',
    summary: 'Let an email address redeem coupons at a store, whether or not it has an account',
    access: 'storeOwner',
    body: z.object({ email: EmailSchema }),
    response: StaffInvitationSchema,
    status: 201,
    handle: ({ context, user, params, body, now }) =>
      inviteStaff(context, { ownerId: user.id, storeId: params.storeId, email: body.email }, now),
  }),
  defineRoute({
    method: 'delete',
    path: '/stores/:storeId/staff/:staffId',
    summary: 'Remove a staff member, with effect from their next request',
    access: 'storeOwner',
    handle: ({ context, params }) => deleteStaffMember(context.pool, params.storeId, params.staffId),
  }),
];
