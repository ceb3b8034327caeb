import type { VisitFormValues } from '@meguricho/domain/visits/visitForm';
import { useRef } from 'react';
import { useFormState, type FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '../../../components/ui/Button';
import { showToast } from '../../../components/ui/Toast';
import type { VisitEditor } from '../hooks/useVisitEditor';

interface SaveButtonProps {
  editor: VisitEditor;
  label: string;
  /** When it rejects, the form keeps its values. */
  onSave: (values: VisitFormValues) => Promise<void>;
}

/** Validates the form and calls `onSave`, one run at a time. Only this button renders for the submission's state. */
export function SaveButton({ editor: { form, images }, label, onSave }: SaveButtonProps) {
  const { t } = useTranslation();
  const { isSubmitting } = useFormState({ control: form.control });
  // A second tap can arrive before `isSubmitting` has disabled the button.
  const isLocked = useRef(false);

  // The field with the error can be scrolled out of view.
  function showInvalidFields(errors: FieldErrors<VisitFormValues>) {
    const field = (['visitDate', 'photos', 'note', 'isPrivate'] as const).find((name) => errors[name]);
    if (field) showToast('error', t(`record.check.${field}`));
  }

  async function submitVisit() {
    if (isLocked.current) return;
    isLocked.current = true;
    Keyboard.dismiss();
    try {
      await form.handleSubmit(onSave, showInvalidFields)();
    } catch {
      showToast('error', t('common.saveFailed'));
    }
    isLocked.current = false;
  }

  return <Button label={label} isLoading={isSubmitting || images.isPreparing} onPress={submitVisit} />;
}
