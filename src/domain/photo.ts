import { z } from 'zod';
import { getAttachmentFileName } from './attachment';
import type { CalendarDate } from './dates';
import { latitudeSchema, longitudeSchema } from './place';
import { idSchema } from './record';

/** The longest edge, in pixels, of each file that is stored for a photo. */
export const PHOTO_SIZES = { full: 2560, thumbnail: 640 } as const;
export type PhotoSize = keyof typeof PHOTO_SIZES;

export const MAX_PHOTO_MEGABYTES = 100;

export const checksumSchema = z.object({
  byteCount: z.number().int().nonnegative(),
  sha256: z.string(),
});
export type Checksum = z.infer<typeof checksumSchema>;

/** A photo whose files are stored, before a moment or a person owns it. */
export const importedPhotoSchema = z.object({
  id: idSchema,
  width: z.number().int().positive(),
  height: z.number().int().positive(),
  blurhash: z.string(),
  /** Of the picked file, so that a second import can recognize it. */
  sha256: z.string(),
  /** Of the stored files. Null for a photo that format 1 stored. */
  checksums: z
    .object({ full: checksumSchema, thumbnail: checksumSchema })
    .nullable(),
  /** The camera's wall-clock time, `YYYY-MM-DDTHH:MM:SS`, without a zone. */
  takenAt: z.iso.datetime({ local: true }).nullable(),
  exifLat: latitudeSchema.nullable(),
  exifLng: longitudeSchema.nullable(),
});
export type ImportedPhoto = z.infer<typeof importedPhotoSchema>;

export type PhotoChecksums = ImportedPhoto['checksums'];

export type PhotoMetadata = Pick<
  ImportedPhoto,
  'takenAt' | 'exifLat' | 'exifLng'
>;

export const photoSchema = importedPhotoSchema.extend({
  storyId: idSchema,
  /** The id of a moment, or of a person for a portrait. */
  ownerId: idSchema,
  order: z.number().int().nonnegative(),
  excludeFromPresent: z.boolean(),
});
export type Photo = z.infer<typeof photoSchema>;

/** Whether this device has the photo's files. It does not sync. */
export type PhotoStatus = 'local' | 'downloading' | 'missing';

export type DevicePhoto = Photo & { status: PhotoStatus };

export function getPhotoFileName(photoId: string, size: PhotoSize): string {
  return getAttachmentFileName(photoId, size);
}

export function getPhotoDate(
  photo: Pick<ImportedPhoto, 'takenAt'>,
): CalendarDate | null {
  return photo.takenAt?.slice(0, 10) ?? null;
}
