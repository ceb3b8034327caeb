import { hasEnteredContent, type VisitDraft } from '@meguricho/domain/visits/visitDraft';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../../components/ui/Toast';
import { useDraftCommands } from './useDrafts';
import type { VisitForm } from './useVisitForm';

interface DraftAutosaveOptions {
  draft: VisitDraft;
  form: VisitForm;
  /** A draft for a requested spot is kept even when it has no note or image. */
  isWaitingForSpot: boolean;
  /** Called when another Record screen, opened above this one, saved or discarded the draft. */
  onDraftRemoved: () => void;
}

/** Stores the draft on every change. When the screen closes, a draft with nothing to lose is removed. */
export function useDraftAutosave({ draft, form, isWaitingForSpot, onDraftRemoved }: DraftAutosaveOptions) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getDrafts, putDraft, removeDraft } = useDraftCommands();
  const [hasAutosaveFailed, setHasAutosaveFailed] = useState(false);
  const [isResumed] = useState(() => getDrafts().some(({ id }) => id === draft.id));
  const hasBeenFocused = useRef(false);

  useEffect(() => {
    function storeDraft() {
      putDraft({ id: draft.id, values: form.getValues() }).then(
        () => setHasAutosaveFailed(false),
        () => setHasAutosaveFailed(true),
      );
    }
    storeDraft();
    return form.subscribe({ formState: { values: true }, callback: storeDraft });
  }, [draft.id, form, putDraft]);

  useFocusEffect(
    useCallback(() => {
      if (hasBeenFocused.current) {
        const storedDraft = getDrafts().find(({ id }) => id === draft.id);
        if (storedDraft) form.reset(storedDraft.values);
        else onDraftRemoved();
      }
      hasBeenFocused.current = true;
    }, [draft.id, form, getDrafts, onDraftRemoved]),
  );

  /** A failed removal is harmless: the next launch drops a saved draft and shows any other again. */
  function removeStoredDraft() {
    void Promise.allSettled([removeDraft(draft.id)]);
  }

  function leaveDraft() {
    if (isWaitingForSpot || hasEnteredContent(form.getValues())) showToast('info', t('record.draft.kept'));
    else removeStoredDraft();
  }

  const onScreenRemove = useEffectEvent(leaveDraft);
  useEffect(() => navigation.addListener('beforeRemove', () => onScreenRemove()), [navigation]);

  return { isResumed, hasAutosaveFailed, removeStoredDraft, leaveDraft };
}
