import type { DocumentReference } from 'firebase-admin/firestore';
import { z } from 'zod';

import { firestore } from '../firebase';

/** A Firestore document holds at most 1 MiB. */
export const CHUNK_BYTE_COUNT = 900_000;

/** `media/{mediaId}`. It is written with each chunk, so that the clean-up finds an upload that never finished. */
export const mediaMetadataSchema = z.object({
  userId: z.string(),
  chunkCount: z.int().positive(),
  isComplete: z.boolean().default(true),
});

export function getMediaRef(mediaId: string): DocumentReference {
  return firestore.collection('media').doc(mediaId);
}

export function getChunkRefs(mediaId: string, chunkCount: number): DocumentReference[] {
  return Array.from({ length: chunkCount }, (_, index) =>
    firestore.collection('mediaChunks').doc(`${mediaId}_${index}`),
  );
}
