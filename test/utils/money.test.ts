import fc from 'fast-check';
import { LANGUAGES } from '../../src/i18n/languages';
import { formatMoney, formatMoneyInput, getMoneyParts, parseMoneyInput } from '../../src/utils/money';

test.each([
  ['4,500', 3, 'en', 4500],
  ['4.5', 3, 'en', 4500],
  ['2.01', 3, 'en', 2010],
  ['١٢٫٥٠', 2, 'ar', 1250],
  ['4.65', 2, 'fr', 465],
  ['\u200f 1 234,5 ', 2, 'fr', 123450],
  ['1,234.50', 2, 'en', 123450],
  ['1.234,50 €', 2, 'de', 123450],
  ['1,200', 2, 'en', 120000],
  ['4,500', 0, 'fr', 4500],
  ['１２。５', 2, 'zh', 1250],
  ['.5', 2, 'en', 50],
  ['7,', 2, 'de', 700],
] as const)('parses %j with exponent %i in %s as %i', (text, exponent, language, expected) => {
  expect(parseMoneyInput(text, exponent, language)).toBe(expected);
});

test.each(['', '.', 'free', '-4', '4.655', '1.2.3', '1e3', '0,500', '9'.repeat(20)])(
  'refuses %j as euros',
  (text) => {
    expect(parseMoneyInput(text, 2, 'en')).toBeNull();
  },
);

test('parses what a price field shows back to the same amount', () => {
  const property = fc.property(
    fc.nat(1_000_000_000),
    fc.constantFrom(0, 2, 3),
    fc.constantFrom(...LANGUAGES),
    (amountMinor, exponent, language) => {
      expect(parseMoneyInput(formatMoneyInput(amountMinor, exponent, language), exponent, language)).toBe(
        amountMinor,
      );
    },
  );
  fc.assert(property, { seed: 1 });
});

test.each([
  ['en', 4500, 'TND', 3, '4.500\u00a0DT'],
  ['fr', 4500, 'TND', 3, '4,500\u00a0DT'],
  ['ar', 4500, 'TND', 3, '4.500\u00a0د.ت'],
  ['en', 465, 'EUR', 2, '€4.65'],
  ['de', 465, 'EUR', 2, '4,65\u00a0€'],
  ['en', 25000, 'IQD', 0, '25,000\u00a0IQD'],
] as const)('formats in %s %i %s', (language, amountMinor, currency, exponent, expected) => {
  expect(formatMoney({ amountMinor, currency, exponent }, { language })).toBe(expected);
});

test('omits the fraction of a whole compact amount', () => {
  const parts = getMoneyParts({ amountMinor: 10_000, currency: 'TND', exponent: 3 }, { isCompact: true });
  expect(parts).toMatchObject({ amount: '10', symbol: 'DT' });
});
