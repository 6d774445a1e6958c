import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';
import { useTheme } from '../../../context/ThemeContext';
import { formatStyles } from '../../../themes';
import { AppText, Icon } from '../../ui';
import { useHardShadow } from './useHardShadow';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const METER_RADIUS = 94;
const METER_LENGTH = 2 * Math.PI * METER_RADIUS;
const SEGMENT_GAP_DASHES = [3, METER_LENGTH / 24 - 3];
const ACTIVATE_ACTIONS = [{ name: 'activate' }];
// A screen reader's double tap is slow. At this weight one a second reaches the highest target that can be published.
const TAPS_PER_ACTIVATION = 6;

interface TapTargetProps {
  size: number;
  tapCount: number;
  tapTarget: number;
  onTaps: (addedCount: number) => void;
}

export function TapTarget({ size, tapCount, tapTarget, onTaps }: TapTargetProps) {
  const { t } = useTranslation('moments');
  const { colors } = useTheme();
  const { color, shade } = formatStyles.tap;
  const boxShadow = useHardShadow(shade);
  const pulse = useSharedValue(0);
  const discSize = size * 0.76;
  const discFrame = { width: discSize, height: discSize, borderRadius: discSize / 2 };

  // Every finger that lands counts. A tap recognizer would drop overlapping and sliding touches.
  const gesture = Gesture.Manual()
    .onTouchesDown((event, manager) => {
      manager.activate();
      pulse.set(1);
      pulse.set(withTiming(0, { duration: 220 }));
      scheduleOnRN(onTaps, event.changedTouches.length);
    })
    .onTouchesUp((event, manager) => {
      if (event.numberOfTouches === 0) manager.end();
    });

  const meterProps = useAnimatedProps(() => ({
    strokeDashoffset: withTiming(METER_LENGTH * (1 - tapCount / tapTarget), { duration: 120 }),
  }));
  const discStyle = useAnimatedStyle(() => ({ transform: [{ scale: 1 - 0.07 * pulse.get() }] }));
  const rippleStyle = useAnimatedStyle(() => ({
    opacity: pulse.get(),
    transform: [{ scale: 1.16 - 0.16 * pulse.get() }],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="button"
        aria-label={t('tap.target', { tapCount, tapTarget })}
        accessibilityActions={ACTIVATE_ACTIONS}
        onAccessibilityAction={() => onTaps(TAPS_PER_ACTIVATION)}
        // VoiceOver's double tap does not send the `activate` action.
        onAccessibilityTap={() => onTaps(TAPS_PER_ACTIVATION)}
        style={[styles.centered, { width: size, height: size }]}
      >
        <View style={styles.meter}>
          <Svg width={size} height={size} viewBox="-100 -100 200 200">
            <Circle r={100} fill={colors.background} />
            <Circle r={METER_RADIUS} fill="none" stroke={colors.surfaceRaised} strokeWidth={11} />
            <AnimatedCircle
              r={METER_RADIUS}
              fill="none"
              stroke={color}
              strokeWidth={11}
              strokeDasharray={METER_LENGTH}
              animatedProps={meterProps}
            />
            <Circle
              r={METER_RADIUS}
              fill="none"
              stroke={colors.background}
              strokeWidth={12}
              strokeDasharray={SEGMENT_GAP_DASHES}
            />
          </Svg>
        </View>
        <Animated.View style={[styles.ripple, discFrame, { borderColor: colors.paper }, rippleStyle]} />
        <Animated.View style={[styles.centered, discFrame, { backgroundColor: color, boxShadow }, discStyle]}>
          <Icon
            name={tapCount < tapTarget ? 'gesture-tap' : 'check-bold'}
            size={size * 0.14}
            color="textOnAccent"
          />
          <AppText variant="numeral" size={size * 0.3} color="textOnAccent" allowFontScaling={false}>
            {tapCount}
          </AppText>
          <AppText variant="numeral" size={size * 0.09} color="textOnAccent" allowFontScaling={false}>
            / {tapTarget}
          </AppText>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  meter: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  ripple: { position: 'absolute', borderWidth: 3 },
});
