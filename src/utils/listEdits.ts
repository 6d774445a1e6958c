import type { Schemas } from '../services/api';

export type ListItem = Schemas['ListItem'];
export type ListProduct = Schemas['ListProduct'];

export type ListItemChanges = Partial<Pick<ListItem, 'name' | 'quantity' | 'isChecked'>> & {
  product?: ListProduct;
};

/** A change that the server has not acknowledged. `item` is the entry as it was when the change was made. */
export type PendingEdit = { id: string; item: ListItem } & (
  { type: 'add' | 'remove' } | { type: 'update'; changes: ListItemChanges }
);

export interface ListEntry extends ListItem {
  isPending: boolean;
}

/** The list as the server will hold it after `edits`, newest first. `items` may already include some of them. */
export function applyPendingEdits(items: ListItem[], edits: PendingEdit[]): ListEntry[] {
  const entries = new Map(items.map((item) => [item.id, { ...item, isPending: false }]));
  for (const edit of edits) {
    const entry = entries.get(edit.item.id);
    if (edit.type === 'remove') entries.delete(edit.item.id);
    if (edit.type === 'add') entries.set(edit.item.id, { ...edit.item, isPending: true });
    if (edit.type === 'update' && entry)
      entries.set(entry.id, { ...entry, ...edit.changes, isPending: true });
  }
  return [...entries.values()].sort(
    (first, second) =>
      Date.parse(second.addedAt) - Date.parse(first.addedAt) || (first.id < second.id ? -1 : 1),
  );
}

export function createEditRequest(edit: PendingEdit): Schemas['ListEdit'] {
  const ids = { id: edit.id, itemId: edit.item.id };
  switch (edit.type) {
    case 'add': {
      const { name, quantity, isChecked, addedAt, product } = edit.item;
      const catalogueItemId = product?.catalogueItemId;
      return { ...ids, type: 'add', name, quantity, isChecked, addedAt, catalogueItemId };
    }
    case 'update': {
      const { product, ...changes } = edit.changes;
      return { ...ids, type: 'update', ...changes, catalogueItemId: product?.catalogueItemId };
    }
    case 'remove':
      return { ...ids, type: 'remove' };
  }
}
