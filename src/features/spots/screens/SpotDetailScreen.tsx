import { useTranslation } from 'react-i18next';

import { VisitCardList } from '../../../components/community/VisitCardList';
import { Button } from '../../../components/ui/Button';
import { Header } from '../../../components/ui/Header';
import { Notice } from '../../../components/ui/Notice';
import { Screen } from '../../../components/ui/Screen';
import { useLoadSpots, useSpot } from '../../../hooks/catalog/useSpot';
import { usePublicVisits } from '../../../hooks/community/usePublicVisits';
import type { RootScreenProps } from '../../../navigation/routeParams';
import { BookmarkButton } from '../components/BookmarkButton';
import { SpotOverview } from '../components/SpotOverview';
import { SpotPlaceholder } from '../components/SpotPlaceholder';

export function SpotDetailScreen({ navigation, route }: RootScreenProps<'SpotDetail'>) {
  const { t } = useTranslation();
  const { spotId } = route.params;
  const { spot, ...spotState } = useSpot(spotId);
  // A link or another user's visit can open a spot that is not on the device, and Record reads only the device.
  useLoadSpots([spotId]);
  const publicVisits = usePublicVisits({ spotId });

  if (!spot) {
    return (
      <Screen isScrollable header={<Header title={t('spots.title')} />}>
        <SpotPlaceholder {...spotState} />
      </Screen>
    );
  }

  return (
    <Screen
      header={
        <Header title={t('spots.title')}>
          <BookmarkButton spot={spot} />
        </Header>
      }
      footer={
        <Button
          icon="add"
          label={t('spots.recordVisit')}
          onPress={() => navigation.navigate('Record', { spotId }, { pop: true })}
        />
      }
    >
      <VisitCardList
        key={spotId}
        list={publicVisits}
        header={<SpotOverview spot={spot} />}
        emptyState={<Notice icon="people-outline" message={t('spots.noPublicVisits')} />}
      />
    </Screen>
  );
}
