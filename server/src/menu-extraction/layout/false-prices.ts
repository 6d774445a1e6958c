import { getCenterY, getHorizontalOverlap } from '../geometry.js';
import { computeShare, findMinimum } from '../statistics.js';
import type { TextSpan } from '../types.js';
import type { PriceCell } from './cells.js';
import { createRowIndex } from './lines.js';

/** A bare integer after words belongs to them if the row has a price further on, or nearly all prices are marked. */
export function findFalsePrices(prices: PriceCell[], words: TextSpan[]): Set<PriceCell> {
  const isMostlyMarked = computeShare(prices, (price) => price.isMarked) >= 0.7;
  const findInRow = createRowIndex<TextSpan | PriceCell>([...words, ...prices]);
  return new Set(
    prices.filter((price) => {
      if (!price.isInline || price.isMarked) return false;
      const next = findMinimum(findInRow(getCenterY(price), price.fontSize / 2), (cell) =>
        cell.left >= price.right ? cell.left : Infinity,
      );
      return isMostlyMarked || (next !== undefined && 'isMarked' in next && next.isMarked && !next.isInline);
    }),
  );
}

/** Finds item numbers: integers that count up in a column, on a page that has as many other prices. */
export function findItemNumbers(prices: PriceCell[]): Set<PriceCell> {
  const integers = prices
    .filter((price) => !price.isMarked && !price.isInline)
    .sort((first, second) => first.top - second.top);
  const numbers = new Set<PriceCell>();
  for (const [index, price] of integers.entries()) {
    const successor = integers
      .slice(index + 1, index + 7)
      .find(
        (other) =>
          getHorizontalOverlap(price, other) > 0 && Number(other.amountText) === Number(price.amountText) + 1,
      );
    if (successor) numbers.add(price).add(successor);
  }
  const distinctCount = new Set([...numbers].map((price) => price.amountText)).size;
  const share = numbers.size / prices.length;
  if (distinctCount < 4 || distinctCount < numbers.size * 0.8 || share < 0.25 || share > 0.6)
    return new Set();
  // Prices can count up by chance, but they do not fill a column that way.
  const columnLefts = [...new Set([...numbers].map((number) => Math.round(number.left)))];
  const columnCells = integers.filter((price) =>
    columnLefts.some((left) => Math.abs(left - price.left) <= price.fontSize),
  );
  return numbers.size > columnCells.length * 0.9 ? numbers : new Set();
}
