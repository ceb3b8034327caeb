import { startProcess, waitForExit } from '../../dev/scripts/lib/childProcesses';
import { runScript } from '../../dev/scripts/lib/runScript';
import { startBrowserStack } from '../browser/startBrowserStack';

const TEST_TIMEOUT_MS = 180_000;

runScript(async () => {
  await startBrowserStack();
  const jestOptions = ['--selectProjects=e2e', '--runInBand', `--testTimeout=${TEST_TIMEOUT_MS}`];
  return waitForExit(startProcess('jest', [...jestOptions, ...process.argv.slice(2)]));
});
