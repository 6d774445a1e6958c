import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Polygon } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';
import { useTheme } from '../../context/ThemeContext';
import { getInitials } from '../../utils/initials';
import { createWedges } from '../../utils/wheel';
import { AppText, Button } from '../ui';
import { OddsLine } from './parts/OddsLine';
import { Stage } from './parts/Stage';
import { useHardShadow } from './parts/useHardShadow';
import { useWheelSpin } from './parts/useWheelSpin';
import { WheelFace } from './parts/WheelFace';
import type { PlayerProps } from './types';

const POINTER_OVERHANG = 14;
const PEG_ANGLE = 15;

export function FortunePlayer({ offer, controls }: PlayerProps<'fortune'>) {
  const { t } = useTranslation('moments');
  const { colors } = useTheme();
  const boxShadow = useHardShadow('secondary');
  const { outcome, isSubmitting, requestOutcome } = controls;
  const wedges = useMemo(() => createWedges(offer.winProbability), [offer.winProbability]);
  const rotation = useWheelSpin({
    wedges,
    isWaiting: isSubmitting,
    outcome,
    onRest: () => controls.finishRound({}),
  });

  const flickGesture = Gesture.Pan().onStart(() => scheduleOnRN(requestOutcome));
  const wheelStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${rotation.get()}deg` }] }));
  const pointerStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${-Math.max(0, (rotation.get() % PEG_ANGLE) - PEG_ANGLE * 0.6) * 3}deg` }],
  }));

  return (
    <>
      <Stage aspectRatio={0.92}>
        {(width) => {
          const size = width - 12;
          const hubSize = size * 0.24;
          return (
            <GestureDetector gesture={flickGesture}>
              <View
                accessible
                role="img"
                aria-label={t('fortune.wheel')}
                style={[styles.centered, { borderRadius: size / 2, boxShadow }]}
              >
                <Animated.View style={wheelStyle}>
                  <WheelFace wedges={wedges} reward={offer.reward} size={size} />
                </Animated.View>
                <View
                  style={[
                    styles.centered,
                    styles.hub,
                    {
                      width: hubSize,
                      height: hubSize,
                      borderRadius: hubSize / 2,
                      backgroundColor: colors.paper,
                      borderColor: colors.background,
                    },
                  ]}
                >
                  <AppText
                    variant="title"
                    size={hubSize * 0.36}
                    color="textOnAccent"
                    allowFontScaling={false}
                  >
                    {getInitials(offer.brand.name)}
                  </AppText>
                </View>
                <Animated.View style={[styles.pointer, pointerStyle]}>
                  <Svg width={size * 0.12} height={size * 0.15} viewBox="0 0 36 46">
                    <Polygon
                      points="2,2 34,2 18,44"
                      fill={colors.paper}
                      stroke={colors.background}
                      strokeWidth={3}
                    />
                  </Svg>
                </Animated.View>
              </View>
            </GestureDetector>
          );
        }}
      </Stage>
      <OddsLine offer={offer} />
      <Button
        label={t('fortune.spin')}
        disabled={isSubmitting || outcome !== undefined}
        onPress={requestOutcome}
      />
    </>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  hub: { position: 'absolute', borderWidth: 5 },
  pointer: { position: 'absolute', top: -POINTER_OVERHANG, transformOrigin: 'top' },
});
