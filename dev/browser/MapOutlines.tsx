import { PREFECTURE_OUTLINES } from '@meguricho/domain/geography/prefectureOutlines';
import type { GeoProjection } from 'd3-geo';

const LIGHT_COLORS = { sea: '#C9DDE8', land: '#EFEBDD', border: '#BDB5A0' };
const DARK_COLORS = { sea: '#0B1422', land: '#22314E', border: '#4A5A75' };

const RINGS = PREFECTURE_OUTLINES.features.flatMap((feature) => feature.geometry.coordinates.flat());

export function MapOutlines({ projection, isDark }: { projection: GeoProjection; isDark: boolean }) {
  const colors = isDark ? DARK_COLORS : LIGHT_COLORS;
  const path = RINGS.map(
    (ring) => `M${ring.map(([lng = 0, lat = 0]) => projection([lng, lat])).join('L')}Z`,
  ).join('');
  return (
    <svg aria-hidden width="100%" height="100%" style={{ position: 'absolute', background: colors.sea }}>
      <path d={path} fill={colors.land} stroke={colors.border} strokeLinejoin="round" />
    </svg>
  );
}
