import type { NotificationAdapter } from '../../src/device/notificationTypes';
import { createBrowserPermission } from './permissions';

/**
 * Shows nothing; the schedule is in localStorage's `dev:reminders`. A coupon id in `dev:pressedReminder` at start
 * stands for the press on a reminder that launched the app.
 */
export const notifications: NotificationAdapter = {
  ...createBrowserPermission('notifications'),
  replaceReminders: async (reminders) => localStorage.setItem('dev:reminders', JSON.stringify(reminders)),
  onReminderPress(listener) {
    const couponId = localStorage.getItem('dev:pressedReminder');
    localStorage.removeItem('dev:pressedReminder');
    if (couponId) listener(couponId);
    return () => undefined;
  },
};
