import { randomUUID } from 'node:crypto';

import type { Spot } from '@meguricho/domain/catalog/spot';
import type { VisitContent } from '@meguricho/domain/visits/visit';

import { DEMO_LOGINS } from '../../../dev/demo/demoLogins';
import { getEntryKey, type OutboxEntry } from '../../../src/services/journal/outboxEntries';
import { getUserKey } from '../../../src/services/storage/storedValues';
import type { OpenedApp } from '../../browser/openApp';
import { buildSpot, buildVisit, buildVisitContent } from '../../support/builders';
import { getSpot } from '../../support/catalogSpots';
import { createTestUser } from '../../support/testUsers';
import { reopenWithoutJournal } from '../reopenWithoutJournal';
import type { Scene } from '../Scene';

function buildCreateEntry(uid: string, spot: Spot, overrides: Partial<VisitContent> = {}): OutboxEntry {
  const visit = { ...buildVisit({ ...buildVisitContent(spot, overrides), userId: uid }), editIds: [] };
  return {
    kind: 'create',
    visitId: visit.id,
    visit,
    edits: [],
    uploads: {},
    queuedAt: Date.now(),
    refusal: null,
  };
}

function buildPendingEntries(uid: string): OutboxEntry[] {
  const document = { id: randomUUID(), name: '四国納経帳', createdAt: Date.now() };
  const record = { collection: 'stampBooks', document, isDeleted: false } as const;
  return [
    buildCreateEntry(uid, getSpot('kagawa-zentsu-ji'), {
      note: 'The passage under the main hall is completely dark.',
    }),
    buildCreateEntry(uid, getSpot('hyogo-himeji-castle')),
    { kind: 'document', record, queuedAt: Date.now(), refusal: null },
  ];
}

function buildRefusedEntries(uid: string): OutboxEntry[] {
  return [
    buildCreateEntry(uid, getSpot('kyoto-fushimi-inari-taisha'), { isPrivate: true }),
    buildCreateEntry(uid, buildSpot()),
  ];
}

interface OutboxSceneOptions {
  isOffline: boolean;
  screenName: 'SyncStatus' | 'VisitDetail' | 'JournalSearch';
}

/** Restarts the app of a user whose Premium has lapsed, with entries already in the outbox. */
function createOutboxScene(name: string, { isOffline, screenName }: OutboxSceneOptions): Scene {
  async function run(app: OpenedApp) {
    const uid = await app.page.evaluate(() => globalThis.devEnvironment.services.auth.currentUser!.uid);
    const entries = (isOffline ? buildPendingEntries : buildRefusedEntries)(uid);
    const storedValues = entries.map((entry): [string, string] => {
      const table = entry.kind === 'document' ? 'documents' : 'visits';
      return [getUserKey(uid, `outbox/${table}/${getEntryKey(entry)}`), JSON.stringify(entry)];
    });
    await app.page.evaluate(
      (values) => globalThis.devEnvironment.services.keyValueStore.multiSet(values),
      storedValues,
    );
    if (isOffline) await app.failFirestore();
    await app.page.reload();
    await app.waitFor(app.t(isOffline ? 'sync.syncNow' : 'sync.review'));
    await app.setOffline(isOffline);
    await app.navigate(
      screenName,
      screenName === 'VisitDetail' ? { visitId: getEntryKey(entries[0]!) } : undefined,
    );
  }

  return { name, user: () => createTestUser({ plan: 'lapsed' }), run };
}

export const scenes: Scene[] = [
  { name: 'synced', user: 'premium', run: (app) => app.navigate('SyncStatus') },
  {
    name: 'offline',
    user: 'premium',
    run: (app) => app.setOffline(true).then(() => app.navigate('SyncStatus')),
  },
  {
    name: 'loading',
    user: 'free',
    showsLoading: true,
    run: (app) => reopenWithoutJournal(app, 'hang').then(() => app.navigate('SyncStatus')),
  },
  {
    name: 'error',
    user: 'free',
    run: (app) => reopenWithoutJournal(app, 'fail').then(() => app.navigate('SyncStatus')),
  },
  createOutboxScene('pending', { isOffline: true, screenName: 'SyncStatus' }),
  createOutboxScene('pending-visit', { isOffline: true, screenName: 'VisitDetail' }),
  createOutboxScene('pending-list', { isOffline: true, screenName: 'JournalSearch' }),
  createOutboxScene('refused', { isOffline: false, screenName: 'SyncStatus' }),
  createOutboxScene('refused-visit', { isOffline: false, screenName: 'VisitDetail' }),
  {
    name: 'unreadable',
    user: 'empty',
    async run(app) {
      await app.page.evaluate(
        (key) => globalThis.devEnvironment.services.keyValueStore.setItem(key, '{"kind":'),
        getUserKey(DEMO_LOGINS.empty.uid, `outbox/visits/${randomUUID()}`),
      );
      await app.page.reload();
      await app.press(app.t('sync.review'));
    },
  },
];
