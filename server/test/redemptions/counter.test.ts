import { describe, expect, test } from 'vitest';
import { getCounterCoupon } from '../../src/redemptions/lookup.js';
import { MINUTE_MS } from '../../src/time.js';
import { readBody } from '../support/client.js';
import {
  addStore,
  createStaff,
  createUser,
  createWonCoupon,
  playCampaign,
  redeemCoupon,
} from '../support/fixtures.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();

const lookUpCode = ({ owner, store }, code) => owner.post('/redemptions/lookup', { storeId: store.id, code });
const confirmCode = ({ owner, store }, code) => owner.post('/redemptions', { storeId: store.id, code });
const undoRedemption = ({ owner, store }, { id }) => owner.post(`/stores/${store.id}/redemptions/${id}/undo`);

function listCharges({ brand }) {
  return server.query(
    'SELECT amount_minor, currency, voided_at FROM charges WHERE brand_id = $1 ORDER BY voided_at',
    [brand.id],
  );
}

describe('lookup', () => {
  test('staff see the reward and nothing about the holder', async () => {
    const won = await createWonCoupon(server);
    const staff = await createStaff(server, won.store.id);

    const { body } = await lookUpCode({ ...won, owner: staff }, won.coupon.code6);

    expect(body).toEqual({
      code6: won.coupon.code6,
      reward: won.coupon.reward,
      expiresAt: won.coupon.expiresAt,
    });
  });

  test('Arabic digits in two groups find the coupon', async () => {
    const won = await createWonCoupon(server);
    await server.query("UPDATE coupons SET code6 = '048213' WHERE id = $1", [won.coupon.id]);

    expect((await lookUpCode(won, '\u200f٠٤٨ ٢١٣')).body.code6).toBe('048213');
  });

  test.each([
    ['2027-03-09T01:29:00+03:00', undefined],
    ['2027-03-09T01:31:00+03:00', 'expired'],
  ])('a 7-day coupon issued 2027-03-01T22:30Z at %s is refused with %s', async (instant, expectedCode) => {
    server.clock.setNow('2027-03-01T22:30:00Z');
    const won = await createWonCoupon(server);
    server.clock.setNow(instant);

    expect((await confirmCode(won, won.coupon.code6)).body.code).toBe(expectedCode);
  });

  test('another store of the brand is told where the coupon is valid', async () => {
    const won = await createWonCoupon(server);

    const { body } = await confirmCode({ ...won, store: await addStore(server, won) }, won.coupon.code6);

    expect(body).toMatchObject({ code: 'wrong_store', validStoreNames: ['La Marsa'] });
  });

  test.each(['code6', 'qrPayload'])("another brand's %s is not found", async (codeField) => {
    const [won, otherWon] = [await createWonCoupon(server), await createWonCoupon(server)];

    expect((await lookUpCode(won, otherWon.coupon[codeField])).body.code).toBe('coupon_not_found');
  });

  test('a QR code that is not a coupon is not found', async () => {
    expect((await lookUpCode(await createWonCoupon(server), 'https://example.com/menu')).body.code).toBe(
      'coupon_not_found',
    );
  });

  test('staff of another store cannot use this counter', async () => {
    const won = await createWonCoupon(server);
    const staff = await createStaff(server, (await addStore(server, won)).id);

    expect((await confirmCode({ ...won, owner: staff }, won.coupon.code6)).status).toBe(403);
  });

  test.each([
    ['code6', 'typed_entry_paused'],
    ['qrPayload', undefined],
  ])('after ten unknown codes a valid %s is refused with %s', async (codeField, expectedCode) => {
    const won = await createWonCoupon(server);
    const unknownCode = won.coupon.code6 === '000000' ? '000001' : '000000';
    for (let index = 0; index < 10; index++) await lookUpCode(won, unknownCode);

    expect((await lookUpCode(won, won.coupon[codeField])).body.code).toBe(expectedCode);
  });

  test('a valid code at the end of a burst of parallel guesses is refused', async () => {
    const won = await createWonCoupon(server);
    const unknownCode = won.coupon.code6 === '000000' ? '000001' : '000000';
    const guessCode = (code) =>
      getCounterCoupon(
        server.context,
        { storeId: won.store.id, staffId: won.owner.id, code },
        server.clock.getNow(),
      );

    const codes = [...Array(200).fill(unknownCode), won.coupon.code6];
    const outcomes = await Promise.allSettled(codes.map(guessCode));

    expect(outcomes.at(-1)).toMatchObject({ reason: { problem: { code: 'typed_entry_paused' } } });
  });
});

describe('confirm', () => {
  test('a second confirmation says when and where the coupon was redeemed', async () => {
    const won = await createWonCoupon(server);
    const { redeemedAt } = await redeemCoupon(won, won.coupon);

    expect((await confirmCode(won, won.coupon.code6)).body).toMatchObject({
      code: 'already_redeemed',
      redeemedAt,
      storeName: 'La Marsa',
    });
  });

  test('two cashiers at once make one redemption and one charge', async () => {
    const won = await createWonCoupon(server);
    const cashiers = [await createStaff(server, won.store.id), await createStaff(server, won.store.id)];

    const responses = await Promise.all(
      cashiers.map((owner) => confirmCode({ ...won, owner }, won.coupon.code6)),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
    expect(await listCharges(won)).toEqual([{ amount_minor: 300, currency: 'TND', voided_at: null }]);
  });

  test('parallel requests with one idempotency key return the same redemption', async () => {
    const won = await createWonCoupon(server);

    const bodies = await Promise.all(
      [1, 2, 3].map(() => readBody(confirmCode(won, won.coupon.code6).set('Idempotency-Key', 'key'))),
    );

    expect(bodies).toEqual([bodies[0], bodies[0], bodies[0]]);
  });

  test('a late retry does not redeem again after an undo', async () => {
    const won = await createWonCoupon(server);
    const redemption = await readBody(confirmCode(won, won.coupon.code6).set('Idempotency-Key', 'key'));
    await readBody(undoRedemption(won, redemption));

    const { body } = await confirmCode(won, won.coupon.code6).set('Idempotency-Key', 'key');

    expect(body).toMatchObject({ id: redemption.id, undoneAt: expect.any(String) });
  });

  test('an idempotency key cannot be reused for another coupon', async () => {
    const won = await createWonCoupon(server);
    const { coupon: otherCoupon } = await playCampaign(await createUser(server), won.campaign);
    await readBody(confirmCode(won, won.coupon.code6).set('Idempotency-Key', 'key'));

    expect((await confirmCode(won, otherCoupon.code6).set('Idempotency-Key', 'key')).body.code).toBe(
      'idempotency_key_reused',
    );
  });
});

describe('undo', () => {
  test('the coupon is active again with its codes', async () => {
    const won = await createWonCoupon(server);

    await readBody(undoRedemption(won, await redeemCoupon(won, won.coupon)));

    expect((await won.buyer.get(`/coupons/${won.coupon.id}`)).body).toEqual(won.coupon);
  });

  test('the charge is voided', async () => {
    const won = await createWonCoupon(server);

    await readBody(undoRedemption(won, await redeemCoupon(won, won.coupon)));

    expect(await listCharges(won)).toMatchObject([{ voided_at: server.clock.getNow() }]);
  });

  test('undoing is refused after 5 minutes', async () => {
    const won = await createWonCoupon(server);
    const redemption = await redeemCoupon(won, won.coupon);
    server.clock.advanceBy(5 * MINUTE_MS + 1);

    expect((await undoRedemption(won, redemption)).body.code).toBe('undo_window_closed');
  });

  test('another store cannot undo the redemption', async () => {
    const won = await createWonCoupon(server);
    const redemption = await redeemCoupon(won, won.coupon);

    expect((await undoRedemption({ ...won, store: await addStore(server, won) }, redemption)).status).toBe(
      404,
    );
  });
});

describe('log', () => {
  test('an undone redemption stays beside the one that followed it', async () => {
    const won = await createWonCoupon(server);
    await readBody(undoRedemption(won, await redeemCoupon(won, won.coupon)));
    server.clock.advanceBy(MINUTE_MS);
    await redeemCoupon(won, won.coupon);

    const { items } = await readBody(won.owner.get(`/stores/${won.store.id}/redemptions`));

    expect(items.map(({ undoneAt }) => undoneAt !== null)).toEqual([false, true]);
  });

  test("the log starts anew at the store's midnight", async () => {
    const won = await createWonCoupon(server);
    await redeemCoupon(won, won.coupon);
    server.clock.setNow('2027-03-02T00:00:00+01:00');

    expect((await won.owner.get(`/stores/${won.store.id}/redemptions`)).body.items).toEqual([]);
  });
});
