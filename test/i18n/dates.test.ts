import { i18n } from '../../src/i18n';
import { formatRelativeTime } from '../../src/utils/dates';
import { formatWeekday } from '../../src/utils/hours';

const NOW = Date.parse('2027-03-01T12:00:00Z');
const HOUR_MS = 3_600_000;

afterEach(() => i18n.changeLanguage('en'));

test.each([
  ['ar', 5, 'بعد 5\u00a0ساعات'],
  ['ar', 2, 'بعد ساعتين'],
  ['ar', -48, 'منذ يومين'],
  ['zh', 5, '5\u00a0小时后'],
  ['de', -48, 'vor 2\u00a0Tagen'],
])('writes a relative time in %s for an offset of %i hours', (language, offsetHours, expected) => {
  expect(formatRelativeTime(NOW + offsetHours * HOUR_MS, NOW, language)).toBe(expected);
});

test('abbreviates a Russian weekday to two letters', async () => {
  await i18n.changeLanguage('ru');
  expect(formatWeekday(1, 'short')).toBe('пн');
});
