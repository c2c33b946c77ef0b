import { getAttachmentFileName, type FileVariant } from '@/domain/attachment';
import { listManifestImages, type Manifest } from '@/domain/backup/manifest';
import { getErrorCode } from '@/domain/errors';
import type { Checksum } from '@/domain/photo-image';
import type { PhotoSize } from '@/domain/photo';
import type { StoredImage } from '@/domain/photo-image';
import { CORRUPT_ARCHIVE_CODE } from '@/services/archiver';
import type { AppServices } from '../app-services';
import { throwIfCancelled, type TaskOptions } from '../cancellation';
import { createWorkDirectory } from '../files/export-files';
import { writeThumbnail } from '../photos/import-photo';
import { isFileIntact } from '../photos/photo-checksums';
import { splitTask } from '../progress';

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
  photo: StoredImage;
  /** Temporary paths. Null for a file that is absent or damaged. */
  paths: Record<PhotoSize, string | null>;
  /** The thumbnail was made again, so the manifest's checksum is not its own. */
  hasNewThumbnail: boolean;
}

interface AttachmentHandlers {
  onPhoto: (extracted: ExtractedPhoto) => Promise<void> | void;
  /** `path` is temporary, and null for a file that is absent or damaged. */
  onRecording: (
    narrationId: string,
    path: string | null,
  ) => Promise<void> | void;
}

interface Extraction {
  archive: BackupArchive;
  outputDirectory: string;
  /** False when a damaged entry stopped the extraction of the whole archive. */
  isComplete: boolean;
}

/** Extracts and checks each photo and recording for its handler, then deletes the files that no handler moved. */
export async function extractAttachments(
  services: PhotoServices,
  archive: BackupArchive,
  { onPhoto, onRecording }: AttachmentHandlers,
  options: TaskOptions,
): Promise<void> {
  const { archiver, fileSystem } = services;
  const photos = listManifestImages(archive.manifest);
  const phases = splitTask(options, { extract: 3, check: 2 });
  const outputDirectory = await createWorkDirectory(fileSystem);
  try {
    throwIfCancelled(options.signal);
    const isComplete = await isIntact(
      archiver.extractArchive(
        { archivePath: archive.archivePath, outputDirectory },
        phases.extract,
      ),
    );
    const extraction = { archive, outputDirectory, isComplete };
    for (const [index, photo] of photos.entries()) {
      throwIfCancelled(options.signal);
      await onPhoto(await extractPhoto(services, extraction, photo));
      phases.check.onProgress((index + 1) / photos.length);
    }
    for (const { id, recording } of archive.manifest.narrations) {
      if (!recording) continue;
      throwIfCancelled(options.signal);
      await onRecording(
        id,
        await extractFile(services, extraction, {
          id,
          variant: 'audio',
          checksum: recording.checksum,
        }),
      );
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
  photo: StoredImage,
): Promise<ExtractedPhoto> {
  const extractSize = (variant: PhotoSize): Promise<string | null> =>
    extractFile(services, extraction, {
      id: photo.id,
      variant,
      checksum: photo.checksums?.[variant],
    });
  const full = await extractSize('full');
  const thumbnail = await extractSize('thumbnail');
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
  {
    id,
    variant,
    checksum,
  }: { id: string; variant: FileVariant; checksum: Checksum | undefined },
): Promise<string | null> {
  const { archive, outputDirectory, isComplete } = extraction;
  const { archivePath, entryPaths } = archive;
  const entryPath = getEntryPath(archive, id, variant);
  if (!entryPaths.has(entryPath)) return null;
  // Extracting one entry at a time is slow, but loses only the damaged ones.
  const isExtracted =
    isComplete ||
    (await isIntact(
      archiver.extractArchive({ archivePath, outputDirectory, entryPath }),
    ));
  const path = getExtractedPath(extraction, id, variant);
  return isExtracted && (await isFileIntact(fileSystem, path, checksum))
    ? path
    : null;
}

export function getEntryPath(
  { entryPrefix }: BackupArchive,
  id: string,
  variant: FileVariant,
): string {
  return entryPrefix + getAttachmentFileName(id, variant);
}

function getExtractedPath(
  { archive, outputDirectory }: Extraction,
  id: string,
  variant: FileVariant,
): string {
  return `${outputDirectory}/${getEntryPath(archive, id, variant)}`;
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
