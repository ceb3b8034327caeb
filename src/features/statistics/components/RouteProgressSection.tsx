import {
  findAlmostCompleteRoutes,
  ROUTE_STATUSES,
  summarizeRoutes,
} from '@meguricho/domain/routes/routeList';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { RouteProgressRow } from '../../../components/routes/RouteProgressRow';
import { ListRow } from '../../../components/ui/ListRow';
import { RowGroup } from '../../../components/ui/RowGroup';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import { StatCard } from '../../../components/ui/StatCard';
import { useSession } from '../../../contexts/SessionContext';
import { useCatalog } from '../../../hooks/catalog/useCatalog';
import { useProgress } from '../../../hooks/progress/useProgress';
import { useFormat } from '../../../hooks/useFormat';

/** The routes nearest to completion. The Routes tab has the whole list. */
export function RouteProgressSection() {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const navigation = useNavigation();
  const { hasPremium } = useSession();
  const { routes } = useCatalog();
  const { visitedSpots } = useProgress();
  const summaries = useMemo(() => summarizeRoutes(routes, visitedSpots), [routes, visitedSpots]);

  return (
    <>
      <SectionHeader title={t('statistics.routes')} />
      {hasPremium && (
        <StatCard
          stats={ROUTE_STATUSES.map((status) => ({
            label: t(`routes.status.${status}`),
            value: formatNumber(summaries.filter((summary) => summary.status === status).length),
          }))}
        />
      )}
      <RowGroup>
        {findAlmostCompleteRoutes(summaries).map(({ route }) => (
          <RouteProgressRow
            key={route.id}
            route={route}
            onPress={() => navigation.navigate('RouteDetail', { routeId: route.id })}
          />
        ))}
        <ListRow
          icon="trail-sign-outline"
          title={
            hasPremium ? t('statistics.allRoutes', { count: routes.length }) : t('statistics.browseRoutes')
          }
          onPress={() => navigation.navigate('Tabs', { screen: 'Routes' }, { pop: true })}
        />
      </RowGroup>
    </>
  );
}
