import type { AlbumEntry } from '@meguricho/domain/goshuin/album';
import { planGoshuinMove } from '@meguricho/domain/goshuin/stampBooks';
import { usePreventRemove } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../../components/ui/Toast';
import { useJournal } from '../../../hooks/journal/useJournal';

export function useGoshuinSelection() {
  const { t } = useTranslation();
  const { editVisit, getVisits } = useJournal();
  /** Null unless the user is selecting. */
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const stopSelecting = () => setSelectedIds(null);

  usePreventRemove(selectedIds !== null, stopSelecting);

  /** Selects `entries`, or deselects them when all are selected. */
  const toggleEntries = useCallback((entries: readonly AlbumEntry[]) => {
    setSelectedIds((currentIds) => {
      const nextIds = new Set(currentIds);
      const areAllSelected = entries.every(({ goshuin }) => nextIds.has(goshuin.id));
      for (const { goshuin } of entries) {
        if (areAllSelected) nextIds.delete(goshuin.id);
        else nextIds.add(goshuin.id);
      }
      return nextIds;
    });
  }, []);

  const move = useMutation({
    async mutationFn(stampBookId: string | null) {
      const goshuinIds = new Set(selectedIds);
      const edits = planGoshuinMove(getVisits(), goshuinIds, stampBookId);
      // With the original visit, an edit changes only the book, whatever syncs in the meantime.
      for (const { visit, goshuin } of edits) await editVisit(visit.id, { goshuin }, visit);
      return goshuinIds.size;
    },
    onSuccess(count) {
      stopSelecting();
      showToast('success', t('goshuin.selection.moved', { count }));
    },
    onError: () => showToast('error', t('common.saveFailed')),
  });

  return {
    selectedIds,
    startSelecting: () => setSelectedIds(new Set()),
    stopSelecting,
    toggleEntries,
    moveToStampBook: move.mutate,
    isMoving: move.isPending,
  };
}
