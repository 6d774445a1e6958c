import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { ar } from 'date-fns/locale/ar';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import { ru } from 'date-fns/locale/ru';
import { zhCN } from 'date-fns/locale/zh-CN';
import { parseISO } from 'date-fns/parseISO';
import { getLanguage } from '../i18n';
import type { Language } from '../i18n/languages';

/** A Date, epoch milliseconds, an ISO instant, or a calendar day such as "2027-03-01". */
type DateInput = Date | number | string;

const DATE_FORMATS = {
  en: { locale: enGB, day: 'd MMM', dayWithYear: 'd MMM yyyy', month: 'LLLL yyyy', separator: ', ' },
  fr: { locale: fr, day: 'd MMM', dayWithYear: 'd MMM yyyy', month: 'LLLL yyyy', separator: ', ' },
  ar: { locale: ar, day: 'd MMMM', dayWithYear: 'd MMMM yyyy', month: 'LLLL yyyy', separator: '، ' },
  es: { locale: es, day: 'd MMM', dayWithYear: 'd MMM yyyy', month: "LLLL 'de' yyyy", separator: ', ' },
  de: { locale: de, day: 'd. MMM', dayWithYear: 'd. MMM yyyy', month: 'LLLL yyyy', separator: ', ' },
  ru: { locale: ru, day: 'd MMM', dayWithYear: 'd MMM yyyy', month: 'LLLL yyyy', separator: ', ' },
  zh: { locale: zhCN, day: 'M月d日', dayWithYear: 'yyyy年M月d日', month: 'yyyy年M月', separator: ' ' },
};

/** `parseISO` reads a calendar day as local midnight; `new Date` would shift it by the UTC offset. */
function parseDate(date: DateInput): Date {
  return typeof date === 'string' ? parseISO(date) : new Date(date);
}

/** Formats with a date-fns `pattern` in the phone's time zone, for example 'EEE' for a weekday. */
export function formatDatePattern(
  date: DateInput,
  pattern: string,
  language: Language = getLanguage(),
): string {
  return format(parseDate(date), pattern, { locale: DATE_FORMATS[language].locale });
}

/** No-break spaces keep the day, month and year on one line. */
function formatUnbrokenDate(date: DateInput, pattern: string, language: Language): string {
  return formatDatePattern(date, pattern, language).replaceAll(' ', '\u00a0');
}

/** "17 Jan" in any year, for a chart's axis or a narrow column. */
export function formatDayAndMonth(date: DateInput, language: Language = getLanguage()): string {
  return formatDatePattern(date, DATE_FORMATS[language].day, language);
}

/** "17 Jan", with the year when it is not the current one. */
export function formatDate(date: DateInput, language: Language = getLanguage()): string {
  const { day, dayWithYear } = DATE_FORMATS[language];
  return formatUnbrokenDate(date, isThisYear(parseDate(date)) ? day : dayWithYear, language);
}

/** "18:40". */
export function formatTime(date: DateInput): string {
  return formatDatePattern(date, 'HH:mm');
}

/** "17 Jan, 18:40". */
export function formatDateTime(date: DateInput, language: Language = getLanguage()): string {
  return `${formatDate(date, language)}${DATE_FORMATS[language].separator}${formatTime(date)}`;
}

/** "19 Dec 2026" and "10 Apr 2027, 18:40". Both carry the year, since one year alone would seem to apply to both. */
export function formatPeriod(start: DateInput, end: DateInput, language: Language = getLanguage()) {
  const { dayWithYear, separator } = DATE_FORMATS[language];
  return {
    start: formatUnbrokenDate(start, dayWithYear, language),
    end: `${formatUnbrokenDate(end, dayWithYear, language)}${separator}${formatTime(end)}`,
  };
}

/** "09:12" today, otherwise "17 Jan, 09:12". */
export function formatRecentTime(date: DateInput, language: Language = getLanguage()): string {
  return isToday(parseDate(date)) ? formatTime(date) : formatDateTime(date, language);
}

/** "January 2027". */
export function formatMonth(date: DateInput, language: Language = getLanguage()): string {
  return formatDatePattern(date, DATE_FORMATS[language].month, language);
}

/** "in 3 hours", "2 days ago". The preposition is included, because it governs the case in German and Russian. */
export function formatRelativeTime(
  date: DateInput,
  now: DateInput = Date.now(),
  language: Language = getLanguage(),
): string {
  const text = formatDistanceStrict(parseDate(date), parseDate(now), {
    addSuffix: true,
    locale: DATE_FORMATS[language].locale,
  });
  // date-fns says "within" (خلال, 内) for a future time in Arabic and Chinese; a point in time needs "after".
  const pointInTime = text.replace(/^خلال/, 'بعد').replace(/内$/, '后');
  // It also leaves the Arabic dual in the nominative, where the preposition requires the genitive.
  const declinedText = pointInTime.replace(/^(\D+)ان$/, '$1ين');
  return declinedText.replace(/(\d) /, '$1\u00a0');
}
