import fc from 'fast-check';
import { expect, test } from 'vitest';
import { normalizeDigits } from '../../src/text/normalize.js';
import { createSearchQuery, createSearchVector } from '../../src/text/search.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();

async function isMatch(text, query) {
  const [row] = await server.query('SELECT $1::tsvector @@ $2::tsquery AS is_match', [
    createSearchVector(text),
    createSearchQuery(query),
  ]);
  return row.is_match;
}

test.each(['٠١٢٣٤٥٦٧٨٩', '۰۱۲۳۴۵۶۷۸۹', '०१२३४५६७८९', '０１２３４５６７８９'])(
  '%s are the digits 0 to 9',
  (digits) => {
    expect(normalizeDigits(digits)).toBe('0123456789');
  },
);

test.each([
  ['Crème brûlée', 'CREME brul'],
  ['Weißwurst', 'weiss'],
  ['Ёжик в тумане', 'ежик'],
  ['القهوة العربية', 'قهوه'],
  ['إسبريسو', 'اسبريسو'],
  ['招牌牛肉面', '牛肉'],
  ['招牌牛肉面', '面'],
])('"%s" is found by "%s"', async (text, query) => {
  expect(await isMatch(text, query)).toBe(true);
});

test('every word of the query is required', async () => {
  expect(await isMatch('Mint tea', 'green tea')).toBe(false);
});

test('any text finds itself without a syntax error', async () => {
  const texts = fc
    .string({ unit: 'grapheme', maxLength: 20 })
    .filter((text) => createSearchQuery(text) !== null);

  await fc.assert(
    fc.asyncProperty(texts, async (text) => {
      expect(await isMatch(text, text)).toBe(true);
    }),
    { seed: 1, numRuns: 200 },
  );
});

test("a word that exceeds PostgreSQL's token size after normalization is still found", async () => {
  const word = '한'.repeat(500);

  expect(await isMatch(word, word)).toBe(true);
});
