import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RouteProgressList } from '../../../components/routes/RouteProgressList';
import { SpotRow } from '../../../components/spots/SpotRow';
import { Icon } from '../../../components/ui/Icon';
import { Notice } from '../../../components/ui/Notice';
import { RowGroup } from '../../../components/ui/RowGroup';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import { SkeletonRows } from '../../../components/ui/Skeleton';
import { SPACING } from '../../../constants/theme';
import { useCatalog } from '../../../hooks/catalog/useCatalog';
import type { SpotState } from '../../../hooks/catalog/useSpot';

/** Links to the visit's spot and to the routes that it is on. */
export function SpotSection({ spot, status, retry }: SpotState) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const catalog = useCatalog();

  if (status === 'loading') return <SkeletonRows rowCount={1} />;
  if (!spot) {
    return (
      <Notice
        message={t('visits.detail.placeUnavailable')}
        action={{ label: t('common.retry'), onPress: retry }}
      />
    );
  }

  const routes = catalog.getRoutesForSpot(spot.id);
  return (
    <>
      <View style={styles.section}>
        <SectionHeader title={t('visits.detail.place')} />
        <RowGroup>
          <SpotRow
            spot={spot}
            trailing={<Icon name="chevron-forward" size={16} color="textSecondary" />}
            onPress={() => navigation.navigate('SpotDetail', { spotId: spot.id })}
          />
        </RowGroup>
      </View>
      {routes.length > 0 && (
        <View style={styles.section}>
          <SectionHeader title={t('visits.detail.routes')} />
          <RouteProgressList routes={routes} spotId={spot.id} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.xs },
});
