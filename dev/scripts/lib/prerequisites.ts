import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';

import which from 'which';

export function assertEmulatorToolsInstalled(): void {
  if (which.sync('firebase', { nothrow: true }) === null) {
    throw new Error('The Firebase CLI is not on PATH. Install it with "npm install -g firebase-tools@14".');
  }
  // macOS has a `java` command that only reports a missing runtime, so being on PATH proves nothing.
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new Error('Java is not installed. The Firestore emulator needs Java 17 or later on PATH.');
  }
}

export async function assertPortsFree(host: string, portsByName: Record<string, number>): Promise<void> {
  for (const [name, port] of Object.entries(portsByName)) {
    const server = createServer().listen(port, host);
    try {
      await once(server, 'listening');
    } catch {
      throw new Error(`Port ${port} (${name}) is in use. Stop the process that listens on it and try again.`);
    }
    await once(server.close(), 'close');
  }
}
