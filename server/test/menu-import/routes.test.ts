import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, expect, test, vi } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../../src/time.js';
import {
  CAFE_ITEMS,
  CAFE_ROWS,
  createEncryptedPdf,
  drawPdf,
  drawPhoto,
} from '../menu-extraction/drawn-menus.js';
import { readBody } from '../support/client.js';
import { addItems, addStore, createPartner, createStaff } from '../support/fixtures.js';
import { useTestServer } from '../support/server.js';

// The child process runs TypeScript source.
vi.stubEnv('NODE_OPTIONS', '--import tsx');
const server = useTestServer();
const PARIS_STORE = { country: 'FR', lat: 48.85, lng: 2.35 };

function startImport({ owner, store }, { files = [], url = '' }) {
  const request = owner.post(`/ai/extract?storeId=${store.id}&language=en`).field('url', url);
  for (const file of files) request.attach('file', file, 'menu');
  return request;
}

async function runImport(partner, source) {
  const { id } = await readBody(startImport(partner, source));
  await server.runJob('extract_menu', { importId: id });
  return readBody(partner.owner.get(`/ai/extract/${id}`));
}

function saveItems({ owner, brand, store }, items, storeIds = [store.id]) {
  return owner.post(`/brands/${brand.id}/imported-items`, { storeIds, currency: 'TND', items });
}

function listItems(store) {
  return server.query(
    'SELECT name, price_minor FROM catalogue_items WHERE store_id = $1 ORDER BY sort_index',
    [store.id],
  );
}

describe('extraction', () => {
  test('reads a photo in the currency of the store', async () => {
    const { items } = await runImport(await createPartner(server, { store: PARIS_STORE }), {
      files: [drawPhoto(CAFE_ROWS)],
    });
    expect(items.map(({ name, price }) => [name, price.amountMinor, price.currency])).toEqual(
      CAFE_ITEMS.map((item) => [...item, 'EUR']),
    );
  });

  test('flags an item that the store already has', async () => {
    const partner = await createPartner(server);
    await addItems(server, partner.store.id, [{ name: 'TOMATO SOUP', priceMinor: 5000 }]);
    const { items } = await runImport(partner, { files: [drawPdf(CAFE_ROWS)] });
    expect(items.slice(0, 2).map((item) => item.existingPrice?.amountMinor)).toEqual([5000, undefined]);
  });

  test('reports the cause of a failure and removes the upload', async () => {
    const menuImport = await runImport(await createPartner(server), { files: [createEncryptedPdf()] });
    expect(menuImport).toMatchObject({ status: 'failed', failureCode: 'pdf_password_protected' });
    expect(await readdir(join(server.context.config.MEDIA_DIRECTORY, 'incoming'))).not.toContain(
      `import-${menuImport.id}`,
    );
  });

  test('does not fetch a private address', async () => {
    const menuImport = await runImport(await createPartner(server), { url: `${server.baseUrl}/health` });
    expect(menuImport.failureCode).toBe('page_not_public');
  });

  test.each([
    ['no source', {}, 'validation_failed'],
    ['another protocol', { url: 'ftp://127.0.0.1/menu' }, 'validation_failed'],
    ['a text file', { files: [Buffer.from('Tea 2.50')] }, 'file_type_unsupported'],
    ['two PDFs', { files: [createEncryptedPdf(), createEncryptedPdf()] }, 'file_type_unsupported'],
    ['eleven photos', { files: Array(11).fill(drawPhoto([])) }, 'malformed_request'],
    ['a photo over 15 MB', { files: [Buffer.concat([drawPhoto([])], 16 * 1024 * 1024)] }, 'file_too_large'],
  ])('refuses %s', async (_label, source, code) => {
    expect((await startImport(await createPartner(server), source)).body.code).toBe(code);
  });

  test('refuses staff', async () => {
    const { store } = await createPartner(server);
    await startImport({ owner: await createStaff(server, store.id), store }, { url: server.baseUrl }).expect(
      403,
    );
  });

  test('hides an import from other users', async () => {
    const { id } = await readBody(startImport(await createPartner(server), { url: server.baseUrl }));
    const { owner: otherOwner } = await createPartner(server);
    await otherOwner.get(`/ai/extract/${id}`).expect(404);
  });

  test('stores no result for a cancelled import', async () => {
    const partner = await createPartner(server);
    const { id } = await readBody(startImport(partner, { files: [drawPhoto(CAFE_ROWS)] }));
    await Promise.all([
      server.runJob('extract_menu', { importId: id }),
      partner.owner.delete(`/ai/extract/${id}`),
    ]);
    await partner.owner.get(`/ai/extract/${id}`).expect(404);
  });

  test('reports an import that no worker takes as interrupted', async () => {
    const partner = await createPartner(server);
    const { id } = await readBody(startImport(partner, { url: server.baseUrl }));
    server.clock.advanceBy(11 * MINUTE_MS);
    expect((await partner.owner.get(`/ai/extract/${id}`)).body.failureCode).toBe('interrupted');
  });

  test('deletes imports after a day', async () => {
    await startImport(await createPartner(server), { url: server.baseUrl });
    server.clock.advanceBy(DAY_MS + MINUTE_MS);
    await server.runJob('delete_old_menu_imports');
    expect(await server.query('SELECT FROM menu_imports')).toEqual([]);
  });
});

describe('saving', () => {
  const tea = { name: 'Thé', priceMinor: 2500 };

  test('adds the items to each chosen store', async () => {
    const partner = await createPartner(server);
    const secondStore = await addStore(server, partner);
    await saveItems(partner, [tea], [partner.store.id, secondStore.id]).expect(200, {
      createdCount: 2,
      updatedCount: 0,
    });
    expect(await listItems(secondStore)).toEqual([{ name: 'Thé', price_minor: 2500 }]);
  });

  test('updates the price of an existing item', async () => {
    const partner = await createPartner(server);
    await saveItems(partner, [tea]);
    await saveItems(partner, [{ name: 'THE', priceMinor: 2800 }]);
    expect(await listItems(partner.store)).toEqual([{ name: 'Thé', price_minor: 2800 }]);
  });

  test('adds an item once when two saves run at once', async () => {
    const partner = await createPartner(server);
    await Promise.all([saveItems(partner, [tea]), saveItems(partner, [tea])]);
    expect(await listItems(partner.store)).toHaveLength(1);
  });

  test('saves nothing when one store is full', async () => {
    const partner = await createPartner(server);
    const [firstStore, lastStore] = [partner.store, await addStore(server, partner)].sort((first, second) =>
      first.id < second.id ? -1 : 1,
    );
    await addItems(
      server,
      lastStore.id,
      Array.from({ length: 5000 }, (_, index) => ({ name: `Item ${index}` })),
    );
    expect((await saveItems(partner, [tea], [firstStore.id, lastStore.id])).body.code).toBe('catalogue_full');
    expect(await listItems(firstStore)).toEqual([]);
  });

  test('refuses a store of another brand', async () => {
    const { store } = await createPartner(server);
    expect((await saveItems(await createPartner(server), [tea], [store.id])).body.errors).toEqual([
      { field: 'storeIds', code: 'invalid' },
    ]);
  });

  test('refuses a store with another currency', async () => {
    const partner = await createPartner(server, { store: PARIS_STORE });
    expect((await saveItems(partner, [tea])).body.errors).toEqual([{ field: 'storeIds', code: 'invalid' }]);
  });

  test('accepts a body above the usual 256 KB', async () => {
    const items = Array.from({ length: 1000 }, (_, index) => ({
      name: `Item ${index}`,
      description: 'x'.repeat(400),
      priceMinor: 100,
    }));
    await saveItems(await createPartner(server), items).expect(200);
  });
});

test('a save with too many items names the limit without validating them', async () => {
  const { body } = await saveItems(await createPartner(server), Array(100_000).fill({}));

  expect(body.errors).toEqual([{ field: 'items', code: 'too_large', limit: 5000 }]);
});
