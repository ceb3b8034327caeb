import { readFileSync } from 'node:fs';
import path from 'node:path';

import { DEMO_LOGINS } from '../../dev/demo/demoLogins';
import { EMULATOR_SUITES } from '../../dev/emulators/emulatorSuites';
import { ROOT_DIRECTORY } from '../../dev/scripts/lib/paths';

// Checks the output of `npm run build`, which runs this file as its last step.

const DEV_ONLY_TEXTS = [DEMO_LOGINS.premium.email, EMULATOR_SUITES.dev.projectId, 'fake-receipt'];

function readOutput(outputPath: string): string {
  return readFileSync(path.join(ROOT_DIRECTORY, outputPath), 'latin1');
}

function getAppBundlePath(platform: 'ios' | 'android'): string {
  return `dist/${JSON.parse(readOutput('dist/metadata.json')).fileMetadata[platform].bundle}`;
}

/** Returns the project's own modules in a bundle, as paths from the repository root. */
function listProjectModules(bundlePath: string, sourceDirectory: string): string[] {
  const { sources }: { sources: string[] } = JSON.parse(readOutput(`${bundlePath}.map`));
  return sources
    .map((source) => path.posix.join('.', sourceDirectory, source))
    .filter((source) => !source.includes('node_modules/'));
}

describe.each([
  { name: 'iOS', bundlePath: getAppBundlePath('ios'), sourceDirectory: '', entry: 'index.ts' },
  { name: 'Android', bundlePath: getAppBundlePath('android'), sourceDirectory: '', entry: 'index.ts' },
  {
    name: 'functions',
    bundlePath: 'functions/lib/index.js',
    sourceDirectory: 'functions/lib',
    entry: 'functions/src/index.ts',
  },
])('the $name bundle', ({ bundlePath, sourceDirectory, entry }) => {
  const modules = listProjectModules(bundlePath, sourceDirectory);

  it('contains the release entry', () => {
    expect(modules).toContain(entry);
  });

  it('contains no module from dev/ or tests/', () => {
    expect(modules.filter((modulePath) => /^(dev|tests)\//.test(modulePath))).toEqual([]);
  });

  it('contains no demo login, emulator project or fake receipt', () => {
    const bundle = readOutput(bundlePath);

    expect(DEV_ONLY_TEXTS.filter((text) => bundle.includes(text))).toEqual([]);
  });
});
