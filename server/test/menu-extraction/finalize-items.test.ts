import { expect, test } from 'vitest';
import { finalizeItems } from '../../src/menu-extraction/finalize-items.js';

const tea = { name: 'Tea', description: null, categoryName: 'Drinks', priceMinor: 200, isDoubtful: false };

test('drops an exact repetition', () => {
  expect(finalizeItems([tea, tea])).toEqual([tea]);
});

test('numbers the same name at another price and marks it as doubtful', () => {
  expect(finalizeItems([tea, { ...tea, priceMinor: 350 }])[1]).toMatchObject({
    name: 'Tea (2)',
    isDoubtful: true,
  });
});

test('truncates a description without leaving half of an emoji', () => {
  const [item] = finalizeItems([{ ...tea, description: `${'x'.repeat(499)}🍵` }]);
  expect(item.description).toBe('x'.repeat(499));
});
