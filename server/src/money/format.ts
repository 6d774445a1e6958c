import type { Locale } from '../text/locales.js';
import type { Currency, Money } from './currencies.js';

/** The symbols on price tags. `test/i18n/money.test.ts` in the app checks that both sides agree. */
const CURRENCY_SYMBOLS: Partial<Record<Currency, { standard?: string; arabic?: string }>> = {
  AED: { arabic: 'د.إ' },
  BHD: { arabic: 'د.ب' },
  CAD: { standard: 'CA$' },
  CNY: { standard: '¥' },
  CZK: { standard: 'Kč' },
  DZD: { standard: 'DA', arabic: 'د.ج' },
  EGP: { arabic: 'ج.م' },
  EUR: { standard: '€' },
  GBP: { standard: '£' },
  IQD: { arabic: 'د.ع' },
  JOD: { arabic: 'د.أ' },
  KWD: { arabic: 'د.ك' },
  LYD: { arabic: 'د.ل' },
  MAD: { standard: 'DH', arabic: 'د.م' },
  MXN: { standard: 'MX$' },
  OMR: { arabic: 'ر.ع' },
  PLN: { standard: 'zł' },
  QAR: { arabic: 'ر.ق' },
  RUB: { standard: '₽' },
  SAR: { arabic: 'ر.س' },
  TND: { standard: 'DT', arabic: 'د.ت' },
  USD: { standard: '$' },
};

/** Formats `money` as the app does ("4.500 DT", "€4.65", "4,65 €"), for public pages, invoices and drafts. */
export function formatMoney({ amountMinor, currency, exponent }: Money, locale: Locale): string {
  const { standard = currency, arabic = standard } = CURRENCY_SYMBOLS[currency] ?? {};
  const symbol = locale === 'ar' ? arabic : standard;
  // Arabic prices use Latin digits and English separators.
  const amount = (amountMinor / 10 ** exponent).toLocaleString(locale === 'ar' ? 'en' : locale, {
    minimumFractionDigits: exponent,
    maximumFractionDigits: exponent,
  });
  const isSymbolFirst = ['en', 'zh'].includes(locale) && /[$€£¥]/.test(symbol);
  return isSymbolFirst ? symbol + amount : `${amount}\u00a0${symbol}`;
}
