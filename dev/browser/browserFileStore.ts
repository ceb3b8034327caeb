import { createStore, delMany, entries, set } from 'idb-keyval';

import type { FileStore } from '../../src/services/files/FileStore';

const MISSING_FILE_URI = 'data:,';
const TEMPORARY_URI_PREFIX = 'temporary:';

async function fetchBlob(uri: string): Promise<Blob> {
  const response = await fetch(uri);
  if (!response.ok) throw new Error(`GET ${uri} answered ${response.status}`);
  return response.blob();
}

/** Keeps files in IndexedDB. `getUri` is synchronous, so every file gets an object URL at launch. */
export async function openBrowserFileStore(): Promise<FileStore> {
  const database = createStore('meguricho-files', 'files');
  const storedFiles = await entries<string, Blob>(database);
  const objectUrls = new Map(storedFiles.map(([path, blob]) => [path, URL.createObjectURL(blob)]));
  const temporaryFiles = new Map<string, BlobPart[]>();

  const listPaths = (directoryPath: string) =>
    [...objectUrls.keys()].filter((path) => path.startsWith(`${directoryPath}/`));

  function readBlob(uri: string): Promise<Blob> {
    const chunks = temporaryFiles.get(uri);
    return chunks ? Promise.resolve(new Blob(chunks)) : fetchBlob(uri);
  }

  async function storeFile(sourceUri: string, path: string): Promise<void> {
    const blob = await readBlob(sourceUri);
    await set(path, blob, database);
    objectUrls.set(path, URL.createObjectURL(blob));
  }

  async function removeFiles(paths: string[]): Promise<void> {
    await delMany(paths, database);
    for (const path of paths) objectUrls.delete(path);
  }

  return {
    getUri: (path) => objectUrls.get(path) ?? MISSING_FILE_URI,
    hasFile: async (path) => objectUrls.has(path),
    copyFile: storeFile,
    downloadFile: storeFile,
    removeFile: (path) => removeFiles([path]),
    removeDirectory: (directoryPath) => removeFiles(listPaths(directoryPath)),

    removeTemporaryFiles: async () => temporaryFiles.clear(),
    clearCache: async () => temporaryFiles.clear(),

    async readBytes(uri) {
      if (uri === MISSING_FILE_URI) throw new Error('The file does not exist');
      return new Uint8Array(await (await readBlob(uri)).arrayBuffer());
    },

    listFiles: async (directoryPath) =>
      listPaths(directoryPath)
        .map((path) => path.slice(directoryPath.length + 1))
        .filter((name) => !name.includes('/')),

    async createTemporaryFile(fileName) {
      const uri = `${TEMPORARY_URI_PREFIX}${fileName}`;
      const chunks: BlobPart[] = [];
      temporaryFiles.set(uri, chunks);
      return { uri, write: async (bytes) => void chunks.push(bytes.slice()), close: async () => {} };
    },
  };
}
