import { getWidth } from '../geometry.js';
import type { TextPage, TextSpan } from '../types.js';
import { findFalsePrices, findItemNumbers } from './false-prices.js';
import { groupAdjacentSpans, isRightToLeft, joinSpans, mirrorSpan, orderForReading } from './lines.js';
import { correctOcrText } from './ocr-corrections.js';
import { findPrices, normalizeLine, type PriceMatch } from './price-syntax.js';
import { CURRENCY_SOURCE, isPriceCaption, isSizeLabel } from './vocabulary.js';

/** In ems: the widest gap between the pieces of a phrase, and between the phrases of a line. */
const MAX_PIECE_GAP = 0.45;
const MAX_PHRASE_GAP = 1.35;
const CURRENCY_ONLY_PATTERN = new RegExp(`^${CURRENCY_SOURCE}$`, 'iu');

export interface PriceCell extends TextSpan {
  amountText: string;
  /** Has a currency or decimals, so it is unlikely to be another kind of number. */
  isMarked: boolean;
  /** Follows words on the same line, rather than standing apart from them. */
  isInline: boolean;
}

/** A page's text and prices, with `left` as the side where reading starts. */
export interface PageCells {
  texts: TextSpan[];
  prices: PriceCell[];
}

const hasLetter = (text: string) => /\p{L}/u.test(text);
const isMarked = (match: PriceMatch) => match.hasCurrency || /[.,]/.test(match.amountText);

function trimSeparators(text: string): string {
  return text.replace(/^[\s|/,·:]+|[\s|/·:–—-]+$/gu, '');
}

/** Positions within a line are interpolated from character offsets. */
function sliceSpan(line: TextSpan, startIndex: number, endIndex: number): TextSpan {
  const getX = (index: number) => line.left + (getWidth(line) * index) / line.text.length;
  const text = line.text.slice(startIndex, endIndex);
  const trimmedText = trimSeparators(text);
  const offset = startIndex + text.indexOf(trimmedText);
  return { ...line, text: trimmedText, left: getX(offset), right: getX(offset + trimmedText.length) };
}

/** A number within a sentence is a price only when it ends a phrase; "Pizza 4 Seasons" has no price. */
function selectPrices(text: string): PriceMatch[] {
  const selected: PriceMatch[] = [];
  for (const match of findPrices(text).reverse()) {
    const nextPrice = selected[0];
    const textBefore = text.slice(0, match.startIndex);
    const textAfter = text.slice(match.endIndex, nextPrice?.startIndex);
    const isPartOfName =
      nextPrice !== undefined &&
      isMarked(nextPrice) &&
      !isMarked(match) &&
      hasLetter(textBefore) &&
      !textAfter.includes('/');
    const endsPhrase =
      !hasLetter(textAfter) || (nextPrice !== undefined && isSizeLabel(trimSeparators(textAfter)));
    const precedesNextPhrase =
      isMarked(match) && !/^\W*\p{Ll}{2}/u.test(textAfter) && (match.hasCurrency || hasLetter(textBefore));
    if (!isPartOfName && (endsPhrase || precedesNextPhrase)) selected.unshift(match);
  }
  return selected;
}

function splitLine(line: TextSpan): PageCells {
  const cells: PageCells = { texts: [], prices: [] };
  let startIndex = 0;
  for (const match of selectPrices(line.text)) {
    const textBefore = line.text.slice(0, match.startIndex);
    cells.texts.push(sliceSpan(line, startIndex, match.startIndex));
    cells.prices.push({
      ...sliceSpan(line, match.startIndex, match.endIndex),
      amountText: match.amountText,
      isMarked: isMarked(match),
      isInline: hasLetter(textBefore) && !textBefore.endsWith('   '),
    });
    startIndex = match.endIndex;
  }
  cells.texts.push(sliceSpan(line, startIndex, line.text.length));
  return cells;
}

export function findCells(page: TextPage): PageCells {
  const isMirrored = isRightToLeft(page.map((span) => span.text).join(''));
  const lines = groupAdjacentSpans(page, MAX_PIECE_GAP)
    .flatMap((spans) => joinSpans(orderForReading(spans)))
    .map((line) => (isMirrored ? mirrorSpan(line) : line))
    .map((line) => ({
      ...line,
      text: normalizeLine(line.confidence === null ? line.text : correctOcrText(line.text)),
    }))
    .filter((line) => line.text !== '');
  const lineCells = lines.map(splitLine);
  const numbers = lineCells.flatMap((cells) => cells.prices);
  const itemNumbers = findItemNumbers(numbers);
  const prices = numbers.filter((number) => !itemNumbers.has(number));
  const words = lineCells
    .flatMap((cells) => cells.texts)
    .filter(
      ({ text }) => /[\p{L}\p{N}]/u.test(text) && !CURRENCY_ONLY_PATTERN.test(text) && !isPriceCaption(text),
    );
  const falsePrices = findFalsePrices(prices, words);
  const truePrices = prices.filter((price) => !falsePrices.has(price));
  const isPrice = new Set<TextSpan>(truePrices);
  // Prices take part in the grouping so that the phrases on either side of one are not joined.
  const texts = groupAdjacentSpans([...words, ...prices], MAX_PHRASE_GAP).flatMap((spans) => {
    const runs: TextSpan[][] = [[]];
    for (const span of spans) {
      if (isPrice.has(span)) runs.push([]);
      else runs.at(-1)?.push(span);
    }
    return runs.flatMap(joinSpans);
  });
  return { texts, prices: truePrices };
}
