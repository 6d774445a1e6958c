import { useEffect } from 'react';
import { useDevice } from '../context/DeviceContext';
import { useSession } from '../context/SessionContext';
import type { NotificationAdapter, Reminder } from '../device/notificationTypes';
import { useNotificationPermission, useNotificationSettings } from '../services/notificationSettings';
import { useActiveCoupons } from '../services/wallet';
import { createReminders } from '../utils/reminders';
import { useLanguage } from './useLanguage';

function scheduleReminders(notifications: NotificationAdapter, reminders: Reminder[]): void {
  notifications
    .replaceReminders(reminders)
    .catch((error: unknown) => console.warn(`Scheduling ${reminders.length} reminders failed.`, error));
}

/** Derives the phone's reminders from the active coupons, so a coupon that leaves the wallet loses its reminder. */
export function useExpiryReminders(openCoupon: (couponId: string) => void): void {
  const { notifications } = useDevice();
  const { getUser, subscribeToUser } = useSession();
  const coupons = useActiveCoupons().data;
  const { status } = useNotificationPermission();
  const isEnabled = useNotificationSettings().settings.reminders && status === 'granted';
  const language = useLanguage();

  useEffect(() => {
    if (!coupons || !status) return;
    scheduleReminders(notifications, isEnabled ? createReminders(coupons, Date.now()) : []);
  }, [notifications, coupons, status, isEnabled, language]);

  // Not an effect's cleanup: Android also unmounts the app when it destroys the activity.
  useEffect(
    () =>
      subscribeToUser(() => {
        if (!getUser()) scheduleReminders(notifications, []);
      }),
    [notifications, getUser, subscribeToUser],
  );

  useEffect(() => notifications.onReminderPress(openCoupon), [notifications, openCoupon]);
}
