/** @jest-environment <rootDir>/test/wallet/riyadhEnvironment.js */
import { screen } from '@testing-library/react-native';
import { CouponScreen } from '../../src/screens/wallet/CouponScreen';
import { renderScreen } from '../support';
import { createCoupon } from './fixtures';

const coupon = createCoupon({ issuedAt: '2027-03-01T22:30:00.000Z', expiresAt: '2027-03-08T22:30:00.000Z' });

function renderCouponAt(instant: string) {
  jest.useFakeTimers({ now: Date.parse(instant), advanceTimers: true });
  return renderScreen(CouponScreen, {
    params: { couponId: coupon.id },
    routes: { 'GET /coupons/{id}': coupon },
  });
}

afterEach(() => jest.useRealTimers());

test('a coupon issued at 2027-03-01T22:30Z for 7 days is valid until 9 March 01:30 in Riyadh', async () => {
  await renderCouponAt('2027-03-09T01:29:00+03:00');

  expect(await screen.findByText('Valid until 9 Mar, 01:30')).toBeOnTheScreen();
});

test('the same coupon is shown as expired at 01:31 in Riyadh', async () => {
  await renderCouponAt('2027-03-09T01:31:00+03:00');

  expect(await screen.findByText('Expired')).toBeOnTheScreen();
});
