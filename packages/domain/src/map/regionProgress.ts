import { getPrefecturesInRegion, REGIONS, type Prefecture, type Region } from '../geography/prefectures';

export interface RegionProgress {
  region: Region;
  prefectures: Prefecture[];
  visitedCount: number;
}

/** Returns all eight regions, the most complete first. */
export function computeRegionProgress(spotCountByPrefecture: ReadonlyMap<number, number>): RegionProgress[] {
  return REGIONS.map((region) => {
    const prefectures = getPrefecturesInRegion(region);
    const visitedCount = prefectures.filter(({ code }) => spotCountByPrefecture.has(code)).length;
    return { region, prefectures, visitedCount };
  }).sort((a, b) => b.visitedCount / b.prefectures.length - a.visitedCount / a.prefectures.length);
}
