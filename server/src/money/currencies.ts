/** Number of decimal digits between the major and the minor unit of each supported currency. */
export const CURRENCY_EXPONENTS = {
  AED: 2,
  BHD: 3,
  CAD: 2,
  CHF: 2,
  CNY: 2,
  CZK: 2,
  DKK: 2,
  DZD: 2,
  EGP: 2,
  EUR: 2,
  GBP: 2,
  IQD: 0,
  JOD: 3,
  KWD: 3,
  LYD: 3,
  MAD: 2,
  MXN: 2,
  NOK: 2,
  OMR: 3,
  PLN: 2,
  QAR: 2,
  RON: 2,
  RUB: 2,
  SAR: 2,
  SEK: 2,
  TND: 3,
  USD: 2,
} as const;

export type Currency = keyof typeof CURRENCY_EXPONENTS;

export const CURRENCIES = Object.keys(CURRENCY_EXPONENTS) as Currency[];

export interface Money {
  amountMinor: number;
  currency: Currency;
  exponent: number;
}

export function createMoney(amountMinor: number, currency: Currency): Money {
  return { amountMinor, currency, exponent: CURRENCY_EXPONENTS[currency] };
}
