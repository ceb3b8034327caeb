import { existsSync } from 'node:fs';
import { mkdir, rename } from 'node:fs/promises';
import path from 'node:path';

import { renderAsync } from '@resvg/resvg-js';
import { chunk, uniqBy } from 'es-toolkit/array';
import sharp from 'sharp';

import type { ImageSize } from '../../../src/services/files/filePaths';
import { JPEG_ENCODINGS } from '../../../src/services/images/jpegEncodings';
import { readVisitRows } from '../visitRows';
import { getDemoImageFileName, type DemoImage } from './demoImage';
import { BRUSH_FONT_FAMILY } from './drawGoshuin';
import { drawVisitImages } from './drawVisitImages';

export const DEMO_IMAGE_DIRECTORY = path.join(
  __dirname,
  '../../../node_modules/.cache/meguricho-demo-images',
);

const FONT_FILE = require.resolve('@expo-google-fonts/yuji-syuku/400Regular/YujiSyuku_400Regular.ttf');
const IMAGE_SIZES: readonly ImageSize[] = ['full', 'thumbnail'];
const IMAGES_PER_BATCH = 8;

function getFilePath(image: DemoImage, size: ImageSize): string {
  return path.join(DEMO_IMAGE_DIRECTORY, getDemoImageFileName(image, size));
}

async function renderImage(image: DemoImage): Promise<void> {
  if (IMAGE_SIZES.every((size) => existsSync(getFilePath(image, size)))) return;

  const { pixels, width, height } = await renderAsync(image.svg, {
    font: { fontFiles: [FONT_FILE], defaultFontFamily: BRUSH_FONT_FAMILY, loadSystemFonts: false },
  });
  for (const size of IMAGE_SIZES) {
    const { maxLongEdge, quality } = JPEG_ENCODINGS[size];
    // An interrupted run must not leave a truncated file under the name that the next run skips.
    const partialPath = `${getFilePath(image, size)}.${process.pid}.partial`;
    await sharp(pixels, { raw: { width, height, channels: 4 } })
      .resize(maxLongEdge, maxLongEdge, { fit: 'inside', withoutEnlargement: true })
      .jpeg({ quality: quality * 100 })
      .toFile(partialPath);
    await rename(partialPath, getFilePath(image, size));
  }
}

/** Renders every image that the demo data refers to, and skips those already rendered. */
export async function generateDemoImages(): Promise<void> {
  await mkdir(DEMO_IMAGE_DIRECTORY, { recursive: true });
  const images = readVisitRows()
    .map(drawVisitImages)
    .flatMap(({ photos, goshuin }) => [...photos, ...goshuin]);
  const distinctImages = uniqBy(images, ({ hash }) => hash);
  for (const batch of chunk(distinctImages, IMAGES_PER_BATCH)) await Promise.all(batch.map(renderImage));
}
