import { geoMercator } from 'd3-geo';
import fc from 'fast-check';

import { loadBundledCatalog } from '../../../../src/services/catalog/bundledCatalog';
import { buildSpot } from '../../../../tests/support/builders';
import { getSpot } from '../../../../tests/support/catalogSpots';
import type { Spot } from '../catalog/spot';
import { areOnSameGrounds, clusterPins, MAX_MARKER_COUNT, type SpotPin } from './clusters';
import { fitViewport, JAPAN_VIEWPORT } from './viewport';

const MARKERS_PER_ROW = 7;

function toPin(spot: Spot): SpotPin {
  return { spot, variant: 'visited' };
}

const catalogPins = loadBundledCatalog().spots.map(toPin);

describe('clusterPins', () => {
  it('puts every pin in view into exactly one cluster', () => {
    const clusters = clusterPins(catalogPins, fitViewport(loadBundledCatalog().spots, 0), MARKERS_PER_ROW);

    const spotIds = clusters.flatMap(({ pins }) => pins.map(({ spot }) => spot.id));
    expect(spotIds.sort()).toEqual(catalogPins.map(({ spot }) => spot.id).sort());
  });

  it('omits pins far outside the viewport', () => {
    const [near, far] = [buildSpot({ lat: 34, lng: 134 }), buildSpot({ lat: 43, lng: 141 })];

    const clusters = clusterPins([toPin(near), toPin(far)], fitViewport([near], 1), MARKERS_PER_ROW);

    expect(clusters.map(({ pins }) => pins)).toEqual([[toPin(near)]]);
  });

  it('known fault 16: returns at most 100 markers for pins that fill any viewport', () => {
    const gridPins = Array.from({ length: 2500 }, (_, index) =>
      toPin(buildSpot({ lat: 34 + Math.floor(index / 50) / 50, lng: 134 + (index % 50) / 50 })),
    );
    const delta = fc.double({ min: 0.01, max: 3, noNaN: true });

    fc.assert(
      fc.property(delta, delta, (latDelta, lngDelta) => {
        const clusters = clusterPins(
          gridPins,
          { lat: 34.5, lng: 134.5, latDelta, lngDelta },
          MARKERS_PER_ROW,
        );

        expect(clusters.length).toBeLessThanOrEqual(MAX_MARKER_COUNT);
      }),
      { seed: 1, numRuns: 50 },
    );
  });

  it('known fault 16: every spot can be reached by opening the cluster that holds it', () => {
    fc.assert(
      fc.property(fc.constantFrom(...catalogPins), (target) => {
        let spots = loadBundledCatalog().spots;
        for (let tapCount = 0; tapCount < 10 && !areOnSameGrounds(spots); tapCount += 1) {
          const cluster = clusterPins(catalogPins, fitViewport(spots, 0), MARKERS_PER_ROW).find(({ pins }) =>
            pins.includes(target),
          );
          spots = cluster?.pins.map(({ spot }) => spot) ?? [];
        }

        expect(spots).toContain(target.spot);
        expect(areOnSameGrounds(spots)).toBe(true);
      }),
      { seed: 1, numRuns: 30 },
    );
  });

  it('keeps every two markers a marker’s width apart', () => {
    const span = fc.double({ min: 0.05, max: 20, noNaN: true });

    fc.assert(
      fc.property(fc.constantFrom(...catalogPins), span, ({ spot: { lat, lng } }, delta) => {
        const markerWidthRadians = ((delta / MARKERS_PER_ROW) * Math.PI) / 180;
        const projectToMarkerWidths = geoMercator().scale(1 / markerWidthRadians);

        const clusters = clusterPins(
          catalogPins,
          { lat, lng, latDelta: delta, lngDelta: delta },
          MARKERS_PER_ROW,
        );

        const points = clusters.map(
          (cluster) => projectToMarkerWidths([cluster.lng, cluster.lat]) ?? ([0, 0] as const),
        );
        const distances = points.flatMap(([x, y], index) =>
          points.slice(index + 1).map(([otherX, otherY]) => Math.hypot(x - otherX, y - otherY)),
        );
        expect(Math.min(...distances)).toBeGreaterThan(0.99);
      }),
      { seed: 1, numRuns: 30 },
    );
  });

  it('is empty without pins', () => {
    expect(clusterPins([], JAPAN_VIEWPORT, MARKERS_PER_ROW)).toEqual([]);
  });
});

describe('areOnSameGrounds', () => {
  it('is true for Shikoku 68 and 69', () => {
    expect(areOnSameGrounds([getSpot('kagawa-jinne-in'), getSpot('kagawa-kannon-ji')])).toBe(true);
  });

  it('is false for two temples in one town', () => {
    expect(areOnSameGrounds([getSpot('kanagawa-kencho-ji'), getSpot('kanagawa-engaku-ji')])).toBe(false);
  });
});
