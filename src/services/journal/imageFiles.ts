import type { VisitImage } from '@meguricho/domain/visits/visit';
import { listImages } from '@meguricho/domain/visits/visitImages';
import { chunk } from 'es-toolkit/array';

import { getImageFileName, getImageId, getImagePath, type ImageSize } from '../files/filePaths';
import { DOWNLOAD_TIMEOUT_MS } from '../files/FileStore';
import { runWithTimeout } from '../runWithTimeout';
import type { JournalDependencies, JournalEnvironment } from './JournalEnvironment';

const DOWNLOAD_CONCURRENCY = 4;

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

/** Leaves the device with the image's thumbnail, and only that. */
async function reconcileImage(environment: JournalEnvironment, { id, thumbnailUrl }: VisitImage) {
  const { uid, fileStore, mediaStore, database } = environment;
  const thumbnailPath = getImagePath(uid, id, 'thumbnail');
  await fileStore.removeFile(getImagePath(uid, id, 'full'));
  if ((await fileStore.hasFile(thumbnailPath)) || !thumbnailUrl || !mediaStore.isTrustedUrl(thumbnailUrl))
    return;

  await fileStore.downloadFile(thumbnailUrl, thumbnailPath);
  // The account's directory may have been cleared during the download.
  if (!database.isOpen()) await fileStore.removeFile(thumbnailPath);
}

function getReconciledImageIds(fileNames: readonly string[]): Set<string> {
  const nameSet = new Set(fileNames);
  const hasFile = (id: string, size: ImageSize) => nameSet.has(getImageFileName(id, size));
  return new Set(fileNames.map(getImageId).filter((id) => hasFile(id, 'thumbnail') && !hasFile(id, 'full')));
}

/**
 * Returns a function that reconciles the files of every image on the server, newest visits first. Other
 * files belong to drafts or to the outbox and are never touched.
 */
export function createImageReconciler(
  environment: JournalEnvironment,
  listFilesAtLaunch: () => Promise<string[]>,
): () => Promise<void> {
  const { store, isOpen } = environment.database;
  let reconciledIds: Set<string> | undefined;

  return async () => {
    const knownIds = (reconciledIds ??= getReconciledImageIds(await listFilesAtLaunch()));
    const images = store
      .getState()
      .visits.flatMap(listImages)
      .filter(({ id, url }) => url && !knownIds.has(id));

    for (const batch of chunk(images, DOWNLOAD_CONCURRENCY)) {
      if (!isOpen()) return;
      await Promise.allSettled(
        batch.map(async (image) => {
          await runWithTimeout(reconcileImage(environment, image), DOWNLOAD_TIMEOUT_MS);
          knownIds.add(image.id);
        }),
      );
    }
  };
}
