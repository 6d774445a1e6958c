import { describe, expect, it } from 'vitest';
import { upsertCatalogueItems } from '../../src/catalogue/save-items.js';
import { runInTransaction } from '../../src/database/query.js';
import { readBody } from '../support/client.js';
import { addItems, addStore } from '../support/fixtures.js';
import { useTestServer } from '../support/server.js';
import { createCatalogue, createNumberedItems, MENU } from './support.js';

const server = useTestServer();

function upsertItems({ store }, items) {
  const completeItems = items.map((item) => ({
    description: '',
    categoryName: '',
    priceMinor: 9000,
    ...item,
  }));
  return runInTransaction(server.context.pool, (transaction) =>
    upsertCatalogueItems(transaction, store.id, completeItems, server.clock.getNow()),
  );
}

function copyFrom({ owner, store }, source, options = {}) {
  return owner.post(`/stores/${store.id}/catalogue/copies`, { sourceStoreId: source.id, ...options });
}

async function addSourceStore(catalogue, storeFields = {}) {
  const source = await addStore(server, catalogue, storeFields);
  await addItems(server, source.id, MENU);
  return source;
}

describe('upsertCatalogueItems', () => {
  it('updates only the price of a name that differs in case, accents and spacing', async () => {
    const storedItem = { name: 'Café crème', description: 'With milk', categoryName: 'Coffee' };
    const catalogue = await createCatalogue(server, [storedItem]);
    await upsertItems(catalogue, [{ name: 'CAFE  CREME', categoryName: 'Drinks' }]);
    expect(await catalogue.listItems()).toMatchObject([{ ...storedItem, price: { amountMinor: 9000 } }]);
  });

  it('keeps one name in two categories apart', async () => {
    const catalogue = await createCatalogue(server, [{ name: 'Chicken', categoryName: 'Salads' }]);
    await upsertItems(catalogue, [
      { name: 'Chicken', categoryName: 'Sandwiches', priceMinor: 1 },
      { name: 'Chicken', categoryName: 'Salads', priceMinor: 2 },
    ]);
    expect(await catalogue.listItems()).toMatchObject([
      { categoryName: 'Salads', price: { amountMinor: 2 } },
      { categoryName: 'Sandwiches', price: { amountMinor: 1 } },
    ]);
  });

  it('saves a repeated item once', async () => {
    const catalogue = await createCatalogue(server, []);
    const counts = await upsertItems(catalogue, [{ name: 'Tea' }, { name: 'tea' }]);
    expect(counts).toEqual({ createdCount: 1, updatedCount: 0 });
  });

  it('counts only new items against the limit', async () => {
    const catalogue = await createCatalogue(server, createNumberedItems(5000));
    expect(await upsertItems(catalogue, [{ name: 'Item 1' }])).toEqual({ createdCount: 0, updatedCount: 1 });
    await expect(upsertItems(catalogue, [{ name: 'Tea' }])).rejects.toMatchObject({
      problem: { code: 'catalogue_full', limit: 5000 },
    });
  });
});

describe('copying a catalogue', () => {
  it('keeps the order and creates no duplicates when repeated', async () => {
    const catalogue = await createCatalogue(server, []);
    const source = await addSourceStore(catalogue);
    await readBody(copyFrom(catalogue, source));
    await readBody(copyFrom(catalogue, source));
    expect(await catalogue.listNames()).toEqual(['Espresso', 'Latte', 'Mocha', 'Croissant']);
  });

  it.each([
    [false, 7000],
    [true, 4500],
  ])('with updatesExistingItems %s leaves the price %i', async (updatesExistingItems, expectedPrice) => {
    const catalogue = await createCatalogue(server, [{ name: 'Latte', priceMinor: 7000 }]);
    await readBody(copyFrom(catalogue, await addSourceStore(catalogue), { updatesExistingItems }));
    expect(await catalogue.listItems({ query: 'Latte' })).toMatchObject([
      { price: { amountMinor: expectedPrice } },
    ]);
  });

  it('refuses another currency', async () => {
    const catalogue = await createCatalogue(server, []);
    const response = await copyFrom(catalogue, await addSourceStore(catalogue, { country: 'FR' }));
    expect(response.body.code).toBe('catalogue_currency_mismatch');
  });

  it('refuses the store of another brand', async () => {
    const other = await createCatalogue(server, MENU);
    expect((await copyFrom(await createCatalogue(server, []), other.store)).status).toBe(403);
  });
});
