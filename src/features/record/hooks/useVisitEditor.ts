import type { Spot } from '@meguricho/domain/catalog/spot';
import { toCalendarDate, type CalendarDate } from '@meguricho/domain/dates/calendarDate';
import type { Coordinates } from '@meguricho/domain/geography/coordinates';
import type { Visit } from '@meguricho/domain/visits/visit';
import { findVisitDateError, type VisitFormValues } from '@meguricho/domain/visits/visitForm';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { USER_CHANGE } from '../../../constants/forms';
import { useCatalog } from '../../../hooks/catalog/useCatalog';
import { useCurrentLocation } from '../../../hooks/device/useCurrentLocation';
import { useFormImages, type ImageField } from './useFormImages';
import { usePickImages } from './usePickImages';
import { useVisitForm } from './useVisitForm';

/** When and where the last picked images were taken. */
export interface Capture {
  date: CalendarDate | null;
  position: Coordinates | null;
}

const NO_CAPTURE: Capture = { date: null, position: null };

export type VisitEditor = ReturnType<typeof useVisitEditor>;

/** The state that recording and editing share. `original` is the saved visit, or null for a new one. */
export function useVisitEditor(defaultValues: VisitFormValues, original: Visit | null) {
  const form = useVisitForm(defaultValues, original);
  const images = useFormImages(form, original);
  const pickImages = usePickImages();
  const location = useCurrentLocation({ shouldRequest: defaultValues.spotId === null });
  const spotId = useWatch({ control: form.control, name: 'spotId' });
  const spot = useCatalog().getSpot(spotId ?? '');
  const [capture, setCapture] = useState(NO_CAPTURE);
  const [isChangingSpot, setIsChangingSpot] = useState(false);

  function setSpotId(nextSpotId: Spot['id']) {
    form.setValue('spotId', nextSpotId, USER_CHANGE);
    setIsChangingSpot(false);
  }

  /** Resolves once the images are picked; they are re-encoded afterwards. */
  async function addFromLibrary(field: ImageField, selectionLimit: number): Promise<Capture> {
    const pickedImages = await pickImages(selectionLimit);
    if (pickedImages.length === 0) return NO_CAPTURE;

    const today = toCalendarDate(new Date());
    const dates = pickedImages.map(({ captureDate }) => captureDate);
    const nextCapture = {
      date: dates.find((date) => date && !findVisitDateError(date, today)) ?? null,
      position: pickedImages.find(({ capturePosition }) => capturePosition)?.capturePosition ?? null,
    };
    setCapture(nextCapture);
    void images.addImages(
      field,
      pickedImages.map(({ uri }) => uri),
    );
    return nextCapture;
  }

  return {
    form,
    original,
    images,
    location,
    capture,
    spotId,
    spot,
    isChangingSpot,
    setIsChangingSpot,
    setSpotId,
    addFromLibrary,
  };
}
