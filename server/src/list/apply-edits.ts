import type pg from 'pg';
import { runInTransaction, type Database } from '../database/query.js';
import { addMilliseconds, DAY_MS } from '../time.js';
import {
  deleteListItem,
  insertListItem,
  lockList,
  saveEditOutcomes,
  selectEditOutcomes,
  selectListItems,
  updateListItem,
} from './queries.js';
import { MAX_LIST_ITEM_COUNT, type ListEdit, type RefusalCode } from './schemas.js';

const EDIT_RETENTION_MS = 30 * DAY_MS;

/** Updating or removing an entry that another device has removed changes nothing and is not a refusal. */
async function applyEdit(transaction: Database, userId: string, edit: ListEdit): Promise<RefusalCode | null> {
  switch (edit.type) {
    case 'add':
      return (await insertListItem(transaction, userId, edit)) ? null : 'list_full';
    case 'update':
      return (await updateListItem(transaction, userId, edit)) ? null : 'list_product_unavailable';
    case 'remove':
      await deleteListItem(transaction, userId, edit.itemId);
      return null;
  }
}

/** Applies, in order, the edits that were not received before. A refused edit does not stop the following ones. */
export function applyListEdits(pool: pg.Pool, userId: string, edits: ListEdit[], now: Date) {
  return runInTransaction(pool, async (transaction) => {
    await lockList(transaction, userId);
    const editIds = edits.map((edit) => edit.id);
    const outcomes = await selectEditOutcomes(transaction, userId, editIds);
    for (const edit of edits) {
      if (!outcomes.has(edit.id)) outcomes.set(edit.id, await applyEdit(transaction, userId, edit));
    }
    const retentionCutoff = addMilliseconds(now, -EDIT_RETENTION_MS);
    await saveEditOutcomes(transaction, userId, outcomes, { now, retentionCutoff });

    const refusals = [...outcomes].flatMap(([editId, code]) =>
      code ? [{ editId, code, limit: code === 'list_full' ? MAX_LIST_ITEM_COUNT : undefined }] : [],
    );
    return { items: await selectListItems(transaction, userId), refusals };
  });
}
