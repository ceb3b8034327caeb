import { getDistanceMeters } from '@meguricho/domain/geography/coordinates';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { JournalGate } from '../../../components/JournalGate';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Header } from '../../../components/ui/Header';
import { Screen } from '../../../components/ui/Screen';
import { ScrollableBody } from '../../../components/ui/ScrollableBody';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import { SkeletonRows } from '../../../components/ui/Skeleton';
import { useCatalog } from '../../../hooks/catalog/useCatalog';
import { useCurrentLocation } from '../../../hooks/device/useCurrentLocation';
import { useOwnedDocumentsStatus } from '../../../hooks/journal/useJournal';
import type { RootScreenProps } from '../../../navigation/routeParams';
import { SpotCollection } from '../components/SpotCollection';
import { ViewToggle, type CollectionView } from '../components/ViewToggle';
import { useBookmarkedSpotIds } from '../hooks/useBookmarks';

export function BookmarksScreen({ navigation }: RootScreenProps<'Bookmarks'>) {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const bookmarkedIds = useBookmarkedSpotIds();
  const status = useOwnedDocumentsStatus('bookmarks');
  const { coordinates } = useCurrentLocation({ shouldRequest: false });
  const [view, setView] = useState<CollectionView>('list');

  const rows = useMemo(
    () =>
      [...bookmarkedIds]
        .flatMap((spotId) => catalog.getSpot(spotId) ?? [])
        .map((spot) => ({ spot, distanceMeters: coordinates && getDistanceMeters(coordinates, spot) })),
    [bookmarkedIds, catalog, coordinates],
  );

  if (rows.length === 0) {
    return (
      <Screen header={<Header title={t('spots.bookmark')} />}>
        <JournalGate status={status} skeleton={<SkeletonRows />}>
          <ScrollableBody>
            <EmptyState
              picture="pin"
              title={t('spots.bookmarks.empty')}
              message={t('spots.bookmarks.emptyMessage')}
              action={{
                label: t('spots.bookmarks.findPlaces'),
                onPress: () => navigation.navigate('Nearby'),
              }}
            />
          </ScrollableBody>
        </JournalGate>
      </Screen>
    );
  }

  return (
    <Screen
      header={
        <Header title={t('spots.bookmark')}>
          <ViewToggle view={view} onChange={setView} />
        </Header>
      }
    >
      <SpotCollection
        view={view}
        rows={rows}
        origin={null}
        hasBookmarkMarks={false}
        listHeader={<SectionHeader title={t('common.placeCount', { count: rows.length })} />}
      />
    </Screen>
  );
}
