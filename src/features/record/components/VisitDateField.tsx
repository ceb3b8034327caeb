import { useMemo } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/ui/Notice';
import { DateField } from '../../../components/visits/DateField';
import { useVisits } from '../../../hooks/journal/useJournal';
import { useFormat } from '../../../hooks/useFormat';
import type { VisitEditor } from '../hooks/useVisitEditor';

/** The date, with a photo's capture date on offer and a warning about a second visit on the same day. */
export function VisitDateField({ editor, visitId }: { editor: VisitEditor; visitId: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const visits = useVisits();
  const { field, fieldState } = useController({ control: editor.form.control, name: 'visitDate' });
  const { spotId, capture } = editor;
  const visitDate = field.value;

  const isSameDayRepeat = useMemo(
    () =>
      visits.some(
        (visit) => visit.spotId === spotId && visit.visitDate === visitDate && visit.id !== visitId,
      ),
    [visits, spotId, visitDate, visitId],
  );

  return (
    <>
      <DateField value={visitDate} onChange={field.onChange} />
      {fieldState.invalid && <Notice tone="danger" message={t('record.errors.futureDate')} />}
      {capture.date !== null && capture.date !== visitDate && (
        <Notice
          icon="image-outline"
          message={t('record.capture.date', { date: format.formatDate(capture.date) })}
          action={{ label: t('record.capture.useDate'), onPress: () => field.onChange(capture.date) }}
        />
      )}
      {isSameDayRepeat && <Notice icon="copy-outline" message={t('record.spot.sameDay')} />}
    </>
  );
}
