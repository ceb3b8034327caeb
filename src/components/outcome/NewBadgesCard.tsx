import { getBadgeCode, type Badge } from '@meguricho/domain/progress/badges';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useBadgeName } from '../../hooks/progress/useBadgeName';
import { BadgeSeal } from '../art/BadgeSeal';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

export function NewBadgesCard({ badges }: { badges: readonly Badge[] }) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="overline" color="seal">
        {t('record.result.newBadges', { count: badges.length })}
      </Text>
      <View style={styles.badges}>
        {badges.map((badge) => (
          <NamedBadge key={getBadgeCode(badge)} badge={badge} />
        ))}
      </View>
    </Card>
  );
}

function NamedBadge({ badge }: { badge: Badge }) {
  const name = useBadgeName(badge);
  return (
    <View accessible style={styles.badge}>
      <BadgeSeal badge={badge} size={48} />
      <Text variant="captionStrong" style={styles.name}>
        {name}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingVertical: SPACING.md },
  badges: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm },
  badge: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, minWidth: '50%', maxWidth: '100%' },
  name: { flexShrink: 1 },
});
