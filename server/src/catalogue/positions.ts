import { createNameKey } from './names.js';

/** Items without a category are listed after all others. */
const UNCATEGORIZED_INDEX = 1_000_000_000;

export interface CategoryRow {
  name: string;
  categoryIndex: number;
  itemCount: number;
  nextSortIndex: number;
}

export interface ItemPosition {
  categoryName: string;
  categoryIndex: number;
  sortIndex: number;
}

/**
 * Returns a function that allocates the next position at the end of a category. A known category keeps its
 * spelling, and an unknown one is appended to `categories`.
 */
export function createPositionAllocator(categories: CategoryRow[]): (categoryName: string) => ItemPosition {
  const categoriesByKey = new Map(
    categories.map((category) => [createNameKey(category.name), { ...category }]),
  );
  let lastCategoryIndex = categories.findLast(({ name }) => name !== '')?.categoryIndex ?? -1;

  return (name) => {
    const key = createNameKey(name);
    const category = categoriesByKey.get(key) ?? {
      name,
      categoryIndex: name === '' ? UNCATEGORIZED_INDEX : ++lastCategoryIndex,
      itemCount: 0,
      nextSortIndex: 0,
    };
    categoriesByKey.set(key, category);
    return {
      categoryName: category.name,
      categoryIndex: category.categoryIndex,
      sortIndex: category.nextSortIndex++,
    };
  };
}

/** An `index` past the end moves `element` to the end. */
export function moveElement<Element>(elements: Element[], element: Element, index: number): Element[] {
  return elements.filter((other) => other !== element).toSpliced(index, 0, element);
}
