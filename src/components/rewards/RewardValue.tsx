import type { ThemeColor } from '../../themes';
import { getRewardHeadline, type Reward } from '../../utils/rewards';
import { AppText } from '../ui';

// The mean glyph width of the numeral role in ems, rounded up so that the estimate never overflows.
const GLYPH_WIDTH_RATIO = 0.5;

interface RewardValueProps {
  reward: Reward;
  color?: ThemeColor;
  size?: number;
  /** A long value is set smaller, so that it fits this width on one line. */
  maxWidth?: number;
}

/** The large "−25%", "−10 DT", "FREE" or "PERK". */
export function RewardValue({ reward, color = 'primary', size = 40, maxWidth = size * 3 }: RewardValueProps) {
  const headline = getRewardHeadline(reward);
  const glyphCount = headline.replace(/\p{Cf}/gu, '').length;
  return (
    <AppText
      variant="numeral"
      size={Math.min(size, maxWidth / (glyphCount * GLYPH_WIDTH_RATIO))}
      color={color}
      shrinksToFit
    >
      {headline}
    </AppText>
  );
}
