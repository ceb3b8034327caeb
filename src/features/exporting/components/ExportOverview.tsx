import type { ExportSource } from '@meguricho/domain/transfer/exportPlan';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/ui/EmptyState';
import { Notice } from '../../../components/ui/Notice';
import { Text } from '../../../components/ui/Text';
import { useSession } from '../../../contexts/SessionContext';
import { useIsOnline } from '../../../hooks/device/useIsOnline';
import { useJournal, useOutbox, useOwnedDocumentsStatus } from '../../../hooks/journal/useJournal';
import { ExportContents } from './ExportContents';

export function ExportOverview({ source, hasFailed }: { source: ExportSource; hasFailed: boolean }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { syncNow } = useJournal();
  const outbox = useOutbox();
  const countUnsent = (kind: 'create' | 'delete') => outbox.filter((entry) => entry.kind === kind).length;
  const expectedVisitCount = useSession().profile.visitCount + countUnsent('create') - countUnsent('delete');
  const absentVisitCount = expectedVisitCount - source.visits.length;
  // A sync downloads this collection last.
  const areListsAbsent = useOwnedDocumentsStatus('routeCircuits') !== 'ready';

  return (
    <>
      {hasFailed && (
        <Notice tone="danger" title={t('exporting.failedTitle')} message={t('exporting.failedMessage')} />
      )}
      {(absentVisitCount > 0 || areListsAbsent) && (
        <Notice
          message={
            absentVisitCount > 0
              ? t('exporting.absentVisits', { count: absentVisitCount })
              : t('exporting.absentLists')
          }
          action={{ label: t('sync.syncNow'), onPress: syncNow }}
        />
      )}
      {!isOnline && <Notice icon="images-outline" message={t('exporting.offlineNote')} />}
      <EmptyState picture="book" title={t('exporting.heading')} message={t('exporting.introduction')} />
      <ExportContents source={source} />
      {isOnline && (
        <Text variant="caption" color="textSecondary">
          {t('exporting.downloadNote')}
        </Text>
      )}
    </>
  );
}
