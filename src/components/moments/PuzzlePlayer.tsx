import { impactAsync, selectionAsync } from 'expo-haptics';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useIsCompactHeight } from '../../hooks/useIsCompactHeight';
import { useTimeout } from '../../hooks/useTimeout';
import { formatStyles, spacing } from '../../themes';
import { AppText, Panel, Shape } from '../ui';
import { ProgressCaption } from './parts/ProgressCaption';
import { PuzzlePicture } from './parts/PuzzlePicture';
import { GRID_SIZE, PuzzleTile } from './parts/PuzzleTile';
import { Stage } from './parts/Stage';
import type { PlayerProps } from './types';

const SOLVED_PAUSE_MS = 800;
const FRAME_PADDING = spacing.sm;

function applySwaps(tiles: number[], swaps: number[][]): number[] {
  const board = [...tiles];
  for (const [first = 0, second = 0] of swaps)
    [board[first], board[second]] = [board[second] ?? 0, board[first] ?? 0];
  return board;
}

export function PuzzlePlayer({ offer, challenge, round, controls }: PlayerProps<'puzzle'>) {
  const { t } = useTranslation('moments');
  const { colors } = useTheme();
  const { color, shade } = formatStyles.puzzle;
  const isCompact = useIsCompactHeight();
  const [swaps, setSwaps] = useState(round.savedAnswers.swaps ?? []);
  const [selectedSlot, setSelectedSlot] = useState<number | null>(null);
  const board = applySwaps(challenge.tiles, swaps);
  const placedCount = board.filter((tile, slotIndex) => tile === slotIndex).length;
  const isSolved = placedCount === board.length;
  const picture = { imageUrl: challenge.imageUrl, category: offer.brand.category };

  function swapTiles(firstSlot: number, secondSlot: number) {
    setSelectedSlot(null);
    if (firstSlot === secondSlot || isSolved) return;
    const nextSwaps = [...swaps, [firstSlot, secondSlot]];
    setSwaps(nextSwaps);
    controls.saveAnswers({ swaps: nextSwaps });
    void impactAsync();
  }

  function selectSlot(slotIndex: number) {
    if (selectedSlot !== null) return swapTiles(selectedSlot, slotIndex);
    setSelectedSlot(slotIndex);
    void selectionAsync();
  }

  // The finished picture stays in view for a moment. A play that resumes solved is also sent this way.
  useTimeout(() => controls.finishRound({ swaps }), isSolved ? SOLVED_PAUSE_MS : null);

  return (
    <>
      <Stage>
        {(width) => {
          const tileSize = Math.floor((width - 2 * FRAME_PADDING - spacing.sm) / GRID_SIZE);
          // The picture does not mirror in a right-to-left layout.
          return (
            <Shape
              kind="cut"
              edgeSize={12}
              fill={isSolved ? 'paper' : color}
              shadow={shade}
              shadowOffset={7}
              style={styles.frame}
            >
              <View
                style={{
                  backgroundColor: colors.background,
                  width: tileSize * GRID_SIZE,
                  height: tileSize * GRID_SIZE,
                  direction: 'ltr',
                }}
              >
                {challenge.tiles.map((tile) => {
                  const slotIndex = board.indexOf(tile);
                  return (
                    <PuzzleTile
                      key={tile}
                      picture={picture}
                      tile={tile}
                      slotIndex={slotIndex}
                      size={tileSize}
                      isSelected={slotIndex === selectedSlot}
                      isSolved={isSolved}
                      onSelect={() => selectSlot(slotIndex)}
                      onDrop={(dropSlot) => swapTiles(slotIndex, dropSlot)}
                    />
                  );
                })}
              </View>
            </Shape>
          );
        }}
      </Stage>
      <Panel style={styles.footer}>
        <PuzzlePicture {...picture} size={isCompact ? 48 : 96} />
        <View style={styles.progress}>
          <ProgressCaption
            text={t('puzzle.progress', { placedCount, total: board.length })}
            doneCount={placedCount}
            totalCount={board.length}
            color={color}
          />
          {!isCompact && (
            <AppText size={13} color="textMuted">
              {t('puzzle.hint')}
            </AppText>
          )}
        </View>
      </Panel>
    </>
  );
}

const styles = StyleSheet.create({
  frame: { padding: FRAME_PADDING },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingStart: spacing.sm,
    paddingVertical: spacing.sm,
  },
  progress: { flex: 1, gap: spacing.sm },
});
