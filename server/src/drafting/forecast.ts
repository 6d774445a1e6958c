import { FORMAT_RULES, type Format } from '../formats/formats.js';

export interface TrafficHistory {
  /** The days that campaigns were live, summed over the campaigns. */
  campaignDayCount: number;
  playCount: number;
  winCount: number;
  redemptionCount: number;
}

// Starting assumptions, which the history of similar brands and then of the brand itself overrides.
const DEFAULT_DAILY_PLAY_COUNT = 8;
const DEFAULT_REDEMPTION_RATE = 0.35;
/** A prior weighs as much as this many observed plays or wins. Brands differ widely, so their own data soon prevails. */
const PRIOR_PLAY_COUNT = 10;
const PRIOR_WIN_COUNT = 20;

/** The assumed share of plays that meet each format's condition. */
const COMPLETION_RATES: Record<Format, number> = {
  fortune: 1,
  reveal: 1,
  tap: 0.85,
  watch: 0.9,
  quiz: 0.6,
  survey: 0.95,
  social: 0.6,
  market: 0.95,
  puzzle: 0.85,
};

const SUGGESTED_DRAW_PROBABILITY = 1 / 3;
const MIN_SUGGESTED_STOCK = 10;
const MAX_SUGGESTED_STOCK = 1000;

/** The posterior mean of a rate whose prior counts as `priorWeight` observations. */
function shrinkTowardPrior(
  eventCount: number,
  observationCount: number,
  prior: number,
  priorWeight: number,
): number {
  return (eventCount + prior * priorWeight) / (observationCount + priorWeight);
}

function estimateRates(histories: TrafficHistory[]) {
  return histories.reduce(
    (prior, { playCount, campaignDayCount, redemptionCount, winCount }) => ({
      dailyPlayCount: shrinkTowardPrior(
        playCount,
        campaignDayCount,
        prior.dailyPlayCount,
        PRIOR_PLAY_COUNT / prior.dailyPlayCount,
      ),
      redemptionRate: Math.min(
        1,
        shrinkTowardPrior(redemptionCount, winCount, prior.redemptionRate, PRIOR_WIN_COUNT),
      ),
    }),
    { dailyPlayCount: DEFAULT_DAILY_PLAY_COUNT, redemptionRate: DEFAULT_REDEMPTION_RATE },
  );
}

function suggestStock(format: Format, completedPlayCount: number): number {
  const winCount =
    completedPlayCount * (FORMAT_RULES[format].odds === 'chosen' ? SUGGESTED_DRAW_PROBABILITY : 1);
  return Math.min(MAX_SUGGESTED_STOCK, Math.max(MIN_SUGGESTED_STOCK, Math.round(winCount / 5) * 5));
}

/** Whole percents, or tenths of a percent below 10%, so that the builder shows the odds exactly. */
function roundProbability(probability: number): number {
  const stepCount = probability < 0.1 ? 1000 : 100;
  return Math.min(1, Math.max(1, Math.round(probability * stepCount)) / stepCount);
}

/** Chooses the odds, and the stock unless the partner has set it, so that the stock lasts for `dayCount` days. */
export function planOdds(campaign: {
  format: Format;
  dayCount: number;
  stockTotal: number | null;
  peerHistory: TrafficHistory;
  brandHistory: TrafficHistory;
}) {
  const { format } = campaign;
  const { dailyPlayCount, redemptionRate } = estimateRates([campaign.peerHistory, campaign.brandHistory]);
  const playCount = dailyPlayCount * campaign.dayCount;
  const completedPlayCount = playCount * COMPLETION_RATES[format];

  const stockTotal = campaign.stockTotal ?? suggestStock(format, completedPlayCount);
  const winProbability =
    FORMAT_RULES[format].odds === 'fixed' ? 1 : roundProbability(stockTotal / completedPlayCount);
  const winCount = Math.min(stockTotal, completedPlayCount * winProbability);
  return {
    stockTotal,
    winProbability,
    expectedPlayCount: Math.round(playCount),
    expectedWinCount: Math.round(winCount),
    expectedRedemptionCount: Math.round(winCount * redemptionRate),
  };
}
