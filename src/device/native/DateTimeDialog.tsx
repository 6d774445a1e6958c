import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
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
        // The wheels have a fixed width, which can exceed that of the dialog's content.
        style={{ alignSelf: 'center' }}
        locale={useLanguage()}
        value={date}
        minimumDate={minimumDate}
        onValueChange={(_event, nextDate) => setDate(nextDate)}
      />
    </Dialog>
  );
}

/** Android provides one dialog for the day and another for the time. Its component would reset on each render. */
function AndroidDateTimeDialog({ initialDate, minimumDate, onConfirm, onCancel }: DateTimeDialogProps) {
  const openDialogs = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: initialDate,
      minimumDate,
      onDismiss: onCancel,
      onValueChange: (_dateEvent, day) =>
        DateTimePickerAndroid.open({
          mode: 'time',
          value: day,
          is24Hour: true,
          onDismiss: onCancel,
          onValueChange: (_timeEvent, date) => onConfirm(date),
        }),
    }),
  );
  useEffect(() => openDialogs(), []);
  return null;
}

export const DateTimeDialog = Platform.OS === 'ios' ? IosDateTimeDialog : AndroidDateTimeDialog;
