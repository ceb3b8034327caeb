import { EMULATOR_SUITES } from '../emulators/emulatorSuites';
import { startProcess, waitForExit } from './lib/childProcesses';
import { startEmulators } from './lib/emulators';
import { runScript } from './lib/runScript';
import { seedEmulators } from './lib/seeding';

/** The emulator runs one trigger at a time, so the bulk tests run alone: their backlog would time the others out. */
const PROJECT_GROUPS = [['unit', 'server', 'config', 'ios', 'android'], ['bulk']];

runScript(async () => {
  await startEmulators(EMULATOR_SUITES.test);
  await seedEmulators(EMULATOR_SUITES.test);

  for (const projects of PROJECT_GROUPS) {
    const args = [
      '--selectProjects',
      ...projects,
      '--maxWorkers=2',
      '--passWithNoTests',
      ...process.argv.slice(2),
    ];
    const exitCode = await waitForExit(startProcess('jest', args));
    if (exitCode !== 0) return exitCode;
  }
  return 0;
});
