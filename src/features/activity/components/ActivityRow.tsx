import type { ListedActivity } from '@meguricho/domain/community/listedActivity';
import { toCalendarDate } from '@meguricho/domain/dates/calendarDate';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { VisitThumbnail } from '../../../components/visits/VisitThumbnail';
import { ROW_STYLE } from '../../../constants/lists';
import { SPACING } from '../../../constants/theme';
import { useCatalog } from '../../../hooks/catalog/useCatalog';
import { useOpenActivity } from '../../../hooks/community/useOpenActivity';
import { useVisit } from '../../../hooks/journal/useJournal';
import { useFormat } from '../../../hooks/useFormat';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { ActivityIcon } from './ActivityIcon';

export const ActivityRow = memo(function ActivityRow({ activity }: { activity: ListedActivity }) {
  const { t } = useTranslation();
  const format = useFormat();
  const catalog = useCatalog();
  const hasLargeText = useHasLargeText();
  const openActivity = useOpenActivity();
  const visit = useVisit(activity.visitId ?? '');
  const spot = visit && catalog.getSpot(visit.spotId);

  const place = spot ? format.getName(spot) : activity.spotName;
  const messageKey = activity.kind === 'like' && place === null ? 'likeWithoutPlace' : activity.kind;
  const message = t(`activity.message.${messageKey}`, { name: activity.actor?.displayName, place });

  const date = toCalendarDate(new Date(activity.createdAt));
  const isToday = date === toCalendarDate(new Date());

  return (
    <Touchable onPress={() => openActivity(activity)} style={styles.row}>
      <ActivityIcon activity={activity} />
      <View style={styles.text}>
        <Text variant={activity.isRead ? 'body' : 'bodyStrong'}>{message}</Text>
        <View style={styles.details}>
          {!activity.isRead && (
            <Text variant="captionStrong" color="seal">
              {t('activity.unread')}
            </Text>
          )}
          <Text variant="caption" color="textSecondary">
            {isToday ? t('common.today') : format.formatShortDate(date)}
          </Text>
        </View>
      </View>
      {visit && !hasLargeText && <VisitThumbnail visit={visit} size={48} />}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: ROW_STYLE,
  text: { flex: 1, gap: 2 },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
