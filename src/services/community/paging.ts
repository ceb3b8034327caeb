import { limit, query, startAfter, type Query, type QueryDocumentSnapshot } from 'firebase/firestore';

import { fetchDocuments } from '../firestore/fetchDocuments';

export const PAGE_SIZE = 20;

/** The last document read, whether or not it was valid, so that an omitted document leaves no gap. */
export type PageCursor = QueryDocumentSnapshot;

export interface Page<Item> {
  items: Item[];
  /** Null on the last page. */
  nextCursor: PageCursor | null;
}

export function fetchPageDocuments(source: Query, cursor: PageCursor | null) {
  const remainder = cursor ? query(source, startAfter(cursor)) : source;
  return fetchDocuments(query(remainder, limit(PAGE_SIZE)));
}

export function getNextCursor(pageDocuments: readonly QueryDocumentSnapshot[]): PageCursor | null {
  return pageDocuments[PAGE_SIZE - 1] ?? null;
}
