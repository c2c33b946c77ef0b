import type { z } from 'zod';
import { getAttachmentFileName, type AttachmentStatus } from './attachment';
import type { CalendarDate } from './dates';
import type {
  AdjustedImage,
  PhotoAdjustment,
  StoredImage,
} from './photo-image';
import type { importedPhotoSchema, photoSchema } from './schemas/photo';

/** The longest edge, in pixels, of each file that is stored for a photo. */
export const PHOTO_SIZES = { full: 2560, thumbnail: 640 } as const;
export type PhotoSize = keyof typeof PHOTO_SIZES;

export const MAX_PHOTO_MEGABYTES = 100;

export type ImportedPhoto = z.infer<typeof importedPhotoSchema>;

/** An absent key is a field that the user left alone. */
export type PhotoEdit = Partial<
  Pick<ImportedPhoto, 'caption' | 'adjusted' | 'back'>
>;

export const UNEDITED_PHOTO = { caption: '', adjusted: null, back: null };

export type PhotoChecksums = ImportedPhoto['checksums'];

export type PhotoMetadata = Pick<
  ImportedPhoto,
  'takenAt' | 'exifLat' | 'exifLng'
>;

export type Photo = z.infer<typeof photoSchema>;

export type DeviceImage = StoredImage & { status: AttachmentStatus };

export type DevicePhoto = Photo & {
  status: AttachmentStatus;
  adjusted: (AdjustedImage & DeviceImage) | null;
  back: DeviceImage | null;
};

/** Makes `image` the adjusted version, or the back when `adjustment` is null. */
export function createImageEdit(
  image: StoredImage,
  adjustment: PhotoAdjustment | null,
): PhotoEdit {
  return adjustment ? { adjusted: { ...image, adjustment } } : { back: image };
}

export function getPhotoFileName(photoId: string, size: PhotoSize): string {
  return getAttachmentFileName(photoId, size);
}

export function getPhotoDate(
  photo: Pick<ImportedPhoto, 'takenAt'>,
): CalendarDate | null {
  return photo.takenAt?.slice(0, 10) ?? null;
}

/** Returns the fields of `photo` that differ from those of `savedPhoto`. */
export function getPhotoEdit(
  savedPhoto: ImportedPhoto,
  { caption, adjusted, back }: ImportedPhoto,
): PhotoEdit {
  return {
    ...(caption !== savedPhoto.caption && { caption }),
    ...(adjusted?.id !== savedPhoto.adjusted?.id && { adjusted }),
    ...(back?.id !== savedPhoto.back?.id && { back }),
  };
}

export function toDeviceImage(image: DeviceImage): DeviceImage {
  const { id, width, height, blurhash, checksums, status } = image;
  return { id, width, height, blurhash, checksums, status };
}
