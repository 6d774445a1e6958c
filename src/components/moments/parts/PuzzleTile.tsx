import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useTheme } from '../../../context/ThemeContext';
import { formatStyles } from '../../../themes';
import { AppText } from '../../ui';
import { PuzzlePicture, type PuzzlePictureProps } from './PuzzlePicture';

export const GRID_SIZE = 3;
const MOVE_SPRING = { stiffness: 420, damping: 34, mass: 1 };
const ACTIVATE_ACTIONS = [{ name: 'activate' }];

interface PuzzleTileProps {
  picture: PuzzlePictureProps;
  /** The index of the slot where the tile belongs. */
  tile: number;
  slotIndex: number;
  size: number;
  isSelected: boolean;
  isSolved: boolean;
  onSelect: () => void;
  onDrop: (slotIndex: number) => void;
}

export function PuzzleTile({
  picture,
  tile,
  slotIndex,
  size,
  isSelected,
  isSolved,
  onSelect,
  onDrop,
}: PuzzleTileProps) {
  const { t } = useTranslation('moments');
  const { colors } = useTheme();
  const column = slotIndex % GRID_SIZE;
  const row = Math.floor(slotIndex / GRID_SIZE);
  // In tiles rather than pixels, so that a resize moves nothing.
  const x = useSharedValue(column);
  const y = useSharedValue(row);
  const isDragged = useSharedValue(false);

  useEffect(() => {
    x.set(withSpring(column, MOVE_SPRING));
    y.set(withSpring(row, MOVE_SPRING));
  }, [column, row, x, y]);

  const dragGesture = Gesture.Pan()
    .enabled(!isSolved)
    .onStart(() => isDragged.set(true))
    .onUpdate((event) => {
      x.set(Math.min(GRID_SIZE - 1, Math.max(0, column + event.translationX / size)));
      y.set(Math.min(GRID_SIZE - 1, Math.max(0, row + event.translationY / size)));
    })
    .onEnd(() => {
      const dropColumn = Math.round(x.get());
      const dropRow = Math.round(y.get());
      isDragged.set(false);
      x.set(withSpring(dropColumn, MOVE_SPRING));
      y.set(withSpring(dropRow, MOVE_SPRING));
      scheduleOnRN(onDrop, dropRow * GRID_SIZE + dropColumn);
    });
  const tapGesture = Gesture.Tap()
    .enabled(!isSolved)
    .maxDuration(2000)
    .onEnd(() => scheduleOnRN(onSelect));

  const positionStyle = useAnimatedStyle(() => ({
    zIndex: isDragged.get() || isSelected ? 1 : 0,
    transform: [
      { translateX: x.get() * size },
      { translateY: y.get() * size },
      { scale: withSpring(isDragged.get() || isSelected ? 1.07 : 1, MOVE_SPRING) },
    ],
  }));
  const pictureOffset = [
    { translateX: -(tile % GRID_SIZE) * size },
    { translateY: -Math.floor(tile / GRID_SIZE) * size },
  ];
  const frameStyle = isSelected
    ? { borderColor: formatStyles.fortune.color, borderWidth: 5 }
    : { borderColor: colors.background };
  const isInOwnSlot = tile === slotIndex;

  return (
    <GestureDetector gesture={Gesture.Race(dragGesture, tapGesture)}>
      <Animated.View
        accessible
        role="checkbox"
        aria-checked={isSelected}
        aria-label={t('puzzle.tile', { tile: tile + 1, slot: slotIndex + 1 })}
        accessibilityActions={ACTIVATE_ACTIONS}
        onAccessibilityAction={onSelect}
        onAccessibilityTap={onSelect}
        style={[styles.tile, { width: size, height: size }, positionStyle]}
      >
        <View style={{ transform: pictureOffset }}>
          <PuzzlePicture {...picture} size={size * GRID_SIZE} />
        </View>
        {!isSolved && (
          <View style={[StyleSheet.absoluteFill, styles.frame, frameStyle]}>
            {/* A photograph can have identical tiles, such as plain sky; the number tells them apart. */}
            <View
              style={[
                styles.number,
                { backgroundColor: isInOwnSlot ? formatStyles.puzzle.color : colors.background },
              ]}
            >
              <AppText
                variant="numeral"
                size={16}
                color={isInOwnSlot ? 'textOnAccent' : 'text'}
                allowFontScaling={false}
              >
                {tile + 1}
              </AppText>
            </View>
          </View>
        )}
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  tile: { position: 'absolute', overflow: 'hidden' },
  frame: { borderWidth: 2 },
  number: { width: 22, height: 22, alignItems: 'center', justifyContent: 'center' },
});
