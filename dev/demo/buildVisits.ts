import { getVisitSpotFields } from '@meguricho/domain/visits/spotFields';
import type { VisitContent, VisitImage } from '@meguricho/domain/visits/visit';
import dayjs from 'dayjs';

import { getStampBookId } from './buildOwnedDocuments';
import { getDateBefore, getTimeBefore } from './demoDocument';
import { getDemoId, getDemoVisitId } from './demoIds';
import { getDemoImageFileName, type DemoImage } from './images/demoImage';
import { drawVisitImages } from './images/drawVisitImages';
import { readVisitRows } from './visitRows';

export interface DemoVisit {
  id: string;
  userId: string;
  spotName: string;
  createdAt: Date;
  content: VisitContent;
}

function buildImage(image: DemoImage, imageId: string, imageBaseUrl: string): VisitImage {
  return {
    id: imageId,
    width: image.width,
    height: image.height,
    mediaId: `demo-${imageId}-full`,
    url: `${imageBaseUrl}/${getDemoImageFileName(image, 'full')}`,
    thumbnailMediaId: `demo-${imageId}-thumbnail`,
    thumbnailUrl: `${imageBaseUrl}/${getDemoImageFileName(image, 'thumbnail')}`,
  };
}

/** Returns each user's visits oldest first. */
export function buildVisits(now: Date, imageBaseUrl: string): DemoVisit[] {
  const rows = readVisitRows();
  return rows.map((row, rowIndex) => {
    const { uid, spotKey, spot, daysAgo, note, isPrivate } = row;
    const earlierRows = rows
      .slice(0, rowIndex)
      .filter((other) => other.uid === uid && other.spotKey === spotKey);
    const id = getDemoVisitId(uid, spotKey, earlierRows.length);
    const { photos, goshuin } = drawVisitImages(row, rowIndex);

    return {
      id,
      userId: uid,
      spotName: spot.name,
      // The offset keeps one day's visits in the order of their rows.
      createdAt: dayjs(getTimeBefore(now, daysAgo))
        .subtract(rows.length - rowIndex, 'minute')
        .toDate(),
      content: {
        ...getVisitSpotFields(spot),
        visitDate: getDateBefore(now, daysAgo),
        note,
        isPrivate,
        photos: photos.map((image, index) => buildImage(image, getDemoId(id, 'photo', index), imageBaseUrl)),
        goshuin: goshuin.map((image, index) => ({
          ...buildImage(image, getDemoId(id, 'goshuin', index), imageBaseUrl),
          type: image.type,
          stampBookId: getStampBookId(uid, spot),
        })),
      },
    };
  });
}
