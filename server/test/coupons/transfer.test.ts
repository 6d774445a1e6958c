import { expect, test } from 'vitest';
import { DAY_MS } from '../../src/time.js';
import { readBody } from '../support/client.js';
import {
  createUser,
  createWonCoupon,
  playCampaign,
  publishCampaign,
  redeemCoupon,
} from '../support/fixtures.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();

const sendCoupon = (sender, coupon, recipient) =>
  sender.post(`/coupons/${coupon.id}/transfer`, { recipient });

async function createGift() {
  const [won, friend] = [await createWonCoupon(server), await createUser(server)];
  const sentCoupon = await readBody(sendCoupon(won.buyer, won.coupon, friend.email));
  const [gift] = (await readBody(friend.get('/wallet'))).items;
  return { ...won, friend, sentCoupon, gift };
}

test("the sender's coupon shows as transferred to the recipient", async () => {
  const { sentCoupon, friend } = await createGift();

  expect(sentCoupon).toMatchObject({ status: 'transferred-out', recipientHandle: friend.handle });
});

test('the recipient gets an active coupon with the same expiry and sees the sender', async () => {
  const { gift, coupon, buyer } = await createGift();

  expect(gift).toMatchObject({ status: 'active', expiresAt: coupon.expiresAt, senderHandle: buyer.handle });
});

test('the gift has new codes', async () => {
  const { gift, coupon } = await createGift();

  expect(new Set([gift.code6, gift.qrPayload, coupon.code6, coupon.qrPayload]).size).toBe(4);
});

test.each(['code6', 'qrPayload'])('the old %s is refused as transferred', async (codeField) => {
  const { owner, store, coupon } = await createGift();

  expect((await owner.post('/redemptions', { storeId: store.id, code: coupon[codeField] })).body.code).toBe(
    'transferred',
  );
});

test('a gift cannot be transferred again', async () => {
  const { friend, gift, buyer } = await createGift();

  expect((await sendCoupon(friend, gift, buyer.email)).body.code).toBe('gift_not_transferable');
});

test('a handle is accepted with its @ and in any case', async () => {
  const [{ buyer, coupon }, friend] = [await createWonCoupon(server), await createUser(server)];

  expect((await sendCoupon(buyer, coupon, ` @${friend.handle.toUpperCase()}`)).status).toBe(200);
});

test('a transfer to oneself is refused', async () => {
  const { buyer, coupon } = await createWonCoupon(server);

  expect((await sendCoupon(buyer, coupon, buyer.handle)).body.code).toBe('recipient_is_holder');
});

test('an expired coupon cannot be transferred', async () => {
  const { buyer, coupon, owner } = await createWonCoupon(server);
  server.clock.advanceBy(7 * DAY_MS);

  expect((await sendCoupon(buyer, coupon, owner.email)).body.code).toBe('expired');
});

test('a redeemed coupon cannot be transferred', async () => {
  const won = await createWonCoupon(server);
  await redeemCoupon(won, won.coupon);

  expect((await sendCoupon(won.buyer, won.coupon, won.owner.email)).body.code).toBe('already_redeemed');
});

test('ten unknown recipients pause further lookups', async () => {
  const { buyer, coupon } = await createWonCoupon(server);

  const codes = [];
  for (let index = 0; index < 11; index++)
    codes.push((await sendCoupon(buyer, coupon, `nobody${index}`)).body.code);

  expect(codes).toEqual([...Array(10).fill('recipient_not_found'), 'rate_limited']);
});

test('parallel requests with one idempotency key all succeed with one transfer', async () => {
  const [{ buyer, coupon }, friend] = [await createWonCoupon(server), await createUser(server)];

  const responses = await Promise.all(
    [1, 2, 3].map(() => sendCoupon(buyer, coupon, friend.email).set('Idempotency-Key', 'key')),
  );

  expect([responses.map(({ status }) => status), (await friend.get('/wallet')).body.items.length]).toEqual([
    [200, 200, 200],
    1,
  ]);
});

test('an idempotency key cannot be reused for another coupon', async () => {
  const won = await createWonCoupon(server);
  const { coupon: otherCoupon } = await playCampaign(won.buyer, await publishCampaign(server, won));
  await readBody(sendCoupon(won.buyer, won.coupon, won.owner.email).set('Idempotency-Key', 'key'));

  const { body } = await sendCoupon(won.buyer, otherCoupon, won.owner.email).set('Idempotency-Key', 'key');

  expect(body.code).toBe('idempotency_key_reused');
});

test('a transfer that races a redemption has exactly one winner', async () => {
  const races = await Promise.all(Array.from({ length: 12 }, () => createWonCoupon(server)));

  const winnerCounts = await Promise.all(
    races.map(async ({ buyer, coupon, owner, store }) => {
      const responses = await Promise.all([
        sendCoupon(buyer, coupon, owner.email),
        owner.post('/redemptions', { storeId: store.id, code: coupon.code6 }),
      ]);
      return responses.filter(({ ok }) => ok).length;
    }),
  );

  expect(winnerCounts).toEqual(Array(12).fill(1));
});
