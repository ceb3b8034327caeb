import { geoMercator, geoPath, type GeoProjection } from 'd3-geo';

import type { Coordinates } from '../geography/coordinates';
import { PREFECTURE_OUTLINES, type PrefectureOutline } from '../geography/prefectureOutlines';
import { getPrefecturesInRegion, type Region } from '../geography/prefectures';
import { fitViewBox, JAPAN_VIEW_BOX, type Point, type ViewBox } from './viewBox';

type Extent = [[number, number], [number, number]];

export const OKINAWA_CODE = 47;
const KAGOSHIMA_CODE = 46;

/** The Ryukyu chain, from Amami to Yonaguni, is drawn in the empty sea at the top left. */
export const INSET: ViewBox = { x: 10, y: 20, width: 520, height: 400 };

export const INSET_VIEW_BOX = fitViewBox({ x: 250, y: 60, width: 260, height: 220 });

function getExtent({ x, y, width, height }: ViewBox): Extent {
  return [
    [x, y],
    [x + width, y + height],
  ];
}

function createProjection(frame: ViewBox, southWest: Coordinates, northEast: Coordinates): GeoProjection {
  const coordinates = [southWest, northEast].map(({ lng, lat }) => [lng, lat]);
  return geoMercator()
    .precision(0)
    .fitExtent(getExtent(frame), { type: 'MultiPoint', coordinates })
    .clipExtent(getExtent(frame));
}

const mainProjection = createProjection(JAPAN_VIEW_BOX, { lat: 30.1, lng: 128.3 }, { lat: 45.7, lng: 146.1 });
const insetProjection = createProjection(INSET, { lat: 23.8, lng: 122.8 }, { lat: 28.8, lng: 130.2 });

export interface PrefectureShape {
  prefectureCode: number;
  /** SVG path data in the coordinates of `JAPAN_VIEW_BOX`. */
  path: string;
}

function projectOutline(outline: PrefectureOutline): PrefectureShape {
  const { prefectureCode } = outline.properties;
  const isInInset = prefectureCode === OKINAWA_CODE || prefectureCode === KAGOSHIMA_CODE;
  const projections = isInInset ? [mainProjection, insetProjection] : [mainProjection];
  const paths = projections.map((projection) => geoPath(projection).digits(1)(outline) ?? '');
  return { prefectureCode, path: paths.join('') };
}

let prefectureShapes: PrefectureShape[] | undefined;

/** Projected on first use, to keep the work out of the app's launch. */
export function getPrefectureShapes(): readonly PrefectureShape[] {
  prefectureShapes ??= PREFECTURE_OUTLINES.features.map(projectOutline);
  return prefectureShapes;
}

/** Frames the region's part of the main map, so Kyushu's view box excludes the inset. */
export function getRegionViewBox(region: Region): ViewBox {
  const prefectureCodes = getPrefecturesInRegion(region).map(({ code }) => code);
  const features = PREFECTURE_OUTLINES.features.filter(({ properties }) =>
    prefectureCodes.includes(properties.prefectureCode),
  );
  const [[left, top], [right, bottom]] = geoPath(mainProjection).bounds({
    type: 'FeatureCollection',
    features,
  });
  return fitViewBox({ x: left, y: top, width: right - left, height: bottom - top });
}

/** Returns the geographic position that is drawn at `point`. */
export function unprojectPoint({ x, y }: Point): Coordinates {
  const isInInset = x <= INSET.x + INSET.width && y <= INSET.y + INSET.height;
  const [lng = 0, lat = 0] = (isInInset ? insetProjection : mainProjection).invert?.([x, y]) ?? [];
  return { lat, lng };
}
