import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { RedemptionLogScreen } from '../../src/screens/counter/RedemptionLogScreen';
import { ScannerScreen } from '../../src/screens/counter/ScannerScreen';
import { getStoredValue } from '../../src/services/storage';
import { createFakeCamera, createProblem, renderScreen, setOnline } from '../support';
import { REWARD } from '../wallet/fixtures';

const LOOKUP_ROUTE = 'POST /redemptions/lookup';
const REDEEM_ROUTE = 'POST /redemptions';
const LOG_ROUTE = 'GET /stores/{id}/redemptions';
const MARSA = { id: 'store-1', name: 'La Marsa', brandName: 'Café Jasmin', role: 'staff' };
const LAC = { ...MARSA, id: 'store-2', name: 'Lac 2' };

function createRedemption(ageMinutes = 0) {
  const redeemedAt = Date.now() - ageMinutes * 60_000;
  return {
    id: `redemption-${ageMinutes}`,
    storeId: MARSA.id,
    code6: '048213',
    reward: REWARD,
    redeemedAt: new Date(redeemedAt).toISOString(),
    undoableUntil: new Date(redeemedAt + 5 * 60_000).toISOString(),
    undoneAt: null,
  };
}

function renderScanner({ routes = {}, stores = [MARSA], camera = createFakeCamera() } = {}) {
  const minimumSpend = { amountMinor: 10_000, currency: 'TND', exponent: 3 };
  return renderScreen(ScannerScreen, {
    partner: { brand: null, stores },
    device: { camera },
    routes: {
      [LOOKUP_ROUTE]: { code6: '048213', reward: { ...REWARD, minimumSpend } },
      [REDEEM_ROUTE]: createRedemption(),
      [LOG_ROUTE]: { items: [], nextCursor: null },
      ...routes,
    },
  });
}

const getScannerView = () => screen.getByTestId('scanner-view', { includeHiddenElements: true });
const pressButton = async (name: string) => fireEvent.press(await screen.findByRole('button', { name }));

function scanCodes(...texts: string[]) {
  return act(async () => texts.forEach((text) => getScannerView().props.onScan(text)));
}

/** A redemption route that times out `timeoutCount` times before it answers. */
function createTimeoutRoute(timeoutCount: number) {
  let requestCount = 0;
  return () => {
    if (requestCount++ < timeoutCount) throw new AxiosError('timeout of 15000ms exceeded', 'ECONNABORTED');
    return createRedemption();
  };
}

const getIdempotencyKeys = (api) =>
  api.getRequests(REDEEM_ROUTE).map(({ headers }) => headers['Idempotency-Key']);

describe('a scan', () => {
  test('shows what to give with its terms', async () => {
    await renderScanner();

    await scanCodes('perkade:first');

    expect(await screen.findByText('25% off')).toBeOnTheScreen();
    expect(screen.getByText(/Minimum spend .*10/)).toBeOnTheScreen();
  });

  test('that the camera reports five times is looked up once, and the next coupon still scans', async () => {
    const { api } = await renderScanner();
    await scanCodes(...Array(5).fill('perkade:first'));
    await pressButton('Confirm');
    await screen.findByText('Redeemed');

    await scanCodes('perkade:second');

    expect(api.getRequests(LOOKUP_ROUTE)).toMatchObject([
      { body: { code: 'perkade:first' } },
      { body: { code: 'perkade:second' } },
    ]);
  });

  test('of another code does not replace a coupon that awaits Confirm', async () => {
    const { api } = await renderScanner();
    await scanCodes('perkade:first');
    await screen.findByText('Valid here');

    await scanCodes('perkade:second');
    await pressButton('Confirm');

    await screen.findByText('Redeemed');
    expect(api.getRequests(REDEEM_ROUTE)).toMatchObject([{ body: { code: 'perkade:first' } }]);
  });

  test.each([
    [
      'already_redeemed',
      { redeemedAt: '2020-01-05T09:12:00', storeName: 'Lac 2' },
      'Already redeemed',
      /Lac 2.*09:12/,
    ],
    ['expired', { expiresAt: '2020-01-05T18:40:00' }, 'Expired', /5 Jan 2020, 18:40/],
    ['transferred', {}, 'Transferred', /has a new code/],
    ['wrong_store', { validStoreNames: ['Lac 2', 'Sousse'] }, 'Not valid here', /can use it at/],
    ['coupon_not_found', {}, 'Unknown code', /No coupon of this brand/],
    ['typed_entry_paused', { retryAfterSec: 480 }, 'Typing paused', /in 8 minutes/],
  ])('that is refused with %s shows the precise reason', async (code, extras, title, detail) => {
    await renderScanner({ routes: { [LOOKUP_ROUTE]: createProblem(409, code, extras) } });

    await scanCodes('perkade:first');

    expect(await screen.findByText(title)).toBeOnTheScreen();
    expect(screen.getByText(detail)).toBeOnTheScreen();
  });

  test('that is valid at other stores shows each store name as its own text', async () => {
    const validStoreNames = ['Lac 2', 'سيدي بوسعيد'];
    await renderScanner({
      routes: { [LOOKUP_ROUTE]: createProblem(409, 'wrong_store', { validStoreNames }) },
    });

    await scanCodes('perkade:first');

    expect(await screen.findByText('Lac 2')).toBeOnTheScreen();
    expect(screen.getByText('سيدي بوسعيد')).toBeOnTheScreen();
  });

  test('that fails on the server shows the alert icon instead of the offline icon', async () => {
    const alertGlyph = String.fromCodePoint(Number(MaterialCommunityIcons.glyphMap['alert-rhombus']));
    await renderScanner({ routes: { [LOOKUP_ROUTE]: createProblem(500, 'internal_error') } });

    await scanCodes('perkade:first');

    expect(await screen.findByText('Not checked')).toBeOnTheScreen();
    expect(await screen.findByText(alertGlyph, { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test('without a connection is reported as not checked and can be retried', async () => {
    await renderScanner();
    await setOnline(false);
    await scanCodes('perkade:first');
    await screen.findByText('Not checked');

    await setOnline(true);
    await pressButton('Retry');

    expect(await screen.findByText('Valid here')).toBeOnTheScreen();
  });
});

describe('a timed-out Confirm', () => {
  test('is repeated with the same idempotency key and reports the redemption', async () => {
    const { api } = await renderScanner({ routes: { [REDEEM_ROUTE]: createTimeoutRoute(1) } });
    await scanCodes('perkade:first');

    await pressButton('Confirm');

    await screen.findByText('Redeemed');
    const keys = getIdempotencyKeys(api);
    expect(keys).toEqual([expect.any(String), keys[0]]);
  });

  test('that stays unanswered is shown as unconfirmed, and Retry keeps the key', async () => {
    const { api } = await renderScanner({ routes: { [REDEEM_ROUTE]: createTimeoutRoute(2) } });
    await scanCodes('perkade:first');
    await pressButton('Confirm');
    await screen.findByText(/Not confirmed yet/);

    await pressButton('Retry');

    await screen.findByText('Redeemed');
    const keys = getIdempotencyKeys(api);
    expect(keys).toEqual([expect.any(String), keys[0], keys[0]]);
  });
});

describe('typed entry', () => {
  test('looks up ٠٤٨٢١٣ as 048213', async () => {
    const { api } = await renderScanner();
    await pressButton('Type the 6 digits instead');

    fireEvent.changeText(screen.getByLabelText('6-digit code'), '٠٤٨٢١٣');

    await screen.findByText('Valid here');
    expect(api.getRequests(LOOKUP_ROUTE)).toMatchObject([{ body: { storeId: MARSA.id, code: '048213' } }]);
  });

  test('is the only path when the camera is denied', async () => {
    await renderScanner({ camera: createFakeCamera('undetermined', 'blocked') });

    expect(await screen.findByLabelText('6-digit code')).toBeOnTheScreen();
    expect(screen.queryByTestId('scanner-view')).toBeNull();
  });

  test('keeps the camera off until the outcome closes', async () => {
    await renderScanner();
    await pressButton('Type the 6 digits instead');
    fireEvent.changeText(screen.getByLabelText('6-digit code'), '048213');
    await pressButton('Confirm');
    await screen.findByText('Redeemed');
    expect(screen.queryByTestId('scanner-view', { includeHiddenElements: true })).toBeNull();

    await pressButton('Next customer');

    expect(getScannerView()).toBeOnTheScreen();
  });

  test('returns unknown digits to the field for correction', async () => {
    await renderScanner({ routes: { [LOOKUP_ROUTE]: createProblem(404, 'coupon_not_found') } });
    await pressButton('Type the 6 digits instead');
    fireEvent.changeText(screen.getByLabelText('6-digit code'), '048214');

    await pressButton('Correct the code');

    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('048214');
  });
});

test('the torch button lights the camera', async () => {
  await renderScanner();

  await pressButton('Turn the torch on');

  expect(getScannerView()).toHaveProp('isTorchOn', true);
});

test('the store that is chosen among several is remembered', async () => {
  await renderScanner({ stores: [MARSA, LAC] });

  fireEvent.press(await screen.findByText('Lac 2'));

  await screen.findByRole('button', { name: 'Change store: Lac 2' });
  expect(getStoredValue('account:counterStoreId')).toBe(LAC.id);
});

test('an undo that comes too late offers no retry', async () => {
  await renderScreen(RedemptionLogScreen, {
    params: { storeId: MARSA.id },
    partner: { brand: null, stores: [MARSA] },
    routes: {
      [LOG_ROUTE]: { items: [createRedemption(1)], nextCursor: null },
      'POST /stores/{storeId}/redemptions/{redemptionId}/undo': createProblem(409, 'undo_window_closed'),
    },
  });
  fireEvent.press(await screen.findByRole('button', { name: 'Undo' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Give the coupon back' }));

  expect(await screen.findByText('Too late to undo')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Give the coupon back' })).not.toBeOnTheScreen();
});

test('the log offers Undo only within 5 minutes of a redemption', async () => {
  await renderScreen(RedemptionLogScreen, {
    params: { storeId: MARSA.id },
    partner: { brand: null, stores: [MARSA] },
    routes: { [LOG_ROUTE]: { items: [createRedemption(1), createRedemption(6)], nextCursor: null } },
  });

  expect(await screen.findAllByText('25% off: Any coffee')).toHaveLength(2);
  expect(screen.getAllByRole('button', { name: 'Undo' })).toHaveLength(1);
});
