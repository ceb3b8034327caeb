import type { StoredMedia } from '@meguricho/domain/visits/visit';

/** Enough for a 1 MB photo at 100 kbit/s. */
export const UPLOAD_TIMEOUT_MS = 90_000;

export interface MediaStore {
  /** Uploading the same `path` again returns the same `mediaId`, so a retry leaves no copy. */
  upload: (localUri: string, path: string) => Promise<StoredMedia>;
  remove: (mediaId: string) => Promise<void>;
  /** Image URLs are written by other users, so the app loads only those that this store issued. */
  isTrustedUrl: (url: string) => boolean;
}

/** The store will never accept this file. Any other upload error, a quota included, can be retried. */
export class MediaRefusedError extends Error {
  override name = 'MediaRefusedError';
}
