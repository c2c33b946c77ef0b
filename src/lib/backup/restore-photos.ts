import type { IdMapper } from '@/domain/backup/build-records';
import { getPhotoFileName, listManifestPhotos } from '@/domain/backup/manifest';
import { getErrorCode } from '@/domain/errors';
import { PHOTO_DIRECTORY, type PhotoSize } from '@/domain/photo';
import { CORRUPT_ARCHIVE_CODE } from '@/services/archiver';
import type { AppServices } from '../app-services';
import { throwIfCancelled, type TaskOptions } from '../cancellation';
import { createWorkDirectory } from '../files/export-files';
import { writeThumbnail } from '../photos/import-photo';
import { deletePhotoFiles, getPhotoPath } from '../photos/photo-files';
import type { Backup } from './read-backup';
import { createStepOptions } from './step-options';

export type PhotoServices = Pick<
  AppServices,
  'archiver' | 'fileSystem' | 'imageProcessor'
>;

/** Moves one file of a photo to `targetPath`. Returns false when the backup lacks it. */
type FileMover = (size: PhotoSize, targetPath: string) => Promise<boolean>;

interface Extraction {
  backup: Backup;
  outputDirectory: string;
  /** False when a damaged entry stopped the extraction of the whole archive. */
  isComplete: boolean;
}

/** Stores the photos' files under their new ids, and returns the ids that have them. */
export async function restorePhotoFiles(
  services: PhotoServices,
  backup: Backup,
  mapId: IdMapper,
  options: TaskOptions,
): Promise<Set<string>> {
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
    await fileSystem.createDirectory(
      `${fileSystem.documentsDirectory}/${PHOTO_DIRECTORY}`,
    );
    const extraction = { backup, outputDirectory, isComplete };
    const { onProgress } = createStepOptions(options, 0.7, 0.95);
    const storedIds = new Set<string>();
    for (const [index, { id }] of photos.entries()) {
      throwIfCancelled(options.signal);
      const moveFile: FileMover = (size, targetPath) =>
        moveEntry(services, extraction, getPhotoFileName(id, size), targetPath);
      if (await storePhoto(services, mapId(id), moveFile)) {
        storedIds.add(mapId(id));
      }
      onProgress(index / photos.length);
    }
    return storedIds;
  } finally {
    await fileSystem.deletePath(outputDirectory);
  }
}

async function storePhoto(
  services: PhotoServices,
  photoId: string,
  moveFile: FileMover,
): Promise<boolean> {
  const { fileSystem } = services;
  const [hasFullSize, hasThumbnail] = [
    await moveFile('full', getPhotoPath(fileSystem, photoId, 'full')),
    await moveFile('thumbnail', getPhotoPath(fileSystem, photoId, 'thumbnail')),
  ];
  if (!hasFullSize || hasThumbnail) return hasFullSize;
  try {
    await writeThumbnail(services, photoId);
    return true;
  } catch (error) {
    if (getErrorCode(error) !== 'EDECODE') throw error;
    await deletePhotoFiles(fileSystem, [photoId]);
    return false;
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
