import { getLanguage } from '../i18n';
import type { Language } from '../i18n/languages';
import { normalizeInput } from './text';

// Constructing an Intl.NumberFormat crosses into native code on Hermes, and list rows format many numbers.
const numberFormats = new Map<string, Intl.NumberFormat>();

/** Formats with Latin digits in every language, because the numeral font and printed prices use them. */
export function formatNumber(
  value: number,
  options: Intl.NumberFormatOptions = {},
  language: Language = getLanguage(),
): string {
  const locale = language === 'ar' ? 'en' : language;
  const cacheKey = `${locale}${JSON.stringify(options)}`;
  const numberFormat = numberFormats.get(cacheKey) ?? new Intl.NumberFormat(locale, options);
  numberFormats.set(cacheKey, numberFormat);
  return numberFormat.format(value);
}

/** `percent` is on the 0–100 scale: 12.5 gives "12.5%". */
export function formatPercent(percent: number, language: Language = getLanguage()): string {
  return formatNumber(percent / 100, { style: 'percent', maximumFractionDigits: 1 }, language);
}

/** Canonical form of a typed number: ASCII digits and separators, no spaces or apostrophes between groups. */
export function normalizeNumberInput(text: string): string {
  return normalizeInput(text)
    .replace(/[\s'’٬]/g, '')
    .replace(/[٫。]/g, '.')
    .replace(/،/g, ',');
}

/** Parses a non-negative decimal with either separator and digits of any script; null if `text` is not one. */
export function parseDecimalInput(text: string): number | null {
  const decimalText = normalizeNumberInput(text).replace(',', '.');
  return /^(\d+\.?\d*|\.\d+)$/.test(decimalText) ? Number(decimalText) : null;
}

/** Parses a non-negative integer, with or without thousands separators; null if `text` is not one. */
export function parseIntegerInput(text: string): number | null {
  const integerText = normalizeNumberInput(text);
  if (!/^(\d+|[1-9]\d{0,2}([.,]\d{3})+)$/.test(integerText)) return null;
  const value = Number(integerText.replace(/[.,]/g, ''));
  return Number.isSafeInteger(value) ? value : null;
}
