import type { IdMapper } from '@/domain/backup/build-records';
import type { PhotoChecksums } from '@/domain/photo';
import type { TaskOptions } from '../cancellation';
import { computePhotoChecksums } from '../photos/photo-checksums';
import { getPhotoDirectory, getPhotoPath } from '../photos/photo-files';
import {
  extractPhotos,
  type BackupArchive,
  type ExtractedPhoto,
  type PhotoServices,
} from './extract-photos';
import { createStepOptions } from './step-options';

/** Stores the intact files under their new ids. Returns the checksums of each photo that has both. */
export async function restorePhotoFiles(
  services: PhotoServices,
  archive: BackupArchive,
  mapId: IdMapper,
  options: TaskOptions,
): Promise<Map<string, PhotoChecksums>> {
  const { fileSystem } = services;
  const checksumsById = new Map<string, PhotoChecksums>();

  async function storePhoto({
    photo,
    paths,
    hasNewThumbnail,
  }: ExtractedPhoto): Promise<void> {
    const photoId = mapId(photo.id);
    for (const size of ['full', 'thumbnail'] as const) {
      const path = paths[size];
      if (path)
        await fileSystem.moveFile(
          path,
          getPhotoPath(fileSystem, photoId, size),
        );
    }
    if (paths.full === null) return;
    checksumsById.set(
      photoId,
      hasNewThumbnail
        ? await computePhotoChecksums(fileSystem, photoId)
        : photo.checksums,
    );
  }

  await fileSystem.createDirectory(getPhotoDirectory(fileSystem));
  await extractPhotos(
    services,
    archive,
    storePhoto,
    createStepOptions(options, 0, 0.95),
  );
  return checksumsById;
}
