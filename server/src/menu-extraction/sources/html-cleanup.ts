import type { CheerioAPI } from 'cheerio';
import { isPriceText } from '../layout/price-syntax.js';
import { isSizeLabel } from '../layout/vocabulary.js';
import { getText } from './dom.js';

const NON_CONTENT_SELECTOR =
  'head, script, style, noscript, template, svg, nav, body > footer, select, del, s, strike, .sr-only, .screen-reader-text, .visually-hidden';
const OTHER_NUMBER_CLASS_PATTERN =
  /(^|[\s_-])(old|was|compare|line-through|ratings?|reviews?|quantity|qty|count)([\s_-]|$)/i;
const MAX_OTHER_NUMBER_LENGTH = 30;
const MAX_ITEM_FIELD_COUNT = 6;

/** Removes former prices, ratings and counters, and buttons that show no number. */
function removeDistractions($: CheerioAPI): void {
  $('[class]')
    .filter(
      (_, element) =>
        OTHER_NUMBER_CLASS_PATTERN.test(element.attribs.class ?? '') &&
        getText(element).trim().length <= MAX_OTHER_NUMBER_LENGTH,
    )
    .remove();
  $('button, a.btn, a.button')
    .filter((_, element) => !/\p{Nd}/u.test(getText(element)))
    .remove();
}

/** Responsive templates put an item's price both before and after its text, and hide one with CSS. */
function removeRepeatedPrices($: CheerioAPI): void {
  for (const element of $('[class*="price"]')) {
    const siblings = element.parent?.children ?? [];
    if (siblings.length > 2 * MAX_ITEM_FIELD_COUNT + 1) continue;
    const [first] = siblings.map((node) => getText(node).trim()).filter(Boolean);
    const isRepeated =
      siblings.findIndex((node) => getText(node).trim() === first) < siblings.indexOf(element);
    if (isRepeated && first === getText(element).trim() && isPriceText(first)) $(element).remove();
  }
}

/** Writes each size heading of a table before the prices of its column, as in "Large 4.50". */
function labelTablePrices($: CheerioAPI): void {
  for (const table of $('table')) {
    let sizeLabels: string[] = [];
    for (const row of $(table).find('tr')) {
      const cells = $(row).children().toArray().reverse();
      const texts = cells.map((cell) => getText(cell).trim());
      if (texts.filter(isSizeLabel).length >= 2 && !texts.some(isPriceText)) {
        sizeLabels = texts.map((text) => (isSizeLabel(text) ? text : ''));
        $(cells.filter((_, index) => sizeLabels[index])).remove();
        continue;
      }
      for (const [index, cell] of cells.entries()) {
        const text = texts[index] ?? '';
        if (sizeLabels[index] && isPriceText(text)) $(cell).text(`${sizeLabels[index]}: ${text}`);
      }
    }
  }
}

/** Reduces the document to the text of the menu. */
export function cleanUpDocument($: CheerioAPI): void {
  $(NON_CONTENT_SELECTOR).remove();
  removeDistractions($);
  removeRepeatedPrices($);
  labelTablePrices($);
}
