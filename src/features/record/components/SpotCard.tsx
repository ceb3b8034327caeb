import type { SpotCategory } from '@meguricho/domain/catalog/spot';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CategoryIcon } from '../../../components/art/CategoryIcon';
import { Card } from '../../../components/ui/Card';
import { IconTile } from '../../../components/ui/IconTile';
import { Text } from '../../../components/ui/Text';
import { SPACING } from '../../../constants/theme';

export interface SpotSummary {
  category: SpotCategory;
  name: string;
  detail: string;
}

export function SpotCard({ category, name, detail, onChange }: SpotSummary & { onChange: () => void }) {
  const { t } = useTranslation();
  return (
    <Card accessibilityHint={t('record.spot.changeHint')} onPress={onChange} style={styles.card}>
      <IconTile size={48}>
        <CategoryIcon category={category} size={28} />
      </IconTile>
      <View style={styles.text}>
        <Text variant="subheading">{name}</Text>
        <Text variant="caption" color="textSecondary">
          {detail}
        </Text>
      </View>
      <Text variant="bodyStrong" color="accentText" maxFontSizeMultiplier={1.3}>
        {t('record.spot.change')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
