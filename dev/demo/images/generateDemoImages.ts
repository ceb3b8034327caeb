import { existsSync } from 'node:fs';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { renderAsync } from '@resvg/resvg-js';
import { chunk, uniqBy } from 'es-toolkit/array';
import { encode } from 'jpeg-js';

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
const IMAGES_PER_BATCH = 8;

async function renderImage(image: DemoImage, size: ImageSize): Promise<void> {
  const filePath = path.join(DEMO_IMAGE_DIRECTORY, getDemoImageFileName(image, size));
  if (existsSync(filePath)) return;

  const { maxLongEdge, quality } = JPEG_ENCODINGS[size];
  const zoom = Math.min(1, maxLongEdge / Math.max(image.width, image.height));
  const { pixels, width, height } = await renderAsync(image.svg, {
    fitTo: { mode: 'zoom', value: zoom },
    font: { fontFiles: [FONT_FILE], defaultFontFamily: BRUSH_FONT_FAMILY, loadSystemFonts: false },
  });
  // An interrupted run must not leave a truncated file under the name that the next run skips.
  const partialPath = `${filePath}.${process.pid}.partial`;
  await writeFile(partialPath, encode({ data: pixels, width, height }, quality * 100).data);
  await rename(partialPath, filePath);
}

/** Renders every image that the demo data refers to, and skips those already rendered. */
export async function generateDemoImages(): Promise<void> {
  await mkdir(DEMO_IMAGE_DIRECTORY, { recursive: true });
  const images = readVisitRows()
    .map(drawVisitImages)
    .flatMap(({ photos, goshuin }) => [...photos, ...goshuin]);
  const distinctImages = uniqBy(images, ({ hash }) => hash);
  // resvg renders on other threads while this one encodes.
  for (const batch of chunk(distinctImages, IMAGES_PER_BATCH)) {
    await Promise.all(
      batch.flatMap((image) => [renderImage(image, 'full'), renderImage(image, 'thumbnail')]),
    );
  }
}
