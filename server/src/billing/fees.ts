import { z } from 'zod';
import { createMoney, CURRENCIES, type Currency, type Money } from '../money/currencies.js';

/** Fee per redemption in minor units, unless `REDEMPTION_FEES` overrides it. */
const DEFAULT_FEES_MINOR: Record<Currency, number> = {
  AED: 75,
  BHD: 75,
  CAD: 30,
  CHF: 20,
  CNY: 100,
  CZK: 500,
  DKK: 150,
  DZD: 1500,
  EGP: 400,
  EUR: 20,
  GBP: 20,
  IQD: 250,
  JOD: 100,
  KWD: 60,
  LYD: 500,
  MAD: 100,
  MXN: 300,
  NOK: 200,
  OMR: 75,
  PLN: 80,
  QAR: 75,
  RON: 100,
  RUB: 1500,
  SAR: 75,
  SEK: 200,
  TND: 300,
  USD: 20,
};

/** Parses a setting such as `TND:250,EUR:15`, in minor units. */
export const FeeOverridesSchema = z
  .string()
  .regex(/^[A-Z]{3}:\d{1,9}(,\s*[A-Z]{3}:\d{1,9})*$/, 'must look like TND:250,EUR:15, in minor units')
  .transform((text) => Object.fromEntries(text.split(',').map((entry) => entry.trim().split(':'))))
  .pipe(z.partialRecord(z.enum(CURRENCIES), z.coerce.number()));

export function getRedemptionFee(overrides: z.output<typeof FeeOverridesSchema>, currency: Currency): Money {
  return createMoney(overrides[currency] ?? DEFAULT_FEES_MINOR[currency], currency);
}
