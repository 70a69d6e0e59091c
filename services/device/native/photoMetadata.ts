import type { PickedPhoto } from '../pickers';

type ExifTags = Record<string, unknown>;

const EXIF_TIME_PATTERN = /^(\d{4}):(\d\d):(\d\d) (\d\d:\d\d:\d\d)$/;

function readPosition(tags: ExifTags): PickedPhoto['position'] {
  const { GPSLatitude: lat, GPSLongitude: lng } = tags;
  if (typeof lat !== 'number' || typeof lng !== 'number') {
    return null;
  }
  // Android's photo picker replaces a position with zeros.
  const isRedacted = lat === 0 && lng === 0;
  const isInRange = Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
  if (isRedacted || !isInRange) {
    return null;
  }
  // Android gives signed degrees; iOS gives a magnitude and a hemisphere.
  return {
    lat: tags.GPSLatitudeRef === 'S' ? -Math.abs(lat) : lat,
    lng: tags.GPSLongitudeRef === 'W' ? -Math.abs(lng) : lng,
  };
}

/** A time without an offset is read in the phone's time zone. */
function readTakenAt({
  DateTimeOriginal: time,
  OffsetTimeOriginal: offset,
}: ExifTags): string | null {
  if (typeof time !== 'string' || !EXIF_TIME_PATTERN.test(time)) {
    return null;
  }
  const localTime = time.replace(EXIF_TIME_PATTERN, '$1-$2-$3T$4');
  const date = new Date(typeof offset === 'string' ? localTime + offset : localTime);
  return Number.isNaN(date.getTime()) ? null : date.toISOString();
}

export function readPhotoMetadata(tags: ExifTags): Omit<PickedPhoto, 'uri'> {
  return { position: readPosition(tags), takenAt: readTakenAt(tags) };
}
