import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet, View } from 'react-native';

import { NO_SCROLL_ANCHOR } from '../../constants/lists';
import { FIXED_COLORS, SPACING } from '../../constants/theme';
import type { PagedList } from '../../hooks/community/usePages';
import { useIsOnline } from '../../hooks/device/useIsOnline';
import { useListContentStyle } from '../../hooks/useListContentStyle';
import { useTheme } from '../../hooks/useTheme';
import { ErrorState } from '../ui/ErrorState';
import { Notice } from '../ui/Notice';
import { PagedListFooter } from './PagedListFooter';

export interface PagedListViewProps<Item> extends Pick<
  FlashListProps<Item>,
  'renderItem' | 'onEndReachedThreshold'
> {
  ref?: Ref<FlashListRef<Item>>;
  list: PagedList<Item>;
  header?: ReactElement;
  /** The header is navy and extends upwards, behind the refresh indicator. */
  hasNavyHeader?: boolean;
  skeleton: ReactElement;
  emptyState: ReactElement;
}

function getItemKey(item: { id: string }): string {
  return item.id;
}

/** A server list with pull to refresh, endless paging, and its loading, empty and error states. */
export function PagedListView<Item extends { id: string }>({
  list,
  header,
  hasNavyHeader = false,
  skeleton,
  emptyState,
  onEndReachedThreshold = 1.5,
  ...flashListProps
}: PagedListViewProps<Item>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const contentStyle = useListContentStyle();

  const errorState = <ErrorState title={isOnline ? undefined : t('common.offline')} onRetry={list.refresh} />;
  const placeholder = {
    loading: skeleton,
    error: list.isRefreshing ? skeleton : errorState,
    ready: emptyState,
  };
  // While offline, the screen's banner already says so.
  const hasStaleNotice = list.hasRefreshFailed && list.status === 'ready' && isOnline;

  return (
    <FlashList
      {...flashListProps}
      data={list.items}
      keyExtractor={getItemKey}
      contentContainerStyle={[contentStyle, list.items.length === 0 && styles.emptyContent]}
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      keyboardShouldPersistTaps="handled"
      onEndReached={list.loadMore}
      onEndReachedThreshold={onEndReachedThreshold}
      refreshControl={
        <RefreshControl
          refreshing={list.isRefreshing}
          onRefresh={list.refresh}
          tintColor={hasNavyHeader ? FIXED_COLORS.onNavy : colors.textSecondary}
          style={styles.refreshControl}
        />
      }
      ListHeaderComponent={
        <View>
          {header}
          {hasStaleNotice && (
            <View style={styles.notice}>
              <Notice
                icon="cloud-offline-outline"
                message={t('community.list.refreshFailed')}
                action={{ label: t('common.retry'), onPress: list.refresh }}
              />
            </View>
          )}
        </View>
      }
      ListEmptyComponent={placeholder[list.status]}
      ListFooterComponent={<PagedListFooter list={list} />}
    />
  );
}

const styles = StyleSheet.create({
  emptyContent: { flexGrow: 1 },
  refreshControl: { zIndex: 1 },
  notice: { paddingBottom: SPACING.md },
});
