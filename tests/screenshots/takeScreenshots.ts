import { readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { limitAsync, sortBy } from 'es-toolkit';
import { z } from 'zod';

import { registerShutdownTask, runScript } from '../../dev/scripts/lib/runScript';
import { LANGUAGES } from '../../src/i18n/createI18n';
import { launchBrowser } from '../browser/launchBrowser';
import { startBrowserStack } from '../browser/startBrowserStack';
import { captureScene, THEMES, type Variant } from './captureScene';
import type { Scene } from './Scene';
import { writeContactSheets } from './writeContactSheets';

const SCENE_DIRECTORY = path.join(__dirname, 'scenes');

const CONCURRENT_PAGE_COUNT = 3;

const optionsSchema = z.object({
  language: z.array(z.enum(LANGUAGES)).default([...LANGUAGES]),
  theme: z.array(z.enum(THEMES)).default([...THEMES]),
  width: z.array(z.coerce.number().pipe(z.literal([320, 390]))).default([390]),
  'large-text': z.boolean().default(false),
  'pixel-ratio': z.coerce.number().min(1).max(3).default(2),
  sheet: z.string().optional(),
});

function parseCommandLine() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      language: { type: 'string', multiple: true },
      theme: { type: 'string', multiple: true },
      width: { type: 'string', multiple: true },
      'large-text': { type: 'boolean' },
      'pixel-ratio': { type: 'string' },
      sheet: { type: 'string' },
    },
  });
  const options = optionsSchema.parse(values);
  const variants = options.language.map((language): Variant => ({
    language,
    themes: options.theme,
    widths: options.width,
    hasLargeText: options['large-text'],
    pixelRatio: options['pixel-ratio'],
  }));
  return { prefixes: positionals.length > 0 ? positionals : [''], variants, sheetName: options.sheet };
}

/** Returns the scenes whose full name, `<file>-<scene>`, starts with one of `prefixes`. */
async function loadScenes(prefixes: string[]): Promise<Scene[]> {
  const matchingScenes: Scene[] = [];
  for (const fileName of readdirSync(SCENE_DIRECTORY)) {
    const group = path.basename(fileName, '.ts');
    if (!prefixes.some((prefix) => group.startsWith(prefix) || prefix.startsWith(group))) continue;
    const { scenes = [] }: { scenes?: Scene[] } = await import(path.join(SCENE_DIRECTORY, fileName));
    matchingScenes.push(
      ...scenes
        .map((scene) => ({ ...scene, name: `${group}-${scene.name}` }))
        .filter(({ name }) => prefixes.some((prefix) => name.startsWith(prefix))),
    );
  }
  // A scene with a user of its own can add visits to the timeline that the demo users see, so it runs last.
  return sortBy(matchingScenes, [({ user }) => Number(typeof user === 'function')]);
}

runScript(async () => {
  const { prefixes, variants, sheetName } = parseCommandLine();
  const scenes = await loadScenes(prefixes);
  if (scenes.length === 0) throw new Error(`No scene name starts with ${prefixes.join(' or ')}.`);

  await startBrowserStack();
  const browser = await launchBrowser();
  registerShutdownTask(() => browser.close());

  let failureCount = 0;
  const captureVariant = limitAsync(async (scene: Scene, variant: Variant) => {
    try {
      const paths = await captureScene(browser, scene, variant);
      console.log(`Captured ${scene.name} (${variant.language})`);
      return paths;
    } catch (error) {
      failureCount += 1;
      console.error(`FAILED ${scene.name} (${variant.language}):`, error);
      return [];
    }
  }, CONCURRENT_PAGE_COUNT);
  const captures = scenes.flatMap((scene) => variants.map((variant) => captureVariant(scene, variant)));
  const imagePaths = (await Promise.all(captures)).flat();

  if (sheetName) console.log((await writeContactSheets(browser, sheetName, imagePaths)).join('\n'));
  console.log(`Wrote ${imagePaths.length} images to screenshots/. ${failureCount} failed.`);
  return failureCount === 0 ? 0 : 1;
});
