import type { ExportSource } from '@meguricho/domain/transfer/exportPlan';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/ui/EmptyState';
import { Notice } from '../../../components/ui/Notice';
import { Text } from '../../../components/ui/Text';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { ExportContents } from './ExportContents';

export function ExportOverview({ source, hasFailed }: { source: ExportSource; hasFailed: boolean }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  return (
    <>
      {hasFailed && (
        <Notice tone="danger" title={t('exporting.failedTitle')} message={t('exporting.failedMessage')} />
      )}
      {!isOnline && <Notice icon="cloud-offline-outline" message={t('exporting.offlineNote')} />}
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
