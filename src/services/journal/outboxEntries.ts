import { OWNED_DOCUMENT_SCHEMAS } from '@meguricho/domain/visits/ownedDocuments';
import { storedMediaSchema, visitSchema } from '@meguricho/domain/visits/visit';
import { visitEditSchema } from '@meguricho/domain/visits/visitEdit';
import { z } from 'zod';

/** `editIds` holds the last edit of each recent write, which makes the retry of an applied edit a no-op. */
export const syncedVisitSchema = visitSchema.extend({ editIds: z.array(z.string()).default([]) });
export type SyncedVisit = z.infer<typeof syncedVisitSchema>;

const refusalSchema = z.union([
  z.object({
    reason: z.enum([
      'privateNeedsPremium',
      'photosNeedPremium',
      'tooManyImages',
      'spotMissing',
      'deletedElsewhere',
      'denied',
    ]),
  }),
  z.object({ reason: z.literal('imageRefused'), imageId: z.string() }),
]);
export type Refusal = z.infer<typeof refusalSchema>;

const entrySchema = z.object({ queuedAt: z.number(), refusal: refusalSchema.nullable() });

const visitEntryFields = {
  visitId: z.string(),
  /** Finished uploads by media path. `uploadedAt` is in epoch milliseconds, by this phone's clock. */
  uploads: z.record(z.string(), storedMediaSchema.extend({ uploadedAt: z.number() })),
};

const saveEntrySchema = entrySchema.extend({
  ...visitEntryFields,
  kind: z.enum(['create', 'edit']),
  /** The visit before `edits`: as first saved for a create, as last downloaded for an edit. */
  visit: syncedVisitSchema,
  /** Oldest first. They are sent in one write, so no intermediate state is ever published. */
  edits: z.array(visitEditSchema),
});
export type SaveEntry = z.infer<typeof saveEntrySchema>;

const deleteEntrySchema = entrySchema.extend({ ...visitEntryFields, kind: z.literal('delete') });
export type DeleteEntry = z.infer<typeof deleteEntrySchema>;

export const visitEntrySchema = z.discriminatedUnion('kind', [saveEntrySchema, deleteEntrySchema]);
export type VisitEntry = z.infer<typeof visitEntrySchema>;

const { bookmarks, stampBooks, routeCircuits } = OWNED_DOCUMENT_SCHEMAS;
const isDeleted = z.boolean();

export const documentRecordSchema = z.discriminatedUnion('collection', [
  z.object({ collection: z.literal('bookmarks'), document: bookmarks, isDeleted }),
  z.object({ collection: z.literal('stampBooks'), document: stampBooks, isDeleted }),
  z.object({ collection: z.literal('routeCircuits'), document: routeCircuits, isDeleted }),
]);
export type DocumentRecord = z.infer<typeof documentRecordSchema>;

export const documentEntrySchema = entrySchema.extend({
  kind: z.literal('document'),
  record: documentRecordSchema,
});
export type DocumentEntry = z.infer<typeof documentEntrySchema>;

/** The outbox has at most one entry per visit and per owned document. */
export type OutboxEntry = VisitEntry | DocumentEntry;

/** An outbox value that failed its schema: the storage key that it had, and its text. */
export const unreadableEntrySchema = z.object({ id: z.string(), key: z.string(), json: z.string() });
export type UnreadableEntry = z.infer<typeof unreadableEntrySchema>;

export function getDocumentKey(collection: DocumentRecord['collection'], id: string): string {
  return `${collection}/${id}`;
}

export function getRecordKey({ collection, document }: DocumentRecord): string {
  return getDocumentKey(collection, document.id);
}

export function getEntryKey(entry: OutboxEntry): string {
  return entry.kind === 'document' ? getRecordKey(entry.record) : entry.visitId;
}

export function isSaveEntry(entry: OutboxEntry | undefined): entry is SaveEntry {
  return entry?.kind === 'create' || entry?.kind === 'edit';
}

export function createDeleteEntry(visitId: string, uploads: VisitEntry['uploads'] = {}): DeleteEntry {
  return { kind: 'delete', visitId, uploads, queuedAt: Date.now(), refusal: null };
}
