import { geoMercator, geoPath, type GeoProjection } from 'd3-geo';

import type { Coordinates } from '../geography/coordinates';
import {
  findPrefectureAt,
  PREFECTURE_OUTLINES,
  type PrefectureOutline,
} from '../geography/prefectureOutlines';
import { getPrefecture, type Region } from '../geography/prefectures';
import { fitViewBox, JAPAN_VIEW_BOX, type Point, type ViewBox } from './viewBox';

export const OKINAWA_CODE = 47;

/** Okinawa is drawn enlarged in the empty sea at the top left. */
export const INSET: ViewBox = { x: 40, y: 60, width: 440, height: 350 };
export const INSET_VIEW_BOX = fitViewBox(INSET);

/** Fits the area between the two corners into `frame`, and clips whatever lies outside it. */
function createProjection(frame: ViewBox, southWest: Coordinates, northEast: Coordinates): GeoProjection {
  const coordinates = [southWest, northEast].map(({ lng, lat }) => [lng, lat]);
  const extent: [[number, number], [number, number]] = [
    [frame.x, frame.y],
    [frame.x + frame.width, frame.y + frame.height],
  ];
  return geoMercator().precision(0).fitExtent(extent, { type: 'MultiPoint', coordinates }).clipExtent(extent);
}

/** Ends at Yakushima, so the Amami and Ogasawara islands are not drawn. */
const mainProjection = createProjection(JAPAN_VIEW_BOX, { lat: 30.1, lng: 128.3 }, { lat: 45.7, lng: 146.1 });

/** The Sakishima islands are 300 km from Okinawa Island, and are moved closer. */
const insetProjections = [
  createProjection(
    { x: 190, y: 70, width: 270, height: 190 },
    { lat: 26, lng: 126.65 },
    { lat: 27.15, lng: 128.45 },
  ),
  createProjection(
    { x: 50, y: 265, width: 290, height: 125 },
    { lat: 24, lng: 122.85 },
    { lat: 25, lng: 125.55 },
  ),
];

export interface PrefectureShape {
  prefectureCode: number;
  /** SVG path data in the coordinates of `JAPAN_VIEW_BOX`. */
  path: string;
}

function projectOutline(outline: PrefectureOutline): PrefectureShape {
  const { prefectureCode } = outline.properties;
  const projections = prefectureCode === OKINAWA_CODE ? insetProjections : [mainProjection];
  const paths = projections.map((projection) => geoPath(projection).digits(1)(outline));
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
  const features = PREFECTURE_OUTLINES.features.filter(
    ({ properties }) => getPrefecture(properties.prefectureCode).region === region,
  );
  const [[left, top], [right, bottom]] = geoPath(mainProjection).bounds({
    type: 'FeatureCollection',
    features,
  });
  return fitViewBox({ x: left, y: top, width: right - left, height: bottom - top });
}

/** Returns the prefecture that is drawn at or near `point`. The whole inset counts as Okinawa. */
export function findPrefectureAtPoint({ x, y }: Point): number | null {
  if (x <= INSET.x + INSET.width && y <= INSET.y + INSET.height) return OKINAWA_CODE;

  const [lng = 0, lat = 0] = mainProjection.invert?.([x, y]) ?? [];
  return findPrefectureAt({ lat, lng });
}
