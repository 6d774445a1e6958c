import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { moderationCommands } from '../../src/moderation/commands.js';
import { readBody } from '../support/client.js';
import {
  createDraft,
  createPartner,
  createUser,
  createWonCoupon,
  redeemCoupon,
  TUNIS_STORE,
} from '../support/fixtures.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();

const runCommand = (name, ...commandArguments) =>
  moderationCommands.find((command) => command.name === name).run(server.context, commandArguments);
const reportCampaign = (user, campaign, body = {}) =>
  user.post(`/campaigns/${campaign.id}/reports`, { reason: 'misleading', ...body });

async function listFeedIds(user) {
  const { items } = await readBody(user.get(`/feed?lat=${TUNIS_STORE.lat}&lng=${TUNIS_STORE.lng}&limit=50`));
  return items.map(({ id }) => id);
}

describe('reports', () => {
  test("lists a member's latest report once, without control characters", async () => {
    const { buyer, campaign } = await createWonCoupon(server);
    await readBody(reportCampaign(buyer, campaign, { comment: 'First version' }));
    await readBody(
      reportCampaign(buyer, campaign, { reason: 'not_honoured', comment: 'Refused\u001b\ntwice' }),
    );
    expect(await runCommand('list-reports')).toContain(
      `${campaign.id} "Spin for 25% off" by "Café Jasmin"\n  not_honoured "Refused twice"`,
    );
  });

  test('refuses a report of a draft', async () => {
    const draft = await createDraft(server, await createPartner(server));
    expect((await reportCampaign(await createUser(server), draft)).status).toBe(404);
  });

  test('names the limit of a comment', async () => {
    const { buyer, campaign } = await createWonCoupon(server);
    const { body } = await reportCampaign(buyer, campaign, { comment: 'x'.repeat(1001) });
    expect(body.errors).toEqual([{ field: 'comment', code: 'too_long', limit: 1000 }]);
  });

  test('omits dismissed reports', async () => {
    const { buyer, campaign } = await createWonCoupon(server);
    await readBody(reportCampaign(buyer, campaign));
    await runCommand('dismiss-reports', campaign.id);
    expect(await runCommand('list-reports')).not.toContain(campaign.id);
  });
});

describe('remove-campaign', () => {
  test('takes the campaign out of the feed', async () => {
    const { buyer, campaign } = await createWonCoupon(server);
    expect(await listFeedIds(buyer)).toContain(campaign.id);
    await runCommand('remove-campaign', campaign.id);
    expect(await listFeedIds(buyer)).not.toContain(campaign.id);
  });

  test.each(['publish', 'resume'])('cannot be reversed by the owner with %s', async (action) => {
    const { owner, buyer, campaign } = await createWonCoupon(server);
    await runCommand('remove-campaign', campaign.id);
    await owner.post(`/campaigns/${campaign.id}/${action}`);
    expect(await listFeedIds(buyer)).not.toContain(campaign.id);
  });

  test('leaves issued coupons valid', async () => {
    const won = await createWonCoupon(server);
    await runCommand('remove-campaign', won.campaign.id);
    await expect(redeemCoupon(won, won.coupon)).resolves.toHaveProperty('id');
  });

  test.each(['spin', randomUUID()])('refuses an unknown id (%#)', async (campaignId) => {
    await expect(runCommand('remove-campaign', campaignId)).rejects.toThrow(campaignId);
  });
});

describe('hidden brands', () => {
  test('leave the feed until they are shown again', async () => {
    const { buyer, brand, campaign } = await createWonCoupon(server);
    await readBody(buyer.put(`/me/hidden-brands/${brand.id}`));
    expect(await listFeedIds(buyer)).not.toContain(campaign.id);
    await readBody(buyer.delete(`/me/hidden-brands/${brand.id}`));
    expect(await listFeedIds(buyer)).toContain(campaign.id);
  });

  test('are paged by name, once each', async () => {
    const buyer = await createUser(server);
    for (const name of ['C', 'A', 'B']) {
      const { brand } = await createPartner(server, { name });
      await readBody(buyer.put(`/me/hidden-brands/${brand.id}`));
      await readBody(buyer.put(`/me/hidden-brands/${brand.id}`));
    }
    const firstPage = await readBody(buyer.get('/me/hidden-brands?limit=2'));
    const secondPage = await readBody(buyer.get(`/me/hidden-brands?limit=2&cursor=${firstPage.nextCursor}`));
    expect([...firstPage.items, ...secondPage.items].map(({ name }) => name)).toEqual(['A', 'B', 'C']);
  });
});
