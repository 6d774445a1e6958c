import { needsRightToLeftMark } from '../../src/utils/text';

test.each([
  ['Onyx · خصم 10 د.ت', true],
  ['خصم على Manicure', false],
  ['350 م · La Marsa', false],
  ['Café Jasmin', false],
])('"%s" needs a right-to-left mark: %s', (text, expected) => {
  expect(needsRightToLeftMark(text)).toBe(expected);
});
