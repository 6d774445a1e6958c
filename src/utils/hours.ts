import { getLanguage } from '../i18n';
import { formatDatePattern } from './dates';
import { normalizeInput } from './text';

/** 1 is Monday and 7 is Sunday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
export const MINUTES_PER_DAY = 1440;

/** A range that closes at or before its opening minute ends on the next day. */
export interface OpeningRange {
  weekday: number;
  opensAtMinute: number;
  closesAtMinute: number;
}

/** One range that repeats on several weekdays, with its times as they were typed. */
export interface HoursRule {
  weekdays: number[];
  opensAt: string;
  closesAt: string;
}

export function formatWeekday(weekday: number, width: 'short' | 'long' = 'short'): string {
  // 1 January 2024 was a Monday.
  // Russian readers expect two letters ("пн"); the three-letter pattern gives "пнд".
  const shortPattern = getLanguage() === 'ru' ? 'cccccc' : 'ccc';
  // Chinese has one customary form ("周一"), which the long pattern would mix with "星期一".
  const isShort = width === 'short' || getLanguage() === 'zh';
  return formatDatePattern(new Date(2024, 0, weekday), isShort ? shortPattern : 'cccc');
}

/** A weekday within a phrase. Arabic drops the article only in a calendar's column heading. */
export function formatInlineWeekday(weekday: number): string {
  return formatWeekday(weekday, getLanguage() === 'ar' ? 'long' : 'short');
}

export function formatMinuteOfDay(minute: number): string {
  return [Math.floor(minute / 60), minute % 60].map((part) => String(part).padStart(2, '0')).join(':');
}

const TIME_PATTERN = /^(\d{1,2})(?:[:.,h٫ ]?([0-5]\d)|h)?\s*(?:([ap])\.?m\.?)?$/;

/** Reads "9", "930", "09:30", "9h30", "9.30 pm" or "24:00" in any script's digits. Returns null for anything else. */
export function parseMinuteOfDay(text: string): number | null {
  const match = TIME_PATTERN.exec(normalizeInput(text).toLowerCase());
  if (!match) return null;
  const [, hourText, minuteText = '0', meridiem] = match;
  if (meridiem && Number(hourText) > 12) return null;
  const hour = meridiem ? (Number(hourText) % 12) + (meridiem === 'p' ? 12 : 0) : Number(hourText);
  const minute = hour * 60 + Number(minuteText);
  return minute <= MINUTES_PER_DAY ? minute % MINUTES_PER_DAY : null;
}

function sortRanges(hours: OpeningRange[]): OpeningRange[] {
  return [...hours].sort(
    (first, second) => first.weekday - second.weekday || first.opensAtMinute - second.opensAtMinute,
  );
}

export function toHoursRules(hours: OpeningRange[]): HoursRule[] {
  const rules: HoursRule[] = [];
  for (const { weekday, opensAtMinute, closesAtMinute } of sortRanges(hours)) {
    const opensAt = formatMinuteOfDay(opensAtMinute);
    const closesAt = formatMinuteOfDay(closesAtMinute);
    const rule = rules.find((other) => other.opensAt === opensAt && other.closesAt === closesAt);
    if (!rule) rules.push({ weekdays: [weekday], opensAt, closesAt });
    else if (!rule.weekdays.includes(weekday)) rule.weekdays.push(weekday);
  }
  return rules;
}

/** Leaves out a rule whose times cannot be read; the form reports those before it submits. */
export function toOpeningRanges(rules: HoursRule[]): OpeningRange[] {
  return rules.flatMap(({ weekdays, opensAt, closesAt }) => {
    const opensAtMinute = parseMinuteOfDay(opensAt);
    const closesAtMinute = parseMinuteOfDay(closesAt);
    if (opensAtMinute === null || closesAtMinute === null) return [];
    return weekdays.map((weekday) => ({ weekday, opensAtMinute, closesAtMinute }));
  });
}

/** A first rule covers the whole week; a further one covers the days without hours, or else adds an evening. */
export function suggestHoursRule(rules: HoursRule[]): HoursRule {
  const weekdays = WEEKDAYS.filter((weekday) => !rules.some((rule) => rule.weekdays.includes(weekday)));
  return weekdays.length > 0
    ? { weekdays, opensAt: '09:00', closesAt: '18:00' }
    : { weekdays: WEEKDAYS, opensAt: '19:00', closesAt: '23:00' };
}

export interface WeekdayGroup {
  firstWeekday: number;
  lastWeekday: number;
  ranges: OpeningRange[];
}

/** Merges consecutive weekdays that have the same ranges, closed days included. */
export function groupWeekdays(hours: OpeningRange[]): WeekdayGroup[] {
  const serializeTimes = (ranges: OpeningRange[]) =>
    ranges.map((range) => `${range.opensAtMinute}-${range.closesAtMinute}`).join();
  const groups: WeekdayGroup[] = [];
  for (const weekday of WEEKDAYS) {
    const ranges = sortRanges(hours.filter((range) => range.weekday === weekday));
    const lastGroup = groups.at(-1);
    if (lastGroup && serializeTimes(lastGroup.ranges) === serializeTimes(ranges))
      lastGroup.lastWeekday = weekday;
    else groups.push({ firstWeekday: weekday, lastWeekday: weekday, ranges });
  }
  return groups;
}
