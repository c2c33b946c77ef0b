import { and, eq, isNotNull, isNull, or } from 'drizzle-orm';
import { toDeviceImage, type DeviceImage } from '@/domain/photo';
import type { PhotoAdjustment } from '@/domain/photo-image';
import type { Connection } from '../database';
import { moments, photoImages, photos } from '../schema/records';

interface DeletedImage {
  image: DeviceImage;
  /** Null for the back of a print. */
  adjustment: PhotoAdjustment | null;
  photoId: string;
  momentTitle: string;
  deletionSeenAt: number | null;
}

/**
 * Lists deleted backs, and deleted adjusted versions whose original is missing and so cannot
 * be adjusted again. Omits those of a deleted photo or moment.
 */
export async function listDeletedImages(
  connection: Connection,
  storyId: string,
): Promise<DeletedImage[]> {
  const rows = await connection
    .select({
      image: photoImages,
      photoId: photos.id,
      momentTitle: moments.title,
    })
    .from(photoImages)
    .innerJoin(photos, eq(photos.id, photoImages.photoId))
    .innerJoin(moments, eq(moments.id, photos.ownerId))
    .where(
      and(
        eq(photoImages.storyId, storyId),
        isNotNull(photoImages.deletedAt),
        or(isNull(photoImages.adjustment), eq(photos.status, 'missing')),
        isNull(photos.deletedAt),
        isNull(moments.deletedAt),
      ),
    );
  return rows.map(({ image, ...row }) => ({
    ...row,
    image: toDeviceImage(image),
    adjustment: image.adjustment,
    deletionSeenAt: image.deletionSeenAt,
  }));
}
