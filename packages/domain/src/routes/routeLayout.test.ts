import { loadBundledCatalog } from '../../../../src/services/catalog/bundledCatalog';
import { buildSpot } from '../../../../tests/support/builders';
import { getRoute } from '../../../../tests/support/catalogSpots';
import type { Route } from '../catalog/route';
import { getDistanceMeters } from '../geography/coordinates';
import { DRAWING_SIZE, layOutRoute } from './routeLayout';

const catalog = loadBundledCatalog();

function layOutCatalogRoute(route: Route) {
  return layOutRoute(route.spotIds.flatMap((spotId) => catalog.getSpot(spotId) ?? []));
}

describe('layOutRoute', () => {
  it('keeps every site of every route clear of the edges', () => {
    const offsets = catalog.routes.flatMap((route) =>
      layOutCatalogRoute(route).points.flatMap(({ x, y }) => [x, y]),
    );

    expect(Math.min(...offsets)).toBeGreaterThan(10);
    expect(Math.max(...offsets)).toBeLessThan(DRAWING_SIZE - 10);
  });

  it('highlights the four prefectures of Shikoku for the Shikoku route', () => {
    const { landShapes } = layOutCatalogRoute(getRoute('shikoku-88'));

    const codes = landShapes.filter(({ hasSite }) => hasSite).map(({ prefectureCode }) => prefectureCode);
    expect(codes).toEqual([36, 37, 38, 39]);
  });

  it('draws no land for a route within a town', () => {
    expect(layOutCatalogRoute(getRoute('kamakura-gozan')).landShapes).toEqual([]);
  });

  it('centres a route whose sites share one coordinate', () => {
    const [point] = layOutRoute([buildSpot(), buildSpot()]).points;

    expect(point).toMatchObject({
      x: expect.closeTo(DRAWING_SIZE / 2, 1),
      y: expect.closeTo(DRAWING_SIZE / 2, 1),
    });
  });

  it('has a scale bar that agrees with the distance between two sites', () => {
    const [west, east] = [buildSpot({ lng: 134 }), buildSpot({ lng: 134.1 })];

    const { points, scaleBar } = layOutRoute([west, east]);

    const [westX = 0, eastX = 0] = points.map(({ x }) => x);
    expect(((eastX - westX) / scaleBar.length) * scaleBar.meters).toBeCloseTo(
      getDistanceMeters(west, east),
      -1,
    );
  });
});
