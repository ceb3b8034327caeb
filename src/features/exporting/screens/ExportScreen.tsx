import { useTranslation } from 'react-i18next';

import { JournalGate } from '../../../components/JournalGate';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Header } from '../../../components/ui/Header';
import { Screen } from '../../../components/ui/Screen';
import { SkeletonRows } from '../../../components/ui/Skeleton';
import { useJournalStatus } from '../../../hooks/journal/useJournal';
import type { RootScreenProps } from '../../../navigation/routeParams';
import { ExportOverview } from '../components/ExportOverview';
import { ExportProgressView } from '../components/ExportProgressView';
import { ExportResult } from '../components/ExportResult';
import { useExport } from '../hooks/useExport';
import { useExportSource } from '../hooks/useExportSource';

export function ExportScreen({ navigation }: RootScreenProps<'Export'>) {
  const { t } = useTranslation();
  const isJournalReady = useJournalStatus() === 'ready';
  const source = useExportSource();
  const { isRunning, progress, archive, hasFailed, isSharing, startExport, cancelExport, shareArchive } =
    useExport(source);
  const { visits, bookmarks, stampBooks, routeCircuits } = source;
  const isEmpty = [visits, bookmarks, stampBooks, routeCircuits].every((items) => items.length === 0);

  function renderContent() {
    if (isRunning) return <ExportProgressView progress={progress} />;
    if (archive)
      return <ExportResult archive={archive} hasPrivateVisits={visits.some((visit) => visit.isPrivate)} />;
    if (!isEmpty) return <ExportOverview source={source} hasFailed={hasFailed} />;
    return (
      <EmptyState
        picture="book"
        title={t('exporting.emptyTitle')}
        message={t('exporting.emptyMessage')}
        action={{ label: t('common.tabs.record'), onPress: () => navigation.navigate('Record') }}
      />
    );
  }

  function renderFooter() {
    if (isRunning) return <Button variant="outline" label={t('common.cancel')} onPress={cancelExport} />;
    if (!archive) return <Button icon="archive-outline" label={t('exporting.start')} onPress={startExport} />;
    return (
      <>
        <Button
          icon="share-outline"
          label={t('exporting.done.share')}
          isLoading={isSharing}
          onPress={() => shareArchive(archive.uri)}
        />
        {archive.missingCount > 0 && (
          <Button variant="outline" label={t('exporting.done.again')} onPress={startExport} />
        )}
      </>
    );
  }

  return (
    <Screen
      isScrollable={isJournalReady}
      header={<Header title={t('exporting.title')} />}
      footer={isJournalReady && !isEmpty && renderFooter()}
    >
      <JournalGate skeleton={<SkeletonRows rowCount={4} />}>{renderContent()}</JournalGate>
    </Screen>
  );
}
