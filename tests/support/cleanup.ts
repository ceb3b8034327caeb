type Cleanup = () => unknown;
type CleanupScope = 'test' | 'file';

const cleanups: Record<CleanupScope, Cleanup[]> = { test: [], file: [] };

/** Runs `cleanup` when the current test or test file ends. Cleanups run in reverse order of registration. */
export function registerCleanup(cleanup: Cleanup, scope: CleanupScope = 'test'): void {
  cleanups[scope].push(cleanup);
}

export async function runCleanups(scope: CleanupScope): Promise<void> {
  for (const cleanup of cleanups[scope].splice(0).reverse()) await cleanup();
}
