import type { Catalog } from '../catalog/catalog';
import type { Spot } from '../catalog/spot';
import type { CalendarDate } from '../dates/calendarDate';
import { createSpotNameMatcher } from '../search/matchSpotName';
import { findVisitDateError, isNoteValid } from '../visits/visitForm';
import { parsePrefectureText } from './prefectureText';
import type { SpreadsheetRow } from './readSpreadsheet';
import { getPossibleDates, readSpreadsheetDate, type DateOrder, type DateReadings } from './spreadsheetDate';

export interface SpotMatch {
  /** Null when the row names no prefecture, or none that exists. */
  prefectureCode: number | null;
  hasUnknownPrefecture: boolean;
  /** Set only when exactly one place has the row's name or id. */
  spot: Spot | null;
  /** True when every candidate has the row's name; otherwise the candidates are loose suggestions. */
  hasNamesakes: boolean;
  candidates: readonly Spot[];
}

export interface MatchedRow extends SpreadsheetRow, SpotMatch {
  dateReadings: DateReadings;
}

/** Returns a function that reads a row's date and looks up its place, once for each distinct place. */
export function createRowMatcher(catalog: Catalog, today: CalendarDate): (row: SpreadsheetRow) => MatchedRow {
  const matchSpotName = createSpotNameMatcher(catalog);
  const matchesByPlace = new Map<string, SpotMatch>();

  function matchSpot({ place, prefecture, spotId }: SpreadsheetRow): SpotMatch {
    const prefectureCode = parsePrefectureText(prefecture);
    const hasUnknownPrefecture = prefectureCode === null && /[^\s\-ー－?？]/.test(prefecture);
    const noMatch = { prefectureCode, hasUnknownPrefecture, spot: null, hasNamesakes: false, candidates: [] };
    // An exported spot that is not on the device must not fall back to another place of the same name.
    if (spotId) return { ...noMatch, spot: catalog.getSpot(spotId) ?? null };

    const match = matchSpotName(place, prefectureCode);
    return match.status === 'exact'
      ? { ...noMatch, spot: match.spot }
      : { ...noMatch, hasNamesakes: match.status === 'ambiguous', candidates: match.candidates };
  }

  return (row) => {
    const placeKey = JSON.stringify([row.place, row.prefecture, row.spotId]);
    const spotMatch = matchesByPlace.get(placeKey) ?? matchSpot(row);
    matchesByPlace.set(placeKey, spotMatch);
    return { ...row, ...spotMatch, dateReadings: readSpreadsheetDate(row.date, today) };
  };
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
  if (row.hasUnknownPrefecture) return 'unknownPrefecture';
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
  return { status: row.hasNamesakes ? 'ambiguousPlace' : 'unmatched', visitDate };
}
