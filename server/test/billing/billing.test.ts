import { describe, expect, test, vi } from 'vitest';
import { billingCommands } from '../../src/billing/commands.js';
import { DAY_MS, HOUR_MS } from '../../src/time.js';
import { readBody } from '../support/client.js';
import { createFakePaymentProcessor } from '../support/fake-payment-processor.js';
import { createDraft, createUser, createWonCoupon, playCampaign, redeemCoupon } from '../support/fixtures.js';
import { useTestServer } from '../support/server.js';

const NEXT_MONTH = '2027-04-01T09:00:00Z';

/** A brand with `redemptionCount` charges of 0.300 TND. */
async function createChargedBrand(server, redemptionCount = 1) {
  const won = await createWonCoupon(server, { endAt: '2028-01-01T00:00:00Z' });
  await redeemCoupon(won, won.coupon);
  for (let index = 1; index < redemptionCount; index++) {
    await redeemCoupon(won, (await playCampaign(await createUser(server), won.campaign)).coupon);
  }
  return won;
}

const getBilling = ({ owner }) => readBody(owner.get('/billing'));
const listInvoices = async ({ owner }) => (await readBody(owner.get('/billing/invoices'))).items;
const attemptPublishing = async (server, partner) =>
  (await partner.owner.post(`/campaigns/${(await createDraft(server, partner)).id}/publish`)).body;

async function runInvoices(server) {
  server.clock.setNow(NEXT_MONTH);
  await server.runJob('run_invoices');
}

describe('without a payment processor', () => {
  const server = useTestServer({ settings: { PAYMENT_INSTRUCTIONS: 'Pay by bank transfer.' } });
  const markInvoicePaid = (number) =>
    billingCommands.find(({ name }) => name === 'mark-invoice-paid').run(server.context, [String(number)]);

  test('charges accrue on the free plan, which says how to pay', async () => {
    expect(await getBilling(await createChargedBrand(server, 2))).toMatchObject({
      plan: 'free',
      acceptsCards: false,
      paymentInstructions: 'Pay by bank transfer.',
      balances: [
        {
          fee: { amountMinor: 300 },
          billableRedemptionCount: 2,
          accrued: { amountMinor: 600 },
          billable: { amountMinor: 0 },
        },
      ],
    });
  });

  test('a card is refused', async () => {
    const { owner } = await createChargedBrand(server);

    expect((await owner.post('/billing/card', { token: 'token' })).body.code).toBe('card_payments_disabled');
  });

  test('the monthly invoice is itemised by campaign and store', async () => {
    const partner = await createChargedBrand(server, 3);
    await runInvoices(server);

    const [{ id }] = await listInvoices(partner);

    expect(await readBody(partner.owner.get(`/billing/invoices/${id}`))).toMatchObject({
      month: '2027-03-01',
      status: 'open',
      total: { amountMinor: 900, currency: 'TND' },
      lines: [
        {
          campaignTitle: 'Spin for 25% off',
          storeName: 'La Marsa',
          redemptionCount: 3,
          amount: { amountMinor: 900 },
        },
      ],
    });
  });

  test('the current month is not invoiced', async () => {
    const partner = await createChargedBrand(server);
    server.clock.setNow('2027-03-31T09:00:00Z');
    await server.runJob('run_invoices');

    expect(await listInvoices(partner)).toEqual([]);
  });

  test('an undone redemption is not invoiced', async () => {
    const won = await createWonCoupon(server);
    await readBody(
      won.owner.post(`/stores/${won.store.id}/redemptions/${(await redeemCoupon(won, won.coupon)).id}/undo`),
    );
    await runInvoices(server);

    expect(await listInvoices(won)).toEqual([]);
  });

  test.each([
    [0, 0],
    [HOUR_MS, 1],
  ])(
    'invoicing on request %i ms after the redemption issues %i invoices',
    async (elapsedMs, expectedCount) => {
      const { owner } = await createChargedBrand(server);
      server.clock.advanceBy(elapsedMs);

      expect((await readBody(owner.post('/billing/invoices'))).items).toHaveLength(expectedCount);
    },
  );

  test.each([
    [19, 'good'],
    [20, 'warning'],
    [30, 'blocked'],
  ])('%i days after the oldest unpaid charge the standing is %s', async (dayCount, expectedStanding) => {
    const partner = await createChargedBrand(server);
    server.clock.advanceBy(dayCount * DAY_MS);

    expect(await getBilling(partner)).toMatchObject({
      standing: expectedStanding,
      blocksAt: '2027-03-31T10:00:00.000Z',
    });
  });

  test('a blocked brand cannot publish', async () => {
    const partner = await createChargedBrand(server);
    server.clock.setNow(NEXT_MONTH);

    expect((await attemptPublishing(server, partner)).code).toBe('payment_overdue');
  });

  test('a blocked brand can still redeem', async () => {
    const partner = await createChargedBrand(server);
    server.clock.setNow(NEXT_MONTH);
    const { coupon } = await playCampaign(partner.buyer, partner.campaign);

    expect((await redeemCoupon(partner, coupon)).code6).toBe(coupon.code6);
  });

  test("the operator's command lifts the block", async () => {
    const partner = await createChargedBrand(server);
    await runInvoices(server);

    await markInvoicePaid((await listInvoices(partner))[0].number);

    expect((await attemptPublishing(server, partner)).status).toBe('live');
  });

  test("the operator's command names an unknown invoice", async () => {
    await expect(markInvoicePaid(7)).rejects.toThrow('No unpaid invoice has the number "7"');
  });

  test("another brand's invoice is not found", async () => {
    const [partner, otherPartner] = [await createChargedBrand(server), await createChargedBrand(server)];
    await runInvoices(server);

    expect(
      (await otherPartner.owner.get(`/billing/invoices/${(await listInvoices(partner))[0].id}`)).status,
    ).toBe(404);
  });
});

describe('with a payment processor', () => {
  const paymentProcessor = createFakePaymentProcessor();
  const server = useTestServer({ settings: { LOG_LEVEL: 'silent' }, overrides: { paymentProcessor } });
  const addCard = ({ owner }, lastDigits = '4242') =>
    owner.post('/billing/card', { token: `fake_visa_${lastDigits}_12_2030` });

  async function getCustomerId({ brand }) {
    return (await server.query('SELECT customer_id FROM payment_cards WHERE brand_id = $1', [brand.id]))[0]
      .customer_id;
  }

  async function listPaidAmounts(partner) {
    const customerId = await getCustomerId(partner);
    return paymentProcessor.payments
      .filter((payment) => payment.customerId === customerId)
      .map(({ amount }) => amount.amountMinor);
  }

  test('a card makes the accrued charges billable', async () => {
    expect((await addCard(await createChargedBrand(server))).body).toMatchObject({
      plan: 'paid',
      card: { lastDigits: '4242' },
      balances: [{ accrued: { amountMinor: 0 }, billable: { amountMinor: 300 } }],
    });
  });

  test('a declined card is reported', async () => {
    expect((await addCard(await createChargedBrand(server), '0002')).body.code).toBe('card_declined');
  });

  test.each([{ token: '4242424242424242' }, { token: 'token', number: '4242424242424242' }])(
    '%j is refused without being echoed',
    async (body) => {
      const { status, text } = await (await createChargedBrand(server)).owner.post('/billing/card', body);

      expect([status, text.includes('4242')]).toEqual([422, false]);
    },
  );

  test('a card lifts the block', async () => {
    const partner = await createChargedBrand(server);
    server.clock.setNow(NEXT_MONTH);

    expect((await addCard(partner)).body.standing).toBe('good');
  });

  test('concurrent and repeated invoice runs charge once', async () => {
    const partner = await createChargedBrand(server, 2);
    await addCard(partner);

    await Promise.all([runInvoices(server), runInvoices(server)]);
    await runInvoices(server);

    expect([(await listInvoices(partner)).length, await listPaidAmounts(partner)]).toEqual([1, [600]]);
  });

  test('a payment whose response was lost is settled by the next run without a second charge', async () => {
    const partner = await createChargedBrand(server);
    await addCard(partner);
    const { chargeCard } = paymentProcessor;
    const spy = vi
      .spyOn(paymentProcessor, 'chargeCard')
      .mockImplementation((request) => chargeCard(request).then(() => Promise.reject(new Error('timeout'))));
    await runInvoices(server);
    spy.mockRestore();

    await runInvoices(server);

    expect([(await listInvoices(partner))[0].status, await listPaidAmounts(partner)]).toEqual([
      'paid',
      [300],
    ]);
  });

  test('a declined payment is reported when it is retried', async () => {
    const partner = await createChargedBrand(server);
    await addCard(partner, '0341');
    await runInvoices(server);
    const [invoice] = await listInvoices(partner);

    const { body } = await partner.owner.post(`/billing/invoices/${invoice.id}/pay`);

    expect([invoice.status, body.code]).toEqual(['declined', 'payment_declined']);
  });

  test('a new card pays a declined invoice', async () => {
    const partner = await createChargedBrand(server);
    await addCard(partner, '0341');
    await runInvoices(server);

    await addCard(partner);

    expect((await listInvoices(partner))[0].status).toBe('paid');
  });

  test('deleting the account has the processor forget the card', async () => {
    const partner = await createWonCoupon(server);
    await addCard(partner);
    const customerId = await getCustomerId(partner);
    await readBody(partner.owner.delete('/me'));

    const [{ payload }] = await server.query(
      "SELECT payload FROM graphile_worker._private_jobs WHERE payload::jsonb ? 'customerId'",
    );
    await server.runJob('delete_payment_customer', payload);

    expect(paymentProcessor.digitsByCustomerId.has(customerId)).toBe(false);
  });
});
