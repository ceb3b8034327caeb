type ShutdownTask = () => unknown;

const SIGNAL_EXIT_CODE = 130;

const shutdownTasks: ShutdownTask[] = [];
let isShuttingDown = false;

/** Tasks run in reverse order of registration. */
export function registerShutdownTask(task: ShutdownTask): void {
  shutdownTasks.push(task);
}

async function shutDown(exitCode: number, errorMessage?: string): Promise<void> {
  // One Ctrl-C arrives up to three times: from the terminal, from npm and from tsx.
  if (isShuttingDown) return;
  isShuttingDown = true;
  if (errorMessage) console.error(errorMessage);
  for (const task of shutdownTasks.reverse()) await task();
  process.exit(exitCode);
}

/** Runs `main`, then the shutdown tasks, and exits with the code that `main` resolves to. */
export function runScript(main: () => Promise<number>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => shutDown(SIGNAL_EXIT_CODE));
  main().then(shutDown, (error: unknown) =>
    shutDown(1, error instanceof Error ? error.message : String(error)),
  );
}
