// A photo keeps its id and its original files. Its adjusted version, and the back
// of the print, are images with files of their own under ids of their own.
import { z } from 'zod';
import type { Size } from './geometry';
import { idSchema } from './record';

export const checksumSchema = z.object({
  byteCount: z.number().int().nonnegative(),
  sha256: z.string(),
});
export type Checksum = z.infer<typeof checksumSchema>;

/** A full-size file and a thumbnail, which never change. */
export const storedImageSchema = z.object({
  id: idSchema,
  width: z.number().int().positive(),
  height: z.number().int().positive(),
  blurhash: z.string(),
  /** Null for a photo that format 1 stored. */
  checksums: z
    .object({ full: checksumSchema, thumbnail: checksumSchema })
    .nullable(),
});
export type StoredImage = z.infer<typeof storedImageSchema>;

/** What was applied to the original, in this order. */
const photoAdjustmentSchema = z.object({
  /** Clockwise. */
  quarterTurns: z.number().int().min(0).max(3),
  straightenDegrees: z.number(),
  /** In fractions of the turned and straightened image. */
  crop: z.object({
    x: z.number(),
    y: z.number(),
    width: z.number(),
    height: z.number(),
  }),
  isRevived: z.boolean(),
});
export type PhotoAdjustment = z.infer<typeof photoAdjustmentSchema>;

export const adjustedImageSchema = storedImageSchema.extend({
  adjustment: photoAdjustmentSchema,
});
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
