import { joinDetails } from './details';
import type { ListEntry, ListProduct } from './listEdits';
import type { Money } from './money';

export type ListRowData =
  | { type: 'store'; key: string; store: ListProduct | null; total: Money | undefined }
  | { type: 'entry'; key: string; entry: ListEntry };

type StoreNames = Pick<ListProduct, 'brandName' | 'storeName'>;

/** "Café Jasmin · Lac 2", or one name when the store's name already holds the brand's. */
export function getStoreTitle({ brandName, storeName }: StoreNames): string {
  return storeName.includes(brandName) ? storeName : joinDetails([brandName, storeName]);
}

/** The store's name for a line below its brand's, or null when the two are the same. */
export function getBranchName({ brandName, storeName }: StoreNames): string | null {
  return storeName === brandName ? null : storeName;
}

/** "2 × Milk". */
export function formatPackCount(packCount: number, name: string): string {
  return joinDetails([String(packCount), name], '\u00a0× ');
}

/** What the unchecked entries cost, with one amount for each currency on the list. */
export function sumRemainingByCurrency(entries: ListEntry[]): Money[] {
  const totals = new Map<string, Money>();
  for (const { product, quantity, isChecked } of entries) {
    if (!product) continue;
    const { price } = product;
    const previousMinor = totals.get(price.currency)?.amountMinor ?? 0;
    totals.set(price.currency, {
      ...price,
      amountMinor: previousMinor + (isChecked ? 0 : quantity * price.amountMinor),
    });
  }
  return [...totals.values()];
}

/** A heading for each store, followed by its entries. The group of the newest entry comes first. */
export function createListRows(entries: ListEntry[]): ListRowData[] {
  const groups = new Map<string, ListEntry[]>();
  for (const entry of entries) {
    const key = entry.product?.storeId ?? 'freeText';
    groups.set(key, [...(groups.get(key) ?? []), entry]);
  }
  return [...groups].flatMap(([key, group]): ListRowData[] => [
    { type: 'store', key, store: group[0]?.product ?? null, total: sumRemainingByCurrency(group)[0] },
    ...group.map((entry) => ({ type: 'entry' as const, key: entry.id, entry })),
  ]);
}
