import { describe, expect, it, vi } from 'vitest';
import { runInTransaction } from '../../src/database/query.js';
import { DAY_MS } from '../../src/time.js';
import { readBody } from '../support/client.js';
import {
  addItems,
  addStore,
  createPartner,
  createStaff,
  createUser,
  createWonCoupon,
  finishPlay,
  playCampaign,
  publishCampaign,
  redeemCoupon,
  startPlay,
  TUNIS_STORE,
} from '../support/fixtures.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();
const PARIS_STORE = { name: 'Marais', address: '1 rue de Turenne', lat: 48.857, lng: 2.362, country: 'FR' };

async function hasBlockedStatement() {
  const rows = await server.query(
    "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
  );
  return rows.length > 0;
}

describe('adding and editing', () => {
  it('pages through the stores of a brand', async () => {
    const { owner, brand } = await createPartner(server);
    server.clock.advanceBy(1000);
    await readBody(owner.post(`/brands/${brand.id}/stores`, PARIS_STORE));
    const firstPage = await readBody(owner.get(`/brands/${brand.id}/stores?limit=1`));
    const secondPage = await readBody(owner.get(`/brands/${brand.id}/stores?cursor=${firstPage.nextCursor}`));
    expect([...firstPage.items, ...secondPage.items].map((store) => store.name)).toEqual([
      'La Marsa',
      'Marais',
    ]);
  });

  it('adds one store for concurrent requests with one Idempotency-Key', async () => {
    const { owner, brand } = await createPartner(server);
    const sendStore = () =>
      readBody(owner.post(`/brands/${brand.id}/stores`, PARIS_STORE).set('Idempotency-Key', 'k'));
    await Promise.all([sendStore(), sendStore(), sendStore()]);
    expect((await readBody(owner.get(`/brands/${brand.id}/stores`))).items).toHaveLength(2);
  });

  it('applies the edits of a retry to the store that its Idempotency-Key created', async () => {
    const { owner, brand } = await createPartner(server);
    const sendStore = (store) =>
      readBody(owner.post(`/brands/${brand.id}/stores`, store).set('Idempotency-Key', 'k'));
    const { id } = await sendStore(PARIS_STORE);
    expect(await sendStore({ ...PARIS_STORE, name: 'Bastille' })).toMatchObject({ id, name: 'Bastille' });
  });

  it('admits one of several concurrent stores at the limit of 1,000', async () => {
    const { owner, brand, store } = await createPartner(server);
    await server.query(
      `INSERT INTO stores (brand_id, name, address, lat, lng, category, country, currency, time_zone, qr_slug, search_vector, created_at)
       SELECT brand_id, name, address, lat, lng, category, country, currency, time_zone, qr_slug || index, search_vector, created_at
       FROM stores, generate_series(1, 998) AS index WHERE id = $1`,
      [store.id],
    );
    const responses = await Promise.all(
      [1, 2, 3].map(() => owner.post(`/brands/${brand.id}/stores`, TUNIS_STORE)),
    );
    const refusal = { code: 'store_limit_reached', limit: 1000 };
    expect(responses.filter(({ ok }) => !ok).map(({ body }) => body)).toMatchObject([refusal, refusal]);
  });

  it('gives the brand the time zone of its moved first store', async () => {
    const { owner, brand, store } = await createPartner(server);
    await readBody(owner.put(`/stores/${store.id}`, PARIS_STORE));
    expect(await server.query('SELECT time_zone FROM brands WHERE id = $1', [brand.id])).toEqual([
      { time_zone: 'Europe/Paris' },
    ]);
  });

  it.each([
    ['prices', ({ store }) => addItems(server, store.id, [{ name: 'Espresso' }])],
    ['campaigns', (partner) => publishCampaign(server, partner)],
  ])('refuses another currency for a store with %s', async (_name, addData) => {
    const partner = await createPartner(server);
    await addData(partner);
    const { body } = await partner.owner.put(`/stores/${partner.store.id}`, PARIS_STORE);
    expect(body.code).toBe('store_currency_locked');
  });

  it('lets staff change neither the store nor the brand', async () => {
    const { brand, store } = await createPartner(server);
    const staff = await createStaff(server, store.id);
    const responses = await Promise.all([
      staff.put(`/stores/${store.id}`, TUNIS_STORE),
      staff.delete(`/stores/${store.id}`),
      staff.post(`/brands/${brand.id}/stores`, TUNIS_STORE),
      staff.put(`/brands/${brand.id}`, { name: 'Other', category: 'cafe' }),
    ]);
    expect(responses.map(({ status }) => status)).toEqual([403, 403, 403, 403]);
  });
});

describe('removal', () => {
  it('previews the effect on campaigns, coupons and staff', async () => {
    const partner = await createWonCoupon(server);
    const otherStore = await addStore(server, partner);
    const sharedCampaign = await publishCampaign(server, partner, {
      storeIds: [partner.store.id, otherStore.id],
    });
    await playCampaign(await createUser(server), sharedCampaign);
    await createStaff(server, partner.store.id);
    expect(await readBody(partner.owner.get(`/stores/${partner.store.id}/removal`))).toEqual({
      refusal: null,
      endingCampaignCount: 1,
      continuingCampaignCount: 1,
      movedCouponCount: 1,
      keptCouponCount: 1,
      lastCouponExpiresAt: partner.coupon.expiresAt,
      successorName: 'Lac 2',
      staffCount: 1,
    });
  });

  it('ends only the campaigns that are left without a store', async () => {
    const partner = await createPartner(server);
    const otherStore = await addStore(server, partner);
    const campaigns = [
      await publishCampaign(server, partner),
      await publishCampaign(server, partner, { storeIds: [partner.store.id, otherStore.id] }),
    ];
    await readBody(partner.owner.delete(`/stores/${partner.store.id}`));
    const results = await Promise.all(
      campaigns.map(({ id }) => readBody(partner.owner.get(`/campaigns/${id}`))),
    );
    expect(results.map(({ status }) => status)).toEqual(['ended', 'live']);
  });

  it('makes a coupon of the removed store redeemable at the nearest other store', async () => {
    const partner = await createWonCoupon(server);
    await addStore(server, partner, { name: 'Sfax', lat: 34.74, lng: 10.76 });
    const nearestStore = await addStore(server, partner, { lat: 36.85, lng: 10.27 });
    await readBody(partner.owner.delete(`/stores/${partner.store.id}`));
    await redeemCoupon({ owner: partner.owner, store: nearestStore }, partner.coupon);
    expect(await readBody(partner.buyer.get(`/coupons/${partner.coupon.id}`))).toMatchObject({
      status: 'redeemed',
    });
  });

  it('notifies the holder only of an active coupon that moved', async () => {
    const partner = await createWonCoupon(server);
    const { buyer, store } = partner;
    const storeIds = [store.id, (await addStore(server, partner)).id];
    await playCampaign(buyer, await publishCampaign(server, partner, { storeIds }));
    await playCampaign(buyer, await publishCampaign(server, partner, { couponValidDays: 1 }));
    server.clock.advanceBy(DAY_MS);
    await readBody(partner.owner.delete(`/stores/${store.id}`));
    expect((await readBody(buyer.get('/notices'))).items).toMatchObject([
      { kind: 'coupon_moved', couponId: partner.coupon.id },
    ]);
  });

  it('lets no win in progress issue a coupon that no store accepts', async () => {
    const partner = await createPartner(server);
    await addStore(server, partner, PARIS_STORE);
    const buyer = await createUser(server);
    const play = await startPlay(buyer, await publishCampaign(server, partner));

    // The lock on the play holds the finish request between its checks and its win statement.
    const { outcome } = await runInTransaction(server.context.pool, async (transaction) => {
      await transaction.query('SELECT FROM plays WHERE id = $1 FOR UPDATE', [play.id]);
      const outcome = finishPlay(buyer, play);
      await vi.waitUntil(hasBlockedStatement, { timeout: 30_000 });
      await readBody(partner.owner.delete(`/stores/${partner.store.id}`));
      return { outcome };
    });

    expect(await outcome).toMatchObject({ result: 'lost', nextPlayAt: null });
  });

  it('is refused until the coupons expire when no other store has their currency', async () => {
    const partner = await createWonCoupon(server);
    await addStore(server, partner, PARIS_STORE);
    expect((await partner.owner.delete(`/stores/${partner.store.id}`)).body.code).toBe('store_has_coupons');
    server.clock.setNow(partner.coupon.expiresAt);
    expect((await partner.owner.delete(`/stores/${partner.store.id}`)).status).toBe(204);
  });

  it('keeps one store when the last two are removed at once', async () => {
    const partner = await createPartner(server);
    const stores = [partner.store, await addStore(server, partner)];
    const responses = await Promise.all(stores.map(({ id }) => partner.owner.delete(`/stores/${id}`)));
    expect(responses.map(({ body }) => body.code).sort()).toEqual(['last_store', undefined]);
  });

  it('takes the store page away', async () => {
    const partner = await createPartner(server);
    const { id } = await addStore(server, partner);
    await readBody(partner.owner.delete(`/stores/${id}`));
    expect((await partner.owner.get(`/stores/${id}`)).status).toBe(404);
  });
});
