import type { Locale } from '../text/locales.js';
import type { Money } from './currencies.js';

/** Formats `money` for text that the server writes: public pages, invoices and campaign drafts. */
export function formatMoney(money: Money, locale: Locale): string {
  return new Intl.NumberFormat(locale, {
    style: 'currency',
    currency: money.currency,
    numberingSystem: 'latn',
    minimumFractionDigits: money.exponent,
    maximumFractionDigits: money.exponent,
  }).format(money.amountMinor / 10 ** money.exponent);
}
