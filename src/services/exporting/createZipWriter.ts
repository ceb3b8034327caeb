import { buf as computeCrc32 } from 'crc-32';
import { Zip, type ZipInputFile } from 'fflate';

import type { FileWriter } from '../files/FileStore';

const STORED_COMPRESSION_METHOD = 0;
const UNIX_HOST_CODE = 3;
/** A regular file with mode 644, in the upper 16 bits. */
const UNIX_FILE_ATTRIBUTES = 0o100644 * 2 ** 16;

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
    async addFile(path, bytes) {
      const entry: ZipInputFile = {
        filename: path,
        size: bytes.length,
        // Faster without a JIT than the checksum of fflate's ZipPassThrough.
        crc: computeCrc32(bytes),
        compression: STORED_COMPRESSION_METHOD,
        // Info-ZIP's unzip garbles Japanese names in entries that claim to come from MS-DOS, the default.
        os: UNIX_HOST_CODE,
        attrs: UNIX_FILE_ATTRIBUTES,
      };
      zip.add(entry);
      // fflate sets `ondata` in `add`. Its type requires a view of an unshared buffer, which a copy is.
      entry.ondata?.(null, bytes.slice(), true);
      await writeChunks();
    },
    async finish() {
      zip.end();
      await writeChunks();
    },
  };
}
