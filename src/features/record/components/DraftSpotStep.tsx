import { hasEnteredContent, type VisitDraft } from '@meguricho/domain/visits/visitDraft';
import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useWatch } from 'react-hook-form';

import { USER_CHANGE } from '../../../constants/forms';
import type { VisitEditor } from '../hooks/useVisitEditor';
import { DraftPreviewCard } from './DraftPreviewCard';
import { OtherDrafts } from './OtherDrafts';
import { PastVisitOptions } from './PastVisitOptions';
import { SpotChooser } from './SpotChooser';

interface DraftSpotStepProps {
  draftId: string;
  editor: VisitEditor;
  onOpenDraft: (draft: VisitDraft) => void;
  onDiscard: () => void;
}

/** The spot chooser with what only a new visit offers: other drafts, a start from a photo, and a spot request. */
export function DraftSpotStep({ draftId, editor, onOpenDraft, onDiscard }: DraftSpotStepProps) {
  const navigation = useNavigation();
  const { form, images, isChangingSpot } = editor;
  const values = useWatch({ control: form.control, compute: (formValues) => formValues });
  const hasContent = hasEnteredContent(values) || images.isPreparing;

  async function startFromPhoto() {
    const { date } = await editor.addFromLibrary('photos', 1);
    if (date) form.setValue('visitDate', date, USER_CHANGE);
  }

  function requestSpot(name: string) {
    const spotRequestId = randomUUID();
    editor.setSpotId(spotRequestId);
    navigation.navigate('RequestSpot', { name, spotRequestId });
  }

  return (
    <SpotChooser
      editor={editor}
      onRequestSpot={requestSpot}
      onOpenNearby={() => navigation.navigate('Nearby')}
      header={
        hasContent &&
        !isChangingSpot && (
          <DraftPreviewCard values={values} isPreparingImage={images.isPreparing} onDiscard={onDiscard} />
        )
      }
      footer={
        !isChangingSpot && (
          <>
            <OtherDrafts openDraftId={draftId} onSelect={onOpenDraft} />
            {!hasContent && <PastVisitOptions onStartFromPhoto={startFromPhoto} />}
          </>
        )
      }
    />
  );
}
