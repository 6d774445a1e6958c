import { useTranslation } from 'react-i18next';
import { useNotificationPermission, useNotificationSettings } from '../../services/notificationSettings';
import { Button } from '../ui';

/** Offers the system's permission prompt once there is a coupon to be reminded of. */
export function ReminderPrompt() {
  const { t } = useTranslation('notices');
  const { status, request } = useNotificationPermission();
  const { settings } = useNotificationSettings();
  if (status !== 'undetermined' || !settings.reminders) return null;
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
