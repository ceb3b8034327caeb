import { toCalendarDate } from '@meguricho/domain/dates/calendarDate';
import { planExport, type ExportPlan, type ExportSource } from '@meguricho/domain/transfer/exportPlan';
import { chunk } from 'es-toolkit/array';
import { strToU8 } from 'fflate';

import type { FileWriter } from '../files/FileStore';
import { createImageReader, getDownloadDirectory, type ImageReaderOptions } from './createImageReader';
import { createZipWriter } from './createZipWriter';

/** Also the number of images in memory at a time. */
const DOWNLOAD_CONCURRENCY = 4;

export interface ExportProgress {
  /** Includes the missing images. */
  processedCount: number;
  missingCount: number;
  totalCount: number;
}

export interface ExportArchive {
  uri: string;
  fileName: string;
  visitCount: number;
  imageCount: number;
  /** The number of images that could be neither read nor downloaded. The archive lists them. */
  missingCount: number;
}

export interface ExportOptions extends ImageReaderOptions {
  source: ExportSource;
  onProgress: (progress: ExportProgress) => void;
}

export class ExportCancelledError extends Error {
  override name = 'ExportCancelledError';
}

/** Returns the number of missing images. */
async function writeEntries(
  file: FileWriter,
  { csv, json, images }: ExportPlan,
  options: ExportOptions,
): Promise<number> {
  const zip = createZipWriter(file);
  const readImage = createImageReader(options);
  const missingPaths: string[] = [];
  let processedCount = 0;

  await zip.addFile('visits.csv', strToU8(csv));
  await zip.addFile('journal.json', strToU8(json));

  for (const batch of chunk(images, DOWNLOAD_CONCURRENCY)) {
    options.onProgress({ processedCount, missingCount: missingPaths.length, totalCount: images.length });
    const contents = await Promise.all(batch.map((image) => readImage(image).catch(() => null)));
    if (options.signal.aborted) throw new ExportCancelledError('signal was aborted during the export');

    for (const [index, { path }] of batch.entries()) {
      const bytes = contents[index];
      if (bytes) await zip.addFile(path, bytes);
      else missingPaths.push(path);
    }
    processedCount += batch.length;
  }

  if (missingPaths.length > 0) await zip.addFile('missing-images.txt', strToU8(missingPaths.join('\r\n')));
  await zip.finish();
  return missingPaths.length;
}

/** Replaces the previous archive. Leaves none when it is cancelled or fails. */
export async function writeExportArchive(options: ExportOptions): Promise<ExportArchive> {
  const { fileStore, source, uid } = options;
  const now = new Date();
  const plan = planExport(source, now);
  const fileName = `meguricho-${toCalendarDate(now)}.zip`;

  await fileStore.removeTemporaryFiles();
  const file = await fileStore.createTemporaryFile(fileName);
  try {
    const missingCount = await writeEntries(file, plan, options).finally(() => file.close());
    const imageCount = plan.images.length - missingCount;
    return { uri: file.uri, fileName, visitCount: source.visits.length, imageCount, missingCount };
  } catch (error) {
    await fileStore.removeTemporaryFiles();
    throw error;
  } finally {
    await fileStore.removeDirectory(getDownloadDirectory(uid));
  }
}
