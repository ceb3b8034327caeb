import { formatEraDate } from '@meguricho/domain/dates/japaneseEra';
import type { User } from '@meguricho/domain/users/user';
import type { SyncState } from '@meguricho/domain/visits/journalVisit';
import type { Visit } from '@meguricho/domain/visits/visit';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { UserLink } from '../../../components/community/UserLink';
import { DetailLine } from '../../../components/DetailLine';
import { Card } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { VisitTags } from '../../../components/visits/VisitTags';
import { SPACING } from '../../../constants/theme';
import { useSpot } from '../../../hooks/catalog/useSpot';
import { useFormat } from '../../../hooks/useFormat';
import { GoshuinSection } from './GoshuinSection';
import { ImageViewer } from './ImageViewer';
import { LikeButton } from './LikeButton';
import { PhotoPager } from './PhotoPager';
import { SpotSection } from './SpotSection';
import { VisitActions } from './VisitActions';

interface VisitDetailBodyProps {
  visit: Visit;
  syncState: SyncState;
  author: User;
  /** A notice to show under the heading. */
  children?: ReactNode;
}

export function VisitDetailBody({ visit, syncState, author, children }: VisitDetailBodyProps) {
  const format = useFormat();
  const spotState = useSpot(visit.spotId);
  const { spot } = spotState;
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const note = visit.note.trim();

  return (
    <>
      <PhotoPager visit={visit} onOpen={setViewerIndex} />
      <View style={styles.heading}>
        <Text role="heading" variant="title">
          {format.getVisitTitle(visit, spot)}
        </Text>
        <DetailLine
          variant="body"
          details={[
            spot && format.getSecondaryName(spot),
            format.getPrefectureName((spot ?? visit).prefectureCode),
          ]}
        />
        <View style={styles.date}>
          <Icon name="calendar-outline" size={16} color="accentText" />
          <View style={styles.dateText}>
            <DetailLine
              variant="captionStrong"
              color="text"
              details={[format.formatDate(visit.visitDate), formatEraDate(visit.visitDate)]}
            />
          </View>
        </View>
        <VisitTags isPrivate={visit.isPrivate} syncState={syncState} />
      </View>
      {children}
      <Card style={styles.noteCard}>
        <View style={styles.author}>
          <UserLink user={author} />
          {syncState === 'synced' && <LikeButton visit={visit} />}
        </View>
        {note !== '' && <Text selectable>{note}</Text>}
      </Card>
      {spot && <VisitActions visit={visit} spot={spot} author={author} isOnServer={syncState === 'synced'} />}
      <GoshuinSection visit={visit} onOpen={(index) => setViewerIndex(visit.photos.length + index)} />
      <SpotSection {...spotState} />
      {viewerIndex !== null && (
        <ImageViewer
          images={[...visit.photos, ...visit.goshuin]}
          ownerId={visit.userId}
          initialIndex={viewerIndex}
          onClose={() => setViewerIndex(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2, paddingHorizontal: SPACING.xs },
  date: { flexDirection: 'row', alignItems: 'center', gap: 6, marginTop: SPACING.xs },
  dateText: { flex: 1 },
  noteCard: { gap: SPACING.md },
  author: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.sm },
});
