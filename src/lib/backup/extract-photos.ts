import {
  listManifestPhotos,
  type BackupPhoto,
  type Manifest,
} from '@/domain/backup/manifest';
import { getErrorCode } from '@/domain/errors';
import { getPhotoFileName, type PhotoSize } from '@/domain/photo';
import { CORRUPT_ARCHIVE_CODE } from '@/services/archiver';
import type { AppServices } from '../app-services';
import { throwIfCancelled, type TaskOptions } from '../cancellation';
import { createWorkDirectory } from '../files/export-files';
import { writeThumbnail } from '../photos/import-photo';
import { isPhotoFileIntact } from '../photos/photo-checksums';
import { createStepOptions } from './step-options';

export type PhotoServices = Pick<
  AppServices,
  'archiver' | 'fileSystem' | 'imageProcessor'
>;

export interface BackupArchive {
  archivePath: string;
  /** What precedes each file's name in the archive: empty, or ending in a slash. */
  entryPrefix: string;
  entryPaths: Set<string>;
  manifest: Manifest;
}

export interface ExtractedPhoto {
  photo: BackupPhoto;
  /** Temporary paths. Null for a file that is absent or damaged. */
  paths: Record<PhotoSize, string | null>;
  /** The thumbnail was made again, so the manifest's checksum is not its own. */
  hasNewThumbnail: boolean;
}

interface Extraction {
  archive: BackupArchive;
  outputDirectory: string;
  /** False when a damaged entry stopped the extraction of the whole archive. */
  isComplete: boolean;
}

/** Extracts and checks each photo for `onPhoto`, then deletes the files that it left in place. */
export async function extractPhotos(
  services: PhotoServices,
  archive: BackupArchive,
  onPhoto: (extracted: ExtractedPhoto) => Promise<void> | void,
  options: TaskOptions,
): Promise<void> {
  const { archiver, fileSystem } = services;
  const photos = listManifestPhotos(archive.manifest);
  const outputDirectory = await createWorkDirectory(fileSystem);
  try {
    throwIfCancelled(options.signal);
    const isComplete = await isIntact(
      archiver.extractArchive(
        { archivePath: archive.archivePath, outputDirectory },
        createStepOptions(options, 0, 0.6),
      ),
    );
    const extraction = { archive, outputDirectory, isComplete };
    const { onProgress } = createStepOptions(options, 0.6, 1);
    for (const [index, photo] of photos.entries()) {
      throwIfCancelled(options.signal);
      await onPhoto(await extractPhoto(services, extraction, photo));
      onProgress((index + 1) / photos.length);
    }
  } catch (error) {
    throwIfCancelled(options.signal);
    throw error;
  } finally {
    await fileSystem.deletePath(outputDirectory);
  }
}

async function extractPhoto(
  services: PhotoServices,
  extraction: Extraction,
  photo: BackupPhoto,
): Promise<ExtractedPhoto> {
  const full = await extractFile(services, extraction, photo, 'full');
  const thumbnail = await extractFile(services, extraction, photo, 'thumbnail');
  if (full === null || thumbnail !== null) {
    return { photo, paths: { full, thumbnail }, hasNewThumbnail: false };
  }
  const outputPath = getExtractedPath(extraction, photo.id, 'thumbnail');
  try {
    await writeThumbnail(services.imageProcessor, full, outputPath);
    return {
      photo,
      paths: { full, thumbnail: outputPath },
      hasNewThumbnail: true,
    };
  } catch (error) {
    if (getErrorCode(error) !== 'EDECODE') throw error;
    return { photo, paths: { full: null, thumbnail }, hasNewThumbnail: false };
  }
}

/** Returns the file's path, or null when it is absent or damaged. */
async function extractFile(
  { archiver, fileSystem }: PhotoServices,
  extraction: Extraction,
  photo: BackupPhoto,
  size: PhotoSize,
): Promise<string | null> {
  const { archive, outputDirectory, isComplete } = extraction;
  const { archivePath, entryPaths } = archive;
  const entryPath = getEntryPath(archive, photo.id, size);
  if (!entryPaths.has(entryPath)) return null;
  // Extracting one entry at a time is slow, but loses only the damaged ones.
  const isExtracted =
    isComplete ||
    (await isIntact(
      archiver.extractArchive({ archivePath, outputDirectory, entryPath }),
    ));
  const path = getExtractedPath(extraction, photo.id, size);
  return isExtracted &&
    (await isPhotoFileIntact(fileSystem, path, photo.checksums?.[size]))
    ? path
    : null;
}

export function getEntryPath(
  { entryPrefix }: BackupArchive,
  photoId: string,
  size: PhotoSize,
): string {
  return entryPrefix + getPhotoFileName(photoId, size);
}

function getExtractedPath(
  { archive, outputDirectory }: Extraction,
  photoId: string,
  size: PhotoSize,
): string {
  return `${outputDirectory}/${getEntryPath(archive, photoId, size)}`;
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
