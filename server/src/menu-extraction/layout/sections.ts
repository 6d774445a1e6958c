import { type Box, getBoundingBox, getCenterX, getHorizontalOverlap } from '../geometry.js';
import { findMinimum } from '../statistics.js';
import type { TextSpan } from '../types.js';
import type { Entry } from './entries.js';

interface Section {
  heading: TextSpan | undefined;
  entries: Entry[];
}

function getEntryBox({ nameLines, prices }: Entry): Box {
  return getBoundingBox([...nameLines, ...prices.map(({ cell }) => cell)]);
}

/** The nearest heading above the entry. One over another column applies only when its own column has none. */
function findCategoryHeading(entry: Box, headings: TextSpan[]): TextSpan | undefined {
  return findMinimum(headings, (heading) => {
    if (heading.top >= entry.top) return Infinity;
    const isOverColumn = getHorizontalOverlap(heading, entry) > -heading.fontSize;
    // A section continues into the next column, so a heading in an earlier column is the likelier one.
    const offset = getCenterX(heading) - getCenterX(entry);
    const columnPenalty = isOverColumn ? 0 : Math.abs(offset) * (offset < 0 ? 10 : 25);
    return entry.top - heading.top + columnPenalty;
  });
}

/** Groups the entries by heading, in reading order: down each column, then across. */
export function groupSections(entries: Entry[], headings: TextSpan[]): Section[] {
  const entriesByHeading = new Map<TextSpan | undefined, Entry[]>();
  for (const entry of entries) {
    const heading = findCategoryHeading(getEntryBox(entry), headings);
    const sectionEntries = entriesByHeading.get(heading) ?? [];
    sectionEntries.push(entry);
    entriesByHeading.set(heading, sectionEntries);
  }
  return [...entriesByHeading]
    .map(([heading, sectionEntries]) => ({
      heading,
      entries: sectionEntries,
      box: getBoundingBox(sectionEntries.map(getEntryBox)),
    }))
    .sort(({ box: first }, { box: second }) =>
      getHorizontalOverlap(first, second) > 0 ? first.top - second.top : first.left - second.left,
    );
}
