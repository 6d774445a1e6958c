import { expect, test } from 'vitest';
import { readBody } from '../support/client.js';
import { createUser } from '../support/fixtures.js';
import { useTestServer } from '../support/server.js';
import { createAddEdit, createRemoveEdit, createShop, createUpdateEdit, sendEdits } from './support.js';

const server = useTestServer();

const getItems = async (buyer) => (await readBody(buyer.get('/list'))).items;

async function createListedProduct() {
  const shop = await createShop(server, 'Café Jasmin', [{ name: 'Cappuccino', priceMinor: 6000 }]);
  const buyer = await createUser(server);
  const addEdit = createAddEdit({ catalogueItemId: shop.itemIds[0], quantity: 2 });
  await sendEdits(buyer, addEdit);
  return { shop, buyer, addEdit };
}

async function createBuyerWithEntries(entryCount) {
  const buyer = await createUser(server);
  await server.query(
    `INSERT INTO list_items SELECT $1, gen_random_uuid(), NULL, 'Item ' || n, 1, false, now() FROM generate_series(1, $2) AS n`,
    [buyer.id, entryCount],
  );
  return buyer;
}

test('a catalogue entry carries the current name, price and store', async () => {
  const { buyer } = await createListedProduct();
  expect(await getItems(buyer)).toMatchObject([
    {
      name: 'Cappuccino',
      product: { brandName: 'Café Jasmin', price: { amountMinor: 6000, currency: 'TND' } },
    },
  ]);
});

test('the edits of a batch apply in order', async () => {
  const addEdit = createAddEdit();
  const { items } = await sendEdits(
    await createUser(server),
    addEdit,
    createUpdateEdit(addEdit, { quantity: 3 }),
    createUpdateEdit(addEdit, { isChecked: true }),
  );
  expect(items).toMatchObject([{ name: 'Milk', quantity: 3, isChecked: true, product: null }]);
});

test('a batch sent eight times at once adds one entry', async () => {
  const buyer = await createUser(server);
  const addEdit = createAddEdit();
  await Promise.all(Array.from({ length: 8 }, () => sendEdits(buyer, addEdit)));
  expect(await getItems(buyer)).toHaveLength(1);
});

test('a repeated edit does not overwrite a later one', async () => {
  const { buyer, addEdit } = await createListedProduct();
  const firstEdit = createUpdateEdit(addEdit, { quantity: 5 });
  await sendEdits(buyer, firstEdit, createUpdateEdit(addEdit, { quantity: 7 }));
  expect((await sendEdits(buyer, firstEdit)).items).toMatchObject([{ quantity: 7 }]);
});

test('a repeated add does not restore a removed entry', async () => {
  const { buyer, addEdit } = await createListedProduct();
  await sendEdits(buyer, createRemoveEdit(addEdit));
  expect((await sendEdits(buyer, addEdit)).items).toEqual([]);
});

test('a new add with the same entry id undoes a removal', async () => {
  const { buyer, addEdit } = await createListedProduct();
  const { items } = await sendEdits(
    buyer,
    createRemoveEdit(addEdit),
    createAddEdit({ itemId: addEdit.itemId }),
  );
  expect(items).toMatchObject([{ id: addEdit.itemId }]);
});

test('concurrent adds stop at 500 entries', async () => {
  const buyer = await createBuyerWithEntries(498);
  await Promise.all(Array.from({ length: 6 }, () => sendEdits(buyer, createAddEdit())));
  expect(await getItems(buyer)).toHaveLength(500);
});

test('a refusal names the limit, also when the edit is repeated', async () => {
  const buyer = await createBuyerWithEntries(500);
  const addEdit = createAddEdit();
  const expectedRefusals = [{ editId: addEdit.id, code: 'list_full', limit: 500 }];
  expect((await sendEdits(buyer, addEdit)).refusals).toEqual(expectedRefusals);
  expect((await sendEdits(buyer, addEdit)).refusals).toEqual(expectedRefusals);
});

test('an entry stays as free text when its catalogue item is deleted', async () => {
  const { buyer, shop } = await createListedProduct();
  await readBody(shop.owner.delete(`/stores/${shop.store.id}/items/${shop.itemIds[0]}`));
  expect(await getItems(buyer)).toMatchObject([{ name: 'Cappuccino', quantity: 2, product: null }]);
});

test('an entry stays as free text when its store is closed', async () => {
  const { buyer, shop } = await createListedProduct();
  await server.query('UPDATE stores SET closed_at = now() WHERE id = $1', [shop.store.id]);
  expect(await getItems(buyer)).toMatchObject([{ name: 'Cappuccino', product: null }]);
});

test('adding an item that was deleted meanwhile adds free text', async () => {
  const addEdit = createAddEdit({ catalogueItemId: crypto.randomUUID() });
  const { items } = await sendEdits(await createUser(server), addEdit);
  expect(items).toMatchObject([{ name: 'Milk', product: null }]);
});

test('switching to a deleted item is refused and keeps the entry', async () => {
  const { buyer, addEdit } = await createListedProduct();
  const switchEdit = createUpdateEdit(addEdit, { catalogueItemId: crypto.randomUUID(), quantity: 9 });
  expect(await sendEdits(buyer, switchEdit)).toMatchObject({
    items: [{ quantity: 2, product: { brandName: 'Café Jasmin' } }],
    refusals: [{ code: 'list_product_unavailable' }],
  });
});

test("edits do not reach another user's entry", async () => {
  const { buyer, addEdit } = await createListedProduct();
  await sendEdits(
    await createUser(server),
    createUpdateEdit(addEdit, { quantity: 9 }),
    createRemoveEdit(addEdit),
  );
  expect(await getItems(buyer)).toMatchObject([{ quantity: 2 }]);
});

test('a validation error names the invalid edit', async () => {
  const buyer = await createUser(server);
  const { body } = await buyer.post('/list', { edits: [createAddEdit(), createAddEdit({ quantity: 100 })] });
  expect(body.errors).toEqual([{ field: 'edits.1.quantity', code: 'too_large', limit: 99 }]);
});

test('deleting the account deletes the entries and the edit log', async () => {
  const { buyer } = await createListedProduct();
  await readBody(buyer.delete('/me'));
  const rows = await server.query(
    'SELECT id FROM list_items WHERE user_id = $1 UNION ALL SELECT id FROM list_edits WHERE user_id = $1',
    [buyer.id],
  );
  expect(rows).toEqual([]);
});
