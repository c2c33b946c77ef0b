import { v4 as createUuid } from 'uuid';
import { getErrorCode } from '@/domain/errors';
import { PHOTO_SIZES, type ImportedPhoto } from '@/domain/photo';
import type { PickedPhoto } from '@/services/photos';
import type { AppServices } from '../app-services';
import { recordPhotoImport } from './discarded-photo-files';
import { computePhotoChecksums } from './photo-checksums';
import { NotAnImageError } from './photo-errors';
import {
  getPhotoDirectory,
  deletePhotoFiles,
  getPhotoPath,
} from './photo-files';
import { readPhotoMetadata } from './read-photo-metadata';

type ImportServices = Pick<
  AppServices,
  'clock' | 'fileSystem' | 'imageProcessor'
>;

/** Stores a photo's files, or nothing on failure. `setOwnerPhotos` adds its row. */
export async function importPhoto(
  services: ImportServices & Pick<AppServices, 'database'>,
  sourcePath: string,
): Promise<ImportedPhoto> {
  const { fileSystem, imageProcessor } = services;
  const metadata = await readPhotoMetadata(services, sourcePath);
  const id = createUuid();
  const fullPath = getPhotoPath(fileSystem, id, 'full');
  const thumbnailPath = getPhotoPath(fileSystem, id, 'thumbnail');

  await recordPhotoImport(services, [id]);
  try {
    await fileSystem.createDirectory(getPhotoDirectory(fileSystem));
    const size = await imageProcessor.resizeImage({
      sourcePath,
      outputPath: fullPath,
      maxEdge: PHOTO_SIZES.full,
      quality: 0.88,
    });
    await writeThumbnail(imageProcessor, fullPath, thumbnailPath);
    const blurhash = await imageProcessor.encodeBlurhash(thumbnailPath);
    const sha256 = await fileSystem.computeSha256(sourcePath);
    const checksums = await computePhotoChecksums(fileSystem, id);
    return { id, ...size, ...metadata, blurhash, sha256, checksums };
  } catch (error) {
    await deletePhotoFiles(fileSystem, [id]);
    throw getErrorCode(error) === 'EDECODE'
      ? new NotAnImageError(sourcePath)
      : error;
  }
}

export async function writeThumbnail(
  imageProcessor: AppServices['imageProcessor'],
  sourcePath: string,
  outputPath: string,
): Promise<void> {
  await imageProcessor.resizeImage({
    sourcePath,
    outputPath,
    maxEdge: PHOTO_SIZES.thumbnail,
    quality: 0.8,
  });
}

export async function importPickedPhoto(
  services: ImportServices & Pick<AppServices, 'database' | 'photoPicker'>,
  photo: PickedPhoto,
): Promise<ImportedPhoto> {
  const path = await services.photoPicker.copyPhotoToCache(photo);
  try {
    return await importPhoto(services, path);
  } finally {
    await services.fileSystem.deletePath(path);
  }
}
