import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { spacing, type IconName, type ThemeColor } from '../../themes';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Shape } from './Shape';

interface BadgeProps {
  label: string;
  icon?: IconName;
  color?: ThemeColor;
  /** Draws `color` on a dark fill, for use on a bright background. */
  isInverted?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ label, icon, color = 'primary', isInverted = false, style }: BadgeProps) {
  const contentColor = isInverted ? color : 'textOnAccent';
  return (
    <Shape fill={isInverted ? 'textOnAccent' : color} edgeSize={8} style={[styles.badge, style]}>
      {icon && <Icon name={icon} size={14} color={contentColor} />}
      <AppText variant="label" color={contentColor} style={styles.label}>
        {label}
      </AppText>
    </Shape>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    minHeight: 22,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 1,
  },
  label: { flexShrink: 1 },
});
