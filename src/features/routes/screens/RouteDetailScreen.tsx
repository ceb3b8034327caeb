import type { RootScreenProps } from '../../../navigation/routeParams';
import { RouteLoader } from '../components/RouteLoader';
import { RouteOverview } from '../components/RouteOverview';

export function RouteDetailScreen({ route: { params } }: RootScreenProps<'RouteDetail'>) {
  return (
    <RouteLoader routeId={params.routeId}>
      {(route) => <RouteOverview key={route.id} route={route} />}
    </RouteLoader>
  );
}
