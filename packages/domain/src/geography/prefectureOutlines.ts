import { decode } from '@googlemaps/polyline-codec';
import { geoContains } from 'd3-geo';
import type { Feature, FeatureCollection, MultiPolygon } from 'geojson';

import { getDistanceMeters, type Coordinates } from './coordinates';
import encodedOutlines from './prefectureOutlines.generated.json';

interface OutlineProperties {
  prefectureCode: number;
}

export type PrefectureOutline = Feature<MultiPolygon, OutlineProperties>;

const POLYLINE_PRECISION = 3;

/** Each ring is an encoded polyline of longitude and latitude pairs, which takes a sixth of the bytecode of arrays. */
function decodeOutline({ prefectureCode, polygons }: (typeof encodedOutlines)[number]): PrefectureOutline {
  const coordinates = polygons.map((rings) => rings.map((ring) => decode(ring, POLYLINE_PRECISION)));
  return { type: 'Feature', properties: { prefectureCode }, geometry: { type: 'MultiPolygon', coordinates } };
}

/**
 * Natural Earth's outlines (public domain) in JIS code order, simplified, with the Amami islands moved from
 * Okinawa to Kagoshima. Rings are clockwise, as d3-geo requires.
 */
export const PREFECTURE_OUTLINES: FeatureCollection<MultiPolygon, OutlineProperties> = {
  type: 'FeatureCollection',
  features: encodedOutlines.map(decodeOutline),
};

/** The outlines omit reclaimed land and small islands, so a point this far offshore still has a prefecture. */
const MAX_OFFSHORE_METERS = 30_000;

/** Approximate near borders: a spot's stored `prefectureCode` takes precedence. Returns null outside Japan. */
export function findPrefectureAt(coordinates: Coordinates): number | null {
  const outline =
    PREFECTURE_OUTLINES.features.find((feature) =>
      geoContains(feature, [coordinates.lng, coordinates.lat]),
    ) ?? findNearestOutline(coordinates);
  return outline?.properties.prefectureCode ?? null;
}

function findNearestOutline(coordinates: Coordinates): PrefectureOutline | null {
  let nearestOutline = null;
  let nearestMeters = MAX_OFFSHORE_METERS;
  for (const outline of PREFECTURE_OUTLINES.features) {
    for (const [lng = 0, lat = 0] of outline.geometry.coordinates.flat(2)) {
      const distanceMeters = getDistanceMeters(coordinates, { lat, lng });
      if (distanceMeters < nearestMeters) {
        nearestOutline = outline;
        nearestMeters = distanceMeters;
      }
    }
  }
  return nearestOutline;
}
