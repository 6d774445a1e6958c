import * as Notifications from 'expo-notifications';
import { i18n } from '../../i18n';
import { createTaskQueue } from '../../utils/taskQueue';
import type { NotificationAdapter, Reminder } from '../notificationTypes';
import { getPermissionStatus } from './permissions';

const CHANNEL_ID = 'expiry-reminders';

// Without a handler, a reminder that is due while the app is open is discarded.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android shows no permission prompt until a channel exists. On iOS the call does nothing. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('notices:settings.reminders'),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

async function replaceReminders(reminders: Reminder[]): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  if (reminders.length > 0) await createChannel();
  for (const { couponId, title, body, date } of reminders) {
    await Notifications.scheduleNotificationAsync({
      identifier: couponId,
      content: { title, body },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID },
    });
  }
}

// Interleaved replacements would leave reminders of the older one scheduled.
const enqueueTask = createTaskQueue();

export const notifications: NotificationAdapter = {
  getPermission: async () => getPermissionStatus(await Notifications.getPermissionsAsync()),
  async requestPermission() {
    await createChannel();
    return getPermissionStatus(await Notifications.requestPermissionsAsync());
  },
  replaceReminders: (reminders) => enqueueTask(() => replaceReminders(reminders)),
  onReminderPress(listener) {
    function handleResponse(response: Notifications.NotificationResponse | null) {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.identifier);
    }
    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
