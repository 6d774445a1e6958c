import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BillingScreen } from '../../src/screens/billing/BillingScreen';
import { InvoiceScreen } from '../../src/screens/billing/InvoiceScreen';
import { PaymentCardScreen } from '../../src/screens/billing/PaymentCardScreen';
import { createProblem, renderScreen } from '../support';

const createDinars = (amountMinor) => ({ amountMinor, currency: 'TND', exponent: 3 });
const partner = { brand: { id: 'b1', name: 'Café <b>Jasmin</b>' }, stores: [] };
const billing = {
  plan: 'free',
  acceptsCards: true,
  card: null,
  paymentInstructions: 'Transfer to TN59 1000',
  operatorName: 'Perkade SARL',
  operatorContact: 'billing@example.com',
  balances: [
    {
      fee: createDinars(300),
      billableRedemptionCount: 12,
      accrued: createDinars(2400),
      billable: createDinars(1200),
    },
  ],
  canInvoiceNow: true,
  standing: 'good',
  blocksAt: null,
};
const invoice = {
  id: 'i1',
  number: 1001,
  month: '2026-12-01',
  status: 'open',
  total: createDinars(1200),
  redemptionCount: 4,
  issuedAt: '2027-01-01T03:00:00.000Z',
  paidAt: null,
  lines: [
    {
      campaignTitle: '<img src=x>',
      storeName: 'La Marsa',
      redemptionCount: 4,
      fee: createDinars(300),
      amount: createDinars(1200),
    },
  ],
};

describe('the Billing tab', () => {
  async function renderBilling(overrides = {}, device = {}) {
    const routes = {
      'GET /billing': { ...billing, ...overrides },
      'GET /billing/invoices': { items: [], nextCursor: null },
      'POST /billing/invoices': { items: [invoice], nextCursor: null },
    };
    const rendered = await renderScreen(BillingScreen, { partner, routes, device });
    await screen.findByText(/No invoices yet/);
    return rendered;
  }

  test('shows the plan, the fee and both totals', async () => {
    await renderBilling();
    for (const text of ['Free plan', '0.300 DT per redemption', '2.400 DT', '1.200 DT'])
      expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('shows no zero to pay beside accrued fees', async () => {
    await renderBilling({ balances: [{ ...billing.balances[0], billable: createDinars(0) }] });
    expect(screen.queryByText('To pay')).toBeNull();
  });

  test.each([
    ['the server has no processor', { acceptsCards: false }, {}],
    ['the app has no tokenizer', {}, { cardTokenizer: null }],
  ])('replaces card entry with instructions when %s', async (_, overrides, device) => {
    await renderBilling({ ...overrides, standing: 'blocked', blocksAt: invoice.issuedAt }, device);
    expect(screen.queryByText('Add a card')).toBeNull();
    expect(screen.getByText('Transfer to TN59 1000')).toBeOnTheScreen();
    expect(screen.getByText('billing@example.com')).toBeOnTheScreen();
  });

  test('warns with the date of the block', async () => {
    await renderBilling({ standing: 'warning', blocksAt: '2099-02-10T12:00:00.000Z' });
    expect(screen.getByText(/^Settle your fees by 1[01] Feb 2099/)).toBeOnTheScreen();
  });

  test('opens the invoice that "Invoice now" issues', async () => {
    const { navigationActions } = await renderBilling();
    fireEvent.press(screen.getByRole('button', { name: 'Invoice now' }));
    await waitFor(() =>
      expect(navigationActions).toMatchObject([{ name: 'Invoice', params: { invoiceId: 'i1' } }]),
    );
  });

  test('explains why the newest charges cannot be invoiced', async () => {
    await renderBilling({ canInvoiceNow: false });
    expect(screen.getByRole('button', { name: 'Invoice now' })).toBeDisabled();
    expect(screen.getByText(/can still be undone/)).toBeOnTheScreen();
  });

  test('disables the announced products', async () => {
    await renderBilling();
    for (const name of ['Order', 'Flow Board', 'Queue', 'Booking'])
      expect(screen.getByRole('button', { name: `${name}, Coming soon` })).toBeDisabled();
  });
});

describe('the card form', () => {
  async function submitCard(number, expiry, response: object = billing) {
    const rendered = await renderScreen(PaymentCardScreen, {
      partner,
      routes: { 'POST /billing/card': response },
    });
    fireEvent.changeText(screen.getByLabelText('Card number'), number);
    fireEvent.changeText(screen.getByLabelText('Expiry date'), expiry);
    fireEvent.changeText(screen.getByLabelText('Security code'), '987');
    fireEvent.press(screen.getByRole('button', { name: 'Save card' }));
    return rendered;
  }

  test('sends only the token', async () => {
    const { api, navigation } = await submitCard('5555 5555 5555 4444', '1299');
    await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Previous'));
    expect(api.getRequests('POST /billing/card').map(({ body }) => body)).toEqual([
      { token: 'fake_mastercard_4444_12_2099' },
    ]);
    expect(JSON.stringify(api.requests)).not.toContain('5555');
  });

  test('shows checksum and expiry errors without a request', async () => {
    const { api } = await submitCard('4242 4242 4242 4241', '01/20');
    expect(await screen.findByText('Check the number on your card')).toBeOnTheScreen();
    expect(screen.getByText('This card has expired')).toBeOnTheScreen();
    expect(api.getRequests('POST /billing/card')).toEqual([]);
  });

  test('keeps its input when the card is declined', async () => {
    await submitCard('4000000000000002', '1299', createProblem(402, 'card_declined'));
    expect(await screen.findByText(/This card was declined/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Card number')).toHaveDisplayValue('4000 0000 0000 0002');
  });
});

describe('an invoice', () => {
  const renderInvoice = (routes = {}, language = undefined) =>
    renderScreen(InvoiceScreen, {
      partner,
      language,
      params: { invoiceId: 'i1' },
      routes: { 'GET /billing': billing, 'GET /billing/invoices/{id}': invoice, ...routes },
    });

  async function getSharedHtml(language, buttonName) {
    const { device } = await renderInvoice({}, language);
    fireEvent.press(await screen.findByRole('button', { name: buttonName }));
    await waitFor(() => expect(device.documents.shareHtmlAsPdf).toHaveBeenCalled());
    return jest.mocked(device.documents.shareHtmlAsPdf).mock.calls[0][0].html;
  }

  test('escapes names in its PDF', async () => {
    const html = await getSharedHtml('en', 'Share as PDF');
    expect(html).toContain('&lt;img src=x&gt;');
    expect(html).toContain('Café &lt;b&gt;Jasmin&lt;/b&gt;');
  });

  test('has a right-to-left PDF in Arabic', async () => {
    expect(await getSharedHtml('ar', 'مشاركة بصيغة PDF')).toContain('<html lang="ar" dir="rtl">');
  });

  test('can be paid again after a failed payment', async () => {
    const card = { network: 'visa', lastDigits: '4242', expiryMonth: 12, expiryYear: 2099 };
    const payRoute = 'POST /billing/invoices/{id}/pay';
    const { api } = await renderInvoice({
      'GET /billing': { ...billing, card },
      [payRoute]: createProblem(503, 'processor_unavailable'),
    });
    fireEvent.press(await screen.findByRole('button', { name: 'Pay now' }));
    await screen.findByText(/payment service is not answering/);
    api.routes[payRoute] = api.routes['GET /billing/invoices/{id}'] = { ...invoice, status: 'paid' };
    fireEvent.press(screen.getByRole('button', { name: 'Pay now' }));
    expect(await screen.findByText('Paid')).toBeOnTheScreen();
  });
});
