import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../../context/DeviceContext';
import { formatDateTime } from '../../../utils/dates';
import { ChipGroup, Field } from '../../ui';
import { PickerButton } from './PickerButton';

interface DateFieldProps {
  label: string;
  /** An ISO instant. */
  value: string | null;
  onChange: (value: string | null) => void;
  presets: { label: string; value: string | null }[];
  /** Shown while `value` is null. */
  emptyText?: string;
  error?: string;
}

/** ChipGroup's values cannot be null. */
const EMPTY_VALUE = '';

export function DateField({ label, value, onChange, presets, emptyText, error }: DateFieldProps) {
  const { t } = useTranslation('ui');
  const { DateTimeDialog } = useDevice();
  const [openedAt, setOpenedAt] = useState<Date | null>(null);
  const text = value ? formatDateTime(value) : (emptyText ?? t('choose'));
  return (
    <Field label={label} error={error}>
      <PickerButton
        label={label}
        text={text}
        icon="calendar-edit"
        hasError={Boolean(error)}
        onPress={() => setOpenedAt(new Date())}
      />
      <ChipGroup
        wraps
        label={label}
        options={presets.map((preset) => ({ ...preset, value: preset.value ?? EMPTY_VALUE }))}
        value={value ?? EMPTY_VALUE}
        onChange={(presetValue) => onChange(presetValue || null)}
      />
      {openedAt && (
        <DateTimeDialog
          title={label}
          initialDate={value && new Date(value) > openedAt ? new Date(value) : openedAt}
          minimumDate={openedAt}
          onCancel={() => setOpenedAt(null)}
          onConfirm={(date) => {
            setOpenedAt(null);
            onChange(date.toISOString());
          }}
        />
      )}
    </Field>
  );
}
