import type { Spot } from '@meguricho/domain/catalog/spot';
import type { CalendarDate } from '@meguricho/domain/dates/calendarDate';
import type { SaveOutcome } from '@meguricho/domain/progress/saveOutcome';
import { countSameDayRepeats } from '@meguricho/domain/visits/sameDayVisits';
import { getVisitSpotFields } from '@meguricho/domain/visits/spotFields';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/ui/Toast';
import { useJournal } from './useJournal';
import { useSaveVisits } from './useSaveVisits';

export interface BulkEntry {
  /** Defaults to a random UUID. */
  id?: string;
  spot: Spot;
  visitDate: CalendarDate;
  note?: string;
  isPrivate?: boolean;
}

export interface BulkSummary extends SaveOutcome {
  sameDayRepeatCount: number;
}

function toNewVisit({ id = randomUUID(), spot, visitDate, note = '', isPrivate = false }: BulkEntry) {
  return {
    id,
    content: { ...getVisitSpotFields(spot), visitDate, note, isPrivate, photos: [], goshuin: [] },
  };
}

/** Saves many visits at once. Pass `summary` and `clearSummary` to `BulkSummarySheet`. */
export function useBulkSave() {
  const { t } = useTranslation();
  const journal = useJournal();
  const saveVisits = useSaveVisits();
  const [summary, setSummary] = useState<BulkSummary | null>(null);
  const [isSaving, setIsSaving] = useState(false);
  // A second tap can arrive before `isSaving` has disabled the button.
  const isLocked = useRef(false);

  /** Resolves to whether the entries were saved. A failure is shown to the user here. */
  async function saveEntries(entries: readonly BulkEntry[]): Promise<boolean> {
    if (isLocked.current) return false;
    isLocked.current = true;
    setIsSaving(true);

    const visits = entries.map(toNewVisit);
    const contents = visits.map(({ content }) => content);
    const sameDayRepeatCount = countSameDayRepeats(contents, journal.getVisits());
    try {
      setSummary({ ...(await saveVisits(visits)), sameDayRepeatCount });
      return true;
    } catch {
      showToast('error', t('common.saveFailed'));
      return false;
    } finally {
      isLocked.current = false;
      setIsSaving(false);
    }
  }

  return { saveEntries, isSaving, summary, clearSummary: () => setSummary(null) };
}
