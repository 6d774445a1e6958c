import { format } from 'date-fns';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Dialog } from '../../src/components/ui';
import type { DateTimeDialogProps } from '../../src/device/types';

const formatInputValue = (date: Date) => format(date, "yyyy-MM-dd'T'HH:mm");

export function DateTimeDialog({
  title,
  initialDate,
  minimumDate,
  onConfirm,
  onCancel,
}: DateTimeDialogProps) {
  const { t } = useTranslation();
  const [value, setValue] = useState(formatInputValue(initialDate));
  return (
    <Dialog
      visible
      title={title}
      onClose={onCancel}
      actions={<Button label={t('done')} disabled={!value} onPress={() => onConfirm(new Date(value))} />}
    >
      <input
        type="datetime-local"
        aria-label={title}
        value={value}
        min={formatInputValue(minimumDate)}
        onChange={(event) => setValue(event.target.value)}
        style={{ colorScheme: 'dark', fontSize: 18, padding: 12, border: 0 }}
      />
    </Dialog>
  );
}
