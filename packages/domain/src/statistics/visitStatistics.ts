import dayjs from 'dayjs';
import { countBy } from 'es-toolkit/array';

import { SPOT_CATEGORIES, type SpotCategory } from '../catalog/spot';
import {
  getEarlierDate,
  getLaterDate,
  getMonth,
  getYear,
  toLocalNoon,
  type CalendarDate,
} from '../dates/calendarDate';
import type { VisitContent } from '../visits/visit';

const MONTH_COUNT = 12;

export interface VisitBucket<Key extends string = string> {
  key: Key;
  visitCount: number;
}

export interface VisitStatistics {
  /** The 12 months that end with the current one, oldest first, keyed `YYYY-MM`. */
  months: VisitBucket[];
  /** Every year from the first visit's to the current one, keyed `YYYY`. */
  years: VisitBucket[];
  categories: VisitBucket<SpotCategory>[];
}

type StatisticsVisit = Pick<VisitContent, 'visitDate' | 'category'>;

function listKeys(length: number, getKey: (index: number) => string): string[] {
  return Array.from({ length }, (_, index) => getKey(index));
}

export function computeVisitStatistics(
  visits: readonly StatisticsVisit[],
  today: CalendarDate,
): VisitStatistics {
  function countVisits<Key extends string>(keys: readonly Key[], getKey: (visit: StatisticsVisit) => Key) {
    const counts: Partial<Record<string, number>> = countBy(visits, getKey);
    return keys.map((key) => ({ key, visitCount: counts[key] ?? 0 }));
  }

  const visitDates = visits.map(({ visitDate }) => visitDate);
  // After a flight west, a visit can be dated later than the device's today.
  const lastDate = visitDates.reduce(getLaterDate, today);
  const firstDate = visitDates.reduce(getEarlierDate, today);
  const firstMonth = dayjs(toLocalNoon(lastDate)).subtract(MONTH_COUNT - 1, 'month');
  const firstYear = Number(getYear(firstDate));

  const months = listKeys(MONTH_COUNT, (index) => firstMonth.add(index, 'month').format('YYYY-MM'));
  const years = listKeys(Number(getYear(lastDate)) - firstYear + 1, (index) => String(firstYear + index));
  return {
    months: countVisits(months, ({ visitDate }) => getMonth(visitDate)),
    years: countVisits(years, ({ visitDate }) => getYear(visitDate)),
    categories: countVisits(SPOT_CATEGORIES, ({ category }) => category),
  };
}

export function sumVisitCounts(buckets: readonly VisitBucket[]): number {
  return buckets.reduce((sum, { visitCount }) => sum + visitCount, 0);
}

/** Returns the latest of the buckets with the most visits, or null when all are empty. */
export function findBusiestBucket(buckets: readonly VisitBucket[]): VisitBucket | null {
  return buckets.reduce<VisitBucket | null>(
    (busiest, bucket) => (bucket.visitCount >= (busiest?.visitCount ?? 1) ? bucket : busiest),
    null,
  );
}
