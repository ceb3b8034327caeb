import { toCalendarDate, type CalendarDate } from '@meguricho/domain/dates/calendarDate';
import dayjs from 'dayjs';

/** A `Date` in `data` is stored as a timestamp. */
export interface DemoDocument {
  path: string;
  data: Record<string, unknown>;
}

export function getTimeBefore(now: Date, daysAgo: number): Date {
  return dayjs(now).subtract(daysAgo, 'day').toDate();
}

export function getDateBefore(now: Date, daysAgo: number): CalendarDate {
  return toCalendarDate(getTimeBefore(now, daysAgo));
}
