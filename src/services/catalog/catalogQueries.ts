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

import { runWithTimeout } from '../runWithTimeout';

/** Firestore's limit for an `in` filter. */
export const MAX_SPOT_IDS_PER_QUERY = 30;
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

/** Omits the spots that do not exist. Takes at most `MAX_SPOT_IDS_PER_QUERY` ids. */
export function fetchSpotsByIds(firestore: Firestore, spotIds: readonly string[]): Promise<Spot[]> {
  return fetchSpots(firestore, where(documentId(), 'in', spotIds));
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
