import { useTranslation } from 'react-i18next';
import { useNotificationPermission, useNotificationSettings } from '../../services/notificationSettings';
import { Button } from '../ui';

/** Offers the system's permission prompt once there is a coupon to be reminded of. */
export function ReminderPrompt() {
  const { t } = useTranslation('notices');
  const { status, request } = useNotificationPermission();
  const { settings } = useNotificationSettings();
  // Android 13 and later report `denied` before the prompt has ever been shown.
  const canAsk = status === 'undetermined' || status === 'denied';
  if (!canAsk || !settings.reminders) return null;
  return (
    <Button
      variant="ghost"
      size="small"
      icon="bell-ring-outline"
      label={t('remindMe')}
      onPress={() => void request()}
    />
  );
}
