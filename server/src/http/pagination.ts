import { z } from 'zod';
import { createValidationError, parseInput } from './validation.js';

export const MAX_PAGE_SIZE = 50;

export function createPageQuerySchema(defaultPageSize = MAX_PAGE_SIZE) {
  return z.object({
    cursor: z.string().max(500).optional(),
    limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(defaultPageSize),
  });
}

export function createPageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** Returns the sort key of the last row of the previous page, or null on the first page. */
export function decodeCursor<Key>(keySchema: z.ZodType<Key>, cursor: string | undefined): Key | null {
  if (!cursor) return null;
  try {
    return parseInput(keySchema, JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw createValidationError([{ field: 'cursor', code: 'invalid' }]);
  }
}

/** Builds a page from a query that was limited to `limit + 1` rows. The extra row shows that a next page exists. */
export function createPage<Row>(rows: Row[], limit: number, getSortKey: (row: Row) => unknown) {
  const items = rows.slice(0, limit);
  const lastItem = rows.length > limit ? items.at(-1) : undefined;
  const nextCursor = lastItem
    ? Buffer.from(JSON.stringify(getSortKey(lastItem))).toString('base64url')
    : null;
  return { items, nextCursor };
}

/** The sort key of a list that is ordered by an instant and then by id. */
export const InstantCursorSchema = z.tuple([z.iso.datetime({ precision: 3 }).regex(/^2/), z.guid()]);
