import type { Route } from '@meguricho/domain/catalog/route';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { JournalPlaceholder } from '../../../components/JournalPlaceholder';
import { Header } from '../../../components/ui/Header';
import { NotAvailableState } from '../../../components/ui/NotAvailableState';
import { Screen } from '../../../components/ui/Screen';
import { Skeleton, SkeletonBlock, SkeletonRows } from '../../../components/ui/Skeleton';
import { RADIUS } from '../../../constants/theme';
import { useCatalog } from '../../../hooks/catalog/useCatalog';
import { useLoadSpots } from '../../../hooks/catalog/useSpot';
import { useJournalStatus } from '../../../hooks/journal/useJournal';
import { useFormat } from '../../../hooks/useFormat';

interface RouteLoaderProps {
  routeId: string;
  children: (route: Route) => ReactElement;
}

/** Shows the loading, error and not-available screens until the route and the user's visits are there. */
export function RouteLoader({ routeId, children }: RouteLoaderProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const journalStatus = useJournalStatus();
  const route = useCatalog().getRoute(routeId);
  // The operator can add a spot that the app does not bundle to a route.
  useLoadSpots(route?.spotIds ?? []);

  if (!route || route.isArchived) {
    return (
      <Screen isScrollable header={<Header />}>
        <NotAvailableState message={t('routes.notAvailable')} />
      </Screen>
    );
  }

  if (journalStatus === 'ready') return children(route);

  return (
    <Screen isScrollable header={<Header title={format.getName(route)} />}>
      <JournalPlaceholder
        skeleton={
          <>
            <Skeleton>
              <SkeletonBlock height={240} radius={RADIUS.card} />
            </Skeleton>
            <SkeletonRows />
          </>
        }
      />
    </Screen>
  );
}
