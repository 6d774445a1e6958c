import { typeCouponCode } from '../support/counter';
import {
  createRequestScenes,
  failRequests,
  stallRequests,
  stubResponse,
  type Scene,
  type SceneContext,
} from '../support/scenes';

const LOG_PATH = /^\/stores\/.+\/redemptions$/;
const MINUTE_MS = 60_000;
const reward = {
  type: 'percent',
  percent: 25,
  amount: null,
  itemName: 'Any coffee',
  description: 'One coffee for each visit',
  minimumSpend: null,
};

function createRedemption(code6: string, ageMinutes: number, isUndone = false) {
  const redeemedAt = new Date(Date.now() - ageMinutes * MINUTE_MS);
  const undoableUntil = new Date(redeemedAt.getTime() + 5 * MINUTE_MS);
  return { id: code6, code6, reward, redeemedAt, undoableUntil, undoneAt: isUndone ? redeemedAt : null };
}

function stubLog({ page }: SceneContext) {
  const items = [
    createRedemption('048213', 1),
    createRedemption('771905', 24, true),
    createRedemption('302648', 51),
  ];
  return stubResponse(page, LOG_PATH, { items, nextCursor: null });
}

async function scanValidCoupon({ page, scanQrCode }: SceneContext) {
  await stubResponse(page, '/redemptions/lookup', { code6: '048213', reward, expiresAt: new Date() });
  await scanQrCode('perkade:demo');
}

function createRefusalScene(name: string, problem: object): Scene {
  return {
    name,
    prepare: ({ page }) => failRequests(page, '/redemptions/lookup', problem),
    run: ({ scanQrCode }) => scanQrCode('perkade:demo'),
  };
}

const typeCode = (context: SceneContext) => typeCouponCode(context, '048213');
const openLog = ({ t, pressButton }: SceneContext) => pressButton(t('counter:log.open'));

const staffScenes: Scene[] = [
  { name: 'ready', prepare: stubLog },
  { name: 'typing', run: ({ t, pressButton }) => pressButton(t('counter:typeInstead')) },
  { name: 'camera-denied', permissions: { camera: 'blocked' } },
  {
    name: 'checking',
    prepare: ({ page }) => stallRequests(page, '/redemptions/lookup'),
    run: ({ scanQrCode }) => scanQrCode('perkade:demo'),
  },
  { name: 'valid', run: scanValidCoupon },
  {
    name: 'redeemed',
    async run(context) {
      await scanValidCoupon(context);
      await stubResponse(context.page, /^\/redemptions$/, createRedemption('048213', 0));
      await context.pressButton(context.t('counter:confirm'));
    },
  },
  {
    name: 'unconfirmed',
    async run(context) {
      await scanValidCoupon(context);
      await failRequests(context.page, /^\/redemptions$/, { status: 503 });
      await context.pressButton(context.t('counter:confirm'));
      await context.page.getByText(context.t('counter:unconfirmed')).waitFor();
    },
  },
  createRefusalScene('already-redeemed', {
    code: 'already_redeemed',
    redeemedAt: new Date(),
    storeName: 'La Marsa',
  }),
  createRefusalScene('wrong-store', { code: 'wrong_store', validStoreNames: ['Lac 2', 'سيدي بوسعيد'] }),
  createRefusalScene('expired', { code: 'expired', expiresAt: new Date(Date.now() - 90 * MINUTE_MS) }),
  createRefusalScene('transferred', { code: 'transferred' }),
  createRefusalScene('error', { status: 500 }),
  { ...createRefusalScene('unknown-code', { code: 'coupon_not_found' }), run: typeCode },
  {
    ...createRefusalScene('typing-paused', { code: 'typed_entry_paused', retryAfterSec: 480 }),
    run: typeCode,
  },
  {
    name: 'ready-offline',
    async run({ page, goOffline }) {
      await page.getByTestId('scanner-view').waitFor();
      await goOffline();
    },
  },
  {
    name: 'offline',
    async run({ page, goOffline, scanQrCode }) {
      await page.getByTestId('scanner-view').waitFor();
      await goOffline();
      await scanQrCode('perkade:demo');
    },
  },
  { name: 'undo', prepare: stubLog, run: ({ t, pressButton }) => pressButton(t('counter:undo.action')) },
  {
    name: 'undo-refused',
    prepare: stubLog,
    async run({ page, t, pressButton }) {
      await failRequests(page, /\/undo$/, { status: 409, code: 'undo_window_closed' });
      await pressButton(t('counter:undo.action'));
      await pressButton(t('counter:undo.confirm'));
      await page.getByText(t('counter:errors.undo_window_closed')).waitFor();
    },
  },
  { name: 'log', prepare: stubLog, run: openLog },
  {
    name: 'log-offline',
    prepare: stubLog,
    async run(context) {
      await context.page.getByText(context.t('counter:lastRedemption')).waitFor();
      await context.goOffline();
      await openLog(context);
    },
  },
  ...createRequestScenes({ name: 'log', run: openLog }, LOG_PATH),
  {
    name: 'log-empty',
    prepare: ({ page }) => stubResponse(page, LOG_PATH),
    run: openLog,
  },
  {
    name: 'removed',
    async run({ page, restart }) {
      await page.getByTestId('scanner-view').waitFor();
      await stubResponse(page, '/me/partner', { brand: null, stores: [] });
      await restart();
    },
  },
];

export const scenes: Scene[] = [
  ...staffScenes.map((scene): Scene => ({ ...scene, account: 'staff' })),
  { name: 'choose-store', account: 'owner', run: ({ t, pressButton }) => pressButton(t('campaigns:scan')) },
];
