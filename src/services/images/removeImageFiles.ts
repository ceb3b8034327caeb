import { getImagePath } from '../files/filePaths';
import type { FileStore } from '../files/FileStore';

/** Never rejects: a file that cannot be removed only takes up space. */
export async function removeImageFiles(
  fileStore: FileStore,
  uid: string,
  imageIds: readonly string[],
): Promise<void> {
  const paths = imageIds.flatMap((id) => [getImagePath(uid, id, 'full'), getImagePath(uid, id, 'thumbnail')]);
  await Promise.allSettled(paths.map((path) => fileStore.removeFile(path)));
}
