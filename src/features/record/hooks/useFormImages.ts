import type { VisitContent, VisitImage } from '@meguricho/domain/visits/visit';
import { listImages } from '@meguricho/domain/visits/visitImages';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../../components/ui/Toast';
import { USER_CHANGE } from '../../../constants/forms';
import { useServices } from '../../../contexts/ServicesContext';
import { useSession } from '../../../contexts/SessionContext';
import { useCatalog } from '../../../hooks/catalog/useCatalog';
import { removeImageFiles } from '../../../services/images/removeImageFiles';
import { storeVisitImage } from '../../../services/images/storeVisitImage';
import { useDefaultStampBookId } from './useDefaultStampBookId';
import type { VisitForm } from './useVisitForm';

export type ImageField = 'photos' | 'goshuin';

export interface FormImages {
  /** How many images are still being re-encoded. */
  pendingCounts: Record<ImageField, number>;
  isPreparing: boolean;
  addImages: (field: ImageField, uris: readonly string[]) => Promise<void>;
  removeImage: (field: ImageField, image: VisitImage) => void;
  /** Deletes the files of every image that the form added, for a form that will not be saved. */
  discardAddedImages: () => void;
}

/** Keeps the form's image lists and their files in step. The files of `original` belong to the journal. */
export function useFormImages(form: VisitForm, original: VisitContent | null): FormImages {
  const { t } = useTranslation();
  const services = useServices();
  const { uid } = useSession();
  const catalog = useCatalog();
  const defaultStampBookId = useDefaultStampBookId();
  const [pendingCounts, setPendingCounts] = useState({ photos: 0, goshuin: 0 });
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  function removeFiles(images: readonly VisitImage[]) {
    const originalIds = original ? listImages(original).map(({ id }) => id) : [];
    const addedIds = images.map(({ id }) => id).filter((id) => !originalIds.includes(id));
    void removeImageFiles(services.fileStore, uid, addedIds);
  }

  function appendImage(field: ImageField, image: VisitImage) {
    const { spotId, photos, goshuin } = form.getValues();
    if (field === 'photos') return form.setValue('photos', [...photos, image], USER_CHANGE);

    // Castle stamps are nearly always printed sheets.
    const type = catalog.getSpot(spotId ?? '')?.category === 'castle' ? 'preprinted' : 'handwritten';
    const stampBookId = goshuin.at(-1)?.stampBookId ?? defaultStampBookId;
    form.setValue('goshuin', [...goshuin, { ...image, type, stampBookId }], USER_CHANGE);
  }

  async function addImages(field: ImageField, uris: readonly string[]) {
    const changePendingCount = (change: number) =>
      setPendingCounts((counts) => ({ ...counts, [field]: counts[field] + change }));
    changePendingCount(uris.length);

    let failedCount = 0;
    // One at a time: it keeps the user's order, and a decoded photo takes tens of megabytes.
    for (const uri of uris) {
      try {
        const image = await storeVisitImage(services, uid, uri);
        if (!isMounted.current) return removeFiles([image]);
        appendImage(field, image);
      } catch {
        failedCount += 1;
      }
      changePendingCount(-1);
    }
    if (failedCount > 0) showToast('error', t('record.images.failed', { count: failedCount }));
  }

  function removeImage(field: ImageField, image: VisitImage) {
    const remainingImages = form.getValues(field).filter(({ id }) => id !== image.id);
    form.setValue(field, remainingImages, USER_CHANGE);
    removeFiles([image]);
  }

  return {
    pendingCounts,
    isPreparing: pendingCounts.photos + pendingCounts.goshuin > 0,
    addImages,
    removeImage,
    discardAddedImages: () => removeFiles(listImages(form.getValues())),
  };
}
