import { toCalendarDate } from '@meguricho/domain/dates/calendarDate';
import {
  computeVisitStatistics,
  findBusiestBucket,
  sumVisitCounts,
  type VisitBucket,
} from '@meguricho/domain/statistics/visitStatistics';
import dayjs from 'dayjs';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useVisits } from '../../../hooks/journal/useJournal';
import { useFormat } from '../../../hooks/useFormat';
import { CategoryChart } from './CategoryChart';
import { ChartCard } from './ChartCard';
import { VisitBarChart } from './VisitBarChart';

const MIN_MONTH_SLOT_WIDTH = 20;
const MIN_YEAR_SLOT_WIDTH = 40;

export function VisitCharts() {
  const { t } = useTranslation();
  const { formatMonth } = useFormat();
  const visits = useVisits();
  const today = toCalendarDate(new Date());
  const { months, years, categories } = useMemo(() => computeVisitStatistics(visits, today), [visits, today]);

  const formatYear = (year: string) => t('statistics.year', { year });
  const formatTotal = (buckets: readonly VisitBucket[]) =>
    t('statistics.visitCount', { count: sumVisitCounts(buckets) });

  function formatBusiest(buckets: readonly VisitBucket[], formatPeriod: (key: string) => string) {
    const busiest = findBusiestBucket(buckets);
    return busiest ? t('statistics.busiest', { period: formatPeriod(busiest.key) }) : undefined;
  }

  return (
    <>
      <ChartCard
        title={t('statistics.byMonth')}
        summary={t('statistics.lastTwelveMonths', { visits: formatTotal(months) })}
        highlight={formatBusiest(months, formatMonth)}
      >
        <VisitBarChart
          testID="month-chart"
          buckets={months}
          minSlotWidth={MIN_MONTH_SLOT_WIDTH}
          formatAxisLabel={(month) => dayjs(month).format(t('statistics.monthLabelFormat'))}
          formatPeriod={formatMonth}
        />
      </ChartCard>
      <ChartCard
        title={t('statistics.byYear')}
        summary={t('statistics.since', { visits: formatTotal(years), year: years[0]?.key })}
        highlight={formatBusiest(years, formatYear)}
      >
        <VisitBarChart
          testID="year-chart"
          buckets={years}
          minSlotWidth={MIN_YEAR_SLOT_WIDTH}
          formatAxisLabel={(year) => year}
          formatPeriod={formatYear}
        />
      </ChartCard>
      <ChartCard title={t('statistics.byCategory')}>
        <CategoryChart buckets={categories} />
      </ChartCard>
    </>
  );
}
