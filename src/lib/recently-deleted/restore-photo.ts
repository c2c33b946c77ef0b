import type { Transaction } from '@/db/database';
import { listDeletedImages } from '@/db/repositories/deleted-images';
import { listDeletedPhotos } from '@/db/repositories/deleted-photos';
import { findPhoto, listPhotos } from '@/db/repositories/photos';
import { UserFacingError } from '@/domain/errors';
import { MAX_PHOTOS_PER_MOMENT } from '@/domain/limits';
import { createImageEdit, type Photo } from '@/domain/photo';
import { getImageRole } from '@/domain/photo-image';
import { setOwnerPhotos } from '../photos/set-owner-photos';
import { editPhoto } from '../photos/write-photos';

/**
 * Returns a photo to its position in its moment, past the free limit too. A portrait
 * is swapped with the person's present one.
 */
export async function restorePhoto(
  transaction: Transaction,
  { id, storyId }: Pick<Photo, 'id' | 'storyId'>,
): Promise<'photoReplaced'[]> {
  const deletedPhotos = await listDeletedPhotos(transaction, storyId);
  const photo = deletedPhotos.find(deleted => deleted.id === id);
  if (!photo) return [];

  const owner = { id: photo.ownerId, storyId };
  const photos = await listPhotos(transaction, [owner.id]);
  if (photo.momentTitle === null) {
    await setOwnerPhotos(transaction, owner, [photo]);
    return photos.length > 0 ? ['photoReplaced'] : [];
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

/** Replaces the photo's present back or adjusted version. */
export async function restoreImage(
  transaction: Transaction,
  { id, storyId }: Pick<Photo, 'id' | 'storyId'>,
): Promise<'photoReplaced'[]> {
  const deletedImages = await listDeletedImages(transaction, storyId);
  const deleted = deletedImages.find(({ image }) => image.id === id);
  const photo = deleted && (await findPhoto(transaction, deleted.photoId));
  if (!photo) return [];
  const { image, adjustment } = deleted;
  await editPhoto(transaction, photo, createImageEdit(image, adjustment));
  return photo[getImageRole(deleted)] ? ['photoReplaced'] : [];
}
