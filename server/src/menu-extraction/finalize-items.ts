import { foldText } from '../text/search.js';
import type { ExtractedItem } from './types.js';

/** Within the catalogue's limits, with room for a number after the name. */
const MAX_LENGTHS = { name: 112, description: 500, categoryName: 60 };
const MAX_PRICE_MINOR = 1_000_000_000;

function truncateText(text: string, maxLength: number): string {
  return text
    .slice(0, maxLength)
    .replace(/[\0\p{Cs}]/gu, '')
    .trim();
}

/**
 * Makes the items fit a catalogue, where a name is unique within its category. An exact repetition is dropped,
 * since pages repeat menus and photos overlap. The same name at another price gets a number.
 */
export function finalizeItems(items: ExtractedItem[]): ExtractedItem[] {
  const pricesByKey = new Map<string, Set<number>>();
  return items.flatMap((item) => {
    const name = truncateText(item.name, MAX_LENGTHS.name);
    const categoryName = item.categoryName && truncateText(item.categoryName, MAX_LENGTHS.categoryName);
    const key = foldText(`${name}\n${categoryName}`);
    const prices = pricesByKey.get(key) ?? new Set();
    if (prices.has(item.priceMinor) || item.priceMinor > MAX_PRICE_MINOR) return [];
    pricesByKey.set(key, prices.add(item.priceMinor));
    return {
      name: prices.size > 1 ? `${name} (${prices.size})` : name,
      description: item.description && truncateText(item.description, MAX_LENGTHS.description),
      categoryName,
      priceMinor: item.priceMinor,
      isDoubtful: item.isDoubtful || prices.size > 1,
    };
  });
}
