import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/ui/Card';
import { Divider } from '../../../components/ui/Divider';
import { ListRow } from '../../../components/ui/ListRow';
import { RowGroup } from '../../../components/ui/RowGroup';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import { Text } from '../../../components/ui/Text';
import { SPACING } from '../../../constants/theme';
import { useTheme } from '../../../hooks/useTheme';

export function ImportIntro() {
  const { t } = useTranslation('translation', { keyPrefix: 'importing.intro' });
  return (
    <>
      <Text role="heading" variant="title">
        {t('title')}
      </Text>
      <Text color="textSecondary">{t('message')}</Text>
      <SectionHeader title={t('example')} />
      <Card isFlush>
        <ExampleRow isHeader cells={[t('columns.place'), t('columns.date'), t('columns.prefecture')]} />
        <ExampleRow cells={[t('examplePlaces.first'), '2024/5/3', t('examplePrefectures.first')]} />
        <Divider />
        <ExampleRow cells={[t('examplePlaces.second'), 'R6.11.20', t('examplePrefectures.second')]} />
      </Card>
      <RowGroup>
        <ListRow icon="list-outline" title={t('columnsTitle')} subtitle={t('columnsHint')} />
        <ListRow icon="document-text-outline" title={t('sourcesTitle')} subtitle={t('sourcesHint')} />
        <ListRow icon="shield-checkmark-outline" title={t('repeatTitle')} subtitle={t('repeatHint')} />
      </RowGroup>
    </>
  );
}

function ExampleRow({ cells, isHeader = false }: { cells: readonly string[]; isHeader?: boolean }) {
  const { colors } = useTheme();
  return (
    <View accessible style={[styles.row, isHeader && { backgroundColor: colors.primary }]}>
      {cells.map((cell) => (
        <Text
          key={cell}
          variant={isHeader ? 'captionStrong' : 'caption'}
          color={isHeader ? 'onPrimary' : 'text'}
          maxFontSizeMultiplier={1.2}
          style={styles.cell}
        >
          {cell}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: 10 },
  cell: { flex: 1 },
});
