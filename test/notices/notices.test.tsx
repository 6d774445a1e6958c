import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { NoticesScreen } from '../../src/screens/notices/NoticesScreen';
import { renderScreen } from '../support';
import { REWARD } from '../wallet/fixtures';

const MOVED_NOTICE = {
  id: 7,
  kind: 'coupon_moved',
  couponId: 'coupon-1',
  brandName: 'Onyx',
  reward: REWARD,
  senderHandle: null,
  createdAt: '2027-01-01T09:00:00.000Z',
  isRead: false,
};

function renderNotices() {
  return renderScreen(NoticesScreen, {
    routes: {
      'GET /notices': { items: [MOVED_NOTICE], nextCursor: null, unreadCount: 1 },
      'POST /notices/read': {},
    },
  });
}

test('the notice of a moved coupon opens that coupon', async () => {
  const { navigationActions } = await renderNotices();

  fireEvent.press(await screen.findByText('Your Onyx coupon moved to another store'));

  expect(navigationActions).toMatchObject([{ name: 'Coupon', params: { couponId: 'coupon-1' } }]);
});

test('opening the list marks its notices as read', async () => {
  const { api } = await renderNotices();

  await waitFor(() =>
    expect(api.getRequests('POST /notices/read')).toMatchObject([{ body: { lastNoticeId: 7 } }]),
  );
});
