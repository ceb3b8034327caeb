import type { VisitImage } from '@meguricho/domain/visits/visit';

import { getImageDirectory, getImagePath } from '../files/filePaths';
import { runWithTimeout } from '../runWithTimeout';
import type { JournalDependencies, JournalEnvironment } from './JournalEnvironment';
import { listImages } from './pendingVisits';

const DOWNLOAD_CONCURRENCY = 4;
const DOWNLOAD_TIMEOUT_MS = 60_000;

/** Never rejects: a file that is left behind costs only space. */
export async function removeImageFiles({ uid, fileStore }: JournalDependencies, imageIds: readonly string[]) {
  await Promise.allSettled(
    imageIds.flatMap((imageId) => [
      fileStore.removeFile(getImagePath(uid, imageId, 'full')),
      fileStore.removeFile(getImagePath(uid, imageId, 'thumbnail')),
    ]),
  );
}

/**
 * Copies an image under a new id, without its media. The thumbnail stands in for a full-size file that is no
 * longer on the device. Returns null when neither is.
 */
export async function duplicateImage<Image extends VisitImage>(
  { uid, fileStore, createUuid }: JournalDependencies,
  { mediaId, url, thumbnailMediaId, thumbnailUrl, ...image }: Image,
) {
  const thumbnailPath = getImagePath(uid, image.id, 'thumbnail');
  const fullPath = getImagePath(uid, image.id, 'full');
  if (!(await fileStore.hasFile(thumbnailPath))) return null;

  const id = createUuid();
  const largestPath = (await fileStore.hasFile(fullPath)) ? fullPath : thumbnailPath;
  await fileStore.copyFile(fileStore.getUri(largestPath), getImagePath(uid, id, 'full'));
  await fileStore.copyFile(fileStore.getUri(thumbnailPath), getImagePath(uid, id, 'thumbnail'));
  return { ...image, id };
}

async function downloadThumbnail(environment: JournalEnvironment, { id, thumbnailUrl }: VisitImage) {
  const { uid, fileStore, mediaStore, database } = environment;
  if (!thumbnailUrl || !mediaStore.isTrustedUrl(thumbnailUrl)) return;

  await fileStore.downloadFile(thumbnailUrl, getImagePath(uid, id, 'thumbnail'));
  // The account's directory may have been cleared during the download.
  if (!database.isOpen()) await removeImageFiles(environment, [id]);
}

/**
 * Leaves the device with the thumbnail, and only the thumbnail, of each image on the server.
 * Files that the visit cache does not name belong to drafts or to the outbox and are never touched.
 */
export async function reconcileImageFiles(environment: JournalEnvironment): Promise<void> {
  const { uid, fileStore, database } = environment;
  const images = [...database.tables.visits.rows.values()].flatMap(listImages).filter(({ url }) => url);
  const directory = getImageDirectory(uid);
  const paths = new Set((await fileStore.listFiles(directory)).map((name) => `${directory}/${name}`));

  for (const { id } of images) {
    const fullPath = getImagePath(uid, id, 'full');
    if (paths.has(fullPath) && database.isOpen()) await fileStore.removeFile(fullPath);
  }

  const missingImages = images.filter(({ id }) => !paths.has(getImagePath(uid, id, 'thumbnail')));
  while (missingImages.length > 0 && database.isOpen()) {
    const downloads = missingImages
      .splice(-DOWNLOAD_CONCURRENCY)
      .map((image) => runWithTimeout(downloadThumbnail(environment, image), DOWNLOAD_TIMEOUT_MS));
    await Promise.allSettled(downloads);
  }
}
