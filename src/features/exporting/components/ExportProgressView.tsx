import { useKeepAwake } from 'expo-keep-awake';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/ui/Card';
import { EmptyState } from '../../../components/ui/EmptyState';
import { ProgressBar } from '../../../components/ui/ProgressBar';
import { Text } from '../../../components/ui/Text';
import { SPACING } from '../../../constants/theme';
import type { ExportProgress } from '../../../services/exporting/writeExportArchive';

export function ExportProgressView({ progress }: { progress: ExportProgress | null }) {
  const { t } = useTranslation();
  // A locked phone suspends the app, and the downloads then fail.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <>
      <EmptyState
        picture="pilgrims"
        title={t('exporting.running.title')}
        message={t('exporting.running.hint')}
      />
      <Card style={styles.card}>
        <Text variant="bodyStrong">
          {progress ? t('exporting.running.progress', { ...progress }) : t('exporting.running.preparing')}
        </Text>
        <ProgressBar value={progress?.processedCount ?? 0} max={progress?.totalCount ?? 0} />
        {!!progress?.missingCount && (
          <Text variant="caption" color="seal">
            {t('exporting.running.missing', { count: progress.missingCount })}
          </Text>
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.sm } });
