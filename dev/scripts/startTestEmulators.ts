import { EMULATOR_SUITES } from '../emulators/emulatorSuites';
import { waitForExit } from './lib/childProcesses';
import { getEmulatorLogPath, startEmulators } from './lib/emulators';
import { runScript } from './lib/runScript';
import { seedEmulators } from './lib/seeding';

runScript(async () => {
  const suite = EMULATOR_SUITES.test;
  const emulators = await startEmulators(suite);
  await seedEmulators(suite);
  console.log(`Ready for "npx jest <path>". Function logs: ${getEmulatorLogPath(suite)}. Ctrl-C stops.`);
  return waitForExit(emulators);
});
