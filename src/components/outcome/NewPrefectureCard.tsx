import { getPrefecture, PREFECTURE_COUNT } from '@meguricho/domain/geography/prefectures';
import type { SaveOutcome } from '@meguricho/domain/progress/saveOutcome';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import { useProgress } from '../../hooks/progress/useProgress';
import { useFormat } from '../../hooks/useFormat';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useTheme } from '../../hooks/useTheme';
import { PrefectureMap } from '../map/PrefectureMap';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

const MAX_NAMED_PREFECTURES = 3;

export function NewPrefectureCard({ outcome }: { outcome: SaveOutcome }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  const format = useFormat();
  const { spotCountByPrefecture } = useProgress();
  const { newPrefectureCodes, prefectureCount } = outcome;

  const onlyCode = newPrefectureCodes.length === 1 ? newPrefectureCodes[0] : undefined;
  const names = newPrefectureCodes.slice(0, MAX_NAMED_PREFECTURES).map(format.getPrefectureName);
  const unnamedCount = newPrefectureCodes.length - names.length;

  return (
    <Card isFlush style={hasLargeText ? styles.stack : styles.row}>
      <View style={[styles.map, !hasLargeText && styles.mapColumn, { borderColor: colors.border }]}>
        <PrefectureMap
          spotCountByPrefecture={spotCountByPrefecture}
          focusRegion={onlyCode ? getPrefecture(onlyCode).region : undefined}
          highlightedPrefectureCode={onlyCode}
        />
      </View>
      <View accessible style={[styles.text, !hasLargeText && styles.textColumn]}>
        <Text variant="overline" color="seal">
          {t('record.result.newPrefecture', { count: newPrefectureCodes.length })}
        </Text>
        <Text variant={onlyCode ? 'heading' : 'name'}>{names.join(t('map.nameSeparator'))}</Text>
        {unnamedCount > 0 && (
          <Text variant="name">{t('record.result.andMore', { count: unnamedCount })}</Text>
        )}
        <Text variant="caption" color="textSecondary">
          {t('record.result.colouredIn', { count: prefectureCount, total: PREFECTURE_COUNT })}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  stack: { flexDirection: 'column-reverse', padding: SPACING.lg, paddingTop: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg, padding: SPACING.sm },
  mapColumn: { width: '38%' },
  map: { borderWidth: 1, borderRadius: RADIUS.tile, overflow: 'hidden' },
  text: { gap: 2, paddingVertical: SPACING.sm },
  textColumn: { flex: 1 },
});
