import {
  formatCardExpiryInput,
  formatCardNumberInput,
  isCardExpired,
  parseCardExpiry,
  parseCardNumber,
} from '../../src/utils/cards';

test.each(['4242424242424242', ' 4242 4242 4242 4242\n', '4242-4242-4242-4242', '\u200f٤٢٤٢ ٤٢٤٢ ٤٢٤٢ ٤٢٤٢'])(
  'parses the card number %j',
  (text) => expect(parseCardNumber(formatCardNumberInput(text))).toBe('4242424242424242'),
);

test('parses a 15-digit card number', () => {
  expect(parseCardNumber('3782 822463 10005')).toBe('378282246310005');
});

test.each(['', '4242 4242 4242 4241', '4242', '4242 4242 4242 424x'])('rejects the card number %j', (text) =>
  expect(parseCardNumber(text)).toBeNull(),
);

test.each(['03/29', '3/29', '0329', '329', '03 29', '03 / 2029', '032029', '٠٣/٢٩'])(
  'parses the expiry %j',
  (text) =>
    expect(parseCardExpiry(formatCardExpiryInput(text))).toEqual({ expiryMonth: 3, expiryYear: 2029 }),
);

test.each(['', '13/29', '00/29', '03', '03/2'])('rejects the expiry %j', (text) =>
  expect(parseCardExpiry(text)).toBeNull(),
);

test('a card expires after the last day of its month', () => {
  const card = { expiryMonth: 12, expiryYear: 2029 };
  expect(isCardExpired(card, new Date(2029, 11, 31, 23, 59))).toBe(false);
  expect(isCardExpired(card, new Date(2030, 0, 1))).toBe(true);
});
