import type { Route } from '@meguricho/domain/catalog/route';
import { useNavigation } from '@react-navigation/native';

import { RowGroup } from '../ui/RowGroup';
import { RouteProgressRow } from './RouteProgressRow';

/** A card with the user's progress on `routes`, counted from `spotId`. A row opens its route. */
export function RouteProgressList({ routes, spotId }: { routes: readonly Route[]; spotId: string }) {
  const navigation = useNavigation();

  return (
    <RowGroup>
      {routes.map((route) => (
        <RouteProgressRow
          key={route.id}
          route={route}
          spotId={spotId}
          onPress={() => navigation.navigate('RouteDetail', { routeId: route.id })}
        />
      ))}
    </RowGroup>
  );
}
