import type { SpotCategory } from '@meguricho/domain/catalog/spot';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../hooks/useTheme';
import { BUILDING_BOX_SIZE, BUILDING_PATHS } from './buildingPaths';

interface CategoryIconProps {
  category: SpotCategory;
  size?: number;
  /** Replaces the category's own colour. */
  fill?: string;
}

export function CategoryIcon({ category, size = 22, fill }: CategoryIconProps) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${BUILDING_BOX_SIZE} ${BUILDING_BOX_SIZE}`}>
      <Path d={BUILDING_PATHS[category]} fill={fill ?? colors[category]} fillRule="evenodd" />
    </Svg>
  );
}
