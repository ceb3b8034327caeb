import { Zip, ZipPassThrough } from 'fflate';

import type { FileWriter } from '../files/FileStore';

export interface ZipWriter {
  /** Resolves once `bytes` are written, so the caller can release them. */
  addFile: (path: string, bytes: Uint8Array) => Promise<void>;
  /** Writes the archive's directory. It does not close the file. */
  finish: () => Promise<void>;
}

/** Stores files uncompressed, because JPEG does not compress. fflate uses ZIP64 past 4 GiB or 65,535 files. */
export function createZipWriter(file: Pick<FileWriter, 'write'>): ZipWriter {
  const chunks: Uint8Array[] = [];
  let zipError: Error | null = null;
  const zip = new Zip((error, chunk) => {
    if (error) zipError = error;
    else chunks.push(chunk);
  });

  async function writeChunks(): Promise<void> {
    if (zipError) throw zipError;
    for (const chunk of chunks.splice(0)) await file.write(chunk);
  }

  return {
    addFile(path, bytes) {
      const entry = new ZipPassThrough(path);
      zip.add(entry);
      entry.push(bytes, true);
      return writeChunks();
    },
    finish() {
      zip.end();
      return writeChunks();
    },
  };
}
