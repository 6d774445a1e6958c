import { z } from 'zod';
import { createTextSchema, EmailSchema, LocaleSchema } from '../http/schemas.js';
import { MAX_DISPLAY_NAME_LENGTH, UserCountrySchema } from '../users/schemas.js';

export const AppleSessionRequestSchema = z.object({
  identityToken: z.string().min(1).max(8000),
  authorizationCode: z.string().min(1).max(500),
  nonce: z.string().min(16).max(200).describe('The value whose hexadecimal SHA-256 digest was sent to Apple'),
  displayName: createTextSchema(500)
    .overwrite((name) => [...name].slice(0, MAX_DISPLAY_NAME_LENGTH).join(''))
    .optional()
    .describe('Used only for a new account'),
  locale: LocaleSchema.default('en'),
  country: UserCountrySchema.nullish(),
});

export const IdentityClaimsSchema = z.object({
  sub: z.string().min(1),
  nonce: z.string(),
  email: EmailSchema.optional(),
  // Apple sends either a boolean or its string form.
  email_verified: z.union([z.boolean(), z.stringbool()]).default(false),
});

export const TokenResponseSchema = z.object({ refresh_token: z.string() });

export const RevocationPayloadSchema = z.object({ encryptedRefreshToken: z.string() });

export type AppleSessionRequest = z.output<typeof AppleSessionRequestSchema>;
