import { z } from 'zod';
import { EmailSchema, LocaleSchema } from '../http/schemas.js';
import { normalizeCode } from '../text/normalize.js';
import { UserCountrySchema, UserSchema } from '../users/schemas.js';

export const EmailCodeRequestSchema = z.object({ email: EmailSchema, locale: LocaleSchema.default('en') });

export const SessionRequestSchema = z.object({
  email: EmailSchema,
  code: z
    .string()
    .max(40)
    .overwrite(normalizeCode)
    .regex(/^\d{6}$/),
  country: UserCountrySchema.nullish().describe('The region of the phone; used only for a new account'),
});

export const SignInSchema = z
  .object({ token: z.string(), user: UserSchema, isNewUser: z.boolean() })
  .meta({ id: 'SignIn' });

export type SignIn = z.output<typeof SignInSchema>;
