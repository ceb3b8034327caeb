import type { VisitImage } from '@meguricho/domain/visits/visit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Ionicons } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { VisitImageView } from '../../../components/visits/VisitImageView';
import { FIXED_COLORS, RADIUS, SPACING } from '../../../constants/theme';
import { useSession } from '../../../contexts/SessionContext';

interface PhotoTileProps {
  photo: VisitImage;
  name: string;
  isCover: boolean;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
}

export function PhotoTile({ photo, name, isCover, onPress, style }: PhotoTileProps) {
  const { t } = useTranslation();
  const { uid } = useSession();

  return (
    <Touchable
      aria-label={name}
      accessibilityHint={t('record.photos.itemHint')}
      onPress={onPress}
      style={[styles.tile, style]}
    >
      <VisitImageView image={photo} ownerId={uid} size="thumbnail" style={styles.image} />
      <View style={[styles.mark, styles.menu]}>
        <Ionicons name="ellipsis-horizontal" size={14} color={FIXED_COLORS.onNavy} aria-hidden />
      </View>
      {isCover && (
        <View style={[styles.mark, styles.cover]}>
          <Text variant="captionStrong" maxFontSizeMultiplier={1.2} style={styles.coverText}>
            {t('record.photos.cover')}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: RADIUS.tile, overflow: 'hidden' },
  image: { width: '100%', height: '100%' },
  mark: { position: 'absolute', borderRadius: RADIUS.full, backgroundColor: FIXED_COLORS.scrim },
  menu: { top: SPACING.xs, right: SPACING.xs, padding: SPACING.xs },
  cover: { bottom: SPACING.xs, left: SPACING.xs, paddingHorizontal: SPACING.sm },
  coverText: { color: FIXED_COLORS.onNavy, fontSize: 11 },
});
