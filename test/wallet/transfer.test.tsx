import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { CouponTransferScreen } from '../../src/screens/wallet/CouponTransferScreen';
import { createProblem, renderScreen, setOnline } from '../support';
import { createCoupon } from './fixtures';

const TRANSFER_ROUTE = 'POST /coupons/{id}/transfer';
const getRecipientField = () => screen.getByLabelText('Friend’s email or handle');

function renderTransfer(response: object = createCoupon({ status: 'transferred-out' })) {
  return renderScreen(CouponTransferScreen, {
    params: { couponId: 'coupon-1' },
    routes: { 'GET /coupons/{id}': createCoupon(), [TRANSFER_ROUTE]: response },
  });
}

function submitRecipient(recipient: string) {
  fireEvent.changeText(getRecipientField(), recipient);
  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
}

async function sendCoupon(recipient: string) {
  submitRecipient(recipient);
  fireEvent.press(await screen.findByRole('button', { name: 'Send coupon' }));
}

test('nothing is sent before the confirmation', async () => {
  const { api } = await renderTransfer();

  submitRecipient('lina');

  expect(await screen.findByText(/It goes to .@lina/)).toBeOnTheScreen();
  expect(api.getRequests(TRANSFER_ROUTE)).toEqual([]);
});

test('a pasted handle is sent in its normal form, and the screen closes', async () => {
  const { api, navigation } = await renderTransfer();

  await sendCoupon(' \u200f@Lina٢ ');

  await waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe('Previous'));
  expect(api.getRequests(TRANSFER_ROUTE)).toMatchObject([{ body: { recipient: 'lina2' } }]);
});

test.each(['', 'lina@', 'two words'])('the recipient %j is refused beside the field', async (recipient) => {
  await renderTransfer();

  submitRecipient(recipient);

  expect(await screen.findByText(/Enter an email address or a handle/)).toBeOnTheScreen();
});

test.each([
  ['recipient_not_found', /Nobody on Perkade/],
  ['recipient_is_holder', /That’s you/],
  ['gift_not_transferable', /can’t be transferred again/],
  ['already_redeemed', /already been redeemed/],
  ['expired', /has expired/],
  ['transferred', /already been transferred/],
  ['rate_limited', /Try again in an hour/],
])('the refusal %s has its own message and keeps the input', async (code, message) => {
  await renderTransfer(createProblem(409, code));

  await sendCoupon('lina');

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(getRecipientField()).toHaveDisplayValue('lina');
});

test('a transfer without a connection says so', async () => {
  await renderTransfer();
  await setOnline(false);

  await sendCoupon('lina');

  expect(await screen.findByText('Needs a connection')).toBeOnTheScreen();
});

test('a repeated transfer has the idempotency key of the failed one', async () => {
  const { api } = await renderTransfer(createProblem(502, 'unknown'));
  await sendCoupon('lina');
  await screen.findByText('Something went wrong. Try again.');

  await sendCoupon('lina');

  await waitFor(() => expect(api.getRequests(TRANSFER_ROUTE)).toHaveLength(2));
  const keys = api.getRequests(TRANSFER_ROUTE).map(({ headers }) => headers['Idempotency-Key']);
  expect(keys).toEqual([expect.any(String), keys[0]]);
});
