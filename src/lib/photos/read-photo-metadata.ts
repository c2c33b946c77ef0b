import ExifReader, { type ExpandedTags } from 'exifreader';
import { isCameraDatePlausible } from '@/domain/date-plausibility';
import {
  importedPhotoSchema,
  MAX_PHOTO_MEGABYTES,
  type PhotoMetadata,
} from '@/domain/photo';
import { coordinatesSchema, type Coordinates } from '@/domain/place';
import type { AppServices } from '../app-services';
import { NotAnImageError, PhotoTooLargeError } from './photo-errors';

/** A JPEG keeps its EXIF block at the start; HEIC and PNG may keep it anywhere. */
const JPEG_HEADER_LENGTH = 256 * 1024;

const EXIF_DATE_PATTERN = /^(\d{4})\D(\d\d)\D(\d\d)\D(\d\d:\d\d:\d\d)/;

/** Reads when and where a photo was taken, and refuses a file that is too large. */
export async function readPhotoMetadata(
  { clock, fileSystem }: Pick<AppServices, 'clock' | 'fileSystem'>,
  path: string,
): Promise<PhotoMetadata> {
  const size = (await fileSystem.getFileInfo(path))?.size ?? 0;
  if (size === 0) throw new NotAnImageError(path);
  if (size > MAX_PHOTO_MEGABYTES * 1_000_000) {
    throw new PhotoTooLargeError(size, MAX_PHOTO_MEGABYTES);
  }

  const header = await fileSystem.readRange(path, 0, JPEG_HEADER_LENGTH);
  const isJpeg = header[0] === 0xff && header[1] === 0xd8;
  const bytes = isJpeg ? header : await fileSystem.readBytes(path);
  const tags = parseTags(bytes, path);
  const location = getLocation(tags);
  return {
    takenAt: getTakenAt(tags, clock.getTime()),
    exifLat: location?.lat ?? null,
    exifLng: location?.lng ?? null,
  };
}

function parseTags(bytes: Uint8Array, path: string): ExpandedTags {
  try {
    return ExifReader.load(new Uint8Array(bytes).buffer, {
      expanded: true,
      excludeTags: { xmp: true, icc: true, thumbnail: true, makerNotes: true },
    });
  } catch {
    throw new NotAnImageError(path);
  }
}

/**
 * Only DateTimeOriginal counts: the other dates say when a print was scanned or
 * edited. An implausible date reads as null, so that the user is asked for one.
 */
function getTakenAt(tags: ExpandedTags, currentTime: number): string | null {
  const text = tags.exif?.DateTimeOriginal?.description ?? '';
  const match = EXIF_DATE_PATTERN.exec(text);
  if (!match) return null;
  const [, year, month, day, time] = match;
  const date = [year, month, day].join('-');
  if (!isCameraDatePlausible(date, currentTime)) return null;
  const takenAt = `${date}T${time ?? ''}`;
  return importedPhotoSchema.shape.takenAt.safeParse(takenAt).data ?? null;
}

/** Cameras without a GPS fix write 0,0, or a block with no coordinates. */
function getLocation(tags: ExpandedTags): Coordinates | null {
  const { data } = coordinatesSchema.safeParse({
    lat: tags.gps?.Latitude,
    lng: tags.gps?.Longitude,
  });
  return data && (data.lat !== 0 || data.lng !== 0) ? data : null;
}
