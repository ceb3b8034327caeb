import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Browser } from 'playwright-core';

import { OUTPUT_DIRECTORY } from './captureScene';

const COLUMN_COUNT = 5;
const COLUMN_WIDTH = 390;
const IMAGES_PER_SHEET = 2 * COLUMN_COUNT;

function formatFigure(imagePath: string): string {
  const source = `data:image/png;base64,${readFileSync(imagePath, 'base64')}`;
  return `<div>${path.basename(imagePath, '.png')}<br><img src="${source}" width="${COLUMN_WIDTH}"></div>`;
}

/** Tiles the images into files named `sheet-<name>-<n>.png`, and returns their paths. */
export async function writeContactSheets(
  browser: Browser,
  name: string,
  imagePaths: string[],
): Promise<string[]> {
  const page = await browser.newPage();
  const sheetPaths: string[] = [];
  for (let start = 0; start < imagePaths.length; start += IMAGES_PER_SHEET) {
    const figures = imagePaths.slice(start, start + IMAGES_PER_SHEET).map(formatFigure);
    const columns = `repeat(${Math.min(figures.length, COLUMN_COUNT)}, ${COLUMN_WIDTH}px)`;
    await page.setContent(
      `<main style="display: inline-grid; grid-template-columns: ${columns}; gap: 8px; background: #999; font: 14px sans-serif">${figures.join('')}</main>`,
    );
    const sheetPath = path.join(OUTPUT_DIRECTORY, `sheet-${name}-${sheetPaths.length + 1}.png`);
    await page.locator('main').screenshot({ path: sheetPath });
    sheetPaths.push(sheetPath);
  }
  return sheetPaths;
}
