import type { ActivityCounts } from '../../services/analytics';
import type { ColorToken } from '../../themes/palettes';

export type SeriesName = keyof ActivityCounts;

/** In the order of the funnel. */
export const SERIES_NAMES: SeriesName[] = ['viewCount', 'playCount', 'winCount', 'redemptionCount'];

export const SERIES_COLORS: Record<SeriesName, ColorToken> = {
  viewCount: 'outline',
  playCount: 'success',
  winCount: 'secondary',
  redemptionCount: 'primary',
};

/** The chart shows one pair at a time, because views are often twenty times the redemptions. */
export const SERIES_PAIRS = {
  coupons: ['winCount', 'redemptionCount'],
  reach: ['viewCount', 'playCount'],
} as const;

export type SeriesPair = keyof typeof SERIES_PAIRS;

/** Shown in place of a number that is hidden, undefined or not loaded. */
export const MISSING_VALUE = '—';
