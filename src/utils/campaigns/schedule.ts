import { addDays, endOfDay, max } from 'date-fns';

/** The end of the day that is `dayCount` days after the start, or after today if the start has passed. */
export function getEndAfterDays(startAt: string | null, dayCount: number, now = new Date()): string {
  return endOfDay(addDays(max([startAt ?? now, now]), dayCount)).toISOString();
}
