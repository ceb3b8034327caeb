import { getVisitSpotFields } from '@meguricho/domain/visits/spotFields';
import { hasEnteredContent, type VisitDraft } from '@meguricho/domain/visits/visitDraft';
import type { VisitFormValues } from '@meguricho/domain/visits/visitForm';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/ui/Button';
import { Header } from '../../../components/ui/Header';
import { IconButton } from '../../../components/ui/IconButton';
import { Notice } from '../../../components/ui/Notice';
import { Screen } from '../../../components/ui/Screen';
import { useLoadSpots } from '../../../hooks/catalog/useSpot';
import { useSpotRequests } from '../../../hooks/catalog/useSpotRequests';
import { useSaveVisits } from '../../../hooks/journal/useSaveVisits';
import { useConfirm } from '../../../hooks/useConfirm';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import type { RootScreenProps } from '../../../navigation/routeParams';
import { useDraftAutosave } from '../hooks/useDraftAutosave';
import { useVisitEditor } from '../hooks/useVisitEditor';
import { DraftSpotStep } from './DraftSpotStep';
import { RequestedSpot } from './RequestedSpot';
import type { VisitResult } from './ResultSheet';
import { SaveButton } from './SaveButton';
import { VisitFields } from './VisitFields';

interface DraftEditorProps {
  /** Only the first value counts: give each draft its own `key`. */
  draft: VisitDraft;
  /** From the screen's parameters. Nearby and the request screen return the chosen spot this way. */
  incomingSpotId: string | null;
  onOpenDraft: (draft: VisitDraft) => void;
  /** Called instead of taking `incomingSpotId` when this draft already has another spot. */
  onOpenIncomingDraft: () => void;
  onStartNewDraft: () => void;
  onSaved: (result: VisitResult) => void;
}

export function DraftEditor({
  draft,
  incomingSpotId,
  onOpenDraft,
  onOpenIncomingDraft,
  onStartNewDraft,
  onSaved,
}: DraftEditorProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootScreenProps<'Record'>['navigation']>();
  const confirm = useConfirm();
  const saveVisits = useSaveVisits();
  const editor = useVisitEditor(draft.values, null);
  const { form, images, spot, spotId } = editor;
  const hasContent = useWatch({ control: form.control, compute: hasEnteredContent });

  const request = useSpotRequests().requests.find(({ id }) => id === spotId);
  useLoadSpots(request?.status === 'approved' ? [request.id] : []);
  const isChoosingSpot = editor.isChangingSpot || !(spot ?? request);

  const { isResumed, hasAutosaveFailed, removeStoredDraft, leaveDraft } = useDraftAutosave({
    draft,
    form,
    isWaitingForSpot: request !== undefined,
    onDraftRemoved: onStartNewDraft,
  });

  useLeaveGuard(images.isPreparing, {
    title: t('record.images.leaveTitle'),
    message: t('record.images.leaveMessage'),
    confirmLabel: t('record.images.leave'),
    cancelLabel: t('record.images.wait'),
  });

  const applyIncomingSpot = useEffectEvent((nextSpotId: string) => {
    if (isChoosingSpot || nextSpotId === spotId) {
      editor.setSpotId(nextSpotId);
      navigation.setParams({ spotId: undefined, spotRequestId: undefined });
    } else {
      leaveDraft();
      onOpenIncomingDraft();
    }
  });
  useEffect(() => {
    if (incomingSpotId) applyIncomingSpot(incomingSpotId);
  }, [incomingSpotId]);

  async function saveDraft(values: VisitFormValues) {
    if (!spot) return;
    const content = { ...values, ...getVisitSpotFields(spot), note: values.note.trim() };
    const outcome = await saveVisits([{ id: draft.id, content }]);
    removeStoredDraft();
    onSaved({ spot, visitDate: values.visitDate, outcome });
  }

  async function discardDraft() {
    const isConfirmed = await confirm({
      title: t('record.draft.discardTitle'),
      message: t('record.draft.discardMessage'),
      confirmLabel: t('record.draft.discard'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    removeStoredDraft();
    images.discardAddedImages();
    onStartNewDraft();
  }

  function openDraft(otherDraft: VisitDraft) {
    leaveDraft();
    onOpenDraft(otherDraft);
  }

  function startAnotherDraft() {
    leaveDraft();
    onStartNewDraft();
  }

  if (isChoosingSpot) {
    return (
      <DraftSpotStep draftId={draft.id} editor={editor} onOpenDraft={openDraft} onDiscard={discardDraft} />
    );
  }

  return (
    <Screen
      isScrollable
      header={
        <Header kind="modal" title={t('record.title')}>
          {(hasContent || request) && (
            <IconButton icon="trash-outline" label={t('record.draft.discard')} onPress={discardDraft} />
          )}
        </Header>
      }
      footer={
        spot ? (
          <SaveButton editor={editor} label={t('record.save')} onSave={saveDraft} />
        ) : (
          <Button
            variant="primary"
            label={t('record.request.keep')}
            isLoading={images.isPreparing}
            onPress={navigation.goBack}
          />
        )
      }
    >
      {hasAutosaveFailed && <Notice tone="danger" message={t('record.draft.autosaveFailed')} />}
      {isResumed && spot && (
        <Notice
          icon="create-outline"
          message={t('record.draft.restored')}
          action={{ label: t('record.draft.startNew'), onPress: startAnotherDraft }}
        />
      )}
      <VisitFields
        editor={editor}
        visitId={draft.id}
        missingSpot={
          request && <RequestedSpot request={request} onChange={() => editor.setIsChangingSpot(true)} />
        }
      />
    </Screen>
  );
}
