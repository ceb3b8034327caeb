import type { GoshuinType } from '@meguricho/domain/visits/visit';

import { createRandom } from '../createRandom';
import type { VisitRow } from '../visitRows';
import type { DemoImage } from './demoImage';
import { drawGoshuin } from './drawGoshuin';
import { drawPhoto } from './drawPhoto';
import type { SeasonName } from './palettes';

export interface VisitImages {
  photos: DemoImage[];
  goshuin: (DemoImage & { type: GoshuinType })[];
}

/** The images do not depend on today's date, so the cache stays valid from one day to the next. */
export function drawVisitImages(row: VisitRow, rowIndex: number): VisitImages {
  const { uid, daysAgo, spot, photoCount, goshuinType, inscription } = row;
  const seasonName = createRandom(`${uid}/${daysAgo}`).pickItem<SeasonName>([
    'spring',
    'summer',
    'autumn',
    'winter',
  ]);
  return {
    photos: Array.from({ length: photoCount }, (_, index) =>
      drawPhoto(spot.category, seasonName, rowIndex + index),
    ),
    goshuin: goshuinType ? [{ ...drawGoshuin(spot, goshuinType, inscription), type: goshuinType }] : [],
  };
}
