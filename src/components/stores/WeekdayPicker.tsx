import { StyleSheet, View } from 'react-native';
import { useIsNarrowWidth } from '../../hooks/useIsNarrowWidth';
import { MIN_TOUCH_SIZE } from '../../themes';
import { formatWeekday, WEEKDAYS } from '../../utils/hours';
import { AppText, Shape, Touchable } from '../ui';

export function WeekdayPicker({
  value,
  onChange,
}: {
  value: number[];
  onChange: (weekdays: number[]) => void;
}) {
  // Seven touch targets do not fit one line of a narrow phone.
  const dayStyle = useIsNarrowWidth() ? styles.quarter : styles.fill;
  return (
    <View style={styles.row}>
      {WEEKDAYS.map((weekday) => {
        const isSelected = value.includes(weekday);
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-label={formatWeekday(weekday, 'long')}
            aria-checked={isSelected}
            style={dayStyle}
            onPress={() =>
              onChange(WEEKDAYS.filter((day) => (day === weekday ? !isSelected : value.includes(day))))
            }
          >
            <Shape fill={isSelected ? 'primary' : 'surfaceRaised'} edgeSize={5} style={styles.day}>
              <AppText variant="label" size={13} color={isSelected ? 'textOnAccent' : 'textMuted'}>
                {formatWeekday(weekday)}
              </AppText>
            </Shape>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 4 },
  fill: { flexGrow: 1 },
  quarter: { minWidth: '25%' },
  day: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 5,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
