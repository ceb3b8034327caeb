import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import type { PagedList } from '../../hooks/community/usePages';
import { useTheme } from '../../hooks/useTheme';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

/** The state of the next page, below a list's last item. */
export function PagedListFooter({ list }: { list: PagedList<unknown> }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (!list.hasMore || list.items.length === 0) return null;

  return (
    <View style={styles.footer}>
      {list.isLoadingMore && (
        <ActivityIndicator accessibilityLabel={t('common.loading')} color={colors.textSecondary} />
      )}
      {list.hasLoadMoreFailed && (
        <Notice
          icon="cloud-offline-outline"
          message={t('community.list.loadMoreFailed')}
          action={{ label: t('common.retry'), onPress: list.loadMore }}
        />
      )}
      {!list.isLoadingMore && !list.hasLoadMoreFailed && (
        <Button variant="link" label={t('community.list.loadMore')} onPress={list.loadMore} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { minHeight: 68, justifyContent: 'center', paddingVertical: SPACING.md },
});
