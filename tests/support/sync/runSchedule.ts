import type { ScheduleRandom } from './random';
import {
  createNoFaults,
  createSimulatedPhone,
  type RequestFault,
  type SimulatedPhone,
} from './simulatedPhone';
import {
  assertNothingPrivateIsPublic,
  assertPrivacyReachedServer,
  assertSettledState,
} from './syncInvariants';
import type { SyncServer } from './SyncServer';
import { createUserActions } from './userActions';
import type { UserHistory } from './userHistory';

/** Resolving one refusal can reveal the next, and the other phone then has to download the result. */
const SETTLING_ROUND_COUNT = 4;

const NETWORK_CONDITIONS: readonly [RequestFault, ...RequestFault[]][] = [
  ['none'],
  ['offline'],
  ['lost'],
  ['none', 'responseLost'],
  ['none', 'none', 'late'],
  ['none', 'none', 'none', 'none', 'offline', 'lost', 'late', 'responseLost'],
];

function changeFaults(phone: SimulatedPhone, random: ScheduleRandom) {
  const requestFaults = random.findItem(NETWORK_CONDITIONS) ?? ['none'];
  const uploadFault = random.pickItem(['none', 'none', 'fail', 'refuse'] as const);
  phone.faults.getRequestFault = () => random.pickItem(requestFaults);
  phone.faults.getUploadFault = () =>
    random.isChosen(uploadFault === 'fail' ? 0.6 : 0.2) ? uploadFault : 'none';
  phone.faults.lateDeliveryDelayMs = random.pickItem([100, 20_000, 120_000]);
  setStorageFull(phone, random.isChosen(0.1));
}

function setStorageFull({ keyValueStore, fileStore }: SimulatedPhone, isFull: boolean) {
  keyValueStore.faults.failsWrites = isFull;
  fileStore.faults.failsWrites = isFull;
}

function clearFaults(phone: SimulatedPhone) {
  Object.assign(phone.faults, createNoFaults());
  setStorageFull(phone, false);
  if (phone.isKilled()) phone.restart();
}

async function syncPhones(server: SyncServer, phones: readonly SimulatedPhone[]) {
  const syncs = Promise.all(phones.map((phone) => phone.journal.syncNow()));
  await server.waitUntil(async () => void (await syncs));
}

/**
 * Runs `stepCount` random actions and faults on two phones of one account, then ends the faults, lets both sync
 * and checks the outcome. Resolves to what the user did.
 */
export async function runSchedule(
  server: SyncServer,
  random: ScheduleRandom,
  stepCount: number,
): Promise<UserHistory> {
  const history: UserHistory = { visits: new Map(), documents: [], unknownVisitCount: 0 };
  const createUser = () => {
    const phone = createSimulatedPhone(server);
    phone.faults.getLatencyMs = () => random.getInteger(10, 300);
    return { phone, actions: createUserActions(phone, server, random, history) };
  };
  const users = [createUser(), createUser()] as const;
  const phones = users.map(({ phone }) => phone);

  for (let stepIndex = 0; stepIndex < stepCount; stepIndex += 1) {
    const { phone, actions } = random.pickItem(users);
    if (phone.isKilled()) phone.restart();
    const weightedSteps: [weight: number, step: () => unknown][] = [
      [stepIndex < 3 ? 100 : 2, actions.saveVisit],
      [0.4, actions.saveBulk],
      [10, actions.editVisit],
      [1, actions.openForm],
      [2, actions.deleteVisit],
      [2, actions.resolveRefusals],
      [2, actions.putDocument],
      [1.5, actions.removeDocument],
      [8, () => void phone.journal.syncNow()],
      [4, () => changeFaults(phone, random)],
      [2, () => clearFaults(phone)],
      [1.5, () => (phone.faults.remainingCallCount = random.getInteger(0, 12))],
      [1, () => server.setPremium(random.isChosen(0.4))],
    ];
    await random.pickWeighted(weightedSteps)();
    await server.advanceTime(random.pickItem([0, 100, 500, 3000, 20_000]));
  }

  phones.forEach(clearFaults);
  for (const { faults } of phones) faults.getUploadFault = () => 'refuse';
  await syncPhones(server, phones);
  assertNothingPrivateIsPublic(await server.readVisits(), history);

  await server.setPremium(true);
  for (const phone of phones) {
    await syncPhones(server, [phone]);
    assertPrivacyReachedServer(await server.readVisits(), phone);
  }

  phones.forEach(clearFaults);
  for (let roundIndex = 0; roundIndex < SETTLING_ROUND_COUNT; roundIndex += 1) {
    for (const { phone, actions } of users) {
      await syncPhones(server, [phone]);
      await actions.resolveRefusals();
    }
  }
  await server.waitUntil(async () => {
    await syncPhones(server, phones);
    await assertSettledState(server, phones, history);
  });
  await Promise.all(phones.map((phone) => phone.journal.dispose()));
  return history;
}
