import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button, Dialog } from '../../components/ui';
import { useLanguage } from '../../hooks/useLanguage';
import type { DateTimeDialogProps } from '../types';

/** iOS provides a view, which the app's own dialog holds. */
function IosDateTimeDialog({ title, initialDate, minimumDate, onConfirm, onCancel }: DateTimeDialogProps) {
  const { t } = useTranslation();
  const [date, setDate] = useState(initialDate);
  return (
    <Dialog
      visible
      title={title}
      onClose={onCancel}
      scrolls={false}
      actions={<Button label={t('done')} onPress={() => onConfirm(date)} />}
    >
      <DateTimePicker
        mode="datetime"
        display="spinner"
        themeVariant="dark"
        locale={useLanguage()}
        value={date}
        minimumDate={minimumDate}
        onValueChange={(_event, nextDate) => setDate(nextDate)}
      />
    </Dialog>
  );
}

/** Android provides one dialog for the day and another for the time. */
function AndroidDateTimeDialog({ initialDate, minimumDate, onConfirm, onCancel }: DateTimeDialogProps) {
  const [day, setDay] = useState<Date | null>(null);
  return day ? (
    <DateTimePicker
      key="time"
      mode="time"
      is24Hour
      value={day}
      onValueChange={(_event, date) => onConfirm(date)}
      onDismiss={onCancel}
    />
  ) : (
    <DateTimePicker
      key="date"
      mode="date"
      value={initialDate}
      minimumDate={minimumDate}
      onValueChange={(_event, date) => setDay(date)}
      onDismiss={onCancel}
    />
  );
}

export const DateTimeDialog = Platform.OS === 'ios' ? IosDateTimeDialog : AndroidDateTimeDialog;
