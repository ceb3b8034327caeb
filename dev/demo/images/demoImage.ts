import { createHash } from 'node:crypto';

import type { ImageSize } from '../../../src/services/files/filePaths';
import { JPEG_ENCODINGS } from '../../../src/services/images/jpegEncodings';

export interface DemoImage {
  /** A hash of `svg` and its encodings, so that a changed image is never served from the cache. */
  hash: string;
  svg: string;
  width: number;
  height: number;
}

export function createDemoImage(body: string, viewBox: string, width: number, height: number): DemoImage {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="${viewBox}">${body}</svg>`;
  const hash = createHash('sha1').update(svg).update(JSON.stringify(JPEG_ENCODINGS)).digest('hex');
  return { hash: hash.slice(0, 16), svg, width, height };
}

export function getDemoImageFileName(image: DemoImage, size: ImageSize): string {
  return `${image.hash}.${size}.jpg`;
}

export function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}
