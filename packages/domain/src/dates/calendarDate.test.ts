import fc from 'fast-check';

import { setTimeZone } from '../../../../tests/support/timeZone';
import { findVisitDateError } from '../visits/visitForm';
import { calendarDateSchema, countDaysBetween, toCalendarDate, toLocalNoon } from './calendarDate';

const DAY_MS = 86_400_000;

/** São Paulo has skipped midnight for daylight saving, and Lord Howe shifts by 30 minutes. */
const TIME_ZONES = [
  'Asia/Tokyo',
  'America/Los_Angeles',
  'Pacific/Auckland',
  'America/Sao_Paulo',
  'Australia/Lord_Howe',
];

const dayNumberArbitrary = fc.integer({ min: 0, max: 25_000 });
const toDateText = (dayNumber: number) => new Date(dayNumber * DAY_MS).toISOString().slice(0, 10);

describe('known fault 2: at 08:00 in Japan, when it is still yesterday in UTC,', () => {
  const instant = new Date('2024-05-03T08:00:00+09:00');
  beforeEach(() => setTimeZone('Asia/Tokyo'));

  it("the form accepts Japan's today", () => {
    expect(findVisitDateError('2024-05-03', toCalendarDate(instant))).toBeNull();
  });

  it('the form refuses tomorrow', () => {
    expect(findVisitDateError('2024-05-04', toCalendarDate(instant))).toBe('futureDate');
  });
});

it('known fault 1: a date saved at 00:30 in Tokyo passes through the date picker unchanged in Los Angeles', () => {
  setTimeZone('Asia/Tokyo');
  const visitDate = toCalendarDate(new Date('2024-05-03T00:30:00+09:00'));

  setTimeZone('America/Los_Angeles');

  expect(toLocalNoon(visitDate).toISOString()).toBe('2024-05-03T19:00:00.000Z');
  expect(toCalendarDate(toLocalNoon(visitDate))).toBe('2024-05-03');
});

describe.each(TIME_ZONES)('in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  it('converts any date to local noon and back', () => {
    fc.assert(
      fc.property(dayNumberArbitrary.map(toDateText), (date) => {
        expect(toCalendarDate(toLocalNoon(date))).toBe(date);
      }),
      { seed: 1, examples: [['2018-11-04']] },
    );
  });

  it('counts whole days across daylight-saving changes', () => {
    fc.assert(
      fc.property(dayNumberArbitrary, dayNumberArbitrary, (from, to) => {
        expect(countDaysBetween(toDateText(from), toDateText(to))).toBe(to - from);
      }),
      { seed: 1 },
    );
  });
});

it.each(['2023-02-29', '2024-13-01', '2024-5-3', '2024-05-03T00:00:00Z', ''])(
  'refuses %j as a date',
  (text) => {
    expect(calendarDateSchema.safeParse(text).success).toBe(false);
  },
);
