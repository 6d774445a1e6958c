import { useEffect, useId } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Defs, Path, RadialGradient, Stop } from 'react-native-svg';
import { useThemeColor } from '../../context/ThemeContext';
import type { ThemeColor } from '../../themes';

const RAY_COUNT = 15;
const RAY_PATH = Array.from({ length: RAY_COUNT }, (_, index) => {
  const [start, end] = [index, index + 0.42].map((step) => {
    const radians = (step * 2 * Math.PI) / RAY_COUNT;
    return `${100 * Math.sin(radians)} ${100 * Math.cos(radians)}`;
  });
  return `M0 0L${start}L${end}Z`;
}).join('');
// Android rasterizes an SVG at its layout size, so the rays are drawn small and scaled up.
const DRAWING_SIZE = 480;

interface SunburstProps {
  color: ThemeColor;
  /** The distance of the centre from the top, in percent of the screen's height. */
  centerPercent?: number;
}

/** Slowly turning rays that fade outwards, for a Screen's `backdrop`. */
export function Sunburst({ color, centerPercent = 35 }: SunburstProps) {
  const gradientId = useId();
  const rayColor = useThemeColor(color);
  const { height } = useWindowDimensions();
  const rotation = useSharedValue(0);
  useEffect(() => {
    rotation.set(withRepeat(withTiming(360, { duration: 120_000, easing: Easing.linear }), -1));
  }, [rotation]);
  const turnStyle = useAnimatedStyle(() => ({
    transform: [{ scale: (1.5 * height) / DRAWING_SIZE }, { rotate: `${rotation.get()}deg` }],
  }));
  return (
    <View aria-hidden style={[styles.frame, { height: `${2 * centerPercent}%` }]}>
      <Animated.View style={turnStyle}>
        <Svg width={DRAWING_SIZE} height={DRAWING_SIZE} viewBox="-100 -100 200 200">
          <Defs>
            <RadialGradient id={gradientId} gradientUnits="userSpaceOnUse" cx={0} cy={0} r={100}>
              <Stop offset={0} stopColor={rayColor} stopOpacity={0.42} />
              <Stop offset={0.7} stopColor={rayColor} stopOpacity={0.04} />
              <Stop offset={1} stopColor={rayColor} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Path d={RAY_PATH} fill={`url(#${gradientId})`} />
        </Svg>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    width: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
