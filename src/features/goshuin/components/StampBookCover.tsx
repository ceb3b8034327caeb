import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect, Text as SvgText } from 'react-native-svg';

import { CARD_SHADOW, FIXED_COLORS, TYPOGRAPHY } from '../../../constants/theme';
import { PAGE_ASPECT_RATIO, PAGE_RADIUS } from './pageDimensions';

// The drawing is in a 120 x 170 box.
const TITLE_CHARACTERS = ['御', '朱', '印', '帳'];
const WAVE_RADIUS = 15;
const WAVE_ROW_COUNT = 7;

/** One row of the overlapping waves (seigaiha) on a book's cloth. */
function getWaveRowPath(rowIndex: number): string {
  const y = 132 + rowIndex * (WAVE_RADIUS / 2);
  return Array.from({ length: 5 }, (_, index) => {
    const x = (index * 2 + (rowIndex % 2)) * WAVE_RADIUS;
    return [1, 0.72, 0.44]
      .map((scale) => scale * WAVE_RADIUS)
      .map((radius) => `M${x - radius} ${y}a${radius} ${radius} 0 0 1 ${radius * 2} 0`)
      .join('');
  }).join('');
}

const WAVE_ROW_PATHS = Array.from({ length: WAVE_ROW_COUNT }, (_, rowIndex) => getWaveRowPath(rowIndex));

/** Decorative: show the book's name beside it. */
export function StampBookCover({ clothColor }: { clothColor: string }) {
  return (
    <View aria-hidden style={styles.cover}>
      <Svg width="100%" height="100%" viewBox="0 0 120 170">
        <Rect width={120} height={170} fill={clothColor} />
        <Circle cx={82} cy={62} r={17} fill={FIXED_COLORS.goldGradient[0]} opacity={0.9} />
        <Path
          d="M56 70h30M70 78h34"
          stroke={FIXED_COLORS.paper}
          strokeWidth={5}
          strokeLinecap="round"
          opacity={0.75}
        />
        <G fill={clothColor} stroke={FIXED_COLORS.goldGradient[0]} strokeWidth={0.7}>
          {WAVE_ROW_PATHS.map((path) => (
            <Path key={path} d={path} />
          ))}
        </G>
        <Rect x={114} width={6} height={170} fill={FIXED_COLORS.ink} opacity={0.2} />
        <Rect x={11} y={11} width={28} height={88} fill={FIXED_COLORS.paper} />
        <Rect
          x={13.5}
          y={13.5}
          width={23}
          height={83}
          fill="none"
          stroke={FIXED_COLORS.gold}
          strokeWidth={0.6}
        />
        {TITLE_CHARACTERS.map((character, index) => (
          <SvgText
            key={character}
            x={25}
            y={33 + index * 18}
            fontFamily={TYPOGRAPHY.name.fontFamily}
            fontSize={15}
            fontWeight="700"
            textAnchor="middle"
            fill={FIXED_COLORS.ink}
          >
            {character}
          </SvgText>
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    aspectRatio: PAGE_ASPECT_RATIO,
    borderRadius: PAGE_RADIUS,
    overflow: 'hidden',
    boxShadow: CARD_SHADOW,
  },
});
