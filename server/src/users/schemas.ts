import { z } from 'zod';
import { allowNull, createTextSchema, LocaleSchema } from '../http/schemas.js';
import { normalizeIdentifier } from '../text/normalize.js';

export const MAX_DISPLAY_NAME_LENGTH = 50;

export function normalizeHandle(text: string): string {
  return normalizeIdentifier(text).replace(/^@/, '');
}

export const UserCountrySchema = z.string().regex(/^[A-Z]{2}$/);

export const AgeBandSchema = z.enum(['18-24', '25-34', '35-44', '45-54', '55+']).meta({ id: 'AgeBand' });

export const UserSchema = z
  .object({
    id: z.string(),
    email: z.string(),
    displayName: z.string(),
    handle: z.string(),
    locale: LocaleSchema,
    country: z.string().nullable(),
    homeArea: z.string().nullable(),
    ageBand: allowNull(AgeBandSchema),
    partnerEnabled: z.boolean(),
    createdAt: z.date(),
  })
  .meta({ id: 'User' });

export type User = z.output<typeof UserSchema>;

export const ProfileChangesSchema = z
  .object({
    displayName: createTextSchema(MAX_DISPLAY_NAME_LENGTH).min(1),
    handle: z
      .string()
      .overwrite(normalizeHandle)
      .min(3)
      .max(20)
      .regex(/^[a-z0-9_]*$/),
    locale: LocaleSchema,
    country: UserCountrySchema.nullable(),
    homeArea: createTextSchema(80).nullable(),
    ageBand: allowNull(AgeBandSchema),
    partnerEnabled: z.boolean(),
  })
  .partial()
  .meta({ id: 'ProfileChanges' });

export type ProfileChanges = z.output<typeof ProfileChangesSchema>;
