import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FeedScreen } from '../../src/screens/feed/FeedScreen';
import { OfferScreen } from '../../src/screens/feed/OfferScreen';
import { createProblem, renderScreen, setOnline } from '../support';
import { createOffer } from './fixtures';

const HOUR_MS = 3_600_000;
const getTimeFromNow = (hours: number) => new Date(Date.now() + hours * HOUR_MS).toISOString();
const createFeed = (overrides = {}) => ({
  items: [{ ...createOffer(), distanceMeters: 350, isVisited: true, ...overrides }],
  nextCursor: null,
});
const renderFeed = (feed: object) =>
  renderScreen(FeedScreen, { routes: { 'GET /feed': feed, 'POST /campaign-views': null } });
const renderOffer = (overrides = {}) =>
  renderScreen(OfferScreen, {
    params: { campaignId: 'campaign-1' },
    routes: { 'GET /offers/{id}': createOffer(overrides) },
  });

describe('feed', () => {
  it('names the brand, reward, format, distance and stock of a card', async () => {
    await renderFeed(createFeed());
    expect(
      await screen.findByRole('button', {
        name: /Café Jasmin, 25% off: Any coffee, Fortune, You visit here · 350.m, 8 coupons left/,
      }),
    ).toBeOnTheScreen();
  });

  it.each([
    ['TND', 3, ['−10', 'DT']],
    ['USD', 2, ['−$10']],
  ])(
    'sets an amount in %s with its symbol apart only when the symbol follows',
    async (currency, exponent, texts) => {
      const amount = { amountMinor: 10 * 10 ** exponent, currency, exponent };
      await renderFeed(
        createFeed({ reward: { ...createOffer().reward, type: 'amount', percent: null, amount } }),
      );
      for (const text of texts) expect(await screen.findByText(text)).toBeOnTheScreen();
    },
  );

  it('shows the time until the next play on a played card', async () => {
    await renderFeed(createFeed({ nextPlayAt: getTimeFromNow(5) }));
    expect(await screen.findByText('Play again in 5 hours')).toBeOnTheScreen();
  });

  it('requests the chosen category', async () => {
    const { api } = await renderFeed({ items: [], nextCursor: null });
    fireEvent.press(screen.getByRole('radio', { name: 'Beauty' }));
    await screen.findByText('Nothing here yet');
    expect(api.getRequests('GET /feed').at(-1)?.query).toMatchObject({ category: 'beauty' });
  });

  it('loads the cards when a failed request is retried', async () => {
    const { api } = await renderFeed(createProblem(500, 'internal_error'));
    const retryButton = await screen.findByRole('button', { name: 'Retry' });
    api.routes['GET /feed'] = createFeed();
    fireEvent.press(retryButton);
    expect(await screen.findByText('Café Jasmin')).toBeOnTheScreen();
  });

  it('keeps the cards while the feed of a new position loads', async () => {
    const { api, queryClient } = await renderFeed(createFeed());
    await screen.findByText('Café Jasmin');
    api.routes['GET /feed'] = () => new Promise(() => {});
    await act(async () => queryClient.setQueryData(['devicePosition'], { lat: 36.9, lng: 10.3 }));
    await waitFor(() => expect(api.getRequests('GET /feed').at(-1)?.query).toMatchObject({ lat: 36.9 }));
    expect(screen.getByText('Café Jasmin')).toBeOnTheScreen();
  });

  it('marks the cards as stale when the connection drops', async () => {
    await renderFeed(createFeed());
    await screen.findByText('Café Jasmin');
    await setOnline(false);
    expect(screen.getByText(/Offline. Last updated/)).toBeOnTheScreen();
  });
});

describe('offer', () => {
  it.each([
    ['All coupons are gone', { stockLeft: 0, status: 'ended' }],
    ['This offer isn’t running', { status: 'paused' }],
    ['Play again in 3 hours', { nextPlayAt: getTimeFromNow(3) }],
  ])('disables play and says "%s"', async (label, overrides) => {
    await renderOffer(overrides);
    expect(await screen.findByRole('button', { name: label })).toBeDisabled();
  });

  it('allows play once a cached cooldown has passed', async () => {
    await renderOffer({ nextPlayAt: getTimeFromNow(-1) });
    expect(await screen.findByRole('button', { name: 'Play' })).toBeEnabled();
  });

  it('opens the report screen for the campaign and its brand', async () => {
    const { navigationActions } = await renderOffer();
    fireEvent.press(await screen.findByText('Report or hide'));
    expect(navigationActions).toMatchObject([
      { name: 'ReportCampaign', params: { campaignId: 'campaign-1', brandId: 'brand-1' } },
    ]);
  });
});
