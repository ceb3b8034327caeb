import { PREFECTURE_COUNT, type Region } from '@meguricho/domain/geography/prefectures';
import {
  getPrefectureShapes,
  getRegionViewBox,
  INSET,
  INSET_VIEW_BOX,
  OKINAWA_CODE,
} from '@meguricho/domain/map/japanLayout';
import { JAPAN_VIEW_BOX, MAP_ASPECT_RATIO, type ViewBox } from '@meguricho/domain/map/viewBox';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { useFormat } from '../../hooks/useFormat';
import { useTheme } from '../../hooks/useTheme';
import { getShadeColor } from './prefectureShades';

const INSET_CORNER = 110;
const INSET_RIGHT = INSET.x + INSET.width;
const INSET_BOTTOM = INSET.y + INSET.height;
const INSET_BORDER_PATH = `M${INSET.x},${INSET_BOTTOM}H${INSET_RIGHT - INSET_CORNER}L${INSET_RIGHT},${INSET_BOTTOM - INSET_CORNER}V${INSET.y}`;

interface ShapesProps {
  spotCountByPrefecture: ReadonlyMap<number, number>;
  highlightedPrefectureCode?: number | null;
}

interface PrefectureMapProps extends ShapesProps {
  /** Zooms to the region, or to the inset when Okinawa is highlighted. */
  focusRegion?: Region;
  /** The part of the map to show when there is no `focusRegion`. */
  viewBox?: ViewBox;
}

/** Fills its parent's width. It is SVG because the native map does not fill polygons reliably. */
export function PrefectureMap({ focusRegion, viewBox = JAPAN_VIEW_BOX, ...props }: PrefectureMapProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const isOkinawaHighlighted = props.highlightedPrefectureCode === OKINAWA_CODE;
  const focusViewBox = useMemo(
    () => focusRegion && (isOkinawaHighlighted ? INSET_VIEW_BOX : getRegionViewBox(focusRegion)),
    [focusRegion, isOkinawaHighlighted],
  );
  const { x, y, width, height } = focusViewBox ?? viewBox;

  const visitedCodes = [...props.spotCountByPrefecture.keys()].sort((a, b) => a - b);
  const label = t('map.prefectureMap', {
    visitedCount: visitedCodes.length,
    totalCount: PREFECTURE_COUNT,
    names: visitedCodes.map(format.getPrefectureName).join(t('map.nameSeparator')),
  });

  return (
    <View accessible role="img" aria-label={label.trim()} style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={`${x} ${y} ${width} ${height}`}>
        <PrefectureShapes {...props} />
      </Svg>
    </View>
  );
}

/** Memoised, so that a pinch or drag changes only the view box. */
const PrefectureShapes = memo(function PrefectureShapes({
  spotCountByPrefecture,
  highlightedPrefectureCode,
}: ShapesProps) {
  const { colors } = useTheme();
  const shapes = getPrefectureShapes();
  const highlightedShape = shapes.find(({ prefectureCode }) => prefectureCode === highlightedPrefectureCode);

  return (
    <G strokeLinejoin="round">
      <Path d={INSET_BORDER_PATH} fill="none" stroke={colors.border} vectorEffect="non-scaling-stroke" />
      {shapes.map(({ prefectureCode, path }) => (
        <Path
          key={prefectureCode}
          testID={`prefecture-${prefectureCode}`}
          d={path}
          fill={colors[getShadeColor(spotCountByPrefecture.get(prefectureCode) ?? 0)]}
          stroke={colors.surface}
          strokeWidth={0.6}
          vectorEffect="non-scaling-stroke"
        />
      ))}
      {highlightedShape && (
        <Path
          d={highlightedShape.path}
          fill="none"
          stroke={colors.seal}
          strokeWidth={1.5}
          vectorEffect="non-scaling-stroke"
        />
      )}
    </G>
  );
});

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: MAP_ASPECT_RATIO, overflow: 'hidden' },
});
