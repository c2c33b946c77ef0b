import { and, eq, isNotNull, isNull } from 'drizzle-orm';
import { toDeviceImage, type DeviceImage } from '@/domain/photo';
import type { Connection } from '../database';
import { moments, photoImages, photos } from '../schema/records';

interface DeletedBack {
  back: DeviceImage;
  photoId: string;
  momentTitle: string;
  deletionSeenAt: number | null;
}

/** Lists the removed or replaced backs of prints, except those of a deleted photo or moment. */
export async function listDeletedBacks(
  connection: Connection,
  storyId: string,
): Promise<DeletedBack[]> {
  const rows = await connection
    .select({
      back: photoImages,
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
        isNull(photoImages.adjustment),
        isNull(photos.deletedAt),
        isNull(moments.deletedAt),
      ),
    );
  return rows.map(({ back, ...row }) => ({
    ...row,
    back: toDeviceImage(back),
    deletionSeenAt: back.deletionSeenAt,
  }));
}
