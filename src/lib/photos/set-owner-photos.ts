import { difference } from 'es-toolkit';
import type { Transaction } from '@/db/database';
import {
  deleteRecords,
  insertRecords,
  restoreRecords,
  updateRecords,
} from '@/db/records';
import { listPhotos } from '@/db/repositories/photos';
import { filterStoredIds } from '@/db/repositories/record-rows';
import type { ImportedPhoto } from '@/domain/photo';

/** Makes `photos`, in their order, the photos of a moment or a person. */
export async function setOwnerPhotos(
  transaction: Transaction,
  owner: { id: string; storyId: string },
  photos: ImportedPhoto[],
): Promise<void> {
  const currentPhotos = await listPhotos(transaction, [owner.id]);
  const currentIds = currentPhotos.map(({ id }) => id);
  const newIds = photos.map(({ id }) => id);
  const storedIds = await filterStoredIds(transaction, 'photo', newIds);

  await deleteRecords(transaction, 'photo', difference(currentIds, newIds));
  await restoreRecords(transaction, 'photo', difference(storedIds, currentIds));

  for (const [order, photo] of photos.entries()) {
    if (!storedIds.includes(photo.id)) {
      await insertRecords(transaction, 'photo', [
        {
          ...photo,
          storyId: owner.storyId,
          ownerId: owner.id,
          order,
          excludeFromPresent: false,
        },
      ]);
    } else if (
      currentPhotos.find(({ id }) => id === photo.id)?.order !== order
    ) {
      await updateRecords(transaction, 'photo', [photo.id], { order });
    }
  }
}
