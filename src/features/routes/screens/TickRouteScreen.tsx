import type { RootScreenProps } from '../../../navigation/routeParams';
import { RouteLoader } from '../components/RouteLoader';
import { TickSitesForm } from '../components/TickSitesForm';

export function TickRouteScreen({ route: { params } }: RootScreenProps<'TickRoute'>) {
  return (
    <RouteLoader routeId={params.routeId}>
      {(route) => <TickSitesForm route={route} circuitNumber={params.circuitNumber} />}
    </RouteLoader>
  );
}
