import type { VisitImage } from '@meguricho/domain/visits/visit';
import { randomUUID } from 'expo-crypto';

import type { AppServices } from '../AppServices';
import { getImagePath } from '../files/filePaths';
import type { FileStore } from '../files/FileStore';
import { JPEG_ENCODINGS } from './jpegEncodings';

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
    await removeVisitImages(fileStore, uid, [image]);
    throw error;
  }
  return image;
}

/** Never rejects: a file that cannot be removed only takes up space. */
export async function removeVisitImages(
  fileStore: FileStore,
  uid: string,
  images: readonly VisitImage[],
): Promise<void> {
  const paths = images.flatMap(({ id }) => [
    getImagePath(uid, id, 'full'),
    getImagePath(uid, id, 'thumbnail'),
  ]);
  await Promise.allSettled(paths.map((path) => fileStore.removeFile(path)));
}
