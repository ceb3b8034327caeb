import { EMULATOR_SUITES } from '../emulators/emulatorSuites';
import { startProcess, waitForExit } from './lib/childProcesses';
import { startEmulators } from './lib/emulators';
import { runScript } from './lib/runScript';
import { seedEmulators } from './lib/seeding';

runScript(async () => {
  await startEmulators(EMULATOR_SUITES.test);
  await seedEmulators(EMULATOR_SUITES.test);
  return waitForExit(startProcess('jest', process.argv.slice(2)));
});
