import { createCatalog } from '@meguricho/domain/catalog/catalog';
import type { Visit, VisitImage } from '@meguricho/domain/visits/visit';
import { strFromU8, strToU8, unzipSync } from 'fflate';

import { buildImage, buildVisit } from '../../../tests/support/builders';
import { createMemoryFileStore } from '../../../tests/support/memoryFileStore';
import { getImagePath } from '../files/filePaths';
import { ExportCancelledError, writeExportArchive, type ExportOptions } from './writeExportArchive';

const UID = 'owner';
const MEDIA_ORIGIN = 'https://media.example';
const FIRST_PHOTO_PATH = 'photos/0001_2024-05-03_temple_1.jpg';

const buildSyncedImage = () => buildImage({ url: `${MEDIA_ORIGIN}/photo` });

/** A download stores its own URL as the file's content. */
function createExport(photos: VisitImage[]) {
  const visits: Visit[] = [buildVisit({ photos })];
  const fileStore = createMemoryFileStore();
  const addFile = (path: string, content: string) =>
    fileStore.files.set(fileStore.getUri(path), strToU8(content));
  const downloadFile = jest.fn(async (url: string, path: string) => void addFile(path, url));
  const abortController = new AbortController();
  const onProgress = jest.fn();

  function runExport(overrides: Partial<ExportOptions> = {}) {
    const lists = { bookmarks: [], stampBooks: [], routeCircuits: [] };
    return writeExportArchive({
      uid: UID,
      source: { profile: { displayName: 'Aoi' }, visits, catalog: createCatalog([], []), ...lists },
      getVisits: () => visits,
      fileStore: { ...fileStore, downloadFile },
      mediaStore: { isTrustedUrl: (url) => url.startsWith(MEDIA_ORIGIN) },
      signal: abortController.signal,
      onProgress,
      ...overrides,
    });
  }

  function readArchive({ uri }: { uri: string }) {
    const entries = Object.entries(unzipSync(fileStore.files.get(uri)!));
    return Object.fromEntries(entries.map(([path, bytes]) => [path, strFromU8(bytes)]));
  }

  return { visits, fileStore, addFile, downloadFile, abortController, onProgress, runExport, readArchive };
}

it('writes the CSV, the JSON and the images', async () => {
  const { runExport, readArchive } = createExport([buildSyncedImage()]);

  const entries = readArchive(await runExport());

  expect(Object.keys(entries)).toEqual(['visits.csv', 'journal.json', FIRST_PHOTO_PATH]);
});

it('reads a pending image from the device', async () => {
  const image = buildImage();
  const { addFile, runExport, readArchive } = createExport([image]);
  addFile(getImagePath(UID, image.id, 'full'), 'pending bytes');

  expect(readArchive(await runExport())[FIRST_PHOTO_PATH]).toBe('pending bytes');
});

it('downloads an image that synced after the export began', async () => {
  const image = buildImage();
  const { visits, runExport, readArchive } = createExport([image]);
  const syncedVisit = { ...visits[0]!, photos: [{ ...image, url: `${MEDIA_ORIGIN}/synced` }] };

  const archive = await runExport({ getVisits: () => [syncedVisit] });

  expect(readArchive(archive)[FIRST_PHOTO_PATH]).toBe(`${MEDIA_ORIGIN}/synced`);
});

it('leaves only the archive on the device', async () => {
  const { fileStore, runExport } = createExport([buildSyncedImage()]);

  const { uri } = await runExport();

  expect([...fileStore.files.keys()]).toEqual([uri]);
});

it('counts a failed download and keeps the other images', async () => {
  const { downloadFile, runExport } = createExport([buildSyncedImage(), buildSyncedImage()]);
  downloadFile.mockRejectedValueOnce(new Error('Network request failed'));

  expect(await runExport()).toMatchObject({ imageCount: 1, missingCount: 1 });
});

it('lists a failed download inside the archive', async () => {
  const { downloadFile, runExport, readArchive } = createExport([buildSyncedImage()]);
  downloadFile.mockRejectedValueOnce(new Error('Network request failed'));

  expect(readArchive(await runExport())['missing-images.txt']).toBe(FIRST_PHOTO_PATH);
});

it('does not download from outside the media store', async () => {
  const { downloadFile, runExport } = createExport([buildImage({ url: 'https://other.example/photo' })]);

  await runExport();

  expect(downloadFile).not.toHaveBeenCalled();
});

it('reports progress as it goes', async () => {
  const { onProgress, runExport } = createExport(Array.from({ length: 9 }, buildSyncedImage));

  await runExport();

  expect(onProgress.mock.calls.map(([{ processedCount }]) => processedCount)).toEqual([0, 4, 8]);
});

it('stops and leaves no file when it is cancelled during a download that hangs', async () => {
  const { fileStore, downloadFile, abortController, runExport } = createExport([buildSyncedImage()]);
  downloadFile.mockImplementation(() => new Promise(() => abortController.abort()));

  await expect(runExport()).rejects.toThrow(ExportCancelledError);

  expect(fileStore.files.size).toBe(0);
});

it('fails and leaves no file when storage fills up', async () => {
  const { fileStore, onProgress, runExport } = createExport([buildSyncedImage()]);
  onProgress.mockImplementation(() => (fileStore.faults.failsWrites = true));

  await expect(runExport()).rejects.toThrow();

  expect(fileStore.files.size).toBe(0);
});
