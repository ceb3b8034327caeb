import { useTranslation } from 'react-i18next';

import type { BulkSummary } from '../../hooks/journal/useBulkSave';
import { OTHER_INSCRIPTIONS } from '../art/sealInscriptions';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { OutcomeCards } from './OutcomeCards';
import { OutcomeHeading } from './OutcomeHeading';

interface BulkSummarySheetProps {
  summary: BulkSummary | null;
  onClose: () => void;
}

export function BulkSummarySheet({ summary, onClose }: BulkSummarySheetProps) {
  const { t } = useTranslation();
  if (!summary) return null;

  return (
    <Sheet isVisible onClose={onClose} footer={<Button label={t('common.done')} onPress={onClose} />}>
      <OutcomeHeading
        inscription={OTHER_INSCRIPTIONS.app}
        title={t('record.bulk.saved', { count: summary.savedCount })}
        details={[
          t('record.bulk.newSpots', { count: summary.newSpotCount }),
          t('record.bulk.total', { count: summary.spotCount }),
        ]}
      />
      {summary.sameDayRepeatCount > 0 && (
        <Notice
          icon="copy-outline"
          message={t('record.bulk.repeats', { count: summary.sameDayRepeatCount })}
        />
      )}
      <OutcomeCards outcome={summary} />
    </Sheet>
  );
}
