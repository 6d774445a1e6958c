import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useDirection } from '../../hooks/useDirection';
import { MIN_TOUCH_SIZE, spacing, type ThemeColor } from '../../themes';
import { AppText } from './AppText';
import { Field } from './Field';
import { ProgressBar } from './ProgressBar';
import { Shape } from './Shape';

const THUMB_WIDTH = 24;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface SliderProps {
  label: string;
  value: number;
  onChange: (value: number) => void;
  min: number;
  max: number;
  step?: number;
  /** The value as people read it, such as "45 s". */
  valueText: string;
  color?: ThemeColor;
  hint?: string;
  error?: string;
}

export function Slider({
  label,
  value,
  onChange,
  min,
  max,
  step = 1,
  valueText,
  color = 'primary',
  hint,
  error,
}: SliderProps) {
  const isRightToLeft = useDirection() === 'rtl';
  const [trackWidth, setTrackWidth] = useState(0);
  const fraction = Math.min(1, Math.max(0, (value - min) / (max - min)));
  const travelWidth = Math.max(1, trackWidth - THUMB_WIDTH);

  function changeValue(rawValue: number) {
    const steppedValue = Number((min + Math.round((rawValue - min) / step) * step).toFixed(6));
    const nextValue = Math.min(max, Math.max(min, steppedValue));
    if (nextValue !== value) onChange(nextValue);
  }

  function moveThumb({ x }: { x: number }) {
    const offset = (isRightToLeft ? trackWidth - x : x) - THUMB_WIDTH / 2;
    changeValue(min + (offset / travelWidth) * (max - min));
  }

  // The value is form state, so these callbacks run on the JavaScript thread.
  const gesture = Gesture.Race(
    Gesture.Pan().runOnJS(true).activeOffsetX([-4, 4]).onUpdate(moveThumb),
    Gesture.Tap().runOnJS(true).onEnd(moveThumb),
  );

  return (
    <Field hint={hint} error={error}>
      <View style={styles.heading}>
        <AppText variant="label" size={14} color="textMuted" style={styles.label}>
          {label}
        </AppText>
        <AppText variant="numeral" size={26} color={color}>
          {valueText}
        </AppText>
      </View>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          // iOS has no trait for role="slider", so VoiceOver could not adjust the value.
          accessibilityRole="adjustable"
          aria-label={label}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={Math.round(fraction * 100)}
          aria-valuetext={valueText}
          accessibilityActions={ADJUST_ACTIONS}
          onAccessibilityAction={(event) =>
            changeValue(value + (event.nativeEvent.actionName === 'increment' ? step : -step))
          }
          onLayout={(event) => setTrackWidth(event.nativeEvent.layout.width)}
          style={styles.track}
        >
          <ProgressBar value={fraction} color={color} height={8} />
          <View style={styles.thumbRow}>
            <View style={{ width: fraction * travelWidth }} />
            <Shape fill="text" edgeSize={7} style={styles.thumb} />
          </View>
        </View>
      </GestureDetector>
    </Field>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  label: { flex: 1 },
  track: { height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  thumbRow: { position: 'absolute', width: '100%', flexDirection: 'row' },
  thumb: { width: THUMB_WIDTH, height: 28 },
});
