import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { G, Polygon } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import { useDirection } from '../../hooks/useDirection';
import type { DailyCounts } from '../../services/analytics';
import { useMirrorStyle } from '../ui';
import { SERIES_COLORS, SERIES_PAIRS, type SeriesPair } from './series';

export const CHART_HEIGHT = 116;
/** The horizontal offset of the top of a full-height bar. */
const SLANT_WIDTH = 12;
const BAR_WIDTH_RATIO = 0.76;
const MIN_BAR_HEIGHT = 2;
/** Keeps a vertical scroll that starts on the chart from selecting a day. */
const PAN_THRESHOLD = 8;

interface DailyBarsProps {
  days: DailyCounts[];
  pair: SeriesPair;
  /** The text alternative. */
  label: string;
  selectedDay: string | undefined;
  onSelectDay: (day: string | undefined) => void;
}

/** One slanted bar per day. A tap selects or deselects a day, and a horizontal drag moves the selection. */
export function DailyBars({ days, pair, label, selectedDay, onSelectDay }: DailyBarsProps) {
  const { colors } = useTheme();
  const isRightToLeft = useDirection() === 'rtl';
  const mirrorStyle = useMirrorStyle();
  const [width, setWidth] = useState(0);
  const seriesNames = SERIES_PAIRS[pair];
  const maxCount = Math.max(1, ...days.flatMap((counts) => seriesNames.map((name) => counts[name])));
  const columnWidth = Math.max(0, width - SLANT_WIDTH / 2) / days.length;

  function getDayAt({ x, y }: { x: number; y: number }) {
    const baselineX = (isRightToLeft ? width - x : x) - SLANT_WIDTH * (1 - y / CHART_HEIGHT);
    const index = Math.round(baselineX / columnWidth - BAR_WIDTH_RATIO / 2);
    return days[Math.min(days.length - 1, Math.max(0, index))]?.day;
  }

  function getBarPoints(index: number, count: number): string {
    const height = Math.max(MIN_BAR_HEIGHT, (count / maxCount) * CHART_HEIGHT);
    const left = index * columnWidth;
    const right = left + columnWidth * BAR_WIDTH_RATIO;
    const offset = (SLANT_WIDTH * height) / CHART_HEIGHT;
    const top = CHART_HEIGHT - height;
    return `${left},${CHART_HEIGHT} ${left + offset},${top} ${right + offset},${top} ${right},${CHART_HEIGHT}`;
  }

  const tapGesture = Gesture.Tap()
    .withTestId('chart-tap')
    .runOnJS(true)
    .onStart((event) => onSelectDay(getDayAt(event) === selectedDay ? undefined : getDayAt(event)));
  const panGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-PAN_THRESHOLD, PAN_THRESHOLD])
    .failOffsetY([-PAN_THRESHOLD, PAN_THRESHOLD])
    .onUpdate((event) => onSelectDay(getDayAt(event)));

  return (
    <GestureDetector gesture={Gesture.Race(panGesture, tapGesture)} touchAction="pan-y">
      <View
        accessible
        role="img"
        aria-label={label}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={styles.chart}
      >
        <View style={[styles.drawing, mirrorStyle]}>
          <Svg width={width + SLANT_WIDTH} height={CHART_HEIGHT}>
            {days.map((counts, index) => (
              <G key={counts.day} opacity={selectedDay && selectedDay !== counts.day ? 0.35 : 1}>
                <Polygon
                  points={getBarPoints(index, selectedDay === counts.day ? maxCount : 0)}
                  fill={colors.surfaceRaised}
                />
                {/* Both series start at the baseline, the smaller in front: a day can have more redemptions than wins. */}
                {seriesNames
                  .filter((name) => counts[name] > 0)
                  .sort((left, right) => counts[right] - counts[left])
                  .map((name) => (
                    <Polygon
                      key={name}
                      points={getBarPoints(index, counts[name])}
                      fill={colors[SERIES_COLORS[name]]}
                    />
                  ))}
              </G>
            ))}
          </Svg>
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT },
  drawing: { position: 'absolute', start: 0, pointerEvents: 'none' },
});
