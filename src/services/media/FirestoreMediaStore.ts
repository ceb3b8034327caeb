import { isMediaId, mediaIdSchema } from '@meguricho/domain/media/mediaId';
import type { Auth } from 'firebase/auth';
import { z } from 'zod';

import type { FileStore } from '../files/FileStore';
import { NETWORK_TIMEOUT_MS, runWithTimeout } from '../runWithTimeout';
import { MediaRefusedError, UPLOAD_TIMEOUT_MS, type MediaStore } from './MediaStore';

/** Content Too Large and Unsupported Media Type. */
const REFUSAL_STATUSES = [413, 415];

const uploadResponseSchema = z.object({ mediaId: mediaIdSchema });

interface FirestoreMediaStoreOptions {
  auth: Auth;
  fileStore: Pick<FileStore, 'readBytes'>;
  /** For example `https://asia-northeast1-my-project.cloudfunctions.net`. */
  functionsBaseUrl: string;
}

/** Stores images in Firestore through the `uploadMedia`, `getMedia` and `deleteMedia` functions. */
export function createFirestoreMediaStore({
  auth,
  fileStore,
  functionsBaseUrl,
}: FirestoreMediaStoreOptions): MediaStore {
  const mediaUrlPrefix = `${functionsBaseUrl}/getMedia/`;

  async function sendRequest(endpoint: string, request: RequestInit, timeoutMs: number): Promise<string> {
    await runWithTimeout(auth.authStateReady());
    if (!auth.currentUser) throw new Error(`${endpoint} requires a signed-in user`);
    const idToken = await runWithTimeout(auth.currentUser.getIdToken());

    // Aborting stops a stalled upload from competing with its own retry for the connection.
    const abortController = new AbortController();
    const timer = setTimeout(() => abortController.abort(), timeoutMs);
    try {
      const response = await fetch(`${functionsBaseUrl}/${endpoint}`, {
        ...request,
        headers: { ...request.headers, Authorization: `Bearer ${idToken}` },
        signal: abortController.signal,
      });
      const body = await response.text();
      if (response.ok) return body;

      const message = `${endpoint} failed with status ${response.status}: ${body}`;
      throw REFUSAL_STATUSES.includes(response.status) ? new MediaRefusedError(message) : new Error(message);
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    async upload(localUri, path) {
      const bytes = await fileStore.readBytes(localUri);
      const body = await sendRequest(
        `uploadMedia?path=${encodeURIComponent(path)}`,
        { method: 'POST', headers: { 'Content-Type': 'image/jpeg' }, body: new Uint8Array(bytes) },
        UPLOAD_TIMEOUT_MS,
      );
      const { mediaId } = uploadResponseSchema.parse(JSON.parse(body));
      return { mediaId, url: `${mediaUrlPrefix}${mediaId}` };
    },

    async remove(mediaId) {
      await sendRequest(
        `deleteMedia/${encodeURIComponent(mediaId)}`,
        { method: 'DELETE' },
        NETWORK_TIMEOUT_MS,
      );
    },

    isTrustedUrl: (url) => url.startsWith(mediaUrlPrefix) && isMediaId(url.slice(mediaUrlPrefix.length)),
  };
}
