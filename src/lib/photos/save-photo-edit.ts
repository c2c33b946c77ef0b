import type { Transaction } from '@/db/database';
import { findPerson } from '@/db/repositories/people';
import { findPhoto } from '@/db/repositories/photos';
import { UserFacingError } from '@/domain/errors';
import type { ImportedPhoto, Photo, PhotoEdit } from '@/domain/photo';
import type { AppServices } from '../app-services';
import { recordReplacedWordings } from '../sync/replaced-wordings';
import { setOwnerPhotos } from './set-owner-photos';
import { editPhoto } from './write-photos';

type SaveServices = Pick<AppServices, 'database'>;

export interface CaptionChange {
  /** The caption when the user began to edit it. */
  base: string;
  caption: string;
}

export function savePhotoEdit(
  { database }: SaveServices,
  photo: Photo,
  edit: Omit<PhotoEdit, 'caption'>,
): Promise<void> {
  return database.write(async transaction =>
    editPhoto(transaction, await getStoredPhoto(transaction, photo.id), edit),
  );
}

export async function saveCaption(
  { database }: SaveServices,
  photo: Photo,
  change: CaptionChange,
): Promise<void> {
  const { caption } = change;
  await database.write(async transaction => {
    const storedPhoto = await getStoredPhoto(transaction, photo.id);
    await recordReplacedCaption(transaction, photo.id, change);
    await editPhoto(transaction, storedPhoto, { caption });
  });
}

/** Sync can purge or move a photo while a tool is open. An image of a purged photo could never be deleted. */
async function getStoredPhoto(
  transaction: Transaction,
  photoId: string,
): Promise<Photo> {
  const photo = await findPhoto(transaction, photoId);
  if (!photo) {
    throw new UserFacingError(
      `photoId ${photoId} is purged`,
      'This photo has been deleted for good on another phone.',
    );
  }
  return photo;
}

/** Keeps a caption that sync brought during the edit, as an earlier version. */
export function recordReplacedCaption(
  transaction: Transaction,
  photoId: string,
  { base, caption }: CaptionChange,
): Promise<void> {
  return recordReplacedWordings(transaction, 'photo', {
    id: photoId,
    base: { caption: base },
    changes: { caption },
  });
}

/** Moves the person's earlier portrait to Recently deleted. */
export function savePortrait(
  { database }: SaveServices,
  personId: string,
  portrait: ImportedPhoto,
): Promise<void> {
  return database.write(async transaction => {
    const person = await findPerson(transaction, personId);
    if (!person) {
      throw new UserFacingError(
        `personId ${personId} is deleted`,
        'That person is no longer in the story. Choose someone else.',
      );
    }
    await setOwnerPhotos(transaction, person, [portrait]);
  });
}
