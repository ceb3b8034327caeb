import { hasEnteredContent, type VisitDraft } from '@meguricho/domain/visits/visitDraft';
import { listImages } from '@meguricho/domain/visits/visitImages';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components/ui/ListRow';
import { RowGroup } from '../../../components/ui/RowGroup';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import { useCatalog } from '../../../hooks/catalog/useCatalog';
import { useSpotRequests } from '../../../hooks/catalog/useSpotRequests';
import { useFormat } from '../../../hooks/useFormat';
import { joinDetails } from '../../../i18n/createFormatter';
import { useDraftsQuery } from '../hooks/useDrafts';

interface OtherDraftsProps {
  openDraftId: string;
  onSelect: (draft: VisitDraft) => void;
}

export function OtherDrafts({ openDraftId, onSelect }: OtherDraftsProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const catalog = useCatalog();
  const { requests } = useSpotRequests();
  const findRequest = ({ values }: VisitDraft) => requests.find(({ id }) => id === values.spotId);

  const drafts = (useDraftsQuery().data ?? []).filter(
    (draft) => draft.id !== openDraftId && (hasEnteredContent(draft.values) || findRequest(draft)),
  );
  if (drafts.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('record.draft.title')} />
      <RowGroup>
        {drafts.map((draft) => {
          const spot = catalog.getSpot(draft.values.spotId ?? '');
          const request = findRequest(draft);
          const imageCount = listImages(draft.values).length;
          return (
            <ListRow
              key={draft.id}
              icon={request && !spot ? 'hourglass-outline' : 'create-outline'}
              title={spot ? format.getName(spot) : (request?.name ?? t('record.draft.noSpot'))}
              subtitle={joinDetails(
                request && t(`record.request.${request.status}`),
                format.formatShortDate(draft.values.visitDate),
                imageCount > 0 && t('record.draft.imageCount', { count: imageCount }),
              )}
              onPress={() => onSelect(draft)}
            />
          );
        })}
      </RowGroup>
    </>
  );
}
