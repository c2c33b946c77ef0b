// The only writer of a photo together with its adjusted version and its back.
import type { Transaction } from '@/db/database';
import {
  deleteRecords,
  insertRecords,
  restoreRecords,
  updateRecords,
} from '@/db/records';
import { listPhotoImages } from '@/db/repositories/photos';
import { filterStoredIds } from '@/db/repositories/record-rows';
import type { AttachmentStatus } from '@/domain/attachment';
import { assertCaptionLength } from '@/domain/caption';
import type { ImportedPhoto, Photo, PhotoEdit } from '@/domain/photo';
import {
  getImageRole,
  type ImageRole,
  type PhotoAdjustment,
  type PhotoImageRecord,
  type StoredImage,
} from '@/domain/photo-image';

type PhotoReferences = Pick<Photo, 'id' | 'storyId' | 'ownerId'>;
type NewImage = StoredImage & {
  adjustment?: PhotoAdjustment;
  status?: AttachmentStatus;
};

export async function insertPhotos(
  transaction: Transaction,
  photos: (Photo & ImportedPhoto & { status?: AttachmentStatus })[],
  insertRows = insertRecords,
): Promise<void> {
  await insertRows(transaction, 'photo', photos);
  await insertRows(
    transaction,
    'photoImage',
    photos.flatMap(photo =>
      [photo.adjusted, photo.back].flatMap(image =>
        image ? toImageRecord(transaction, photo, image) : [],
      ),
    ),
  );
}

/** An image that is replaced, or set to null, is deleted. Setting it again restores it. */
export async function editPhoto(
  transaction: Transaction,
  photo: PhotoReferences,
  { caption, adjusted, back }: PhotoEdit,
): Promise<void> {
  if (caption !== undefined) {
    assertCaptionLength(caption);
    await updateRecords(transaction, 'photo', [photo.id], { caption });
  }
  if (adjusted !== undefined)
    await setImage(transaction, photo, 'adjusted', adjusted);
  if (back !== undefined) await setImage(transaction, photo, 'back', back);
}

export async function setPhotoOwner(
  transaction: Transaction,
  photoIds: string[],
  ownerId: string,
): Promise<void> {
  const images = await listPhotoImages(transaction, photoIds);
  await updateRecords(transaction, 'photo', photoIds, { ownerId });
  await updateRecords(
    transaction,
    'photoImage',
    images.map(({ id }) => id),
    { ownerId },
  );
}

async function setImage(
  transaction: Transaction,
  photo: PhotoReferences,
  role: ImageRole,
  image: NewImage | null,
): Promise<void> {
  const replacedIds = (await listPhotoImages(transaction, [photo.id]))
    .filter(stored => getImageRole(stored) === role && stored.id !== image?.id)
    .map(({ id }) => id);
  await deleteRecords(transaction, 'photoImage', replacedIds);
  if (!image) return;

  const storedIds = await filterStoredIds(transaction, 'photoImage', [
    image.id,
  ]);
  await (storedIds.length > 0
    ? restoreRecords(transaction, 'photoImage', storedIds)
    : insertRecords(transaction, 'photoImage', [
        toImageRecord(transaction, photo, image),
      ]));
}

function toImageRecord(
  { clock }: Transaction,
  { id: photoId, storyId, ownerId }: PhotoReferences,
  image: NewImage,
): PhotoImageRecord {
  return {
    ...image,
    adjustment: image.adjustment ?? null,
    storyId,
    ownerId,
    photoId,
    createdAt: clock.getTime(),
  };
}
