import { memoize } from 'es-toolkit/function';

import type { Catalog } from '../catalog/catalog';
import type { Spot } from '../catalog/spot';
import type { CalendarDate } from '../dates/calendarDate';
import { matchSpotName } from '../search/matchSpotName';
import { suggestSpots } from '../search/suggestSpots';
import { findVisitDateError, isNoteValid } from '../visits/visitForm';
import { parsePrefectureText } from './prefectureText';
import type { SpreadsheetRow } from './readSpreadsheet';
import { getPossibleDates, readSpreadsheetDate, type DateOrder, type DateReadings } from './spreadsheetDate';

export interface MatchedRow extends SpreadsheetRow {
  /** Null when the row names no prefecture, or none that exists. */
  prefectureCode: number | null;
  /** Set only when exactly one place has the row's name or id. */
  spot: Spot | null;
  /** Every place that has the row's name. */
  namesakes: readonly Spot[];
  dateReadings: DateReadings;
}

/** Returns a function that reads a row's date and looks up its place, once for each distinct text. */
export function createRowMatcher(catalog: Catalog, today: CalendarDate): (row: SpreadsheetRow) => MatchedRow {
  const getPrefectureCode = memoize(parsePrefectureText);
  const getDateReadings = memoize((date: string) => readSpreadsheetDate(date, today));
  const getNamesakes = memoize(
    ({ place, prefecture }: SpreadsheetRow) => matchSpotName(catalog, place, getPrefectureCode(prefecture)),
    { getCacheKey: ({ place, prefecture }) => `${getPrefectureCode(prefecture)}/${place}` },
  );

  return (row) => {
    // An exported spot that is not on the device must not fall back to another place of the same name.
    const namesakes = row.spotId ? [] : getNamesakes(row);
    const spot = namesakes.length === 1 ? namesakes[0] : catalog.getSpot(row.spotId);
    return {
      ...row,
      prefectureCode: getPrefectureCode(row.prefecture),
      spot: spot ?? null,
      namesakes,
      dateReadings: getDateReadings(row.date),
    };
  };
}

/** Returns the row's namesakes or, failing those, similar spots. It scans the catalogue, so call it for one row at a time. */
export function listRowCandidates(catalog: Catalog, row: MatchedRow): readonly Spot[] {
  if (row.spotId || row.namesakes.length > 0) return row.namesakes;
  return suggestSpots(catalog, row.place, row.prefectureCode);
}

export type InvalidCause =
  | 'extraCells'
  | 'missingPlace'
  | 'missingDate'
  | 'invalidDate'
  | 'futureDate'
  | 'unknownPrefecture'
  | 'noteTooLong';

export type RowResolution =
  | { status: 'matched'; spot: Spot; visitDate: CalendarDate }
  | { status: 'ambiguousPlace' | 'unmatched'; visitDate: CalendarDate }
  | { status: 'ambiguousDate'; visitDate: null }
  | { status: 'invalid'; cause: InvalidCause; visitDate: CalendarDate | null };

const BLANK_PREFECTURE = /^[\s\-ー－?？]*$/;

function findInvalidCause(
  row: MatchedRow,
  dates: readonly CalendarDate[],
  today: CalendarDate,
): InvalidCause | null {
  if (row.hasExtraCells) return 'extraCells';
  if (!row.place && !row.spotId) return 'missingPlace';
  if (!row.date) return 'missingDate';
  if (dates.every((date) => findVisitDateError(date, today)))
    return findVisitDateError(dates[0] ?? '', today);
  if (row.prefectureCode === null && !BLANK_PREFECTURE.test(row.prefecture)) return 'unknownPrefecture';
  return isNoteValid(row.note) ? null : 'noteTooLong';
}

/** `dateOrders` are the orders that the file's dates can still be in. */
export function resolveRow(
  row: MatchedRow,
  dateOrders: readonly DateOrder[],
  today: CalendarDate,
): RowResolution {
  const dates = getPossibleDates(row.dateReadings, dateOrders);
  const visitDate = dates.length === 1 ? (dates[0] ?? null) : null;

  const cause = findInvalidCause(row, dates, today);
  if (cause) return { status: 'invalid', cause, visitDate };
  if (visitDate === null) return { status: 'ambiguousDate', visitDate };
  if (row.spot) return { status: 'matched', spot: row.spot, visitDate };
  return { status: row.namesakes.length > 1 ? 'ambiguousPlace' : 'unmatched', visitDate };
}
