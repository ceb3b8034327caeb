import type { SpotCategory } from '../catalog/spot';
import type { Region } from '../geography/prefectures';
import type { VisitContent } from './visit';

/** A null field matches every visit. */
export interface VisitFilter {
  category: SpotCategory | null;
  region: Region | null;
  /** Takes precedence over `region`. */
  prefectureCode: number | null;
  year: number | null;
}

export const EMPTY_VISIT_FILTER: VisitFilter = {
  category: null,
  region: null,
  prefectureCode: null,
  year: null,
};

type FilterableVisit = Pick<VisitContent, 'category' | 'region' | 'prefectureCode' | 'visitDate'>;

export function isVisitFilterActive(filter: VisitFilter): boolean {
  return Object.values(filter).some((value) => value !== null);
}

function matchesArea(visit: FilterableVisit, { region, prefectureCode }: VisitFilter): boolean {
  if (prefectureCode !== null) return visit.prefectureCode === prefectureCode;
  return region === null || visit.region === region;
}

export function matchesVisitFilter(visit: FilterableVisit, filter: VisitFilter): boolean {
  return (
    (filter.category === null || visit.category === filter.category) &&
    (filter.year === null || visit.visitDate.startsWith(`${filter.year}-`)) &&
    matchesArea(visit, filter)
  );
}
