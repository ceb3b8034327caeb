import type { ReviewItem } from '@meguricho/domain/importing/importReview';
import { MAX_NOTE_LENGTH } from '@meguricho/domain/visits/visit';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CategoryIcon } from '../../../components/art/CategoryIcon';
import { DetailLine } from '../../../components/DetailLine';
import { Icon } from '../../../components/ui/Icon';
import { IconTile } from '../../../components/ui/IconTile';
import { Tag } from '../../../components/ui/Tag';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { ROW_STYLE } from '../../../constants/lists';
import { SPACING } from '../../../constants/theme';
import { useFormat } from '../../../hooks/useFormat';
import { useHasLargeText } from '../../../hooks/useHasLargeText';

interface ReviewRowProps {
  item: ReviewItem;
  onChooseSpot: (item: ReviewItem) => void;
}

export const ReviewRow = memo(function ReviewRow({ item, onChooseSpot }: ReviewRowProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const hasLargeText = useHasLargeText();
  const { row, resolution, group } = item;
  const { spot } = row;

  const isInvalid = resolution.status === 'invalid';
  const canChooseSpot = group === 'undecided' || group === 'ready' || group === 'excluded';
  const Row = canChooseSpot ? Touchable : View;

  return (
    <Row accessible onPress={() => onChooseSpot(item)} style={styles.row}>
      {!hasLargeText && (
        <IconTile size={44} background={isInvalid ? 'sealSurface' : 'accentSurface'}>
          {isInvalid && <Icon name="alert" size={24} color="seal" />}
          {!isInvalid &&
            (spot ? (
              <CategoryIcon category={spot.category} size={26} />
            ) : (
              <Icon name="help" size={24} color="accentText" />
            ))}
        </IconTile>
      )}
      <View style={styles.text}>
        <Text variant="name" numberOfLines={2}>
          {spot ? format.getName(spot) : row.place || t('importing.row.noPlace')}
        </Text>
        <DetailLine
          details={[
            resolution.visitDate ? format.formatDate(resolution.visitDate) : !isInvalid && row.date,
            spot ? format.getPrefectureName(spot.prefectureCode) : row.prefecture,
            t('importing.row.number', { rowNumber: row.rowNumber }),
          ]}
        />
        {isInvalid ? (
          <Text variant="caption" color="seal">
            {t(`importing.cause.${resolution.cause}`, {
              date: row.date,
              prefecture: row.prefecture,
              noteLimit: MAX_NOTE_LENGTH,
            })}
          </Text>
        ) : (
          row.note !== '' && (
            <Text variant="caption" numberOfLines={1}>
              {row.note}
            </Text>
          )
        )}
        <RowTags item={item} />
      </View>
      {canChooseSpot && !hasLargeText && <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </Row>
  );
});

function RowTags({ item: { row, resolution, group, isSameDayRepeat } }: { item: ReviewItem }) {
  const { t } = useTranslation();
  const isUndecided = group === 'undecided';
  if (!isUndecided && !isSameDayRepeat && !row.isPrivate) return null;

  return (
    <View style={styles.tags}>
      {isUndecided && resolution.status === 'ambiguousPlace' && (
        <Tag label={t('importing.row.ambiguousPlace', { count: row.namesakes.length })} />
      )}
      {isUndecided && resolution.status === 'ambiguousDate' && (
        <Tag label={t('importing.row.ambiguousDate')} />
      )}
      {isUndecided && resolution.status === 'unmatched' && (
        <Tag tone="danger" label={t('importing.row.unmatched')} />
      )}
      {isSameDayRepeat && <Tag icon="copy-outline" label={t('importing.row.sameDay')} />}
      {row.isPrivate && <Tag tone="neutral" icon="lock-closed" label={t('importing.row.private')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: ROW_STYLE,
  text: { flex: 1 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs, marginTop: SPACING.xs },
});
