import { MAX_IMPORT_MEGABYTES, MAX_IMPORT_ROWS } from '@meguricho/domain/importing/readSpreadsheet';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { JournalPlaceholder } from '../../../components/JournalPlaceholder';
import { Button } from '../../../components/ui/Button';
import { Header } from '../../../components/ui/Header';
import { Notice } from '../../../components/ui/Notice';
import { ProgressBar } from '../../../components/ui/ProgressBar';
import { Screen } from '../../../components/ui/Screen';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import { SkeletonRows } from '../../../components/ui/Skeleton';
import { useJournal, useJournalStatus } from '../../../hooks/journal/useJournal';
import { ImportIntro } from '../components/ImportIntro';
import { ImportReview } from '../components/ImportReview';
import { useSpreadsheetFile } from '../hooks/useSpreadsheetFile';

export function ImportScreen() {
  const { t } = useTranslation();
  const journal = useJournal();
  const journalStatus = useJournalStatus();
  const { file, chooseFile } = useSpreadsheetFile();
  const header = <Header title={t('importing.title')} />;

  // The review compares the file with the journal, which another phone may have added to.
  useEffect(() => {
    void journal.syncNow();
  }, [journal]);

  if (journalStatus !== 'ready') {
    return (
      <Screen isScrollable header={header}>
        <JournalPlaceholder skeleton={<SkeletonRows />} />
      </Screen>
    );
  }

  if (file.status === 'ready')
    return <ImportReview fileName={file.fileName} rows={file.rows} onChangeFile={chooseFile} />;

  if (file.status === 'matching') {
    return (
      <Screen isScrollable header={header}>
        <SectionHeader
          title={t('importing.reading')}
          detail={t('importing.rowCount', { count: file.rowCount })}
        />
        <ProgressBar value={file.matchedCount} max={file.rowCount} />
        <SkeletonRows />
      </Screen>
    );
  }

  return (
    <Screen
      isScrollable
      header={header}
      footer={<Button icon="folder-open-outline" label={t('importing.intro.choose')} onPress={chooseFile} />}
    >
      {file.status === 'refused' && (
        <Notice
          tone="danger"
          title={t('importing.errors.title', { fileName: file.fileName })}
          message={t(`importing.errors.${file.error.code}`, {
            megabytes: MAX_IMPORT_MEGABYTES,
            rowLimit: MAX_IMPORT_ROWS,
            rowNumber: 'rowNumber' in file.error ? file.error.rowNumber : 0,
          })}
        />
      )}
      <ImportIntro />
    </Screen>
  );
}
