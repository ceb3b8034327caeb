import type { CalendarDate } from '@meguricho/domain/dates/calendarDate';
import type { Coordinates } from '@meguricho/domain/geography/coordinates';

import type { JpegEncoding } from './jpegEncodings';

export interface PickedImage {
  uri: string;
  captureDate: CalendarDate | null;
  capturePosition: Coordinates | null;
}

export type PickImagesResult =
  { status: 'picked'; images: PickedImage[] } | { status: 'cancelled' } | { status: 'denied' };

export interface EncodedImage {
  /** A file in the cache directory. */
  uri: string;
  width: number;
  height: number;
}

export interface ImageLibrary {
  pickImages: (selectionLimit: number) => Promise<PickImagesResult>;
  /** Re-encodes as JPEG without EXIF data, and never enlarges. Rejects when the file is unreadable. */
  encodeJpeg: (uri: string, encoding: JpegEncoding) => Promise<EncodedImage>;
}
