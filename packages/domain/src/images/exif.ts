import { calendarDateSchema, type CalendarDate } from '../dates/calendarDate';
import { coordinatesSchema, type Coordinates } from '../geography/coordinates';

export type ExifTags = Record<string, unknown>;

/** EXIF holds the camera's local time as `YYYY:MM:DD HH:MM:SS`, so the date needs no time zone. */
export function readCaptureDate({ DateTimeOriginal }: ExifTags): CalendarDate | null {
  if (typeof DateTimeOriginal !== 'string') return null;
  return calendarDateSchema.safeParse(DateTimeOriginal.slice(0, 10).replaceAll(':', '-')).data ?? null;
}

export function readCapturePosition(tags: ExifTags): Coordinates | null {
  const position = coordinatesSchema.safeParse({ lat: tags.GPSLatitude, lng: tags.GPSLongitude }).data;
  // Android's picker withholds the position by zeroing it.
  if (!position || (position.lat === 0 && position.lng === 0)) return null;

  // iOS reports magnitudes and Android signed values; both report the hemisphere.
  return {
    lat: tags.GPSLatitudeRef === 'S' ? -Math.abs(position.lat) : position.lat,
    lng: tags.GPSLongitudeRef === 'W' ? -Math.abs(position.lng) : position.lng,
  };
}
