import type { VisitImage } from '@meguricho/domain/visits/visit';
import { randomUUID } from 'expo-crypto';

import type { AppServices } from '../AppServices';
import { getImagePath } from '../files/filePaths';
import { JPEG_ENCODINGS } from './jpegEncodings';
import { removeImageFiles } from './removeImageFiles';

/** Re-encodes an image into the document directory: the OS can clear the picker's file at any time. */
export async function storeVisitImage(
  { imageLibrary, fileStore }: Pick<AppServices, 'imageLibrary' | 'fileStore'>,
  uid: string,
  sourceUri: string,
): Promise<VisitImage> {
  const full = await imageLibrary.encodeJpeg(sourceUri, JPEG_ENCODINGS.full);
  const thumbnail = await imageLibrary.encodeJpeg(full.uri, JPEG_ENCODINGS.thumbnail);

  const image = { id: randomUUID(), width: full.width, height: full.height };
  try {
    await fileStore.copyFile(full.uri, getImagePath(uid, image.id, 'full'));
    await fileStore.copyFile(thumbnail.uri, getImagePath(uid, image.id, 'thumbnail'));
  } catch (error) {
    await removeImageFiles(fileStore, uid, [image.id]);
    throw error;
  }
  return image;
}
