import { openSettings } from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../../components/ui/Toast';
import { useServices } from '../../../contexts/ServicesContext';
import { useConfirm } from '../../../hooks/useConfirm';
import type { PickedImage } from '../../../services/images/ImageLibrary';

/** Returns a function that opens the photo library. It explains a denied permission or a failure, and then resolves to no images. */
export function usePickImages(): (selectionLimit: number) => Promise<PickedImage[]> {
  const { t } = useTranslation();
  const { imageLibrary } = useServices();
  const confirm = useConfirm();

  async function offerSettings() {
    const isConfirmed = await confirm({
      title: t('record.images.libraryDeniedTitle'),
      message: t('record.images.libraryDenied'),
      confirmLabel: t('common.openSettings'),
    });
    if (isConfirmed) await openSettings();
  }

  return async (selectionLimit) => {
    try {
      const result = await imageLibrary.pickImages(selectionLimit);
      if (result.status === 'denied') void offerSettings();
      // Some Android pickers ignore the limit.
      return result.status === 'picked' ? result.images.slice(0, selectionLimit) : [];
    } catch {
      showToast('error', t('record.images.failed', { count: 1 }));
      return [];
    }
  };
}
