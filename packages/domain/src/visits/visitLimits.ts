import { getPhotoLimit } from '../users/entitlement';
import type { VisitImage } from './visit';

/** After a lapse a visit can keep and reorder its photos beyond the free limit, but not gain new ones. */
export function exceedsPhotoLimit(
  photos: readonly VisitImage[],
  originalPhotos: readonly VisitImage[],
  hasPremium: boolean,
): boolean {
  if (photos.length <= getPhotoLimit(hasPremium)) return false;
  return photos.some((photo) => !originalPhotos.some(({ id }) => id === photo.id));
}

interface SpotAndPrivacy {
  spotId: string | null;
  isPrivate: boolean;
}

/** After a lapse a private visit can stay private at its spot. `original` is null for a new visit. */
export function needsPremiumForPrivacy(content: SpotAndPrivacy, original: SpotAndPrivacy | null): boolean {
  return content.isPrivate && !(original?.isPrivate && original.spotId === content.spotId);
}
