import { useEffect } from 'react';
import { StyleSheet, View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { spacing } from '../../themes';
import { Panel } from './Panel';
import { Shape } from './Shape';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  kind?: 'slant' | 'cut';
  style?: StyleProp<ViewStyle>;
}

export function Skeleton({ width = '100%', height = 14, kind = 'slant', style }: SkeletonProps) {
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true)), [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View aria-hidden style={[{ width }, style, pulseStyle]}>
      <Shape
        kind={kind}
        fill="surfaceRaised"
        edgeSize={Math.min(kind === 'cut' ? 18 : 10, height / 4)}
        style={{ height }}
      />
    </Animated.View>
  );
}

/** Placeholder rows in the shape of a Panel with two lines and a value. */
export function SkeletonRows({ count = 4, height = 92 }: { count?: number; height?: number }) {
  return (
    <View style={styles.rows}>
      {Array.from({ length: count }, (_, index) => (
        <Panel key={index} accent="surfaceRaised" style={[styles.row, { height }]}>
          <View style={styles.lines}>
            <Skeleton width="45%" height={10} />
            <Skeleton width="80%" height={18} />
          </View>
          <Skeleton width={64} height={32} />
        </Panel>
      ))}
    </View>
  );
}

/** Placeholders in the shape of a form's labelled fields. */
export function SkeletonFields() {
  return (
    <View style={styles.rows}>
      {Array.from({ length: 5 }, (_, index) => (
        <View key={index} style={styles.field}>
          <Skeleton width="30%" height={12} />
          <Skeleton kind="cut" height={50} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  field: { gap: spacing.sm },
  lines: { flex: 1, gap: spacing.sm },
});
