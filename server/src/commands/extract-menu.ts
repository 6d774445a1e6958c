import { existsSync } from 'node:fs';
import { extname, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { ExtractionError } from '../menu-extraction/errors.js';
import { extractMenu } from '../menu-extraction/extract-menu.js';
import { ocrDataDirectorySchema } from '../menu-extraction/settings.js';
import type { MenuSource } from '../menu-extraction/types.js';
import { CURRENCY_EXPONENTS } from '../money/currencies.js';
import { LOCALES } from '../text/locales.js';

const USAGE = `Usage: extract-menu FILE --language ${LOCALES.join('|')} --currency CODE`;

const argumentsSchema = z.object({
  file: z
    .string()
    // npm runs scripts in the package's directory and passes the caller's as INIT_CWD.
    .transform((file) => resolve(process.env.INIT_CWD ?? '.', file))
    .refine(existsSync, 'The file does not exist'),
  language: z.enum(LOCALES),
  currency: z
    .string()
    .toUpperCase()
    .regex(/^[A-Z]{3}$/, 'Expected an ISO 4217 code'),
});

function createSource(path: string): MenuSource {
  const extension = extname(path).toLowerCase();
  if (extension === '.pdf') return { kind: 'pdf', path };
  return ['.html', '.htm'].includes(extension) ? { kind: 'html', path } : { kind: 'photos', paths: [path] };
}

/** The command also accepts currencies that no store uses. */
function getExponent(currency: string): number {
  const exponents: Record<string, number> = CURRENCY_EXPONENTS;
  const format = new Intl.NumberFormat('en', { style: 'currency', currency });
  return exponents[currency] ?? format.resolvedOptions().maximumFractionDigits ?? 2;
}

const { values, positionals } = parseArgs({
  allowPositionals: true,
  strict: false,
  options: { language: { type: 'string' }, currency: { type: 'string' } },
});
const parsedArguments = argumentsSchema.safeParse({ ...values, file: positionals[0] });
if (!parsedArguments.success) {
  console.error(`${z.prettifyError(parsedArguments.error)}\n${USAGE}`);
  process.exit(2);
}

const { file, language, currency } = parsedArguments.data;
const exponent = getExponent(currency);
try {
  const extractedItems = await extractMenu(createSource(file), {
    language,
    currencyExponent: exponent,
    ocrDataDirectory: ocrDataDirectorySchema.parse(process.env.OCR_DATA_DIRECTORY),
  });
  const items = extractedItems.map(({ priceMinor, ...item }) => ({
    ...item,
    price: { amountMinor: priceMinor, currency, exponent },
  }));
  console.log(JSON.stringify({ items }, null, 2));
} catch (error) {
  if (!(error instanceof ExtractionError)) throw error;
  console.error(`${error.code}: ${error.message}`);
  process.exitCode = 1;
}
