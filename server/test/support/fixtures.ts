import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import sharp from 'sharp';
import { insertCatalogueItems } from '../../dev/insert-catalogue-items.js';
import { signInVerifiedUser } from '../../src/auth/sign-in.js';
import { insertStore } from '../../src/stores/queries.js';
import { addMilliseconds, DAY_MS } from '../../src/time.js';
import { createClient, readBody } from './client.js';

export const TUNIS_STORE = {
  name: 'La Marsa',
  address: '12 Avenue Habib Bourguiba',
  lat: 36.878,
  lng: 10.325,
  country: 'TN',
};

/** Returns a signed-in user: the profile's fields, the token, and `get`, `post`, `put`, `patch` and `delete`. */
export async function createUser(server, fields = {}) {
  const newUser = { email: `${randomUUID()}@example.com`, locale: 'en' as const, country: null, ...fields };
  const { token, user } = await signInVerifiedUser(server.context, newUser, server.clock.getNow());
  return { ...user, token, ...createClient(server.baseUrl, token) };
}

/** Returns a new owner with a brand and its first store. */
export async function createPartner(server, { store = {}, ...brandFields } = {}) {
  const owner = await createUser(server);
  const brand = await readBody(
    owner.post('/brands', {
      name: 'Café Jasmin',
      category: 'cafe',
      ...brandFields,
      store: { ...TUNIS_STORE, ...store },
    }),
  );
  return { owner, brand, store: brand.stores[0] };
}

export function addStore(server, { brand }, fields = {}) {
  return insertStore(
    server.context.pool,
    brand,
    { ...TUNIS_STORE, name: 'Lac 2', hours: [], ...fields },
    server.clock.getNow(),
  );
}

export async function createStaff(server, storeId) {
  const staff = await createUser(server);
  await server.query('INSERT INTO staff_members (store_id, email, invited_at) VALUES ($1, $2, now())', [
    storeId,
    staff.email,
  ]);
  return staff;
}

export function addItems(server, storeId, items) {
  const defaults = { description: '', categoryName: '', priceMinor: 4500, imageUrl: null, barcode: null };
  const completeItems = items.map((item) => ({ ...defaults, ...item }));
  return insertCatalogueItems(server.context.pool, [storeId], completeItems, server.clock.getNow());
}

export function createImage({ width = 60, height = 40 } = {}) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

export async function uploadImage(user) {
  const { url } = await readBody(
    user.post('/media').attach('file', await createImage().png().toBuffer(), 'image.png'),
  );
  return url;
}

/** Saves a valid Fortune draft that always wins, with `fields` replacing the defaults. */
export function createDraft(server, { owner, brand, store }, fields = {}) {
  return readBody(
    owner.post(`/brands/${brand.id}/campaigns`, {
      format: 'fortune',
      config: {},
      title: 'Spin for 25% off',
      durationSec: 45,
      endAt: addMilliseconds(server.clock.getNow(), 14 * DAY_MS),
      storeIds: [store.id],
      reward: { type: 'percent', percent: 25 },
      couponValidDays: 7,
      stockTotal: 100,
      winProbability: 1,
      ...fields,
    }),
  );
}

export async function publishCampaign(server, partner, fields = {}) {
  const draft = await createDraft(server, partner, fields);
  return readBody(partner.owner.post(`/campaigns/${draft.id}/publish`));
}

export function startPlay(buyer, campaign) {
  return readBody(buyer.post(`/campaigns/${campaign.id}/plays`));
}

export function finishPlay(buyer, play, answers = {}) {
  return readBody(buyer.post(`/plays/${play.id}/finish`, { answers }));
}

export async function playCampaign(buyer, campaign, answers = {}) {
  return finishPlay(buyer, await startPlay(buyer, campaign), answers);
}

/** Returns a new partner's campaign and a new buyer who has won its coupon. */
export async function createWonCoupon(server, campaignFields = {}) {
  const partner = await createPartner(server);
  const campaign = await publishCampaign(server, partner, campaignFields);
  const buyer = await createUser(server);
  const { coupon } = await playCampaign(buyer, campaign);
  return { ...partner, campaign, buyer, coupon };
}

export function redeemCoupon({ owner, store }, coupon) {
  return readBody(owner.post('/redemptions', { storeId: store.id, code: coupon.qrPayload }));
}

export const VIDEO_PATH = join(import.meta.dirname, '../../dev/seed/demo-video.mp4');

export async function uploadVideo(user) {
  const { url } = await readBody(user.post('/media').attach('file', VIDEO_PATH));
  return url;
}
