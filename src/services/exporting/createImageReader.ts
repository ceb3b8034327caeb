import type { ExportImage } from '@meguricho/domain/transfer/exportPlan';
import type { Visit } from '@meguricho/domain/visits/visit';
import { listImages } from '@meguricho/domain/visits/visitImages';

import { getImagePath, getUserDirectory } from '../files/filePaths';
import { DOWNLOAD_TIMEOUT_MS, type FileStore } from '../files/FileStore';
import type { MediaStore } from '../media/MediaStore';
import { runWithTimeout } from '../runWithTimeout';

export interface ImageReaderOptions {
  fileStore: FileStore;
  mediaStore: Pick<MediaStore, 'isTrustedUrl'>;
  uid: string;
  /** Called for each download: a pending image can sync, and so leave the device, during the export. */
  getVisits: () => readonly Visit[];
  signal: AbortSignal;
}

export function getDownloadDirectory(uid: string): string {
  return `${getUserDirectory(uid)}/export`;
}

/** Returns a function that reads a full-size image from the device, or else downloads it. */
export function createImageReader({ fileStore, mediaStore, uid, getVisits, signal }: ImageReaderOptions) {
  const cancellation = new Promise((resolve) => signal.addEventListener('abort', resolve));

  async function downloadImage({ visitId, imageId }: ExportImage): Promise<Uint8Array> {
    const visit = getVisits().find(({ id }) => id === visitId);
    const url = visit && listImages(visit).find(({ id }) => id === imageId)?.url;
    if (!url || !mediaStore.isTrustedUrl(url)) throw new Error(`Image ${imageId} has no trusted url`);

    const path = `${getDownloadDirectory(uid)}/${imageId}.jpg`;
    await runWithTimeout(
      Promise.race([fileStore.downloadFile(url, path), cancellation]),
      DOWNLOAD_TIMEOUT_MS,
    );
    const bytes = await fileStore.readBytes(fileStore.getUri(path));
    await fileStore.removeFile(path);
    return bytes;
  }

  return async function readImage(image: ExportImage): Promise<Uint8Array> {
    const path = getImagePath(uid, image.imageId, 'full');
    return (await fileStore.hasFile(path))
      ? fileStore.readBytes(fileStore.getUri(path))
      : downloadImage(image);
  };
}
