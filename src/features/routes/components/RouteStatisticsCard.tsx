import type { Route } from '@meguricho/domain/catalog/route';
import type { CalendarDate } from '@meguricho/domain/dates/calendarDate';
import type { Progress } from '@meguricho/domain/progress/progress';
import { computeRouteStatistics } from '@meguricho/domain/routes/routeStatistics';
import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';

import { StatCard } from '../../../components/ui/StatCard';
import { useSession } from '../../../contexts/SessionContext';
import { useFormat } from '../../../hooks/useFormat';
import { PremiumHint } from './PremiumHint';

/** Renders nothing until the route is started. */
export function RouteStatisticsCard({
  route,
  visitedSpots,
}: {
  route: Route;
  visitedSpots: Progress['visitedSpots'];
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const { hasPremium } = useSession();
  const statistics = computeRouteStatistics(route, visitedSpots);

  if (!statistics) return null;
  if (!hasPremium) return <PremiumHint feature="statistics" />;

  // Four full dates and figures do not fit in a row, so the year goes with the label.
  function getDateStat(labelKey: 'firstVisit' | 'lastVisit', date: CalendarDate) {
    const day = dayjs(date);
    return {
      label: t(`routes.statistics.${labelKey}`, { year: day.year() }),
      value: day.format(t('routes.statistics.dateFormat')),
    };
  }

  return (
    <StatCard
      stats={[
        getDateStat('firstVisit', statistics.firstVisitDate),
        getDateStat('lastVisit', statistics.lastVisitDate),
        { label: t('routes.statistics.days'), value: format.formatNumber(statistics.dayCount) },
        { label: t('routes.statistics.percentage'), value: `${statistics.percentage}%` },
      ]}
    />
  );
}
