import { PREMIUM_PHOTO_LIMIT } from '@meguricho/domain/users/entitlement';
import { MAX_GOSHUIN_COUNT, type VisitContent } from '@meguricho/domain/visits/visit';
import { exceedsPhotoLimit, needsPremiumForPrivacy } from '@meguricho/domain/visits/visitLimits';

import { RefusalError } from './JournalRemote';
import type { DocumentRecord, Refusal, SaveEntry, SyncedVisit } from './outboxEntries';
import { applyEntry, attachUploads, getUnappliedEdits } from './pendingVisits';

const MAX_EDIT_ID_COUNT = 20;

/** Returns the visit to write over the server's `current` one, or `current` itself when `entry` is applied. */
export function mergeVisitEntry(entry: SaveEntry, current: SyncedVisit | null): SyncedVisit {
  if (!current && entry.kind === 'edit') throw new RefusalError({ reason: 'deletedElsewhere' });
  if (current && getUnappliedEdits(entry, current).length === 0) return current;

  const visit = attachUploads(applyEntry(entry, current ?? entry.visit), entry.uploads);
  // Two phones can each stay within a limit and exceed it together.
  if (visit.photos.length > PREMIUM_PHOTO_LIMIT || visit.goshuin.length > MAX_GOSHUIN_COUNT) {
    throw new RefusalError({ reason: 'tooManyImages' });
  }
  const editIds = [...visit.editIds, ...entry.edits.slice(-1).map(({ id }) => id)];
  return { ...visit, editIds: editIds.slice(-MAX_EDIT_ID_COUNT) };
}

/** False also when the entry was already applied, and another phone has made the visit public since. */
export function isMadePrivateBy(entry: SaveEntry, current: SyncedVisit): boolean {
  return !current.isPrivate && applyEntry(entry, current).isPrivate;
}

/** Returns why writing `next` over `current` needs Premium, or null when it does not. */
export function getPremiumRefusal(current: VisitContent | null, next: VisitContent): Refusal | null {
  if (needsPremiumForPrivacy(next, current)) return { reason: 'privateNeedsPremium' };
  if (exceedsPhotoLimit(next.photos, current?.photos ?? [], false)) return { reason: 'photosNeedPremium' };
  return null;
}

/**
 * The later `createdAt` wins (a spot can be bookmarked again), then a deletion, then `incoming`.
 * A late retry therefore cannot restore a deleted document or delete its successor.
 */
export function mergeDocumentRecord(
  incoming: DocumentRecord,
  current: DocumentRecord | null | undefined,
): DocumentRecord {
  if (!current) return incoming;
  if (current.document.createdAt === incoming.document.createdAt) {
    return current.isDeleted ? current : incoming;
  }
  return current.document.createdAt > incoming.document.createdAt ? current : incoming;
}
