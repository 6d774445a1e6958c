import { describe, expect, it } from 'vitest';
import { readBody } from '../support/client.js';
import { createPartner, createStaff, createUser, createWonCoupon } from '../support/fixtures.js';
import { useTestServer } from '../support/server.js';

const inviteStaff = ({ owner, store }, email) => owner.post(`/stores/${store.id}/staff`, { email });

describe('staff', () => {
  const server = useTestServer();
  const listStaff = async ({ owner, store }) =>
    (await readBody(owner.get(`/stores/${store.id}/staff`))).items;

  it('gives access to an address that signs up after the invitation', async () => {
    const partner = await createPartner(server);
    await readBody(inviteStaff(partner, ' Sami@Example.com\u200f'));
    const staff = await createUser(server, { email: 'sami@example.com' });
    expect(await readBody(staff.get('/me/partner'))).toMatchObject({
      brand: null,
      stores: [{ id: partner.store.id, role: 'staff' }],
    });
  });

  it("writes to a new address in the owner's language", async () => {
    const partner = await createPartner(server);
    await readBody(partner.owner.patch('/me', { locale: 'fr' }));
    await readBody(inviteStaff(partner, 'lina@example.com'));
    expect(server.inbox.listMails('lina@example.com')[0].subject).toBe(
      'Rejoignez l’équipe Café Jasmin sur Perkade',
    );
  });

  it('writes to a member in their own language', async () => {
    const invitee = await createUser(server, { locale: 'de' });
    await readBody(inviteStaff(await createPartner(server), invitee.email));
    expect(server.inbox.listMails(invitee.email)[0].subject).toBe(
      'Komm ins Team von Café Jasmin auf Perkade',
    );
  });

  it('lists an address once after two invitations', async () => {
    const partner = await createPartner(server);
    await readBody(inviteStaff(partner, 'nour@example.com'));
    await readBody(inviteStaff(partner, 'NOUR@example.com'));
    expect(await listStaff(partner)).toMatchObject([{ email: 'nour@example.com' }]);
  });

  it('refuses a redemption as soon as the staff member is removed', async () => {
    const partner = await createWonCoupon(server);
    const staff = await createStaff(server, partner.store.id);
    const [member] = await listStaff(partner);
    await readBody(partner.owner.delete(`/stores/${partner.store.id}/staff/${member.id}`));
    const response = await staff.post('/redemptions', {
      storeId: partner.store.id,
      code: partner.coupon.code6,
    });
    expect(response.status).toBe(403);
  });

  it("does not remove another store's staff", async () => {
    const [partner, other] = [await createPartner(server), await createPartner(server)];
    const member = await readBody(inviteStaff(partner, 'omar@example.com'));
    await other.owner.delete(`/stores/${other.store.id}/staff/${member.id}`);
    expect(await listStaff(partner)).toHaveLength(1);
  });

  it('does not let staff invite others', async () => {
    const { store } = await createPartner(server);
    const response = await inviteStaff(
      { owner: await createStaff(server, store.id), store },
      'friend@example.com',
    );
    expect(response.status).toBe(403);
  });

  it('refuses the 51st staff member', async () => {
    const partner = await createPartner(server);
    await server.query(
      `INSERT INTO staff_members (store_id, email, invited_at) SELECT $1, index || '@example.com', now() FROM generate_series(1, 50) AS index`,
      [partner.store.id],
    );
    expect((await inviteStaff(partner, 'extra@example.com')).body).toMatchObject({
      code: 'staff_limit_reached',
      limit: 50,
    });
  });

  it('limits the mails to one address', async () => {
    const partner = await createPartner(server);
    const responses = await Promise.all(
      Array.from({ length: 11 }, () => inviteStaff(partner, 'busy@example.com')),
    );
    expect(responses.filter(({ ok }) => !ok).map(({ body }) => body.code)).toEqual(['rate_limited']);
  });
});

describe('staff without a working mail server', () => {
  const server = useTestServer({
    overrides: { mailer: { sendMail: () => Promise.reject(new Error('SMTP is down.')) } },
  });

  it('grants access and reports that the mail was not sent', async () => {
    const invitation = await readBody(inviteStaff(await createPartner(server), 'sami@example.com'));
    expect(invitation).toMatchObject({ email: 'sami@example.com', isMailSent: false });
  });
});
