import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from './FileStore';

const TEMPORARY_DIRECTORY = 'temporary';

function getDocumentFile(path: string): File {
  return new File(Paths.document, path);
}

function createParentDirectory(file: File): void {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
}

function removeIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const expoFileStore: FileStore = {
  getUri: (path) => getDocumentFile(path).uri,

  hasFile: async (path) => getDocumentFile(path).exists,

  async copyFile(sourceUri, path) {
    const destination = getDocumentFile(path);
    createParentDirectory(destination);
    await new File(sourceUri).copy(destination, { overwrite: true });
  },

  async downloadFile(url, path) {
    // Android streams into the target and leaves a partial file on failure, so the target is in the cache.
    const download = await File.downloadFileAsync(url, new File(Paths.cache, randomUUID()));
    const destination = getDocumentFile(path);
    createParentDirectory(destination);
    await download.move(destination, { overwrite: true });
  },

  readBytes: async (uri) => new File(uri).bytes(),

  async listFiles(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath);
    if (!directory.exists) return [];
    return directory
      .list()
      .filter((entry) => entry instanceof File)
      .map((file) => file.name);
  },

  removeFile: async (path) => removeIfPresent(getDocumentFile(path)),

  removeDirectory: async (directoryPath) => removeIfPresent(new Directory(Paths.document, directoryPath)),

  async createTemporaryFile(fileName) {
    const file = new File(Paths.cache, TEMPORARY_DIRECTORY, fileName);
    file.create({ intermediates: true, overwrite: true });
    const handle = file.open();
    return {
      uri: file.uri,
      write: async (bytes) => handle.writeBytes(bytes),
      close: async () => handle.close(),
    };
  },

  removeTemporaryFiles: async () => removeIfPresent(new Directory(Paths.cache, TEMPORARY_DIRECTORY)),

  async clearCache() {
    // iOS keeps entries of its own there, which the app is not allowed to delete.
    await Promise.allSettled(Paths.cache.list().map(async (entry) => entry.delete()));
  },
};
