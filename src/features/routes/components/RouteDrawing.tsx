import type { Route } from '@meguricho/domain/catalog/route';
import type { Point } from '@meguricho/domain/map/viewBox';
import type { SpotIdLookup } from '@meguricho/domain/progress/progress';
import { DRAWING_SIZE, layOutRoute } from '@meguricho/domain/routes/routeLayout';
import { memo, useId, useMemo } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Circle, Defs, Path, Polyline, RadialGradient, Stop } from 'react-native-svg';

import { Text } from '../../../components/ui/Text';
import { FIXED_COLORS } from '../../../constants/theme';
import { useCatalog } from '../../../hooks/catalog/useCatalog';
import { useFormat } from '../../../hooks/useFormat';

const CENTER = DRAWING_SIZE / 2;
const DOT_OUTLINE_WIDTH = 0.5;
const GRID_PATH = Array.from({ length: 9 }, (_, index) => (DRAWING_SIZE * (index + 1)) / 10)
  .map((offset) => `M${offset},0V${DRAWING_SIZE}M0,${offset}H${DRAWING_SIZE}`)
  .join('');

interface RouteDrawingProps {
  route: Route;
  visitedSpotIds: SpotIdLookup;
  /** Drawn with a ring around it. */
  nextSpotId?: string;
  hasScaleBar?: boolean;
  /** Must give the drawing a width. It is square. */
  style: StyleProp<ViewStyle>;
}

function getDotRadius({ siteCount, region }: Route): number {
  if (siteCount <= 15) return 4.2;
  if (siteCount <= 40) return 2.9;
  return region === 'nationwide' ? 1.6 : 2.3;
}

/** One path for all of `points`, because each SVG element is a native view and a route has up to 200 sites. */
function createDotsPath(points: readonly Point[], radius: number): string {
  const arc = `a${radius},${radius} 0 1 0`;
  return points
    .map(({ x, y }) => `M${x - radius},${y}${arc} ${2 * radius},0${arc} ${-2 * radius},0`)
    .join('');
}

/** The sites on their land, with a grid behind a small route. Drawn for a navy background. */
export const RouteDrawing = memo(function RouteDrawing({
  route,
  visitedSpotIds,
  nextSpotId,
  hasScaleBar = false,
  style,
}: RouteDrawingProps) {
  const catalog = useCatalog();
  const format = useFormat();
  const gradientId = useId();
  const { points, landShapes, hasGrid, scaleBar } = useMemo(
    () => layOutRoute(route.sites.flatMap(({ spotId }) => catalog.getSpot(spotId) ?? [])),
    [catalog, route],
  );
  const fadingPaint = `url(#${gradientId})`;
  const dotRadius = getDotRadius(route);
  const nextPoint = points.find(({ spotId }) => spotId === nextSpotId);
  const visitedPoints = points.filter(({ spotId }) => visitedSpotIds.has(spotId));
  const unvisitedPoints = points.filter(({ spotId }) => !visitedSpotIds.has(spotId));

  function renderDots(dots: typeof points, fill: string) {
    if (dots.length === 0) return null;
    return (
      <>
        <Path d={createDotsPath(dots, dotRadius + DOT_OUTLINE_WIDTH)} fill={FIXED_COLORS.navy} />
        <Path d={createDotsPath(dots, dotRadius)} fill={fill} />
      </>
    );
  }

  return (
    <View aria-hidden style={[styles.frame, style]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${DRAWING_SIZE} ${DRAWING_SIZE}`}>
        <Defs>
          <RadialGradient id={gradientId} gradientUnits="userSpaceOnUse" cx={CENTER} cy={CENTER} r={CENTER}>
            <Stop offset={0.8} stopColor={FIXED_COLORS.onNavy} stopOpacity={1} />
            <Stop offset={1} stopColor={FIXED_COLORS.onNavy} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        {hasGrid && (
          <>
            <Circle cx={CENTER} cy={CENTER} r={CENTER} fill={fadingPaint} fillOpacity={0.04} />
            <Path d={GRID_PATH} stroke={fadingPaint} strokeOpacity={0.14} strokeWidth={0.6} />
          </>
        )}
        {landShapes.map(({ prefectureCode, path, hasSite }) => (
          <Path
            key={prefectureCode}
            d={path}
            fill={fadingPaint}
            fillOpacity={hasSite ? 0.13 : 0.05}
            stroke={fadingPaint}
            strokeOpacity={hasSite ? 0.2 : 0.07}
            strokeWidth={0.5}
            strokeLinejoin="round"
          />
        ))}
        {route.region !== 'nationwide' && (
          <Polyline
            points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
            fill="none"
            stroke={FIXED_COLORS.onNavySecondary}
            strokeOpacity={0.55}
            strokeWidth={0.8}
            strokeLinejoin="round"
            strokeDasharray={route.isNumbered ? undefined : [2, 3]}
          />
        )}
        {renderDots(unvisitedPoints, FIXED_COLORS.onNavySecondary)}
        {renderDots(visitedPoints, FIXED_COLORS.gold)}
        {nextPoint && (
          <Circle
            cx={nextPoint.x}
            cy={nextPoint.y}
            r={dotRadius + 3}
            fill="none"
            stroke={FIXED_COLORS.onNavy}
            strokeWidth={1.2}
          />
        )}
      </Svg>
      {hasScaleBar && (
        <View style={styles.scale}>
          <Text variant="caption" color="textSecondary" allowFontScaling={false} style={styles.scaleLabel}>
            {format.formatDistance(scaleBar.meters)}
          </Text>
          <View style={[styles.scaleBar, { width: `${(100 * scaleBar.length) / DRAWING_SIZE}%` }]} />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { aspectRatio: 1 },
  scale: { position: 'absolute', left: 0, right: 0, bottom: 0, alignItems: 'flex-end' },
  scaleLabel: { fontSize: 11, lineHeight: 14 },
  scaleBar: { height: 4, borderWidth: 1, borderTopWidth: 0, borderColor: FIXED_COLORS.onNavySecondary },
});
