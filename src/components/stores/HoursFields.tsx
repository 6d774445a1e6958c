import { useController, useFieldArray, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../themes';
import {
  formatMinuteOfDay,
  parseMinuteOfDay,
  suggestHoursRule,
  toOpeningRanges,
  type HoursRule,
} from '../../utils/hours';
import { AppText, Button, Field, FieldError, IconButton, InfoLine, Panel, TextField } from '../ui';
import { WeekdayPicker } from './WeekdayPicker';

const MAX_RANGE_COUNT = 28;

interface HoursValues {
  hoursRules: HoursRule[];
}

function TimeField({ index, name }: { index: number; name: 'opensAt' | 'closesAt' }) {
  const { t } = useTranslation('stores');
  const { control } = useFormContext<HoursValues>();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({
    control,
    name: `hoursRules.${index}.${name}`,
    rules: { validate: (text) => parseMinuteOfDay(text) !== null || t('hours.invalidTime') },
  });

  function formatValue() {
    const minute = parseMinuteOfDay(value);
    if (minute !== null) onChange(formatMinuteOfDay(minute));
  }

  return (
    <TextField
      ref={ref}
      label={t(`hours.${name}`)}
      value={value}
      onChangeText={onChange}
      onBlur={formatValue}
      error={fieldState.error?.message}
      keyboardType="number-pad"
      selectTextOnFocus
      style={styles.time}
    />
  );
}

function HoursRulePanel({ index, onRemove }: { index: number; onRemove: () => void }) {
  const { t } = useTranslation('stores');
  const { control } = useFormContext<HoursValues>();
  const weekdays = useController({
    control,
    name: `hoursRules.${index}.weekdays`,
    rules: { validate: (value) => value.length > 0 || t('hours.daysRequired') },
  });
  const [opensAt, closesAt] = useWatch({
    control,
    name: [`hoursRules.${index}.opensAt`, `hoursRules.${index}.closesAt`],
  });
  const [range] = toOpeningRanges([{ weekdays: [1], opensAt, closesAt }]);
  return (
    <Panel style={styles.panel}>
      <Field error={weekdays.fieldState.error?.message}>
        <WeekdayPicker value={weekdays.field.value} onChange={weekdays.field.onChange} />
      </Field>
      <View style={styles.times}>
        <TimeField index={index} name="opensAt" />
        <TimeField index={index} name="closesAt" />
        <View style={styles.remove}>
          <IconButton icon="trash-can-outline" variant="ghost" label={t('hours.remove')} onPress={onRemove} />
        </View>
      </View>
      {range && range.closesAtMinute <= range.opensAtMinute && (
        <InfoLine
          icon="weather-night"
          text={t(range.closesAtMinute === range.opensAtMinute ? 'hours.allDay' : 'hours.nextDay')}
        />
      )}
    </Panel>
  );
}

/** The `hoursRules` field of the enclosing FormProvider. */
export function HoursFields() {
  const { t } = useTranslation('stores');
  const { control, getValues, formState } = useFormContext<HoursValues>();
  const { fields, append, remove } = useFieldArray({
    control,
    name: 'hoursRules',
    rules: {
      validate: (rules) =>
        toOpeningRanges(rules).length <= MAX_RANGE_COUNT || t('hours.tooMany', { limit: MAX_RANGE_COUNT }),
    },
  });
  return (
    <>
      <AppText size={13} color="textMuted">
        {t('hours.hint')}
      </AppText>
      {fields.map(({ id }, index) => (
        <HoursRulePanel key={id} index={index} onRemove={() => remove(index)} />
      ))}
      <FieldError message={formState.errors.hoursRules?.root?.message} />
      <Button
        variant="secondary"
        size="small"
        icon="plus"
        label={t('hours.add')}
        onPress={() => append(suggestHoursRule(getValues('hoursRules')), { shouldFocus: false })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md },
  times: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  time: { flex: 1 },
  remove: { alignSelf: 'flex-end', paddingBottom: spacing.xs },
});
