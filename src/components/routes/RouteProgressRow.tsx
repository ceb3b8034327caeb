import type { Route } from '@meguricho/domain/catalog/route';
import { countVisitedSites } from '@meguricho/domain/progress/progress';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '../../constants/theme';
import { useSession } from '../../contexts/SessionContext';
import { useProgress } from '../../hooks/progress/useProgress';
import { useRouteProgressCaption } from '../../hooks/progress/useRouteProgressCaption';
import { useFormat } from '../../hooks/useFormat';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { Icon } from '../ui/Icon';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface RouteProgressRowProps {
  route: Route;
  /** The spot that the user is at or looking at. The next site and its distance are counted from there. */
  spotId?: string;
  onPress?: () => void;
}

/** A padded row for a `RowGroup`. */
export function RouteProgressRow({ route, spotId, onPress }: RouteProgressRowProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const hasLargeText = useHasLargeText();
  const { hasPremium } = useSession();
  const visitedCount = countVisitedSites(route, useProgress().visitedSpots);
  const caption = useRouteProgressCaption(route, spotId);
  const isProgressShown = hasPremium || visitedCount > 0;
  const Row = onPress ? Touchable : View;

  return (
    <Row accessible onPress={onPress} style={styles.row}>
      <View style={!hasLargeText && styles.heading}>
        <Text variant="bodyStrong" style={!hasLargeText && styles.name}>
          {format.getName(route)}
        </Text>
        {isProgressShown ? (
          <Text variant="bodyStrong">{`${visitedCount}/${route.siteCount}`}</Text>
        ) : (
          <Text variant="caption" color="textSecondary">
            {t('routes.siteCount', { count: route.siteCount })}
          </Text>
        )}
        {onPress && !hasLargeText && <Icon name="chevron-forward" size={16} color="textSecondary" />}
      </View>
      {isProgressShown && <ProgressBar value={visitedCount} max={route.siteCount} />}
      {!!caption && (
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, gap: 6, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  name: { flex: 1 },
});
