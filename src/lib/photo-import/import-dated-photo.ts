import type { PartialDate } from '@/domain/dates';
import type { ImportedPhoto } from '@/domain/photo';
import type { PickedPhoto } from '@/services/photos';
import { importPhoto, type importPickedPhoto } from '../photos/import-photo';
import { readFileMetadata } from '../photos/read-photo-metadata';

export interface DatedPhoto {
  photo: ImportedPhoto;
  /** The year, month or guess that `photo.takenAt` cannot hold. */
  inexactDate?: PartialDate;
}

/** Imports a photo whose date may fill a moment's. */
export async function importDatedPhoto(
  services: Parameters<typeof importPickedPhoto>[0],
  picked: PickedPhoto,
): Promise<DatedPhoto> {
  const path = await services.photoPicker.copyPhotoToCache(picked);
  try {
    const photo = await importPhoto(services, path);
    if (photo.takenAt) return { photo };
    const metadata = await readFileMetadata(services, path, picked.fileName);
    return { photo, inexactDate: metadata.inexactDate };
  } finally {
    await services.fileSystem.deletePath(path);
  }
}
