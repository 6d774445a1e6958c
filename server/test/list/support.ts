import { randomUUID } from 'node:crypto';
import { readBody } from '../support/client.js';
import { addItems, createPartner } from '../support/fixtures.js';

export function createAddEdit(fields = {}) {
  const defaults = { name: 'Milk', quantity: 1, isChecked: false, addedAt: '2027-03-01T09:00:00Z' };
  return { id: randomUUID(), type: 'add', itemId: randomUUID(), ...defaults, ...fields };
}

export function createUpdateEdit({ itemId }, changes) {
  return { id: randomUUID(), type: 'update', itemId, ...changes };
}

export function createRemoveEdit({ itemId }) {
  return { id: randomUUID(), type: 'remove', itemId };
}

export function sendEdits(buyer, ...edits) {
  return readBody(buyer.post('/list', { edits }));
}

/** Returns a partner named `name` whose store sells `items`, with the items' ids in `itemIds`. */
export async function createShop(server, name, items, store = {}) {
  const partner = await createPartner(server, { name, store });
  await addItems(server, partner.store.id, items);
  const rows = await server.query('SELECT id FROM catalogue_items WHERE store_id = $1 ORDER BY sort_index', [
    partner.store.id,
  ]);
  return { ...partner, itemIds: rows.map((row) => row.id) };
}
