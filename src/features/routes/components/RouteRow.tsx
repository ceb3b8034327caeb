import { getBadgeCode, type Badge } from '@meguricho/domain/progress/badges';
import type { RouteSummary } from '@meguricho/domain/routes/routeList';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BadgeSeal } from '../../../components/art/BadgeSeal';
import { DetailLine } from '../../../components/DetailLine';
import { ProgressBar } from '../../../components/ui/ProgressBar';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { ROW_STYLE } from '../../../constants/lists';
import { SPACING } from '../../../constants/theme';
import { useSession } from '../../../contexts/SessionContext';
import { useEarnedBadgeCodes } from '../../../hooks/progress/useProgress';
import { useFormat } from '../../../hooks/useFormat';
import { useRouteAreaName } from '../hooks/useRouteAreaName';

/** A free user sees progress only on the routes that they have started. */
export const RouteRow = memo(function RouteRow({ route, visitedCount, status }: RouteSummary) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { hasPremium } = useSession();
  const areaName = useRouteAreaName(route);
  const badge: Badge = { kind: 'route', routeId: route.id };
  const isBadgeEarned = useEarnedBadgeCodes().has(getBadgeCode(badge));
  const isProgressShown = hasPremium || status !== 'notStarted';
  const siteCountText = !isProgressShown && t('routes.siteCount', { count: route.siteCount });

  return (
    <Touchable onPress={() => navigation.navigate('RouteDetail', { routeId: route.id })} style={styles.row}>
      <BadgeSeal badge={badge} isLocked={!isBadgeEarned} size={44} />
      <View style={styles.fill}>
        <Text variant="name">{format.getName(route)}</Text>
        <DetailLine details={[format.getSecondaryName(route), areaName, siteCountText]} />
        {isProgressShown && (
          <View style={styles.progress}>
            <ProgressBar value={visitedCount} max={route.siteCount} style={styles.fill} />
            <Text variant="captionStrong" style={styles.figure}>{`${visitedCount}/${route.siteCount}`}</Text>
          </View>
        )}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: ROW_STYLE,
  fill: { flex: 1 },
  progress: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginTop: 2 },
  figure: { minWidth: 40, textAlign: 'right' },
});
