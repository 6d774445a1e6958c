import { set } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';
import { subHours } from 'date-fns/subHours';
import type { Reminder } from '../device/notificationTypes';
import { i18n } from '../i18n';
import type { Schemas } from '../services/api';
import { formatDateTime } from './dates';
import { getRewardSummary } from './rewards';

type Coupon = Schemas['Coupon'];

/** iOS keeps only 64 pending notifications of an app. */
const MAX_REMINDER_COUNT = 60;
const SHORT_VALIDITY_MS = 36 * 60 * 60 * 1000;
const FIRST_HOUR = 8;
const LAST_HOUR = 20;

/** A day before expiry, or 3 hours for a short validity. A time at night moves to the evening before it. */
function getReminderDate({ issuedAt, expiresAt }: Coupon): Date {
  const isShortValidity = Date.parse(expiresAt) - Date.parse(issuedAt) < SHORT_VALIDITY_MS;
  const date = subHours(expiresAt, isShortValidity ? 3 : 24);
  const hour = date.getHours();
  if (hour >= FIRST_HOUR && hour <= LAST_HOUR) return date;
  return set(hour < FIRST_HOUR ? subDays(date, 1) : date, { hours: LAST_HOUR, minutes: 0, seconds: 0 });
}

/** The soonest reminders that are still ahead of `now`, at most one for each of `activeCoupons`. */
export function createReminders(activeCoupons: Coupon[], now: number): Reminder[] {
  return activeCoupons
    .map((coupon) => ({ coupon, date: getReminderDate(coupon) }))
    .filter(({ date }) => date.getTime() > now)
    .sort((first, second) => first.date.getTime() - second.date.getTime())
    .slice(0, MAX_REMINDER_COUNT)
    .map(({ coupon, date }) => ({
      couponId: coupon.id,
      date,
      title: i18n.t('notices:reminder.title', { brand: coupon.brand.name }),
      body: i18n.t('notices:reminder.body', {
        reward: getRewardSummary(coupon.reward),
        time: formatDateTime(coupon.expiresAt),
      }),
    }));
}
