import { isValid, parse } from 'date-fns';

import type { Coordinates, PickedPhoto } from './captureTypes';

/** EXIF values by tag name, with GPS coordinates in decimal degrees. */
export type ExifTags = Record<string, unknown>;

const DATE_TIME_FORMAT = 'yyyy:MM:dd HH:mm:ss';

/** A time without an offset is read in the phone's time zone. */
function parseTakenAt({ DateTimeOriginal, OffsetTimeOriginal }: ExifTags): string | null {
  if (typeof DateTimeOriginal !== 'string') return null;
  const withOffset = parse(`${DateTimeOriginal}${OffsetTimeOriginal}`, `${DATE_TIME_FORMAT}xxx`, 0);
  const takenAt = isValid(withOffset) ? withOffset : parse(DateTimeOriginal, DATE_TIME_FORMAT, 0);
  return isValid(takenAt) ? takenAt.toISOString() : null;
}

/** iOS reports unsigned degrees and Android signed ones; both report the hemisphere. */
function parseDegrees(degrees: unknown, hemisphere: unknown, limit: number): number | null {
  if (typeof degrees !== 'number' || !(Math.abs(degrees) <= limit)) return null;
  return hemisphere === 'S' || hemisphere === 'W' ? -Math.abs(degrees) : degrees;
}

function parseCoordinates(tags: ExifTags): Coordinates | null {
  const lat = parseDegrees(tags.GPSLatitude, tags.GPSLatitudeRef, 90);
  const lng = parseDegrees(tags.GPSLongitude, tags.GPSLongitudeRef, 180);
  // Android's photo picker redacts a location by overwriting it with zeros.
  const isRedacted = lat === 0 && lng === 0;
  return lat === null || lng === null || isRedacted ? null : { lat, lng };
}

export function parseExifMetadata(tags: ExifTags): Pick<PickedPhoto, 'takenAt' | 'coordinates'> {
  return { takenAt: parseTakenAt(tags), coordinates: parseCoordinates(tags) };
}
