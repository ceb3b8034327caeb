import { chunk, groupBy } from 'es-toolkit/array';

import { getMonth } from '../dates/calendarDate';
import type { StampBook } from '../visits/ownedDocuments';
import type { Goshuin, GoshuinType, Visit } from '../visits/visit';

export interface AlbumEntry {
  goshuin: Goshuin;
  visit: Visit;
  /** `NO_STAMP_BOOK` when the goshuin is in no book, or in one that has been deleted. */
  stampBookId: string;
}

export const STAMP_KINDS = ['goshuin', 'castleStamp'] as const;
export type StampKind = (typeof STAMP_KINDS)[number];

/** Stands in for a book id, which is a UUID, where there is no book. */
export const NO_STAMP_BOOK = 'none';

/** A null field selects everything. */
export interface AlbumFilter {
  type: GoshuinType | null;
  kind: StampKind | null;
  stampBookId: string | null;
}

export const EMPTY_ALBUM_FILTER: AlbumFilter = { type: null, kind: null, stampBookId: null };

export type AlbumRow =
  | { kind: 'month'; key: string; month: string; entries: AlbumEntry[] }
  | { kind: 'tiles'; key: string; entries: AlbumEntry[] };

export function getStampKind({ category }: Pick<Visit, 'category'>): StampKind {
  return category === 'castle' ? 'castleStamp' : 'goshuin';
}

/** Keeps the order of `visits`, and of the goshuin within each. */
export function listAlbumEntries(visits: readonly Visit[], stampBooks: readonly StampBook[]): AlbumEntry[] {
  const stampBookIds = new Set(stampBooks.map(({ id }) => id));
  return visits.flatMap((visit) =>
    visit.goshuin.map((goshuin) => ({
      goshuin,
      visit,
      stampBookId:
        goshuin.stampBookId && stampBookIds.has(goshuin.stampBookId) ? goshuin.stampBookId : NO_STAMP_BOOK,
    })),
  );
}

export function filterAlbumEntries(
  entries: readonly AlbumEntry[],
  { type, kind, stampBookId }: AlbumFilter,
): AlbumEntry[] {
  return entries.filter(
    (entry) =>
      (type === null || entry.goshuin.type === type) &&
      (kind === null || getStampKind(entry.visit) === kind) &&
      (stampBookId === null || entry.stampBookId === stampBookId),
  );
}

/** Returns a heading row for each month, followed by that month's entries in rows of `columnCount`. */
export function layOutAlbum(entries: readonly AlbumEntry[], columnCount: number): AlbumRow[] {
  const entriesByMonth = groupBy(entries, ({ visit }) => getMonth(visit.visitDate));
  return Object.entries(entriesByMonth).flatMap(([month, monthEntries]): AlbumRow[] => [
    { kind: 'month', key: month, month, entries: monthEntries },
    ...chunk(monthEntries, columnCount).map((rowEntries, rowIndex): AlbumRow => ({
      kind: 'tiles',
      key: `${month}/${rowIndex}`,
      entries: rowEntries,
    })),
  ]);
}
