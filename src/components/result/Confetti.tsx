import { useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  Extrapolation,
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { formatStyles } from '../../themes';

const COLORS = Object.values(formatStyles).map((style) => style.color);
const PIECE_COUNT = 56;
// The pieces fade out before they reach the text under the coupon.
const FADE_HEIGHT_RATIOS = [0.35, 0.5];
const FALL_TIMING = { duration: 4200, easing: Easing.linear };

function createPiece(index: number) {
  return {
    color: COLORS[index % COLORS.length],
    offsetPercent: (index * 100) / PIECE_COUNT,
    startHeightRatio: 0.1 - Math.random() * 0.8,
    fallHeightRatio: 1.25 + Math.random() * 0.5,
    turnCount: 2 + Math.random() * 4,
    length: 8 + Math.random() * 10,
  };
}

function Piece({
  piece,
  progress,
}: {
  piece: ReturnType<typeof createPiece>;
  progress: SharedValue<number>;
}) {
  const { height } = useWindowDimensions();
  const fallStyle = useAnimatedStyle(() => {
    const turns = progress.get() * piece.turnCount + piece.length;
    const heightRatio = piece.startHeightRatio + progress.get() * piece.fallHeightRatio;
    return {
      opacity: interpolate(heightRatio, FADE_HEIGHT_RATIOS, [1, 0], Extrapolation.CLAMP),
      transform: [
        { translateY: height * heightRatio },
        { translateX: 22 * Math.sin(turns * Math.PI) },
        { rotate: `${turns * 360}deg` },
      ],
    };
  });
  return (
    <Animated.View
      style={[
        styles.piece,
        { start: `${piece.offsetPercent}%`, height: piece.length, backgroundColor: piece.color },
        fallStyle,
      ]}
    />
  );
}

/** Falls once across its parent. Shows nothing under reduced motion. */
export function Confetti() {
  const [pieces] = useState(() => Array.from({ length: PIECE_COUNT }, (_, index) => createPiece(index)));
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, FALL_TIMING)), [progress]);
  if (useReducedMotion()) return null;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.frame]}>
      {pieces.map((piece) => (
        <Piece key={piece.offsetPercent} piece={piece} progress={progress} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', pointerEvents: 'none' },
  piece: { position: 'absolute', top: -20, width: 7 },
});
