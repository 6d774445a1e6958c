import { estimateTextWidth, type ThemeColor } from '../../themes';
import { getRewardHeadline, type Reward } from '../../utils/rewards';
import { AppText } from '../ui';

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
  return (
    <AppText
      variant="numeral"
      size={Math.min(size, maxWidth / estimateTextWidth(headline))}
      color={color}
      shrinksToFit
    >
      {headline}
    </AppText>
  );
}
