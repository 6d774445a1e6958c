import { getCenterX, getCenterY, getHorizontalOverlap, getWidth } from '../geometry.js';
import { computeShare, findMinimum } from '../statistics.js';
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

export interface RowPrice {
  cell: PriceCell;
  sizeLabel: string | null;
}

/** A line of text and its prices. */
export interface PricedRow {
  line: TextSpan;
  prices: RowPrice[];
  /** The prices are above or below the line, as on a card, instead of beside it. */
  isStacked: boolean;
}

function createPageIndex({ texts, prices }: PageCells) {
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

type PageIndex = ReturnType<typeof createPageIndex>;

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

/** The line that `price` is aligned under or, if that is clearly nearer, over. */
function findStackedLine(price: PriceCell, index: PageIndex): TextSpan | undefined {
  return findMinimum(index.findNames(getCenterY(price), price.fontSize * 8), (line) => {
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
function isOnCard(line: TextSpan, price: PriceCell): boolean {
  const offset = Math.min(Math.abs(getCenterX(line) - getCenterX(price)), Math.abs(line.left - price.left));
  const isRightUnder = line.top < price.top && price.top - line.bottom < price.fontSize;
  return isRightUnder && offset < price.fontSize * 0.6 && getWidth(line) > getWidth(price) * 1.3;
}

/** True when `price` can be a further size after `previous`, and is not in another column or a speck. */
function continuesMatrix(previous: PriceCell, price: PriceCell): boolean {
  const sizeRatio = price.fontSize / previous.fontSize;
  return (
    price.left - previous.right < price.fontSize * MAX_MATRIX_GAP && sizeRatio > 0.75 && sizeRatio < 1.33
  );
}

/** The label before the price on its row, or else the header of its column in a size matrix. */
function findSizeLabel(price: PriceCell, rowStart: number, index: PageIndex): TextSpan | undefined {
  const y = getCenterY(price);
  const rowLabel = findPreceding(price, index.findSizeLabels(y, price.fontSize));
  if (rowLabel && rowLabel.left >= rowStart) return rowLabel;
  return findMinimum(index.findSizeLabels(y, price.fontSize * MAX_SIZE_HEADER_DISTANCE), (label) => {
    const isHeader = label.bottom < y && getHorizontalOverlap(label, price) > 0 && label.left > rowStart;
    const hasSibling = isHeader && index.findSizeLabels(getCenterY(label), label.fontSize / 2).length > 1;
    return hasSibling ? y - label.bottom : Infinity;
  });
}

/** Assigns each price to the line that it belongs to. A size label on its own counts as a line. */
export function findPricedRows(cells: PageCells): PricedRow[] {
  const index = createPageIndex(cells);
  const hasBarePrices = computeShare(cells.prices, (price) => price.isMarked) < 0.7;
  const rowsByLine = new Map<TextSpan, PricedRow>();
  const rowsByPrice = new Map<PriceCell, PricedRow>();

  function addPrice(line: TextSpan, cell: PriceCell, isStacked: boolean, rowStart = line.left) {
    const row = rowsByLine.get(line) ?? { line, prices: [], isStacked };
    const label = isStacked || index.sizeLabels.has(line) ? undefined : findSizeLabel(cell, rowStart, index);
    row.prices.push({ cell, sizeLabel: label?.text ?? null });
    rowsByLine.set(line, row);
    rowsByPrice.set(cell, row);
  }

  function assignToRow(price: PriceCell): boolean {
    const y = getCenterY(price);
    const name = findPreceding(price, index.findNames(y, price.fontSize * 2));
    const label = findPreceding(price, index.findSizeLabels(y, price.fontSize));
    const previousPrice = findPreceding(price, index.findPrices(y, price.fontSize * 0.5));
    if (previousPrice && previousPrice.left > (name?.left ?? -Infinity)) {
      const row = rowsByPrice.get(previousPrice);
      const isNear = continuesMatrix(previousPrice, price);
      const leadsName =
        (findFollowingName(price)?.left ?? Infinity) - price.right < price.left - previousPrice.right;
      if (row && isNear && !leadsName) addPrice(row.line, price, false, previousPrice.right - price.fontSize);
      else if (label && label.left > previousPrice.left) addPrice(label, price, false);
      return rowsByPrice.has(price);
    }
    const line = name ?? label;
    if (!line) return false;
    const lastPrice = rowsByLine.get(line)?.prices.at(-1)?.cell;
    if (lastPrice && !continuesMatrix(lastPrice, price)) return false;
    const stackedLine = findStackedLine(price, index);
    const isFar = price.left - line.right > price.fontSize * 3;
    if (isFar && stackedLine && stackedLine.left > line.right && isOnCard(stackedLine, price)) return false;
    addPrice(line, price, false);
    return true;
  }

  /** A name right after the price that has no price of its own, as in "$7 Molletes". */
  function findFollowingName(price: PriceCell): TextSpan | undefined {
    const y = getCenterY(price);
    const hasLaterPrice = index
      .findPrices(y, price.fontSize * MAX_ROW_OFFSET)
      .some((other) => other.left > price.left);
    return index.findNames(y, price.fontSize * 0.5).find((name) => {
      const gap = (name.left - price.right) / price.fontSize;
      return !hasLaterPrice && gap > -0.5 && gap < MAX_LEADING_PRICE_GAP;
    });
  }

  const orderedPrices = cells.prices.toSorted(
    (first, second) => first.left - second.left || first.top - second.top,
  );
  for (const price of orderedPrices.filter((candidate) => !assignToRow(candidate))) {
    const previousPrice = findPreceding(price, index.findPrices(getCenterY(price), price.fontSize * 0.5));
    const previousRow =
      previousPrice &&
      price.left - previousPrice.right < price.fontSize * 2 &&
      rowsByPrice.get(previousPrice);
    if (previousRow && previousRow.isStacked) {
      addPrice(previousRow.line, price, true);
      continue;
    }
    const followingName = price.isMarked || hasBarePrices ? findFollowingName(price) : undefined;
    const line = followingName ?? findStackedLine(price, index);
    const isTaken = line && rowsByLine.get(line)?.isStacked === false;
    const isSpeck = price.confidence !== null && price.text.length === 1 && !followingName;
    if (line && !isTaken && !isSpeck) addPrice(line, price, !followingName);
  }
  return [...rowsByLine.values()].map(removeStrayNumbers);
}

/** Beside a price with a currency or decimals, a bare integer is an item number, a weight or an allergen code. */
function removeStrayNumbers(row: PricedRow): PricedRow {
  const markedPrices = row.prices.filter(({ cell }) => cell.isMarked);
  const separatePrices = row.prices.filter(({ cell }) => !cell.isInline);
  if (markedPrices.length > 0) return { ...row, prices: markedPrices };
  return separatePrices.length > 0 ? { ...row, prices: separatePrices } : row;
}
