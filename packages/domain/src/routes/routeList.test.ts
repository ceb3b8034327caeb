import { buildRoute, buildSpot } from '../../../../tests/support/builders';
import { createCatalog } from '../catalog/catalog';
import { filterRoutes, findAlmostCompleteRoutes, findNearbyRoutes, summarizeRoutes } from './routeList';

describe('filterRoutes', () => {
  it('keeps the routes that match both the region and the kind', () => {
    const match = buildRoute(['a'], { region: 'kinki', kind: 'kannon' });
    const routes = [match, { ...match, region: 'kanto' as const }, { ...match, kind: 'castles' as const }];

    expect(filterRoutes(routes, { region: 'kinki', kind: 'kannon' })).toEqual([match]);
  });
});

describe('summarizeRoutes', () => {
  it('puts started routes before the others', () => {
    const routes = [buildRoute(['x', 'y']), buildRoute(['a', 'b'])];

    expect(summarizeRoutes(routes, new Set(['a'])).map(({ status }) => status)).toEqual([
      'started',
      'notStarted',
    ]);
  });

  it('known fault 22: completes a route that lists a temple twice', () => {
    const [summary] = summarizeRoutes([buildRoute(['a', 'b', 'a'])], new Set(['a', 'b']));

    expect(summary).toMatchObject({ visitedCount: 2, status: 'completed' });
  });
});

describe('findAlmostCompleteRoutes', () => {
  const visitedSpotIds = new Set(['a', 'b']);

  it('ranks by the fraction visited, not by the count', () => {
    const [twoOfFive, oneOfTwo] = [buildRoute(['a', 'b', 'x', 'y', 'z']), buildRoute(['a', 'x'])];

    const summaries = findAlmostCompleteRoutes(summarizeRoutes([twoOfFive, oneOfTwo], visitedSpotIds));

    expect(summaries.map(({ route }) => route)).toEqual([oneOfTwo, twoOfFive]);
  });

  it('omits routes that are complete or not started', () => {
    const routes = [buildRoute(['a', 'b']), buildRoute(['x'])];

    expect(findAlmostCompleteRoutes(summarizeRoutes(routes, visitedSpotIds))).toEqual([]);
  });
});

describe('findNearbyRoutes', () => {
  const origin = { lat: 34, lng: 134 };
  const near = buildSpot({ lat: 34.01, lng: 134 });
  const further = buildSpot({ lat: 34.1, lng: 134 });
  const distant = buildSpot({ lat: 35, lng: 134 });
  const spots = [near, further, distant];

  it('ranks routes by their nearest site and omits distant ones', () => {
    const routes = [buildRoute([further.id]), buildRoute([distant.id, near.id]), buildRoute([distant.id])];

    const nearbyRoutes = findNearbyRoutes(createCatalog(spots, routes), new Set(), origin);

    expect(nearbyRoutes.map(({ route }) => route)).toEqual([routes[1], routes[0]]);
  });

  it('ignores sites that are already visited', () => {
    const catalog = createCatalog(spots, [buildRoute([near.id, distant.id])]);

    expect(findNearbyRoutes(catalog, new Set([near.id]), origin)).toEqual([]);
  });

  it('omits nationwide routes, which are near everywhere', () => {
    const catalog = createCatalog(spots, [buildRoute([near.id], { region: 'nationwide' })]);

    expect(findNearbyRoutes(catalog, new Set(), origin)).toEqual([]);
  });
});
