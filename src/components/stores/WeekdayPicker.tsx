import { StyleSheet, View } from 'react-native';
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
  day: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 5,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
