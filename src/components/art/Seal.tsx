import { memo } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import type { ColorName } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import sealGlyphs from './sealGlyphs.generated.json';

const GLYPH_PATHS: Record<string, string> = sealGlyphs;
const GLYPH_BOX_SIZE = 200;
const GLYPH_SIZE_BY_LENGTH = [0, 56, 34, 24];

interface SealProps {
  /** One to three characters from `sealInscriptions.ts`, or a short prefecture name. */
  inscription: string;
  color?: ColorName;
  size?: number;
}

/** A round seal with a vertical brush inscription. Decorative: show its name beside it. */
export const Seal = memo(function Seal({ inscription, color = 'seal', size = 64 }: SealProps) {
  const inkColor = useTheme().colors[color];
  const characters = Array.from(inscription);
  const glyphSize = GLYPH_SIZE_BY_LENGTH[characters.length] ?? 0;
  const left = 50 - glyphSize / 2;
  const top = 50 - (glyphSize * characters.length) / 2;

  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Circle cx={50} cy={50} r={48} fill="none" stroke={inkColor} strokeWidth={3.5} />
      <Circle cx={50} cy={50} r={42} fill="none" stroke={inkColor} strokeWidth={1.2} />
      {characters.map((character, index) => (
        <Path
          key={index}
          d={GLYPH_PATHS[character]}
          fill={inkColor}
          stroke={inkColor}
          strokeWidth={3}
          transform={`translate(${left} ${top + index * glyphSize}) scale(${glyphSize / GLYPH_BOX_SIZE})`}
        />
      ))}
    </Svg>
  );
});
