import type { OwnedCollection } from '@meguricho/domain/visits/ownedDocuments';

import type { ChangeCursor } from '../firestore/changeCursor';
import type { DocumentRecord, Refusal, SaveEntry, SyncedVisit } from './outboxEntries';

export const CHANGE_PAGE_SIZE = 300;

export interface Change<Value> {
  cursor: ChangeCursor;
  /** Null for a malformed document, which still advances the cursor. */
  value: Value | null;
}

/** The server will not accept the entry as it is. Any other error is transient. */
export class RefusalError extends Error {
  override name = 'RefusalError';

  constructor(readonly refusal: Refusal) {
    super(`Outbox entry was refused: ${refusal.reason}`);
  }
}

/**
 * One account's journal on the server. Every method settles, by timeout if necessary, and is safe to repeat.
 * A fetch returns up to `CHANGE_PAGE_SIZE` changes after `cursor`, oldest first, and rejects when offline.
 */
export interface JournalRemote {
  /** Resolves to the visit as the server now has it. */
  writeVisit: (entry: SaveEntry) => Promise<SyncedVisit>;
  /** Writes only `isPrivate`, and only when the server's visit is public and `entry` makes it private. */
  makeVisitPrivate: (entry: SaveEntry) => Promise<void>;
  deleteVisit: (visitId: string) => Promise<void>;
  /** Resolves to the record as the server now has it. */
  writeDocument: (record: DocumentRecord) => Promise<DocumentRecord>;
  fetchVisits: (cursor: ChangeCursor | null) => Promise<Change<SyncedVisit>[]>;
  fetchDeletedVisitIds: (cursor: ChangeCursor | null) => Promise<Change<string>[]>;
  fetchDocuments: (
    collection: OwnedCollection,
    cursor: ChangeCursor | null,
  ) => Promise<Change<DocumentRecord>[]>;
}
