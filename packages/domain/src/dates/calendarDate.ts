import dayjs from 'dayjs';
import { z } from 'zod';

/** A `YYYY-MM-DD` date with no time zone. It never passes through UTC, and sorts as a string. */
export const calendarDateSchema = z.iso.date();
export type CalendarDate = string;

/** The test that `calendarDateSchema` applies, without the cost of building an error. */
export function isCalendarDate(text: string): boolean {
  return z.regexes.date.test(text);
}

/** Returns the date that `instant` has in the device's time zone. */
export function toCalendarDate(instant: Date): CalendarDate {
  return dayjs(instant).format('YYYY-MM-DD');
}

/** Returns noon of `date` in the device's time zone. Midnight does not exist on some daylight-saving days. */
export function toLocalNoon(date: CalendarDate): Date {
  return dayjs(date).hour(12).toDate();
}

export function countDaysBetween(from: CalendarDate, to: CalendarDate): number {
  return dayjs(toLocalNoon(to)).diff(toLocalNoon(from), 'day');
}

/** Returns `YYYY`. */
export function getYear(date: CalendarDate): string {
  return date.slice(0, 'YYYY'.length);
}

/** Returns `YYYY-MM`. */
export function getMonth(date: CalendarDate): string {
  return date.slice(0, 'YYYY-MM'.length);
}

export function getEarlierDate(a: CalendarDate, b: CalendarDate): CalendarDate {
  return a < b ? a : b;
}

export function getLaterDate(a: CalendarDate, b: CalendarDate): CalendarDate {
  return a > b ? a : b;
}
