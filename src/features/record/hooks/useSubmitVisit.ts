import type { VisitFormValues } from '@meguricho/domain/visits/visitForm';
import { useRef } from 'react';
import { useFormState, type FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { showToast } from '../../../components/ui/Toast';
import type { VisitForm } from './useVisitForm';

/** Validates the form and calls `save`, one run at a time. When `save` rejects, the form keeps its values. */
export function useSubmitVisit(form: VisitForm, save: (values: VisitFormValues) => Promise<void>) {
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
      await form.handleSubmit(save, showInvalidFields)();
    } catch {
      showToast('error', t('common.saveFailed'));
    }
    isLocked.current = false;
  }

  return { submitVisit, isSubmitting };
}
