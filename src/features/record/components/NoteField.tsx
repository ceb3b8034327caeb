import { MAX_NOTE_LENGTH } from '@meguricho/domain/visits/visit';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField } from '../../../components/ui/FormField';
import { useFormat } from '../../../hooks/useFormat';
import type { VisitForm } from '../hooks/useVisitForm';

export function NoteField({ form }: { form: VisitForm }) {
  const { t } = useTranslation();
  const format = useFormat();
  const note = useWatch({ control: form.control, name: 'note' });

  return (
    <FormField
      control={form.control}
      name="note"
      multiline
      // The screen scrolls instead, which keeps the caret above the keyboard.
      scrollEnabled={false}
      label={t('record.note.label')}
      placeholder={t('record.note.placeholder')}
      counter={format.formatLengthCounter(note, MAX_NOTE_LENGTH)}
      invalidMessage={t('record.errors.noteTooLong', { limit: MAX_NOTE_LENGTH })}
    />
  );
}
