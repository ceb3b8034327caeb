import path from 'node:path';

import type { Browser } from 'playwright-core';

import { ROOT_DIRECTORY } from '../../dev/scripts/lib/paths';
import type { Language } from '../../src/i18n/createI18n';
import { openApp, type OpenedApp, type PhoneWidth } from '../browser/openApp';
import type { Scene } from './Scene';

export const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');
export const THEMES = ['light', 'dark'] as const;

const LARGE_FONT_SCALE = 2;

export interface Variant {
  language: Language;
  themes: readonly (typeof THEMES)[number][];
  widths: readonly PhoneWidth[];
  hasLargeText: boolean;
  pixelRatio: number;
}

function getOutputPath(scene: Scene, { language, hasLargeText }: Variant, suffix: string): string {
  const parts = [scene.name, language, hasLargeText && 'large', suffix, 'png'];
  return path.join(OUTPUT_DIRECTORY, parts.filter(Boolean).join('.'));
}

async function playScene(app: OpenedApp, { user, run, showsLoading }: Scene): Promise<void> {
  if (user) {
    await app.signIn(typeof user === 'string' ? user : await user());
    await app.waitFor(app.t('common.tabs.record'));
  }
  await app.waitUntilLoaded();
  await run?.(app);
  await app.waitUntilSettled();
  if (!showsLoading) await app.waitUntilLoaded();
}

/** Plays the scene once and captures it at each width in each theme. Returns the paths of the images. */
export async function captureScene(browser: Browser, scene: Scene, variant: Variant): Promise<string[]> {
  const fontScale = variant.hasLargeText ? LARGE_FONT_SCALE : 1;
  const { language, pixelRatio } = variant;
  const app = await openApp(browser, { language, fontScale, pixelRatio, fakes: scene.fakes });
  const { page } = app;
  try {
    await playScene(app, scene);

    const outputPaths: string[] = [];
    for (const width of variant.widths) {
      await app.setPhoneWidth(width);
      // Chromium drops a theme's change event when a render reads the media query first.
      await app.waitUntilSettled();
      for (const theme of variant.themes) {
        await page.emulateMedia({ colorScheme: theme });
        // The page learns of the new theme in its next frame.
        await page.evaluate('new Promise(requestAnimationFrame)');
        await app.waitUntilSettled();
        if (variant.hasLargeText) {
          await page.evaluate((scale) => globalThis.pageTools.scaleFonts(scale), fontScale);
          await app.waitUntilSettled();
        }
        const outputPath = getOutputPath(scene, variant, `${width}.${theme}`);
        await page.screenshot({ path: outputPath });
        outputPaths.push(outputPath);
      }
    }
    if (app.pageErrors[0]) throw app.pageErrors[0];
    return outputPaths;
  } catch (error) {
    await page.screenshot({ path: getOutputPath(scene, variant, 'failed') });
    throw app.pageErrors[0] ?? error;
  } finally {
    // The emulator would keep writing to the closed page's listeners, and stall the other scenes.
    await page.evaluate(() => globalThis.devEnvironment.disconnectFirestore());
    await page.close();
  }
}
