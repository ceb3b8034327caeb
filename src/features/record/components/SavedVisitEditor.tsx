import { getVisitSpotFields } from '@meguricho/domain/visits/spotFields';
import type { Visit } from '@meguricho/domain/visits/visit';
import { toVisitFormValues, type VisitFormValues } from '@meguricho/domain/visits/visitForm';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Header } from '../../../components/ui/Header';
import { Notice } from '../../../components/ui/Notice';
import { Screen } from '../../../components/ui/Screen';
import { showToast } from '../../../components/ui/Toast';
import { useJournal } from '../../../hooks/journal/useJournal';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useFormat } from '../../../hooks/useFormat';
import { useEditAutosave } from '../hooks/useEditAutosave';
import { useVisitEditor } from '../hooks/useVisitEditor';
import { SaveButton } from './SaveButton';
import { SpotCard } from './SpotCard';
import { SpotChooser } from './SpotChooser';
import { VisitFields } from './VisitFields';

export function SavedVisitEditor({ visit }: { visit: Visit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const journal = useJournal();
  // A sync can change `visit` meanwhile. Only what differs from the opening state is saved.
  const [original] = useState(visit);
  const [isSaved, setIsSaved] = useState(false);
  const editor = useVisitEditor(toVisitFormValues(original), original);
  const { form, images, spot } = editor;
  const { isDirty } = useFormState({ control: form.control });
  const { isRestored } = useEditAutosave(form, original);

  useDiscardGuard((isDirty || images.isPreparing) && !isSaved);

  const discardUnsavedImages = useEffectEvent(() => {
    if (!isSaved) images.discardAddedImages();
  });
  useEffect(() => () => discardUnsavedImages(), []);

  // Leaving waits for the render in which the guard is off.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  async function saveChanges({ spotId, ...values }: VisitFormValues) {
    const spotFields = spot && spotId !== original.spotId ? getVisitSpotFields(spot) : {};
    await journal.editVisit(original.id, { ...values, ...spotFields }, original);
    showToast('success', t('record.changesSaved'));
    setIsSaved(true);
  }

  if (editor.isChangingSpot) return <SpotChooser editor={editor} />;

  return (
    <Screen
      isScrollable
      header={<Header kind="modal" title={t('record.editTitle')} />}
      footer={<SaveButton editor={editor} label={t('record.saveChanges')} onSave={saveChanges} />}
    >
      {isRestored && <Notice icon="create-outline" message={t('record.changesRestored')} />}
      <VisitFields
        editor={editor}
        visitId={original.id}
        missingSpot={
          <SpotCard
            category={original.category}
            name={t(`common.category.${original.category}`)}
            details={[format.getPrefectureName(original.prefectureCode)]}
            onChange={() => editor.setIsChangingSpot(true)}
          />
        }
      />
    </Screen>
  );
}
