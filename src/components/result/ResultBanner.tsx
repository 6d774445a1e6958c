import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useTheme } from '../../context/ThemeContext';
import { useDirection } from '../../hooks/useDirection';
import { estimateTextWidth, spacing } from '../../themes';
import { AppText, EnterView } from '../ui';

const OVERHANG = 60;

/** The tilted full-width banner that sweeps in from the start edge. */
export function ResultBanner({ title, isWon }: { title: string; isWon: boolean }) {
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const sign = useDirection() === 'rtl' ? -1 : 1;
  const offset = useSharedValue(-1.4);
  useEffect(() => offset.set(withSpring(0, { stiffness: 190, damping: 21, mass: 1 })), [offset]);
  const sweepStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${-7 * sign}deg` }, { translateX: offset.get() * width * sign }],
  }));
  const bannerHeight = Math.min(136, height * 0.16);
  const size = Math.min(
    bannerHeight * (isWon ? 0.66 : 0.36),
    (width - (isWon ? 72 : 32)) / estimateTextWidth(title),
  );
  const bannerColors = {
    backgroundColor: isWon ? colors.primary : colors.surfaceRaised,
    borderBottomColor: colors.secondary,
  };
  return (
    <EnterView>
      <Animated.View style={[styles.banner, bannerColors, { minHeight: bannerHeight }, sweepStyle]}>
        <AppText
          role="heading"
          variant="title"
          size={size}
          align="center"
          color={isWon ? 'textOnAccent' : 'text'}
          allowFontScaling={false}
        >
          {title}
        </AppText>
      </Animated.View>
    </EnterView>
  );
}

const styles = StyleSheet.create({
  banner: {
    marginHorizontal: -OVERHANG,
    marginVertical: 24,
    paddingHorizontal: OVERHANG,
    // Keeps the accent of a capital, as in GAGNÉ, off the top edge.
    paddingTop: spacing.sm,
    justifyContent: 'center',
    borderBottomWidth: 12,
  },
});
