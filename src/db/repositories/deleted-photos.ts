import { and, eq, getTableColumns, isNotNull, isNull, or } from 'drizzle-orm';
import type { DevicePhoto } from '@/domain/photo';
import type { Connection } from '../database';
import { moments, people, photos } from '../schema/records';
import { attachImages } from './photos';

/** Exactly one of `momentTitle` and `personName` is set. */
type DeletedPhoto = DevicePhoto & {
  deletionSeenAt: number | null;
  momentTitle: string | null;
  personName: string | null;
};

/** Leaves out the photos of a deleted owner, which have nowhere to return to. */
export async function listDeletedPhotos(
  connection: Connection,
  storyId: string,
): Promise<DeletedPhoto[]> {
  const rows = await connection
    .select({
      ...getTableColumns(photos),
      momentTitle: moments.title,
      personName: people.name,
    })
    .from(photos)
    .leftJoin(
      moments,
      and(eq(moments.id, photos.ownerId), isNull(moments.deletedAt)),
    )
    .leftJoin(
      people,
      and(eq(people.id, photos.ownerId), isNull(people.deletedAt)),
    )
    .where(
      and(
        eq(photos.storyId, storyId),
        isNotNull(photos.deletedAt),
        or(isNotNull(moments.id), isNotNull(people.id)),
      ),
    );
  return attachImages(connection, rows);
}
