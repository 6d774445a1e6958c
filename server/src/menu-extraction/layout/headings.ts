import { computeMedian } from '../statistics.js';
import type { TextSpan } from '../types.js';
import type { ColumnLinks } from './columns.js';
import type { Entry } from './entries.js';
import type { PricedRow } from './rows.js';
import { getProminence, isDescriptive, isMoreProminent } from './typography.js';
import { isNonItemText, isSizeLabel } from './vocabulary.js';

const MIN_RELATIVE_SIZE = 1.18;
const MAX_HEADING_LENGTH = 45;
const MIN_CONFIDENCE = 0.55;

function canBeHeading({ text, confidence }: TextSpan): boolean {
  const hasWord = /\p{L}{3}|\p{Script=Han}{2}/u.test(text);
  return (
    hasWord &&
    text.length <= MAX_HEADING_LENGTH &&
    (confidence ?? 1) >= MIN_CONFIDENCE &&
    !isSizeLabel(text) &&
    !isNonItemText(text)
  );
}

/**
 * Finds the lines that are larger than item names, before the names are known. Each priced row has a name and
 * headings are fewer, so the line whose size ranks near the row count has the size of a name.
 */
export function findLargeLines(lines: TextSpan[], rows: PricedRow[]): Set<TextSpan> {
  const sizes = lines.map((line) => line.fontSize).sort((first, second) => second - first);
  const sizeRowCount = rows.filter((row) => isSizeLabel(row.line.text)).length;
  const rowCount = rows.length - Math.ceil(sizeRowCount * 0.6);
  const nameSize = sizes[Math.max(rowCount - 1, 0)] ?? 0;
  const pricedLines = new Set(rows.map((row) => row.line));
  return new Set(
    lines.filter((line) => line.fontSize > nameSize * MIN_RELATIVE_SIZE && !pricedLines.has(line)),
  );
}

/** Finds the category headings among the lines that belong to no entry. */
export function findHeadings(lines: TextSpan[], entries: Entry[], links: ColumnLinks): TextSpan[] {
  const usedLines = new Set(entries.flatMap((entry) => [...entry.nameLines, ...entry.descriptionLines]));
  const nameLines = new Set(entries.flatMap((entry) => entry.nameLines));
  const nameProminence = computeMedian([...nameLines].map(getProminence));
  const candidates = new Set(
    lines.filter((line) => {
      if (usedLines.has(line) || !canBeHeading(line)) return false;
      const below = links.findBelow(line)?.line;
      const startsList = below !== undefined && nameLines.has(below) && !isDescriptive(line.text);
      const isSetApart = (links.findAbove(line)?.gap ?? Infinity) > 1 || line.fontId !== below?.fontId;
      const relativeProminence = getProminence(line) / nameProminence;
      return relativeProminence > MIN_RELATIVE_SIZE || (startsList && isSetApart && relativeProminence > 0.9);
    }),
  );
  // A smaller line right under a heading is its subtitle or translation.
  return [...candidates].filter((line) => {
    const above = links.findAbove(line);
    return !(above && above.gap < 0.35 && candidates.has(above.line) && isMoreProminent(above.line, line));
  });
}
