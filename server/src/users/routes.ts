import { isConstraintViolation } from '../database/errors.js';
import { defineRoute } from '../http/route.js';
import { createValidationError } from '../http/validation.js';
import { getUser, updateProfile } from './queries.js';
import { ProfileChangesSchema, UserSchema } from './schemas.js';

export const userRoutes = [
  defineRoute({
    method: 'get',
    path: '/me',
    summary: 'Get the signed-in user',
    access: 'user',
    response: UserSchema,
    handle: ({ context, user }) => getUser(context.pool, user.id),
  }),
  defineRoute({
    method: 'patch',
    path: '/me',
    summary: 'Change the profile',
    access: 'user',
    body: ProfileChangesSchema,
    response: UserSchema,
    handle: ({ context, user, body }) =>
      updateProfile(context.pool, user.id, body).catch((error: unknown) => {
        if (!isConstraintViolation(error, 'users_handle_key')) throw error;
        throw createValidationError([{ field: 'handle', code: 'taken' }]);
      }),
  }),
];
