import { getCenterX, getCenterY, getHorizontalOverlap, getWidth } from '../geometry.js';
import { findMinimum } from '../statistics.js';
import type { TextSpan } from '../types.js';
import type { PageCells, PriceCell } from './cells.js';
import { createRowIndex, isSameRow } from './lines.js';
import { isSizeLabel } from './vocabulary.js';

/** Distances in ems. */
const MAX_ROW_OFFSET = 0.85;
const MAX_MATRIX_GAP = 8;
const MAX_LEADING_PRICE_GAP = 7;
const MAX_STACK_GAP = 2.5;
const MAX_SIZE_HEADER_DISTANCE = 40;

export function createPageIndex({ texts, prices }: PageCells) {
  const sizeLabels = new Set(texts.filter((span) => isSizeLabel(span.text)));
  return {
    sizeLabels,
    findNames: createRowIndex(
      texts.filter((span) => !sizeLabels.has(span) && /\p{L}.*\p{L}|\p{Script=Han}/u.test(span.text)),
    ),
    findSizeLabels: createRowIndex([...sizeLabels]),
    findPrices: createRowIndex(prices),
  };
}

export type PageIndex = ReturnType<typeof createPageIndex>;

/** The nearest of `candidates` that ends before `price` starts, preferring one at the same height. */
function findPreceding<Span extends TextSpan>(price: PriceCell, candidates: Span[]): Span | undefined {
  return findMinimum(candidates, (span) => {
    const em = Math.max(span.fontSize, price.fontSize);
    const gap = (price.left - span.right) / em;
    const offset = Math.abs(getCenterY(span) - getCenterY(price)) / em;
    const isComparable =
      Math.min(span.fontSize, price.fontSize) > em * (price.confidence === null ? 0.4 : 0.55);
    return span.left < price.left && gap > -1 && offset < MAX_ROW_OFFSET && isComparable
      ? gap + 40 * offset ** 2
      : Infinity;
  });
}

function isSizeHeader(label: TextSpan, index: PageIndex): boolean {
  return index.findSizeLabels(getCenterY(label), label.fontSize / 2).length > 1;
}

/** The line that `price` is aligned under or, if that is clearly nearer, over. */
export function findStackedLine(price: PriceCell, index: PageIndex): TextSpan | undefined {
  const [y, distance] = [getCenterY(price), price.fontSize * 8];
  const labels = index
    .findSizeLabels(y, distance)
    .filter((label) => label.top < price.top && !isSizeHeader(label, index));
  return findMinimum([...index.findNames(y, distance), ...labels], (line) => {
    const isAbove = line.top < price.top;
    const gap = (isAbove ? price.top - line.bottom : line.top - price.bottom) / price.fontSize;
    const offset = Math.max(0, -getHorizontalOverlap(line, price)) / price.fontSize;
    // A line that fills its column pushes the price to the end of the next row.
    const isAligned = offset === 0 || (isAbove && line.left < price.left && gap < 0.8 && offset < 6);
    if (!isAligned || isSameRow(line, price) || gap > MAX_STACK_GAP) return Infinity;
    return gap + offset + (isAbove ? 0 : 0.15);
  });
}

/** True when `price` sits right under `line`, centred on it or flush with its start. */
export function isOnCard(line: TextSpan, price: PriceCell): boolean {
  const offset = Math.min(Math.abs(getCenterX(line) - getCenterX(price)), Math.abs(line.left - price.left));
  const isRightUnder = line.top < price.top && price.top - line.bottom < price.fontSize;
  return isRightUnder && offset < price.fontSize * 0.6 && getWidth(line) > getWidth(price) * 1.3;
}

/** True when `price` can be a further size after `previous`, and is not in another column or a speck. */
export function continuesMatrix(previous: PriceCell, price: PriceCell): boolean {
  const sizeRatio = price.fontSize / previous.fontSize;
  return (
    price.left - previous.right < price.fontSize * MAX_MATRIX_GAP && sizeRatio > 0.75 && sizeRatio < 1.33
  );
}

/** The label before the price on its row, or else the header of its column in a size matrix. */
export function findSizeLabel(price: PriceCell, rowStart: number, index: PageIndex): TextSpan | undefined {
  const y = getCenterY(price);
  const rowLabel = findPreceding(price, index.findSizeLabels(y, price.fontSize));
  if (rowLabel && rowLabel.left >= rowStart) return rowLabel;
  return findMinimum(index.findSizeLabels(y, price.fontSize * MAX_SIZE_HEADER_DISTANCE), (label) => {
    const isOverPrice = label.bottom < y && getHorizontalOverlap(label, price) > 0 && label.left > rowStart;
    return isOverPrice && isSizeHeader(label, index) ? y - label.bottom : Infinity;
  });
}

/** A name right after the price that has no price of its own, as in "$7 Tacos". */
export function findFollowingName(price: PriceCell, index: PageIndex): TextSpan | undefined {
  const y = getCenterY(price);
  if (index.findPrices(y, price.fontSize * MAX_ROW_OFFSET).some((other) => other.left > price.left))
    return undefined;
  return index.findNames(y, price.fontSize * 0.5).find((name) => {
    const gap = (name.left - price.right) / price.fontSize;
    return gap > -0.5 && gap < MAX_LEADING_PRICE_GAP;
  });
}

/** The nearest name, size label and other price before `price` on its row. */
export function findRowNeighbours(price: PriceCell, index: PageIndex) {
  const y = getCenterY(price);
  return {
    name: findPreceding(price, index.findNames(y, price.fontSize * 2)),
    label: findPreceding(price, index.findSizeLabels(y, price.fontSize)),
    previousPrice: findPreceding(price, index.findPrices(y, price.fontSize * 0.5)),
  };
}
