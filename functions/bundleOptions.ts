import path from 'node:path';

import type { BuildOptions } from 'esbuild';

/** Firebase installs only the two external packages, so the domain package and its dependencies are inlined. */
export function getBundleOptions(packageDirectory: string, entryPath: string): BuildOptions {
  return {
    entryPoints: [path.join(packageDirectory, entryPath)],
    outfile: path.join(packageDirectory, 'lib/index.js'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: ['firebase-admin', 'firebase-functions'],
    sourcemap: true,
    logLevel: 'warning',
  };
}
