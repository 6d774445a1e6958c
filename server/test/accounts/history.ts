import { randomUUID } from 'node:crypto';
import { readBody } from '../support/client.js';
import {
  addItems,
  createPartner,
  createStaff,
  createUser,
  playCampaign,
  publishCampaign,
  redeemCoupon,
  uploadImage,
} from '../support/fixtures.js';

/** Returns a member who has used every feature that stores data: as a buyer, as staff and as a brand owner. */
export async function createMemberWithHistory(server) {
  const partner = await createPartner(server);
  const { store, brand } = partner;
  const member = await createStaff(server, store.id);
  const friend = await createUser(server);
  const campaigns = await Promise.all([1, 2, 3].map(() => publishCampaign(server, partner)));
  const [active, redeemed, sent] = await Promise.all(
    campaigns.map(async (campaign) => (await playCampaign(member, campaign)).coupon),
  );

  await redeemCoupon({ owner: member, store }, redeemed);
  await readBody(member.post(`/coupons/${sent.id}/transfer`, { recipient: friend.handle }));
  const { coupon: gift } = await playCampaign(friend, campaigns[0]);
  await readBody(friend.post(`/coupons/${gift.id}/transfer`, { recipient: member.email }));
  await readBody(
    member.post(`/campaigns/${campaigns[0].id}/reports`, { reason: 'other', comment: member.email }),
  );
  await readBody(member.post('/campaign-views', { campaignIds: [campaigns[0].id] }));
  const listEdit = {
    id: randomUUID(),
    itemId: randomUUID(),
    type: 'add',
    name: 'Milk',
    quantity: 1,
    isChecked: false,
  };
  await readBody(member.post('/list', { edits: [{ ...listEdit, addedAt: server.clock.getNow() }] }));
  await readBody(member.put(`/me/hidden-brands/${brand.id}`));
  await readBody(member.patch('/me', { homeArea: 'Sidi Bou Said', ageBand: '25-34' }));
  await readBody(server.anonymous.post('/auth/email-codes', { email: member.email }));

  const ownBrand = await readBody(
    member.post('/brands', { name: 'Atelier Nour', category: 'boutique', store: { ...store, hours: [] } }),
  );
  const ownPartner = { owner: member, brand: ownBrand, store: ownBrand.stores[0] };
  const imageUrl = await uploadImage(member);
  await addItems(server, ownPartner.store.id, [{ name: 'Scarf', imageUrl }]);
  const ownCampaign = await publishCampaign(server, ownPartner, { mediaUrl: imageUrl });

  return { member, friend, partner, campaigns, activeCoupon: active, ownPartner, ownCampaign, imageUrl };
}

/** The tables, of any schema including the job queue's, in which some row contains `text`. */
export async function findTablesContaining(server, text: string): Promise<string[]> {
  const tables = await server.query(
    `SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
     WHERE schemaname NOT IN ('pg_catalog', 'information_schema')`,
  );
  const matchingNames = [];
  for (const { name } of tables) {
    const rows = await server.query(`SELECT FROM ${name} AS row WHERE strpos(row::text, $1) > 0`, [text]);
    if (rows.length > 0) matchingNames.push(name);
  }
  return matchingNames;
}
