import type { SpotCategory } from '@meguricho/domain/catalog/spot';
import { LinearGradient } from 'expo-linear-gradient';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { LANDSCAPE_COLORS, LANDSCAPE_GROUND_COLOR, LANDSCAPE_SUN_COLOR } from '../../constants/artColors';
import { BUILDING_PATHS } from './buildingPaths';

interface CategoryPictureProps {
  category: SpotCategory;
  /** Must give the picture a size. It fills that size, cropping the landscape's sides. */
  style?: StyleProp<ViewStyle>;
}

/** Stands in for the photo of a visit or spot that has none. */
export function CategoryPicture({ category, style }: CategoryPictureProps) {
  const { skyTop, skyBottom, hills, building } = LANDSCAPE_COLORS[category];
  return (
    <LinearGradient aria-hidden colors={[skyTop, skyBottom]} style={[styles.picture, style]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 540 180"
        preserveAspectRatio="xMidYMax slice"
        style={StyleSheet.absoluteFill}
      >
        <Circle cx={376} cy={56} r={25} fill={LANDSCAPE_SUN_COLOR} opacity={0.6} />
        <Path d="M0 120Q70 96 120 92T230 112T340 96T440 100T540 84V180H0Z" fill={hills} opacity={0.2} />
        <Path d="M0 132Q90 160 170 132T320 136T460 140T540 126V180H0Z" fill={hills} opacity={0.34} />
        <Path
          d={BUILDING_PATHS[category]}
          fill={building}
          fillRule="evenodd"
          transform="translate(205.2 43) scale(2.7)"
        />
        <Rect y={164} width={540} height={16} fill={LANDSCAPE_GROUND_COLOR} />
      </Svg>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({ picture: { overflow: 'hidden' } });
