import type { OwnedCollection } from '@meguricho/domain/visits/ownedDocuments';

import type { ChangeCursor } from '../firestore/changeCursor';
import type { JournalEnvironment } from './JournalEnvironment';
import { CHANGE_PAGE_SIZE, type Change } from './JournalRemote';
import type { JournalTables } from './journalTables';
import { createDeleteEntry, isSaveEntry, type SaveEntry, type SyncedVisit } from './outboxEntries';

const OWNED_COLLECTIONS: readonly OwnedCollection[] = ['bookmarks', 'stampBooks', 'routeCircuits'];

interface ChangeFeed<Value> {
  collection: string;
  /**
   * How many of the latest changes the next pull reads again. A server timestamp is the time of the request, so
   * concurrent writes can become visible in a different order.
   */
  overlapCount: number;
  fetchPage: (cursor: ChangeCursor | null) => Promise<Change<Value>[]>;
  storeValues: (values: Value[]) => Promise<void>;
}

async function pullFeed<Value>({ database }: JournalEnvironment, feed: ChangeFeed<Value>): Promise<void> {
  const { collection, overlapCount, fetchPage, storeValues } = feed;
  const { cursors } = database.tables;
  let changes: Change<Value>[];
  do {
    database.assertOpen();
    const storedCursor = cursors.rows.get(collection)?.cursor;
    changes = await fetchPage(storedCursor ?? null);
    const values = changes.map(({ value }) => value).filter((value) => value !== null);
    const cursor = changes.at(-1 - overlapCount)?.cursor ?? storedCursor ?? null;

    await database.update(async () => {
      await storeValues(values);
      if (cursor !== storedCursor) await cursors.put([{ collection, cursor }]);
    });
  } while (changes.length === CHANGE_PAGE_SIZE);
}

async function storeVisits(
  { visits, visitOutbox, deletedVisitIds }: JournalTables,
  pulledVisits: SyncedVisit[],
) {
  // A create that timed out can still commit after this phone's delete found nothing to delete.
  const recreatedVisits = pulledVisits.filter(({ id }) => deletedVisitIds.rows.has(id));
  await visitOutbox.put(recreatedVisits.map(({ id }) => createDeleteEntry(id)));

  const changedVisits = pulledVisits.filter(
    (visit) => JSON.stringify(visit) !== JSON.stringify(visits.rows.get(visit.id)),
  );
  // A pending create whose visit arrives had succeeded and lost its response, so only its edits remain.
  const rebasedEntries = changedVisits.flatMap((visit): SaveEntry[] => {
    const entry = visitOutbox.rows.get(visit.id);
    return isSaveEntry(entry) ? [{ ...entry, kind: 'edit', visit }] : [];
  });
  await visitOutbox.put(rebasedEntries);
  await visits.put(changedVisits);
}

async function storeTombstones({ visits, deletedVisitIds }: JournalTables, visitIds: string[]) {
  await deletedVisitIds.put(visitIds.filter((visitId) => !deletedVisitIds.rows.has(visitId)));
  await visits.remove(visitIds);
}

/** Downloads what changed since the last pull. It only ever adds to, or deletes by id from, the stored data. */
export async function pullChanges(environment: JournalEnvironment): Promise<void> {
  const { remote, database } = environment;
  const { tables } = database;

  await pullFeed(environment, {
    collection: 'visits',
    overlapCount: 3,
    fetchPage: remote.fetchVisits,
    storeValues: (visits) => storeVisits(tables, visits),
  });
  // Tombstones come second, so that a visit deleted between the two queries is not left in the cache.
  await pullFeed(environment, {
    collection: 'visitTombstones',
    overlapCount: 2,
    fetchPage: remote.fetchDeletedVisitIds,
    storeValues: (visitIds) => storeTombstones(tables, visitIds),
  });
  for (const collection of OWNED_COLLECTIONS) {
    await pullFeed(environment, {
      collection,
      overlapCount: 0,
      fetchPage: (cursor) => remote.fetchDocuments(collection, cursor),
      storeValues: tables.documents.put,
    });
  }
}
