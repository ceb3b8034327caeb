import { createHash } from 'node:crypto';

import type { ImageSize } from '../../../src/services/files/filePaths';

export interface DemoImage {
  /** A hash of `svg`, so that a changed drawing is never served from the cache. */
  hash: string;
  svg: string;
  width: number;
  height: number;
}

export function createDemoImage(body: string, viewBox: string, width: number, height: number): DemoImage {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="${viewBox}">${body}</svg>`;
  return { hash: createHash('sha1').update(svg).digest('hex').slice(0, 16), svg, width, height };
}

export function getDemoImageFileName(image: DemoImage, size: ImageSize): string {
  return `${image.hash}.${size}.jpg`;
}

export function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}
