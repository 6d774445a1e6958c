import { startOfTomorrow } from 'date-fns';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { CopyValues } from '../../../utils/campaigns/formValues';
import { getEndAfterDays } from '../../../utils/campaigns/schedule';
import { DateField } from './DateField';

const END_PRESET_DAY_COUNTS = { oneWeek: 7, twoWeeks: 14, oneMonth: 30 };
const END_PRESETS = ['oneWeek', 'twoWeeks', 'oneMonth'] as const;

export function StartDateField() {
  const { t } = useTranslation('builder');
  const { field, fieldState } = useController<CopyValues, 'startAt'>({ name: 'startAt' });
  return (
    <DateField
      label={t('schedule.start')}
      value={field.value}
      onChange={field.onChange}
      emptyText={t('schedule.onPublishing')}
      presets={[
        { label: t('schedule.now'), value: null },
        { label: t('schedule.tomorrow'), value: startOfTomorrow().toISOString() },
      ]}
      error={fieldState.error?.message}
    />
  );
}

export function EndDateField() {
  const { t } = useTranslation('builder');
  const { control } = useFormContext<CopyValues>();
  const startAt = useWatch({ control, name: 'startAt' });
  const { field, fieldState } = useController({ control, name: 'endAt' });
  return (
    <DateField
      label={t('schedule.end')}
      value={field.value}
      onChange={field.onChange}
      presets={END_PRESETS.map((preset) => ({
        label: t(`schedule.${preset}`),
        value: getEndAfterDays(startAt, END_PRESET_DAY_COUNTS[preset]),
      }))}
      error={fieldState.error?.message}
    />
  );
}
