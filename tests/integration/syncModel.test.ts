import { createEmulatorServer } from '../support/sync/emulatorServer';
import { createScheduleRandom } from '../support/sync/random';
import { runSchedule } from '../support/sync/runSchedule';

const STEP_COUNT = 40;
const SCHEDULE_TIMEOUT_MS = 180_000;

it.each([1, 2, 3])(
  'sync holds under faults against the real rules and triggers in schedule %i',
  async (seed) => {
    await runSchedule(await createEmulatorServer(), createScheduleRandom(`schedule ${seed}`), STEP_COUNT);
  },
  SCHEDULE_TIMEOUT_MS,
);
