import { i18n } from '../../src/i18n';
import { formatDate, formatPeriod, formatRelativeTime } from '../../src/utils/dates';
import { formatDistance } from '../../src/utils/distance';
import { parseDecimalInput, parseIntegerInput } from '../../src/utils/numbers';
import { getRewardHeadline, getRewardSummary, getRewardTerms } from '../../src/utils/rewards';
import { normalizeInput } from '../../src/utils/text';

const reward = {
  type: 'percent',
  percent: 12.5,
  amount: null,
  itemName: 'Any coffee',
  description: null,
  minimumSpend: null,
} as const;

test.each(['٠٤٨٢١٣', '۰۴۸۲۱۳', '０４８２１３', ' \u200e048213\u200f\n'])('normalizes the code %j', (text) => {
  expect(normalizeInput(text)).toBe('048213');
});

test('parses a decimal comma', () => {
  expect(parseDecimalInput('12,5')).toBe(12.5);
});

test.each([
  ['1,000', 1000],
  ['1 000', 1000],
  ['1.5', null],
])('parses the integer %j', (text, expected) => {
  expect(parseIntegerInput(text)).toBe(expected);
});

test.each([
  [348, '350\u00a0m'],
  [997, '1\u00a0km'],
  [1240, '1.2\u00a0km'],
  [24_400, '24\u00a0km'],
])('formats %i metres', (meters, expected) => {
  expect(formatDistance(meters)).toBe(expected);
});

test.each([
  ['en', '9\u00a0Mar\u00a02001'],
  ['de', '9.\u00a0März\u00a02001'],
  ['zh', '2001年3月9日'],
] as const)('formats a day in %s', (language, expected) => {
  expect(formatDate('2001-03-09', language)).toBe(expected);
});

test('a period names the current year too', () => {
  const year = new Date().getFullYear();
  expect(formatPeriod('2001-12-19', `${year}-04-10T18:40`, 'en')).toEqual({
    start: '19\u00a0Dec\u00a02001',
    end: `10\u00a0Apr\u00a0${year}, 18:40`,
  });
});

test('declines a Russian relative time', () => {
  expect(formatRelativeTime(60_000, 0, 'ru')).toBe('через 1\u00a0минуту');
});

test('describes a percent reward', () => {
  expect([getRewardHeadline(reward), getRewardSummary(reward)]).toEqual(['−12.5%', '12.5% off: Any coffee']);
});

test('lists the minimum spend in the current language', async () => {
  await i18n.changeLanguage('de');
  const minimumSpend = { amountMinor: 2000, currency: 'EUR', exponent: 2 };
  expect(getRewardTerms({ ...reward, minimumSpend })).toEqual(['Mindestumsatz 20\u00a0€']);
});
