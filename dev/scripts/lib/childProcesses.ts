import { type ChildProcess, spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';

import { ROOT_DIRECTORY } from './paths';
import { registerShutdownTask } from './runScript';

function hasExited(child: ChildProcess): boolean {
  return child.exitCode !== null || child.signalCode !== null;
}

export async function waitForExit(child: ChildProcess): Promise<number> {
  if (!hasExited(child)) await once(child, 'exit');
  return child.exitCode ?? 1;
}

type ProcessOptions = Omit<SpawnOptions, 'env'> & { env?: Record<string, string> };

/** Starts a process that is interrupted and awaited at shutdown. `options.env` adds to the environment. */
export function startProcess(
  command: string,
  args: readonly string[],
  options: ProcessOptions = {},
): ChildProcess {
  const child = spawn(command, args, {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
    ...options,
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', ...options.env },
  });
  registerShutdownTask(async () => {
    child.kill('SIGINT');
    await waitForExit(child);
  });
  return child;
}

export async function runProcess(
  command: string,
  args: readonly string[],
  options?: ProcessOptions,
): Promise<void> {
  const exitCode = await waitForExit(startProcess(command, args, options));
  if (exitCode !== 0) throw new Error(`"${command} ${args.join(' ')}" exited with code ${exitCode}.`);
}
