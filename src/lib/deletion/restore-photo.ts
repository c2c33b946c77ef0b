import type { Transaction } from '@/db/database';
import { listDeletedPhotos } from '@/db/repositories/deleted-photos';
import { listPhotos } from '@/db/repositories/photos';
import { UserFacingError } from '@/domain/errors';
import { MAX_PHOTOS_PER_MOMENT } from '@/domain/limits';
import type { Photo } from '@/domain/photo';
import { setOwnerPhotos } from '../photos/set-owner-photos';

/**
 * Returns a photo to its position in its moment, past the free limit too. A portrait
 * changes places with the person's present one.
 */
export async function restorePhoto(
  transaction: Transaction,
  { id, storyId }: Pick<Photo, 'id' | 'storyId'>,
): Promise<'portraitReplaced'[]> {
  const deletedPhotos = await listDeletedPhotos(transaction, storyId);
  const photo = deletedPhotos.find(deleted => deleted.id === id);
  if (!photo) return [];

  const owner = { id: photo.ownerId, storyId };
  const photos = await listPhotos(transaction, [owner.id]);
  if (photo.momentTitle === null) {
    await setOwnerPhotos(transaction, owner, [photo]);
    return photos.length > 0 ? ['portraitReplaced'] : [];
  }
  if (photos.length >= MAX_PHOTOS_PER_MOMENT) {
    throw new UserFacingError(
      `moment ${owner.id} already has ${photos.length} photos`,
      `A moment holds ${MAX_PHOTOS_PER_MOMENT} photos. Remove one from “${photo.momentTitle}”, then restore this one.`,
    );
  }
  photos.splice(photo.order, 0, photo);
  await setOwnerPhotos(transaction, owner, photos);
  return [];
}
