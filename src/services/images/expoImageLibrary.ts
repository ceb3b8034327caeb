import { readCaptureDate, readCapturePosition } from '@meguricho/domain/images/exif';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';

import type { ImageLibrary } from './ImageLibrary';

export const expoImageLibrary: ImageLibrary = {
  async pickImages(selectionLimit) {
    const permission = await requestMediaLibraryPermissionsAsync();
    if (!permission.granted) return { status: 'denied' };

    const result = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: selectionLimit > 1,
      selectionLimit,
      orderedSelection: true,
      exif: true,
    });
    if (result.canceled) return { status: 'cancelled' };

    const images = result.assets.map(({ uri, exif }) => ({
      uri,
      captureDate: readCaptureDate(exif ?? {}),
      capturePosition: readCapturePosition(exif ?? {}),
    }));
    return { status: 'picked', images };
  },

  async encodeJpeg(uri, { maxLongEdge, quality }) {
    const context = ImageManipulator.manipulate(uri);
    try {
      // The size is read from the decoded image, which has the EXIF orientation applied.
      const source = await context.renderAsync();
      const { width, height } = source;
      source.release();
      if (Math.max(width, height) > maxLongEdge) {
        context.resize(width >= height ? { width: maxLongEdge } : { height: maxLongEdge });
      }

      const output = await context.renderAsync();
      const file = await output.saveAsync({ format: SaveFormat.JPEG, compress: quality });
      output.release();
      return { uri: file.uri, width: file.width, height: file.height };
    } finally {
      // A decoded photo holds tens of megabytes of native memory until it is released.
      context.release();
    }
  },
};
