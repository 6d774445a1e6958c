import { getLanguage } from '../i18n';
import type { Language } from '../i18n/languages';
import { formatNumber, normalizeNumberInput, parseIntegerInput } from './numbers';

export interface Money {
  amountMinor: number;
  currency: string;
  exponent: number;
}

/** What price tags show. A currency that is absent here shows its ISO code. */
const SYMBOLS: Record<string, string> = {
  CAD: 'CA$',
  CNY: '¥',
  CZK: 'Kč',
  DZD: 'DA',
  EUR: '€',
  GBP: '£',
  MAD: 'DH',
  MXN: 'MX$',
  PLN: 'zł',
  RUB: '₽',
  TND: 'DT',
  USD: '$',
};

const ARABIC_SYMBOLS: Record<string, string> = {
  AED: 'د.إ',
  BHD: 'د.ب',
  DZD: 'د.ج',
  EGP: 'ج.م',
  IQD: 'د.ع',
  JOD: 'د.أ',
  KWD: 'د.ك',
  LYD: 'د.ل',
  MAD: 'د.م',
  OMR: 'ر.ع',
  QAR: 'ر.ق',
  SAR: 'ر.س',
  TND: 'د.ت',
};

export function getCurrencySymbol(currency: string, language: Language = getLanguage()): string {
  return (language === 'ar' ? ARABIC_SYMBOLS[currency] : undefined) ?? SYMBOLS[currency] ?? currency;
}

interface MoneyFormatOptions {
  language?: Language;
  /** Omits the fraction of a whole amount: "10 DT" instead of "10.000 DT". */
  isCompact?: boolean;
}

/** The amount and the symbol apart, for layouts that set them in different sizes. */
export function getMoneyParts(
  money: Money,
  { language = getLanguage(), isCompact = false }: MoneyFormatOptions = {},
) {
  const value = money.amountMinor / 10 ** money.exponent;
  const fractionDigits = isCompact && Number.isInteger(value) ? 0 : money.exponent;
  const symbol = getCurrencySymbol(money.currency, language);
  return {
    amount: formatNumber(
      value,
      { minimumFractionDigits: fractionDigits, maximumFractionDigits: fractionDigits },
      language,
    ),
    symbol,
    isSymbolFirst: (language === 'en' || language === 'zh') && /[$€£¥]/.test(symbol),
  };
}

/** "4.500 DT", "€4.65", "4,65 €". */
export function formatMoney(money: Money, options?: MoneyFormatOptions): string {
  const { amount, symbol, isSymbolFirst } = getMoneyParts(money, options);
  return isSymbolFirst ? `${symbol}${amount}` : `${amount}\u00a0${symbol}`;
}

/** The initial text of a price field, which `parseMoneyInput` maps back to `amountMinor`. */
export function formatMoneyInput(
  amountMinor: number,
  exponent: number,
  language: Language = getLanguage(),
): string {
  const options = { minimumFractionDigits: exponent, maximumFractionDigits: exponent, useGrouping: false };
  return formatNumber(amountMinor / 10 ** exponent, options, language);
}

/**
 * Parses a typed price into minor units; null if `text` is not a price or has more than `exponent` decimals.
 * The last separator is the decimal one whenever the currency has room for the digits after it, so "4,500" is
 * 4.5 dinars. Otherwise it must be the thousands separator of `language`, so "4.655" euros is refused in English.
 */
export function parseMoneyInput(
  text: string,
  exponent: number,
  language: Language = getLanguage(),
): number | null {
  const numberText = normalizeNumberInput(text).replace(/^[$€£¥₽]|[$€£¥₽]$/g, '');
  if (!/\d/.test(numberText)) return null;
  const [, integerText = numberText, separator, fractionText = ''] =
    /^(.*)([.,])(\d*)$/.exec(numberText) ?? [];

  const isThousandsSeparator =
    separator !== undefined &&
    (integerText.includes(separator) ||
      (fractionText.length > exponent &&
        (exponent === 0 || formatNumber(10_000, {}, language).includes(separator))));
  if (!isThousandsSeparator && fractionText.length > exponent) return null;

  const wholeUnits = parseIntegerInput(isThousandsSeparator ? numberText : integerText || '0');
  if (wholeUnits === null) return null;
  const fractionMinor = isThousandsSeparator ? 0 : Number(fractionText.padEnd(exponent, '0'));
  const amountMinor = wholeUnits * 10 ** exponent + fractionMinor;
  return Number.isSafeInteger(amountMinor) ? amountMinor : null;
}
