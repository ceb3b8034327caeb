import { toCalendarDate } from '@meguricho/domain/dates/calendarDate';
import type { SpotRequest } from '@meguricho/domain/spotRequests/spotRequest';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CategoryIcon } from '../../../components/art/CategoryIcon';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import type { IconName } from '../../../components/ui/Icon';
import { IconTile } from '../../../components/ui/IconTile';
import { Tag, type Tone } from '../../../components/ui/Tag';
import { Text } from '../../../components/ui/Text';
import { SPACING } from '../../../constants/theme';
import { useFormat } from '../../../hooks/useFormat';
import { joinDetails } from '../../../i18n/createFormatter';

const STATUS_TAGS: Record<SpotRequest['status'], { icon: IconName; tone: Tone }> = {
  unsent: { icon: 'cloud-offline-outline', tone: 'neutral' },
  pending: { icon: 'hourglass-outline', tone: 'neutral' },
  approved: { icon: 'checkmark-circle', tone: 'accent' },
  rejected: { icon: 'close-circle-outline', tone: 'danger' },
};

interface SpotRequestCardProps {
  request: SpotRequest;
  isVisited: boolean;
}

export function SpotRequestCard({ request, isVisited }: SpotRequestCardProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { id, status } = request;
  const requestDate = format.formatShortDate(toCalendarDate(new Date(request.createdAt)));

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <IconTile size={44}>
          <CategoryIcon category={request.category} size={26} />
        </IconTile>
        <View style={styles.names}>
          <Text variant="name">{request.name}</Text>
          <Text variant="caption" color="textSecondary">
            {joinDetails(format.getPrefectureName(request.prefectureCode), requestDate)}
          </Text>
        </View>
      </View>
      <View style={styles.status}>
        <Tag label={t(`spotRequests.status.${status}`)} {...STATUS_TAGS[status]} />
        <Text variant="caption" color="textSecondary">
          {t(`spotRequests.explanation.${isVisited ? 'visited' : status}`)}
        </Text>
      </View>
      {isVisited ? (
        <Button
          isCompact
          variant="outline"
          label={t('spotRequests.list.viewSpot')}
          onPress={() => navigation.navigate('SpotDetail', { spotId: id })}
        />
      ) : (
        <Button
          isCompact
          variant={status === 'approved' ? 'accent' : 'outline'}
          label={t(status === 'approved' ? 'spotRequests.list.record' : 'spotRequests.list.openDraft')}
          onPress={() => navigation.navigate('Record', { spotRequestId: id })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, marginBottom: SPACING.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  names: { flex: 1 },
  status: { gap: SPACING.xs },
});
