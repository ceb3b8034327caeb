import type { ExportSource } from '@meguricho/domain/transfer/exportPlan';
import { countImages } from '@meguricho/domain/visits/visitImages';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components/ui/ListRow';
import { RowGroup } from '../../../components/ui/RowGroup';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import { useFormat } from '../../../hooks/useFormat';

export function ExportContents({ source }: { source: ExportSource }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { visits, bookmarks, stampBooks, routeCircuits } = source;

  return (
    <>
      <SectionHeader title={t('exporting.contents.title')} />
      <RowGroup>
        <ListRow
          icon="document-text-outline"
          title={t('exporting.contents.visits')}
          subtitle={t('exporting.contents.visitsDetail')}
          value={formatNumber(visits.length)}
        />
        <ListRow
          icon="images-outline"
          title={t('exporting.contents.photos')}
          subtitle={t('exporting.contents.imagesDetail')}
          value={formatNumber(countImages(visits, 'photos'))}
        />
        <ListRow
          icon="book-outline"
          title={t('exporting.contents.goshuin')}
          subtitle={t('exporting.contents.imagesDetail')}
          value={formatNumber(countImages(visits, 'goshuin'))}
        />
        <ListRow
          icon="bookmark-outline"
          title={t('exporting.contents.lists')}
          subtitle={t('exporting.contents.listsDetail')}
          value={formatNumber(bookmarks.length + stampBooks.length + routeCircuits.length)}
        />
      </RowGroup>
    </>
  );
}
