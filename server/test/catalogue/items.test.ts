import { describe, expect, it } from 'vitest';
import { DAY_MS } from '../../src/time.js';
import { readBody } from '../support/client.js';
import { addItems, createPartner, createStaff, createUser, uploadImage } from '../support/fixtures.js';
import { useTestServer } from '../support/server.js';
import { createCatalogue, createNumberedItems, MENU } from './support.js';

const server = useTestServer();

describe('reading a catalogue', () => {
  it('counts the items of each category and lists those without one last', async () => {
    const { owner, store } = await createCatalogue(server, [{ name: 'Gift card' }, ...MENU]);
    const { categories } = await readBody(owner.get(`/stores/${store.id}/catalogue`));
    expect(categories).toEqual([
      { name: 'Coffee', itemCount: 3 },
      { name: 'Pastries', itemCount: 1 },
      { name: '', itemCount: 1 },
    ]);
  });

  it('groups the items of a category', async () => {
    const { listNames } = await createCatalogue(server, MENU);
    expect(await listNames()).toEqual(['Espresso', 'Latte', 'Mocha', 'Croissant']);
  });

  it.each([
    ['Pastries', ['Croissant']],
    ['', ['Gift card']],
  ])('filters by the category "%s"', async (category, expectedNames) => {
    const { listNames } = await createCatalogue(server, [...MENU, { name: 'Gift card' }]);
    expect(await listNames({ category })).toEqual(expectedNames);
  });

  it.each([
    ['CREME', 'Crème brûlée'],
    ['  brul ', 'Crème brûlée'],
    ['قهوه', 'قهوة عربية'],
    ['ارز', 'الأَرز بالحليب'],
    ['奶茶', '珍珠奶茶大杯'],
    ['елка', 'Ёлка'],
  ])('finds "%s" in "%s"', async (query, name) => {
    const { listNames } = await createCatalogue(server, [...MENU, { name }]);
    expect(await listNames({ query })).toEqual([name]);
  });

  it('pages through 5,000 items without a gap or a repeat', async () => {
    const items = createNumberedItems(5000);
    const { owner, itemsPath } = await createCatalogue(server, items);
    const names = [];
    let cursor;
    do {
      const page = await readBody(owner.get(itemsPath).query({ cursor }));
      names.push(...page.items.map((item) => item.name));
      cursor = page.nextCursor;
    } while (cursor);
    expect(names).toEqual(items.map((item) => item.name));
  });

  it('refuses a removed store', async () => {
    const { store, itemsPath } = await createCatalogue(server, MENU);
    await server.query('UPDATE stores SET closed_at = now() WHERE id = $1', [store.id]);
    const response = await (await createUser(server)).get(itemsPath);
    expect(response.body.code).toBe('store_closed');
  });
});

describe('adding an item', () => {
  it('shows it to a buyer, priced in the currency of the store', async () => {
    const { owner, itemsPath } = await createCatalogue(server, []);
    const imageUrl = await uploadImage(owner);
    await readBody(owner.post(itemsPath, { name: ' Latte ', priceMinor: 4500, imageUrl }));
    const { items } = await readBody((await createUser(server)).get(itemsPath));
    expect(items).toMatchObject([
      { name: 'Latte', imageUrl, price: { amountMinor: 4500, currency: 'TND', exponent: 3 } },
    ]);
  });

  it('reuses the spelling of an existing category', async () => {
    const { owner, itemsPath } = await createCatalogue(server, MENU);
    const item = await readBody(
      owner.post(itemsPath, { name: 'Cortado', priceMinor: 1, categoryName: 'COFFEE' }),
    );
    expect(item.categoryName).toBe('Coffee');
  });

  it('refuses a name that its category already has', async () => {
    const { owner, itemsPath } = await createCatalogue(server, MENU);
    const response = await owner.post(itemsPath, { name: 'LATTÉ', priceMinor: 1, categoryName: 'coffee' });
    expect(response.body.errors).toEqual([{ field: 'name', code: 'duplicate' }]);
  });

  it('accepts one of several concurrent items when one slot is left', async () => {
    const { owner, itemsPath } = await createCatalogue(server, createNumberedItems(4999));
    const responses = await Promise.all(
      ['A', 'B', 'C'].map((name) => owner.post(itemsPath, { name, priceMinor: 1 })),
    );
    const refusal = { code: 'catalogue_full', limit: 5000 };
    expect(responses.filter(({ ok }) => !ok).map(({ body }) => body)).toMatchObject([refusal, refusal]);
  });

  it.each([
    ['4 006381 333931', '4006381333931'],
    ['٤٠٠٦٣٨١٣٣٣٩٣١', '4006381333931'],
    ['0-36000-29145-2', '0036000291452'],
    ['00036000291452', '0036000291452'],
    ['9638 5074', '96385074'],
  ])('stores the barcode "%s" as %s', async (barcode, expectedBarcode) => {
    const { owner, itemsPath } = await createCatalogue(server, []);
    const item = await readBody(owner.post(itemsPath, { name: 'Pen', priceMinor: 1, barcode }));
    expect(item.barcode).toBe(expectedBarcode);
  });

  it.each([
    ['barcode', '4006381333932'],
    ['barcode', '12345'],
    ['imageUrl', '/media/00000000-0000-0000-0000-000000000000.webp'],
  ])('refuses the %s %s', async (field, value) => {
    const { owner, itemsPath } = await createCatalogue(server, []);
    const response = await owner.post(itemsPath, { name: 'Pen', priceMinor: 1, [field]: value });
    expect(response.body.errors).toEqual([{ field, code: 'invalid' }]);
  });

  it('is forbidden to staff', async () => {
    const { store, itemsPath } = await createCatalogue(server, []);
    const staff = await createStaff(server, store.id);
    expect((await staff.post(itemsPath, { name: 'Pen', priceMinor: 1 })).status).toBe(403);
  });
});

describe('changing an item', () => {
  it('keeps the other fields and the price date when it is marked sold out', async () => {
    const { owner, getItemPath } = await createCatalogue(server, MENU);
    const path = await getItemPath('Latte');
    const item = await readBody(owner.get(path));
    server.clock.advanceBy(DAY_MS);
    const changes = { isSoldOut: true, priceMinor: item.price.amountMinor };
    expect(await readBody(owner.patch(path, changes))).toEqual({ ...item, isSoldOut: true });
  });

  it('dates a new price', async () => {
    const { owner, getItemPath } = await createCatalogue(server, MENU);
    server.clock.advanceBy(DAY_MS);
    const item = await readBody(owner.patch(await getItemPath('Latte'), { priceMinor: 5000 }));
    expect(item.priceUpdatedAt).toBe(server.clock.getNow().toISOString());
  });

  it('makes a new name searchable', async () => {
    const { owner, getItemPath, listNames } = await createCatalogue(server, MENU);
    await readBody(owner.patch(await getItemPath('Latte'), { name: 'Flat white' }));
    expect(await listNames({ query: 'white' })).toEqual(['Flat white']);
  });

  it('appends it to its new category', async () => {
    const { owner, getItemPath, listNames } = await createCatalogue(server, MENU);
    await readBody(owner.patch(await getItemPath('Espresso'), { categoryName: 'Pastries' }));
    expect(await listNames()).toEqual(['Latte', 'Mocha', 'Croissant', 'Espresso']);
  });

  it('removes it', async () => {
    const { owner, getItemPath, listNames } = await createCatalogue(server, MENU);
    await readBody(owner.delete(await getItemPath('Latte')));
    expect(await listNames()).toEqual(['Espresso', 'Mocha', 'Croissant']);
  });

  it('does not reach the item of another store', async () => {
    const other = await createPartner(server);
    await addItems(server, other.store.id, MENU);
    const { items } = await readBody(other.owner.get(`/stores/${other.store.id}/items`));
    const { owner, itemsPath } = await createCatalogue(server, []);
    expect((await owner.patch(`${itemsPath}/${items[0].id}`, { priceMinor: 1 })).status).toBe(404);
  });
});

describe('reordering', () => {
  it.each([
    ['Mocha', 0, ['Mocha', 'Espresso', 'Latte', 'Croissant']],
    ['Espresso', 1, ['Latte', 'Espresso', 'Mocha', 'Croissant']],
    ['Espresso', 99, ['Latte', 'Mocha', 'Espresso', 'Croissant']],
  ])('moves %s to index %i of its category', async (name, index, expectedNames) => {
    const { owner, getItemPath, listNames } = await createCatalogue(server, MENU);
    await readBody(owner.put(`${await getItemPath(name)}/position`, { index }));
    expect(await listNames()).toEqual(expectedNames);
  });

  it('moves a category with its items', async () => {
    const { owner, store, listNames } = await createCatalogue(server, MENU);
    await readBody(
      owner.put(`/stores/${store.id}/catalogue/category-position`, { name: 'Pastries', index: 0 }),
    );
    expect(await listNames()).toEqual(['Croissant', 'Espresso', 'Latte', 'Mocha']);
  });
});

describe('renaming a category', () => {
  async function renameCoffee(newName) {
    const { owner, store, listNames } = await createCatalogue(server, MENU);
    const response = await owner.put(`/stores/${store.id}/catalogue/category-name`, {
      name: 'Coffee',
      newName,
    });
    return { response, listNames };
  }

  it('keeps its items in order and finds them by the new name', async () => {
    const { response, listNames } = await renameCoffee(' Hot drinks ');
    expect(response.body).toEqual({ name: 'Hot drinks' });
    expect(await listNames({ query: 'drinks' })).toEqual(['Espresso', 'Latte', 'Mocha']);
  });

  it('accepts another spelling of its own name', async () => {
    const { listNames } = await renameCoffee('COFFEE');
    expect(await listNames({ category: 'COFFEE' })).toHaveLength(3);
  });

  it('refuses the name of another category', async () => {
    const { response } = await renameCoffee('pastries');
    expect(response.body.errors).toEqual([{ field: 'newName', code: 'duplicate' }]);
  });
});
