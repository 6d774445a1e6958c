import { useEffect, useState } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

const STAGGER_MS = 45;
const ANIMATED_ROW_COUNT = 8;
const ENTER_TIMING = { duration: 340, easing: Easing.out(Easing.cubic), reduceMotion: ReduceMotion.Never };

/** Fades and slides in once, on mount. Rows past the first screenful appear at once. */
export function EnterView({ index = 0, style, ...viewProps }: ViewProps & { index?: number }) {
  // A recycled list row receives a new index, which must not replay the animation.
  const [mountIndex] = useState(index);
  const slideDistance = useReducedMotion() ? 0 : 18;
  const progress = useSharedValue(mountIndex < ANIMATED_ROW_COUNT ? 0 : 1);
  useEffect(() => {
    progress.set(withDelay(mountIndex * STAGGER_MS, withTiming(1, ENTER_TIMING)));
  }, [mountIndex, progress]);
  const enterStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * slideDistance }],
  }));
  return <Animated.View {...viewProps} style={[style, enterStyle]} />;
}
