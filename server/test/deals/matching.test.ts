import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { extractPackSize } from '../../src/deals/pack-size.js';
import { isSameProduct, parseProductName } from '../../src/deals/product-name.js';

const isMatch = (first, second) => isSameProduct(parseProductName(first), parseProductName(second));

/** The pairs and their labels were written by a model. */
function evaluatePairs(fileName) {
  const [, ...lines] = readFileSync(new URL(fileName, import.meta.url), 'utf8')
    .trim()
    .split('\n');
  const pairs = lines.map((line) => {
    const [, label, first, second] = line.split('\t');
    return { isSame: label === 'same', isMatched: isMatch(first, second) };
  });
  const correctCount = pairs.filter((pair) => pair.isSame && pair.isMatched).length;
  return {
    pairCount: pairs.length,
    precision: correctCount / pairs.filter((pair) => pair.isMatched).length,
    recall: correctCount / pairs.filter((pair) => pair.isSame).length,
  };
}

describe('product names', () => {
  test('reach 0.95 precision at 0.85 recall on the model-labelled pairs', () => {
    const { pairCount, precision, recall } = evaluatePairs('name-pairs.tsv');
    expect(pairCount).toBeGreaterThanOrEqual(100);
    expect(precision).toBeGreaterThanOrEqual(0.95);
    expect(recall).toBeGreaterThanOrEqual(0.85);
  });

  test('keep the documented figures on the held-out pairs', () => {
    const { precision, recall } = evaluatePairs('held-out-name-pairs.tsv');
    expect(precision).toBeGreaterThanOrEqual(60 / 62);
    expect(recall).toBeGreaterThanOrEqual(60 / 66);
  });

  test('match "cappucino" to "Cappuccino"', () => {
    expect(isMatch('cappucino', 'Cappuccino')).toBe(true);
  });

  test('do not match "Milk" to "Milk chocolate"', () => {
    expect(isMatch('Milk', 'Milk chocolate')).toBe(false);
  });

  test('do not match when they hold no word', () => {
    expect(isMatch('???', '!!!')).toBe(false);
  });
});

test.each([
  ['Milk 1L', 1000, 'millilitre'],
  ['Weißbier 0,5 l', 500, 'millilitre'],
  ['Cola 6 x 33 cl', 1980, 'millilitre'],
  ['Cola 330ml 12-pack', 3960, 'millilitre'],
  ['Рис 900 г', 900, 'gram'],
  ['حليب ١٫٥ لتر', 1500, 'millilitre'],
  ['大米5公斤', 5000, 'gram'],
  ['Eggs 12-pack', 12, 'piece'],
  ['Œufs, lot de 6', 6, 'piece'],
])('reads the pack size of "%s"', (name, amount, unit) => {
  expect(extractPackSize(name).packSize).toEqual({ amount, unit });
});

test.each(['Pizza 4 fromages', '7 Up', 'Water 0 ml', '2 lattes'])('finds no pack size in "%s"', (name) => {
  expect(extractPackSize(name).packSize).toBeNull();
});
