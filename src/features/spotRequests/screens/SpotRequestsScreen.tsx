import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import { EmptyState } from '../../../components/ui/EmptyState';
import { ErrorState } from '../../../components/ui/ErrorState';
import { Header } from '../../../components/ui/Header';
import { Screen } from '../../../components/ui/Screen';
import { ScrollableBody } from '../../../components/ui/ScrollableBody';
import { SkeletonRows } from '../../../components/ui/Skeleton';
import { useSpotRequests } from '../../../hooks/catalog/useSpotRequests';
import { useProgress } from '../../../hooks/progress/useProgress';
import { useListContentStyle } from '../../../hooks/useListContentStyle';
import { useTheme } from '../../../hooks/useTheme';
import type { RootScreenProps } from '../../../navigation/routeParams';
import { SpotRequestCard } from '../components/SpotRequestCard';

export function SpotRequestsScreen({ navigation }: RootScreenProps<'SpotRequests'>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const contentStyle = useListContentStyle();
  const { visitedSpots } = useProgress();
  const { requests, status, retry } = useSpotRequests();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshRequests() {
    setIsRefreshing(true);
    await retry();
    setIsRefreshing(false);
  }

  return (
    <Screen header={<Header title={t('spotRequests.list.title')} />}>
      {requests.length > 0 ? (
        <FlashList
          data={requests}
          keyExtractor={(request) => request.id}
          renderItem={({ item }) => <SpotRequestCard request={item} isVisited={visitedSpots.has(item.id)} />}
          refreshControl={
            <RefreshControl
              refreshing={isRefreshing}
              onRefresh={refreshRequests}
              tintColor={colors.textSecondary}
            />
          }
          contentContainerStyle={contentStyle}
        />
      ) : (
        <ScrollableBody>
          {status === 'loading' && <SkeletonRows rowCount={3} />}
          {status === 'error' && <ErrorState onRetry={retry} />}
          {status === 'ready' && (
            <EmptyState
              picture="pin"
              title={t('spotRequests.list.emptyTitle')}
              message={t('spotRequests.list.emptyMessage')}
              action={{
                label: t('spotRequests.list.emptyAction'),
                onPress: () => navigation.navigate('Record'),
              }}
            />
          )}
        </ScrollableBody>
      )}
    </Screen>
  );
}
