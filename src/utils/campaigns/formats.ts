import type { FormatName } from '../../themes';

interface FormatDefaults {
  /** `chosen`: the draw alone decides. `optional`: a draw follows the task. `fixed`: finishing always wins. */
  odds: 'chosen' | 'optional' | 'fixed';
  winPercent: number;
  durationSec: number;
}

export const FORMAT_DEFAULTS: Record<FormatName, FormatDefaults> = {
  fortune: { odds: 'chosen', winPercent: 50, durationSec: 30 },
  reveal: { odds: 'chosen', winPercent: 50, durationSec: 30 },
  tap: { odds: 'optional', winPercent: 100, durationSec: 30 },
  watch: { odds: 'fixed', winPercent: 100, durationSec: 60 },
  quiz: { odds: 'optional', winPercent: 100, durationSec: 60 },
  survey: { odds: 'fixed', winPercent: 100, durationSec: 60 },
  social: { odds: 'optional', winPercent: 100, durationSec: 120 },
  market: { odds: 'fixed', winPercent: 100, durationSec: 60 },
  puzzle: { odds: 'optional', winPercent: 100, durationSec: 90 },
};

export const FORMATS = Object.keys(FORMAT_DEFAULTS) as FormatName[];
