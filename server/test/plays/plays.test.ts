import { describe, expect, test } from 'vitest';
import { DAY_MS, SECOND_MS } from '../../src/time.js';
import { readBody } from '../support/client.js';
import {
  createPartner,
  createUser,
  createWonCoupon,
  finishPlay,
  playCampaign,
  publishCampaign,
  startPlay,
} from '../support/fixtures.js';
import { createSeededRandom } from '../support/seeded-random.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer({ overrides: { random: createSeededRandom('plays') } });

async function createCampaign(fields = {}) {
  const partner = await createPartner(server);
  return {
    ...partner,
    campaign: await publishCampaign(server, partner, fields),
    buyer: await createUser(server),
  };
}

const createBuyers = (count) => Promise.all(Array.from({ length: count }, () => createUser(server)));

describe('cooldown', () => {
  test('a replay is refused with the time of the next play', async () => {
    const { buyer, campaign } = await createWonCoupon(server);

    const { body } = await buyer.post(`/campaigns/${campaign.id}/plays`);

    expect(body).toMatchObject({ code: 'cooldown_active', nextPlayAt: '2027-03-02T10:00:00.000Z' });
  });

  test('a replay is allowed 24 hours after the start', async () => {
    const { buyer, campaign } = await createWonCoupon(server);
    server.clock.advanceBy(DAY_MS);

    expect((await playCampaign(buyer, campaign)).result).toBe('won');
  });

  test('64 parallel starts by one buyer are one play', async () => {
    const { buyer, campaign } = await createCampaign();

    const plays = await Promise.all(Array.from({ length: 64 }, () => startPlay(buyer, campaign)));

    expect(new Set(plays.map(({ id }) => id)).size).toBe(1);
  });

  test('starting again before the deadline resumes the play with the time that is left', async () => {
    const { buyer, campaign } = await createCampaign({ durationSec: 45 });
    const { id } = await startPlay(buyer, campaign);
    server.clock.advanceBy(40 * SECOND_MS);

    expect(await startPlay(buyer, campaign)).toMatchObject({ id, remainingMs: 5000 });
  });
});

describe('finishing', () => {
  test('a win issues a coupon that expires after its days of validity', async () => {
    server.clock.setNow('2027-03-01T22:30:00Z');

    const { coupon } = await createWonCoupon(server, { couponValidDays: 7 });

    expect(coupon).toMatchObject({
      status: 'active',
      code6: expect.stringMatching(/^\d{6}$/),
      expiresAt: '2027-03-08T22:30:00.000Z',
    });
  });

  test('parallel finishes of one play return one coupon and take one unit of stock', async () => {
    const { owner, buyer, campaign } = await createCampaign({ stockTotal: 1000 });
    const play = await startPlay(buyer, campaign);

    const outcomes = await Promise.all(Array.from({ length: 16 }, () => finishPlay(buyer, play)));

    const { stockLeft } = await readBody(owner.get(`/campaigns/${campaign.id}`));
    expect([new Set(outcomes.map(({ coupon }) => coupon.id)).size, stockLeft]).toEqual([1, 999]);
  });

  test('the network allowance accepts a finish 20 s after the countdown', async () => {
    const { buyer, campaign } = await createCampaign({ durationSec: 30 });
    const play = await startPlay(buyer, campaign);
    server.clock.advanceBy(50 * SECOND_MS);

    expect((await finishPlay(buyer, play)).result).toBe('won');
  });

  test('a play is abandoned after its deadline', async () => {
    const { buyer, campaign } = await createCampaign({ durationSec: 30 });
    const play = await startPlay(buyer, campaign);
    server.clock.advanceBy(51 * SECOND_MS);

    expect(await finishPlay(buyer, play)).toMatchObject({ result: 'abandoned', coupon: null });
  });

  test('the stored result can be read after a lost response', async () => {
    const { buyer, campaign, coupon } = await createWonCoupon(server);
    const { playId } = (await buyer.post(`/campaigns/${campaign.id}/plays`)).body;

    expect(await readBody(buyer.get(`/plays/${playId}`))).toMatchObject({ result: 'won', coupon });
  });

  test("a buyer cannot finish another buyer's play", async () => {
    const { buyer, campaign } = await createCampaign();
    const play = await startPlay(buyer, campaign);

    expect((await (await createUser(server)).post(`/plays/${play.id}/finish`, {})).status).toBe(404);
  });

  test('a play in a campaign that the partner ended meanwhile is lost without a cooldown', async () => {
    const { owner, buyer, campaign } = await createCampaign();
    const play = await startPlay(buyer, campaign);
    await readBody(owner.post(`/campaigns/${campaign.id}/end`));

    expect(await finishPlay(buyer, play)).toMatchObject({ lossReason: 'campaign_ended', nextPlayAt: null });
  });

  test('about a quarter of plays win at odds of 0.25, and the others lose the draw', async () => {
    const { campaign } = await createCampaign({ winProbability: 0.25, stockTotal: 1000 });

    const outcomes = [];
    for (let index = 0; index < 120; index++)
      outcomes.push(await playCampaign(await createUser(server), campaign));

    const lossCount = outcomes.filter(({ lossReason }) => lossReason === 'draw_lost').length;
    expect(Math.abs(lossCount - 90)).toBeLessThan(15);
  });
});

describe('stock', () => {
  test.each([3, 1])(
    '50 parallel buyers win exactly a stock of %i, which ends the campaign',
    async (stockTotal) => {
      const { owner, campaign } = await createCampaign({ stockTotal });

      const outcomes = await Promise.all(
        (await createBuyers(50)).map((buyer) => playCampaign(buyer, campaign)),
      );

      const { status } = await readBody(owner.get(`/campaigns/${campaign.id}`));
      expect([outcomes.filter(({ coupon }) => coupon).length, status]).toEqual([stockTotal, 'ended']);
    },
  );

  test('nobody is told "sold out" while any stock row has stock', async () => {
    const { campaign } = await createCampaign({ stockTotal: 4000 });
    await server.query('UPDATE campaign_stock SET remaining_count = 3 WHERE campaign_id = $1', [campaign.id]);

    const outcomes = await Promise.all(
      (await createBuyers(48)).map((buyer) => playCampaign(buyer, campaign)),
    );

    expect(outcomes.filter(({ result }) => result === 'won')).toHaveLength(48);
  });

  test('a play started on a sold-out campaign is lost at once', async () => {
    const { campaign } = await createWonCoupon(server, { stockTotal: 1 });

    expect(await startPlay(await createUser(server), campaign)).toMatchObject({
      result: 'lost',
      lossReason: 'sold_out',
    });
  });

  test('a play finished on a sold-out campaign costs no cooldown', async () => {
    const { owner, buyer, campaign } = await createCampaign({ stockTotal: 1 });
    const play = await startPlay(buyer, campaign);
    await playCampaign(await createUser(server), campaign);
    await finishPlay(buyer, play);
    await readBody(owner.put(`/campaigns/${campaign.id}/stock`, { stockTotal: 2 }));

    expect((await playCampaign(buyer, campaign)).result).toBe('won');
  });
});
