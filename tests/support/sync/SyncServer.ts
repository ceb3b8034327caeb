import type { Spot } from '@meguricho/domain/catalog/spot';

import type { FileStore } from '../../../src/services/files/FileStore';
import type { JournalRemote } from '../../../src/services/journal/JournalRemote';
import type { DocumentRecord, SyncedVisit } from '../../../src/services/journal/outboxEntries';
import type { MediaStore } from '../../../src/services/media/MediaStore';

/** Carries one request to the server and its response back, or loses either. */
export type SendRequest = <Result>(handle: () => Result | Promise<Result>) => Promise<Result>;

export interface ServerProgress {
  visitCount: number;
  spotCount: number;
}

/** One account on the in-memory model or on the emulators. */
export interface SyncServer {
  uid: string;
  spots: readonly [Spot, ...Spot[]];
  /** Converts a simulated duration to timer milliseconds. The emulators run on real timers and compress it. */
  scaleDuration: (durationMs: number) => number;
  /** Whether a request that timed out may be delivered later. It needs transactions that can be split in two. */
  canDeliverLate: boolean;
  advanceTime: (durationMs: number) => Promise<void>;
  /** Resolves once `assertion` holds, giving triggers time to run. */
  waitUntil: (assertion: () => Promise<void>) => Promise<void>;
  connect: (
    sendRequest: SendRequest,
    fileStore: FileStore,
  ) => { remote: JournalRemote; mediaStore: MediaStore };
  setPremium: (hasPremium: boolean) => Promise<void>;
  /** Rejects when the media does not exist. */
  readMedia: (url: string) => Promise<Uint8Array>;
  readVisits: () => Promise<SyncedVisit[]>;
  readDocuments: () => Promise<DocumentRecord[]>;
  readProgress: () => Promise<ServerProgress>;
}
