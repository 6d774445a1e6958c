import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useIsNarrowWidth } from '../../hooks/useIsNarrowWidth';
import { formatStyles, spacing, type FormatName, type IconName, type ThemeColor } from '../../themes';
import { getRewardSubject, getRewardSummary, type Reward } from '../../utils/rewards';
import { RewardValue } from '../rewards/RewardValue';
import { AppText, Badge, Panel } from '../ui';

const PERFORATION_DASHES = [0, 1, 2, 3, 4];

interface CouponRowProps {
  /** The top line: the brand, and the sender of a gift. */
  brandName: string;
  reward: Reward;
  format: FormatName;
  /** The bottom line, such as "Until 14 Jan". */
  caption?: string;
  /** Replaces the caption. */
  badge?: { label: string; icon?: IconName; color?: ThemeColor };
  /** Mutes a coupon that can no longer be used. */
  isInactive?: boolean;
  onPress?: () => void;
  testID?: string;
}

export function CouponRow({
  brandName,
  reward,
  format,
  caption,
  badge,
  isInactive,
  onPress,
  testID,
}: CouponRowProps) {
  const { colors } = useTheme();
  const isNarrow = useIsNarrowWidth();
  const valueWidth = isNarrow ? 72 : 90;
  const color = isInactive ? 'outline' : formatStyles[format].color;
  const label = [brandName, getRewardSummary(reward), badge?.label ?? caption].filter(Boolean).join(', ');
  return (
    <Panel accent={color} onPress={onPress} label={label} testID={testID} style={styles.row}>
      <View style={styles.details}>
        <AppText variant="label" color="textMuted" numberOfLines={2}>
          {brandName}
        </AppText>
        <AppText variant="heading" size={23} color={isInactive ? 'textMuted' : 'text'} numberOfLines={2}>
          {getRewardSubject(reward)}
        </AppText>
        {badge && (
          <Badge color="warning" {...badge} icon={isNarrow ? undefined : badge.icon} style={styles.status} />
        )}
        {!badge && caption !== undefined && (
          <AppText variant="label" color="textMuted" style={styles.status}>
            {caption}
          </AppText>
        )}
      </View>
      <View style={styles.perforation}>
        {PERFORATION_DASHES.map((dash) => (
          <View key={dash} style={[styles.dash, { backgroundColor: colors.background }]} />
        ))}
      </View>
      <View style={[styles.value, { width: valueWidth + 6 }]}>
        <RewardValue
          reward={reward}
          color={isInactive ? 'textMuted' : color}
          size={42}
          maxWidth={valueWidth}
        />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 96, flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingEnd: spacing.sm },
  details: { flex: 1, gap: 2 },
  status: { marginTop: spacing.xs },
  perforation: { gap: spacing.xs },
  dash: { width: 2, height: 6 },
  value: { alignItems: 'center' },
});
