import { buildRoute, buildSpot } from '../../../../tests/support/builders';
import { createCatalog } from '../catalog/catalog';
import { sortRoutesByPopularity } from './routePopularity';

it('puts a route of famous sites before a longer route of obscure ones', () => {
  const [famous, obscure, unknown] = [
    buildSpot({ popularity: 30 }),
    buildSpot({ popularity: 1 }),
    buildSpot(),
  ];
  const routes = [buildRoute([obscure.id, unknown.id]), buildRoute([famous.id])];

  expect(sortRoutesByPopularity(createCatalog([famous, obscure, unknown], routes))).toEqual([
    routes[1],
    routes[0],
  ]);
});
