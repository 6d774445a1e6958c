import { describe, expect, test } from 'vitest';
import { accountCommands } from '../../src/accounts/commands.js';
import { DAY_MS } from '../../src/time.js';
import { readBody } from '../support/client.js';
import {
  createDraft,
  createPartner,
  createUser,
  createWonCoupon,
  playCampaign,
  publishCampaign,
  redeemCoupon,
} from '../support/fixtures.js';
import { useTestServer } from '../support/server.js';
import { createMemberWithHistory, findTablesContaining } from './history.js';

const server = useTestServer();

const deleteAccount = (user) => readBody(user.delete('/me'));
const listCouponStatuses = async (user) =>
  (await readBody(user.get('/wallet'))).items.map(({ status }) => status);

function readCounts(campaignId) {
  return server.query(
    `SELECT sum(play_count) AS plays, sum(win_count) AS wins,
       (SELECT count(*) FROM redemptions WHERE campaign_id = $1) AS redemptions
     FROM campaign_daily_stats WHERE campaign_id = $1`,
    [campaignId],
  );
}

describe('deleting a member', () => {
  test('leaves the id, email address and handle in no table or queued job', async () => {
    const { member } = await createMemberWithHistory(server);
    expect(await findTablesContaining(server, member.id)).toContain('public.plays');

    await deleteAccount(member);

    for (const identifier of [member.id, member.email, member.handle]) {
      expect(await findTablesContaining(server, identifier)).toEqual([]);
    }
  });

  test('has a foreign key that deletes or anonymizes for every column that names a user', async () => {
    const unhandledColumns = await server.query(
      `SELECT attrelid::regclass::text, attname FROM pg_attribute JOIN pg_class ON pg_class.oid = attrelid
       WHERE relkind = 'r' AND relnamespace = 'public'::regnamespace
         AND attname ~ '(user|owner|holder|staff|reporter|viewer)_id$'
         AND NOT EXISTS (
           SELECT FROM pg_constraint
           WHERE conrelid = attrelid AND attnum = ANY(conkey) AND confdeltype IN ('c', 'n')
         )`,
    );
    expect(unhandledColumns).toEqual([]);
  });

  test('keeps the counts of the campaign', async () => {
    const won = await createWonCoupon(server);
    await redeemCoupon(won, won.coupon);
    await deleteAccount(won.buyer);
    expect(await readCounts(won.campaign.id)).toEqual([{ plays: 1, wins: 1, redemptions: 1 }]);
  });

  test('ends every session', async () => {
    const user = await createUser(server);
    const secondSession = await createUser(server, { email: user.email });
    await deleteAccount(user);
    expect((await secondSession.get('/me')).status).toBe(401);
  });

  test('withdraws a mailed code', async () => {
    const { email, ...user } = await createUser(server);
    await readBody(server.anonymous.post('/auth/email-codes', { email }));
    const [code] = server.inbox.listMails(email)[0].subject.match(/\d{6}/);
    await deleteAccount(user);
    expect((await server.anonymous.post('/auth/sessions', { email, code })).body.code).toBe(
      'email_code_expired',
    );
  });

  test('makes an active coupon unknown at the counter', async () => {
    const { buyer, owner, store, coupon } = await createWonCoupon(server);
    await deleteAccount(buyer);
    const response = await owner.post('/redemptions/lookup', { storeId: store.id, code: coupon.code6 });
    expect(response.body.code).toBe('coupon_not_found');
  });

  test('succeeds with a coupon whose redemption was undone', async () => {
    const won = await createWonCoupon(server);
    const redemption = await redeemCoupon(won, won.coupon);
    await readBody(won.owner.post(`/stores/${won.store.id}/redemptions/${redemption.id}/undo`));
    expect((await won.buyer.delete('/me')).status).toBe(204);
  });

  test('keeps a coupon that was given away', async () => {
    const { buyer, coupon } = await createWonCoupon(server);
    const friend = await createUser(server);
    await readBody(buyer.post(`/coupons/${coupon.id}/transfer`, { recipient: friend.email }));
    await deleteAccount(buyer);
    expect(await listCouponStatuses(friend)).toEqual(['active']);
  });

  test('keeps the cooldown for a new account with the same address', async () => {
    const { buyer, campaign } = await createWonCoupon(server);
    await deleteAccount(buyer);
    const newAccount = await createUser(server, { email: buyer.email });
    expect((await newAccount.post(`/campaigns/${campaign.id}/plays`)).body.code).toBe('cooldown_active');
  });

  test('removes the email hash after 24 hours', async () => {
    const { buyer } = await createWonCoupon(server);
    const [{ hash }] = await server.query(
      "SELECT encode(email_hash, 'hex') AS hash FROM users WHERE id = $1",
      [buyer.id],
    );
    await deleteAccount(buyer);
    server.clock.advanceBy(DAY_MS + 1);
    await server.runJob('delete_elapsed_cooldowns');
    expect(await findTablesContaining(server, hash as string)).toEqual([]);
  });

  test('is available to the operator by email address', async () => {
    const user = await createUser(server);
    await accountCommands[0].run(server.context, [` ${user.email.toUpperCase()} `]);
    expect((await user.get('/me')).status).toBe(401);
  });
});

describe('deleting a brand owner', () => {
  test("previews the number of customers' coupons", async () => {
    const { owner, campaign } = await createWonCoupon(server);
    await playCampaign(owner, campaign);
    expect(await readBody(owner.get('/me/deletion-preview'))).toEqual({
      activeCouponCount: 1,
      brand: { name: 'Café Jasmin', customerCouponCount: 1, unpaidTotals: [] },
    });
  });

  test("voids customers' coupons", async () => {
    const { owner, buyer } = await createWonCoupon(server);
    await deleteAccount(owner);
    expect(await listCouponStatuses(buyer)).toEqual(['expired']);
  });

  test('ends campaigns, blanks drafts and closes stores', async () => {
    const partner = await createPartner(server);
    await publishCampaign(server, partner);
    await createDraft(server, partner);
    await deleteAccount(partner.owner);
    expect(
      await server.query(
        'SELECT state, title, closed_at FROM campaigns JOIN stores USING (brand_id) WHERE brand_id = $1 ORDER BY state',
        [partner.brand.id],
      ),
    ).toEqual([
      { state: 'draft', title: '', closed_at: server.clock.getNow() },
      { state: 'ended', title: 'Spin for 25% off', closed_at: server.clock.getNow() },
    ]);
  });

  test('queues the removal of uploaded media', async () => {
    const { member, imageUrl } = await createMemberWithHistory(server);
    await server.query('DELETE FROM graphile_worker._private_jobs');
    await deleteAccount(member);
    for (const job of await server.query('SELECT task_identifier FROM graphile_worker.jobs')) {
      await server.runJob(job.task_identifier as string);
    }
    expect((await server.anonymous.get(imageUrl)).status).toBe(404);
  });

  test('is refused while a charge is unpaid, and changes nothing', async () => {
    const won = await createWonCoupon(server);
    const otherBuyer = await createUser(server);
    await playCampaign(otherBuyer, won.campaign);
    await redeemCoupon(won, won.coupon);
    expect((await won.owner.delete('/me')).body).toMatchObject({ status: 409, code: 'unpaid_charges' });
    expect(await listCouponStatuses(otherBuyer)).toEqual(['active']);
  });

  test('is allowed once the charges are paid', async () => {
    const won = await createWonCoupon(server);
    await redeemCoupon(won, won.coupon);
    await server.query('UPDATE charges SET paid_at = now() WHERE brand_id = $1', [won.brand.id]);
    expect((await won.owner.delete('/me')).status).toBe(204);
  });

  test('leaves no active coupon when buyers play at the same time', async () => {
    const partner = await createPartner(server);
    const campaign = await publishCampaign(server, partner);
    const buyers = await Promise.all(Array.from({ length: 12 }, () => createUser(server)));
    await Promise.all([
      Promise.allSettled(buyers.map((buyer) => playCampaign(buyer, campaign))),
      deleteAccount(partner.owner),
    ]);
    expect(
      await server.query("SELECT FROM coupons WHERE brand_id = $1 AND status = 'active'", [partner.brand.id]),
    ).toEqual([]);
  });
});
