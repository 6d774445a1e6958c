import { expect, test } from 'vitest';
import { readBody } from '../support/client.js';
import { createPartner, createUser, playCampaign, publishCampaign } from '../support/fixtures.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();

test('a coupon goes from the feed through a play, the wallet and a transfer to the counter', async () => {
  const partner = await createPartner(server);
  await publishCampaign(server, partner);
  const [buyer, friend] = [await createUser(server), await createUser(server)];

  const feed = await readBody(buyer.get('/feed?lat=36.88&lng=10.32'));
  const { coupon } = await playCampaign(buyer, feed.items[0]);
  await readBody(buyer.post(`/coupons/${coupon.id}/transfer`, { recipient: friend.handle }));
  const [gift] = (await readBody(friend.get('/wallet'))).items;
  await readBody(partner.owner.post('/redemptions', { storeId: partner.store.id, code: gift.code6 }));

  expect(await readBody(friend.get(`/coupons/${gift.id}`))).toMatchObject({
    status: 'redeemed',
    redeemedStoreName: 'La Marsa',
  });
});
