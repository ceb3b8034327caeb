import { useTranslation } from 'react-i18next';

import { JournalGate } from '../../../components/JournalGate';
import { Button } from '../../../components/ui/Button';
import { Header } from '../../../components/ui/Header';
import { Screen } from '../../../components/ui/Screen';
import { Skeleton, SkeletonBlock } from '../../../components/ui/Skeleton';
import { RADIUS } from '../../../constants/theme';
import { useJournalStatus } from '../../../hooks/journal/useJournal';
import { useSyncNow } from '../../../hooks/journal/useSyncNow';
import { OutboxList } from '../components/OutboxList';

function SummarySkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={200} radius={RADIUS.card} />
      <SkeletonBlock width="45%" />
      <SkeletonBlock height={170} radius={RADIUS.card} />
    </Skeleton>
  );
}

export function SyncStatusScreen() {
  const { t } = useTranslation();
  const isReady = useJournalStatus() === 'ready';
  const { syncNow, isRunning } = useSyncNow();

  return (
    <Screen
      header={<Header title={t('sync.title')} />}
      footer={
        isReady && <Button icon="sync" label={t('sync.syncNow')} isLoading={isRunning} onPress={syncNow} />
      }
    >
      <JournalGate skeleton={<SummarySkeleton />}>
        <OutboxList />
      </JournalGate>
    </Screen>
  );
}
