import { and, isNull } from 'drizzle-orm';
import type { DevicePhoto } from '@/domain/photo';
import { isOneOf } from '../conditions';
import type { Connection } from '../database';
import { photos } from '../schema/records';

/** Lists the photos of the given moments or people, each owner's in order. */
export function listPhotos(
  connection: Connection,
  ownerIds: string[],
): Promise<DevicePhoto[]> {
  return connection
    .select()
    .from(photos)
    .where(and(isOneOf(photos.ownerId, ownerIds), isNull(photos.deletedAt)))
    .orderBy(photos.order, photos.id);
}
