import { getBoundingBox, getCenterY, getHorizontalOverlap, getVerticalOverlap } from '../geometry.js';
import { findMinimum } from '../statistics.js';
import type { TextSpan } from '../types.js';

const MIN_SPACE_WIDTH = 0.12;

export function isRightToLeft(text: string): boolean {
  return (text.match(/\p{Script=Arabic}/gu)?.length ?? 0) > (text.match(/\p{Script=Latin}/gu)?.length ?? 0);
}

/** Flips a span horizontally, so that on a right-to-left page `left` is the side where reading starts. */
export function mirrorSpan(span: TextSpan): TextSpan {
  return { ...span, left: -span.right, right: -span.left };
}

/** Returns a function that lists the spans whose centres are within `distance` of `y`, without scanning all. */
export function createRowIndex<Span extends TextSpan>(
  spans: Span[],
): (y: number, distance: number) => Span[] {
  const orderedSpans = spans.toSorted((first, second) => getCenterY(first) - getCenterY(second));
  const centers = orderedSpans.map(getCenterY);
  function findFirstIndex(y: number): number {
    let [lowIndex, highIndex] = [0, centers.length];
    while (lowIndex < highIndex) {
      const middleIndex = (lowIndex + highIndex) >> 1;
      if ((centers[middleIndex] ?? 0) < y) lowIndex = middleIndex + 1;
      else highIndex = middleIndex;
    }
    return lowIndex;
  }
  return (y, distance) => orderedSpans.slice(findFirstIndex(y - distance), findFirstIndex(y + distance));
}

export function isSameRow(first: TextSpan, second: TextSpan): boolean {
  return getVerticalOverlap(first, second) > Math.min(first.fontSize, second.fontSize) * 0.55;
}

/** Groups spans on one row that are at most `maxGap` ems apart. Each group is ordered by `left`. */
export function groupAdjacentSpans<Span extends TextSpan>(spans: Span[], maxGap: number): Span[][] {
  const findNearby = createRowIndex(spans);
  const groupsByLastSpan = new Map<Span, Span[]>();
  for (const span of spans.toSorted((first, second) => first.left - second.left)) {
    const previous = findMinimum(findNearby(getCenterY(span), span.fontSize), (other) => {
      const gap = (span.left - other.right) / Math.min(span.fontSize, other.fontSize);
      return groupsByLastSpan.has(other) && isSameRow(span, other) && gap > -1 && gap <= maxGap
        ? gap
        : Infinity;
    });
    const group = (previous && groupsByLastSpan.get(previous)) ?? [];
    if (previous) groupsByLastSpan.delete(previous);
    group.push(span);
    groupsByLastSpan.set(span, group);
  }
  return [...groupsByLastSpan.values()];
}

function getSeparator(previous: TextSpan, span: TextSpan): string {
  const isSuperscript = span.fontSize < previous.fontSize * 0.8 && getCenterY(span) < getCenterY(previous);
  if (isSuperscript && /^\d{2}$/.test(span.text) && /\d$/.test(previous.text)) return '.';
  if (/\d[.,]$/.test(previous.text) && /^\d{2}$/.test(span.text)) return '';
  return -getHorizontalOverlap(previous, span) > span.fontSize * MIN_SPACE_WIDTH ? ' ' : '';
}

/** Joins spans that are given in reading order. The longest one determines the font. */
export function joinSpans(spans: TextSpan[]): TextSpan[] {
  const mainSpan = findMinimum(spans, (span) => -span.text.length);
  if (!mainSpan) return [];
  const { left, right } = getBoundingBox(spans);
  const text = spans.map((span, index) => {
    const previous = spans[index - 1];
    return previous ? getSeparator(previous, span) + span.text : span.text;
  });
  return [{ ...mainSpan, left, right, text: text.join('') }];
}

/** Orders left-to-right `spans` for reading: Arabic runs from the right, the numbers within it from the left. */
export function orderForReading(spans: TextSpan[]): TextSpan[] {
  if (!isRightToLeft(spans.map((span) => span.text).join(''))) return spans;
  const runs: TextSpan[][] = [];
  const isLeftToRight = (span: TextSpan) =>
    /[\p{Nd}\p{Script=Latin}]|^[.,٫٬]$/u.test(span.text) && !/(?=\p{L})\p{Script=Arabic}/u.test(span.text);
  for (const span of spans) {
    const run = runs.at(-1);
    if (run?.every(isLeftToRight) && isLeftToRight(span)) run.push(span);
    else runs.push([span]);
  }
  return runs.reverse().flat();
}
