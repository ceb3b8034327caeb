import type { FileStore } from '../../src/services/files/FileStore';

const DOCUMENT_URI = 'file:///documents/';
const CACHE_URI = 'file:///cache/';
const TEMPORARY_URI = `${CACHE_URI}temporary/`;

export interface MemoryFileStore extends FileStore {
  /** Contents by URI. */
  files: Map<string, Uint8Array>;
  faults: { failsWrites: boolean };
  /** Returns the URI of the new file. */
  addCacheFile: (fileName: string, bytes: Uint8Array) => string;
}

export function createMemoryFileStore(): MemoryFileStore {
  const files = new Map<string, Uint8Array>();
  const faults = { failsWrites: false };
  const getUri = (path: string) => `${DOCUMENT_URI}${path}`;
  const listUris = (prefix: string) => [...files.keys()].filter((uri) => uri.startsWith(prefix));
  const removeUris = (prefix: string) => listUris(prefix).forEach((uri) => files.delete(uri));

  function readFile(uri: string): Uint8Array {
    const bytes = files.get(uri);
    if (!bytes) throw new Error(`No file at ${uri}`);
    return bytes;
  }

  function writeFile(uri: string, bytes: Uint8Array): string {
    if (faults.failsWrites) throw new Error('failsWrites is set');
    files.set(uri, bytes);
    return uri;
  }

  return {
    files,
    faults,
    addCacheFile: (fileName, bytes) => writeFile(`${CACHE_URI}${fileName}`, bytes),

    getUri,
    hasFile: async (path) => files.has(getUri(path)),
    readBytes: async (uri) => readFile(uri),
    removeDirectory: async (directoryPath) => removeUris(getUri(`${directoryPath}/`)),
    removeTemporaryFiles: async () => removeUris(TEMPORARY_URI),
    clearCache: async () => removeUris(CACHE_URI),

    async copyFile(sourceUri, path) {
      writeFile(getUri(path), readFile(sourceUri));
    },

    async downloadFile(url, path) {
      const response = await fetch(url);
      if (!response.ok) throw new Error(`GET ${url} answered ${response.status}`);
      writeFile(getUri(path), new Uint8Array(await response.arrayBuffer()));
    },

    async listFiles(directoryPath) {
      const prefix = getUri(`${directoryPath}/`);
      return listUris(prefix)
        .map((uri) => uri.slice(prefix.length))
        .filter((name) => !name.includes('/'));
    },

    async removeFile(path) {
      files.delete(getUri(path));
    },

    async createTemporaryFile(fileName) {
      const uri = writeFile(`${TEMPORARY_URI}${fileName}`, new Uint8Array());
      return {
        uri,
        async write(bytes) {
          writeFile(uri, new Uint8Array(Buffer.concat([readFile(uri), bytes])));
        },
        close: async () => {},
      };
    },
  };
}
