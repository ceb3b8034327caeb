import type { Coordinates } from '@meguricho/domain/geography/coordinates';
import type { Viewport } from '@meguricho/domain/map/viewport';
import { geoMercator, type GeoProjection } from 'd3-geo';

const RADIANS_PER_DEGREE = Math.PI / 180;

export interface Size {
  width: number;
  height: number;
}

export interface MapCamera extends Coordinates {
  /** Pixels per radian of longitude. */
  scale: number;
}

/** Shows all of `viewport`, as a native map does. */
export function fitCamera({ lat, lng, latDelta, lngDelta }: Viewport, { width, height }: Size): MapCamera {
  const mercatorLatDelta = latDelta / Math.cos(lat * RADIANS_PER_DEGREE);
  return { lat, lng, scale: Math.min(width / lngDelta, height / mercatorLatDelta) / RADIANS_PER_DEGREE };
}

export function getVisibleViewport({ lat, lng, scale }: MapCamera, { width, height }: Size): Viewport {
  const degreesPerPixel = 1 / (scale * RADIANS_PER_DEGREE);
  const latDelta = height * degreesPerPixel * Math.cos(lat * RADIANS_PER_DEGREE);
  return { lat, lng, latDelta, lngDelta: width * degreesPerPixel };
}

export function createProjection({ lat, lng, scale }: MapCamera, { width, height }: Size): GeoProjection {
  return geoMercator()
    .center([lng, lat])
    .scale(scale)
    .translate([width / 2, height / 2]);
}

export function getCoordinatesAt(projection: GeoProjection, x: number, y: number): Coordinates {
  const [lng = 0, lat = 0] = projection.invert?.([x, y]) ?? [];
  return { lat, lng };
}
