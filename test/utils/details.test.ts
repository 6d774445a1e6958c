import { i18n } from '../../src/i18n';
import { joinDetails } from '../../src/utils/details';

afterEach(() => i18n.changeLanguage('en'));

test('skips absent parts and keeps the dot with the part before it', () => {
  expect(joinDetails(['350 m', null, false, 'Lac 2'])).toBe('350 m\u00a0· Lac 2');
});

test('keeps a left-to-right order when the first name is Arabic', () => {
  expect(joinDetails(['المرسى', 'Lac 2'])).toBe('\u200e\u2068المرسى\u2069\u00a0· \u2068Lac 2\u2069');
});

test('orders Latin names right-to-left in the Arabic interface', async () => {
  await i18n.changeLanguage('ar');

  expect(joinDetails(['La Marsa', 'Lac 2'])).toBe('\u200f\u2068La Marsa\u2069\u00a0· \u2068Lac 2\u2069');
});
