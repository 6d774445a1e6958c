import { selectionAsync } from 'expo-haptics';
import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';
import { useTheme } from '../../../context/ThemeContext';
import { useDirection } from '../../../hooks/useDirection';
import { formatStyles } from '../../../themes';
import {
  createFoil,
  FOIL_COLUMN_COUNT,
  FOIL_ROW_COUNT,
  getFoilPath,
  getScratchedFraction,
  scratchFoil,
} from '../../../utils/foil';
import { AppText, Icon } from '../../ui';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const CLEARING_FRACTION = 0.6;
const HAPTIC_STEP_FRACTION = 0.04;

interface FoilProps {
  width: number;
  isCleared: boolean;
  onScratchStart: () => void;
  onClear: () => void;
}

/** Covers its parent and is scratched away under the finger, on the UI thread. */
export function Foil({ width, isCleared, onScratchStart, onClear }: FoilProps) {
  const { t } = useTranslation('moments');
  const { colors } = useTheme();
  const { color } = formatStyles.reveal;
  const isRightToLeft = useDirection() === 'rtl';
  const gradientId = useId();
  const cells = useSharedValue(createFoil());
  const scratchedFraction = useSharedValue(0);
  const cellSize = width / FOIL_COLUMN_COUNT;

  const gesture = Gesture.Pan()
    .enabled(!isCleared)
    .minDistance(0)
    .onStart(() => scheduleOnRN(onScratchStart))
    .onChange(({ x, y, changeX, changeY }) => {
      const from = { x: (x - changeX) / cellSize, y: (y - changeY) / cellSize };
      cells.set(scratchFoil(cells.get(), from, { x: x / cellSize, y: y / cellSize }));
      const previousFraction = scratchedFraction.get();
      const fraction = getScratchedFraction(cells.get());
      scratchedFraction.set(fraction);
      if (Math.floor(fraction / HAPTIC_STEP_FRACTION) > Math.floor(previousFraction / HAPTIC_STEP_FRACTION)) {
        scheduleOnRN(selectionAsync);
      }
      if (fraction >= CLEARING_FRACTION && previousFraction < CLEARING_FRACTION) scheduleOnRN(onClear);
    });

  const pathProps = useAnimatedProps(() => ({ d: getFoilPath(cells.get()) }));
  const foilStyle = useAnimatedStyle(() => ({ opacity: withTiming(isCleared ? 0 : 1) }));
  const promptStyle = useAnimatedStyle(() => ({ opacity: Math.max(0, 1 - scratchedFraction.get() * 12) }));

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View aria-hidden testID="foil" style={[StyleSheet.absoluteFill, foilStyle]}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${FOIL_COLUMN_COUNT} ${FOIL_ROW_COUNT}`}>
          <Defs>
            <LinearGradient
              id={gradientId}
              gradientUnits="userSpaceOnUse"
              x1={isRightToLeft ? FOIL_COLUMN_COUNT : 0}
              y1={0}
              x2={isRightToLeft ? 0 : FOIL_COLUMN_COUNT}
              y2={FOIL_ROW_COUNT / 2}
            >
              <Stop offset={0.16} stopColor={color} />
              <Stop offset={0.3} stopColor={colors.paper} />
              <Stop offset={0.305} stopColor={color} />
              <Stop offset={0.7} stopColor={formatStyles.social.color} />
              <Stop offset={0.82} stopColor={colors.paper} />
              <Stop offset={0.825} stopColor={color} />
            </LinearGradient>
          </Defs>
          <AnimatedPath
            animatedProps={pathProps}
            fill="none"
            stroke={`url(#${gradientId})`}
            strokeWidth={1.7}
            strokeLinecap="round"
          />
        </Svg>
        <Animated.View style={[StyleSheet.absoluteFill, styles.prompt, promptStyle]}>
          <Icon name="gesture" size={width * 0.26} color="textOnAccent" />
          <AppText variant="title" size={width * 0.1} color="textOnAccent" align="center">
            {t('reveal.prompt')}
          </AppText>
        </Animated.View>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  prompt: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
