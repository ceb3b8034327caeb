import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '../../../components/ui/Icon';
import { ListRow } from '../../../components/ui/ListRow';
import { VisitThumbnail } from '../../../components/visits/VisitThumbnail';
import { useCatalog } from '../../../hooks/catalog/useCatalog';
import { useFormat } from '../../../hooks/useFormat';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { joinDetails } from '../../../i18n/createFormatter';
import type { DocumentRecord, OutboxEntry, SaveEntry } from '../../../services/journal/outboxEntries';
import { applyEntry } from '../../../services/journal/pendingVisits';

const COLLECTION_ICONS: Record<DocumentRecord['collection'], IconName> = {
  bookmarks: 'bookmark-outline',
  stampBooks: 'book-outline',
  routeCircuits: 'repeat-outline',
};

function SaveEntryRow({ entry }: { entry: SaveEntry }) {
  const { t } = useTranslation();
  const format = useFormat();
  const hasLargeText = useHasLargeText();
  const visit = applyEntry(entry);
  const spot = useCatalog().getSpot(visit.spotId);

  return (
    <ListRow
      leading={!hasLargeText && <VisitThumbnail visit={visit} size={36} />}
      title={format.getVisitTitle(visit, spot)}
      subtitle={joinDetails(t(`sync.entries.${entry.kind}`), format.formatShortDate(visit.visitDate))}
    />
  );
}

function DocumentEntryRow({ record }: { record: DocumentRecord }) {
  const { t } = useTranslation();
  const format = useFormat();
  const catalog = useCatalog();

  function findSubject() {
    switch (record.collection) {
      case 'bookmarks':
        return catalog.getSpot(record.document.spotId);
      case 'routeCircuits':
        return catalog.getRoute(record.document.routeId);
      case 'stampBooks':
        return { name: record.document.name, nameEn: null };
    }
  }

  const subject = findSubject();
  const kindLabel = t(`sync.entries.${record.collection}`);
  return (
    <ListRow
      icon={COLLECTION_ICONS[record.collection]}
      title={subject ? format.getName(subject) : kindLabel}
      subtitle={joinDetails(subject && kindLabel, record.isDeleted && t('sync.entries.removed'))}
    />
  );
}

export const OutboxEntryRow = memo(function OutboxEntryRow({ entry }: { entry: OutboxEntry }) {
  const { t } = useTranslation();
  if (entry.kind === 'document') return <DocumentEntryRow record={entry.record} />;
  if (entry.kind === 'delete')
    return <ListRow isDestructive icon="trash-outline" title={t('sync.entries.delete')} />;
  return <SaveEntryRow entry={entry} />;
});
