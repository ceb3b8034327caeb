import { spotSchema, type Spot } from '@meguricho/domain/catalog/spot';
import { parseSnapshots } from '@meguricho/domain/firestore/parseSnapshot';
import {
  collection,
  documentId,
  getDocsFromServer,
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
import { z } from 'zod';

import { fetchDocumentsById } from '../community/inQueries';
import { runWithTimeout } from '../runWithTimeout';

const CHANGE_PAGE_SIZE = 200;

export type CatalogCollection = 'spots' | 'routes';

/** The last change that was read. A batch gives many documents one `updatedAt`, so the id breaks the tie. */
export const changeCursorSchema = z.object({
  seconds: z.int(),
  nanoseconds: z.int(),
  documentId: z.string(),
});
export type ChangeCursor = z.infer<typeof changeCursorSchema>;

export interface ChangePage {
  documents: QueryDocumentSnapshot[];
  /** Null when the page is empty. */
  cursor: ChangeCursor | null;
  hasMore: boolean;
}

export async function fetchSpots(firestore: Firestore, ...constraints: QueryConstraint[]): Promise<Spot[]> {
  const snapshot = await runWithTimeout(
    getDocsFromServer(query(collection(firestore, 'spots'), ...constraints)),
  );
  return parseSnapshots(spotSchema, snapshot.docs);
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
    cursor
      ? startAfter(new Timestamp(cursor.seconds, cursor.nanoseconds), cursor.documentId)
      : startAfter(new Timestamp(0, 0)),
    limit(CHANGE_PAGE_SIZE),
  );
  const { docs } = await runWithTimeout(getDocsFromServer(changeQuery));

  // A value of another type, typed into the console, sorts after every timestamp until the trigger replaces it.
  const documents = docs.filter((document) => document.get('updatedAt') instanceof Timestamp);
  const lastDocument = documents.at(-1);
  if (!lastDocument) return { documents, cursor: null, hasMore: false };

  const { seconds, nanoseconds }: Timestamp = lastDocument.get('updatedAt');
  return {
    documents,
    cursor: { seconds, nanoseconds, documentId: lastDocument.id },
    hasMore: documents.length === CHANGE_PAGE_SIZE,
  };
}
