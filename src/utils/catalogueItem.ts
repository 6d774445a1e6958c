import type { Schemas } from '../services/api';
import { formatMoneyInput, parseMoneyInput } from './money';
import { normalizeInput, normalizeSearchText } from './text';

export const ITEM_TEXT_LIMITS = { name: 120, description: 500, categoryName: 60 };

const MAX_SUGGESTION_COUNT = 20;

export function createItemFormValues(item: Schemas['CatalogueItem'] | null) {
  return {
    name: item?.name ?? '',
    price: item ? formatMoneyInput(item.price.amountMinor, item.price.exponent) : '',
    categoryName: item?.categoryName ?? '',
    description: item?.description ?? '',
    imageUrl: item?.imageUrl ?? null,
    barcode: item?.barcode ?? '',
    isAvailable: !item?.isSoldOut,
  };
}

export type ItemFormValues = ReturnType<typeof createItemFormValues>;

export function createItemRequest(
  { price, barcode, isAvailable, ...fields }: ItemFormValues,
  exponent: number,
): Schemas['NewCatalogueItem'] {
  const priceMinor = parseMoneyInput(price, exponent);
  if (priceMinor === null) throw new Error(`price "${price}" must be validated before the request is built.`);
  return { ...fields, priceMinor, barcode: normalizeInput(barcode) || null, isSoldOut: !isAvailable };
}

/** The category names that contain `text`; all of them once `text` is one, so that another is a tap away. */
export function suggestCategories(categories: { name: string }[], text: string): string[] {
  const names = categories.map(({ name }) => name).filter(Boolean);
  const searchText = names.includes(text) ? '' : normalizeSearchText(text);
  return names
    .filter((name) => normalizeSearchText(name).includes(searchText))
    .slice(0, MAX_SUGGESTION_COUNT);
}
