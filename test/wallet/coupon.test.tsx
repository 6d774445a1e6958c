import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { Path, Rect } from 'react-native-svg';
import { CouponScreen } from '../../src/screens/wallet/CouponScreen';
import { WalletScreen } from '../../src/screens/wallet/WalletScreen';
import { createProblem, renderScreen } from '../support';
import { createCoupon, createWalletRoute, HOUR_MS } from './fixtures';

async function renderCoupon(coupon = createCoupon(), options = {}) {
  const rendered = await renderScreen(CouponScreen, {
    params: { couponId: coupon.id },
    routes: { 'GET /coupons/{id}': coupon },
    ...options,
  });
  await screen.findByText('Café Jasmin');
  return rendered;
}

describe('the wallet', () => {
  test('says "No coupons yet" to a new buyer', async () => {
    await renderScreen(WalletScreen, { routes: { 'GET /wallet': createWalletRoute([]) } });

    expect(await screen.findByText('No coupons yet')).toBeOnTheScreen();
  });

  test('says "No active coupons" to a buyer who has only past ones', async () => {
    const coupons = [createCoupon({ status: 'expired' })];
    await renderScreen(WalletScreen, { routes: { 'GET /wallet': createWalletRoute(coupons) } });

    expect(await screen.findByText('No active coupons')).toBeOnTheScreen();
  });

  test('leads from an empty group to the active coupons', async () => {
    await renderScreen(WalletScreen, { routes: { 'GET /wallet': createWalletRoute([createCoupon()]) } });
    fireEvent.press(screen.getByRole('radio', { name: 'Expired' }));

    fireEvent.press(await screen.findByRole('button', { name: 'See active coupons' }));

    expect(await screen.findByText('Any coffee')).toBeOnTheScreen();
  });

  test('warns of a coupon that expires within a day', async () => {
    const coupon = createCoupon({ expiresAt: new Date(Date.now() + 5 * HOUR_MS).toISOString() });
    await renderScreen(WalletScreen, { routes: { 'GET /wallet': createWalletRoute([coupon]) } });

    expect(await screen.findByText('Expires in 5 hours')).toBeOnTheScreen();
  });

  test('names the recipient of a transferred coupon', async () => {
    const coupon = createCoupon({ status: 'transferred-out', recipientHandle: 'lina' });
    await renderScreen(WalletScreen, { routes: { 'GET /wallet': createWalletRoute([coupon]) } });

    fireEvent.press(screen.getByRole('radio', { name: 'Transferred' }));

    expect(await screen.findByText(/Sent to .@lina/)).toBeOnTheScreen();
  });
});

describe('a coupon', () => {
  test('isolates 048 213 as left-to-right text in Arabic', async () => {
    await renderCoupon(createCoupon(), { language: 'ar' });

    expect(screen.getByText('\u2066048 213\u2069')).toHaveStyle({ writingDirection: 'ltr' });
  });

  test('draws its QR code black on white with a margin of four modules', async () => {
    await renderCoupon();

    const qrCode = screen.getByLabelText('QR code of the coupon');
    const modules = qrCode.findByType(Path).props;
    const background = qrCode.findByType(Rect).props;
    expect([modules.stroke, background.fill]).toEqual(['#000000', '#FFFFFF']);
    expect(-background.x / modules.strokeWidth).toBeCloseTo(4);
  });

  test('shows the time and store of its redemption instead of its codes', async () => {
    const redeemedAt = new Date().toISOString();
    await renderCoupon(createCoupon({ status: 'redeemed', redeemedAt, redeemedStoreName: 'Lac 2' }));

    expect(screen.getByText(/\d\d:\d\d · Lac 2/)).toBeOnTheScreen();
    expect(screen.queryByText(/048 213/)).toBeNull();
  });

  test('that has expired leads to the feed', async () => {
    const { navigationActions } = await renderCoupon(createCoupon({ status: 'expired' }));

    fireEvent.press(screen.getByRole('button', { name: 'Find offers' }));

    expect(navigationActions).toMatchObject([{ name: 'BuyerTabs', params: { screen: 'Feed' } }]);
  });

  test('names the sender of a gift and offers no transfer', async () => {
    await renderCoupon(createCoupon({ isGift: true, senderHandle: 'lina' }));

    expect(screen.getByText(/Gift from .@lina/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Transfer' })).toBeNull();
  });

  test('of another account is reported as missing', async () => {
    await renderScreen(CouponScreen, {
      params: { couponId: 'other' },
      routes: { 'GET /coupons/{id}': createProblem(404, 'coupon_not_found') },
    });

    expect(await screen.findByText('Not in your wallet')).toBeOnTheScreen();
  });
});

describe('the brightness', () => {
  test('is raised for an active coupon and restored on leaving', async () => {
    const { display } = (await renderCoupon()).device;
    expect(display.maximizeBrightness).toHaveBeenCalledTimes(1);
    expect(display.restoreBrightness).not.toHaveBeenCalled();

    fireEvent.press(screen.getByRole('button', { name: 'Back' }));

    expect(display.restoreBrightness).toHaveBeenCalledTimes(1);
  });

  test('is restored when the app leaves the foreground', async () => {
    const addEventListener = jest.mocked(AppState.addEventListener).mockClear();
    const { display } = (await renderCoupon()).device;

    await act(async () => addEventListener.mock.calls.forEach(([, listener]) => listener('background')));

    expect(display.restoreBrightness).toHaveBeenCalledTimes(1);
  });
});
