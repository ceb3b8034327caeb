import { useTranslation } from 'react-i18next';

import { ErrorState } from '../../../components/ui/ErrorState';
import { Header } from '../../../components/ui/Header';
import { Screen } from '../../../components/ui/Screen';
import type { RootScreenProps } from '../../../navigation/routeParams';
import { FormSkeleton } from '../components/FormSkeleton';
import { RecordFlow } from '../components/RecordFlow';
import { useDraftsQuery } from '../hooks/useDrafts';

export function RecordScreen({ route: { params } }: RootScreenProps<'Record'>) {
  const { t } = useTranslation();
  const { isSuccess, isError, refetch } = useDraftsQuery();

  // An approved spot takes the id of its request, so both parameters name a draft's spot.
  if (isSuccess) return <RecordFlow incomingSpotId={params?.spotId ?? params?.spotRequestId ?? null} />;

  return (
    <Screen isScrollable header={<Header kind="modal" title={t('record.title')} />}>
      {isError ? (
        <ErrorState
          title={t('record.draft.loadFailed')}
          message={t('record.draft.loadFailedHint')}
          onRetry={() => void refetch()}
        />
      ) : (
        <FormSkeleton />
      )}
    </Screen>
  );
}
