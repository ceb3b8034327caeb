import { formatEraDate } from '@meguricho/domain/dates/japaneseEra';
import type { AlbumEntry } from '@meguricho/domain/goshuin/album';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { SPACING } from '../../../constants/theme';
import { useFormat } from '../../../hooks/useFormat';
import { joinDetails } from '../../../i18n/createFormatter';
import { useEntryLabels } from '../hooks/useEntryLabels';

/** Names a page of the reader, and opens its visit. */
export function PageCaption({ entry }: { entry: AlbumEntry }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { spotName, secondaryName, typeLabel } = useEntryLabels(entry);
  const { id: visitId, visitDate, prefectureCode } = entry.visit;
  const details = joinDetails(secondaryName, format.getPrefectureName(prefectureCode), typeLabel);
  const dates = joinDetails(format.formatDate(visitDate), formatEraDate(visitDate));

  return (
    <Touchable
      aria-label={joinDetails(spotName, details, dates)}
      accessibilityHint={t('goshuin.reader.openVisit')}
      onPress={() => navigation.navigate('VisitDetail', { visitId })}
      style={styles.caption}
    >
      <View style={styles.nameRow}>
        <Text variant="heading" numberOfLines={1} style={styles.name}>
          {spotName}
        </Text>
        <Icon name="chevron-forward" size={16} color="accentText" />
      </View>
      {[details, dates].map((line, index) => (
        <Text
          key={index}
          variant="caption"
          color="textSecondary"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
        >
          {line}
        </Text>
      ))}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  caption: { alignItems: 'center', gap: 2, paddingHorizontal: SPACING.lg },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  name: { flexShrink: 1 },
});
