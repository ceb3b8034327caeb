import type { SpotCategory } from '@meguricho/domain/catalog/spot';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CategoryIcon } from '../../../components/art/CategoryIcon';
import { type Detail, DetailLine } from '../../../components/DetailLine';
import { Card } from '../../../components/ui/Card';
import { IconTile } from '../../../components/ui/IconTile';
import { Text } from '../../../components/ui/Text';
import { SPACING } from '../../../constants/theme';
import { useHasLargeText } from '../../../hooks/useHasLargeText';

interface SpotCardProps {
  category: SpotCategory;
  name: string;
  details: readonly Detail[];
  onChange: () => void;
}

export function SpotCard({ category, name, details, onChange }: SpotCardProps) {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();

  return (
    <Card
      accessibilityHint={t('record.spot.changeHint')}
      onPress={onChange}
      style={!hasLargeText && styles.row}
    >
      {!hasLargeText && (
        <IconTile size={48}>
          <CategoryIcon category={category} size={28} />
        </IconTile>
      )}
      <View style={!hasLargeText && styles.text}>
        <Text variant="subheading">{name}</Text>
        <DetailLine details={details} />
      </View>
      <Text variant="bodyStrong" color="accentText">
        {t('record.spot.change')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
