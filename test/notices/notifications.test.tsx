import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useExpiryReminders } from '../../src/hooks/useExpiryReminders';
import { useWalletSync } from '../../src/hooks/useWalletSync';
import { NotificationSettingsScreen } from '../../src/screens/notices/NotificationSettingsScreen';
import { refreshWallet } from '../../src/services/wallet';
import { createReminders } from '../../src/utils/reminders';
import { renderScreen } from '../support';
import { createFakeNotifications } from '../support/fakeDevice';
import { createCoupon, createWalletRoute, HOUR_MS, REWARD } from '../wallet/fixtures';

const openCoupon = jest.fn();

function SettingsWithSessionEffects(props) {
  useWalletSync();
  useExpiryReminders(openCoupon);
  return <NotificationSettingsScreen {...props} />;
}

async function renderSettings({ notifications = createFakeNotifications() } = {}) {
  const push = { register: jest.fn(async () => 'token'), onMessage: jest.fn((_listener) => () => {}) };
  const rendered = await renderScreen(SettingsWithSessionEffects, {
    device: { notifications, push },
    routes: {
      'GET /wallet': createWalletRoute([createCoupon()]),
      'GET /notices': { items: [], nextCursor: null, unreadCount: 0 },
    },
  });
  await waitFor(() => expect(notifications.replaceReminders).toHaveBeenCalled());
  const getReminders = () => jest.mocked(rendered.device.notifications.replaceReminders).mock.lastCall?.[0];
  return { ...rendered, push, getReminders };
}

async function receiveGift({ api, push }) {
  const notice = {
    id: 1,
    kind: 'gift',
    couponId: 'gift',
    brandName: 'Onyx',
    reward: REWARD,
    senderHandle: 'lina',
  };
  api.routes['GET /notices'] = { items: [notice], nextCursor: null, unreadCount: 1 };
  api.routes['GET /wallet'] = createWalletRoute([createCoupon(), createCoupon({ id: 'gift' })]);
  await act(async () => push.onMessage.mock.lastCall[0]({ couponId: 'gift' }));
}

describe('the reminder of a coupon', () => {
  test.each([
    ['a day before expiry', '2030-03-01T14:00', '2030-03-08T14:00', '2030-03-07T14:00'],
    [
      '3 hours before the end of a one-day validity',
      '2030-03-01T14:00',
      '2030-03-02T14:00',
      '2030-03-02T11:00',
    ],
    ['in the evening instead of at night', '2030-03-02T01:30', '2030-03-09T01:30', '2030-03-07T20:00'],
  ])('is due %s', (_name, issuedAt, expiresAt, expectedDate) => {
    const reminders = createReminders([createCoupon({ issuedAt, expiresAt })], Date.parse(issuedAt));

    expect(reminders).toMatchObject([{ date: new Date(expectedDate) }]);
  });

  test('is not scheduled again after its time', () => {
    const coupon = createCoupon();

    expect(createReminders([coupon], Date.parse(coupon.expiresAt) - HOUR_MS)).toEqual([]);
  });

  test("is left out when the sooner ones fill iOS's limit", () => {
    const coupons = Array.from({ length: 100 }, (_, index) =>
      createCoupon({
        id: String(index),
        expiresAt: new Date(Date.now() + (index + 3) * 24 * HOUR_MS).toISOString(),
      }),
    );

    const couponIds = createReminders(coupons, Date.now()).map(({ couponId }) => couponId);

    expect(couponIds).toEqual(coupons.slice(0, 60).map(({ id }) => id));
  });

  test('is cancelled when the coupon is used', async () => {
    const { api, queryClient, getReminders } = await renderSettings();
    expect(getReminders()).toMatchObject([{ couponId: 'coupon-1' }]);

    api.routes['GET /wallet'] = createWalletRoute([]);
    await act(() => refreshWallet(queryClient));

    await waitFor(() => expect(getReminders()).toEqual([]));
  });

  test('is cancelled by its switch', async () => {
    const { getReminders } = await renderSettings();

    fireEvent.press(screen.getByRole('switch', { name: 'Expiry reminders' }));

    await waitFor(() => expect(getReminders()).toEqual([]));
  });

  test('is cancelled on sign-out', async () => {
    const { api, sessionStore, getReminders } = await renderSettings();
    delete api.routes['GET /wallet'];

    await act(() => sessionStore.clearSession());

    expect(getReminders()).toEqual([]);
  });
});

describe('a blocked permission', () => {
  test('schedules nothing and registers no push token', async () => {
    const { push, getReminders } = await renderSettings({
      notifications: createFakeNotifications('blocked'),
    });

    expect(getReminders()).toEqual([]);
    expect(push.register).not.toHaveBeenCalled();
  });

  test('offers Settings', async () => {
    const { device } = await renderSettings({ notifications: createFakeNotifications('blocked') });

    await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Open Settings' })));

    expect(device.openSettings).toHaveBeenCalled();
  });
});

describe('a push message about a gift', () => {
  test('shows an alert that names the sender', async () => {
    await receiveGift(await renderSettings());

    expect(await screen.findByText(/@lina. sent you a coupon/)).toBeOnTheScreen();
  });
});
