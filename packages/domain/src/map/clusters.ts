import Supercluster from 'supercluster';

import type { Spot } from '../catalog/spot';
import type { Coordinates } from '../geography/coordinates';
import { getBoundingViewport, type Viewport } from './viewport';

export const MAX_MARKER_COUNT = 100;

/** Pins merge when they are closer than the viewport's width divided by this, to the nearest zoom level. */
const MARKERS_PER_ROW = 7;
/** Markers are also mounted this far outside the viewport, as a fraction of its span, ready for a pan. */
const OVERSCAN = 0.25;
const MAX_HEIGHT_RATIO = 1.5;
const MAX_ZOOM = 22;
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

/** Returns at most `MAX_MARKER_COUNT` clusters, which hold the pins in and around `viewport`. */
export function clusterPins(pins: readonly SpotPin[], viewport: Viewport): PinCluster[] {
  const maxLatOffset = viewport.latDelta * (0.5 + OVERSCAN);
  const maxLngOffset = viewport.lngDelta * (0.5 + OVERSCAN);
  const visiblePins = pins.filter(
    ({ spot }) =>
      Math.abs(spot.lat - viewport.lat) <= maxLatOffset && Math.abs(spot.lng - viewport.lng) <= maxLngOffset,
  );

  // A tall, narrow viewport is widened to fit the screen.
  const widthDegrees = Math.max(viewport.lngDelta, viewport.latDelta / MAX_HEIGHT_RATIO);
  let zoom = Math.min(Math.max(Math.round(Math.log2(360 / widthDegrees)), 0), MAX_ZOOM);
  let clusters = clusterAtZoom(visiblePins, zoom);
  while (clusters.length > MAX_MARKER_COUNT) {
    zoom -= 1;
    clusters = clusterAtZoom(visiblePins, zoom);
  }
  return clusters;
}

// Indexing one zoom level is several times faster than indexing all of them up front.
function clusterAtZoom(pins: readonly SpotPin[], zoom: number): PinCluster[] {
  const index = new Supercluster<SpotPin>({
    minZoom: zoom,
    maxZoom: zoom,
    radius: 1,
    extent: MARKERS_PER_ROW,
  });
  index.load(
    pins.map((pin) => ({
      type: 'Feature',
      properties: pin,
      geometry: { type: 'Point', coordinates: [pin.spot.lng, pin.spot.lat] },
    })),
  );

  return index.getClusters([-180, -90, 180, 90], zoom).map(({ geometry, properties }) => {
    const [lng = 0, lat = 0] = geometry.coordinates;
    const members =
      'cluster' in properties
        ? index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties)
        : [properties];
    return { lat, lng, pins: members as PinCluster['pins'] };
  });
}

/** True when zooming in would not usefully separate `spots`, so the user has to choose from a list. */
export function areOnSameGrounds(spots: readonly Coordinates[]): boolean {
  const { latDelta, lngDelta } = getBoundingViewport(spots);
  return Math.max(latDelta, lngDelta) < SAME_GROUNDS_DELTA;
}
