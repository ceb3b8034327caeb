/** Runs a script, and reports a failure as one message and exit code 1 instead of a stack trace. */
export async function runCommand(command: () => void | Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    // A Firestore call that is still retrying would keep the process alive.
    process.exit(1);
  }
}
