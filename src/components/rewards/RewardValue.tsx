import { StyleSheet, View } from 'react-native';
import { estimateTextWidth, type ThemeColor } from '../../themes';
import { getRewardHeadline, getRewardHeadlineUnit, type Reward } from '../../utils/rewards';
import { AppText } from '../ui';

const UNIT_SIZE_RATIO = 0.55;

interface RewardValueProps {
  reward: Reward;
  color?: ThemeColor;
  size?: number;
  /** A long value is set smaller, so that it fits this width on one line. */
  maxWidth?: number;
}

/** The large "−25%", "−10 DT", "FREE" or "PERK". A currency symbol after the number is set smaller. */
export function RewardValue({ reward, color = 'primary', size = 40, maxWidth = size * 3 }: RewardValueProps) {
  const headline = getRewardHeadline(reward);
  const unit = getRewardHeadlineUnit(reward);
  const widthRatio = estimateTextWidth(headline) + estimateTextWidth(unit) * UNIT_SIZE_RATIO;
  const fittedSize = Math.min(size, maxWidth / widthRatio);
  const headlineText = (
    <AppText variant="numeral" size={fittedSize} color={color} shrinksToFit>
      {headline}
    </AppText>
  );
  if (unit === '') return headlineText;
  return (
    <View accessible style={styles.row}>
      {headlineText}
      <AppText variant="numeral" size={fittedSize * UNIT_SIZE_RATIO} color={color} shrinksToFit>
        {unit}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'baseline', gap: 3 },
});
