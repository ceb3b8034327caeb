import { clamp } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { FIXED_COLORS, type ThemeColors } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { BUILDING_PATHS } from './buildingPaths';

const MIN_HEIGHT = 84;
const MAX_HEIGHT = 150;
/** Leaves room for the message and its action on a short phone or with large text. */
const MAX_WINDOW_HEIGHT_FRACTION = 0.19;

/** Each motif is drawn in a 200 x 150 box and stands on y = 128. */
const MOTIFS = {
  gate: (colors) => (
    <Path
      d={BUILDING_PATHS.shrine}
      fill={colors.seal}
      fillRule="evenodd"
      transform="translate(52 38) scale(2)"
    />
  ),
  pagoda: (colors) => (
    <Path
      d={BUILDING_PATHS.temple}
      fill={colors.temple}
      fillRule="evenodd"
      transform="translate(47 29) scale(2.2)"
    />
  ),
  book: (colors) => (
    <G>
      <Path d="M50 52L100 58L150 52V124L100 130L50 124Z" fill={colors.temple} />
      <Path
        d="M55 47L100 54V124L55 118ZM145 47L100 54V124L145 118Z"
        fill={FIXED_COLORS.paper}
        stroke={colors.borderStrong}
        strokeWidth={1}
      />
      <Rect
        x={110}
        y={74}
        width={25}
        height={25}
        rx={2}
        fill="none"
        stroke={FIXED_COLORS.vermilion}
        strokeWidth={2.5}
      />
      <Path
        d={BUILDING_PATHS.shrine}
        fill={FIXED_COLORS.vermilion}
        fillRule="evenodd"
        transform="translate(113.5 77.5) scale(0.375)"
      />
      <Path
        d="M139 57v4M139 65v5M107 104v4M107 112v5"
        stroke={FIXED_COLORS.ink}
        strokeWidth={2.5}
        strokeLinecap="round"
      />
      <Rect
        x={65}
        y={74}
        width={25}
        height={25}
        rx={2}
        fill="none"
        stroke={colors.borderStrong}
        strokeWidth={1.5}
        strokeDasharray="4 3"
      />
    </G>
  ),
  search: (colors) => (
    <G>
      <Circle cx={94} cy={74} r={34} fill={colors.surface} stroke={colors.temple} strokeWidth={7} />
      <Path d="M120 100L142 123" stroke={colors.temple} strokeWidth={10} strokeLinecap="round" />
      <Path
        d={BUILDING_PATHS.shrine}
        fill={colors.seal}
        fillRule="evenodd"
        transform="translate(74.8 54) scale(0.8)"
      />
    </G>
  ),
  pin: (colors) => (
    <G>
      <Path d="M100 128C84 106 68 92 68 70a32 32 0 0 1 64 0c0 22-16 36-32 58Z" fill={colors.seal} />
      <Circle cx={100} cy={70} r={21} fill={colors.surface} />
      <Path
        d={BUILDING_PATHS.temple}
        fill={colors.temple}
        fillRule="evenodd"
        transform="translate(85.6 55) scale(0.6)"
      />
    </G>
  ),
  pilgrims: (colors) => (
    <G>
      <Path d="M62 128q2-46 20-46t20 46Z" fill={colors.temple} />
      <Path d="M104 128q2-36 17-36t17 36Z" fill={colors.seal} />
      <Path d="M54 82L82 58l28 24q-28 8-56 0ZM98 93l23-20l23 20q-23 7-46 0Z" fill={colors.mapShade3} />
      <Path d="M52 92v36M148 100v28" stroke={colors.textSecondary} strokeWidth={3} strokeLinecap="round" />
    </G>
  ),
  bell: (colors) => (
    <G>
      <Path
        d="M58 128V44M142 128V44M48 44H152M100 44V58"
        stroke={colors.seal}
        strokeWidth={6}
        strokeLinecap="round"
      />
      <Path d="M77 112c3-8 2-20 3-34q1-21 20-21t20 21c1 14 0 26 3 34Z" fill={colors.temple} />
      <Path d="M80 80H120M79 102H121" stroke={colors.accentSurface} strokeWidth={2} />
      <Circle cx={100} cy={91} r={5} fill={colors.accent} />
    </G>
  ),
  clouds: (colors) => (
    <G>
      <Path d="M40 128Q76 98 90 56H110Q124 98 160 128Z" fill={colors.temple} />
      <Path
        d="M90 56H110Q113 66 118 76L108 71L100 79L92 71L82 76Q87 66 90 56Z"
        fill={FIXED_COLORS.onNavy}
        stroke={colors.temple}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
      <Path
        d="M30 92H72M44 101H90M126 88H170"
        stroke={FIXED_COLORS.onNavySecondary}
        strokeWidth={10}
        strokeLinecap="round"
      />
    </G>
  ),
} satisfies Record<string, (colors: ThemeColors) => ReactElement>;

export type EmptyPictureName = keyof typeof MOTIFS;

export function EmptyPicture({ name }: { name: EmptyPictureName }) {
  const { colors } = useTheme();
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const height = clamp((windowHeight * MAX_WINDOW_HEIGHT_FRACTION) / fontScale, MIN_HEIGHT, MAX_HEIGHT);
  return (
    <Svg aria-hidden width={200} height={height} viewBox="0 0 200 150">
      <Circle cx={100} cy={72} r={66} fill={colors.accentSurface} />
      <Circle cx={146} cy={30} r={13} fill={colors.accent} />
      <Ellipse cx={100} cy={131} rx={84} ry={10} fill={colors.border} />
      {MOTIFS[name](colors)}
    </Svg>
  );
}
