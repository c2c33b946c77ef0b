import { v4 as createUuid } from 'uuid';
import type { Size } from '@/domain/geometry';
import {
  PHOTO_SIZES,
  UNEDITED_PHOTO,
  type ImportedPhoto,
} from '@/domain/photo';
import type { StoredImage } from '@/domain/photo-image';
import type { PickedPhoto } from '@/services/photos';
import type { AppServices } from '../app-services';
import { recordAttachmentImport } from './discarded-files';
import { computePhotoChecksums } from './photo-checksums';
import { rethrowImageError } from './photo-errors';
import {
  getAttachmentDirectory,
  deletePhotoFiles,
  getPhotoPath,
} from './photo-files';
import { readPhotoMetadata } from './read-photo-metadata';

export const FULL_SIZE_QUALITY = 0.88;

type ImportServices = Pick<
  AppServices,
  'clock' | 'fileSystem' | 'imageProcessor'
>;

/** Stores a photo's files, or nothing on failure. `setOwnerPhotos` adds its row. */
export async function importPhoto(
  services: ImportServices & Pick<AppServices, 'database'>,
  sourcePath: string,
): Promise<ImportedPhoto> {
  const metadata = await readPhotoMetadata(services, sourcePath);
  const sha256 = await services.fileSystem.computeSha256(sourcePath);
  const image = await storeImage(services, outputPath =>
    services.imageProcessor.resizeImage({
      sourcePath,
      outputPath,
      maxEdge: PHOTO_SIZES.full,
      quality: FULL_SIZE_QUALITY,
    }),
  ).catch((error: unknown) => rethrowImageError(error, sourcePath));
  return { ...image, ...metadata, sha256, ...UNEDITED_PHOTO };
}

/** Stores the JPEG that `writeFullSize` writes, and its thumbnail, under a new id. Stores nothing on failure. */
export async function storeImage(
  services: ImportServices & Pick<AppServices, 'database'>,
  writeFullSize: (outputPath: string) => Promise<Size>,
): Promise<StoredImage> {
  const { fileSystem, imageProcessor } = services;
  const id = createUuid();
  const fullPath = getPhotoPath(fileSystem, id, 'full');
  const thumbnailPath = getPhotoPath(fileSystem, id, 'thumbnail');

  await recordAttachmentImport(services, [id]);
  try {
    await fileSystem.createDirectory(getAttachmentDirectory(fileSystem));
    const { width, height } = await writeFullSize(fullPath);
    await writeThumbnail(imageProcessor, fullPath, thumbnailPath);
    const blurhash = await imageProcessor.encodeBlurhash(thumbnailPath);
    const checksums = await computePhotoChecksums(fileSystem, id);
    return { id, width, height, blurhash, checksums };
  } catch (error) {
    await deletePhotoFiles(fileSystem, [id]);
    throw error;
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
