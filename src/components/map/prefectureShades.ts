import type { ColorName } from '../../constants/theme';

/** In ascending order of `minSpotCount`. */
export const PREFECTURE_SHADES = [
  { minSpotCount: 0, label: '0', color: 'mapShade0' },
  { minSpotCount: 1, label: '1–2', color: 'mapShade1' },
  { minSpotCount: 3, label: '3–9', color: 'mapShade2' },
  { minSpotCount: 10, label: '10+', color: 'mapShade3' },
] as const;

export function getShadeColor(spotCount: number): ColorName {
  const shades = PREFECTURE_SHADES.filter(({ minSpotCount }) => minSpotCount <= spotCount);
  return (shades.at(-1) ?? PREFECTURE_SHADES[0]).color;
}
