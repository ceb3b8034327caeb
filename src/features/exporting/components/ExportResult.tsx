import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/ui/EmptyState';
import { ListRow } from '../../../components/ui/ListRow';
import { Notice } from '../../../components/ui/Notice';
import { RowGroup } from '../../../components/ui/RowGroup';
import { joinDetails } from '../../../i18n/createFormatter';
import type { ExportArchive } from '../../../services/exporting/writeExportArchive';

export function ExportResult({
  archive,
  hasPrivateVisits,
}: {
  archive: ExportArchive;
  hasPrivateVisits: boolean;
}) {
  const { t } = useTranslation();
  const { fileName, visitCount, imageCount, missingCount } = archive;
  const isComplete = missingCount === 0;

  return (
    <>
      <EmptyState
        picture={isComplete ? 'gate' : 'clouds'}
        title={t(isComplete ? 'exporting.done.title' : 'exporting.done.incompleteTitle')}
        message={t('exporting.done.hint')}
      />
      {!isComplete && (
        <Notice
          tone="danger"
          title={t('exporting.done.missingTitle', { count: missingCount })}
          message={t('exporting.done.missingMessage')}
        />
      )}
      <RowGroup>
        <ListRow
          icon="archive-outline"
          title={fileName}
          subtitle={joinDetails(
            t('common.visitCount', { count: visitCount }),
            t('exporting.done.imageCount', { count: imageCount }),
          )}
        />
      </RowGroup>
      {hasPrivateVisits && <Notice icon="lock-closed-outline" message={t('exporting.privateNote')} />}
    </>
  );
}
