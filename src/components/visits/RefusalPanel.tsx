import { listImages } from '@meguricho/domain/visits/visitImages';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import { useRefusalFixes } from '../../hooks/journal/useRefusalFixes';
import { isSaveEntry, type OutboxEntry, type Refusal } from '../../services/journal/outboxEntries';
import { applyEntry } from '../../services/journal/pendingVisits';
import { Notice } from '../ui/Notice';
import { FixButtons } from './FixButtons';
import { VisitImageView } from './VisitImageView';

interface RefusalPanelProps {
  entry: OutboxEntry;
  refusal: Refusal;
}

function RefusedImage({ entry, refusal }: RefusalPanelProps) {
  if (refusal.reason !== 'imageRefused' || !isSaveEntry(entry)) return null;
  const image = listImages(applyEntry(entry)).find(({ id }) => id === refusal.imageId);
  return (
    image && (
      <VisitImageView
        image={image}
        ownerId={entry.visit.userId}
        size="thumbnail"
        contentFit="contain"
        style={styles.image}
      />
    )
  );
}

/** The phone shows the visit as private, which must not suggest that the server does. */
function isStillPublic(entry: OutboxEntry, { reason }: Refusal): boolean {
  return (
    entry.kind === 'edit' &&
    reason !== 'deletedElsewhere' &&
    !entry.visit.isPrivate &&
    applyEntry(entry).isPrivate
  );
}

/** Explains why the server refused an outbox entry, and offers the ways to resolve it. */
export function RefusalPanel({ entry, refusal }: RefusalPanelProps) {
  const { t } = useTranslation();
  const fixes = useRefusalFixes(entry, refusal);

  return (
    <View style={styles.panel}>
      <Notice
        tone="danger"
        title={t(`sync.refusals.${refusal.reason}.title`)}
        message={t(`sync.refusals.${refusal.reason}.message`)}
      />
      {isStillPublic(entry, refusal) && <Notice icon="earth-outline" message={t('sync.stillPublic')} />}
      <RefusedImage entry={entry} refusal={refusal} />
      <FixButtons fixes={fixes} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.md },
  image: { alignSelf: 'center', width: 120, height: 120, borderRadius: RADIUS.tile },
});
