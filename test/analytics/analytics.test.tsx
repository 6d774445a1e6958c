import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { ActivityChart } from '../../src/components/analytics/ActivityChart';
import { AudienceInsights } from '../../src/components/analytics/AudienceInsights';
import { SurveyResults } from '../../src/components/analytics/SurveyResults';
import { TodayMetrics } from '../../src/components/analytics/TodayMetrics';
import { renderComponent } from '../support';

const partner = { brand: { id: 'b1', name: 'Café Jasmin' }, stores: [] };
const analytics = {
  days: [
    { day: '2020-03-01', viewCount: 80, playCount: 30, winCount: 12, redemptionCount: 3 },
    { day: '2020-03-02', viewCount: 20, playCount: 10, winCount: 8, redemptionCount: 5 },
  ],
  totals: { viewCount: 100, playCount: 40, winCount: 20, redemptionCount: 8 },
  redemptionRate: 0.4,
  stores: [],
};
const snapshot = { minGroupSize: 10, computedAt: '2020-03-02T12:00:00.000Z' };

async function renderChart(language = undefined) {
  await renderComponent(<ActivityChart analytics={analytics} />, { language });
  fireEvent(screen.getByRole('img'), 'layout', { nativeEvent: { layout: { width: 300 } } });
}

async function tapChart(x) {
  await act(async () => {});
  await act(async () => fireGestureHandler(getByGestureTestId('chart-tap'), [{ x, y: 100 }]));
}

describe('the chart', () => {
  test('is named with its period and its four totals', async () => {
    await renderChart();
    const name = 'Daily chart from 1 Mar to 2 Mar. Views: 100, plays: 40, won: 20, redeemed: 8.';
    expect(screen.getByRole('img', { name })).toBeOnTheScreen();
  });

  test("offers each day's values as text", async () => {
    await renderChart();
    fireEvent.press(screen.getByRole('button', { name: 'Show each day as a table' }));
    expect(screen.getByLabelText('2 Mar 2020. Views: 20, plays: 10, won: 8, redeemed: 5.')).toBeOnTheScreen();
  });

  test('shows the four values of the touched day', async () => {
    await renderChart();
    await tapChart(40);
    expect(screen.getByTestId('day-values')).toHaveTextContent(
      'Sunday · 1 Mar 202080Views30Plays12Won3Redeemed',
    );
  });

  test('shows the rate again when the selected day is touched', async () => {
    await renderChart();
    await tapChart(40);
    await tapChart(40);
    expect(screen.getByText('40%')).toBeOnTheScreen();
  });

  test('has the newest day on the left in Arabic', async () => {
    await renderChart('ar');
    await tapChart(40);
    expect(within(screen.getByTestId('day-values')).getByText('20')).toBeOnTheScreen();
  });
});

describe('insights', () => {
  const segments = {
    ageBands: [
      { ageBand: '18-24', peopleCount: 30 },
      { ageBand: '55+', peopleCount: null },
    ],
    ageTotal: 50,
    areas: [{ name: null, peopleCount: null }],
    areaTotal: null,
  };
  const renderInsights = (response) =>
    renderComponent(<AudienceInsights />, { partner, routes: { 'GET /brands/{id}/insights': response } });

  test('mark a hidden group and give the reason', async () => {
    await renderInsights({ ...snapshot, segments });
    expect(await screen.findByTestId('age-band-55+')).toHaveTextContent(/55\+.*Hidden/);
    expect(screen.getByLabelText('Other areas: Hidden')).toBeOnTheScreen();
    expect(screen.getByText(/we hide groups under 10 people/)).toBeOnTheScreen();
  });

  test('count hidden people in the total of a share', async () => {
    await renderInsights({ ...snapshot, segments });
    expect(await screen.findByText('60%')).toBeOnTheScreen();
  });

  test('say when the first snapshot will come', async () => {
    await renderInsights({ minGroupSize: 10, computedAt: null, segments: null });
    expect(await screen.findByText(/after the next nightly update/)).toBeOnTheScreen();
  });

  test('show the shares of survey answers, except hidden ones', async () => {
    const choices = [
      { label: 'Espresso', peopleCount: 15 },
      { label: 'Tea', peopleCount: null },
    ];
    const results = { respondentCount: 30, questions: [{ kind: 'choice', text: 'Your drink?', choices }] };
    await renderComponent(<SurveyResults campaignId="c1" />, {
      routes: { 'GET /campaigns/{id}/survey-results': { ...snapshot, results } },
    });
    expect(await screen.findByLabelText('Espresso: 50%')).toBeOnTheScreen();
    expect(screen.getByLabelText('Tea: Hidden')).toBeOnTheScreen();
  });
});

describe('polling', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  const route = 'GET /brands/{id}/analytics';
  const renderMetrics = () => renderComponent(<TodayMetrics />, { partner, routes: { [route]: analytics } });

  test('shows a new play within 5 s', async () => {
    const { api } = await renderMetrics();
    await screen.findByText('40');
    api.routes[route] = { ...analytics, totals: { ...analytics.totals, playCount: 41 } };
    await act(() => jest.advanceTimersByTimeAsync(5000));
    expect(screen.getByTestId('today-playCount')).toHaveTextContent('41Played today');
  });

  test('stops while another screen is focused', async () => {
    const { api, navigation } = await renderMetrics();
    await screen.findByText('40');
    await act(async () => navigation.navigate('Previous'));
    await act(() => jest.advanceTimersByTimeAsync(10_000));
    expect(api.getRequests(route)).toHaveLength(1);
  });
});
