import type { Currency } from '../money/currencies.js';

/** Countries in which a store can be opened, by ISO 3166-1 alpha-2 code. */
export const CURRENCY_BY_COUNTRY = {
  AE: 'AED',
  AT: 'EUR',
  BE: 'EUR',
  BH: 'BHD',
  CA: 'CAD',
  CH: 'CHF',
  CN: 'CNY',
  CY: 'EUR',
  CZ: 'CZK',
  DE: 'EUR',
  DK: 'DKK',
  DZ: 'DZD',
  EG: 'EGP',
  ES: 'EUR',
  FI: 'EUR',
  FR: 'EUR',
  GB: 'GBP',
  GR: 'EUR',
  IE: 'EUR',
  IQ: 'IQD',
  IT: 'EUR',
  JO: 'JOD',
  KW: 'KWD',
  LU: 'EUR',
  LY: 'LYD',
  MA: 'MAD',
  MT: 'EUR',
  MX: 'MXN',
  NL: 'EUR',
  NO: 'NOK',
  OM: 'OMR',
  PL: 'PLN',
  PT: 'EUR',
  QA: 'QAR',
  RO: 'RON',
  RU: 'RUB',
  SA: 'SAR',
  SE: 'SEK',
  TN: 'TND',
  US: 'USD',
} as const satisfies Record<string, Currency>;

export type StoreCountry = keyof typeof CURRENCY_BY_COUNTRY;

export const STORE_COUNTRIES = Object.keys(CURRENCY_BY_COUNTRY) as StoreCountry[];
