import { groupBy } from 'es-toolkit/array';

import type { StampBook } from '../visits/ownedDocuments';
import type { Goshuin, Visit } from '../visits/visit';
import { listAlbumEntries, NO_STAMP_BOOK, type AlbumEntry } from './album';

/**
 * Returns each book's pages by book id, and those in no book under `NO_STAMP_BOOK`. `visits` are newest first; pages are
 * oldest first, with a visit's goshuin in the user's order.
 */
export function getPagesByStampBook(
  visits: readonly Visit[],
  stampBooks: readonly StampBook[],
): Record<string, AlbumEntry[]> {
  return groupBy(listAlbumEntries([...visits].reverse(), stampBooks), (entry) => entry.stampBookId);
}

export function sortStampBooks(stampBooks: readonly StampBook[]): StampBook[] {
  return [...stampBooks].sort((a, b) => b.createdAt - a.createdAt);
}

/** Without a usable `lastUsedId`, as on a new phone, the book of the newest goshuin counts as last used. */
export function getDefaultStampBookId(
  lastUsedId: string | null,
  visits: readonly Visit[],
  stampBooks: readonly StampBook[],
): string | null {
  if (stampBooks.some(({ id }) => id === lastUsedId)) return lastUsedId;
  return (
    listAlbumEntries(visits, stampBooks).find((entry) => entry.stampBookId !== NO_STAMP_BOOK)?.stampBookId ??
    null
  );
}

/** Returns the new goshuin list of each visit that the move changes. */
export function planGoshuinMove(
  visits: readonly Visit[],
  goshuinIds: ReadonlySet<string>,
  stampBookId: string | null,
): { visit: Visit; goshuin: Goshuin[] }[] {
  const needsMove = (goshuin: Goshuin) => goshuinIds.has(goshuin.id) && goshuin.stampBookId !== stampBookId;
  return visits
    .filter((visit) => visit.goshuin.some(needsMove))
    .map((visit) => ({
      visit,
      goshuin: visit.goshuin.map((goshuin) => (needsMove(goshuin) ? { ...goshuin, stampBookId } : goshuin)),
    }));
}
