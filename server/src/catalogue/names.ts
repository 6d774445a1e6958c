import { foldText } from '../text/search.js';

export interface NamedItem {
  name: string;
  categoryName: string;
}

/** Punctuation is kept, because it tells "S24" from "S24+". */
export function createNameKey(name: string): string {
  return foldText(name).replace(/\s+/gu, ' ').replaceAll('’', "'");
}

/** A name may repeat across categories: "Chicken" is both a sandwich and a salad. */
export function createItemKey({ name, categoryName }: NamedItem): string {
  return `${createNameKey(name)}\n${createNameKey(categoryName)}`;
}

/**
 * Returns the existing item that each of `items` denotes, or null. An item of the same name and category is
 * preferred; otherwise the name alone matches an existing item that no other item has claimed.
 */
export function matchItems<Existing extends NamedItem>(
  items: NamedItem[],
  existingItems: Existing[],
): (Existing | null)[] {
  const existingByItemKey = new Map(existingItems.map((item) => [createItemKey(item), item]));
  const exactMatches = items.map((item) => existingByItemKey.get(createItemKey(item)));
  const claimedItems = new Set(exactMatches);

  const unclaimedByNameKey = new Map<string, Existing[]>();
  for (const item of existingItems.filter((existingItem) => !claimedItems.has(existingItem))) {
    const nameKey = createNameKey(item.name);
    unclaimedByNameKey.set(nameKey, [...(unclaimedByNameKey.get(nameKey) ?? []), item]);
  }
  return items.map(
    (item, index) => exactMatches[index] ?? unclaimedByNameKey.get(createNameKey(item.name))?.shift() ?? null,
  );
}
