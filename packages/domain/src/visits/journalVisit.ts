import type { Visit } from './visit';

export type SyncState = 'synced' | 'pending' | 'refused';

/** One of the user's own visits, with its unsent changes applied. */
export type JournalVisit = Visit & { syncState: SyncState };
