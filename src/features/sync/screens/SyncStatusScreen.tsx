import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/ui/Button';
import { ErrorState } from '../../../components/ui/ErrorState';
import { Header } from '../../../components/ui/Header';
import { Screen } from '../../../components/ui/Screen';
import { Skeleton, SkeletonBlock } from '../../../components/ui/Skeleton';
import { RADIUS, SPACING } from '../../../constants/theme';
import { useJournal, useJournalStatus } from '../../../hooks/useJournal';
import { useSyncNow } from '../../../hooks/useSyncNow';
import { OutboxList } from '../components/OutboxList';

export function SyncStatusScreen() {
  const { t } = useTranslation();
  const status = useJournalStatus();
  const { reload } = useJournal();
  const { syncNow, isRunning } = useSyncNow();

  return (
    <Screen
      header={<Header title={t('sync.title')} />}
      footer={
        status === 'ready' && (
          <Button icon="sync" label={t('sync.syncNow')} isLoading={isRunning} onPress={syncNow} />
        )
      }
    >
      {status === 'loading' && (
        <Skeleton style={styles.skeleton}>
          <SkeletonBlock height={200} radius={RADIUS.card} />
        </Skeleton>
      )}
      {status === 'error' && <ErrorState onRetry={reload} />}
      {status === 'ready' && <OutboxList />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { paddingHorizontal: SPACING.lg },
});
