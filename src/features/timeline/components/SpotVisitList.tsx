import type { Spot } from '@meguricho/domain/catalog/spot';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { VisitCardList } from '../../../components/community/VisitCardList';
import { SpotRow } from '../../../components/spots/SpotRow';
import { Card } from '../../../components/ui/Card';
import { EmptyState } from '../../../components/ui/EmptyState';
import { SPACING } from '../../../constants/theme';
import { usePublicVisits } from '../../../hooks/community/usePublicVisits';

/** Everyone's public visits to `spot`, under a row that opens its page. */
export function SpotVisitList({ spot }: { spot: Spot }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const list = usePublicVisits({ spotId: spot.id });

  return (
    <VisitCardList
      list={list}
      header={
        <Card isFlush style={styles.spot}>
          <SpotRow spot={spot} onPress={() => navigation.navigate('SpotDetail', { spotId: spot.id })} />
        </Card>
      }
      emptyState={
        <EmptyState
          picture="pagoda"
          title={t('timeline.empty.title')}
          message={t('timeline.search.noVisits')}
          action={{
            label: t('timeline.empty.record'),
            onPress: () => navigation.navigate('Record', { spotId: spot.id }),
          }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ spot: { marginBottom: SPACING.md } });
