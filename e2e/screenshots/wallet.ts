import { substituteArabicNames } from '../support/arabicNames';
import {
  createOfflineRun,
  failRequests,
  stallRequests,
  stubResponse,
  UNKNOWN_ID,
  type Scene,
  type SceneContext,
} from '../support/scenes';

const DAY_MS = 24 * 60 * 60 * 1000;

const openWallet = ({ openTab }: SceneContext) => openTab('Wallet');

async function openGroup(context: SceneContext, status: string) {
  await openWallet(context);
  await context.page.getByRole('radio', { name: context.t(`wallet:groups.${status}`) }).click();
}

function stubEmptyGroup({ page }: SceneContext, status: string) {
  return page.route(new RegExp(`/wallet\\?status=${status}`), async (route) =>
    route.fulfill({ response: await route.fetch(), json: { items: [], nextCursor: null } }),
  );
}

async function openCoupon(context: SceneContext, status = 'active', isGift = false) {
  const { items } = await context.user?.get(`/wallet?status=${status}`);
  const { id } = items.find((coupon) => coupon.isGift === isGift);
  await context.start(`/coupons/${id}`);
  const statusKey = status === 'active' ? 'coupon.showAtCounter' : `status.${status}`;
  await context.page
    .getByText(context.t(`wallet:${statusKey}`), { exact: true })
    .last()
    .waitFor();
}

async function submitRecipient(context: SceneContext, recipient: string) {
  const { page, t, pressButton } = context;
  await openCoupon(context);
  await pressButton(t('wallet:transfer.title'));
  await page.getByRole('textbox', { name: t('wallet:transfer.recipient') }).fill(recipient);
  await pressButton(t('continue'));
}

async function openNotices(context: SceneContext) {
  await openWallet(context);
  await context.pressButton(new RegExp(`^${context.t('notices:title')}`));
}

/** One notice of each kind, the first two unread. */
function stubNotices({ page }: SceneContext) {
  const reward = { type: 'percent', percent: 25, itemName: 'Cappuccino' };
  const items = [
    { kind: 'coupon_moved', brandName: 'Café Jasmin' },
    { kind: 'gift', brandName: 'مقهى الياسمين', senderHandle: 'lina' },
    { kind: 'redemption_undone', brandName: 'Maison Blé' },
    { kind: 'redemption', brandName: 'مقهى الياسمين' },
  ].map((notice, index, notices) => ({
    ...notice,
    id: notices.length - index,
    couponId: UNKNOWN_ID,
    reward,
    createdAt: new Date(Date.now() - index * DAY_MS),
    isRead: index >= 2,
  }));
  return stubResponse(page, '/notices', { items, nextCursor: null, unreadCount: 2 });
}

async function openSettings(context: SceneContext) {
  await openNotices(context);
  await context.pressButton(context.t('notices:settings.open'));
}

export const scenes: Scene[] = [
  { name: 'active', run: openWallet },
  ...['redeemed', 'expired', 'transferred-out'].flatMap((status): Scene[] => [
    { name: status, run: (context) => openGroup(context, status) },
    { name: `coupon-${status}`, run: (context) => openCoupon(context, status) },
  ]),
  { name: 'empty', account: 'new', run: openWallet },
  { name: 'empty-group', account: 'new', run: (context) => openGroup(context, 'transferred-out') },
  { name: 'empty-redeemed', account: 'new', run: (context) => openGroup(context, 'redeemed') },
  {
    name: 'empty-group-with-active',
    prepare: (context) => stubEmptyGroup(context, 'expired'),
    run: (context) => openGroup(context, 'expired'),
  },
  { name: 'loading', prepare: ({ page }) => stallRequests(page, '/wallet'), run: openWallet },
  { name: 'error', prepare: ({ page }) => failRequests(page, '/wallet'), run: openWallet },
  {
    name: 'offline',
    async run(context) {
      await openWallet(context);
      await context.page.getByText(context.t('wallet:readyToUse')).waitFor();
      await context.goOffline();
    },
  },
  { name: 'coupon', run: (context) => openCoupon(context) },
  { name: 'coupon-gift', run: (context) => openCoupon(context, 'active', true) },
  { name: 'coupon-arabic-names', prepare: substituteArabicNames, run: (context) => openCoupon(context) },
  { name: 'coupon-missing', path: `/coupons/${UNKNOWN_ID}` },
  { name: 'transfer-invalid', run: (context) => submitRecipient(context, 'lina@') },
  { name: 'transfer-confirm', run: (context) => submitRecipient(context, 'lina@example.com') },
  {
    name: 'transfer-refused',
    async run(context) {
      await failRequests(context.page, /\/transfer$/, { status: 404, code: 'recipient_not_found' });
      await submitRecipient(context, '@linaa');
      await context.pressButton(context.t('wallet:transfer.send'));
    },
  },
  {
    name: 'transfer-offline',
    async run(context) {
      await submitRecipient(context, '@lina');
      await context.goOffline();
      await context.pressButton(context.t('wallet:transfer.send'));
    },
  },
  {
    name: 'unread',
    prepare: (context) => Promise.all([stubNotices(context), substituteArabicNames(context)]),
    run: openWallet,
  },
  { name: 'notices', prepare: stubNotices, run: openNotices },
  {
    name: 'notices-empty',
    prepare: ({ page }) => stubResponse(page, '/notices', { items: [], nextCursor: null, unreadCount: 0 }),
    run: openNotices,
  },
  { name: 'notices-loading', prepare: ({ page }) => stallRequests(page, '/notices'), run: openNotices },
  { name: 'settings', permissions: { notifications: 'granted' }, run: openSettings },
  { name: 'settings-blocked', permissions: { notifications: 'blocked' }, run: openSettings },
  { name: 'notices-error', prepare: ({ page }) => failRequests(page, '/notices'), run: openNotices },
  { name: 'notices-offline', run: createOfflineRun(openNotices) },
  {
    name: 'none-active',
    prepare: (context) => stubEmptyGroup(context, 'active'),
    run: openWallet,
  },
  {
    name: 'coupon-loading',
    prepare: ({ page }) => stallRequests(page, '/coupons'),
    path: `/coupons/${UNKNOWN_ID}`,
  },
  {
    name: 'coupon-error',
    prepare: ({ page }) => failRequests(page, '/coupons'),
    path: `/coupons/${UNKNOWN_ID}`,
  },
  {
    name: 'coupon-offline',
    async run(context) {
      await openCoupon(context);
      await context.goOffline();
    },
  },
];
