import type { PermissionAdapter } from './types';

export interface Reminder {
  couponId: string;
  title: string;
  body: string;
  date: Date;
}

/** Notifications that the phone schedules itself, so they need neither a vendor nor a connection. */
export interface NotificationAdapter extends PermissionAdapter {
  /** Cancels every pending reminder and schedules `reminders`. */
  replaceReminders: (reminders: Reminder[]) => Promise<void>;
  /** Also reports, once, the press that launched the app. Returns the function that unsubscribes. */
  onReminderPress: (listener: (couponId: string) => void) => () => void;
}

/** Signals that the server has a new notice about a coupon. The notice itself is read from the API. */
export interface PushMessage {
  couponId: string;
}

export interface PushGateway {
  /** Registers the device with the vendor and resolves to its push token. */
  register: () => Promise<string>;
  /** Returns the function that unsubscribes. */
  onMessage: (listener: (message: PushMessage) => void) => () => void;
}
