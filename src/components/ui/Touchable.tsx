import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESS_SPRING = { stiffness: 600, damping: 32, mass: 1 };

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  pressedScale?: number;
  children: ReactNode;
}

/** A pressable that springs to `pressedScale`, or dims under reduced motion. */
export function Touchable({ pressedScale = 0.95, style, disabled, ...pressableProps }: TouchableProps) {
  const isMotionReduced = useReducedMotion();
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() =>
    isMotionReduced
      ? { opacity: 1 - 0.3 * pressProgress.get() }
      : { transform: [{ scale: 1 - (1 - pressedScale) * pressProgress.get() }] },
  );
  return (
    <AnimatedPressable
      role="button"
      disabled={disabled}
      aria-disabled={disabled ?? false}
      {...pressableProps}
      onPressIn={() => pressProgress.set(withSpring(1, PRESS_SPRING))}
      onPressOut={() => pressProgress.set(withSpring(0, PRESS_SPRING))}
      style={[style, pressStyle]}
    />
  );
}
