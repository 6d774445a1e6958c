import { expect, test } from 'vitest';
import { createClient, readBody } from '../support/client.js';
import { createUser, createWonCoupon, redeemCoupon } from '../support/fixtures.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();

/** Returns a buyer whose coupon was redeemed and then reactivated, with the two notices, newest first. */
async function createBuyerWithNotices() {
  const won = await createWonCoupon(server);
  const redemption = await redeemCoupon(won, won.coupon);
  await readBody(won.owner.post(`/stores/${won.store.id}/redemptions/${redemption.id}/undo`));
  const { items } = await readBody(won.buyer.get('/notices'));
  return { buyer: won.buyer, notices: items };
}

test('a gift gives the recipient an unread notice that names the sender and the new coupon', async () => {
  const { buyer, coupon } = await createWonCoupon(server);
  const friend = await createUser(server);

  await readBody(buyer.post(`/coupons/${coupon.id}/transfer`, { recipient: friend.handle }));

  const [gift] = (await readBody(friend.get('/wallet'))).items;
  expect(await readBody(friend.get('/notices'))).toMatchObject({
    unreadCount: 1,
    items: [
      {
        kind: 'gift',
        couponId: gift.id,
        senderHandle: buyer.handle,
        brandName: 'Café Jasmin',
        reward: { type: 'percent', percent: 25 },
        isRead: false,
      },
    ],
  });
});

test('a redemption and its undo are listed newest first', async () => {
  const { notices } = await createBuyerWithNotices();

  expect(notices.map(({ kind }) => kind)).toEqual(['redemption_undone', 'redemption']);
});

test('the cursor continues after the last notice of a page', async () => {
  const { buyer, notices } = await createBuyerWithNotices();

  const { nextCursor } = await readBody(buyer.get('/notices?limit=1'));

  expect(await readBody(buyer.get(`/notices?limit=1&cursor=${nextCursor}`))).toEqual({
    items: [notices[1]],
    nextCursor: null,
    unreadCount: 2,
  });
});

test('a notice that is later than lastNoticeId stays unread', async () => {
  const { buyer, notices } = await createBuyerWithNotices();

  await readBody(buyer.post('/notices/read', { lastNoticeId: notices[1].id }));

  expect(await readBody(buyer.get('/notices'))).toMatchObject({
    unreadCount: 1,
    items: [{ isRead: false }, { isRead: true }],
  });
});

test("a user does not see another user's notices", async () => {
  await createBuyerWithNotices();
  const otherUser = await createUser(server);

  expect(await readBody(otherUser.get('/notices'))).toEqual({ items: [], nextCursor: null, unreadCount: 0 });
});

test("a user cannot mark another user's notices as read", async () => {
  const { buyer, notices } = await createBuyerWithNotices();
  const otherUser = await createUser(server);

  await readBody(otherUser.post('/notices/read', { lastNoticeId: notices[0].id }));

  expect((await readBody(buyer.get('/notices'))).unreadCount).toBe(2);
});

test.each([0, 1.5, 1e30, '7', null])('lastNoticeId %j is refused', async (lastNoticeId) => {
  const user = await createUser(server);

  const response = await user.post('/notices/read', { lastNoticeId });

  expect(response.body.errors).toMatchObject([{ field: 'lastNoticeId' }]);
});

test('notices require a session', async () => {
  expect((await createClient(server.baseUrl).get('/notices')).status).toBe(401);
});
