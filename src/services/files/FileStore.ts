/** For one image. `downloadFile` has no timeout of its own. */
export const DOWNLOAD_TIMEOUT_MS = 60_000;

export interface FileWriter {
  /** URI of the file, for the share sheet. */
  uri: string;
  write: (bytes: Uint8Array) => Promise<void>;
  close: () => Promise<void>;
}

/** A `path` is relative to the document directory, because iOS moves that directory when the app updates. */
export interface FileStore {
  /** Returns a URI that an image view can load. The file may not exist. */
  getUri: (path: string) => string;
  hasFile: (path: string) => Promise<boolean>;
  /** Creates parent directories and replaces an existing file. */
  copyFile: (sourceUri: string, path: string) => Promise<void>;
  /** Leaves no partial file when it fails. */
  downloadFile: (url: string, path: string) => Promise<void>;
  readBytes: (uri: string) => Promise<Uint8Array>;
  /** Returns the names of the files in a directory, or an empty list when it does not exist. */
  listFiles: (directoryPath: string) => Promise<string[]>;
  /** Does nothing when the file does not exist. */
  removeFile: (path: string) => Promise<void>;
  removeDirectory: (directoryPath: string) => Promise<void>;
  /** Creates or replaces a file in the cache directory. */
  createTemporaryFile: (fileName: string) => Promise<FileWriter>;
  /** Removes every file that `createTemporaryFile` made. */
  removeTemporaryFiles: () => Promise<void>;
  /** Also removes the copies that the camera, the pickers and the image encoder leave in the cache directory. */
  clearCache: () => Promise<void>;
}
