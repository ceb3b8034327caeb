import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/ui/Notice';
import type { useSpotRequests } from '../../../hooks/catalog/useSpotRequests';
import { SpotCard } from './SpotCard';

interface RequestedSpotProps {
  request: ReturnType<typeof useSpotRequests>['requests'][number];
  onChange: () => void;
}

/** Stands for a requested spot until it is approved and on the device. */
export function RequestedSpot({ request, onChange }: RequestedSpotProps) {
  const { t } = useTranslation();
  const isRejected = request.status === 'rejected';
  return (
    <>
      <SpotCard
        category={request.category}
        name={request.name}
        details={[t(`record.request.${request.status}`)]}
        onChange={onChange}
      />
      {isRejected ? (
        <Notice tone="danger" message={t('record.request.rejectedHint')} />
      ) : (
        <Notice
          icon="hourglass-outline"
          message={t(
            request.status === 'approved' ? 'record.request.approvedHint' : 'record.request.pendingHint',
          )}
        />
      )}
    </>
  );
}
