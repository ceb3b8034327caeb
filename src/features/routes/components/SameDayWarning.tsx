import type { CalendarDate } from '@meguricho/domain/dates/calendarDate';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/ui/Notice';
import { useVisits } from '../../../hooks/useJournal';

interface SameDayWarningProps {
  spotIds: ReadonlySet<string>;
  visitDate: CalendarDate;
  onChangeSpotIds: (spotIds: string[]) => void;
}

/** Renders nothing unless one of `spotIds` already has a visit on `visitDate`. */
export function SameDayWarning({ spotIds, visitDate, onChangeSpotIds }: SameDayWarningProps) {
  const { t } = useTranslation();
  const sameDayVisits = useVisits().filter((visit) => visit.visitDate === visitDate);
  const recordedSpotIds = new Set(sameDayVisits.map(({ spotId }) => spotId));
  const newSpotIds = [...spotIds].filter((spotId) => !recordedSpotIds.has(spotId));
  const repeatCount = spotIds.size - newSpotIds.length;

  if (repeatCount === 0) return null;
  return (
    <Notice
      icon="warning-outline"
      message={t('routes.tick.sameDay', { count: repeatCount })}
      action={{
        label: t('routes.tick.skipSameDay', { count: repeatCount }),
        onPress: () => onChangeSpotIds(newSpotIds),
      }}
    />
  );
}
