import type { Spot } from '@meguricho/domain/catalog/spot';
import type { User } from '@meguricho/domain/users/user';
import type { Visit } from '@meguricho/domain/visits/visit';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ShareCardSheet } from '../../../components/sharing/ShareCardSheet';
import { NavigateSheet } from '../../../components/spots/NavigateSheet';
import { Card } from '../../../components/ui/Card';
import { Icon, type IconName } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { RADIUS, SPACING } from '../../../constants/theme';
import { getDeepLink } from '../../../navigation/linking';
import { VisitShareCard } from './VisitShareCard';

interface VisitActionsProps {
  visit: Visit;
  spot: Spot;
  author: User;
  isOnServer: boolean;
}

function ActionTile({ icon, label, onPress }: { icon: IconName; label: string; onPress: () => void }) {
  return (
    <Card aria-label={label} onPress={onPress} style={styles.tile}>
      <Icon name={icon} size={22} color="accentText" />
      <Text variant="captionStrong" isCentered maxFontSizeMultiplier={1.25}>
        {label}
      </Text>
    </Card>
  );
}

export function VisitActions({ visit, spot, author, isOnServer }: VisitActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<'share' | 'navigate' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const link = isOnServer && !visit.isPrivate ? getDeepLink('visits', visit.id) : undefined;

  return (
    <View style={styles.actions}>
      <ActionTile icon="share-outline" label={t('common.share')} onPress={() => setOpenSheet('share')} />
      <ActionTile
        icon="navigate-outline"
        label={t('visits.detail.navigate')}
        onPress={() => setOpenSheet('navigate')}
      />
      <ActionTile
        icon="book-outline"
        label={t('visits.detail.history')}
        onPress={() => navigation.navigate('SpotHistory', { spotId: spot.id })}
      />
      <ShareCardSheet isVisible={openSheet === 'share'} link={link} onClose={closeSheet}>
        <VisitShareCard visit={visit} spot={spot} authorName={author.displayName} />
      </ShareCardSheet>
      <NavigateSheet spot={spot} isVisible={openSheet === 'navigate'} onClose={closeSheet} />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: SPACING.sm },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.button,
  },
});
