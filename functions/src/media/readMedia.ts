import { parseSnapshot, parseSnapshots } from '@meguricho/domain/firestore/parseSnapshot';
import { isMediaId } from '@meguricho/domain/media/mediaId';
import { z } from 'zod';

import { firestore } from '../firebase';
import { getChunkRefs, getMediaRef, mediaMetadataSchema } from './storedMedia';

const chunkSchema = z.object({ bytes: z.custom<Buffer>(Buffer.isBuffer) });

/** Returns null when the image does not exist, or is deleted while it is read. */
export async function readMedia(mediaId: string): Promise<Buffer | null> {
  if (!isMediaId(mediaId)) return null;
  const metadata = parseSnapshot(mediaMetadataSchema, await getMediaRef(mediaId).get());
  if (!metadata) return null;

  const snapshots = await firestore.getAll(...getChunkRefs(mediaId, metadata.chunkCount));
  const chunks = parseSnapshots(chunkSchema, snapshots);
  return chunks.length === metadata.chunkCount ? Buffer.concat(chunks.map((chunk) => chunk.bytes)) : null;
}
