import { createMemoryServer } from '../../../tests/support/sync/memoryServer';
import { createScheduleRandom } from '../../../tests/support/sync/random';
import { runSchedule } from '../../../tests/support/sync/runSchedule';
import { assertNothingPrivateIsPublic } from '../../../tests/support/sync/syncInvariants';

const SCHEDULE_COUNT = Number(process.env.SYNC_SCHEDULE_COUNT ?? 40);
const STEP_COUNT = 100;

const seeds = Array.from({ length: SCHEDULE_COUNT }, (_, index) => index + 1);

beforeEach(() => jest.useFakeTimers({ now: Date.UTC(2026, 0, 1) }));
afterEach(() => jest.useRealTimers());

it.each(seeds)('sync holds under faults in schedule %i', async (seed) => {
  const random = createScheduleRandom(`schedule ${seed}`);
  const server = createMemoryServer({ getTriggerDelayMs: () => random.pickItem([50, 2000, 40_000]) });

  const history = await runSchedule(server, random, STEP_COUNT);

  assertNothingPrivateIsPublic(server.visitHistory, history);
});
