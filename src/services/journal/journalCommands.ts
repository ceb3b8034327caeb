import type { OwnedCollection, OwnedDocument } from '@meguricho/domain/visits/ownedDocuments';
import { visitContentSchema, type VisitContent, type VisitImage } from '@meguricho/domain/visits/visit';
import { createVisitEdit, visitEditSchema, type VisitEdit } from '@meguricho/domain/visits/visitEdit';

import { duplicateImage } from './imageFiles';
import type { JournalEnvironment } from './JournalEnvironment';
import { getDocumentRecord, getJournalVisit, isVisitDeleted } from './journalState';
import {
  createDeleteEntry,
  documentRecordSchema,
  getDocumentKey,
  isSaveEntry,
  type DocumentRecord,
  type SaveEntry,
  type SyncedVisit,
} from './outboxEntries';
import { applyEntry } from './pendingVisits';

export interface NewVisit {
  id: string;
  content: VisitContent;
}

/** Each command resolves once it is stored on the device, and rejects when the storage fails. */
export interface JournalCommands {
  /** The images' files must be at `getImagePath`. An id that was saved before is ignored. */
  saveVisits: (visits: readonly NewVisit[]) => Promise<void>;
  /** `original` is the content that the user started from; it defaults to the visit as it is now. */
  editVisit: (visitId: string, changes: Partial<VisitContent>, original?: VisitContent) => Promise<void>;
  deleteVisit: (visitId: string) => Promise<void>;
  putDocument: <Collection extends OwnedCollection>(
    collection: Collection,
    document: OwnedDocument<Collection>,
  ) => Promise<void>;
  removeDocument: (collection: OwnedCollection, id: string) => Promise<void>;
  /** Sends a refused visit again, also one that `syncNow` leaves to the user. */
  retryEntry: (entryKey: string) => Promise<void>;
  /** Drops an entry's unsent changes. A visit that never reached the server is deleted. */
  discardEntry: (entryKey: string) => Promise<void>;
  discardUnreadableEntry: (id: string) => Promise<void>;
  /** Saves an edit of a visit that was deleted on another phone as a new visit. */
  restoreVisit: (visitId: string) => Promise<void>;
}

function createSaveEntry(kind: SaveEntry['kind'], visit: SyncedVisit, queuedAt: number): SaveEntry {
  return { kind, visitId: visit.id, visit, edits: [], uploads: {}, queuedAt, refusal: null };
}

export function createJournalCommands(
  environment: JournalEnvironment,
  onQueued: () => void,
): JournalCommands {
  const { uid, createUuid, database } = environment;
  const { tables } = database;
  const { visits, visitOutbox, documentOutbox, deletedVisitIds } = tables;

  /** Content is parsed before it is stored: an entry that fails its schema would be lost at the next launch. */
  function buildCreateEntry({ id, content }: NewVisit, createdAt: number): SaveEntry {
    const metadata = { id, userId: uid, likeCount: 0, createdAt, updatedAt: createdAt, editIds: [] };
    return createSaveEntry('create', { ...visitContentSchema.parse(content), ...metadata }, createdAt);
  }

  function saveVisits(newVisits: readonly NewVisit[]) {
    const isKnown = (id: string) => [visits, visitOutbox, deletedVisitIds].some(({ rows }) => rows.has(id));
    const now = Date.now();
    return visitOutbox.put(
      newVisits.filter(({ id }) => !isKnown(id)).map((visit, index) => buildCreateEntry(visit, now + index)),
    );
  }

  function getSaveEntry(visitId: string): SaveEntry | undefined {
    const entry = visitOutbox.rows.get(visitId);
    if (entry) return isSaveEntry(entry) ? entry : undefined;
    const cachedVisit = visits.rows.get(visitId);
    return cachedVisit && createSaveEntry('edit', cachedVisit, Date.now());
  }

  async function editVisit(visitId: string, changes: Partial<VisitContent>, original?: VisitContent) {
    const visit = getJournalVisit(tables, visitId);
    const entry = getSaveEntry(visitId);
    if (!visit || !entry) throw new Error(`Cannot edit visit ${visitId}: it does not exist`);

    const before = original ?? visit;
    const edit = createVisitEdit(createUuid(), before, { ...before, ...changes });
    if (!edit) return;
    await visitOutbox.put([
      { ...entry, edits: [...entry.edits, visitEditSchema.parse(edit)], refusal: null },
    ]);
  }

  function deleteVisit(visitId: string) {
    return visitOutbox.put([createDeleteEntry(visitId, visitOutbox.rows.get(visitId)?.uploads)]);
  }

  function queueRecord(record: DocumentRecord) {
    return documentOutbox.put([{ kind: 'document', record, queuedAt: Date.now(), refusal: null }]);
  }

  function putDocument(collection: OwnedCollection, document: OwnedDocument<OwnedCollection>) {
    const current = getDocumentRecord(tables, getDocumentKey(collection, document.id));
    // The later `createdAt` wins a merge, whatever the clock of the phone that wrote the current record said.
    const minCreatedAt = current ? current.document.createdAt + Number(current.isDeleted) : 0;
    const createdAt = Math.max(document.createdAt, minCreatedAt);
    return queueRecord(
      documentRecordSchema.parse({ collection, document: { ...document, createdAt }, isDeleted: false }),
    );
  }

  async function removeDocument(collection: OwnedCollection, id: string) {
    const current = getDocumentRecord(tables, getDocumentKey(collection, id));
    if (current) await queueRecord({ ...current, isDeleted: true });
  }

  async function retryEntry(entryKey: string) {
    const entry = visitOutbox.rows.get(entryKey);
    if (entry) await visitOutbox.put([{ ...entry, refusal: null }]);
  }

  function discardEntry(entryKey: string) {
    const entry = visitOutbox.rows.get(entryKey);
    if (!entry) return documentOutbox.remove([entryKey]);
    if (entry.kind === 'delete') return visitOutbox.remove([entryKey]);
    if (entry.kind === 'create' || isVisitDeleted(tables, entryKey)) return deleteVisit(entryKey);

    // Sending an empty edit invalidates any earlier write still in flight and releases the entry's uploads.
    const emptyEdit: VisitEdit = { id: createUuid(), fields: {} };
    return visitOutbox.put([{ ...entry, edits: [emptyEdit], refusal: null }]);
  }

  async function duplicateImages<Image extends VisitImage>(images: readonly Image[]) {
    const duplicates = await Promise.all(images.map((image) => duplicateImage(environment, image)));
    return duplicates.filter((image) => image !== null);
  }

  async function restoreVisit(visitId: string) {
    const entry = visitOutbox.rows.get(visitId);
    if (!isSaveEntry(entry)) return;

    const visit = applyEntry(entry);
    const photos = await duplicateImages(visit.photos);
    const goshuin = await duplicateImages(visit.goshuin);
    await visitOutbox.put([
      buildCreateEntry({ id: createUuid(), content: { ...visit, photos, goshuin } }, visit.createdAt),
      createDeleteEntry(visitId, entry.uploads),
    ]);
  }

  function createCommand<Parameters extends unknown[]>(write: (...parameters: Parameters) => Promise<void>) {
    return async (...parameters: Parameters) => {
      await database.update(() => write(...parameters));
      onQueued();
    };
  }

  return {
    saveVisits: createCommand(saveVisits),
    editVisit: createCommand(editVisit),
    deleteVisit: createCommand(deleteVisit),
    putDocument: createCommand(putDocument),
    removeDocument: createCommand(removeDocument),
    retryEntry: createCommand(retryEntry),
    discardEntry: createCommand(discardEntry),
    discardUnreadableEntry: createCommand((id: string) => tables.unreadableEntries.remove([id])),
    restoreVisit: createCommand(restoreVisit),
  };
}
