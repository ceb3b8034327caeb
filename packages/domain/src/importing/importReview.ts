import { groupBy } from 'es-toolkit/array';

import type { Spot } from '../catalog/spot';
import type { CalendarDate } from '../dates/calendarDate';
import { getSpotDayKey } from '../visits/sameDayVisits';
import type { Visit } from '../visits/visit';
import { resolveRow, type MatchedRow, type RowResolution } from './matchRows';
import type { DateOrder } from './spreadsheetDate';

export interface ImportRow extends MatchedRow {
  /** The id that the row's visit gets. */
  importId: string;
}

export const REVIEW_GROUPS = ['undecided', 'ready', 'heldBack', 'invalid', 'recorded', 'excluded'] as const;
export type ReviewGroup = (typeof REVIEW_GROUPS)[number];

export interface ReviewItem {
  row: ImportRow;
  resolution: RowResolution;
  group: ReviewGroup;
  /** True for a row that would add a second visit to a spot on one day. */
  isSameDayRepeat: boolean;
}

type RecordedVisit = Pick<Visit, 'id' | 'spotId' | 'visitDate' | 'note'>;

export interface ReviewContext {
  dateOrders: readonly DateOrder[];
  /** The user's choices by row number. Null leaves the row out. */
  chosenSpots: ReadonlyMap<number, Spot | null>;
  visits: readonly RecordedVisit[];
  hasPremium: boolean;
  today: CalendarDate;
}

type ResolvedRow = Pick<ReviewItem, 'row' | 'resolution'>;

function getRowDayKey({ resolution }: ResolvedRow): string | null {
  if (resolution.status !== 'matched') return null;
  return getSpotDayKey({ spotId: resolution.spot.id, visitDate: resolution.visitDate });
}

/** Pairs each recorded visit with at most one row, by the strongest evidence first. */
function findRecordedRows(rows: readonly ResolvedRow[], visits: readonly RecordedVisit[]): Set<ResolvedRow> {
  const recordedRows = new Set<ResolvedRow>();
  const unpairedVisits = new Set(visits);

  function pairBy(
    getVisitKey: (visit: RecordedVisit) => string,
    getRowKey: (row: ResolvedRow) => string | null,
  ) {
    const visitsByKey = new Map<string | null, RecordedVisit[]>(
      Object.entries(groupBy([...unpairedVisits], getVisitKey)),
    );
    for (const row of rows) {
      const visit = recordedRows.has(row) ? undefined : visitsByKey.get(getRowKey(row))?.pop();
      if (!visit) continue;
      recordedRows.add(row);
      unpairedVisits.delete(visit);
    }
  }

  pairBy(
    ({ id }) => id,
    ({ row }) => row.visitId,
  );
  pairBy(
    ({ id }) => id,
    ({ row }) => row.importId,
  );
  pairBy(
    (visit) => `${getSpotDayKey(visit)}/${visit.note}`,
    (row) => `${getRowDayKey(row)}/${row.row.note}`,
  );
  pairBy(getSpotDayKey, getRowDayKey);
  return recordedRows;
}

/** Sorts every row into one group. Only the `ready` group is saved. */
export function reviewImport(
  rows: readonly ImportRow[],
  { dateOrders, chosenSpots, visits, hasPremium, today }: ReviewContext,
): ReviewItem[] {
  const resolvedRows = rows.map((sourceRow) => {
    const chosenSpot = chosenSpots.get(sourceRow.rowNumber);
    const row = chosenSpot ? { ...sourceRow, spot: chosenSpot } : sourceRow;
    return { row, resolution: resolveRow(row, dateOrders, today) };
  });
  const recordedRows = findRecordedRows(resolvedRows, visits);

  function getGroup(resolvedRow: ResolvedRow): ReviewGroup {
    const { row, resolution } = resolvedRow;
    if (recordedRows.has(resolvedRow)) return 'recorded';
    if (resolution.status === 'invalid') return 'invalid';
    if (row.isPrivate && !hasPremium) return 'heldBack';
    if (chosenSpots.get(row.rowNumber) === null) return 'excluded';
    return resolution.status === 'matched' ? 'ready' : 'undecided';
  }

  const visitedDayKeys = new Set<string | null>(visits.map(getSpotDayKey));
  return resolvedRows.map((resolvedRow) => {
    const group = getGroup(resolvedRow);
    if (group !== 'ready') return { ...resolvedRow, group, isSameDayRepeat: false };

    const dayKey = getRowDayKey(resolvedRow);
    const isSameDayRepeat = visitedDayKeys.has(dayKey);
    visitedDayKeys.add(dayKey);
    return { ...resolvedRow, group, isSameDayRepeat };
  });
}
