import type { Spot } from '@meguricho/domain/catalog/spot';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../../components/ui/Toast';
import { useSession } from '../../../contexts/SessionContext';
import { usePersistSpot } from '../../../hooks/catalog/useSpot';
import { useJournal, useOwnedDocuments } from '../../../hooks/journal/useJournal';

/** Returns the bookmarked spot ids, newest first. */
export function useBookmarkedSpotIds(): ReadonlySet<string> {
  const bookmarks = useOwnedDocuments('bookmarks');
  return useMemo(() => new Set(bookmarks.map(({ spotId }) => spotId).reverse()), [bookmarks]);
}

export function useBookmark(spot: Spot) {
  const { t } = useTranslation();
  const { uid } = useSession();
  const journal = useJournal();
  const persistSpot = usePersistSpot();
  const isBookmarked = useBookmarkedSpotIds().has(spot.id);

  async function toggleBookmark() {
    const id = `${uid}_${spot.id}`;
    try {
      if (isBookmarked) {
        await journal.removeDocument('bookmarks', id);
      } else {
        await persistSpot(spot);
        await journal.putDocument('bookmarks', { id, spotId: spot.id, createdAt: Date.now() });
        showToast('success', t('spots.bookmarked'));
      }
    } catch {
      showToast('error', t('common.saveFailed'));
    }
  }

  return { isBookmarked, toggleBookmark };
}
