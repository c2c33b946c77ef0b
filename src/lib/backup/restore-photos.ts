import type { IdMapper } from '@/domain/backup/build-records';
import { listManifestPhotos } from '@/domain/backup/manifest';
import { getErrorCode } from '@/domain/errors';
import {
  getPhotoFileName,
  type Photo,
  type PhotoChecksums,
  type PhotoSize,
} from '@/domain/photo';
import { CORRUPT_ARCHIVE_CODE } from '@/services/archiver';
import type { AppServices } from '../app-services';
import { throwIfCancelled, type TaskOptions } from '../cancellation';
import { createWorkDirectory } from '../files/export-files';
import { writeThumbnail } from '../photos/import-photo';
import { computePhotoChecksums } from '../photos/photo-checksums';
import {
  getPhotoDirectory,
  deletePhotoFiles,
  getPhotoPath,
} from '../photos/photo-files';
import type { Backup } from './read-backup';
import { createStepOptions } from './step-options';

export type PhotoServices = Pick<
  AppServices,
  'archiver' | 'fileSystem' | 'imageProcessor'
>;

/** Moves one file of a photo to `targetPath`. Returns false when the backup lacks it. */
type FileMover = (size: PhotoSize, targetPath: string) => Promise<boolean>;

type StoredPhoto = Pick<Photo, 'id' | 'checksums'>;

interface Extraction {
  backup: Backup;
  outputDirectory: string;
  /** False when a damaged entry stopped the extraction of the whole archive. */
  isComplete: boolean;
}

/** Stores the photos' files under their new ids, and returns the checksums of those that have them. */
export async function restorePhotoFiles(
  services: PhotoServices,
  backup: Backup,
  mapId: IdMapper,
  options: TaskOptions,
): Promise<Map<string, PhotoChecksums>> {
  const { archiver, fileSystem } = services;
  const photos = listManifestPhotos(backup.manifest);
  const outputDirectory = await createWorkDirectory(fileSystem);
  try {
    const isComplete = await isIntact(
      archiver.extractArchive(
        { archivePath: backup.archivePath, outputDirectory },
        createStepOptions(options, 0, 0.7),
      ),
    );
    await fileSystem.createDirectory(getPhotoDirectory(fileSystem));
    const extraction = { backup, outputDirectory, isComplete };
    const { onProgress } = createStepOptions(options, 0.7, 0.95);
    const checksumsById = new Map<string, PhotoChecksums>();
    for (const [index, { id, checksums }] of photos.entries()) {
      throwIfCancelled(options.signal);
      const moveFile: FileMover = (size, targetPath) =>
        moveEntry(services, extraction, getPhotoFileName(id, size), targetPath);
      const photo = await storePhoto(
        services,
        { id: mapId(id), checksums },
        moveFile,
      );
      if (photo) checksumsById.set(photo.id, photo.checksums);
      onProgress(index / photos.length);
    }
    return checksumsById;
  } finally {
    await fileSystem.deletePath(outputDirectory);
  }
}

/** Returns null when the backup has no usable file of the photo. */
async function storePhoto(
  services: PhotoServices,
  photo: StoredPhoto,
  moveFile: FileMover,
): Promise<StoredPhoto | null> {
  const { fileSystem } = services;
  const photoId = photo.id;
  const [hasFullSize, hasThumbnail] = [
    await moveFile('full', getPhotoPath(fileSystem, photoId, 'full')),
    await moveFile('thumbnail', getPhotoPath(fileSystem, photoId, 'thumbnail')),
  ];
  if (!hasFullSize) return null;
  if (hasThumbnail) return photo;
  try {
    await writeThumbnail(services, photoId);
    return {
      ...photo,
      checksums: await computePhotoChecksums(fileSystem, photoId),
    };
  } catch (error) {
    if (getErrorCode(error) !== 'EDECODE') throw error;
    await deletePhotoFiles(fileSystem, [photoId]);
    return null;
  }
}

async function moveEntry(
  services: PhotoServices,
  extraction: Extraction,
  fileName: string,
  targetPath: string,
): Promise<boolean> {
  const { fileSystem, archiver } = services;
  const { archivePath, entryPaths, entryPrefix } = extraction.backup;
  const { outputDirectory, isComplete } = extraction;
  const entryPath = entryPrefix + fileName;
  if (!entryPaths.has(entryPath)) return false;
  // Extracting one entry at a time is slow, but loses only the damaged ones.
  const isExtracted =
    isComplete ||
    (await isIntact(
      archiver.extractArchive({ archivePath, outputDirectory, entryPath }),
    ));
  const sourcePath = `${outputDirectory}/${entryPath}`;
  // The phone's archiver skips an entry that is a symbolic link.
  if (!isExtracted || !(await fileSystem.getFileInfo(sourcePath))) return false;
  await fileSystem.moveFile(sourcePath, targetPath);
  return true;
}

async function isIntact(extraction: Promise<void>): Promise<boolean> {
  try {
    await extraction;
    return true;
  } catch (error) {
    if (getErrorCode(error) === CORRUPT_ARCHIVE_CODE) return false;
    throw error;
  }
}
