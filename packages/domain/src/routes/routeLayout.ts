import { geoMercator, geoPath } from 'd3-geo';

import type { Spot } from '../catalog/spot';
import { getDistanceMeters } from '../geography/coordinates';
import { PREFECTURE_OUTLINES } from '../geography/prefectureOutlines';
import type { Point } from '../map/viewBox';
import { fitViewport, type Viewport } from '../map/viewport';

/** A route is drawn in a square with this side. */
export const DRAWING_SIZE = 200;

/** About 500 m, so that a route within one precinct still has a scale. */
const MIN_SPAN_DEGREES = 0.005;
/** In a smaller drawing the outlines are too coarse, and would put coastal sites in the sea. */
const MIN_LAND_WIDTH_METERS = 20_000;
/** Lets part of the viewport's margin fall outside the square, which needs less of one than a map does. */
const OVERFLOW = 12;
const MAX_SCALE_BAR_LENGTH = DRAWING_SIZE / 4;

export interface LandShape {
  prefectureCode: number;
  path: string;
  hasSite: boolean;
}

export interface RouteLayout {
  /** In the order of the spots. */
  points: (Point & { spotId: string })[];
  /** Empty for a route within a town. */
  landShapes: LandShape[];
  scaleBar: { length: number; meters: number };
}

const outlineBounds = new Map<number, [[number, number], [number, number]]>();

function findOutlinesNear({ lat, lng, latDelta, lngDelta }: Viewport) {
  const reach = Math.max(latDelta, lngDelta);
  return PREFECTURE_OUTLINES.features.filter((outline, index) => {
    const bounds = outlineBounds.get(index) ?? geoPath().bounds(outline);
    outlineBounds.set(index, bounds);
    const [[west, south], [east, north]] = bounds;
    return west < lng + reach && east > lng - reach && south < lat + reach && north > lat - reach;
  });
}

/** Returns the largest of 1, 2 and 5 times a power of ten that is at most `value`. */
function roundDownToScaleStep(value: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(value));
  return magnitude * ([5, 2].find((step) => step * magnitude <= value) ?? 1);
}

/** Projects `spots` and the land around them into the drawing's square. */
export function layOutRoute(spots: readonly Spot[]): RouteLayout {
  const viewport = fitViewport(spots, MIN_SPAN_DEGREES);
  const corners = [-0.5, 0.5].map((side) => [
    viewport.lng + side * viewport.lngDelta,
    viewport.lat + side * viewport.latDelta,
  ]);
  const projection = geoMercator()
    .precision(0)
    .fitExtent(
      [
        [-OVERFLOW, -OVERFLOW],
        [DRAWING_SIZE + OVERFLOW, DRAWING_SIZE + OVERFLOW],
      ],
      { type: 'MultiPoint', coordinates: corners },
    )
    .clipExtent([
      [0, 0],
      [DRAWING_SIZE, DRAWING_SIZE],
    ]);

  // A Mercator projection's scale is the length of one radian of longitude.
  const metersPerDegree = getDistanceMeters(viewport, { lat: viewport.lat, lng: viewport.lng + 1 });
  const metersPerUnit = (metersPerDegree * 180) / Math.PI / projection.scale();
  const scaleMeters = roundDownToScaleStep(MAX_SCALE_BAR_LENGTH * metersPerUnit);

  const outlines = DRAWING_SIZE * metersPerUnit < MIN_LAND_WIDTH_METERS ? [] : findOutlinesNear(viewport);
  const sitePrefectureCodes = new Set(spots.map((spot) => spot.prefectureCode));

  return {
    points: spots.map((spot) => {
      const [x, y] = projection([spot.lng, spot.lat]) ?? [0, 0];
      return { spotId: spot.id, x, y };
    }),
    landShapes: outlines.flatMap((outline) => {
      const { prefectureCode } = outline.properties;
      const path = geoPath(projection).digits(1)(outline);
      return path ? { prefectureCode, path, hasSite: sitePrefectureCodes.has(prefectureCode) } : [];
    }),
    scaleBar: { length: scaleMeters / metersPerUnit, meters: scaleMeters },
  };
}
