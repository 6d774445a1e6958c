import { expect, test } from 'vitest';
import { DAY_MS } from '../../src/time.js';
import { readBody } from '../support/client.js';
import {
  createDraft,
  createPartner,
  createUser,
  createWonCoupon,
  publishCampaign,
  redeemCoupon,
} from '../support/fixtures.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();

async function createCampaign(fields = {}) {
  const partner = await createPartner(server);
  const campaign = await publishCampaign(server, partner, fields);
  return { ...partner, campaign, path: `/campaigns/${campaign.id}` };
}

test('a scheduled campaign starts and ends by the clock', async () => {
  const { owner, path } = await createCampaign({
    startAt: '2027-03-02T00:00:00Z',
    endAt: '2027-03-03T00:00:00Z',
  });

  const statuses = [];
  for (const instant of ['2027-03-01T23:59:59Z', '2027-03-02T00:00:00Z', '2027-03-03T00:00:00Z']) {
    server.clock.setNow(instant);
    statuses.push((await readBody(owner.get(path))).status);
  }

  expect(statuses).toEqual(['scheduled', 'live', 'ended']);
});

test('a paused campaign cannot be played', async () => {
  const { owner, path } = await createCampaign();
  await readBody(owner.post(`${path}/pause`));

  expect((await (await createUser(server)).post(`${path}/plays`)).body.code).toBe('campaign_not_live');
});

test('resuming makes a paused campaign live', async () => {
  const { owner, path } = await createCampaign();
  await readBody(owner.post(`${path}/pause`));

  expect((await owner.post(`${path}/resume`)).body.status).toBe('live');
});

test('an ended campaign cannot be resumed', async () => {
  const { owner, path } = await createCampaign();
  await readBody(owner.post(`${path}/end`));

  expect((await owner.post(`${path}/resume`)).body.code).toBe('campaign_state_conflict');
});

test('a coupon stays valid after its campaign has ended', async () => {
  const won = await createWonCoupon(server);
  await readBody(won.owner.post(`/campaigns/${won.campaign.id}/end`));

  expect((await redeemCoupon(won, won.coupon)).code6).toBe(won.coupon.code6);
});

test('adding stock makes a sold-out campaign live again', async () => {
  const { owner, campaign } = await createWonCoupon(server, { stockTotal: 1 });

  const { body } = await owner.put(`/campaigns/${campaign.id}/stock`, { stockTotal: 900 });

  expect(body).toMatchObject({ status: 'live', stockTotal: 900, stockLeft: 899 });
});

test('stock cannot be lowered', async () => {
  const { owner, path } = await createCampaign({ stockTotal: 50 });

  expect((await owner.put(`${path}/stock`, { stockTotal: 49 })).body.errors).toEqual([
    { field: 'stockTotal', code: 'too_small', limit: 50 },
  ]);
});

test('copy and end date can change after publishing', async () => {
  const { owner, path } = await createCampaign();
  const changes = { title: 'New title', endAt: '2027-06-01T00:00:00.000Z' };

  expect((await owner.patch(path, changes)).body).toMatchObject(changes);
});

test('the reward cannot change after publishing', async () => {
  const { owner, path } = await createCampaign();

  expect((await owner.patch(path, { reward: { type: 'percent', percent: 1 } })).status).toBe(422);
});

test('a published campaign cannot be replaced like a draft', async () => {
  const { owner, path, campaign } = await createCampaign();

  expect((await owner.put(path, campaign)).body.code).toBe('campaign_state_conflict');
});

test('a published campaign cannot be deleted', async () => {
  const { owner, path } = await createCampaign();

  expect((await owner.delete(path)).body.code).toBe('campaign_state_conflict');
});

test('a deleted draft leaves the list', async () => {
  const partner = await createPartner(server);
  await readBody(partner.owner.delete(`/campaigns/${(await createDraft(server, partner)).id}`));

  expect((await partner.owner.get(`/brands/${partner.brand.id}/campaigns`)).body.items).toEqual([]);
});

test('a duplicate is a draft that runs as long as the original', async () => {
  const { owner, path, campaign } = await createCampaign();
  server.clock.advanceBy(30 * DAY_MS);

  const { body } = await owner.post(`${path}/duplicate`);

  expect(body).toMatchObject({
    status: 'draft',
    title: campaign.title,
    startAt: null,
    endAt: '2027-04-14T10:00:00.000Z',
  });
});

test('the list is filtered by status', async () => {
  const partner = await createCampaign();
  await createDraft(server, partner);

  const { body } = await partner.owner.get(`/brands/${partner.brand.id}/campaigns?status=live`);

  expect(body.items.map(({ id }) => id)).toEqual([partner.campaign.id]);
});

test('a preview issues no coupon and takes no stock', async () => {
  const { owner, path } = await createCampaign({ stockTotal: 1 });
  const { challenge } = await readBody(owner.post(`${path}/previews`));

  const outcome = await readBody(
    owner.post(`${path}/previews/finish`, { challenge, answers: {}, elapsedSec: 3 }),
  );

  expect([
    outcome.result,
    (await owner.get(path)).body.stockLeft,
    (await owner.get('/wallet')).body.items,
  ]).toEqual(['won', 1, []]);
});
