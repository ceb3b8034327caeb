import { zodResolver } from '@hookform/resolvers/zod';
import { SPOT_CATEGORIES, type Spot } from '@meguricho/domain/catalog/spot';
import type { Coordinates } from '@meguricho/domain/geography/coordinates';
import { findPrefectureAt } from '@meguricho/domain/geography/prefectureOutlines';
import {
  guessCategory,
  MAX_SPOT_NAME_LENGTH,
  spotRequestFormSchema,
  type SpotRequestForm,
} from '@meguricho/domain/spotRequests/spotRequest';
import { useEffect, useState } from 'react';
import { useForm, useWatch, type FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/ui/Button';
import { FormField } from '../../../components/ui/FormField';
import { Header } from '../../../components/ui/Header';
import { Notice } from '../../../components/ui/Notice';
import { Screen } from '../../../components/ui/Screen';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { Text } from '../../../components/ui/Text';
import { showToast } from '../../../components/ui/Toast';
import { USER_CHANGE } from '../../../constants/forms';
import { useSubmitSpotRequest } from '../../../hooks/catalog/useSpotRequests';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import type { RootScreenProps } from '../../../navigation/routeParams';
import { PinField } from '../components/PinField';
import { PrefectureField } from '../components/PrefectureField';
import { SimilarSpots } from '../components/SimilarSpots';

export function RequestSpotScreen({ navigation, route: { params } }: RootScreenProps<'RequestSpot'>) {
  const { t } = useTranslation();
  const { spotRequestId } = params;
  const submission = useSubmitSpotRequest(spotRequestId);
  const [existingSpot, setExistingSpot] = useState<Spot | null>(null);
  const { control, formState, handleSubmit, unregister, setValue } = useForm<SpotRequestForm>({
    resolver: zodResolver(spotRequestFormSchema),
    defaultValues: { name: params.name.trim(), category: guessCategory(params.name) },
  });
  const [name, category] = useWatch({ control, name: ['name', 'category'] });
  const pin: Coordinates | undefined = useWatch({ control, name: 'pin' });
  const prefectureCode: number | undefined = useWatch({ control, name: 'prefectureCode' });

  // Leaving waits for the render in which the discard guard is off.
  useDiscardGuard(formState.isDirty && !submission.isSuccess && !existingSpot);
  useEffect(() => {
    if (existingSpot) navigation.popTo('Record', { spotId: existingSpot.id });
    else if (submission.isSuccess) navigation.popTo('Record', { spotRequestId });
  }, [existingSpot, navigation, spotRequestId, submission.isSuccess]);

  function setPin(coordinates: Coordinates) {
    setValue('pin', coordinates, USER_CHANGE);
    const suggestedCode = findPrefectureAt(coordinates);
    if (suggestedCode === null) unregister('prefectureCode');
    else setValue('prefectureCode', suggestedCode, USER_CHANGE);
  }

  // An invalid name takes the focus. The location's fields cannot, and may lie below the visible area.
  function reportErrors(errors: FieldErrors<SpotRequestForm>) {
    if (!errors.name) showToast('error', t('spotRequests.form.locationMissing'));
  }

  return (
    <Screen
      isScrollable
      header={<Header title={t('spotRequests.form.title')} />}
      footer={
        <>
          {submission.isError && <Notice tone="danger" message={t('common.saveFailed')} />}
          <Button
            label={t('spotRequests.form.send')}
            isLoading={submission.isPending || submission.isSuccess}
            onPress={handleSubmit((form) => submission.mutate(form), reportErrors)}
          />
        </>
      }
    >
      <Text color="textSecondary">{t('spotRequests.form.introduction')}</Text>
      <FormField
        control={control}
        name="name"
        label={t('spotRequests.form.name')}
        placeholder={t('spotRequests.form.namePlaceholder')}
        invalidMessage={t('spotRequests.form.nameInvalid', { limit: MAX_SPOT_NAME_LENGTH })}
        autoCorrect={false}
        returnKeyType="done"
      />

      <SectionHeader title={t('spotRequests.form.category')} />
      <SegmentedControl
        options={SPOT_CATEGORIES.map((value) => ({ value, label: t(`common.category.${value}`) }))}
        value={category}
        onChange={(value) => setValue('category', value, USER_CHANGE)}
      />

      <SectionHeader title={t('spotRequests.form.location')} />
      <PinField pin={pin ?? null} category={category} hasError={!!formState.errors.pin} onChange={setPin} />
      {pin && (
        <>
          <SimilarSpots pin={pin} name={name} onSelect={setExistingSpot} />
          <PrefectureField
            prefectureCode={prefectureCode ?? null}
            onChange={(code) => setValue('prefectureCode', code, USER_CHANGE)}
          />
        </>
      )}
    </Screen>
  );
}
