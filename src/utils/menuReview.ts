import type { Money } from './money';

export interface ReviewRow {
  id: string;
  name: string;
  description: string;
  categoryName: string;
  price: Money;
  /** The current price, if the store already has this item. */
  existingPrice: Money | null;
  isDoubtful: boolean;
  isIncluded: boolean;
}

export type RowEdit = Pick<ReviewRow, 'name' | 'description' | 'categoryName' | 'price'>;

export const REVIEW_FILTERS = ['all', 'doubtful', 'existing'] as const;

export type ReviewFilter = (typeof REVIEW_FILTERS)[number];

export function createReviewRows(items: Omit<ReviewRow, 'id' | 'isIncluded'>[]): ReviewRow[] {
  return items.map((item, index) => ({ ...item, id: String(index), isIncluded: true }));
}

export function filterRows(rows: ReviewRow[], filter: ReviewFilter): ReviewRow[] {
  if (filter === 'doubtful') return rows.filter((row) => row.isDoubtful);
  return filter === 'existing' ? rows.filter((row) => row.existingPrice) : rows;
}

export function toggleRow(rows: ReviewRow[], rowId: string): ReviewRow[] {
  return rows.map((row) => (row.id === rowId ? { ...row, isIncluded: !row.isIncluded } : row));
}

/** Moves each row behind the earlier rows of its category, so that a category has one heading. */
function groupByCategory(rows: ReviewRow[]): ReviewRow[] {
  const categoryNames = [...new Set(rows.map((row) => row.categoryName))];
  return categoryNames.flatMap((name) => rows.filter((row) => row.categoryName === name));
}

/** An edited row has been checked by a person. A renamed one no longer refers to the existing item. */
export function editRow(rows: ReviewRow[], rowId: string, edit: RowEdit): ReviewRow[] {
  const editedRows = rows.map((row) => {
    if (row.id !== rowId) return row;
    const existingPrice = edit.name.toLowerCase() === row.name.toLowerCase() ? row.existingPrice : null;
    return { ...row, ...edit, existingPrice, isDoubtful: false, isIncluded: true };
  });
  return groupByCategory(editedRows);
}

/** Rows are never removed, so the row count is an unused id. */
export function appendRow(rows: ReviewRow[], edit: RowEdit): ReviewRow[] {
  return groupByCategory([
    ...rows,
    { ...edit, id: String(rows.length), existingPrice: null, isDoubtful: false, isIncluded: true },
  ]);
}
