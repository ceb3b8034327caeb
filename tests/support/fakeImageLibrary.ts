import { randomBytes, randomUUID } from 'node:crypto';

import { encode } from 'jpeg-js';

import type { ImageLibrary, PickedImage, PickImagesResult } from '../../src/services/images/ImageLibrary';
import type { MemoryFileStore } from './memoryFileStore';

const JPEG_EDGE = 8;

/** Returns a small valid JPEG whose bytes differ on each call. */
export function createJpegBytes(): Uint8Array {
  const pixels = { width: JPEG_EDGE, height: JPEG_EDGE, data: randomBytes(JPEG_EDGE * JPEG_EDGE * 4) };
  return new Uint8Array(encode(pixels).data);
}

export interface FakeImageLibrary extends ImageLibrary {
  /** The next pick returns `count` new images, whatever its selection limit. */
  queueImages: (count: number, overrides?: Partial<PickedImage>) => PickedImage[];
  queueResult: (result: PickImagesResult) => void;
}

/** A pick with nothing queued is cancelled. Encoding keeps the bytes, so a test can follow an image. */
export function createFakeImageLibrary(fileStore: MemoryFileStore): FakeImageLibrary {
  const results: PickImagesResult[] = [];
  const addJpegFile = (bytes: Uint8Array) => fileStore.addCacheFile(`${randomUUID()}.jpg`, bytes);

  return {
    queueImages(count, overrides) {
      const images = Array.from({ length: count }, () => ({
        uri: addJpegFile(createJpegBytes()),
        captureDate: null,
        capturePosition: null,
        ...overrides,
      }));
      results.push({ status: 'picked', images });
      return images;
    },
    queueResult: (result) => results.push(result),
    pickImages: async () => results.shift() ?? { status: 'cancelled' },
    encodeJpeg: async (uri, { maxLongEdge }) => ({
      uri: addJpegFile(await fileStore.readBytes(uri)),
      width: Math.round((maxLongEdge * 3) / 4),
      height: maxLongEdge,
    }),
  };
}
