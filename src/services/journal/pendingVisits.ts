import type { VisitImage } from '@meguricho/domain/visits/visit';
import { applyVisitEdit, type VisitEdit } from '@meguricho/domain/visits/visitEdit';
import { listImages } from '@meguricho/domain/visits/visitImages';

import type { ImageSize } from '../files/filePaths';
import type { SaveEntry, SyncedVisit } from './outboxEntries';

export interface ImageUpload {
  imageId: string;
  size: ImageSize;
  mediaPath: string;
}

export function getUnappliedEdits({ edits }: SaveEntry, visit: SyncedVisit): VisitEdit[] {
  const lastAppliedIndex = edits.map(({ id }) => visit.editIds.includes(id)).lastIndexOf(true);
  return edits.slice(lastAppliedIndex + 1);
}

/** Returns `visit` as it will be once `entry` has been written. */
export function applyEntry(entry: SaveEntry, visit: SyncedVisit = entry.visit): SyncedVisit {
  return getUnappliedEdits(entry, visit).reduce(applyVisitEdit, visit);
}

/** Returns the edit that makes the visit private, unless a later one makes it public again. */
export function findPrivacyEdit({ edits }: SaveEntry): VisitEdit | undefined {
  const lastEdit = edits.filter(({ fields }) => fields.isPrivate !== undefined).at(-1);
  return lastEdit?.fields.isPrivate ? lastEdit : undefined;
}

function getMediaPath(visitId: string, imageId: string, size: ImageSize): string {
  return `visits/${visitId}/${imageId}.${size}.jpg`;
}

/** Lists the files of the images that are not on the server's visit yet, finished uploads included. */
export function listUploads(visit: SyncedVisit): ImageUpload[] {
  return listImages(visit)
    .filter((image) => !image.mediaId)
    .flatMap(({ id }) =>
      (['full', 'thumbnail'] as const).map((size) => ({
        imageId: id,
        size,
        mediaPath: getMediaPath(visit.id, id, size),
      })),
    );
}

export function attachUploads(visit: SyncedVisit, uploads: SaveEntry['uploads']): SyncedVisit {
  function attachMedia<Image extends VisitImage>(image: Image): Image {
    if (image.mediaId) return image;
    const full = uploads[getMediaPath(visit.id, image.id, 'full')];
    const thumbnail = uploads[getMediaPath(visit.id, image.id, 'thumbnail')];
    if (!full || !thumbnail) throw new Error(`Image ${image.id} of visit ${visit.id} is not uploaded`);
    const { mediaId, url } = full;
    return { ...image, mediaId, url, thumbnailMediaId: thumbnail.mediaId, thumbnailUrl: thumbnail.url };
  }

  return { ...visit, photos: visit.photos.map(attachMedia), goshuin: visit.goshuin.map(attachMedia) };
}
