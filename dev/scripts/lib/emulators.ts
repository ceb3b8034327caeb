import type { ChildProcess } from 'node:child_process';
import { existsSync, mkdirSync, openSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { context } from 'esbuild';

import releaseConfig from '../../../firebase.json';
import { getBundleOptions } from '../../../functions/bundleOptions';
import { type EmulatorSuite, LOOPBACK_HOST } from '../../emulators/emulatorSuites';
import { startProcess } from './childProcesses';
import { DEV_DIRECTORY, EMULATOR_DATA_DIRECTORY, ROOT_DIRECTORY } from './paths';
import { assertEmulatorToolsInstalled, assertPortsFree } from './prerequisites';
import { registerShutdownTask } from './runScript';

const LOG_POLL_INTERVAL_MS = 250;

interface EmulatorOptions {
  listenHost?: string;
  /** Imported at start when it holds an export, and written at shutdown. */
  exportDirectory?: string;
}

export function getEmulatorLogPath(suite: EmulatorSuite): string {
  return path.join(EMULATOR_DATA_DIRECTORY, suite.name, 'emulators.log');
}

async function watchDevFunctions(): Promise<void> {
  const bundler = await context(getBundleOptions(path.join(DEV_DIRECTORY, 'functions'), 'index.ts'));
  registerShutdownTask(() => bundler.dispose());
  await bundler.rebuild();
  await bundler.watch();
}

/** The CLI refuses rules and sources outside the directory of its config, so the file goes in the root. */
function writeFirebaseConfig({ name, ports }: EmulatorSuite, host: string): string {
  const configPath = path.join(ROOT_DIRECTORY, `firebase.${name}.generated.json`);
  const config = {
    firestore: releaseConfig.firestore,
    functions: { source: 'dev/functions', runtime: releaseConfig.functions.runtime },
    emulators: {
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebsocket },
      functions: { host, port: ports.functions },
      hub: { host: LOOPBACK_HOST, port: ports.hub },
      logging: { host: LOOPBACK_HOST, port: ports.logging },
      eventarc: { host: LOOPBACK_HOST, port: ports.eventarc },
      tasks: { host: LOOPBACK_HOST, port: ports.tasks },
      ui: { enabled: false },
      // Rules and function tests use their own project ids, in which no trigger fires.
      singleProjectMode: false,
    },
  };
  writeFileSync(configPath, JSON.stringify(config, null, 2));
  return configPath;
}

async function waitUntilReady(cli: ChildProcess, logPath: string): Promise<void> {
  for (;;) {
    const log = readFileSync(logPath, 'utf8');
    if (log.includes('Failed to load function definition')) {
      throw new Error(`The functions did not load. See ${logPath}`);
    }
    if (log.includes('All emulators ready')) return;
    if (cli.exitCode !== null) {
      const cause = /^Error: (.*)/m.exec(log)?.[1] ?? `exit code ${cli.exitCode}`;
      throw new Error(`The emulators did not start (${cause}). See ${logPath}`);
    }
    await sleep(LOG_POLL_INTERVAL_MS);
  }
}

export function hasExport(exportDirectory: string): boolean {
  return existsSync(path.join(exportDirectory, 'firebase-export-metadata.json'));
}

function getExportArguments(exportDirectory: string): string[] {
  return [
    '--export-on-exit',
    exportDirectory,
    ...(hasExport(exportDirectory) ? ['--import', exportDirectory] : []),
  ];
}

/** Starts Auth, Firestore and Functions, and rebuilds the functions when their source changes. */
export async function startEmulators(
  suite: EmulatorSuite,
  { listenHost = LOOPBACK_HOST, exportDirectory }: EmulatorOptions = {},
): Promise<ChildProcess> {
  assertEmulatorToolsInstalled();
  await assertPortsFree(listenHost, suite.ports);
  console.log(`Starting the ${suite.name} emulators...`);
  await watchDevFunctions();

  const logPath = getEmulatorLogPath(suite);
  mkdirSync(path.dirname(logPath), { recursive: true });
  if (exportDirectory) mkdirSync(exportDirectory, { recursive: true });
  const logFile = openSync(logPath, 'w');
  const cli = startProcess(
    'firebase',
    [
      'emulators:start',
      ...['--only', 'auth,firestore,functions'],
      ...['--project', suite.projectId],
      ...['--config', writeFirebaseConfig(suite, listenHost)],
      ...(exportDirectory ? getExportArguments(exportDirectory) : []),
    ],
    {
      cwd: path.dirname(logPath),
      stdio: ['ignore', logFile, logFile],
      // The CLI skips its export on a second SIGINT, so it must not also receive the terminal's.
      detached: true,
      env: {
        METADATA_SERVER_DETECTION: 'none',
        FORCE_COLOR: '0',
        FUNCTIONS_DISCOVERY_TIMEOUT: '60',
      },
    },
  );
  await waitUntilReady(cli, logPath);
  return cli;
}
