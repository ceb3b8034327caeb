import path from 'node:path';

import { DEMO_IMAGE_DIRECTORY, generateDemoImages } from '../../dev/demo/images/generateDemoImages';
import { LOOPBACK_HOST, WEB_EXPORT_PORT } from '../../dev/emulators/emulatorSuites';
import { runProcess } from '../../dev/scripts/lib/childProcesses';
import { seedDemoSuite } from '../../dev/scripts/lib/demoData';
import { startEmulators } from '../../dev/scripts/lib/emulators';
import { DEV_DIRECTORY } from '../../dev/scripts/lib/paths';
import { serveDirectory } from '../../dev/scripts/lib/staticServer';
import { TARGET_SUITE, USES_DEV_STACK } from '../support/targetSuite';
import { findChromium } from './launchBrowser';

function exportWebApp(): Promise<void> {
  return runProcess('expo', ['export', '--platform=web', '--no-minify'], {
    cwd: DEV_DIRECTORY,
    env: { EXPO_OFFLINE: '1' },
  });
}

/** Serves a web export of the dev entry on the test emulators, with the demo data. */
export async function startBrowserStack(): Promise<void> {
  findChromium();
  if (USES_DEV_STACK) return;

  await startEmulators(TARGET_SUITE);
  await Promise.all([seedDemoSuite(TARGET_SUITE, LOOPBACK_HOST), generateDemoImages(), exportWebApp()]);
  await serveDirectory(DEMO_IMAGE_DIRECTORY, LOOPBACK_HOST, TARGET_SUITE.ports.demoImages);
  await serveDirectory(path.join(DEV_DIRECTORY, 'dist'), LOOPBACK_HOST, WEB_EXPORT_PORT);
}
