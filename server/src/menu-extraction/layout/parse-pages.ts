import type { ExtractedItem, TextPage, TextSpan } from '../types.js';
import { createAmountReader } from './amounts.js';
import { findCells } from './cells.js';
import { linkColumns } from './columns.js';
import { findEntries } from './entries.js';
import { findHeadings, findLargeLines } from './headings.js';
import { cleanText, nameEntryPrices } from './items.js';
import { findPricedRows } from './rows.js';
import { groupSections } from './sections.js';

const MIN_TRUSTED_CONFIDENCE = 0.8;

const isUncertain = (span: TextSpan) => (span.confidence ?? 1) < MIN_TRUSTED_CONFIDENCE;

/** `initialCategoryName` is the previous page's last category, which continues up to the first heading. */
function parsePage(page: TextPage, exponent: number, initialCategoryName: string | null): ExtractedItem[] {
  const cells = findCells(page);
  const rows = findPricedRows(cells);
  const links = linkColumns(cells.texts, cells.prices);
  const entries = findEntries(rows, findLargeLines(cells.texts, rows), links);
  const headings = findHeadings(cells.texts, entries, links);
  const readAmount = createAmountReader(
    entries.flatMap((entry) => entry.prices.map(({ cell }) => cell)),
    exponent,
  );

  return groupSections(entries, headings).flatMap(({ heading, entries: sectionEntries }) =>
    sectionEntries.flatMap((entry) =>
      nameEntryPrices(entry).flatMap(({ name, description, price, hasUnknownSize }) => {
        const amount = readAmount(price);
        if (!amount) return [];
        return {
          name,
          description,
          categoryName: heading ? cleanText(heading.text) : initialCategoryName,
          priceMinor: amount.priceMinor,
          isDoubtful: amount.isDoubtful || hasUnknownSize || [price, ...entry.nameLines].some(isUncertain),
        };
      }),
    ),
  );
}

/** The layout parser: turns the positioned text of any source into items, grouped by category. */
export function parsePages(pages: TextPage[], exponent: number): ExtractedItem[] {
  const items: ExtractedItem[] = [];
  for (const page of pages) items.push(...parsePage(page, exponent, items.at(-1)?.categoryName ?? null));
  return items;
}
