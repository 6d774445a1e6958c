import { computeShare } from '../statistics.js';
import type { TextSpan } from '../types.js';
import type { PageCells, PriceCell } from './cells.js';
import {
  continuesMatrix,
  createPageIndex,
  findFollowingName,
  findRowNeighbours,
  findSizeLabel,
  findStackedLine,
  isOnCard,
  type PageIndex,
} from './price-neighbours.js';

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

interface Assignment {
  line: TextSpan;
  isStacked: boolean;
  /** Where a size label of this price can start, if not at the start of `line`. */
  labelStart?: number;
}

interface PageState {
  index: PageIndex;
  /** A good share of the page's prices have neither a currency nor decimals. */
  hasBarePrices: boolean;
  rowsByLine: Map<TextSpan, PricedRow>;
  rowsByPrice: Map<PriceCell, PricedRow>;
}

/** The usual case: the price follows its name, or an earlier size of it, on the same row. */
function assignWithinRow(price: PriceCell, { index, rowsByLine, rowsByPrice }: PageState): Assignment | null {
  const { name, label, previousPrice } = findRowNeighbours(price, index);
  if (previousPrice && previousPrice.left > (name?.left ?? -Infinity)) {
    const row = rowsByPrice.get(previousPrice);
    const followingGap = (findFollowingName(price, index)?.left ?? Infinity) - price.right;
    if (row && continuesMatrix(previousPrice, price) && price.left - previousPrice.right <= followingGap) {
      return { line: row.line, isStacked: false, labelStart: previousPrice.right - price.fontSize };
    }
    return label && label.left > previousPrice.left ? { line: label, isStacked: false } : null;
  }

  const line = name ?? label;
  if (!line) return null;
  const lastPrice = rowsByLine.get(line)?.prices.at(-1)?.cell;
  if (lastPrice && !continuesMatrix(lastPrice, price)) return null;
  const stackedLine = findStackedLine(price, index);
  const isFar = price.left - line.right > price.fontSize * 3;
  const isOnNextCard = isFar && stackedLine && stackedLine.left > line.right && isOnCard(stackedLine, price);
  return isOnNextCard ? null : { line, isStacked: false };
}

/** For a price with no name before it: the name is after it, over it or under it. */
function assignToNearbyLine(price: PriceCell, state: PageState): Assignment | null {
  const { previousPrice } = findRowNeighbours(price, state.index);
  const isAdjacent = previousPrice && price.left - previousPrice.right < price.fontSize * 2;
  const previousRow = isAdjacent ? state.rowsByPrice.get(previousPrice) : undefined;
  if (previousRow?.isStacked) return { line: previousRow.line, isStacked: true };

  const followingName =
    price.isMarked || state.hasBarePrices ? findFollowingName(price, state.index) : undefined;
  const line = followingName ?? findStackedLine(price, state.index);
  if (!line || state.rowsByLine.get(line)?.isStacked === false) return null;
  const isSpeck = !followingName && price.confidence !== null && price.text.length === 1;
  return isSpeck ? null : { line, isStacked: !followingName };
}

/** Beside a price with a currency or decimals, a bare integer is an item number, a weight or an allergen code. */
function removeStrayNumbers(row: PricedRow): PricedRow {
  const markedPrices = row.prices.filter(({ cell }) => cell.isMarked);
  const separatePrices = row.prices.filter(({ cell }) => !cell.isInline);
  if (markedPrices.length > 0) return { ...row, prices: markedPrices };
  return separatePrices.length > 0 ? { ...row, prices: separatePrices } : row;
}

/** Assigns each price to the line that it belongs to. A size label on its own counts as a line. */
export function findPricedRows(cells: PageCells): PricedRow[] {
  const state: PageState = {
    index: createPageIndex(cells),
    hasBarePrices: computeShare(cells.prices, (price) => price.isMarked) < 0.7,
    rowsByLine: new Map(),
    rowsByPrice: new Map(),
  };
  const prices = cells.prices.toSorted((first, second) => first.left - second.left || first.top - second.top);
  for (const assignPrice of [assignWithinRow, assignToNearbyLine]) {
    for (const cell of prices) {
      const assignment = state.rowsByPrice.has(cell) ? null : assignPrice(cell, state);
      if (!assignment) continue;
      const { line, isStacked, labelStart = line.left } = assignment;
      const row = state.rowsByLine.get(line) ?? { line, prices: [], isStacked };
      const canHaveLabel = !isStacked && !state.index.sizeLabels.has(line);
      const label = canHaveLabel ? findSizeLabel(cell, labelStart, state.index) : undefined;
      row.prices.push({ cell, sizeLabel: label?.text ?? null });
      state.rowsByLine.set(line, row);
      state.rowsByPrice.set(cell, row);
    }
  }
  return [...state.rowsByLine.values()].map(removeStrayNumbers);
}
