import type { Spot } from '../catalog/spot';
import { getPrefecture } from '../geography/prefectures';
import type { VisitContent } from './visit';

export type VisitSpotFields = Pick<VisitContent, 'spotId' | 'category' | 'prefectureCode' | 'region'>;

/** Returns the fields that a visit copies from its spot. The security rules check them against the spot. */
export function getVisitSpotFields(spot: Pick<Spot, 'id' | 'category' | 'prefectureCode'>): VisitSpotFields {
  return {
    spotId: spot.id,
    category: spot.category,
    prefectureCode: spot.prefectureCode,
    region: getPrefecture(spot.prefectureCode).region,
  };
}
