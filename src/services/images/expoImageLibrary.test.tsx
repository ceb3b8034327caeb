import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';

import { createMemoryFileStore } from '../../../tests/support/memoryFileStore';
import { getImagePath } from '../files/filePaths';
import { expoImageLibrary } from './expoImageLibrary';
import { JPEG_ENCODINGS } from './jpegEncodings';
import { storeVisitImage } from './storeVisitImage';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: jest.fn() },
}));

function mockDecodedImage(width: number, height: number, outputUri = 'file:///cache/encoded.jpg') {
  const saveAsync = jest.fn(async () => ({ uri: outputUri, width, height }));
  const context = {
    resize: jest.fn(),
    release: jest.fn(),
    renderAsync: async () => ({ width, height, saveAsync, release: jest.fn() }),
  };
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
  return { resize: context.resize, saveAsync };
}

async function pickImageWithExif(exif: Record<string, unknown>) {
  (requestMediaLibraryPermissionsAsync as jest.Mock).mockResolvedValue({ granted: true });
  (launchImageLibraryAsync as jest.Mock).mockResolvedValue({ canceled: false, assets: [{ uri: 'a', exif }] });
  return expoImageLibrary.pickImages(1);
}

it.each([
  [4032, 3024, { width: 2048 }],
  [3024, 4032, { height: 2048 }],
])('resizes the long edge of a %i x %i image', async (width, height, expectedSize) => {
  const { resize } = mockDecodedImage(width, height);

  await expoImageLibrary.encodeJpeg('file:///cache/photo.jpg', JPEG_ENCODINGS.full);

  expect(resize).toHaveBeenCalledWith(expectedSize);
});

it('known fault 3: a small image is stored re-encoded, without being enlarged', async () => {
  const fileStore = createMemoryFileStore();
  const encodedBytes = new Uint8Array([2]);
  const sourceUri = fileStore.addCacheFile('with-gps.jpg', new Uint8Array([1]));
  const { resize } = mockDecodedImage(640, 480, fileStore.addCacheFile('encoded.jpg', encodedBytes));

  const { id } = await storeVisitImage({ imageLibrary: expoImageLibrary, fileStore }, 'aoi', sourceUri);

  expect(await fileStore.readBytes(fileStore.getUri(getImagePath('aoi', id, 'full')))).toEqual(encodedBytes);
  expect(resize).not.toHaveBeenCalled();
});

it('known fault 4: a HEIC file is saved as JPEG', async () => {
  const { saveAsync } = mockDecodedImage(640, 480);

  await expoImageLibrary.encodeJpeg('file:///cache/photo.heic', JPEG_ENCODINGS.full);

  expect(saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
});

it('reads the capture date as the camera wrote it, just after midnight too', async () => {
  expect(await pickImageWithExif({ DateTimeOriginal: '2024:05:03 00:30:00' })).toMatchObject({
    images: [{ captureDate: '2024-05-03' }],
  });
});

it.each([
  [
    { GPSLatitude: 34.2, GPSLatitudeRef: 'N', GPSLongitude: 133.7, GPSLongitudeRef: 'E' },
    { lat: 34.2, lng: 133.7 },
  ],
  [
    { GPSLatitude: 21.4, GPSLatitudeRef: 'N', GPSLongitude: 157.8, GPSLongitudeRef: 'W' },
    { lat: 21.4, lng: -157.8 },
  ],
  [{ GPSLatitude: 0, GPSLongitude: 0 }, null],
])('reads the position in %j', async (exif, capturePosition) => {
  expect(await pickImageWithExif(exif)).toMatchObject({ images: [{ capturePosition }] });
});
