import { randomUUID } from 'node:crypto';

import { PREMIUM_PHOTO_LIMIT } from '@meguricho/domain/users/entitlement';
import type { OwnedCollection } from '@meguricho/domain/visits/ownedDocuments';
import { getVisitSpotFields } from '@meguricho/domain/visits/spotFields';
import { MAX_GOSHUIN_COUNT, type Visit, type VisitContent } from '@meguricho/domain/visits/visit';

import { getDocumentKey, isSaveEntry, type SaveEntry } from '../../../src/services/journal/outboxEntries';
import { buildGoshuin, buildImage, buildVisitContent } from '../builders';
import type { ScheduleRandom } from './random';
import type { SimulatedPhone } from './simulatedPhone';
import type { SyncServer } from './SyncServer';
import { getVisitHistory, type UserHistory } from './userHistory';

/** Returns what a user can do on `phone`. Each action records itself in `history`. */
export function createUserActions(
  phone: SimulatedPhone,
  server: SyncServer,
  random: ScheduleRandom,
  history: UserHistory,
) {
  let formVisit: Visit | undefined;

  /** Resolves to whether the journal acknowledged the command. */
  function runCommand(command: Promise<void>): Promise<boolean> {
    const acknowledgement = command.then(
      () => true,
      () => false,
    );
    return Promise.race([acknowledgement, phone.whenKilled.then(() => false)]);
  }

  const createPhotos = (count: number) =>
    Array.from({ length: count }, () => phone.addImageFiles(buildImage()));
  const createGoshuin = (count: number) =>
    Array.from({ length: count }, () => phone.addImageFiles(buildGoshuin()));
  const keepSome = <Item>(items: Item[]) => items.filter(() => random.isChosen(0.6));

  /** Prefers the latest visits, so that both phones change the same ones while requests are still in flight. */
  function findVisit() {
    const visits = phone.journal.getVisits();
    const latestIds = [...history.visits.keys()].slice(-2);
    const latestVisit = random.findItem(visits.filter(({ id }) => latestIds.includes(id)));
    return latestVisit && random.isChosen(0.7) ? latestVisit : random.findItem(visits);
  }

  async function saveContents(contents: VisitContent[]) {
    const visits = contents.map((content) => ({ id: randomUUID(), content }));
    const isCertain = await runCommand(phone.journal.saveVisits(visits));
    for (const { id, content } of visits) {
      getVisitHistory(history, id).writes.push({ phone, isCertain, before: null, after: content });
    }
    const isDoubleTap = random.isChosen(0.2);
    if (isDoubleTap) await runCommand(phone.journal.saveVisits(visits));
  }

  function buildContent(overrides: Partial<VisitContent> = {}): VisitContent {
    const fields = { note: randomUUID(), isPrivate: random.isChosen(0.3), ...overrides };
    return buildVisitContent(random.pickItem(server.spots), fields);
  }

  async function writeEdit(visit: Visit, changes: Partial<VisitContent>) {
    const after = { ...visit, ...changes, note: randomUUID() };
    const isCertain = await runCommand(phone.journal.editVisit(visit.id, after, visit));
    getVisitHistory(history, visit.id).writes.push({ phone, isCertain, before: visit, after });
  }

  function buildChanges({ isPrivate, photos, goshuin }: Visit): Partial<VisitContent> {
    return random.pickItem<() => Partial<VisitContent>>([
      () => ({ isPrivate: !isPrivate }),
      () => ({ visitDate: `2023-01-${random.getInteger(10, 28)}` }),
      () => getVisitSpotFields(random.pickItem(server.spots)),
      () => ({ photos: [...photos, ...createPhotos(2)].slice(0, PREMIUM_PHOTO_LIMIT) }),
      () => ({ isPrivate: true, photos: [...photos, ...createPhotos(1)].slice(0, PREMIUM_PHOTO_LIMIT) }),
      () => ({ photos: keepSome(photos).reverse() }),
      () => ({
        goshuin: [...keepSome(goshuin), ...createGoshuin(random.pickItem([1, 1, 6]))].slice(
          0,
          MAX_GOSHUIN_COUNT,
        ),
      }),
      () => ({ goshuin: goshuin.map((item) => ({ ...item, type: 'preprinted' })) }),
    ])();
  }

  async function discardEntry({ visitId, edits }: SaveEntry) {
    const { writes, deletes } = getVisitHistory(history, visitId);
    const unsentWrites = writes.filter(({ after }) => edits.some(({ fields }) => fields.note === after.note));
    for (const write of unsentWrites) write.isCertain = false;
    const isCertain = await runCommand(phone.journal.discardEntry(visitId));
    if (!isCertain || phone.journal.isVisitDeleted(visitId)) deletes.push({ isCertain });
  }

  async function restoreVisit({ visitId }: SaveEntry) {
    const isCertain = await runCommand(phone.journal.restoreVisit(visitId));
    const restoredVisit = phone.journal
      .getVisits()
      .find(({ id, syncState }) => syncState === 'pending' && !history.visits.has(id));
    if (isCertain && restoredVisit && history.unknownVisitCount === 0) {
      getVisitHistory(history, restoredVisit.id).writes.push({
        phone,
        isCertain,
        before: null,
        after: restoredVisit,
      });
    } else {
      history.unknownVisitCount += 1;
    }
  }

  async function resolveRefusal(entry: SaveEntry) {
    const visit = phone.journal.getVisits().find(({ id }) => id === entry.visitId);
    if (random.isChosen(0.25)) return discardEntry(entry);
    if (entry.refusal?.reason === 'deletedElsewhere') return restoreVisit(entry);
    if (!visit || entry.refusal?.reason === 'imageRefused')
      return runCommand(phone.journal.retryEntry(entry.visitId));
    if (entry.refusal?.reason === 'privateNeedsPremium') return writeEdit(visit, { isPrivate: false });
    return writeEdit(visit, { photos: visit.photos.slice(0, 2), goshuin: visit.goshuin.slice(0, 2) });
  }

  async function recordDocumentCommand(
    collection: OwnedCollection,
    id: string,
    isDelete: boolean,
    command: Promise<void>,
  ) {
    history.documents.push({
      key: getDocumentKey(collection, id),
      isDelete,
      isCertain: await runCommand(command),
    });
  }

  return {
    saveVisit: () =>
      saveContents([
        buildContent({
          photos: createPhotos(random.pickItem([0, 1, 2, 5])),
          goshuin: createGoshuin(random.getInteger(0, 1)),
        }),
      ]),
    saveBulk: () => saveContents(Array.from({ length: random.getInteger(3, 12) }, () => buildContent())),
    openForm() {
      formVisit = findVisit();
    },
    /** Submits the form opened earlier, if there is one, although the visit may have changed since. */
    async editVisit() {
      const visit = formVisit ?? findVisit();
      formVisit = undefined;
      if (visit) await writeEdit(visit, buildChanges(visit));
    },
    async deleteVisit() {
      const visit = findVisit();
      if (!visit) return;
      const isCertain = await runCommand(phone.journal.deleteVisit(visit.id));
      getVisitHistory(history, visit.id).deletes.push({ isCertain });
    },
    async resolveRefusals() {
      const entries = phone.journal.store.getState().outbox.filter(isSaveEntry);
      for (const entry of entries) if (entry.refusal) await resolveRefusal(entry);
    },
    putDocument() {
      const { putDocument, store } = phone.journal;
      const spotId = random.pickItem(server.spots).id;
      const createdAt = Date.now() + random.getInteger(-60_000, 60_000);
      const bookmark = { id: `${server.uid}_${spotId}`, createdAt, spotId };
      const circuit = {
        id: randomUUID(),
        createdAt,
        routeId: 'route',
        startDate: '2024-01-01',
        direction: 'forward',
      } as const;
      const renamedBook = random.findItem([...store.getState().documents.stampBooks, undefined]);
      const book = { id: randomUUID(), createdAt, ...renamedBook, name: `Book ${createdAt}` };
      return random.pickItem([
        () => recordDocumentCommand('bookmarks', bookmark.id, false, putDocument('bookmarks', bookmark)),
        () =>
          recordDocumentCommand('routeCircuits', circuit.id, false, putDocument('routeCircuits', circuit)),
        () => recordDocumentCommand('stampBooks', book.id, false, putDocument('stampBooks', book)),
      ])();
    },
    async removeDocument() {
      const collection = random.pickItem<OwnedCollection>(['bookmarks', 'stampBooks', 'routeCircuits']);
      const document = random.findItem<{ id: string }>(phone.journal.store.getState().documents[collection]);
      if (!document) return;
      await recordDocumentCommand(
        collection,
        document.id,
        true,
        phone.journal.removeDocument(collection, document.id),
      );
    },
  };
}
