import type { Locale } from '../text/locales.js';

/** The server names countries because Hermes has no `Intl.DisplayNames`. */
export function createCountryNameFormatter(locale: Locale): (country: string) => string {
  const displayNames = new Intl.DisplayNames(locale, { type: 'region' });
  return (country) => displayNames.of(country) ?? country;
}
