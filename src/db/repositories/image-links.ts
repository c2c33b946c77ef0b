import { isNull } from 'drizzle-orm';
import { z } from 'zod';
import { idSchema } from '@/domain/record';
import {
  photoAdjustmentSchema,
  storedImageSchema,
} from '@/domain/schemas/photo-image';
import type { Connection } from '../database';
import { photoImages, photos } from '../schema/records';

/** An adjusted version or a back, with the id of its photo. */
export const imageLinkSchema = storedImageSchema.extend({
  photoId: idSchema,
  /** Null for a back. */
  adjustment: photoAdjustmentSchema.nullable(),
  deletedAt: z.number().nullable(),
});
export type ImageLink = z.infer<typeof imageLinkSchema>;

/** Includes the deleted ones. The newest is last. */
export function listImageLinks(connection: Connection): Promise<ImageLink[]> {
  return connection
    .select({
      id: photoImages.id,
      width: photoImages.width,
      height: photoImages.height,
      blurhash: photoImages.blurhash,
      checksums: photoImages.checksums,
      photoId: photoImages.photoId,
      adjustment: photoImages.adjustment,
      deletedAt: photoImages.deletedAt,
    })
    .from(photoImages)
    .orderBy(photoImages.createdAt, photoImages.id);
}

/** Maps the SHA-256 of each photo's source file to the photo's id. */
export async function readPhotoIdsBySourceHash(
  connection: Connection,
): Promise<Map<string, string>> {
  const rows = await connection
    .select({ id: photos.id, sha256: photos.sha256 })
    .from(photos)
    .where(isNull(photos.deletedAt));
  return new Map(rows.map(({ id, sha256 }) => [sha256, id]));
}
