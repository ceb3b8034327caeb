import { randomUUID } from 'node:crypto';

import { toCalendarDate } from '@meguricho/domain/dates/calendarDate';
import type { VisitContent } from '@meguricho/domain/visits/visit';

import { buildImage, buildVisitContent } from '../builders';
import { createMemoryServer } from './memoryServer';
import { createSimulatedPhone, type SimulatedPhone } from './simulatedPhone';

/** Runs every pending request, retry and trigger to its end. */
export async function settle(): Promise<void> {
  await jest.runAllTimersAsync();
}

/** Syncs the phones one after another. */
export async function syncPhones(...phones: SimulatedPhone[]): Promise<void> {
  for (const phone of phones) {
    void phone.journal.syncNow();
    await settle();
  }
}

export function getOutbox(phone: SimulatedPhone) {
  return phone.journal.store.getState().outbox;
}

export function createPhotos(phone: SimulatedPhone, count: number) {
  return Array.from({ length: count }, () => phone.addImageFiles(buildImage()));
}

/** Two phones of one Premium account on the in-memory server, after their first sync. It needs fake timers. */
export async function createJournalFixture() {
  const server = createMemoryServer();
  const phone = createSimulatedPhone(server);
  const otherPhone = createSimulatedPhone(server);
  await settle();

  /** Saves `count` visits on `phone`, one a day, without syncing, and returns the first one's id. */
  async function saveVisits(count: number, overrides: Partial<VisitContent> = {}): Promise<string> {
    const firstId = randomUUID();
    await phone.journal.saveVisits(
      Array.from({ length: count }, (_, index) => {
        const visitDate = toCalendarDate(new Date(2024, 4, 3 - index));
        const content = buildVisitContent(server.spots[0], { visitDate, ...overrides });
        return { id: index === 0 ? firstId : randomUUID(), content };
      }),
    );
    return firstId;
  }

  const saveVisit = (overrides?: Partial<VisitContent>) => saveVisits(1, overrides);

  /** Saves a visit and brings it to both phones. */
  async function saveSyncedVisit(overrides?: Partial<VisitContent>): Promise<string> {
    const visitId = await saveVisit(overrides);
    await syncPhones(phone, otherPhone);
    return visitId;
  }

  return { server, phone, otherPhone, saveVisit, saveVisits, saveSyncedVisit };
}

/** Lets `successCount` requests through, gives the next one `fault`, and is offline afterwards. */
export function failRequestAfter(
  phone: SimulatedPhone,
  successCount: number,
  fault: 'late' | 'responseLost',
): void {
  const faults = [...Array.from({ length: successCount }, () => 'none' as const), fault];
  phone.faults.getRequestFault = () => faults.shift() ?? 'offline';
}
