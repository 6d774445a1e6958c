import { getWidth } from '../geometry.js';
import { computeQuantile, computeShare, findMinimum } from '../statistics.js';
import type { TextSpan } from '../types.js';
import type { ColumnLinks } from './columns.js';
import type { PricedRow, RowPrice } from './rows.js';
import {
  getProminence,
  isDescriptive,
  isMoreProminent,
  isSameStyle,
  startsInLowerCase,
} from './typography.js';
import { endsWithConnector, isSizeLabel } from './vocabulary.js';

/** In ems: the widest gap between two lines of one entry is in this range, by the page's line spacing. */
const MIN_GAP_LIMIT = 1.1;
const MAX_GAP_LIMIT = 1.8;
/** In ems: this much additional space starts a new paragraph. */
const PARAGRAPH_GAP = 0.45;
const MAX_LINE_COUNT = 6;
const VARIANT_PATTERN = /^[-–•]\s*\p{Ll}/u;

/** The lines and prices of one dish or product. */
export interface Entry {
  nameLines: TextSpan[];
  descriptionLines: TextSpan[];
  prices: RowPrice[];
}

interface Context extends ColumnLinks {
  maxLineGap: number;
  pricedLines: Set<TextSpan>;
  headings: Set<TextSpan>;
  entriesByLine: Map<TextSpan, Entry>;
}

function isFree(line: TextSpan, context: Context): boolean {
  return !context.pricedLines.has(line) && !context.headings.has(line) && !context.entriesByLine.has(line);
}

/** `line` and the free lines that precede it closely, from top to bottom. */
function collectBlock(line: TextSpan, context: Context): TextSpan[] {
  const block = [line];
  let maxGap = context.maxLineGap;
  for (let above = context.findAbove(line); above; above = context.findAbove(above.line)) {
    if (above.gap > maxGap || !isFree(above.line, context) || block.length === MAX_LINE_COUNT) break;
    maxGap = Math.min(maxGap, Math.max(above.gap, 0) + PARAGRAPH_GAP);
    block.unshift(above.line);
  }
  return block;
}

function getGapAbove(line: TextSpan, context: Context): number {
  return context.findAbove(line)?.gap ?? Infinity;
}

/** The line that looks most like a name: prominent, not a sentence, and set apart from the text above it. */
function findNameLine(block: TextSpan[], context: Context): TextSpan | undefined {
  return findMinimum(block.toReversed(), (line) => {
    const penalty = (isDescriptive(line.text) ? 1.5 : 0) + (isSizeLabel(line.text) ? 10 : 0);
    return (
      penalty -
      6 * Math.log(getProminence(line)) -
      3 * Math.min(getGapAbove(line, context), context.maxLineGap)
    );
  });
}

/** True when `lower` continues the name in `upper`, because the name did not fit on one line. */
function isWrapped(upper: TextSpan, lower: TextSpan, row: PricedRow, context: Context): boolean {
  const gap = getGapAbove(lower, context);
  if (!isSameStyle(upper, lower) || getGapAbove(upper, context) < gap - 0.2) return false;
  if (VARIANT_PATTERN.test(lower.text)) return false;
  if (endsWithConnector(upper.text)) return true;
  if (getWidth(upper) < getWidth(lower) * 0.7) return false;
  if (startsInLowerCase(lower.text)) return !startsInLowerCase(upper.text);
  if (isDescriptive(upper.text) || isDescriptive(lower.text)) return false;
  if (row.isStacked) return gap < 0.5 && upper.fontId === null;
  if (row.prices[0]?.cell.isInline) return false;
  const availableWidth = (row.prices[0]?.cell.left ?? Infinity) - lower.left;
  return getWidth(upper) > availableWidth * 0.65 && gap < 0.6;
}

/** True when most prices on the page are beside a description whose name is on an earlier line. */
function hasPricesAfterDescriptions(rows: PricedRow[], context: Context): boolean {
  const share = computeShare(rows, ({ line }) => {
    const nameLine = findNameLine(collectBlock(line, context), context);
    return nameLine !== undefined && nameLine !== line && !isSameStyle(nameLine, line);
  });
  return share >= 0.55;
}

/** In a table of name, description and price, the name is the cell before the priced one. */
function findNameCell(line: TextSpan, context: Context): TextSpan | undefined {
  const cell = context.findBefore(line);
  return cell && !context.pricedLines.has(cell) && !isMoreProminent(line, cell) ? cell : undefined;
}

function createEntry(row: PricedRow, isNameAbove: boolean, context: Context): Entry {
  const block = collectBlock(row.line, context);
  const candidate = findNameLine(block, context) ?? row.line;
  const isDescription =
    isDescriptive(row.line.text) && isMoreProminent(candidate, row.line) && !isInList(row.line, context);
  const nameLine = row.isStacked || isNameAbove || isDescription ? candidate : row.line;
  const continuesName = (index: number) => {
    const [upper, lower] = [block[index - 1], block[index]];
    return upper !== undefined && lower !== undefined && isWrapped(upper, lower, row, context);
  };
  let startIndex = block.indexOf(nameLine);
  let endIndex = startIndex + 1;
  while (continuesName(startIndex)) startIndex--;
  while (continuesName(endIndex)) endIndex++;
  return {
    nameLines: block.slice(startIndex, endIndex),
    descriptionLines: block.slice(endIndex),
    prices: row.prices,
  };
}

/** True when the next line has a price too and looks the same, as in a list of names. */
function isInList(line: TextSpan, context: Context): boolean {
  const below = context.findBelow(line)?.line;
  return below !== undefined && context.pricedLines.has(below) && isSameStyle(line, below);
}

/** True when `line` holds the last words of a name that starts beside the price. */
function isNameRemainder(line: TextSpan, { nameLines, prices }: Entry): boolean {
  const [lastLine, price] = [nameLines.at(-1), prices[0]?.cell];
  if (!lastLine || !price) return false;
  const fillsRow =
    !price.isInline && price.left > lastLine.right && getWidth(lastLine) > (price.left - lastLine.left) * 0.5;
  const isFragment =
    startsInLowerCase(line.text) && /^\S+(?: \S+)?$/.test(line.text) && !line.text.includes(',');
  return endsWithConnector(lastLine.text) || (fillsRow && isFragment);
}

/** Adds the free lines that closely follow the entry, up to the next line that looks like a name. */
function appendFollowingLines(entry: Entry, context: Context): void {
  const [nameLine] = entry.nameLines;
  const lastLine = entry.descriptionLines.at(-1) ?? entry.nameLines.at(-1);
  if (!nameLine || !lastLine) return;
  let maxGap = context.maxLineGap;
  for (let below = context.findBelow(lastLine); below; below = context.findBelow(below.line)) {
    const { line, gap } = below;
    if (gap > maxGap || !isFree(line, context) || isMoreProminent(line, nameLine)) return;
    maxGap = Math.min(maxGap, Math.max(gap, 0) + PARAGRAPH_GAP);
    const hasNameStyle = isSameStyle(line, nameLine);
    const isUnfinishedName = entry.descriptionLines.length === 0 && isNameRemainder(line, entry);
    if (hasNameStyle && !isUnfinishedName && !isDescriptive(line.text) && gap > PARAGRAPH_GAP) return;
    (hasNameStyle && isUnfinishedName ? entry.nameLines : entry.descriptionLines).push(line);
    context.entriesByLine.set(line, entry);
  }
}

/** The line that a size ("Large") or a variant ("- with tuna") qualifies: the nearest other line above it. */
function findParentLine(line: TextSpan, context: Context): TextSpan | undefined {
  let above = context.findAbove(line);
  while (above && (isSizeLabel(above.line.text) || VARIANT_PATTERN.test(above.line.text))) {
    above = context.findAbove(above.line);
  }
  return above?.line;
}

/** The entry that `line` is part of, or whose description it continues. */
function findOwningEntry(line: TextSpan, context: Context): Entry | undefined {
  const above = context.findAbove(line);
  const entryAbove = above && context.entriesByLine.get(above.line);
  const isDescription = entryAbove?.nameLines.some((nameLine) => isMoreProminent(nameLine, line));
  return context.entriesByLine.get(line) ?? (isDescription ? entryAbove : undefined);
}

/** Adds the prices of a size row to the entry above it, or returns a new entry if that has no price yet. */
function attachSizeRow(row: PricedRow, context: Context): Entry | null {
  const parentLine = findParentLine(row.line, context);
  if (!parentLine) return null;
  const prices = row.prices.map((price, index) =>
    index === 0 ? { ...price, sizeLabel: row.line.text } : price,
  );
  const parentEntry = findOwningEntry(parentLine, context);
  if (!parentEntry) return createEntry({ line: parentLine, prices, isStacked: true }, true, context);
  parentEntry.prices.push(...prices);
  return null;
}

function createContext(rows: PricedRow[], headings: Set<TextSpan>, links: ColumnLinks): Context {
  const gaps = rows.map((row) => links.findAbove(row.line)?.gap ?? 0);
  const maxLineGap = Math.min(Math.max(computeQuantile(gaps, 0.4) * 1.2, MIN_GAP_LIMIT), MAX_GAP_LIMIT);
  const pricedLines = new Set(rows.map((row) => row.line));
  return { ...links, maxLineGap, headings, pricedLines, entriesByLine: new Map() };
}

/** Builds an entry around each priced row. */
export function findEntries(rows: PricedRow[], headings: Set<TextSpan>, links: ColumnLinks): Entry[] {
  const context = createContext(rows, headings, links);
  const sideBySideRows = rows.filter((row) => !row.isStacked && !isSizeLabel(row.line.text));
  const isNameAbove = hasPricesAfterDescriptions(sideBySideRows, context);
  const isTable = computeShare(rows, (row) => findNameCell(row.line, context) !== undefined) >= 0.7;

  function readRow(row: PricedRow): Entry | null {
    const { line, prices } = row;
    const nameCell = isTable ? findNameCell(line, context) : undefined;
    if (nameCell) return { nameLines: [nameCell], descriptionLines: [line], prices };
    if (isSizeLabel(line.text)) return attachSizeRow(row, context);
    const parentLine = VARIANT_PATTERN.test(line.text) ? findParentLine(line, context) : undefined;
    if (parentLine) return { nameLines: [parentLine, line], descriptionLines: [], prices };
    return createEntry(row, isNameAbove, context);
  }

  const entries: Entry[] = [];
  for (const row of rows.toSorted((first, second) => first.line.top - second.line.top)) {
    const entry = readRow(row);
    if (!entry) continue;
    entries.push(entry);
    for (const line of [...entry.nameLines, ...entry.descriptionLines])
      context.entriesByLine.set(line, entry);
  }
  for (const entry of entries) appendFollowingLines(entry, context);
  return entries;
}
