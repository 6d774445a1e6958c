import { expect, test } from 'vitest';
import { createPartner, createStaff, createUser, TUNIS_STORE } from '../support/fixtures.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();

test('the first store gets the currency and time zone of its location', async () => {
  const { store } = await createPartner(server, { store: { country: 'SA', lat: 24.71, lng: 46.67 } });

  expect(store).toMatchObject({ currency: 'SAR', timeZone: 'Asia/Riyadh' });
});

test('a user cannot create a second brand', async () => {
  const { owner } = await createPartner(server);

  const { body } = await owner.post('/brands', { name: 'Second', category: 'cafe', store: TUNIS_STORE });

  expect(body.code).toBe('brand_exists');
});

test('every invalid field is reported with its path', async () => {
  const user = await createUser(server);

  const { body } = await user.post('/brands', {
    name: ' ',
    category: 'cafe',
    store: { ...TUNIS_STORE, lat: 91 },
  });

  expect(body.errors).toEqual([
    { field: 'name', code: 'required' },
    { field: 'store.lat', code: 'too_large', limit: 90 },
  ]);
});

test('staff see their store without the brand or its fee', async () => {
  const { store } = await createPartner(server);
  const staff = await createStaff(server, store.id);

  expect((await staff.get('/me/partner')).body).toMatchObject({
    brand: null,
    stores: [{ id: store.id, role: 'staff', redemptionFee: null }],
  });
});
