import type { Visit } from '@meguricho/domain/visits/visit';
import { applyVisitEdit, createVisitEdit, type VisitEdit } from '@meguricho/domain/visits/visitEdit';
import { toVisitFormValues } from '@meguricho/domain/visits/visitForm';
import { useEffect, useState } from 'react';

import { useServices } from '../../../contexts/ServicesContext';
import { useSession } from '../../../contexts/SessionContext';
import { readUnsavedEdit, writeUnsavedEdit } from '../../../services/drafts/storedEdits';
import type { VisitForm } from './useVisitForm';

/**
 * Stores the form's changes to `original` while the form is open, and restores those that a killed app left.
 * The form works without the stored copy, so storage errors are ignored.
 */
export function useEditAutosave(form: VisitForm, original: Visit): { isRestored: boolean } {
  const { keyValueStore } = useServices();
  const { uid } = useSession();
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    async function restoreEdit() {
      const edit = await readUnsavedEdit(keyValueStore, uid, original.id);
      if (!edit) return;
      form.reset(toVisitFormValues(applyVisitEdit(original, edit)), { keepDefaultValues: true });
      setIsRestored(true);
    }

    function storeEdit(edit: VisitEdit | null) {
      void Promise.allSettled([writeUnsavedEdit(keyValueStore, uid, original.id, edit)]);
    }

    void Promise.allSettled([restoreEdit()]);
    const unsubscribe = form.subscribe({
      formState: { values: true },
      callback: ({ values }) => {
        const content = { ...original, ...values, spotId: values.spotId ?? original.spotId };
        storeEdit(createVisitEdit(original.id, original, content));
      },
    });
    return () => {
      unsubscribe();
      storeEdit(null);
    };
  }, [form, keyValueStore, original, uid]);

  return { isRestored };
}
