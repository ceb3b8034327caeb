import Supercluster from 'supercluster';

import type { Spot } from '../catalog/spot';
import type { Coordinates } from '../geography/coordinates';
import { getBoundingViewport, type Viewport } from './viewport';

export const MAX_MARKER_COUNT = 100;

/** Markers are also mounted this far outside the viewport, as a fraction of its span, ready for a pan. */
const OVERSCAN = 0.25;
const MAX_HEIGHT_RATIO = 1.5;
/** The radius is rounded up to a power of this, so that a pan or a slight zoom keeps the same clusters. */
const RADIUS_STEP = 1.1;
/** About 1 m. */
const MIN_RADIUS_DEGREES = 0.00001;
/** About 100 m. */
const SAME_GROUNDS_DELTA = 0.001;

export interface SpotPin {
  spot: Spot;
  variant: 'visited' | 'unvisited' | 'bookmarked';
}

export interface PinCluster extends Coordinates {
  /** A cluster of one is drawn as that pin. */
  pins: [SpotPin, ...SpotPin[]];
}

interface IndexedPin {
  pin: SpotPin;
  pinIndex: number;
}

/**
 * Returns at most `MAX_MARKER_COUNT` clusters, which hold the pins in and around `viewport`. No two are closer
 * than the viewport's width divided by `markersPerRow`.
 */
export function clusterPins(
  pins: readonly SpotPin[],
  viewport: Viewport,
  markersPerRow: number,
): PinCluster[] {
  const maxLatOffset = viewport.latDelta * (0.5 + OVERSCAN);
  const maxLngOffset = viewport.lngDelta * (0.5 + OVERSCAN);
  const visiblePins = pins.filter(
    ({ spot }) =>
      Math.abs(spot.lat - viewport.lat) <= maxLatOffset && Math.abs(spot.lng - viewport.lng) <= maxLngOffset,
  );

  // A tall, narrow viewport is widened to fit the screen.
  const widthDegrees = Math.max(viewport.lngDelta, viewport.latDelta / MAX_HEIGHT_RATIO);
  const minRadiusDegrees = Math.max(widthDegrees / markersPerRow, MIN_RADIUS_DEGREES);
  let radiusDegrees = RADIUS_STEP ** Math.ceil(Math.log(minRadiusDegrees) / Math.log(RADIUS_STEP));
  let clusters = clusterByRadius(visiblePins, radiusDegrees);
  while (clusters.length > MAX_MARKER_COUNT) {
    radiusDegrees *= Math.SQRT2;
    clusters = clusterByRadius(visiblePins, radiusDegrees);
  }
  return clusters;
}

function clusterByRadius(pins: readonly SpotPin[], radiusDegrees: number): PinCluster[] {
  // At zoom 0 one tile covers the world, so an extent of 360 gives the radius in degrees of longitude.
  const index = new Supercluster<IndexedPin>({ minZoom: 0, maxZoom: 0, extent: 360, radius: radiusDegrees });
  index.load(
    pins.map((pin, pinIndex) => ({
      type: 'Feature',
      properties: { pin, pinIndex },
      geometry: { type: 'Point', coordinates: [pin.spot.lng, pin.spot.lat] },
    })),
  );

  return index.getClusters([-180, -90, 180, 90], 0).map(({ properties }) => {
    const members =
      'cluster' in properties
        ? index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties)
        : [properties];
    // A cluster forms around its first pin, so the first pins are a radius apart. The centres need not be.
    const { spot } = members.reduce((first, member) =>
      member.pinIndex < first.pinIndex ? member : first,
    ).pin;
    return { lat: spot.lat, lng: spot.lng, pins: members.map(({ pin }) => pin) as PinCluster['pins'] };
  });
}

/** True when zooming in would not usefully separate `spots`, so the user has to choose from a list. */
export function areOnSameGrounds(spots: readonly Coordinates[]): boolean {
  const { latDelta, lngDelta } = getBoundingViewport(spots);
  return Math.max(latDelta, lngDelta) < SAME_GROUNDS_DELTA;
}
