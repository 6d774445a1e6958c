import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { ThemeColor } from '../../themes';
import { Shape } from './Shape';

interface ProgressBarProps {
  /** From 0 to 1. */
  value: number;
  /** Without a label the bar is decorative, and screen readers skip it. */
  label?: string;
  color?: ThemeColor;
  height?: number;
  /** Splits the bar into steps. */
  segmentCount?: number;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({
  value,
  label,
  color = 'primary',
  height = 7,
  segmentCount = 1,
  style,
}: ProgressBarProps) {
  const fraction = Math.min(1, Math.max(0, value || 0));
  const edgeSize = height / 2;
  const accessibilityProps =
    label === undefined
      ? { 'aria-hidden': true }
      : ({
          accessible: true,
          role: 'progressbar',
          'aria-label': label,
          'aria-valuemin': 0,
          'aria-valuemax': 100,
          'aria-valuenow': Math.round(fraction * 100),
        } as const);
  return (
    <View {...accessibilityProps} style={[styles.bar, style]}>
      {Array.from({ length: segmentCount }, (_, index) => {
        const filledPercent = Math.min(1, fraction * segmentCount - index) * 100;
        return (
          <Shape key={index} fill="surfaceRaised" edgeSize={edgeSize} style={[styles.segment, { height }]}>
            {filledPercent > 0.01 && (
              <Shape
                fill={color}
                edgeSize={edgeSize}
                style={{ height, minWidth: height, width: `${filledPercent}%` }}
              />
            )}
          </Shape>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2 },
  segment: { flex: 1 },
});
