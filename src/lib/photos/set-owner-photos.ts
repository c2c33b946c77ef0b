import { difference } from 'es-toolkit';
import type { Transaction } from '@/db/database';
import { deleteRecords, restoreRecords, updateRecords } from '@/db/records';
import { findPhoto, listPhotos } from '@/db/repositories/photos';
import { assertCaptionLength } from '@/domain/caption';
import { getPhotoEdit, type ImportedPhoto } from '@/domain/photo';
import { editPhoto, insertPhotos } from './write-photos';

/** Makes `photos`, in their order, the photos of a moment or a person. */
export async function setOwnerPhotos(
  transaction: Transaction,
  owner: { id: string; storyId: string },
  photos: ImportedPhoto[],
): Promise<void> {
  const currentPhotos = await listPhotos(transaction, [owner.id]);
  const currentIds = currentPhotos.map(({ id }) => id);
  const newIds = photos.map(({ id }) => id);

  await deleteRecords(transaction, 'photo', difference(currentIds, newIds));
  await restoreRecords(transaction, 'photo', difference(newIds, currentIds));

  for (const [order, photo] of photos.entries()) {
    const storedPhoto =
      currentPhotos.find(({ id }) => id === photo.id) ??
      (await findPhoto(transaction, photo.id));
    if (storedPhoto) {
      await updateRecords(transaction, 'photo', [photo.id], { order });
      await editPhoto(
        transaction,
        storedPhoto,
        getPhotoEdit(storedPhoto, photo),
      );
    } else {
      assertCaptionLength(photo.caption);
      await insertPhotos(transaction, [
        {
          ...photo,
          storyId: owner.storyId,
          ownerId: owner.id,
          order,
          excludeFromPresent: false,
        },
      ]);
    }
  }
}
