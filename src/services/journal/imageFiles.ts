import type { VisitImage } from '@meguricho/domain/visits/visit';
import { listImages } from '@meguricho/domain/visits/visitImages';
import { chunk } from 'es-toolkit/array';

import { getImageDirectory, getImagePath } from '../files/filePaths';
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

async function listReconciledImageIds({ uid, fileStore }: JournalEnvironment, images: readonly VisitImage[]) {
  const directory = getImageDirectory(uid);
  const paths = new Set((await fileStore.listFiles(directory)).map((name) => `${directory}/${name}`));
  return images
    .map(({ id }) => id)
    .filter(
      (id) => paths.has(getImagePath(uid, id, 'thumbnail')) && !paths.has(getImagePath(uid, id, 'full')),
    );
}

/**
 * Returns a function that reconciles the files of every image on the server, newest visits first. Other
 * files belong to drafts or to the outbox and are never touched.
 */
export function createImageReconciler(environment: JournalEnvironment): () => Promise<void> {
  const { store, isOpen } = environment.database;
  /** Spares later runs the listing of a directory with thousands of files. */
  let reconciledIds: Set<string> | undefined;

  return async () => {
    const images = store
      .getState()
      .visits.flatMap(listImages)
      .filter(({ url }) => url);
    const knownIds = (reconciledIds ??= new Set(await listReconciledImageIds(environment, images)));

    for (const batch of chunk(
      images.filter(({ id }) => !knownIds.has(id)),
      DOWNLOAD_CONCURRENCY,
    )) {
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
