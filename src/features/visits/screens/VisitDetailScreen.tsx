import type { JournalVisit } from '@meguricho/domain/visits/journalVisit';
import { useState } from 'react';

import { useVisit } from '../../../hooks/journal/useJournal';
import type { RootScreenProps } from '../../../navigation/routeParams';
import { OwnVisitDetail } from '../components/OwnVisitDetail';
import { PublicVisitDetail } from '../components/PublicVisitDetail';

export function VisitDetailScreen({ route, navigation }: RootScreenProps<'VisitDetail'>) {
  const { visitId } = route.params;
  // A visit that is being deleted stays on screen until the screen has closed.
  const [closingVisit, setClosingVisit] = useState<JournalVisit>();
  const ownVisit = useVisit(visitId) ?? closingVisit;

  if (!ownVisit) return <PublicVisitDetail key={visitId} visitId={visitId} />;
  return (
    <OwnVisitDetail
      key={visitId}
      visit={ownVisit}
      onDelete={() => {
        setClosingVisit(ownVisit);
        navigation.goBack();
      }}
    />
  );
}
