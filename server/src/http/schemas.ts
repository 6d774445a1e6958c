import { z } from 'zod';
import { CURRENCIES } from '../money/currencies.js';
import { LOCALES } from '../text/locales.js';
import { normalizeIdentifier } from '../text/normalize.js';

/** PostgreSQL stores neither NUL characters nor unpaired surrogates. */
const UNSTORABLE_CHARACTER_PATTERN = /[\0\p{Cs}]/u;
const OUTER_BLANK_PATTERN = /^[\s\p{Cf}]+|(?<![\s\p{Cf}])[\s\p{Cf}]+$/gu;

/** Text that a person typed, without surrounding whitespace and direction marks. Add `.min(1)` to require it. */
export function createTextSchema(maxLength: number) {
  return z
    .string()
    .overwrite((text) => text.replace(OUTER_BLANK_PATTERN, ''))
    .max(maxLength)
    .refine((text) => !UNSTORABLE_CHARACTER_PATTERN.test(text));
}

/** Use instead of `.nullable()` on a named schema, which zod-to-openapi would turn into a wrong component. */
export function allowNull<Schema extends z.ZodType>(schema: Schema) {
  return z.union([z.null(), schema]);
}

export const IdSchema = z.guid();

export const IdempotencyKeySchema = z.string().regex(/^[\x21-\x7e]{1,100}$/);

export const EmailSchema = createTextSchema(254).min(1).overwrite(normalizeIdentifier).check(z.email());

export const LocaleSchema = z.enum(LOCALES).meta({ id: 'Locale' });

export const CurrencySchema = z.enum(CURRENCIES).meta({ id: 'Currency' });

export const CategorySchema = z
  .enum(['restaurant', 'cafe', 'boutique', 'beauty', 'retail'])
  .meta({ id: 'Category' });

export type Category = z.output<typeof CategorySchema>;

export const MoneySchema = z
  .object({ amountMinor: z.int(), currency: CurrencySchema, exponent: z.int() })
  .meta({ id: 'Money' });

export const AmountMinorSchema = z.int().min(0).max(1_000_000_000);

/** An instant in a request. In a response, `z.date()` is written as ISO 8601 UTC. */
export const InstantInputSchema = z.iso
  .datetime({ offset: true })
  .regex(/^2\d{3}/)
  .transform((text) => new Date(text));

/** Seven decimals are a centimetre. Rounding also removes subnormal values, on which PostgreSQL's radians() underflows. */
function createDegreesSchema(maximum: number) {
  return z
    .number()
    .min(-maximum)
    .max(maximum)
    .overwrite((degrees) => Number(degrees.toFixed(7)));
}

export const LatitudeSchema = createDegreesSchema(90);

export const LongitudeSchema = createDegreesSchema(180);

/** Coercion alone would read a blank parameter as 0. */
function createDegreesParameterSchema(maximum: number) {
  return z.preprocess(
    (text) => (String(text).trim() === '' ? NaN : Number(text)),
    createDegreesSchema(maximum),
  );
}

/** The `lat` and `lng` query parameters. */
export const PositionQuerySchema = z.object({
  lat: createDegreesParameterSchema(90),
  lng: createDegreesParameterSchema(180),
});

export function readOptionalPosition({ lat, lng }: Partial<z.output<typeof PositionQuerySchema>>) {
  return lat === undefined || lng === undefined ? null : { lat, lng };
}

export const PATH_PARAMETER_PATTERN = /:(\w+)/g;

const SlugSchema = z.string().regex(/^[\w.-]{1,100}$/);

export function createPathSchema(path: string) {
  const names = [...path.matchAll(PATH_PARAMETER_PATTERN)].map(([, name = '']) => name);
  return z.object(
    Object.fromEntries(names.map((name) => [name, name.endsWith('Id') ? IdSchema : SlugSchema])),
  );
}
