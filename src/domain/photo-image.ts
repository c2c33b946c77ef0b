// A photo keeps its id and its original files. Its adjusted version, and the back
// of the print, are images with files of their own under ids of their own.
import type { z } from 'zod';
import type { Size } from './geometry';
import type {
  checksumSchema,
  storedImageSchema,
  photoAdjustmentSchema,
  adjustedImageSchema,
} from './schemas/photo-image';

export type Checksum = z.infer<typeof checksumSchema>;

export type StoredImage = z.infer<typeof storedImageSchema>;

export type PhotoAdjustment = z.infer<typeof photoAdjustmentSchema>;

export type AdjustedImage = z.infer<typeof adjustedImageSchema>;

/** Of a photo's images of one role that are not deleted, the newest counts. */
export type PhotoImageRecord = StoredImage & {
  storyId: string;
  /** The owner of the photo. */
  ownerId: string;
  photoId: string;
  /** Null for the back of the print. */
  adjustment: PhotoAdjustment | null;
  createdAt: number;
};

export type ImageRole = 'adjusted' | 'back';

export function getImageRole(
  image: Pick<PhotoImageRecord, 'adjustment'>,
): ImageRole {
  return image.adjustment ? 'adjusted' : 'back';
}

/** The image that stands for `photo` wherever it is displayed. */
export function getShownImage<Image>(
  photo: Image & { adjusted?: Image | null },
): Image {
  return photo.adjusted ?? photo;
}

/** Lists the original, the adjusted version and the back, as far as `photo` has them. */
export function listImages<Image extends StoredImage>(
  photo: Image & Record<ImageRole, Image | null>,
): Image[] {
  return [photo, photo.adjusted, photo.back].filter(image => image !== null);
}

/** Width over height, of the image that is shown. */
export function getAspectRatio(
  photo: Size & { adjusted: Size | null },
): number {
  const { width, height } = getShownImage<Size>(photo);
  return width / height;
}
