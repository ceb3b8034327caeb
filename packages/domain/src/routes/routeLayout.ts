import { geoMercator, geoPath, type GeoProjection } from 'd3-geo';

import type { Spot } from '../catalog/spot';
import { getDistanceMeters, type Coordinates } from '../geography/coordinates';
import { PREFECTURE_OUTLINES, type PrefectureOutline } from '../geography/prefectureOutlines';
import type { Point } from '../map/viewBox';
import { fitViewport } from '../map/viewport';
import { memoizeWeakly } from '../memoizeWeakly';

/** A route is drawn in a disc with this diameter. */
export const DRAWING_SIZE = 200;
const CENTER = DRAWING_SIZE / 2;
/** The distance from the centre to the furthest site. */
const SITE_RADIUS = 86;

/** About 250 m, so that a route within one precinct still has a scale. */
const MIN_RADIUS_RADIANS = 0.00005;
/** In a smaller drawing the outlines are too coarse, and would put coastal sites in the sea. */
const MIN_LAND_WIDTH_METERS = 20_000;
/** A smaller drawing often has no coast or border in it. */
const MAX_GRID_WIDTH_METERS = 60_000;
const MAX_SCALE_BAR_LENGTH = DRAWING_SIZE / 5;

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
  hasGrid: boolean;
  scaleBar: { length: number; meters: number };
}

function projectPoint(projection: GeoProjection, { lng, lat }: Coordinates): Point {
  const [x, y] = projection([lng, lat]) ?? [0, 0];
  return { x, y };
}

function fitProjection(spots: readonly Coordinates[], center: Coordinates): GeoProjection {
  const projection = geoMercator().precision(0).center([center.lng, center.lat]).scale(1).translate([0, 0]);
  const radii = spots.map((spot) => projectPoint(projection, spot)).map(({ x, y }) => Math.hypot(x, y));
  return projection
    .scale(SITE_RADIUS / Math.max(MIN_RADIUS_RADIANS, ...radii))
    .translate([CENTER, CENTER])
    .clipExtent([
      [0, 0],
      [DRAWING_SIZE, DRAWING_SIZE],
    ]);
}

const getOutlineBounds = memoizeWeakly((outline: PrefectureOutline) => geoPath().bounds(outline));

/** Projecting an outline is slow, so those that cannot be in the drawing are skipped. */
function findOutlinesNear({ lat, lng }: Coordinates, reachDegrees: number): PrefectureOutline[] {
  return PREFECTURE_OUTLINES.features.filter((outline) => {
    const [[west, south], [east, north]] = getOutlineBounds(outline);
    return Math.max(west - lng, lng - east, south - lat, lat - north) < reachDegrees;
  });
}

/** Returns the largest of 1, 2 and 5 times a power of ten that is at most `value`. */
function roundDownToScaleStep(value: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(value));
  return magnitude * ([5, 2].find((step) => step * magnitude <= value) ?? 1);
}

/** Projects `spots` and the land around them into the drawing. */
export function layOutRoute(spots: readonly Spot[]): RouteLayout {
  const center = fitViewport(spots, 0);
  const projection = fitProjection(spots, center);

  // A Mercator projection's scale is the length of one radian of longitude.
  const degreesPerUnit = 180 / Math.PI / projection.scale();
  const metersPerUnit = degreesPerUnit * getDistanceMeters(center, { lat: center.lat, lng: center.lng + 1 });
  const widthMeters = DRAWING_SIZE * metersPerUnit;
  const scaleMeters = roundDownToScaleStep(MAX_SCALE_BAR_LENGTH * metersPerUnit);

  const outlines =
    widthMeters < MIN_LAND_WIDTH_METERS ? [] : findOutlinesNear(center, CENTER * degreesPerUnit);
  const sitePrefectureCodes = new Set(spots.map((spot) => spot.prefectureCode));

  return {
    points: spots.map((spot) => ({ spotId: spot.id, ...projectPoint(projection, spot) })),
    landShapes: outlines.flatMap((outline) => {
      const { prefectureCode } = outline.properties;
      const path = geoPath(projection).digits(1)(outline);
      return path ? { prefectureCode, path, hasSite: sitePrefectureCodes.has(prefectureCode) } : [];
    }),
    hasGrid: widthMeters < MAX_GRID_WIDTH_METERS,
    scaleBar: { length: scaleMeters / metersPerUnit, meters: scaleMeters },
  };
}
