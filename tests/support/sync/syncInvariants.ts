import assert from 'node:assert/strict';

import { computeProgress } from '@meguricho/domain/progress/progress';
import { visitContentSchema, type Visit, type VisitContent } from '@meguricho/domain/visits/visit';
import { listImages } from '@meguricho/domain/visits/visitImages';

import { getRecordKey } from '../../../src/services/journal/outboxEntries';
import type { SimulatedPhone } from './simulatedPhone';
import type { SyncServer } from './SyncServer';
import type { UserHistory, VisitHistory, VisitWrite } from './userHistory';

function listImageIds(content: VisitContent | null): string[] {
  return content ? listImages(content).map(({ id }) => id) : [];
}

function isAdded({ before, after }: VisitWrite, imageId: string): boolean {
  return listImageIds(after).includes(imageId) && !listImageIds(before).includes(imageId);
}

function isRemoved({ before, after }: VisitWrite, imageId: string): boolean {
  return listImageIds(before).includes(imageId) && !listImageIds(after).includes(imageId);
}

function assertImagesMatchHistory(visit: Visit, { writes }: VisitHistory) {
  const imageIds = listImageIds(visit);
  assert.equal(new Set(imageIds).size, imageIds.length, `Visit ${visit.id} has an image twice`);

  for (const imageId of writes.flatMap(({ after }) => listImageIds(after))) {
    const removals = writes.filter((write) => isRemoved(write, imageId));
    if (removals.some(({ isCertain }) => isCertain)) {
      assert(!imageIds.includes(imageId), `Removed image ${imageId} is back`);
    } else if (removals.length === 0 && writes.some((write) => write.isCertain && isAdded(write, imageId))) {
      assert(imageIds.includes(imageId), `Image ${imageId} is lost`);
    }
  }
}

/** Concurrent edits may land in either order, but an edit is never undone by one that its author had seen. */
function assertFieldsMatchHistory(visit: Visit, { writes }: VisitHistory) {
  const isSuperseded = writes.some(({ isCertain, before }) => isCertain && before?.note === visit.note);
  assert(!isSuperseded, `An acknowledged edit of visit ${visit.id} is lost or was undone`);

  const lastWrite = writes.find(({ after }) => after.note === visit.note);
  // Going private is sent ahead of the rest of its edit, so it can outlast a discard.
  const mayBePrivateByDiscardedEdit =
    visit.isPrivate &&
    writes.some(
      ({ isCertain, before, after }) => !isCertain && before?.isPrivate === false && after.isPrivate,
    );
  for (const field of ['isPrivate', 'spotId', 'visitDate'] as const) {
    if (field === 'isPrivate' && mayBePrivateByDiscardedEdit) continue;
    if (lastWrite && lastWrite.after[field] !== lastWrite.before?.[field]) {
      assert.equal(visit[field], lastWrite.after[field], `Visit ${visit.id} has the wrong ${field}`);
    }
  }
}

function assertVisitsMatchHistory(visits: readonly Visit[], history: UserHistory) {
  for (const [visitId, visitHistory] of history.visits) {
    const { writes, deletes } = visitHistory;
    const visit = visits.find(({ id }) => id === visitId);
    const isSaved = writes.some(({ before, isCertain }) => before === null && isCertain);
    if (deletes.some(({ isCertain }) => isCertain)) assert(!visit, `Deleted visit ${visitId} is back`);
    if (isSaved && deletes.length === 0) assert(visit, `Visit ${visitId} is lost`);
    if (visit) {
      assertImagesMatchHistory(visit, visitHistory);
      assertFieldsMatchHistory(visit, visitHistory);
    }
  }
  const unknownVisits = visits.filter(({ id }) => !history.visits.has(id));
  assert(unknownVisits.length <= history.unknownVisitCount, 'The server has a visit that nobody saved');
}

function assertDocumentsMatchHistory(keys: readonly string[], history: UserHistory) {
  for (const { key, isDelete, isCertain } of history.documents) {
    const isEverDeleted = history.documents.some((command) => command.key === key && command.isDelete);
    if (isCertain && !isEverDeleted) assert(keys.includes(key), `Document ${key} is lost`);
    const canBeCreatedAgain = key.startsWith('bookmarks/');
    if (isCertain && isDelete && !canBeCreatedAgain)
      assert(!keys.includes(key), `Deleted document ${key} is back`);
  }
}

/** `visits` may hold every state that the server ever stored. */
export function assertNothingPrivateIsPublic(visits: readonly Visit[], history: UserHistory): void {
  for (const visit of visits.filter(({ isPrivate }) => !isPrivate)) {
    const writes = history.visits.get(visit.id)?.writes ?? [];
    const isSavedPrivate = writes.some(({ before, after }) => before === null && after.isPrivate);
    const isMadePublic = writes.some(({ before, after }) => before?.isPrivate && !after.isPrivate);
    assert(!isSavedPrivate || isMadePublic, `Private visit ${visit.id} was published`);
  }
}

/** For a phone that has just synced with Premium, whatever became of its uploads. */
export function assertPrivacyReachedServer(visits: readonly Visit[], phone: SimulatedPhone): void {
  for (const { id } of phone.journal.getVisits().filter(({ isPrivate }) => isPrivate)) {
    const isPublic = visits.some((visit) => visit.id === id && !visit.isPrivate);
    assert(!isPublic, `Visit ${id} is private on the phone and public on the server`);
  }
}

function serializeAll(values: readonly object[]): string[] {
  return values.map((value) => JSON.stringify(value)).sort();
}

function serializeVisits(visits: readonly Visit[]): string[] {
  return serializeAll(visits.map((visit) => ({ id: visit.id, ...visitContentSchema.parse(visit) })));
}

/** Throws unless the server and the phones agree with each other and with what the user did. */
export async function assertSettledState(
  server: SyncServer,
  phones: readonly SimulatedPhone[],
  history: UserHistory,
) {
  const visits = await server.readVisits();
  const records = (await server.readDocuments()).filter(({ isDeleted }) => !isDeleted);
  const images = visits.flatMap(listImages);

  for (const phone of phones) {
    const state = phone.journal.store.getState();
    assert.equal(state.outbox.length, 0, `The outbox is stuck: ${JSON.stringify(state.outbox)}`);
    assert.deepEqual(serializeVisits(state.visits), serializeVisits(visits));
    assert.deepEqual(
      serializeAll(Object.values(state.documents).flat()),
      serializeAll(records.map(({ document }) => document)),
    );
    const { visitCount, spotCount } = computeProgress(state.visits);
    assert.deepEqual(await server.readProgress(), { visitCount, spotCount });
    for (const { id } of images)
      assert.equal(phone.listImageFiles(id).join(), 'thumbnail', `Wrong files for image ${id}`);
  }

  assertVisitsMatchHistory(visits, history);
  assertDocumentsMatchHistory(records.map(getRecordKey), history);
  for (const { url = '', thumbnailUrl = '' } of images) {
    await server.readMedia(url);
    await server.readMedia(thumbnailUrl);
  }
}
