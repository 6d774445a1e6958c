import { describe, expect, test } from 'vitest';
import { planOdds } from '../../src/drafting/forecast.js';
import { drawFraction } from '../../src/random.js';
import { createSeededRandom } from '../support/seeded-random.js';

const NO_HISTORY = { campaignDayCount: 0, playCount: 0, winCount: 0, redemptionCount: 0 };
const DAY_COUNT = 30;

/** The instants, in days, of a Poisson process. */
function simulatePlays(random, dailyPlayCount, dayCount) {
  const playDays = [];
  for (let day = 0; (day -= Math.log(1 - drawFraction(random)) / dailyPlayCount) < dayCount;)
    playDays.push(day);
  return playDays;
}

function simulateHistory(random, dailyPlayCount) {
  return {
    ...NO_HISTORY,
    campaignDayCount: DAY_COUNT,
    playCount: simulatePlays(random, dailyPlayCount, DAY_COUNT).length,
  };
}

function simulateCampaign({ dailyPlayCount, peerDailyPlayCount, stockTotal, isNewBrand = false }) {
  const random = createSeededRandom(`${dailyPlayCount}:${stockTotal}`);
  const peerHistory = simulateHistory(random, peerDailyPlayCount);
  const brandHistory = isNewBrand ? NO_HISTORY : simulateHistory(random, dailyPlayCount);
  const { winProbability } = planOdds({
    format: 'fortune',
    dayCount: DAY_COUNT,
    stockTotal,
    peerHistory,
    brandHistory,
  });

  const winDays = simulatePlays(random, dailyPlayCount, DAY_COUNT).filter(
    () => drawFraction(random) < winProbability,
  );
  return {
    lastedShare: (winDays[stockTotal - 1] ?? DAY_COUNT) / DAY_COUNT,
    wonShare: Math.min(1, winDays.length / stockTotal),
  };
}

describe.each([
  { dailyPlayCount: 20, peerDailyPlayCount: 40, stockTotal: 200 },
  { dailyPlayCount: 120, peerDailyPlayCount: 15, stockTotal: 300 },
  { dailyPlayCount: 600, peerDailyPlayCount: 50, stockTotal: 1000 },
  { dailyPlayCount: 60, peerDailyPlayCount: 60, stockTotal: 250, isNewBrand: true },
])('with $dailyPlayCount plays a day and a stock of $stockTotal', (traffic) => {
  test('the stock lasts at least 80% of the period', () => {
    expect(simulateCampaign(traffic).lastedShare).toBeGreaterThanOrEqual(0.8);
  });

  test('at least 80% of the stock is won', () => {
    expect(simulateCampaign(traffic).wonShare).toBeGreaterThanOrEqual(0.8);
  });
});

test('a format with fixed odds gets a stock that matches its traffic instead', () => {
  const brandHistory = { ...NO_HISTORY, campaignDayCount: 100, playCount: 800 };

  const plan = planOdds({
    format: 'survey',
    dayCount: 10,
    stockTotal: null,
    peerHistory: NO_HISTORY,
    brandHistory,
  });

  expect(plan).toMatchObject({ winProbability: 1, stockTotal: 75 });
});

test('expected wins stay below a stock that the traffic cannot use up', () => {
  const plan = planOdds({
    format: 'fortune',
    dayCount: 10,
    stockTotal: 5000,
    peerHistory: NO_HISTORY,
    brandHistory: NO_HISTORY,
  });

  expect(plan).toMatchObject({ winProbability: 1, expectedWinCount: 80 });
});
