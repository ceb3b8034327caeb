import { countImages } from '@meguricho/domain/visits/visitImages';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '../../../components/ui/ListRow';
import { RowGroup } from '../../../components/ui/RowGroup';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import { Text } from '../../../components/ui/Text';
import { SPACING } from '../../../constants/theme';
import { useVisits } from '../../../hooks/journal/useJournal';
import { useFormat } from '../../../hooks/useFormat';

export function DeviceContents() {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const visits = useVisits();
  const formatTotal = (list: 'goshuin' | 'photos') => formatNumber(countImages(visits, list));

  return (
    <View style={styles.section}>
      <SectionHeader title={t('sync.device.title')} />
      <RowGroup>
        <ListRow
          icon="footsteps-outline"
          title={t('sync.device.visits')}
          value={formatNumber(visits.length)}
        />
        <ListRow icon="book-outline" title={t('sync.device.goshuin')} value={formatTotal('goshuin')} />
        <ListRow icon="images-outline" title={t('sync.device.photos')} value={formatTotal('photos')} />
      </RowGroup>
      <Text variant="caption" color="textSecondary" style={styles.explanation}>
        {t('sync.device.explanation')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.xs, marginTop: SPACING.md },
  explanation: { padding: SPACING.xs },
});
