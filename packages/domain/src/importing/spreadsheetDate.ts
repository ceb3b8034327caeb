import dayjs from 'dayjs';

import { getYear, isCalendarDate, toCalendarDate, type CalendarDate } from '../dates/calendarDate';
import { JAPANESE_ERAS } from '../dates/japaneseEra';
import { KANJI_DIGITS } from '../search/numerals';

export const DATE_ORDERS = ['dmy', 'mdy', 'ymd'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** The date that a text means under each order. An order that gives no real date is absent. */
export type DateReadings = Partial<Record<DateOrder, CalendarDate>>;

const MONTH_NAMES = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const EXCEL_EPOCH = '1899-12-30';

const TIME_PATTERN = /(?:[\s,]+(?:at )?|午[前後]\s?|(?<=\d)t|(?<=[日)]))\d{1,2}[:時].*$/;
const EXCEL_TIME_FRACTION = /(?<=^\d{5})[.,]\d+$/;
const WEEKDAY_PATTERN =
  /\(?[月火水木金土日]曜日?\)?|\([月火水木金土日祝・]+\)|\s[月火水木金土]$|\(?\b(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\)?/g;
const SEPARATOR_PATTERN = /[\s,./\-‐–−ー年月日]+/;

/** Converts 二十三 to 23 and 二〇二四 to 2024. */
function convertKanjiNumerals(text: string): string {
  return text
    .replace('元', '1')
    .replace('廿', '二十')
    .replace(/[〇一二三四五六七八九]/g, (digit) => String(KANJI_DIGITS.indexOf(digit)))
    .replace(/(\d?)十(\d?)/g, (_match, tens: string, units: string) => `${tens || 1}${units || 0}`);
}

function convertEraYear(text: string): string {
  return text.replace(/^(\D{1,2}?)[\s.]*(\d{1,2})(?=\D)/, (match, eraName: string, eraYear: string) => {
    const era = JAPANESE_ERAS.find(({ name, initial }) =>
      [name, name.charAt(0), initial.toLowerCase()].includes(eraName),
    );
    return era && Number(eraYear) > 0 ? String(Number(getYear(era.startDate)) + Number(eraYear) - 1) : match;
  });
}

function splitDateParts(text: string): string[] {
  const dateText = convertKanjiNumerals(text.normalize('NFKC').toLowerCase())
    .replace(TIME_PATTERN, '')
    .replace(WEEKDAY_PATTERN, '')
    .replace(/(\d)(?:st|nd|rd|th)\b(?: of)?/, '$1')
    .replace(/^'/, '')
    .trim()
    .replace(EXCEL_TIME_FRACTION, '')
    .replace(/^(\d{4})(\d{2})(\d{2})$/, '$1-$2-$3');
  return convertEraYear(dateText).split(SEPARATOR_PATTERN).filter(Boolean);
}

/** A two-digit year is the latest such year that is not after `today`. */
function expandYear(year: string, today: CalendarDate): string {
  if (year.length !== 2) return year;
  return `20${year}` <= getYear(today) ? `20${year}` : `19${year}`;
}

function readDate(parts: readonly string[], order: DateOrder, today: CalendarDate): CalendarDate | undefined {
  const [year = '', month = '', day = ''] = ['y', 'm', 'd'].map((field) => parts[order.indexOf(field)]);
  const monthNumber = String(MONTH_NAMES.indexOf(month.slice(0, 3)) + 1 || month);
  const date = `${expandYear(year, today)}-${monthNumber.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isCalendarDate(date) ? date : undefined;
}

function readInEveryOrder(date: CalendarDate | undefined): DateReadings {
  return date ? { dmy: date, mdy: date, ymd: date } : {};
}

/** A text that states its own order, such as `2024/5/3` or `3 May 2024`, has the same reading under every order. */
export function readSpreadsheetDate(text: string, today: CalendarDate): DateReadings {
  const parts = splitDateParts(text);
  const [firstPart = ''] = parts;

  // Excel writes a date cell that has lost its format as a count of days.
  if (parts.length === 1 && /^\d{5}$/.test(firstPart)) {
    return readInEveryOrder(toCalendarDate(dayjs(EXCEL_EPOCH).add(Number(firstPart), 'day').toDate()));
  }
  if (parts.length !== 3) return {};
  if (/^\d{4}$/.test(firstPart)) return readInEveryOrder(readDate(parts, 'ymd', today));
  if (parts.some((part) => /^[a-z]/.test(part))) {
    return readInEveryOrder(readDate(parts, 'dmy', today) ?? readDate(parts, 'mdy', today));
  }

  const readings: DateReadings = {};
  for (const order of DATE_ORDERS) {
    const date = readDate(parts, order, today);
    if (date) readings[order] = date;
  }
  return readings;
}

/** Returns the orders that fit every readable date of a file, or all orders when its dates disagree. */
export function findPossibleOrders(allReadings: readonly DateReadings[]): DateOrder[] {
  const readableDates = allReadings.filter((readings) => Object.keys(readings).length > 0);
  const orders = DATE_ORDERS.filter((order) => readableDates.every((readings) => readings[order]));
  return orders.length > 0 ? orders : [...DATE_ORDERS];
}

/** Returns the distinct dates under `orders`. A date that fits none of them keeps its own readings. */
export function getPossibleDates(readings: DateReadings, orders: readonly DateOrder[]): CalendarDate[] {
  const dates = orders.flatMap((order) => readings[order] ?? []);
  return [...new Set(dates.length > 0 ? dates : Object.values(readings))];
}

export interface DateQuestion {
  /** A date as the file writes it. */
  text: string;
  answers: { order: DateOrder; date: CalendarDate }[];
}

/** Returns the date whose readings tell the most orders apart, or null when no date needs asking about. */
export function findDateQuestion(
  rows: readonly { date: string; dateReadings: DateReadings }[],
  orders: readonly DateOrder[],
): DateQuestion | null {
  let question: DateQuestion | null = null;
  let mostDateCount = 1;
  for (const { date: text, dateReadings } of rows) {
    const dateCount = getPossibleDates(dateReadings, orders).length;
    if (dateCount <= mostDateCount) continue;
    mostDateCount = dateCount;
    const answers = orders.flatMap((order) =>
      dateReadings[order] ? { order, date: dateReadings[order] } : [],
    );
    question = { text, answers };
  }
  return question;
}
