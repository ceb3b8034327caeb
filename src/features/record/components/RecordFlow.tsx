import { toCalendarDate } from '@meguricho/domain/dates/calendarDate';
import { createDraft, findDraftToResume, type VisitDraft } from '@meguricho/domain/visits/visitDraft';
import { randomUUID } from 'expo-crypto';
import { useCallback, useState } from 'react';

import { useCatalog } from '../../../hooks/catalog/useCatalog';
import { useDraftCommands } from '../hooks/useDrafts';
import { DraftEditor } from './DraftEditor';
import { ResultSheet, type VisitResult } from './ResultSheet';

function createTodayDraft(spotId: string | null): VisitDraft {
  return createDraft(randomUUID(), spotId, toCalendarDate(new Date()));
}

/** Opens the draft for `incomingSpotId`, leaving any other draft as it is, and shows the result of saving it. */
export function RecordFlow({ incomingSpotId }: { incomingSpotId: string | null }) {
  const catalog = useCatalog();
  const { getDrafts } = useDraftCommands();
  const findOrCreateDraft = () =>
    findDraftToResume(getDrafts(), incomingSpotId, catalog) ?? createTodayDraft(incomingSpotId);
  const [draft, setDraft] = useState(findOrCreateDraft);
  const [result, setResult] = useState<VisitResult | null>(null);

  const startNewDraft = useCallback(() => {
    setDraft(createTodayDraft(null));
    setResult(null);
  }, []);

  // The user went from the result to a route's next site, and came back to record it.
  if (result && incomingSpotId) {
    setDraft(findOrCreateDraft());
    setResult(null);
  }

  if (result) return <ResultSheet result={result} onRecordAnother={startNewDraft} />;
  return (
    <DraftEditor
      key={draft.id}
      draft={draft}
      incomingSpotId={incomingSpotId}
      onOpenDraft={setDraft}
      onOpenIncomingDraft={() => setDraft(findOrCreateDraft())}
      onStartNewDraft={startNewDraft}
      onSaved={setResult}
    />
  );
}
