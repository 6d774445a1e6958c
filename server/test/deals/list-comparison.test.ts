import { expect, test } from 'vitest';
import { findOffers } from '../../src/deals/offers.js';
import { selectListItemRows } from '../../src/list/queries.js';
import { createAddEdit, sendEdits } from '../list/support.js';
import { addItems, addStore, playCampaign, publishCampaign } from '../support/fixtures.js';
import { useTestServer } from '../support/server.js';
import { createArea } from './support.js';

const server = useTestServer();

const getBrandNames = (plan) => plan.baskets.map((basket) => basket.lines[0].product.brandName);

test('the single store is the cheapest of those that sell the most, and names what it lacks', async () => {
  const area = await createArea(server);
  await area.addShop('Partial', { Milk: 100 });
  await area.addShop('Expensive', { Milk: 1500, Bread: 900 });
  await area.addShop('Cheap', { Milk: 1400, Bread: 800 });
  const { singleStore } = await area.getPlans('Milk', 'Bread', 'Saffron');
  expect(singleStore).toMatchObject({ total: { amountMinor: 2200 }, missingItems: [{ name: 'Saffron' }] });
});

test('the per-item plan buys each entry where it is cheapest', async () => {
  const area = await createArea(server);
  await area.addShop('A', { Milk: 1000, Bread: 900 });
  await area.addShop('B', { Milk: 1400, Bread: 800 }, { distanceKm: 1 });
  const { perItem } = await area.getPlans('Milk', 'Bread');
  expect([perItem.total.amountMinor, getBrandNames(perItem)]).toEqual([1800, ['A', 'B']]);
});

test('a coupon is used once across the list', async () => {
  const area = await createArea(server);
  const shop = await area.addShop('A', { Milk: 3000, Bread: 3000 });
  await area.winCoupon(shop, { type: 'amount', amountMinor: 1000 });
  expect((await area.getPlans('Milk', 'Bread')).perItem.total.amountMinor).toBe(5000);
});

test('entries move to one store when that reaches a minimum spend', async () => {
  const area = await createArea(server);
  await area.addShop('A', { Milk: 1000, Bread: 1000, Cheese: 1000 });
  const shop = await area.addShop('B', { Milk: 1100, Bread: 1100, Cheese: 5000 });
  await area.winCoupon(shop, { type: 'amount', amountMinor: 1000, minimumSpendMinor: 2000 });
  expect((await area.getPlans('Milk', 'Bread', 'Cheese')).perItem.total.amountMinor).toBe(2200);
});

test('two coupons of one store apply to different entries', async () => {
  const area = await createArea(server);
  const shop = await area.addShop('A', { Milk: 1000, Bread: 2000 });
  await area.winCoupon(shop, { type: 'freeItem', itemName: 'Milk' });
  await area.winCoupon(shop, { type: 'percent', percent: 50 });
  expect((await area.getPlans('Milk', 'Bread')).singleStore.total.amountMinor).toBe(1000);
});

test('checked entries are not compared', async () => {
  const area = await createArea(server);
  await area.addShop('A', { Milk: 1000 });
  await area.addEntry({ name: 'Milk', isChecked: true });
  expect(await area.getPlans()).toBeNull();
});

test('a coupon that two stores accept is used in the nearer one', async () => {
  const area = await createArea(server);
  const shop = await area.addShop('A', { Milk: 1000 }, { distanceKm: 5 });
  const nearStore = await addStore(server, shop, { lat: shop.store.lat - 0.04, lng: shop.store.lng });
  await addItems(server, nearStore.id, [{ name: 'Milk', priceMinor: 1000 }]);
  await area.addShop('B', { Milk: 900, Bread: 500 });
  const reward = { type: 'percent', percent: 50 };
  await playCampaign(
    area.buyer,
    await publishCampaign(server, shop, { reward, storeIds: [shop.store.id, nearStore.id] }),
  );
  const { perItem } = await area.getPlans('Milk', 'Bread');
  expect(perItem.baskets[1].lines[0].product.storeId).toBe(nearStore.id);
});

test('a full list against a catalogue of near-identical items examines a bounded number of offers', async () => {
  const { buyer, addShop } = await createArea(server);
  const prices = Array.from({ length: 1000 }, (_, index) => [`Milk ${index + 1} ml`, 1000]);
  const { store } = await addShop('Dairy', Object.fromEntries(prices));
  for (let batchIndex = 0; batchIndex < 5; batchIndex++) {
    await sendEdits(buyer, ...Array.from({ length: 100 }, () => createAddEdit({ name: 'Milk 1 l' })));
  }
  const { pool } = server.context;
  const entries = await selectListItemRows(pool, buyer.id);

  const offers = await findOffers(pool, {
    userId: buyer.id,
    entries,
    position: store,
    now: server.clock.getNow(),
  });

  expect(offers.length).toBe(250_000);
});
