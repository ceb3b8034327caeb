import { spotSchema, type Spot } from '@meguricho/domain/catalog/spot';
import { parseSnapshots } from '@meguricho/domain/firestore/parseSnapshot';
import {
  collection,
  documentId,
  limit,
  orderBy,
  query,
  startAfter,
  Timestamp,
  where,
  type Firestore,
  type QueryConstraint,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';

import type { ChangeCursor } from '../firestore/changeCursor';
import { getChangeCursor, startAfterCursor } from '../firestore/changeQueries';
import { fetchDocuments } from '../firestore/fetchDocuments';
import { fetchDocumentsById } from '../firestore/inQueries';

const CHANGE_PAGE_SIZE = 200;

export type CatalogCollection = 'spots' | 'routes';

export interface ChangePage {
  documents: QueryDocumentSnapshot[];
  /** Null when the page is empty. */
  cursor: ChangeCursor | null;
  hasMore: boolean;
}

export async function fetchSpots(firestore: Firestore, ...constraints: QueryConstraint[]): Promise<Spot[]> {
  const snapshots = await fetchDocuments(query(collection(firestore, 'spots'), ...constraints));
  return parseSnapshots(spotSchema, snapshots);
}

/** The result has no entry for a spot that does not exist. */
export function fetchSpotsByIds(
  firestore: Firestore,
  spotIds: readonly string[],
): Promise<Map<string, Spot>> {
  return fetchDocumentsById(firestore, 'spots', spotSchema, spotIds);
}

/** Reads the routes or bundled spots that changed after `cursor`. The first publication is dated 1970 and never read. */
export async function fetchChangePage(
  firestore: Firestore,
  collectionName: CatalogCollection,
  cursor: ChangeCursor | null,
): Promise<ChangePage> {
  const changeQuery = query(
    collection(firestore, collectionName),
    ...(collectionName === 'spots' ? [where('isBundled', '==', true)] : []),
    orderBy('updatedAt'),
    orderBy(documentId()),
    cursor ? startAfterCursor(cursor) : startAfter(new Timestamp(0, 0)),
    limit(CHANGE_PAGE_SIZE),
  );
  const snapshots = await fetchDocuments(changeQuery);

  // A value of another type, typed into the console, sorts after every timestamp until the trigger replaces it.
  const documents = snapshots.filter((document) => document.get('updatedAt') instanceof Timestamp);
  const lastDocument = documents.at(-1);
  return {
    documents,
    cursor: lastDocument ? getChangeCursor(lastDocument, 'updatedAt') : null,
    hasMore: documents.length === CHANGE_PAGE_SIZE,
  };
}
