import { existsSync, rmSync, writeFileSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';

import { DEMO_LOGINS, DEMO_PASSWORD } from '../demo/demoLogins';
import { DEMO_IMAGE_DIRECTORY, generateDemoImages } from '../demo/images/generateDemoImages';
import { EMULATOR_SUITES, LOOPBACK_HOST, METRO_PORT } from '../emulators/emulatorSuites';
import { startProcess, waitForExit } from './lib/childProcesses';
import { seedDemoSuite } from './lib/demoData';
import { getEmulatorLogPath, hasExport, startEmulators } from './lib/emulators';
import { DEV_DIRECTORY, EMULATOR_DATA_DIRECTORY } from './lib/paths';
import { assertEmulatorToolsInstalled, assertPortsFree } from './lib/prerequisites';
import { runScript } from './lib/runScript';
import { serveDirectory } from './lib/staticServer';

const SUITE = EMULATOR_SUITES.dev;
const METRO_POLL_INTERVAL_MS = 500;

function findLanAddress(): string {
  const address = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal);
  if (!address) throw new Error('--lan needs a network connection, but this machine has no IPv4 address.');
  return address.address;
}

function startExpo(host: string) {
  return startProcess(
    'expo',
    ['start', host === LOOPBACK_HOST ? '--localhost' : '--lan', `--port=${METRO_PORT}`],
    {
      cwd: DEV_DIRECTORY,
      env: { EXPO_OFFLINE: '1', EXPO_PUBLIC_EMULATOR_HOST: host, REACT_NATIVE_PACKAGER_HOSTNAME: host },
    },
  );
}

async function waitForMetro(appUrl: string): Promise<void> {
  while (!(await fetch(`${appUrl}/status`).catch(() => null))?.ok) await sleep(METRO_POLL_INTERVAL_MS);
}

function printInstructions(appUrl: string, host: string): void {
  const phoneHint =
    host === LOOPBACK_HOST ? 'restart with "npm run dev -- --lan"' : `exp://${host}:${METRO_PORT}`;
  const logins = Object.values(DEMO_LOGINS).map(
    ({ email, description }) => `  ${email.padEnd(20)} ${description}`,
  );
  console.log(
    [
      `\nReady. Open ${appUrl} in a phone-sized browser window.`,
      `On a phone: ${phoneHint}`,
      `Demo logins (password "${DEMO_PASSWORD}"):`,
      ...logins,
      `Function logs: ${getEmulatorLogPath(SUITE)}`,
      'Ctrl-C saves the data and stops everything.\n',
    ].join('\n'),
  );
}

runScript(async () => {
  const { values: options } = parseArgs({
    options: { lan: { type: 'boolean' }, reset: { type: 'boolean' } },
  });
  const host = options.lan ? findLanAddress() : LOOPBACK_HOST;
  const listenHost = options.lan ? '0.0.0.0' : LOOPBACK_HOST;
  assertEmulatorToolsInstalled();
  await assertPortsFree(listenHost, { metro: METRO_PORT, ...SUITE.ports });

  // Stored image URLs contain the host, so each host has its own data.
  const dataDirectory = path.join(EMULATOR_DATA_DIRECTORY, SUITE.name, host);
  const seededMarkerPath = path.join(dataDirectory, 'seeded');
  const exportDirectory = path.join(dataDirectory, 'export');
  const hasData = !options.reset && existsSync(seededMarkerPath) && hasExport(exportDirectory);
  if (!hasData) rmSync(dataDirectory, { recursive: true, force: true });

  const [emulators] = await Promise.all([
    startEmulators(SUITE, { listenHost, exportDirectory }),
    generateDemoImages(),
  ]);
  if (!hasData) {
    await seedDemoSuite(SUITE, host);
    writeFileSync(seededMarkerPath, '');
  }
  await serveDirectory(DEMO_IMAGE_DIRECTORY, listenHost, SUITE.ports.demoImages);

  const expo = startExpo(host);
  const appUrl = `http://${options.lan ? host : 'localhost'}:${METRO_PORT}`;
  void waitForMetro(appUrl).then(() => printInstructions(appUrl, host));
  return Promise.race([waitForExit(expo), waitForExit(emulators)]);
});
