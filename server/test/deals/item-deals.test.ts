import { describe, expect, test } from 'vitest';
import { DAY_MS } from '../../src/time.js';
import { readBody } from '../support/client.js';
import { addStore, addItems, createUser } from '../support/fixtures.js';
import { useTestServer } from '../support/server.js';
import { createArea } from './support.js';

const server = useTestServer();

const getTotals = (deals) => deals.map((deal) => [deal.product.brandName, deal.total.amountMinor]);

describe('matching', () => {
  test('ranks misspelt free text by price, with savings against the highest', async () => {
    const area = await createArea(server);
    await area.addShop('Phare', { Cappuccino: 6800 });
    await area.addShop('Blé', { CAPPUCCINO: 5200, 'Iced cappuccino': 100 });
    expect(await area.getDeals({ name: 'cappucino' })).toMatchObject([
      {
        total: { amountMinor: 5200 },
        savings: { amountMinor: 1600 },
        priceUpdatedAt: '2027-03-01T10:00:00.000Z',
      },
      { total: { amountMinor: 6800 }, savings: { amountMinor: 0 } },
    ]);
  });

  test('matches a barcode whatever the name and the zero padding', async () => {
    const area = await createArea(server);
    const shop = await area.addShop('A', { Cola: { priceMinor: 900, barcode: '036000291452' } });
    await area.addShop('B', { 'مشروب غازي': { priceMinor: 800, barcode: '0036000291452' } });
    expect(getTotals(await area.getDeals({ catalogueItemId: shop.itemIds[0] }))).toEqual([
      ['B', 800],
      ['A', 900],
    ]);
  });

  test('leaves out stores beyond 50 km, other currencies and sold-out items', async () => {
    const area = await createArea(server);
    await area.addShop('Near', { Milk: 1400 });
    await area.addShop('Edge', { Milk: 1500 }, { distanceKm: 49 });
    await area.addShop('Far', { Milk: 1 }, { distanceKm: 51 });
    await area.addShop('Euro', { Milk: 1 }, { distanceKm: 1, country: 'FR' });
    await area.addShop('Empty', { Milk: { priceMinor: 1, isSoldOut: true } });
    expect(getTotals(await area.getDeals({ name: 'Milk' }))).toEqual([
      ['Near', 1400],
      ['Edge', 1500],
    ]);
  });

  test('compares pack sizes by unit price', async () => {
    const area = await createArea(server);
    await area.addShop('Small', { 'Milk 500 ml': 900 });
    await area.addShop('Large', { 'Milk 2 L': 3000 });
    expect(await area.getDeals({ name: 'Milk 1L' })).toMatchObject([
      {
        name: 'Milk 2 L',
        packCount: 1,
        unitPrice: { price: { amountMinor: 1500 } },
        savings: { amountMinor: 300 },
      },
      { name: 'Milk 500 ml', packCount: 2, total: { amountMinor: 1800 } },
    ]);
  });

  test('prices two 12-packs at 13.99 as 27.98', async () => {
    const area = await createArea(server);
    await area.addShop('A', { 'Cola 12-pack': 1399 }, { country: 'US' });
    expect(getTotals(await area.getDeals({ name: 'Cola 12-pack', quantity: 2 }))).toEqual([['A', 2798]]);
  });

  test("searches around the entry's store when there is no position", async () => {
    const area = await createArea(server);
    const shop = await area.addShop('A', { Milk: 1400 });
    const itemId = await area.addEntry({ catalogueItemId: shop.itemIds[0] });
    expect((await readBody(area.buyer.get(`/list/${itemId}/deals`))).deals).toMatchObject([
      { distanceMeters: null },
    ]);
  });

  test("does not find another user's entry", async () => {
    const itemId = await (await createArea(server)).addEntry({});
    const { body } = await (await createUser(server)).get(`/list/${itemId}/deals`);
    expect(body.code).toBe('list_item_not_found');
  });
});

describe('coupons', () => {
  const cappuccino = { Cappuccino: { priceMinor: 6000, categoryName: 'Coffee' } };

  test.each([
    ['a whole-order percent covers every unit', { type: 'percent', percent: 25 }, 9000],
    ['an item percent covers one unit', { type: 'percent', percent: 25, itemName: 'cappucino' }, 10_500],
    ['a category qualifies', { type: 'percent', percent: 25, itemName: 'Any coffee' }, 10_500],
    ['a free item covers one unit', { type: 'freeItem', itemName: 'Cappuccino' }, 6000],
    ['another item does not qualify', { type: 'freeItem', itemName: 'Espresso' }, 12_000],
    [
      'the quantity can reach a minimum spend',
      { type: 'amount', amountMinor: 2000, minimumSpendMinor: 12_000 },
      10_000,
    ],
    [
      'a minimum spend can be missed',
      { type: 'amount', amountMinor: 2000, minimumSpendMinor: 12_001 },
      12_000,
    ],
    ['a perk changes no price', { type: 'perk', description: 'Terrace table' }, 12_000],
  ])('%s', async (_name, reward, expectedTotal) => {
    const area = await createArea(server);
    await area.winCoupon(await area.addShop('A', cappuccino), reward);
    expect(getTotals(await area.getDeals({ name: 'Cappuccino', quantity: 2 }))).toEqual([
      ['A', expectedTotal],
    ]);
  });

  test('only the best coupon applies', async () => {
    const area = await createArea(server);
    const shop = await area.addShop('A', cappuccino);
    await area.winCoupon(shop, { type: 'percent', percent: 10, itemName: 'Cappuccino' });
    await area.winCoupon(shop, { type: 'amount', amountMinor: 2000 });
    expect(await area.getDeals({ name: 'Cappuccino' })).toMatchObject([
      { total: { amountMinor: 4000 }, reward: { type: 'amount' } },
    ]);
  });

  test("a coupon applies only in its campaign's stores", async () => {
    const area = await createArea(server);
    const shop = await area.addShop('A', cappuccino);
    const otherStore = await addStore(server, shop, { lat: shop.store.lat, lng: shop.store.lng });
    await addItems(server, otherStore.id, [{ name: 'Cappuccino', priceMinor: 6000 }]);
    await area.winCoupon(shop, { type: 'percent', percent: 25 });
    expect(getTotals(await area.getDeals({ name: 'Cappuccino' }))).toEqual([
      ['A', 4500],
      ['A', 6000],
    ]);
  });

  test('an expired coupon does not apply', async () => {
    const area = await createArea(server);
    await area.winCoupon(await area.addShop('A', cappuccino), { type: 'percent', percent: 25 });
    server.clock.advanceBy(7 * DAY_MS);
    expect(getTotals(await area.getDeals({ name: 'Cappuccino' }))).toEqual([['A', 6000]]);
  });
});
