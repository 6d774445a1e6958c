import { describe, expect, test } from 'vitest';
import { parsePages } from '../../src/menu-extraction/layout/parse-pages.js';
import { listNamesAndPrices } from './drawn-menus.js';

/** Turns a monospaced drawing into spans. Two spaces separate spans, "#" starts a large one and "~" a small one. */
function parseDrawing(lines, { exponent = 2, confidence = null } = {}) {
  const spans = lines.flatMap((line, lineIndex) =>
    [...line.matchAll(/([#~]?)(\S+(?: \S+)*)/g)].map(({ 0: match, 1: marker, 2: text, index }) => {
      const fontSize = { '#': 15, '~': 8 }[marker] ?? 10;
      const box = {
        left: index * 8,
        right: (index + match.length) * 8,
        top: lineIndex * 14,
        bottom: lineIndex * 14 + fontSize,
      };
      return { ...box, text, fontSize, fontWeight: 1, fontId: null, confidence };
    }),
  );
  return parsePages([spans], exponent);
}

const readPrices = (lines, options = {}) => listNamesAndPrices(parseDrawing(lines, options));

describe('prices', () => {
  test.each([
    ['8,5', 2, 850],
    ['$12', 2, 1200],
    ['3€50', 2, 350],
    ['7⁵⁰', 2, 750],
    ['12,-', 2, 1200],
    ['1.250,00 €', 2, 125_000],
    ['1 200 ₽', 2, 120_000],
    ['١٩٩,٩٩', 2, 19_999],
    ['68/例', 2, 6800],
    ['2,000', 0, 2000],
    ['4,500 DT', 3, 4500],
    ['4500', 3, 4500],
  ])('reads %s with exponent %i as %i', (text, exponent, priceMinor) => {
    expect(readPrices([`Special    ${text}`], { exponent })).toEqual([['Special', priceMinor]]);
  });

  test.each(['Steak 250 g', 'Cola 0,33', 'Open 9:00', 'Extra cheese +1.50', 'Tel 71 234 567', 'Soup (1, 7)'])(
    'finds none in "%s"',
    (line) => {
      expect(readPrices([line])).toEqual([]);
    },
  );

  test('keeps a number that is part of a name', () => {
    expect(readPrices(['Brandy 103     4,50', '4 Seasons      9,00'])).toEqual([
      ['Brandy 103', 450],
      ['4 Seasons', 900],
    ]);
  });

  test('restores a decimal separator that OCR missed, and marks the row as doubtful', () => {
    const items = parseDrawing(['Tea      2,50', 'Juice    450', 'Cake     3,80'], { confidence: 0.95 });
    expect(items[1]).toMatchObject({ name: 'Juice', priceMinor: 450, isDoubtful: true });
  });

  test('marks a row that OCR read with low confidence as doubtful', () => {
    expect(parseDrawing(['Tea    2,50'], { confidence: 0.6 })[0].isDoubtful).toBe(true);
  });
});

describe('layouts', () => {
  test('gives each column its own heading', () => {
    const items = parseDrawing([
      '#Food             #Drinks',
      '',
      'Soup     5.00     Tea      2.00',
      'Salad    6.00     Juice    3.00',
    ]);
    expect(items.map((item) => `${item.categoryName}: ${item.name}`)).toEqual([
      'Food: Soup',
      'Food: Salad',
      'Drinks: Tea',
      'Drinks: Juice',
    ]);
  });

  test('skips dot leaders', () => {
    expect(readPrices(['Soup..........5.00'])).toEqual([['Soup', 500]]);
  });

  test('joins a wrapped name', () => {
    expect(readPrices(['Apple strudel with', 'Vanilla sauce        4.00'])).toEqual([
      ['Apple strudel with Vanilla sauce', 400],
    ]);
  });

  test('finds the name above a price that follows the description', () => {
    const items = parseDrawing([
      'Burger',
      '~beef, cheddar     12.00',
      '',
      'Risotto',
      '~rice, thyme       11.00',
    ]);
    expect(items[1]).toMatchObject({ name: 'Risotto', description: 'rice, thyme', priceMinor: 1100 });
  });

  test('reads prices under the names of cards', () => {
    expect(readPrices(['Lemon tart      Brownie', '4.00            3.50'])).toEqual([
      ['Lemon tart', 400],
      ['Brownie', 350],
    ]);
  });

  test('reads prices before the names', () => {
    expect(readPrices(['$7   Tacos', '$9   Burrito'])).toEqual([
      ['Tacos', 700],
      ['Burrito', 900],
    ]);
  });

  test('names the sizes of a matrix', () => {
    const lines = ['           S      L', 'Latte     3.0    4.0', 'Mocha            4.5'];
    expect(readPrices(lines)).toEqual([
      ['Latte (S)', 300],
      ['Latte (L)', 400],
      ['Mocha (L)', 450],
    ]);
  });

  test('ignores item numbers', () => {
    const lines = ['21   Soup     5', '22   Salad    9', '23   Pasta    12', '24   Pizza    7'];
    expect(readPrices(lines)).toEqual([
      ['Soup', 500],
      ['Salad', 900],
      ['Pasta', 1200],
      ['Pizza', 700],
    ]);
  });
});
