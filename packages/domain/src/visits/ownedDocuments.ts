import { z } from 'zod';

import { calendarDateSchema } from '../dates/calendarDate';

export const MAX_STAMP_BOOK_NAME_LENGTH = 40;

const ownedDocumentSchema = z.object({ id: z.string().min(1), createdAt: z.number() });

/**
 * Small private documents that sync through the outbox, by collection name.
 * A bookmark's id is `{uid}_{spotId}`; the others have a UUID.
 */
export const OWNED_DOCUMENT_SCHEMAS = {
  bookmarks: ownedDocumentSchema.extend({ spotId: z.string().min(1) }),
  stampBooks: ownedDocumentSchema.extend({ name: z.string().trim().min(1).max(MAX_STAMP_BOOK_NAME_LENGTH) }),
  routeCircuits: ownedDocumentSchema.extend({
    routeId: z.string().min(1),
    startDate: calendarDateSchema,
    direction: z.enum(['forward', 'reverse']),
  }),
};

export type OwnedCollection = keyof typeof OWNED_DOCUMENT_SCHEMAS;
export type OwnedDocument<Collection extends OwnedCollection> = z.infer<
  (typeof OWNED_DOCUMENT_SCHEMAS)[Collection]
>;

export type Bookmark = OwnedDocument<'bookmarks'>;
export type StampBook = OwnedDocument<'stampBooks'>;
export type RouteCircuit = OwnedDocument<'routeCircuits'>;
